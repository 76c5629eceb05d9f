import type {BidDetail} from '@bidfinder/core/api/documents';
import type {Booking} from '@bidfinder/core/api/scheduling';
import {DISPUTED_DATE, labelOfFirmDate} from '@bidfinder/core/bids/firm-date-words';
import {firmDatesOf, type FirmDate} from '@bidfinder/core/bids/firm-dates';
import {describeSource} from '@bidfinder/core/documents/passages';
import {DAY_MS, formatHour, MINUTE_MS} from '@bidfinder/core/units/time';
import type {DateArray, EventAttributes} from 'ics';
import {oneLine} from '../text/one-line';

type When = {start: number; end: number} | {start: DateArray; end: DateArray};

/** `id` never changes, so a calendar moves the entry and does not add another. `revision` only rises. */
export type Entry = {
  id: string;
  revision: number;
  title: string;
  when: When;
  notes: string[];
  isCancelled: boolean;
  alarm: {description: string; trigger: {days?: number; minutes?: number}};
};

function dateArray(ms: number): DateArray {
  const date = new Date(ms);
  return [date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate()];
}

/** An hour without a sure zone goes in an all-day entry's title, where no calendar can shift it. */
function allDay(day: string): When {
  return {start: dateArray(Date.parse(day)), end: dateArray(Date.parse(day) + DAY_MS)};
}

function timingOf(date: FirmDate): {hour: string | null; when: When} {
  if (date.kind !== 'deadline') {
    return {hour: date.time, when: allDay(date.day)};
  }
  const dueAt = Date.parse(date.deadlineAt);
  if (date.deadlineAsWritten === null) {
    return {hour: null, when: {start: dueAt, end: dueAt}};
  }
  const [day = '', time] = date.deadlineAsWritten.split('T');
  const hour = time ? `${formatHour(time)} (zone not stated)` : '(hour not stated)';
  return {hour, when: allDay(day)};
}

function notesOf(date: FirmDate): string[] {
  return date.kind === 'deadline'
    ? ['The deadline as SAM.gov lists it.']
    : [
        `“${date.quote}” (${describeSource(date.source)})`,
        ...(date.isDisputed ? [DISPUTED_DATE] : []),
      ];
}

export function bidEntries(bid: BidDetail): Entry[] {
  const revision = bid.amendments.reduce((sum, {changes}) => sum + Math.max(1, changes.length), 0);
  return firmDatesOf(bid).map(date => {
    const {hour, when} = timingOf(date);
    const label = [labelOfFirmDate(date), hour].filter(Boolean).join(' ');
    return {
      id: `${date.kind}.${encodeURIComponent(bid.jobId)}`,
      revision,
      title: `${bid.sample ? 'Sample. ' : ''}${label}: ${bid.title}`,
      when,
      notes: [
        ...notesOf(date),
        'An amendment can move this date. Check SAM.gov.',
        bid.solicitationUrl,
      ],
      isCancelled: bid.status === 'cancelled',
      alarm: {description: 'Tomorrow', trigger: {days: 1}},
    };
  });
}

export function callEntry({id, startAt, durationMin, meetingUrl, status, sample}: Booking): Entry {
  const start = Date.parse(startAt);
  const isCancelled = status === 'cancelled';
  return {
    id: `call.${id}`,
    revision: Number(isCancelled),
    title: `${sample ? 'Sample. ' : ''}Call with an adviser`,
    when: {start, end: start + durationMin * MINUTE_MS},
    notes: meetingUrl ? [meetingUrl] : [],
    isCancelled,
    alarm: {description: 'Your call starts soon', trigger: {minutes: 15}},
  };
}

/** Some calendars show a cancelled entry like any other, so its title says so too. */
export async function toCalendar(entries: Entry[], now: Date, calName?: string): Promise<string> {
  const events = entries.map(({id, revision, title, when, notes, isCancelled, alarm}) => ({
    ...when,
    uid: `${id}@federal-bid-finder`,
    sequence: revision,
    timestamp: now.getTime(),
    status: isCancelled ? 'CANCELLED' : 'CONFIRMED',
    // The library escapes \n but lets a lone \r through, which some calendars take for a new line.
    title: oneLine(`${isCancelled ? 'Cancelled. ' : ''}${title}`),
    description: notes.map(oneLine).join('\n'),
    alarms: isCancelled
      ? []
      : [{...alarm, action: 'display', trigger: {...alarm.trigger, before: true}}],
  })) as EventAttributes[];
  const {createEvents} = await import('ics');
  const {value, error} = createEvents(events, {productId: 'Federal Bid Finder', calName});
  if (!value) {
    throw error;
  }
  return value;
}
