import type {CoachSource} from '@bidfinder/core/api/coach';
import type {BidDetail} from '@bidfinder/core/api/documents';
import type {Situation} from '@bidfinder/core/bids/known-bid';
import type {Quoted} from '@bidfinder/core/documents/fact-words';
import {milesToBid} from '@bidfinder/core/places/distance';
import {progressOf, type RegistrationProgress} from '@bidfinder/core/profile/registration';
import type {Answers} from '@bidfinder/core/scorecard/scorecard';
import {LRUCache} from 'lru-cache';
import type {Db} from '../database/database';
import {readablePages, versionOfPages} from '../documents/job-reading';
import type {Library} from '../documents/library';
import type {StoredJob} from '../jobs/job-store';
import type {Needs} from '../needs';
import type {Account} from '../profiles/profiles';
import {findSteps} from '../registration/steps';
import {latestAnswers} from '../scorecards/latest-answers';
import type {Entry} from './guide';
import {searchBid, type BidReading} from './search/bid-search';
import {searchGuide} from './search/guide-search';
import type {Match} from './search/matcher';
import {toPackage, type Package} from './search/passages';
import {exchangesOf, type Exchange, type Thread} from './threads';

type Asked = {
  account: Account;
  question: string;
  now: Date;
  thread: Thread | null;
  job: StoredJob | null;
};

/** The pinned bid, as this contractor stands to it. */
export type Pinned = Situation & BidReading & {bid: BidDetail; scorecard: Answers | null};

/** All that an answer may rest on, whichever engine writes it. */
export type Evidence = Pick<Asked, 'account' | 'question' | 'now'> & {
  registration: RegistrationProgress;
  history: Exchange[];
  guide: Match<Entry>[];
  pinned: Pinned | null;
};

export type Reply = {text: string; sources: CoachSource[]};

/** Ten messages. */
const EXCHANGES_REMEMBERED = 5;

const packages = new LRUCache<string, Package>({
  maxSize: 16_000_000,
  sizeCalculation: ({text}) => text.length + 1,
});

export const sourceOfQuote = ({source, quote}: Quoted): CoachSource => ({
  kind: 'document',
  ...source,
  quote,
});

export async function packageOf(db: Db, job: StoredJob, profileId: string): Promise<Package> {
  const key = await versionOfPages(db, job, profileId);
  const pack = packages.get(key) ?? toPackage(await readablePages(db, job, profileId));
  packages.set(key, pack);
  return pack;
}

export async function gatherEvidence(
  {db, library}: Needs<'db'> & {library: Library},
  {account, question, now, thread, job}: Asked,
): Promise<Evidence> {
  const registration = progressOf(await findSteps(db, account.id));
  const history = thread ? await exchangesOf(db, thread.id, EXCHANGES_REMEMBERED) : [];
  const general = {
    account,
    question,
    now,
    registration,
    history,
    guide: searchGuide(question, history.at(-1)),
  };
  if (!job) {
    return {...general, pinned: null};
  }
  const bid = await library.detailOf(job, account.id);
  const {lat, lon} = account;
  return {
    ...general,
    pinned: {
      bid,
      miles: milesToBid(lat === null || lon === null ? null : {lat, lon}, bid),
      radiusMiles: account.radiusMiles,
      crewSize: account.crewSize,
      capacityUsd: account.bondingCapacityUsd,
      registration,
      now,
      zone: account.timeZone,
      scorecard: await latestAnswers(db, account.id, job.jobId),
      ...searchBid(await packageOf(db, job, account.id), bid.title, general),
    },
  };
}
