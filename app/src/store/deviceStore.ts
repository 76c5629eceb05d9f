import AsyncStorage from '@react-native-async-storage/async-storage';
import {configureStore, type Reducer, type UnknownAction} from '@reduxjs/toolkit';
import {useSelector, type TypedUseSelectorHook} from 'react-redux';
import {persistReducer, persistStore} from 'redux-persist';
import {callsSlice} from './callsSlice';
import {clockSlice} from './clockSlice';
import {draftsSlice} from './draftsSlice';
import {listSlice} from './listSlice';
import {outboxSlice} from './outboxSlice';
import {planSlice} from './planSlice';
import {deviceReplaced, sessionSlice} from './sessionSlice';

/** Raise it, and add a redux-persist migration with a test, when a stored shape changes. */
const FORMAT_VERSION = 1;

const kindOf = (value: unknown): string => Object.prototype.toString.call(value);

/** Each slice has its own storage key, so that damage to one cannot take the token with it. */
function kept<State extends object>({
  name,
  reducer,
}: {
  name: string;
  reducer: Reducer<State>;
}): Reducer<State> {
  const soundFields = (stored: State, _before: State, first: State): State => ({
    ...first,
    ...Object.fromEntries(
      Object.entries(stored).filter(
        ([field, value]) => kindOf(value) === kindOf(first[field as keyof State]),
      ),
    ),
  });
  const replaceable = (state: State | undefined, action: UnknownAction): State => {
    if (!deviceReplaced.match(action)) {
      return reducer(state, action);
    }
    const first = reducer(undefined, action);
    return soundFields((action.payload[name] ?? {}) as State, first, first);
  };
  // No timeout: after one, redux-persist would overwrite what a slow disk had not yet read.
  const options = {
    key: name,
    storage: AsyncStorage,
    version: FORMAT_VERSION,
    timeout: 0,
    stateReconciler: soundFields,
  };
  return persistReducer(options, replaceable) as unknown as Reducer<State>;
}

export const store = configureStore({
  reducer: {
    session: kept(sessionSlice),
    clock: kept(clockSlice),
    drafts: kept(draftsSlice),
    outbox: kept(outboxSlice),
    list: kept(listSlice),
    plan: kept(planSlice),
    calls: kept(callsSlice),
  },
  middleware: defaults => defaults({serializableCheck: false}),
});

export const persistor = persistStore(store);

export const useDeviceState: TypedUseSelectorHook<ReturnType<typeof store.getState>> = useSelector;

/** Changes the device's state and starts writing it to disk at once, so that a force-quit loses nothing. */
export async function remember(action: UnknownAction): Promise<void> {
  store.dispatch(action);
  await persistor.flush();
}
