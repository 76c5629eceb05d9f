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
import {
  findBidTopic,
  isOnlyAnAmount,
  refersBack,
  searchGuide,
  type BidTopic,
} from './search/guide-search';
import type {Match} from './search/matcher';
import {searchPackage, type Found} from './search/package-search';
import {toPackage, type Package} from './search/passages';
import {termsOf, wordsOf} from './search/words';
import {exchangesOf, type Exchange, type Thread} from './threads';

type Asked = {
  account: Account;
  question: string;
  now: Date;
  thread: Thread | null;
  job: StoredJob | null;
};

/** The pinned bid, as this contractor stands to it. */
export type Pinned = Situation & {
  bid: BidDetail;
  scorecard: Answers | null;
  topic: BidTopic | null;
  passages: Found[];
};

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

/** Broad questions name nothing to look for, so these are looked for in their place. */
const SEARCHES: Partial<Record<BidTopic, string>> = {
  scope: 'scope: work consists, project is to',
  siteVisit: 'site visit',
  questionsDue: 'questions due',
  performance: 'period of performance calendar days',
  liquidatedDamages: 'liquidated damages',
  submission: 'submit offer by email',
  value: 'magnitude',
};

const packages = new LRUCache<string, Package>({
  maxSize: 16_000_000,
  sizeCalculation: ({text}) => text.length + 1,
});

export const sourceOfQuote = ({source, quote}: Quoted): CoachSource => ({
  kind: 'document',
  ...source,
  quote,
});

async function packageOf(db: Db, job: StoredJob, {documents}: BidDetail): Promise<Package> {
  const key = JSON.stringify([job.description, documents.filter(({state}) => state === 'ready')]);
  const pack = packages.get(key) ?? toPackage(await readablePages(db, job));
  packages.set(key, pack);
  return pack;
}

/** A follow-up such as "is it mandatory?" says too little alone, so it is read with the question before. */
function readAbout(
  pack: Package,
  question: string,
  before?: string,
): Pick<Pinned, 'topic' | 'passages'> {
  const terms = termsOf(wordsOf(question));
  const leans =
    before &&
    (isOnlyAnAmount(question) ||
      (terms.length <= 1 && refersBack(question.replace(/\b(this|there)\b/gi, ''))));
  const readings = leans ? [`${before} ${question}`, question] : [question];
  const topic =
    readings.map(findBidTopic).find(Boolean) ?? (terms.length === 0 && !before ? 'scope' : null);
  const searches = [(topic && SEARCHES[topic]) || readings]
    .flat()
    .map(text => searchPackage(pack, text));
  return {topic, passages: searches.find(found => found[0]?.answers) ?? searches[0]!};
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
      ...readAbout(await packageOf(db, job, bid), question, history.at(-1)?.question),
    },
  };
}
