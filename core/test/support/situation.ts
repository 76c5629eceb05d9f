import fc from 'fast-check';
import {BIDDER_LIMITS, SEND_ITEMS} from '../../src/api/facts';
import {STAGES} from '../../src/bids/stages';
import {FACT_LABELS} from '../../src/documents/fact-words';

export const SEEDED = {seed: 4, numRuns: 300};
export const NOW = '2027-01-06T16:00:00Z';
export const ZONE = 'America/Denver';
export const REGISTERED = {done: 7, nextStepNo: null, label: '7/7'};

export const QUOTED = {
  quote: 'Its words.',
  source: {documentId: 'notice', name: 'Notice', page: null},
};

/** An open roofing job due in 21 days. `range` is its value, and `facts` needs no quotes. */
export function bidWith({range: [low, high] = [null, null], facts = {}, ...fields} = {}) {
  return {
    title: 'Replace TPO roof',
    agency: 'General Services Administration',
    naicsCode: '238160',
    stage: 'open',
    status: 'active',
    setAside: null,
    valueUsd: high ?? low,
    valueLowUsd: low,
    valueHighUsd: high,
    deadlineAt: '2027-01-27T21:00:00Z',
    deadlineAsWritten: null,
    popCity: 'Lakewood',
    popState: 'CO',
    popCountry: null,
    placedBy: 'zip',
    solicitationUrl: 'https://sam.gov/opp/a1b2',
    amendments: [],
    facts:
      facts &&
      Object.fromEntries(
        Object.keys(FACT_LABELS).map(name => [
          name,
          facts[name] ? {...QUOTED, ...facts[name]} : null,
        ]),
      ),
    ...fields,
  };
}

export const situationWith = (bid = {}, firm = {}) => ({
  bid: bidWith(bid),
  miles: 8,
  radiusMiles: 100,
  crewSize: null,
  capacityUsd: null,
  registration: {done: 3, nextStepNo: 4, label: '3/7'},
  now: NOW,
  zone: ZONE,
  ...firm,
});

export const anyUsd = fc.oneof(
  fc.integer({min: 1, max: 400_000}),
  fc.integer({min: 1, max: 100_000_000}),
  fc.constantFrom(35_000, 150_000),
);
export const anyAnswers = fc.record({
  geography: fc.boolean(),
  crew: fc.boolean(),
  bonding: fc.boolean(),
  timeline: fc.boolean(),
});

const maybe = arbitrary => fc.option(arbitrary, {freq: 3});
const maybeFact = fields => maybe(fc.record(fields));
const when = {
  date: maybe(fc.constantFrom('2026-12-20', '2027-01-06', '2027-01-12')),
  time: maybe(fc.constant('10:00 AM')),
};
const visit = {...when, mandatory: maybe(fc.boolean()), offered: fc.boolean()};
const term = {required: fc.boolean(), aboveUsd: fc.constantFrom(undefined, 35_000, 150_000)};

export const anySituation = fc
  .tuple(
    fc.record({
      range: fc.tuple(maybe(anyUsd), maybe(anyUsd)).map(([low, more]) => [low, more && low + more]),
      title: fc.constantFrom('Replace roof', 'Roof maintenance'),
      naicsCode: fc.constantFrom('238160', '811310', ''),
      stage: fc.constantFrom(...STAGES),
      status: fc.constantFrom('active', 'active', 'cancelled', 'awarded'),
      setAside: maybe(fc.oneof(fc.constantFrom('SBA', 'HZC'), fc.string({minLength: 1}))),
      deadlineAt: fc.constantFrom('2027-01-05T21:00:00Z', '2027-01-27T21:00:00Z'),
      whoMayBid: maybe(fc.constantFrom(...BIDDER_LIMITS)),
      deadlineWithdrawn: fc.constantFrom(false, false, true),
      toSend: fc.array(fc.constantFrom(...SEND_ITEMS).map(item => ({...QUOTED, item}))),
      namedAmendments: fc.subarray([1, 2, 7].map(number => ({...QUOTED, number}))),
      facts: maybeFact({
        visitSignUp: maybeFact(when),
        siteVisit: maybeFact({
          ...visit,
          disagreement: fc.option(
            fc.record(visit).map(other => ({...QUOTED, ...other})),
            {nil: undefined, freq: 2},
          ),
        }),
        questionsDue: maybeFact(when),
        performance: maybeFact({days: maybe(fc.nat(900))}),
        bonds: maybeFact(term),
        bidGuarantee: maybeFact({...term, percent: maybe(fc.constantFrom(5, 20))}),
        wages: maybeFact({law: fc.constantFrom('construction', 'service')}),
        forms: maybeFact({names: fc.subarray(['SF 1442', 'SF 24'])}),
        submission: maybeFact({
          method: fc.constantFrom('email', 'portal', 'paper'),
          to: maybe(fc.constant('PIEE')),
        }),
      }),
    }),
    fc.record({
      miles: maybe(fc.nat(3000)),
      crewSize: maybe(fc.nat(50)),
      capacityUsd: maybe(anyUsd),
    }),
  )
  .map(([bid, firm]) => situationWith(bid, firm));

/** What a missing value leaves behind in a sentence. */
export const HOLE = /undefined|null|NaN|Infinity|\$-/;
