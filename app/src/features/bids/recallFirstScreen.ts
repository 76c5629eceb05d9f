import type {Profile} from '@bidfinder/core/api/profile';
import {tradesOf} from '@bidfinder/core/profile/trades';
import {store} from '../../store/deviceStore';
import {recall, recallIfRecent} from '../cache/storedQueries';
import {collectionKey} from '../outbox/records';
import {PROFILE_KEY} from '../profile/profileApi';

/** Reads what the Bids list shows before anything is drawn, so that it is drawn once and with no spinner. */
export async function recallFirstScreen(): Promise<void> {
  if (store.getState().session.token) {
    await Promise.all([
      recall<Profile>(PROFILE_KEY).then(profile =>
        Promise.all(
          (profile ? tradesOf(profile) : []).map(trade => recallIfRecent(['bids', trade])),
        ),
      ),
      recall(collectionKey('registration')),
      recall(collectionKey('saved')),
      recall(collectionKey('scorecards')),
    ]);
  }
}
