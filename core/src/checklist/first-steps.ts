import type {FactName} from '../api/facts';
import {describeEligibility} from '../bids/eligibility-words';
import type {KnownBid} from '../bids/known-bid';
import {bondOutlook} from '../bonding/outlook';
import {describeBonds} from '../bonding/words';
import {describeDoubt, describeFact, type Quoted} from '../documents/fact-words';
import type {HeldCertifications} from '../profile/certifications';
import {hasPassed} from '../units/time';
import type {ChecklistItem} from './item';

/** The parts of a step that come from one fact: its words, any doubt about it, and its passages. */
export function fromFact(
  name: FactName,
  bid: KnownBid,
  today: string,
  advice: string,
  words = `${describeFact(name, bid, today)}.`,
): Pick<ChecklistItem, 'detail' | 'fact' | 'also'> {
  const fact = bid.facts?.[name];
  const other: Quoted | undefined = fact?.disagreement;
  return {
    detail: [words, describeDoubt(name, bid, today), advice]
      .filter(Boolean)
      .join(' ')
      .replace(/m\.\./g, 'm.'),
    fact,
    also: other && {label: 'The other place', fact: other},
  };
}

export function qualify(bid: KnownBid, held: HeldCertifications, today: string): ChecklistItem[] {
  const {label, meaning} = describeEligibility(bid, held);
  const code = bid.setAside
    ?.toLowerCase()
    .replace(/[^a-z0-9]/g, '')
    .slice(0, 20);
  if (label === null || (code === undefined && bid.whoMayBid === 'anyone')) {
    return [];
  }
  const step = fromFact('whoMayBid', bid, today, meaning, `${label}.`);
  return [
    {
      id: code === undefined ? `only-${bid.whoMayBid?.replace('_', '-')}` : `set-aside-${code}`,
      group: 'first',
      label: 'Check that you qualify',
      ...step,
      // The feed's code can be narrower than the text, whose words would then mislead.
      fact: bid.facts?.whoMayBid?.limit === bid.whoMayBid ? step.fact : null,
    },
  ];
}

export function surety(bid: KnownBid, today: string): ChecklistItem[] {
  const {need, needsSurety} = bondOutlook(bid, null);
  const step = {
    id: 'bonds',
    label: 'Talk to a surety agent',
    detail: describeBonds(bid, null).need,
  };
  if (need.basis === 'stated' || bid.facts?.bonds?.disagreement) {
    return [{...step, group: 'first', ...fromFact('bonds', bid, today, '', step.detail)}];
  }
  return needsSurety ? [{...step, group: 'general'}] : [];
}

function signUp(bid: KnownBid, today: string): ChecklistItem[] {
  const fact = bid.facts?.visitSignUp;
  if (!fact || hasPassed(bid.facts?.siteVisit?.date ?? null, today)) {
    return [];
  }
  const advice = hasPassed(fact.date, today)
    ? 'Ask whether they will still add you.'
    : 'The gate may turn away anyone who is not on the list.';
  return [
    {
      id: `visit-sign-up-${fact.date ?? 'undated'}`,
      group: 'first',
      label: 'Send your names for the site visit',
      ...fromFact('visitSignUp', bid, today, advice),
      draft: 'visit',
    },
  ];
}

function visit(bid: KnownBid, today: string): ChecklistItem[] {
  const fact = bid.facts?.siteVisit;
  if (!fact?.offered) {
    return [];
  }
  const [label, advice] = hasPassed(fact.date, today)
    ? [
        'Follow up on the site visit',
        'If you missed it, ask the contracting officer what you can do.',
      ]
    : ['Go to the site visit', 'Ask early what the gate needs from visitors.'];
  return [
    {
      id: `site-visit-${fact.date ?? 'undated'}`,
      group: 'first',
      label,
      ...fromFact('siteVisit', bid, today, advice),
      draft: bid.facts?.visitSignUp ? undefined : 'visit',
    },
  ];
}

function questions(bid: KnownBid, today: string): ChecklistItem[] {
  const fact = bid.facts?.questionsDue;
  if (!fact) {
    return [];
  }
  const isOver = hasPassed(fact.date, today);
  const [label, advice] = isOver
    ? ["Read the answers to bidders' questions", 'They are usually posted as an amendment.']
    : ['Send your questions in writing', 'Spoken answers do not bind the agency.'];
  return [
    {
      id: 'questions',
      group: 'first',
      label,
      ...fromFact('questionsDue', bid, today, advice),
      draft: isOver ? undefined : 'question',
    },
  ];
}

/** The steps that have a date of their own, soonest first. */
export function datedSteps(bid: KnownBid, today: string): ChecklistItem[] {
  const {siteVisit, questionsDue} = bid.facts ?? {};
  const visiting = [...signUp(bid, today), ...visit(bid, today)];
  const asksFirst = !!questionsDue?.date && !!siteVisit?.date && questionsDue.date < siteVisit.date;
  return asksFirst
    ? [...questions(bid, today), ...visiting]
    : [...visiting, ...questions(bid, today)];
}
