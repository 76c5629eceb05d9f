import {Type, type Static} from '@sinclair/typebox';
import {MOST_UPDATES_LISTED, UPDATE_KINDS} from '../updates/updates';
import {Nullable, OneOf, Timestamp} from './schema';

const UpdateId = Type.String({pattern: '^[0-9]{1,15}$'});

export const Update = Type.Object({
  id: UpdateId,
  kind: OneOf(UPDATE_KINDS),
  noticeId: Nullable(Type.String({description: 'The version that caused it'})),
  text: Type.String({description: '`heading`, `title` and `lines` in one'}),
  heading: Type.String(),
  title: Type.String(),
  lines: Type.Array(Type.String()),
  createdAt: Timestamp,
  seen: Type.Boolean(),
});
export type Update = Static<typeof Update>;

export const Updates = Type.Object({
  updates: Type.Array(Update, {description: 'Newest first'}),
  offersDelivery: Type.Boolean({
    description: 'false when this server sends no digests and gives no calendar address',
  }),
});
export type Updates = Static<typeof Updates>;

export const SeenUpdates = Type.Object({
  ids: Type.Array(UpdateId, {maxItems: 2 * MOST_UPDATES_LISTED}),
});

export const CalendarAddress = Type.Object({
  url: Nullable(Type.String({description: 'Secret. null while there is none.'})),
});
export type CalendarAddress = Static<typeof CalendarAddress>;
