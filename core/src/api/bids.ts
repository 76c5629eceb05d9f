import {Type, type Static} from '@sinclair/typebox';
import {STAGES} from '../bids/stages';
import {TRADES} from '../profile/trades';
import {BIDDER_LIMITS} from './facts';
import {Day, Nullable, OneOf, Timestamp} from './schema';

const Text = Nullable(Type.String());
const Figure = Nullable(Type.Number());

export const Bid = Type.Object({
  noticeId: Type.String({description: 'The newest version'}),
  jobId: Type.String({description: 'Stays the same across amendments'}),
  title: Type.String(),
  agency: Type.String(),
  solicitationNumber: Type.String(),
  naicsCode: Type.String(),
  stage: OneOf(STAGES),
  setAside: Text,
  whoMayBid: Type.Optional(Nullable(OneOf(BIDDER_LIMITS))),
  mandatoryVisitOn: Type.Optional(Nullable(Day)),
  deadlineWithdrawn: Type.Optional(
    Type.Boolean({description: 'The text postpones the deadline, and gives no new one'}),
  ),
  valueUsd: Figure,
  valueLowUsd: Figure,
  valueHighUsd: Figure,
  postedAt: Timestamp,
  firstPostedAt: Timestamp,
  appearedAt: Type.Optional(Type.String({description: 'When the job first reached this server'})),
  amendedAt: Type.Optional(Nullable(Type.String({description: 'When its last change did'}))),
  deadlineAt: Timestamp,
  deadlineAsWritten: Nullable(
    Type.String({
      description:
        'YYYY-MM-DD or YYYY-MM-DDTHH:mm, when the notice gives no hour or no zone. Show this, not deadlineAt.',
    }),
  ),
  popZip: Text,
  popCity: Text,
  popState: Text,
  popCountry: Nullable(Type.String({description: 'The name of a country other than the US'})),
  popLat: Figure,
  popLon: Figure,
  placedBy: Nullable(OneOf(['zip', 'city', 'address', 'text'])),
  solicitationUrl: Type.String(),
  fetchedAt: Timestamp,
});
export type Bid = Static<typeof Bid>;

export const TradeFit = Type.Object({
  fit: OneOf(['likely', 'unclear', 'other_work']),
  why: Nullable(
    Type.String({description: 'A short reason, where the code alone does not explain it'}),
  ),
});
export type TradeFit = Static<typeof TradeFit>;

export const ListedBid = Type.Object({
  ...Bid.properties,
  ...TradeFit.properties,
  distanceMiles: Figure,
});
export type ListedBid = Static<typeof ListedBid>;

export const BidList = Type.Object({
  bids: Type.Array(ListedBid),
  related: Type.Array(ListedBid),
  updatedAt: Nullable(Timestamp),
  stale: Type.Boolean(),
  sample: Type.Boolean(),
});
export type BidList = Static<typeof BidList>;

export const BidQuery = Type.Object({
  trade: OneOf(TRADES),
  lat: Type.Optional(Type.Number({minimum: -90, maximum: 90})),
  lon: Type.Optional(Type.Number({minimum: -180, maximum: 180})),
  radius: Type.Optional(
    Type.String({
      pattern: '^(any|[0-9]{1,6}([.][0-9]+)?)$',
      description: 'Miles, 100 if left out. With `any`, lat and lon are optional.',
    }),
  ),
});
export type BidQuery = Static<typeof BidQuery>;

export const Health = Type.Object({
  ready: Type.Boolean({description: 'true once the first load of notices has ended'}),
  ...Type.Omit(BidList, ['bids', 'related']).properties,
  ageSeconds: Nullable(Type.Integer({description: 'Since updatedAt'})),
  checkedAt: Nullable(Type.String({description: 'When a refresh last ended, well or badly'})),
  problem: Nullable(Type.String({description: 'Why the last refresh failed'})),
  apiProblem: Nullable(Type.String({description: "Why SAM.gov's API is being left alone"})),
  awardsLoading: Type.Boolean({description: 'true until every --awards archive has been tried'}),
  awardsProblem: Nullable(Type.String({description: 'Why an archive could not be used'})),
});

export const Contact = Type.Object({name: Text, title: Text, email: Text, phone: Text});
export type Contact = Static<typeof Contact>;

/** A later version of a job, and how it differs from the one before. */
export const Amendment = Type.Object({
  noticeId: Type.String(),
  postedAt: Timestamp,
  changes: Type.Array(
    Type.Object({
      what: OneOf([
        'deadline',
        'stage',
        'setAside',
        'siteVisit',
        'documents',
        'description',
        'cancelled',
      ]),
      from: Text,
      to: Text,
    }),
    {
      description:
        'A deadline is an instant ending in Z or as written; a stage or set-aside, its code; documents, a count; a site visit, `none` or its day and any hour as written.',
    },
  ),
});
export type Amendment = Static<typeof Amendment>;

/** A job as the feeds describe it, before its attachments are read. */
export const Job = Type.Object({
  ...Bid.properties,
  status: OneOf(['active', 'cancelled', 'awarded', 'archived']),
  description: Type.String(),
  popAddress: Text,
  contacts: Type.Array(Contact),
  amendments: Type.Array(Amendment, {description: 'Newest first'}),
  attachmentUrls: Type.Array(Type.String()),
  attachmentsKnown: Type.Boolean({description: 'false when SAM.gov has not been asked for them'}),
  sample: Type.Boolean(),
});
export type Job = Static<typeof Job>;
