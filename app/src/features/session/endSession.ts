import {remember} from '../../store/deviceStore';
import {everythingForgotten} from '../../store/sessionSlice';
import {forgetAllReplies} from '../cache/storedQueries';

/** Clears the token, drafts, unsent writes and every kept reply, which returns the app to onboarding. */
export async function endSession(): Promise<void> {
  await Promise.all([remember(everythingForgotten()), forgetAllReplies()]);
}
