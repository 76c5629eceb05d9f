import {formatUsd} from '@bidfinder/core/units/money';
import {DAY_MS, dayInWords, fromWallClock} from '@bidfinder/core/units/time';
import {takesOffers, type SampleJob} from './sample-jobs';

// The notice and its documents share these sentences, so that they cannot disagree.

export const CONTACT_EMAIL = 'contracting@example.gov';
export const DUE_HOUR = '14:00';

const EXACT_WITHIN_DAYS = 3;
const DAYS_TO_MONDAY = [1, 0, 0, 0, 0, 0, 2];

/** A day counted from today. Far ones skip the weekend; near ones stay put, to show as urgent. */
export function dayFromToday({today}: SampleJob, days: number): string {
  const time = Date.parse(today) + days * DAY_MS;
  const skip = days > EXACT_WITHIN_DAYS ? (DAYS_TO_MONDAY[new Date(time).getUTCDay()] ?? 0) : 0;
  return new Date(time + skip * DAY_MS).toISOString().slice(0, 10);
}

const longDay = (job: SampleJob, days: number): string =>
  dayInWords(dayFromToday(job, days), 'MMMM D, YYYY');

export function dueInWords(job: SampleJob, days = job.dueInDays): string {
  const due = fromWallClock(`${dayFromToday(job, days)}T${DUE_HOUR}`, job.site.zone);
  return due.format('MMMM D, YYYY [at] h:mm A z');
}

export function workSentence({work}: SampleJob): string {
  return `The contractor shall furnish all labor, materials and equipment to ${work.join('; ')}.`;
}

export function valueSentence({value, hasSizeStandard}: SampleJob): string {
  if (!value) {
    return hasSizeStandard ? 'The small business size standard is $19 million.' : '';
  }
  const [low, high] = value;
  if (low === high) {
    return `The estimated value of this project is ${formatUsd(high)}.`;
  }
  const size = low === null ? 'less than' : `between ${formatUsd(low)} and`;
  return `The magnitude of this project is ${size} ${formatUsd(high)}.`;
}

export function performanceSentence({performanceDays}: SampleJob): string {
  return `The contractor shall complete the work within ${performanceDays} calendar days after receiving the notice to proceed.`;
}

export function visitSentences(job: SampleJob): string {
  if (!job.visit) {
    return 'No site visit will be held for this project.';
  }
  const {inDays, at, mandatory} = job.visit;
  const when = `${longDay(job, inDays)} at 10:00 AM local time at ${at}`;
  const names = `Submit visitor names by ${longDay(job, Math.min(2, inDays - 1))}.`;
  return mandatory
    ? `A mandatory site visit is scheduled for ${when}. Offers from firms that do not attend will be rejected. ${names}`
    : `An organized site visit is scheduled for ${when}. Offerors are urged to attend. ${names}`;
}

export function questionsSentence(job: SampleJob): string {
  return job.questionsInDays === undefined
    ? ''
    : `Questions must be sent in writing no later than ${longDay(job, job.questionsInDays)}.`;
}

export function amendmentText(job: SampleJob): string {
  if (job.amendment?.cancels) {
    return 'Amendment 0001: This solicitation is cancelled in its entirety.';
  }
  const moved = job.amendment?.dueInDays;
  const purpose =
    moved === undefined
      ? 'posts the answers to questions received so far'
      : `extends the offer due date from ${dueInWords(job)} to ${dueInWords(job, moved)}`;
  return `Amendment 0001 ${purpose}. All other terms remain unchanged.`;
}

function stageSentence(job: SampleJob): string {
  if (takesOffers(job)) {
    return job.withoutFiles ? `Quotes shall be emailed to ${CONTACT_EMAIL}.` : '';
  }
  return job.type === 'Sources Sought'
    ? `This is market research, not a request for prices. Interested firms may send a capability statement to ${CONTACT_EMAIL}.`
    : 'This is advance notice only. The solicitation will be posted on SAM.gov.';
}

export function noticeText(job: SampleJob): string {
  const details = [
    workSentence(job),
    job.note,
    valueSentence(job),
    performanceSentence(job),
    job.visit?.mandatory && visitSentences(job),
    stageSentence(job),
  ];
  return [...(job.awardUsd ? [] : details), 'This is an invented sample, not a real notice.']
    .filter(Boolean)
    .join(' ');
}
