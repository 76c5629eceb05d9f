import {describeDeadline} from '../bids/deadline';
import type {KnownBid} from '../bids/known-bid';
import {describeSetAside} from '../bids/set-asides';
import {bondOutlook} from '../bonding/outlook';
import {describeBonds} from '../bonding/words';
import {describeFact, NOT_FOUND, type Quoted} from '../documents/fact-words';
import {hasPassed} from '../units/time';
import {localDay, type Instant} from '../units/time';

/** Ticks are kept by `id`, so a step that must be done again gets a new one. */
export type ChecklistItem = {id: string; label: string; detail: string; fact?: Quoted | null};

const WAGE_NOTES = {
  construction:
    "Use the wage determination's rates. Davis-Bacon also means a certified payroll every week.",
  service: "Use the wage determination's rates and fringe benefits.",
};

const REGISTERED: ChecklistItem = {
  id: 'sam',
  label: 'Check that SAM shows you as Active',
  detail: 'It must be Active when you send your offer. Registering is free.',
};

function eligibility({setAside}: KnownBid): ChecklistItem[] {
  const reserved = describeSetAside(setAside);
  const needs = reserved?.needs ?? "to be small under the solicitation's size standard";
  const id = `set-aside-${setAside
    ?.toLowerCase()
    .replace(/[^a-z0-9]/g, '')
    .slice(0, 20)}`;
  return reserved ? [{id, label: 'Check that you qualify', detail: `You need ${needs}.`}] : [];
}

function surety(bid: KnownBid): ChecklistItem[] {
  const {need} = describeBonds(bid, null);
  return bondOutlook(bid, null).needsSurety
    ? [{id: 'bonds', label: 'Talk to a surety agent', detail: need, fact: bid.facts?.bonds}]
    : [];
}

function siteVisitStep(bid: KnownBid, today: string): ChecklistItem[] {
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
  const detail = `${describeFact('siteVisit', bid, today)}. ${advice}`;
  return [{id: `site-visit-${fact.date ?? 'undated'}`, label, detail, fact}];
}

function questionsStep(bid: KnownBid, today: string): ChecklistItem[] {
  const fact = bid.facts?.questionsDue;
  if (!fact) {
    return [];
  }
  const [label, advice] = hasPassed(fact.date, today)
    ? ["Read the answers to bidders' questions", 'They are usually posted as an amendment.']
    : ['Send your questions in writing', 'Spoken answers do not bind the agency.'];
  const detail = `${describeFact('questionsDue', bid, today)}. ${advice}`;
  return [{id: 'questions', label, detail, fact}];
}

function offerSteps(bid: KnownBid, due: string, today: string): ChecklistItem[] {
  const {wages, forms, bidGuarantee, submission} = bid.facts ?? {};
  const {guarantee} = describeBonds(bid, null);
  const steps: (ChecklistItem | false)[] = [
    REGISTERED,
    ...eligibility(bid),
    ...siteVisitStep(bid, today),
    ...questionsStep(bid, today),
    ...surety(bid),
    {
      id: 'price',
      label: 'Price every line',
      detail: wages
        ? WAGE_NOTES[wages.law]
        : 'Look for a wage determination first, and add no conditions of your own.',
      fact: wages,
    },
    {
      id: 'forms',
      label: `Fill in and sign ${forms?.names.join(', ') || 'the offer form'}`,
      detail: forms
        ? 'Put your Unique Entity ID beside your name.'
        : `Which form: ${NOT_FOUND.toLowerCase()}. Check the solicitation.`,
      fact: forms,
    },
    guarantee !== null && {
      id: 'guarantee',
      label: 'Include the bid guarantee',
      detail: guarantee,
      fact: bidGuarantee,
    },
    {
      id: `amendments-${bid.amendments.length}`,
      label: 'Acknowledge every amendment',
      detail: `${bid.amendments.length > 0 ? 'This notice has changed since it was posted.' : 'Look on SAM.gov again on the last day.'} One missed amendment can void your offer.`,
    },
    {
      id: 'send',
      label: `Get it there by ${due}`,
      detail: `${describeFact('submission', bid, today) ?? `Where to send it: ${NOT_FOUND.toLowerCase()}`}. Arrival counts, not sending, so ask for a receipt.`,
      fact: submission,
    },
  ];
  return steps.filter(step => step !== false);
}

/** The steps that this job's stage calls for, filled in from its facts. */
export function checklistFor(bid: KnownBid, now: Instant, zone: string): ChecklistItem[] {
  const due = describeDeadline(bid, zone);
  switch (bid.stage) {
    case 'open':
      return offerSteps(bid, due, localDay(now, zone));
    case 'upcoming':
      return [
        REGISTERED,
        ...eligibility(bid),
        ...surety(bid),
        {
          id: 'watch',
          label: 'Save this bid and watch for the solicitation',
          detail: 'No offers are taken yet. This list grows when the solicitation is posted.',
        },
      ];
    case 'research':
      return [
        {
          id: 'capabilities',
          label: 'Write up what your firm can do',
          detail:
            'Answer what the notice asks: usually your size, similar jobs and bonding limit. Send no price.',
        },
        {
          id: 'reply',
          label: `Reply by ${due}`,
          detail: 'Replies from small firms help the agency decide to reserve the job for them.',
          fact: bid.facts?.submission,
        },
      ];
  }
}

export function checklistTitle({stage}: KnownBid): string {
  return {open: 'How to submit', upcoming: 'How to get ready', research: 'How to reply'}[stage];
}
