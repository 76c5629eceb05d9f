import type {Bid, Job} from '@bidfinder/core/api/bids';
import {matchTrades, type TradeMatch} from '../matching/match-trades';
import {locate} from '../places/locate';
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

/** A job from all of its notices, oldest first. null when none of them ever asked for a reply by a date. */
export function buildJob(
  notices: Notice[],
  {sample, now}: {sample: boolean; now: Date},
): BuiltJob | null {
  const versions = notices.filter(({kind}) => isStage(kind));
  const newest = versions.at(-1);
  const deadline = versions.map(notice => readDeadline(notice.deadline)).findLast(Boolean);
  if (!newest || !isStage(newest.kind) || !deadline) {
    return null;
  }
  const latest = (field: 'naicsCode' | 'productCode' | 'department'): Notice =>
    versions.findLast(notice => notice[field]) ?? newest;
  const since = notices.slice(notices.indexOf(newest) + 1);
  const text = readNoticeText(toldVersions(notices));
  const {description, facts} = text;
  const {title} = versions.findLast(notice => namesTheWork(notice.title)) ?? newest;
  const {naicsCode} = latest('naicsCode');
  const {productCode} = latest('productCode');
  const site = siteOf(versions);
  return {
    status: statusOf(newest, since),
    matches: matchTrades({title, naicsCode, productCode, description}),
    card: {
      noticeId: newest.id,
      solicitationUrl: sample ? OPPORTUNITIES_PAGE : `https://sam.gov/opp/${newest.id}/view`,
      jobId: newest.jobId,
      solicitationNumber: newest.solicitationNumber,
      title: readableTitle(title),
      agency: readableAgency(latest('department')),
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
