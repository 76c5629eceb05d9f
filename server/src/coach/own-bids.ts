import type {BidList} from '@bidfinder/core/api/bids';
import {inOrder, mergeLists, orderOnce, toEntry, type Entry} from '@bidfinder/core/bids/entries';
import {endingOf} from '@bidfinder/core/bids/known-bid';
import {arrange, type Arrangement} from '@bidfinder/core/bids/list';
import {listBody} from '../bids/list-body';
import type {Account} from '../profiles/profiles';
import {savedBidsOf} from '../saved/saved-bids';
import type {CoachNeeds} from './needs';

/** The contractor's list as the Bids tab shows it, nearest first, and their open saved bids, soonest first. */
export type OwnBids = {list: Arrangement | null; saved: Entry[]};

/** null for a profile with no place or trade. `list` is null until the bids have loaded. */
export async function findOwnBids(
  {db, feed, served}: CoachNeeds,
  account: Account,
  now: Date,
): Promise<OwnBids | null> {
  const {lat, lon, trades, radiusMiles: radius, certifications} = account;
  if (lat === null || lon === null || trades.length === 0) {
    return null;
  }
  const home = {lat, lon};
  const query = {from: home, radius: null, nowMs: now.getTime()};
  const freshness = {updatedAt: null, stale: false, sample: feed.sample};
  const lists = trades.map(trade => ({
    trade,
    list: JSON.parse(listBody(served.list.byTrade[trade], query, freshness).toString()) as BidList,
  }));
  const choices = {radius, certifications, sort: 'distance', search: ''} as const;
  const saved = (await savedBidsOf(db, account.id, feed.sample)).filter(bid => !endingOf(bid, now));
  return {
    list:
      served.list.revision > 0
        ? arrange(orderOnce(mergeLists(lists, home)), choices, query.nowMs)
        : null,
    saved: inOrder(
      saved.map(bid => toEntry(bid, home)),
      'deadline',
    ),
  };
}
