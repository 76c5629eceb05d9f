import type {FactName} from '../api/facts';
import {describeDaysLeft, describeDue, isUrgent, POSTPONED} from '../bids/deadline';
import {endingOf, type Situation} from '../bids/known-bid';
import {STAGE_WORDS} from '../bids/stages';
import {describeBonds} from '../bonding/words';
import {describeWhen} from '../documents/fact-words';
import {isWithinRadius} from '../places/distance';
import {describeMiles, describePlace, LOCATION_NOT_STATED} from '../places/place-words';
import {formatUsd} from '../units/money';
import {daysBetween, localDay} from '../units/time';
import {mandatoryVisit, mayActivateTooLate} from './cautions';
import type {Factor} from './scorecard';

/** What stands beside a question. `**` in a line marks the words to stress. */
export type Evidence = {
  /** The facts whose quotes bear on it. */
  facts: FactName[];
  title: string;
  lines: string[];
  /** Something here argues against a Yes. */
  warns: boolean;
  /** A few words for the result's row. */
  brief: string | null;
};

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'];

/** The wait for SAM against the deadline; null once all seven steps are done. */
export function registrationWarning(situation: Situation): string | null {
  const {nextStepNo, label} = situation.registration;
  const tight = mayActivateTooLate(situation) ? ', which may be too late for this one' : '';
  return nextStepNo === null
    ? null
    : `SAM must show you as Active when you send your offer. You are at **${label}**, and activation often takes 2–4 weeks${tight}.`;
}

export const MANDATORY_VISIT_ADVICE = {
  ahead: 'Miss it and your offer can be rejected.',
  passed: 'If you were not there, ask the contracting officer whether you may still bid.',
};

/** A mandatory site visit, ahead or past; null when the notice names none. */
export function siteVisitWarning(situation: Situation): string | null {
  const {bid, now, zone} = situation;
  const standing = mandatoryVisit(situation);
  const visit = bid.facts?.siteVisit;
  const when = visit?.date ? ` (${describeWhen(visit, localDay(now, zone))})` : '';
  const news =
    standing === 'passed'
      ? 'The **mandatory site visit has passed**.'
      : `The **site visit is mandatory**${when}.`;
  const doubt = visit?.disagreement ? ' The documents disagree about it, so ask.' : '';
  return standing && `${news}${doubt} ${MANDATORY_VISIT_ADVICE[standing]}`;
}

function geography({bid, miles, radiusMiles}: Situation): Evidence {
  const place = describePlace(bid);
  if (miles === null) {
    const why = bid.popCountry
      ? 'The work is outside the United States.'
      : 'The notice does not say exactly where the work is. Look in the documents, or ask the contracting officer.';
    return {
      facts: [],
      title: place ?? LOCATION_NOT_STATED,
      lines: [why],
      warns: true,
      brief: place,
    };
  }
  const brief = describeMiles(miles, bid);
  const far = !isWithinRadius(miles, radiusMiles);
  const lines = [
    `The distance from your ZIP is **${brief}** in a straight line. The drive will be longer.`,
    ...(far
      ? [`That is beyond your ${radiusMiles}-mile range, so price in travel and lodging.`]
      : []),
  ];
  return {facts: [], title: place ?? 'The work site', lines, warns: far, brief};
}

function crew({bid, crewSize}: Situation): Evidence {
  const brief = crewSize === null ? null : `${crewSize} ${crewSize === 1 ? 'person' : 'people'}`;
  const days = bid.facts?.performance?.days;
  const weeklyUsd = days && days >= 14 && bid.valueHighUsd ? (bid.valueHighUsd * 7) / days : 0;
  const lines = [
    ...(weeklyUsd >= 1000
      ? [
          `Finishing in ${days} days means up to about **${formatUsd(Math.round(weeklyUsd / 1000) * 1000)} of work a week**, materials included.`,
        ]
      : []),
    'Count the people you can spare from your other jobs, and any subcontractors.',
  ];
  const title = brief ? `Your crew: ${brief}` : 'Your crew';
  return {facts: ['value', 'performance'], title, lines, warns: crewSize === 0, brief};
}

function bonding({bid, capacityUsd}: Situation): Evidence {
  const {headline, need, shortfall, guarantee} = describeBonds(bid, capacityUsd);
  return {
    facts: ['value', 'bonds'],
    title: capacityUsd === null ? 'Your bonding limit' : `Your limit: ${formatUsd(capacityUsd)}`,
    lines: [shortfall ? `${need} ${shortfall}` : need, ...(guarantee ? [guarantee] : [])],
    warns: shortfall !== null,
    brief: shortfall
      ? `may be ${formatUsd(bid.valueUsd! - capacityUsd!)} short`
      : headline.toLowerCase(),
  };
}

/** The dates that come before the deadline, counted from today. */
function earlierDates({bid, now, zone}: Situation): string[] {
  const {visitSignUp, siteVisit, questionsDue} = bid.facts ?? {};
  const dates = [
    {
      day: visitSignUp?.date,
      ahead: 'Names for the visit are due',
      past: 'Names for the visit were due',
    },
    {
      day: siteVisit?.offered && siteVisit.date,
      ahead: 'The site visit is',
      past: 'The site visit was',
    },
    {day: questionsDue?.date, ahead: 'Questions are due', past: 'Questions were due'},
  ];
  const sentences = dates.flatMap(({day, ahead, past}) => {
    if (!day) {
      return [];
    }
    const days = daysBetween(localDay(now, zone), day);
    const when = NEAR_DAYS[days + 1] ?? (days < 0 ? `${-days} days ago` : `in ${days} days`);
    return `${days < 0 ? past : ahead} **${when}**.`;
  });
  return sentences.length > 0 ? [sentences.join(' ')] : [];
}

function timeline(situation: Situation): Evidence {
  const {bid, now, zone} = situation;
  const ending = endingOf(bid, now);
  const brief = ending?.label ?? describeDaysLeft(bid, now, zone);
  const warnings = (
    ending ? [ending.message] : [siteVisitWarning(situation), registrationWarning(situation)]
  ).filter(warning => warning !== null);
  return {
    facts: [
      ...(bid.facts?.visitSignUp ? ['visitSignUp' as const] : []),
      'siteVisit',
      'questionsDue',
      'performance',
    ],
    title: brief,
    lines: [
      bid.deadlineWithdrawn
        ? POSTPONED
        : `${STAGE_WORDS[bid.stage].dateLabel} **${describeDue(bid, now, zone)}**`,
      ...(ending ? [] : earlierDates(situation)),
      ...warnings,
    ],
    warns: warnings.length > 0 || isUrgent(bid, now, zone),
    brief,
  };
}

export function evidenceFor(factor: Factor, situation: Situation): Evidence {
  return {geography, crew, bonding, timeline}[factor](situation);
}
