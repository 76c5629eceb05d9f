import type {SendItem, ToSend} from '../api/facts';
import {amendmentNumber, newestNamed} from '../bids/amendment-words';
import type {KnownBid} from '../bids/known-bid';
import {bondOutlook} from '../bonding/outlook';
import {describeBonds} from '../bonding/words';
import {countOf} from '../units/counts';
import {fromFact} from './first-steps';
import type {ChecklistItem} from './item';
import {capitalised, SEND_WORDS} from './send-words';

const WAGE_NOTES = {
  construction:
    "Use the wage determination's rates. Davis-Bacon also means a certified payroll every week.",
  service: "Use the wage determination's rates and fringe benefits.",
};

/** Steps that are on the list whether or not the text asks for them keep one id either way. */
const SHARED_IDS: Partial<Record<SendItem, string>> = {
  price: 'price',
  bid_guarantee: 'guarantee',
  capability_statement: 'capabilities',
};

export const asksFor = ({toSend = []}: KnownBid, wanted: SendItem): ToSend | undefined =>
  toSend.find(({item}) => item === wanted);

function sendStep(fact: ToSend): ChecklistItem {
  const {item, pageLimit} = fact;
  const {name, advice} = SEND_WORDS[item];
  return {
    id: SHARED_IDS[item] ?? `send-${item.replace(/_/g, '-')}`,
    group: 'offer',
    label: `${capitalised(name)}${pageLimit ? `, ${countOf(pageLimit.pages, 'page')} at most` : ''}`,
    detail: advice,
    fact,
    also:
      pageLimit && pageLimit.quote !== fact.quote
        ? {label: 'Page limit', fact: pageLimit}
        : undefined,
  };
}

/** What the text asks for, each once. The guarantee has a step of its own. */
export function askedSteps(bid: KnownBid): ChecklistItem[] {
  return (bid.toSend ?? [])
    .filter(one => one.item !== 'bid_guarantee' && one === asksFor(bid, one.item))
    .map(sendStep);
}

export function priceSteps(bid: KnownBid, today: string): ChecklistItem[] {
  const wages = bid.facts?.wages;
  const steps: (ChecklistItem | false | null | undefined)[] = [
    wages && {
      id: 'wages',
      group: 'first',
      label: 'Price in the required wages',
      ...fromFact('wages', bid, today, '', WAGE_NOTES[wages.law]),
    },
    !asksFor(bid, 'price') && {
      id: 'price',
      group: 'general',
      label: 'Price every line',
      detail: `${wages ? 'Add' : 'Look for a wage determination first, and add'} no conditions of your own.`,
    },
  ];
  return steps.flatMap(step => step || []);
}

export function formsStep(bid: KnownBid, today: string): ChecklistItem {
  const forms = bid.facts?.forms;
  const label = `Fill in and sign ${forms?.names.join(', ') || 'the offer form'}`;
  return forms
    ? {
        id: 'forms',
        group: 'offer',
        label,
        ...fromFact('forms', bid, today, 'Put your Unique Entity ID beside your name.', ''),
      }
    : {
        id: 'forms',
        group: 'general',
        label: 'Sign the offer form, if there is one',
        detail: 'Which form: not found. Check the solicitation.',
      };
}

export function guaranteeSteps(bid: KnownBid, today: string): ChecklistItem[] {
  const {guarantee} = bondOutlook(bid, null);
  const words = describeBonds(bid, null).guarantee;
  const asked = asksFor(bid, 'bid_guarantee');
  if (guarantee?.stated || bid.facts?.bidGuarantee?.disagreement) {
    return [
      {
        id: 'guarantee',
        group: 'offer',
        label: 'Bid guarantee',
        ...fromFact('bidGuarantee', bid, today, '', words ?? undefined),
      },
    ];
  }
  if (asked) {
    return [sendStep(asked)];
  }
  return words === null
    ? []
    : [
        {
          id: 'guarantee',
          group: 'general',
          label: 'Check whether a bid guarantee is needed',
          detail: `No request for one was found. ${words}`,
        },
      ];
}

export function amendmentSteps(bid: KnownBid): ChecklistItem[] {
  const named = newestNamed(bid);
  const risk = 'One missed amendment can void your offer.';
  const id = `amendments-${bid.amendments.length}`;
  if (!named) {
    const changed = bid.amendments.length > 0;
    return [
      {
        id,
        group: changed ? 'offer' : 'general',
        label: 'Acknowledge every amendment',
        detail: `${changed ? 'This notice has changed since it was posted.' : 'Look on SAM.gov again on the last day.'} ${risk}`,
      },
    ];
  }
  const last = amendmentNumber(named.number);
  return [
    {
      id: `amendments-to-${named.number}`,
      group: 'offer',
      label: `Acknowledge ${named.number > 1 ? `amendments ${amendmentNumber(1)} to` : 'amendment'} ${last}`,
      detail: `Sign each one, or list it on the offer form. ${risk}`,
      fact: named,
    },
    {
      id,
      group: 'general',
      label: 'Acknowledge any later amendment',
      detail: 'Look on SAM.gov again on the last day.',
    },
  ];
}
