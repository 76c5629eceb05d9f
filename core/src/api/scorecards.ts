import {Type, type Static} from '@sinclair/typebox';
import {FACTORS} from '../scorecard/scorecard';
import {Bid, Job} from './bids';
import {NoticeId, OneOf, Timestamp, Uuid} from './schema';

const answers = {
  geography: Type.Boolean(),
  crew: Type.Boolean(),
  bonding: Type.Boolean(),
  timeline: Type.Boolean(),
};

export const NewScorecard = Type.Object({
  noticeId: NoticeId,
  ...answers,
  id: Type.Optional(
    Type.String({...Uuid, description: 'Made by the client, so a resend counts once'}),
  ),
  createdAt: Type.Optional(
    Type.String({
      pattern: '^2\\d{3}-\\d\\d-\\d\\dT\\d\\d:\\d\\d:\\d\\d(\\.\\d{1,9})?Z$',
      description: 'When it was taken, in UTC. A time in the future counts as now.',
    }),
  ),
});
export type NewScorecard = Static<typeof NewScorecard>;

export const Scorecard = Type.Object({
  id: Uuid,
  profileId: Uuid,
  jobId: Type.String(),
  noticeId: Type.String({description: 'The version that was scored'}),
  ...answers,
  result: OneOf(['go', 'no_go']),
  failed: Type.Array(OneOf(FACTORS)),
  createdAt: Timestamp,
});
export type Scorecard = Static<typeof Scorecard>;

export const Scorecards = Type.Object({scorecards: Type.Array(Scorecard)});
export type Scorecards = Static<typeof Scorecards>;

/** A saved job's card, in its newest version. */
export const SavedBid = Type.Object({
  ...Bid.properties,
  status: Job.properties.status,
  sample: Job.properties.sample,
  savedAt: Timestamp,
});
export type SavedBid = Static<typeof SavedBid>;

export const SavedBids = Type.Object({bids: Type.Array(SavedBid)});
export type SavedBids = Static<typeof SavedBids>;

export const ChecklistItemId = Type.String({pattern: '^[a-z0-9-]{1,40}$'});

export const ChecklistTick = Type.Object({jobId: Type.String(), itemId: ChecklistItemId});
export type ChecklistTick = Static<typeof ChecklistTick>;

export const ChecklistTicks = Type.Object({ticks: Type.Array(ChecklistTick)});
export type ChecklistTicks = Static<typeof ChecklistTicks>;
