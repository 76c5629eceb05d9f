import type {Amendment} from '../api/bids';
import type {NamedAmendment} from '../api/facts';
import {dayInWords, inZone, localDay} from '../units/time';
import {describeDeadline} from './deadline';
import type {KnownBid} from './known-bid';
import {describeSetAside} from './set-asides';
import {STAGE_WORDS, STAGES} from './stages';
import {NO_VISIT, readVisit} from './visit-change';

type Change = Amendment['changes'][number];

function describeDue(due: string, zone: string): string {
  return describeDeadline(
    {deadlineAt: due, deadlineAsWritten: due.endsWith('Z') ? null : due},
    zone,
  );
}

function describeVisit(visit: string): string {
  const {day, time} = readVisit(visit);
  return time ? `${dayInWords(day)}, ${time}` : dayInWords(day);
}

export function describeChange({what, from, to}: Change, zone: string): string {
  switch (what) {
    case 'deadline':
      if (to === null) {
        return from === null
          ? 'It gives no deadline.'
          : `The deadline of ${describeDue(from, zone)} was withdrawn.`;
      }
      return from === null
        ? `The deadline was set to ${describeDue(to, zone)}.`
        : `The deadline moved from ${describeDue(from, zone)} to ${describeDue(to, zone)}.`;
    case 'stage': {
      const stage = STAGES.find(known => known === to);
      return stage
        ? `The stage became "${STAGE_WORDS[stage].label}".`
        : to === 'award'
          ? 'The job was awarded.'
          : 'The kind of notice changed.';
    }
    case 'setAside': {
      const [was, is] = [from, to].map(code => describeSetAside(code)?.label);
      return `The set-aside changed from ${was ? `"${was}"` : 'none'} to ${is ? `"${is}"` : 'none'}.`;
    }
    case 'siteVisit':
      if (to === null || to === NO_VISIT) {
        return `The site visit${from ? ` of ${describeVisit(from)}` : ''} was called off.`;
      }
      return from === null || from === NO_VISIT
        ? `A site visit was set for ${describeVisit(to)}.`
        : `The site visit moved from ${describeVisit(from)} to ${describeVisit(to)}.`;
    case 'documents':
      return from === to
        ? 'Attachments were replaced.'
        : `The number of attachments went from ${from} to ${to}.`;
    case 'description':
      return "The notice's text changed.";
    case 'cancelled':
      return 'The job was cancelled.';
  }
}

/** One sentence per change. A version with none that we can see may still have changed a file. */
export function describeAmendment({changes}: Amendment, zone: string): string[] {
  return changes.length > 0
    ? changes.map(change => describeChange(change, zone))
    : ['It was posted again. Check its attachments for changes.'];
}

/** "0002" */
export const amendmentNumber = (number: number): string => String(number).padStart(4, '0');

export function newestNamed({namedAmendments = []}: KnownBid): NamedAmendment | undefined {
  return namedAmendments[namedAmendments.length - 1];
}

/** Changes of which the feed knows only that they happened. */
const VAGUE: Change['what'][] = ['description', 'documents'];

/** An opening such as "4/28/27 Amendment 0003 issued: ", which the label already says. */
const NAMES_ITSELF = /^[\d/ *-]{0,16}amendment (?:no\. )?\d{1,5}(?: issued)?[ :–-]{1,3}(?=.{20})/i;

/** Words that only say that there is an amendment, or where it is. */
const ANNOUNCES =
  /\b(?:amendments?|modification|number|no|see|attached|this|the|is|was|has|been|provided|posted|issued|on|and|purpose|of|to)\b/gi;

function quoteChange({quote}: NamedAmendment): string {
  return /[a-z]/i.test(quote.replace(ANNOUNCES, ''))
    ? `“${quote.replace(NAMES_ITSELF, '…')}”`
    : 'Read it to see what changed';
}

/** A deadline that moved to another day, without the hours. */
function movedDays(change: Change | undefined, zone: string): string | null {
  const [from, to] = [change?.from, change?.to].map(
    due =>
      change?.what === 'deadline' &&
      due &&
      dayInWords(due.endsWith('Z') ? localDay(due, zone) : due.slice(0, 10)),
  );
  return from && to && from !== to ? `The deadline moved from ${from} to ${to}.` : null;
}

/** The newest change in a line: a moved date or the like, else the buyer's own words. Null when there is none. */
export function describeNewestChange(
  bid: KnownBid,
  zone: string,
): {label: string; text: string; named: NamedAmendment | undefined} | null {
  const [newest] = bid.amendments;
  const named = newestNamed(bid);
  const changes = newest?.changes.filter(({what}) => !VAGUE.includes(what)) ?? [];
  const label = [
    named && `Amendment ${amendmentNumber(named.number)}`,
    newest &&
      `${named ? 'last changed' : 'Changed'} ${inZone(newest.postedAt, zone).format('MMM D')}`,
  ]
    .filter(Boolean)
    .join(' · ');
  if (newest && (changes.length > 0 || !named)) {
    const told = changes.length > 0 ? {...newest, changes} : newest;
    const text = describeAmendment(told, zone).map(
      (whole, at) => movedDays(told.changes[at], zone) ?? whole,
    );
    return {label, text: text.join(' '), named};
  }
  return named ? {label, text: quoteChange(named), named} : null;
}
