import type {CoachSource} from '@bidfinder/core/api/coach';
import type {FactName} from '@bidfinder/core/api/facts';
import {describeDaysLeft, describeDeadline} from '@bidfinder/core/bids/deadline';
import {whyNoOffers} from '@bidfinder/core/bids/known-bid';
import {describeSetAside} from '@bidfinder/core/bids/set-asides';
import {STAGE_WORDS} from '@bidfinder/core/bids/stages';
import {describeBondsAtPrice, describeBonds} from '@bidfinder/core/bonding/words';
import {describeFact, FACT_LABELS} from '@bidfinder/core/documents/fact-words';
import {describeSource} from '@bidfinder/core/documents/passages';
import {describeMiles, describePlace} from '@bidfinder/core/places/place-words';
import {STEP_TITLES} from '@bidfinder/core/profile/registration';
import {FACTORS, judge, RESULT_LABELS} from '@bidfinder/core/scorecard/scorecard';
import {formatRange, formatUsd} from '@bidfinder/core/units/money';
import {dayInWords, localDay} from '@bidfinder/core/units/time';
import {tellOwn} from '../built-in/from-own';
import {tellWageRates} from '../built-in/from-wages';
import {sourceOfQuote, type Evidence, type Pinned} from '../evidence';
import {sourcesOfEntry} from '../guide';
import {readStakes} from '../stakes';

/** Labelled values. One that is not known is left out of the prompt. */
export type Fields = Record<string, string | number | null | undefined>;

/** Something that the model may cite. */
export type Exhibit = {source: CoachSource; label: string; text: string};

const FULL_DAY = 'dddd, MMM D, YYYY';
const LEADING_PASSAGES = 3;
const MOST_ENTRIES = 2;
const MOST_OWN_LINES = 10;

export function contractorFields({account, registration, now}: Evidence): Fields {
  const {bondingCapacityUsd: capacity} = account;
  return {
    Today: dayInWords(localDay(now, account.timeZone), FULL_DAY),
    Trade: account.trade,
    ZIP: account.zip,
    State: account.state,
    'SAM registration': `${registration.label} steps done`,
    'Next step': registration.nextStepNo && STEP_TITLES[registration.nextStepNo - 1],
    'Crew size': account.crewSize,
    'Bonding limit': capacity === null ? null : formatUsd(capacity),
  };
}

/** Models are poor at sums, so the bonds for a price in the question are worked out for them. */
export function workedBonds(question: string): Fields {
  const prices = readStakes(question).pricesUsd.slice(0, 2);
  return {
    'Bonds by the usual rule':
      prices.map(usd => describeBondsAtPrice(usd, null).replaceAll('**', '')).join(' ') || null,
  };
}

export function bidFields({bid, miles, capacityUsd, scorecard, now, zone}: Pinned): Fields {
  const bonds = describeBonds(bid, capacityUsd);
  const [, ...files] = bid.documents;
  const read = files.filter(({state}) => state === 'ready');
  const [contact] = bid.contacts;
  return {
    noticeId: bid.noticeId,
    Title: bid.title,
    Sample: bid.sample ? 'an invented bid, for trying the app' : null,
    Agency: bid.agency,
    Solicitation: bid.solicitationNumber,
    NAICS: bid.naicsCode,
    Stage: whyNoOffers(bid, now) ?? 'Taking offers',
    [STAGE_WORDS[bid.stage].dateLabel]:
      `${describeDeadline(bid, zone, FULL_DAY)} (${describeDaysLeft(bid, now, zone)})`,
    Value: formatRange({lowUsd: bid.valueLowUsd, highUsd: bid.valueHighUsd}),
    'Set-aside': describeSetAside(bid.setAside)?.label,
    Place: describePlace(bid),
    Distance: miles === null ? null : describeMiles(miles, bid),
    Contact: contact && [contact.name, contact.email, contact.phone].filter(Boolean).join(', '),
    Amendments: bid.amendments.length,
    'Attachments read': bid.attachmentsKnown ? `${read.length} of ${files.length}` : 'none',
    Bonds: bonds.need,
    'Bond shortfall': bonds.shortfall,
    Scorecard:
      scorecard &&
      `${RESULT_LABELS[judge(scorecard).result]} (${FACTORS.map(factor => `${factor} ${scorecard[factor] ? 'yes' : 'no'}`).join(', ')})`,
  };
}

function factExhibits({bid, now, zone}: Pinned, names: FactName[]): Exhibit[] {
  return names.flatMap(name => {
    const fact = bid.facts[name];
    const reading = `${FACT_LABELS[name]}: ${describeFact(name, bid, localDay(now, zone))}`;
    return [fact, fact && 'attendance' in fact && fact.attendance].flatMap(quoted =>
      quoted
        ? {
            source: sourceOfQuote(quoted),
            label: `${describeSource(quoted.source)} (${reading})`,
            text: quoted.quote,
          }
        : [],
    );
  });
}

/** What the app itself would say from the contractor's steps, saved bids and list, or from this bid's wage rates. */
export function ownFields(evidence: Evidence): Fields {
  const {subjects, pinned} = evidence;
  const parts = [
    ...subjects.flatMap(subject =>
      subject.kind === 'own' ? tellOwn(subject.topic, evidence) : [],
    ),
    ...(pinned?.wages?.rates.length ? tellWageRates(pinned, evidence) : []),
  ];
  const lines = parts.flatMap(part =>
    !part ? [] : (typeof part === 'string' ? part : part.text).split('\n'),
  );
  return Object.fromEntries(
    lines.slice(0, MOST_OWN_LINES).map((line, at) => [`Note ${at + 1}`, line]),
  );
}

/** All that could be cited, the most useful first, since the end is dropped when room runs out. */
export function exhibitsOf({subjects, pinned}: Evidence): Exhibit[] {
  const entries = [...new Set(subjects.flatMap(({entry}) => entry ?? []))].flatMap(entry =>
    sourcesOfEntry(entry).map(source => ({
      source,
      label: `Our guide, ${entry.title} (${entry.citation})`,
      text: entry.text,
    })),
  );
  if (!pinned) {
    return entries;
  }
  const passages = pinned.excerpts.map(excerpt => ({
    source: sourceOfQuote(excerpt),
    label: [
      describeSource(excerpt.source),
      !excerpt.quote.includes(excerpt.heading) && excerpt.heading,
    ]
      .filter(Boolean)
      .join(', under '),
    text: excerpt.quote.replaceAll('\t', ' | '),
  }));
  const names = Object.keys(FACT_LABELS) as FactName[];
  const asked = names.filter(name => subjects[0]?.id === `bid:${name}`);
  return [
    ...factExhibits(pinned, asked),
    ...passages.slice(0, LEADING_PASSAGES),
    ...entries.slice(0, 1),
    ...factExhibits(
      pinned,
      names.filter(name => !asked.includes(name)),
    ),
    ...entries.slice(1, MOST_ENTRIES),
    ...passages.slice(LEADING_PASSAGES),
  ];
}
