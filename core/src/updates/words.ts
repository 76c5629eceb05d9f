import type {Award} from '../api/awards';
import type {Bid, Job} from '../api/bids';
import type {Update} from '../api/updates';
import {describeChange} from '../bids/amendment-words';
import {describeDeadline, isStillOpen} from '../bids/deadline';
import {DISPUTED_DATE, labelOfFirmDate} from '../bids/firm-date-words';
import type {FirmDate} from '../bids/firm-dates';
import {describeSetAside} from '../bids/set-asides';
import {STAGE_WORDS} from '../bids/stages';
import {describeSource} from '../documents/passages';
import {milesToBid, type Point} from '../places/distance';
import {describeMiles, describePlace, LOCATION_NOT_STATED} from '../places/place-words';
import {formatUsd} from '../units/money';
import {dayInWords} from '../units/time';
import type {Story} from './updates';

/** The job as it stands when the update is read, so that an old update never gives an old deadline. */
export type Subject = Bid & Pick<Job, 'status' | 'sample'>;

export type Reader = {zone: string; home: Point | null; now: Date};

type Told = {story: Story; job: Subject | null; isOvertaken: boolean; awards: Award[]};
type Words = Pick<Update, 'heading' | 'title' | 'lines' | 'text'>;
type Saying = Pick<Update, 'heading' | 'lines'>;

/** A mail is read later than it is written, so no date is given as "tomorrow". */
const DAY_FORMAT = 'ddd, MMM D';

const withStop = (text: string): string => (/[.!?]$/.test(text) ? text : `${text}.`);

function deadlineLine(job: Subject, {zone, now}: Reader): string {
  if (job.status !== 'active' || !isStillOpen(job, now)) {
    return 'It is no longer open.';
  }
  return job.deadlineWithdrawn
    ? 'Its deadline has been withdrawn.'
    : `${STAGE_WORDS[job.stage].dateLabel}: ${describeDeadline(job, zone, DAY_FORMAT)}.`;
}

function newJobLines(job: Subject, reader: Reader): string[] {
  const miles = milesToBid(reader.home, job);
  const place = describePlace(job) ?? LOCATION_NOT_STATED;
  const setAside = describeSetAside(job.setAside);
  return [
    `${place}${miles === null ? '' : `, ${describeMiles(miles, job)}`}.`,
    deadlineLine(job, reader),
    ...(setAside?.needs ? [`${setAside.label}.`] : []),
  ];
}

function nearLines(date: FirmDate, zone: string): string[] {
  const label = labelOfFirmDate(date);
  if (date.kind === 'deadline') {
    return [`${label}: ${describeDeadline(date, zone, DAY_FORMAT)}.`];
  }
  const when = [dayInWords(date.day, DAY_FORMAT), date.time].filter(Boolean).join(', ');
  return [
    `${label}: ${when} (${describeSource(date.source)}).`,
    ...(date.isDisputed ? [DISPUTED_DATE] : []),
  ];
}

function awardLine([award, ...others]: Award[]): string {
  if (!award?.winner || others.length > 0) {
    return others.length > 0
      ? 'The job was awarded, in more than one contract.'
      : 'The job was awarded.';
  }
  const {winner, amountUsd, isCeiling} = award;
  const sum = amountUsd ? ` for ${isCeiling ? 'up to ' : ''}${formatUsd(amountUsd)}` : '';
  return withStop(`The job was awarded to ${winner}${sum}`);
}

function sayingOf({story, job, isOvertaken, awards}: Told, reader: Reader): Saying {
  switch (story.kind) {
    case 'new_job': {
      const ofOpenJob = story.wasListed ? 'Now open for bids' : 'New job';
      return {
        heading: story.stage === 'open' ? ofOpenJob : STAGE_WORDS[story.stage].label,
        lines: job ? newJobLines(job, reader) : [],
      };
    }
    case 'changed':
      return {
        heading: 'Changed',
        lines: story.changes.map(change => describeChange(change, reader.zone)),
      };
    case 'date_near':
      return {
        heading: 'Date near',
        lines: [
          ...nearLines(story.date, reader.zone),
          ...(isOvertaken ? ['This date no longer stands.'] : []),
        ],
      };
    case 'awarded':
      return {heading: 'Awarded', lines: [awardLine(awards)]};
    case 'cancelled':
      return {heading: 'Cancelled', lines: ['The notice says that the job is cancelled.']};
    case 'renewal':
      return {
        heading: 'Time to renew',
        lines: [
          `By the day that you gave, it ends on ${dayInWords(story.endsOn, 'MMM D, YYYY')}.`,
          'Renewing at SAM.gov is free and can take weeks, so start now.',
        ],
      };
  }
}

export function describeUpdate(told: Told, reader: Reader): Words {
  const {job} = told;
  const {heading, lines} = sayingOf(told, reader);
  const title = job ? `${job.sample ? 'Sample. ' : ''}${job.title}` : 'Your SAM registration';
  return {heading, title, lines, text: [`${heading}: ${withStop(title)}`, ...lines].join(' ')};
}
