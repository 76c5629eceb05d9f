import {Type, type Static} from '@sinclair/typebox';
import {Bid, BidQuery} from './bids';
import {Day, Nullable} from './schema';

const {popCity, popState, popCountry, placedBy} = Bid.properties;

export const Award = Type.Object({
  noticeId: Type.String({description: 'Its newest notice on SAM.gov'}),
  title: Type.String(),
  agency: Type.String(),
  winner: Nullable(Type.String({description: 'The name without its address'})),
  amountUsd: Nullable(Type.Number()),
  isCeiling: Type.Boolean({description: 'The most that may be ordered over years, not a price'}),
  awardedOn: Day,
  popCity,
  popState,
  popCountry,
  placedBy,
});
export type Award = Static<typeof Award>;

export const ListedAward = Type.Object({
  ...Award.properties,
  distanceMiles: Nullable(Type.Number()),
});
export type ListedAward = Static<typeof ListedAward>;

export const AwardQuery = Type.Object({
  ...BidQuery.properties,
  limit: Type.Optional(Type.Integer({minimum: 1, description: 'All of them if left out'})),
});
export type AwardQuery = Static<typeof AwardQuery>;

export const AwardList = Type.Object({
  awards: Type.Array(ListedAward, {description: 'Newest first'}),
  total: Type.Integer({description: 'How many there are without `limit`'}),
  sample: Type.Boolean(),
});
export type AwardList = Static<typeof AwardList>;

export const JobAwards = Type.Object({
  won: Type.Array(Award, {description: "The job's own awards, newest first"}),
  similar: Type.Array(ListedAward, {description: 'Distances are from the job'}),
  total: Type.Integer({description: 'How many there are within `radiusMiles`'}),
  radiusMiles: Nullable(Type.Number({description: 'null for the whole country'})),
  sample: Type.Boolean(),
});
export type JobAwards = Static<typeof JobAwards>;
