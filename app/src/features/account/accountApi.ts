import type {EmailProof, IfTaken, Profile, Session} from '@bidfinder/core/api/profile';
import {store} from '../../store/deviceStore';
import {draftsSlice} from '../../store/draftsSlice';
import {holdsPurchase} from '../billing/reconcile';
import {request} from '../http/request';
import {codeOf, RequestError, statusOf} from '../http/RequestError';
import {sendOutbox} from '../outbox/sendOutbox';
import {adoptSession, ensureSession} from '../profile/profileApi';
import {saveAllDrafts} from '../registration/noteDrafts';
import {endSession, startGuestSession} from '../session/endSession';

export type CodeSending = 'sent' | 'sent_if_linked' | 'earlier';
export type Proof = {email: string; code: string; ifTaken: IfTaken};

/** The address that a code went to. */
export const SENT_TO_DRAFT = 'sign-in.sent-to';

const sendProof = <Reply>(data: EmailProof): Promise<Reply> =>
  request<Reply>({method: 'post', url: '/sessions/link', data});

/** A network that has asked for too many codes still gets one for an address that is already linked. */
export async function askForCode(email: string): Promise<CodeSending> {
  await ensureSession({signInOnly: true});
  try {
    await sendProof({email});
    return 'sent';
  } catch (error) {
    if (statusOf(error) !== 429) {
      throw error;
    }
    await sendProof({email, returning: true});
    return 'sent_if_linked';
  }
}

/** When an earlier try worked and only its reply was lost, the code is spent but this device is signed in. */
async function sessionIfLinked(email: string, refusal: unknown): Promise<Session> {
  if (codeOf(refusal) === 'code_spent') {
    const profile = await request<Profile>({url: '/me'});
    if (profile.email === email) {
      return {token: store.getState().session.token, profile};
    }
  }
  throw refusal;
}

async function sendEverything(): Promise<void> {
  await saveAllDrafts();
  await sendOutbox();
}

export async function confirmCode({
  email,
  code,
  ifTaken,
}: Proof): Promise<{profile: Profile; asGuest: boolean}> {
  await ensureSession({signInOnly: true});
  // The server can say what this device holds only once it has all of it, and never sees the store account.
  await sendEverything();
  const mustAsk = ifTaken === 'join_if_empty' && (await holdsPurchase());
  const session = await sendProof<Session>({
    email,
    code,
    ifTaken: mustAsk ? 'refuse' : ifTaken,
  }).catch(error => sessionIfLinked(email, error));
  const asGuest = ifTaken === 'switch' && session.token !== store.getState().session.token;
  store.dispatch(draftsSlice.actions.typed({key: SENT_TO_DRAFT, text: ''}));
  await (asGuest ? startGuestSession(session.token) : adoptSession(session));
  return {profile: session.profile, asGuest};
}

export async function signOut(): Promise<void> {
  await sendEverything();
  if (store.getState().outbox.writes.length > 0) {
    throw new RequestError(
      'Some changes have not reached the server yet. Check your connection and try again.',
      'unreachable',
    );
  }
  await request({method: 'delete', url: '/sessions/current'});
  await endSession();
}

export async function signOutOthers(): Promise<void> {
  await request({method: 'delete', url: '/sessions/others'});
}

/** The device is cleared only once the server has deleted its records. */
export async function deleteAllData(): Promise<void> {
  await request({method: 'delete', url: '/me'});
  await endSession();
}
