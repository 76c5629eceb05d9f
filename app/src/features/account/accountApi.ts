import type {EmailProof, Profile, Session} from '@bidfinder/core/api/profile';
import {store} from '../../store/deviceStore';
import {request} from '../http/request';
import {RequestError} from '../http/RequestError';
import {sendOutbox} from '../outbox/sendOutbox';
import {adoptSession, ensureSession} from '../profile/profileApi';
import {endSession} from '../session/endSession';

const sendProof = <Reply>(data: EmailProof): Promise<Reply> =>
  request<Reply>({method: 'post', url: '/sessions/link', data});

export async function askForCode(email: string): Promise<void> {
  await ensureSession();
  await sendProof({email});
}

/** When an earlier try worked and only its reply was lost, the code is spent but this device is signed in. */
async function sessionIfLinked(email: string, refusal: unknown): Promise<Session> {
  if (refusal instanceof RequestError && refusal.code === 'code_spent') {
    const profile = await request<Profile>({url: '/me'});
    if (profile.email === email) {
      return {token: store.getState().session.token, profile};
    }
  }
  throw refusal;
}

export async function confirmCode(proof: Required<EmailProof>): Promise<Profile> {
  // Sent afterwards, an unsent note would replace the linked profile's instead of joining it.
  await sendOutbox();
  const session = await sendProof<Session>(proof).catch(error =>
    sessionIfLinked(proof.email, error),
  );
  await adoptSession(session);
  return session.profile;
}

export async function signOut(): Promise<void> {
  await sendOutbox();
  if (store.getState().outbox.writes.length > 0) {
    throw new RequestError(
      'Some changes have not reached the server yet. Check your connection and try again.',
      'unreachable',
    );
  }
  await request({method: 'delete', url: '/sessions/current'});
  await endSession();
}

/** The device is cleared only once the server has deleted its records. */
export async function deleteAllData(): Promise<void> {
  await request({method: 'delete', url: '/me'});
  await endSession();
}
