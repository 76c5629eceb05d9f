import {remember, store} from '../../store/deviceStore';
import {deviceReplaced, type DeviceState} from '../../store/sessionSlice';
import {forgetAllReplies} from '../cache/storedQueries';

async function replaceDevice(state: DeviceState): Promise<void> {
  await Promise.all([remember(deviceReplaced(state)), forgetAllReplies()]);
}

/** Clears the token, drafts, unsent writes and every kept reply. The app goes back to what a guest set aside, or to onboarding. */
export function endSession(): Promise<void> {
  return replaceDevice(store.getState().session.setAside);
}

/** Signs in as another profile, and sets aside all that the device holds until that session ends. */
export function startGuestSession(token: string): Promise<void> {
  const held = store.getState();
  return replaceDevice({clock: held.clock, session: {token, setAside: held}});
}
