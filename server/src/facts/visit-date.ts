import {findDates, type WrittenDate} from '../text/dates';
import {hourBeside} from '../text/hours';
import {sentenceEnd} from '../text/sentences';
import {LONGEST_QUOTE, onward, type Mention} from './mentions';
import {statedDate} from './stated-date';

/** `first` and `last` are the page offsets that a quote must cover. */
export type VisitDate = {day: string; time: string | null; first: number; last: number};

const HELD =
  /\b(?:held|(?:re-?)?scheduled?|conducted|hosted|takes? place|occur|planned|set for|offered|arranged|will be (?:on|at))\b/i;
const OTHER_EVENT =
  /\b(?:regist|rsvp|later than|nlt\b|prior to|before|due\b|deadline|question|request|submit|(?<!pre-? ?)(?:proposal|quot(?:e|ation)|offer|bid)s?\b|respon|clos(?:e|ing)|issu|posted|amendment|award|sign[ -]?in|minutes|notes|attach|until|after|week of|unable|extend|dated|(?<!for th(?:is|e) )solicitation (?:will|is|on))|(?<!conducted |hosted |held |led )\bby\b.{0,30}$/i;
const SIGNING_UP =
  /\b(?:deadline|due date|cut-? ?off|last day|rsvps?|regist\w+|requests?|questions?)\b[^:]{0,50}$/i;
const DATE_LABEL =
  /(?<!(?:due|response|closing|close|issue|award|start|posted|offer|completion|bid) )\b(?:date(?:\(s\)|s)?(?: ?(?:and|&|\/) ?time)?|when)(?: of (?:the )?visit)? ?[:–-] ?(?:[\w:.]{1,9},? ){0,4}$/i;
const CARRIES_ON =
  /^ ?(?:It|This|The (?:visit|tour|walk|date|meeting)|(?:Attendees|Participants|Contractors|We) (?:will|shall|should) meet)\b/;
const DATED_VISIT =
  /^(?:,? (?:at|@) [\w:. ]{3,20})?,? (?:(?:there will be|we will hold|the government will \w+) )?(?:an? |the )?(?:[\w-]+ )?$/i;

function isTheVisit(gap: string, before: string): boolean {
  if (OTHER_EVENT.test(gap)) {
    return false;
  }
  if (HELD.test(gap) || /^\)?,? on /i.test(gap)) {
    return true;
  }
  return gap.length <= 70 && !SIGNING_UP.test(before);
}

function dateAhead(mention: Mention, postedAt: Date): WrittenDate | undefined {
  const {page, end, before, after} = mention;
  const next = end + after.length;
  const carriesOn = CARRIES_ON.test(page.text.slice(next, next + 40));
  const text = carriesOn ? page.text.slice(end, sentenceEnd(page.text, next + 1)) : after;
  const dates = statedDate(text, before, postedAt);
  const gap =
    dates && text.slice(dates.first.start > after.length ? after.length : 0, dates.first.start);
  if (dates && isTheVisit(gap ?? '', before)) {
    return dates.stated;
  }
  // Some notices set the visit out as a form: "Site visit. Place: ... Date: ...".
  const form = onward(mention, LONGEST_QUOTE);
  const [labelled] = /(?:date|time|when)\S{0,3} ?[:–-]/i.test(form)
    ? findDates(form, postedAt)
    : [];
  const lead = form.slice(0, labelled?.start ?? 0);
  return DATE_LABEL.test(lead.slice(-70)) && !/\b(?:due|question|amendment)/i.test(lead)
    ? labelled
    : undefined;
}

/** The day of the visit that a mention speaks of, as against a day to sign up or to ask by. */
export function visitDate(mention: Mention, postedAt: Date): VisitDate | null {
  const {start, end, before} = mention;
  const ahead = dateAhead(mention, postedAt);
  if (ahead?.day) {
    const hour = hourBeside(onward(mention, ahead.end + 80), ahead);
    return {day: ahead.day, time: hour.time, first: start, last: end + hour.end};
  }
  const behind = ahead ? undefined : findDates(before, postedAt).at(-1);
  const isOfTheVisit =
    behind &&
    /(?:^ ?on|\bthe) (?:\w+day,? )?$/i.test(before.slice(0, behind.start)) &&
    DATED_VISIT.test(before.slice(behind.end));
  if (!isOfTheVisit || !behind.day) {
    return null;
  }
  const first = start - before.length + behind.start;
  return {day: behind.day, time: hourBeside(before, behind).time, first, last: end};
}
