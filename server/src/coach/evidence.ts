import type {CoachSource} from '@bidfinder/core/api/coach';
import type {BidDetail} from '@bidfinder/core/api/documents';
import {milesToBid} from '@bidfinder/core/distance';
import type {Quoted} from '@bidfinder/core/fact-words';
import type {Situation} from '@bidfinder/core/known-bid';
import {progressOf, type RegistrationProgress} from '@bidfinder/core/registration';
import type {Answers} from '@bidfinder/core/scorecard';
import {LRUCache} from 'lru-cache';
import type {Account} from '../accounts/profiles';
import type {Db} from '../database/database';
import {bidDetail, readablePages} from '../documents/job-reading';
import type {StoredJob} from '../notices/job-store';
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

export async function packageOf(db: Db, job: StoredJob, {documents}: BidDetail): Promise<Package> {
  const key = JSON.stringify([job.description, documents.filter(({state}) => state === 'ready')]);
  const pack = packages.get(key) ?? toPackage(await readablePages(db, job));
  packages.set(key, pack);
  return pack;
}

export async function gatherEvidence(
  db: Db,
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
  const bid = await bidDetail(db, job);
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
      ...searchBid(await packageOf(db, job, bid), bid.title, general),
    },
  };
}
