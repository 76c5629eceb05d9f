import type {Bid, Job} from '@bidfinder/core/api/bids';
import {matchTrades, type TradeMatch, type WorkClues} from '../matching/match-trades';
import {locate} from '../places/locate';
import {withoutMisdecoding} from '../text/misdecoded';
import {namesTheWork} from './amendment-notes';
import {saysCancelled} from './cancellation';
import {cardFields} from './card-value';
import {readDeadline} from './dates';
import {readableAgency, readableTitle} from './display-names';
import {isStage, type Notice} from './notice';
import {readNoticeText, type NoticeText} from './notice-text';
import {attachmentsOf, postedAt, setAsideOf, toldVersions} from './versions';

export type JobDetail = Omit<Job, keyof Bid | 'status' | 'sample' | 'amendments'> & NoticeText;

export type BuiltJob = {
  card: Bid;
  status: Job['status'];
  matches: TradeMatch[];
  detail: JobDetail;
};

const OPPORTUNITIES_PAGE = 'https://sam.gov/opportunities';

/** The newest version that names a place. One that gives only the same state or country hides nothing. */
function siteOf(versions: Notice[]): Notice {
  return versions.reduce((known, notice) => {
    const saysLess =
      !(notice.zip || notice.city || notice.street) &&
      (!notice.state || notice.state === known.state) &&
      (!notice.country || notice.country === (known.country || 'USA'));
    return saysLess ? known : notice;
  });
}

/** An award or a cancellation may come as a notice of another type, after the last that took offers. */
function statusOf(newest: Notice, since: Notice[]): Job['status'] {
  if ([newest, ...since].some(saysCancelled)) {
    return 'cancelled';
  }
  if (since.some(({kind}) => kind === 'award')) {
    return 'awarded';
  }
  return newest.active && readDeadline(newest.deadline) ? 'active' : 'archived';
}

const latest = (versions: Notice[], field: 'naicsCode' | 'productCode' | 'department'): Notice =>
  versions.findLast(notice => notice[field]) ?? versions.at(-1)!;

function workOf(versions: Notice[]): Omit<WorkClues, 'description'> {
  return {
    title: (versions.findLast(({title}) => namesTheWork(title)) ?? versions.at(-1)!).title,
    naicsCode: latest(versions, 'naicsCode').naicsCode,
    productCode: latest(versions, 'productCode').productCode,
  };
}

/** `scope` is the work as the job's documents describe it. */
export function matchJob(
  notices: Notice[],
  description: string,
  scope?: string | null,
): TradeMatch[] {
  const work = workOf(notices.filter(({kind}) => isStage(kind)));
  return matchTrades({...work, description: scope ? `${scope} ${description}` : description});
}

/** A job from all of its notices, oldest first. null when none of them ever asked for a reply by a date. */
export function buildJob(
  asPosted: Notice[],
  {sample, now, scope}: {sample: boolean; now: Date; scope?: string | null},
): BuiltJob | null {
  const notices = asPosted.map(notice => ({
    ...notice,
    title: withoutMisdecoding(notice.title),
    description: withoutMisdecoding(notice.description),
  }));
  const versions = notices.filter(({kind}) => isStage(kind));
  const newest = versions.at(-1);
  const deadline = versions.map(notice => readDeadline(notice.deadline)).findLast(Boolean);
  if (!newest || !isStage(newest.kind) || !deadline) {
    return null;
  }
  const since = notices.slice(notices.indexOf(newest) + 1);
  const text = readNoticeText(toldVersions(notices));
  const {description, facts} = text;
  const {title, naicsCode} = workOf(versions);
  const site = siteOf(versions);
  return {
    status: statusOf(newest, since),
    matches: matchJob(versions, description, scope),
    card: {
      noticeId: newest.id,
      solicitationUrl: sample ? OPPORTUNITIES_PAGE : `https://sam.gov/opp/${newest.id}/view`,
      jobId: newest.jobId,
      solicitationNumber: newest.solicitationNumber,
      title: readableTitle(title),
      agency: readableAgency(latest(versions, 'department')),
      naicsCode,
      stage: newest.kind,
      setAside: setAsideOf(newest),
      ...cardFields(facts, setAsideOf(newest)),
      postedAt: postedAt(newest).toISOString(),
      firstPostedAt: postedAt(versions[0]!).toISOString(),
      ...deadline,
      ...locate({...site, title, description}),
      fetchedAt: now.toISOString(),
    },
    detail: {
      ...text,
      popAddress: site.street || null,
      contacts: versions.findLast(({contacts}) => contacts.length > 0)?.contacts ?? [],
      attachmentUrls: attachmentsOf(versions),
      attachmentsKnown: newest.attachmentUrls !== null,
    },
  };
}
