import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager, QueryClient} from '@tanstack/react-query';
import {AppState} from 'react-native';

// Left on, NetInfo would poll a third party's server to test the connection.
NetInfo.configure({reachabilityShouldRun: () => false});
onlineManager.setEventListener(setOnline =>
  NetInfo.addEventListener(({isConnected}) => setOnline(isConnected !== false)),
);
focusManager.setEventListener(setFocused => {
  const subscription = AppState.addEventListener('change', state => setFocused(state === 'active'));
  return () => subscription.remove();
});

/** Requests fail at once and the user gets a retry, rather than waiting on a silent one. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {retry: false, networkMode: 'always', refetchOnReconnect: true, staleTime: 30_000},
    mutations: {networkMode: 'always'},
  },
});
