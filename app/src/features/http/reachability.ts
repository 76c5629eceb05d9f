import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';

const PROBE_MS = 4000;

/** `hiccup`: one request went unanswered, but the server answered the next. */
export type Comeback = 'app' | 'outage' | 'hiccup';

// Left on, NetInfo would poll a third party's server to test the connection.
NetInfo.configure({reachabilityShouldRun: () => false});
onlineManager.setEventListener(setOnline =>
  NetInfo.addEventListener(({isConnected}) => setOnline(isConnected !== false)),
);
focusManager.setEventListener(setFocused => {
  const subscription = AppState.addEventListener('change', state => setFocused(state === 'active'));
  return () => subscription.remove();
});

const listeners = new Set<(from: Comeback) => void>();
let probing = false;

/** Calls `listener` on each return to the app, and each time that the network or the server is back. Returns the undo. */
export function onComeback(listener: (from: Comeback) => void): () => void {
  listeners.add(listener);
  const stops = [
    focusManager.subscribe(focused => focused && listener('app')),
    onlineManager.subscribe(online => online && listener('outage')),
    () => listeners.delete(listener),
  ];
  return () => stops.forEach(stop => stop());
}

/** The phone notices only a lost network. So after a request that got no reply, this asks until the server answers. */
export async function watchForServer(answers: () => Promise<boolean>): Promise<void> {
  if (probing) {
    return;
  }
  probing = true;
  for (let from: Comeback = 'hiccup'; listeners.size > 0; from = 'outage') {
    await new Promise<void>(resolve => setTimeout(resolve, PROBE_MS));
    const isWorthAsking =
      listeners.size > 0 && focusManager.isFocused() && onlineManager.isOnline();
    if (isWorthAsking && (await answers())) {
      listeners.forEach(listener => listener(from));
      break;
    }
  }
  probing = false;
}
