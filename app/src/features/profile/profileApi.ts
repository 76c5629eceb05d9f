import type {Profile, ProfileChange, Session, ZipPlace} from '@bidfinder/core/api/profile';
import type {Trade} from '@bidfinder/core/profile/trades';
import {skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {remember, store} from '../../store/deviceStore';
import {sessionSlice} from '../../store/sessionSlice';
import {queryClient} from '../cache/queryClient';
import {changeStored, forgetStored} from '../cache/storedQueries';
import {request} from '../http/request';
import {defineCollection} from '../outbox/collection';
import {collectionKey} from '../outbox/records';

export const PROFILE_KEY = collectionKey('profile');

// Each field is a record, so that a preference can change offline like anything else.
const fields = defineCollection<unknown>('profile', () => request<Profile>({url: '/me'}));

/** `profile` is null until one has been fetched or read from the device. */
export function useProfile(): {profile: Profile | null; query: UseQueryResult<unknown>} {
  const {records, query} = fields.useRecords();
  return {profile: 'id' in records ? (records as Profile) : null, query};
}

/** Works offline: it shows at once and reaches the server when it can. */
export function setPreference<
  Field extends
    | 'radiusMiles'
    | 'crewSize'
    | 'bondingCapacityUsd'
    | 'certifications'
    | 'emailUpdates'
    | 'samActiveOn',
>(field: Field, value: Profile[Field]): Promise<void> {
  return fields.write(field, value, {method: 'patch', url: '/me', data: {[field]: value}});
}

export function useZipPlace(zip: string | null): UseQueryResult<ZipPlace> {
  return useQuery({
    queryKey: ['geocode', zip],
    queryFn: zip === null ? skipToken : () => request<ZipPlace>({url: '/geocode', params: {zip}}),
    staleTime: Infinity,
  });
}

/** Takes up a new or signed-in session. Drafts and unsent writes carry over to it. */
export async function adoptSession({token, profile}: Session): Promise<void> {
  await changeStored(PROFILE_KEY, () => profile);
  await remember(sessionSlice.actions.tokenReceived(token));
  void queryClient.invalidateQueries();
}

/** Needs a connection. A new ZIP clears the cached bid lists. */
export async function changeProfile(change: ProfileChange): Promise<void> {
  const before = queryClient.getQueryData<Profile>(PROFILE_KEY);
  const profile = await request<Profile>({method: 'patch', url: '/me', data: change});
  if (profile.zip !== before?.zip) {
    await forgetStored('bids');
    void queryClient.resetQueries({queryKey: ['bids']});
  }
  await changeStored(PROFILE_KEY, () => profile);
}

let startingSession: Promise<void> | null = null;

/** Starts an anonymous session unless there is one. A double tap starts only one. */
export async function ensureSession(params: {signInOnly?: true} = {}): Promise<void> {
  if (!store.getState().session.token) {
    startingSession ??= request<Session>({method: 'post', url: '/sessions', params})
      .then(adoptSession)
      .finally(() => (startingSession = null));
    await startingSession;
  }
}

/** The token is kept first, so a retry or a kill halfway carries on with the same profile. */
export async function setUpProfile(choice: {trade: Trade; zip: string}): Promise<void> {
  await ensureSession();
  await changeProfile(choice);
}
