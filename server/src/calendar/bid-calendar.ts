import type {BidDetail} from '@bidfinder/core/api/documents';
import type {FactSource} from '@bidfinder/core/api/facts';
import {describeSource} from '@bidfinder/core/documents/passages';
import {DAY_MS, formatHour} from '@bidfinder/core/units/time';
import type {DateArray, EventAttributes} from 'ics';

type When = {start: number; end: number} | {start: DateArray; end: DateArray};
type Entry = {kind: string; label: string; when: When; note: string};
type DatedFact = {date: string | null; time: string | null; quote: string; source: FactSource};

function dateArray(ms: number): DateArray {
  const date = new Date(ms);
  return [date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate()];
}

/** An hour without a sure zone goes in an all-day entry's title, where no calendar can shift it. */
function allDay(day: string): When {
  return {start: dateArray(Date.parse(day)), end: dateArray(Date.parse(day) + DAY_MS)};
}

function deadlineEntry({deadlineAt, deadlineAsWritten, stage}: BidDetail): Entry {
  const label = stage === 'open' ? 'Offers due' : 'Responses due';
  const entry = {kind: 'deadline', label, note: 'The deadline as SAM.gov lists it.'};
  if (deadlineAsWritten === null) {
    return {...entry, when: {start: Date.parse(deadlineAt), end: Date.parse(deadlineAt)}};
  }
  const [day = '', time] = deadlineAsWritten.split('T');
  const hour = time ? `${formatHour(time)} (zone not stated)` : '(hour not stated)';
  return {...entry, label: `${label} ${hour}`, when: allDay(day)};
}

function factEntries(kind: string, label: string, fact: DatedFact | null): Entry[] {
  if (!fact?.date) {
    return [];
  }
  const note = `“${fact.quote}” (${describeSource(fact.source)})`;
  return [
    {kind, label: fact.time ? `${label} ${fact.time}` : label, when: allDay(fact.date), note},
  ];
}

/** The library escapes \n but lets a lone \r through, which some calendars take for a new line. */
const oneLine = (text: string): string => text.replace(/[\p{Cc}\s]+/gu, ' ');

/** A bid's dates as iCalendar text. Each entry keeps its id, so that adding the file again updates it. */
export async function bidCalendar(bid: BidDetail, now: Date): Promise<string> {
  const {siteVisit, questionsDue} = bid.facts;
  const visitLabel = siteVisit?.mandatory ? 'Mandatory site visit' : 'Site visit';
  const entries = [
    deadlineEntry(bid),
    ...factEntries('site-visit', visitLabel, siteVisit?.offered ? siteVisit : null),
    ...factEntries('questions', 'Questions due', questionsDue),
  ];
  const events = entries.map(({kind, label, when, note}) => ({
    ...when,
    uid: `${kind}.${encodeURIComponent(bid.jobId)}@federal-bid-finder`,
    sequence: bid.amendments.length,
    timestamp: now.getTime(),
    status: bid.status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED',
    title: oneLine(`${bid.sample ? 'Sample. ' : ''}${label}: ${bid.title}`),
    description: [note, 'An amendment can move this date. Check SAM.gov.', bid.solicitationUrl]
      .map(oneLine)
      .join('\n'),
    alarms: [{action: 'display', description: 'Tomorrow', trigger: {days: 1, before: true}}],
  })) as EventAttributes[];
  const {createEvents} = await import('ics');
  const {value, error} = createEvents(events, {productId: 'Federal Bid Finder'});
  if (!value) {
    throw error;
  }
  return value;
}
