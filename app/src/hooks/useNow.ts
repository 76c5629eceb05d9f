import {deviceZone, MINUTE_MS} from '@bidfinder/core/units/time';
import {focusManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';
import {serverNow} from '../features/http/serverClock';
import {store} from '../store/deviceStore';

let zone = deviceZone();
focusManager.subscribe(() => {
  zone = deviceZone();
});

const currentMinute = (): number => Math.floor(serverNow() / MINUTE_MS) * MINUTE_MS;

function watchClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, 1000);
  const stopWatchingStore = store.subscribe(onChange);
  return () => {
    clearInterval(timer);
    stopWatchingStore();
  };
}

/** The server's time to the minute, which is how deadlines are set, and the device's time zone. */
export function useNow(): {now: number; zone: string} {
  return {
    now: useSyncExternalStore(watchClock, currentMinute),
    zone: useSyncExternalStore(watchClock, () => zone),
  };
}
