import {Type, type Static, type TProperties} from '@sinclair/typebox';
import {Day, Nullable, OneOf} from './schema';

export const FactSource = Type.Object({
  documentId: Type.String({description: '"notice" for the text of the notice itself'}),
  name: Type.String(),
  page: Nullable(Type.Integer({description: 'From 1; null where the text has no pages'})),
  byOcr: Type.Optional(
    Type.Boolean({description: 'The page is a scan, so a figure may be misread'}),
  ),
});
export type FactSource = Static<typeof FactSource>;

const Quoted = <T extends TProperties>(fields: T, description?: string) =>
  Type.Object({...fields, quote: Type.String(), source: FactSource}, {description});

const Fact = <T extends TProperties>(fields: T) =>
  Nullable(
    Quoted({
      ...fields,
      disagreement: Type.Optional(
        Quoted(fields, 'What another place says, when neither plainly replaces the other'),
      ),
    }),
  );

const Hour = Nullable(Type.String({description: 'As written, with any zone: "10:00 AM MST"'}));

const AboveUsd = Type.Optional(
  Type.Number({description: 'Present when it is required only above this price'}),
);

const OneBond = Type.Optional(
  Type.Boolean({description: 'Present when the two bonds have different answers'}),
);

/** Narrowest first. */
export const BIDDER_LIMITS = [
  'sole_source',
  'holders',
  '8a',
  'hubzone',
  'sdvosb',
  'vosb',
  'wosb',
  'native',
  'small',
  'anyone',
] as const;
export type BidderLimit = (typeof BIDDER_LIMITS)[number];

/** A null fact was not found, which is not the same as "none". */
export const Facts = Type.Object({
  value: Fact({lowUsd: Nullable(Type.Number()), highUsd: Nullable(Type.Number())}),
  whoMayBid: Fact({limit: OneOf(BIDDER_LIMITS)}),
  siteVisit: Fact({
    date: Nullable(Day),
    time: Hour,
    mandatory: Nullable(Type.Boolean({description: 'null when the text does not say'})),
    offered: Type.Boolean({description: 'false when the text says that there is none'}),
    attendance: Type.Optional(
      Quoted({}, 'The words behind `mandatory`, when they stand apart from `quote`'),
    ),
  }),
  visitSignUp: Fact({
    date: Nullable(Day),
    time: Hour,
    to: Nullable(Type.String({description: 'The email address for names, when the quote has one'})),
  }),
  questionsDue: Fact({
    date: Nullable(Day),
    time: Hour,
    to: Type.Optional(Type.String({description: 'The email address, when the quote has one'})),
  }),
  performance: Fact({
    days: Nullable(Type.Integer({description: 'Calendar days'})),
    workingDays: Type.Optional(Type.Integer({description: 'Given in place of `days`'})),
  }),
  bonds: Fact({
    required: Type.Boolean({description: 'true when either bond is'}),
    aboveUsd: AboveUsd,
    performanceBond: OneBond,
    paymentBond: OneBond,
  }),
  bidGuarantee: Fact({
    required: Type.Boolean(),
    percent: Nullable(Type.Number()),
    aboveUsd: AboveUsd,
  }),
  wages: Fact({law: OneOf(['construction', 'service'])}),
  liquidatedDamages: Fact({perDayUsd: Nullable(Type.Number())}),
  forms: Fact({names: Type.Array(Type.String({description: 'Such as "SF 1442"'}))}),
  submission: Fact({
    method: OneOf(['email', 'portal', 'paper']),
    to: Nullable(Type.String({description: "An email address or a portal's name"})),
  }),
  awardBasis: Fact({basis: OneOf(['lowest_price', 'best_value'])}),
});
export type Facts = Static<typeof Facts>;
export type FactName = keyof Facts;

export const SEND_ITEMS = [
  'price',
  'technical',
  'past_performance',
  'schedule',
  'bid_guarantee',
  'subcontracting_limit',
  'safety_record',
  'licence',
  'key_personnel',
  'bonding_letter',
  'insurance',
  'representations',
  'product_data',
  'capability_statement',
] as const;
export type SendItem = (typeof SEND_ITEMS)[number];

export const ToSend = Quoted({
  item: OneOf(SEND_ITEMS),
  pageLimit: Type.Optional(Quoted({pages: Type.Integer()})),
});
export type ToSend = Static<typeof ToSend>;

export const NamedAmendment = Quoted({number: Type.Integer({description: '2 for "0002"'})});
export type NamedAmendment = Static<typeof NamedAmendment>;

/** What is read from a job's text besides its facts. Replies that a phone kept from an older server lack these. */
export const Terms = Type.Object({
  toSend: Type.Optional(Type.Array(ToSend, {description: 'What must go in with the offer'})),
  namedAmendments: Type.Optional(
    Type.Array(NamedAmendment, {description: 'The amendments that the text names, lowest first'}),
  ),
  work: Type.Optional(Nullable(Quoted({}, "What the work is, in the buyer's own sentences"))),
  deadlineNote: Type.Optional(
    Nullable(Quoted({}, 'The words that postpone or withdraw the deadline, with no new date')),
  ),
});
export type Terms = Required<Static<typeof Terms>>;
