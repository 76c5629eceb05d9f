import {Type, type Static} from '@sinclair/typebox';
import {TRADES} from '../profile/trades';
import {MAX_MEETING_URL_LENGTH, MAX_NAME_LENGTH, MAX_TOPIC_LENGTH} from '../scheduling/scheduling';
import {Nullable, OneOf, Timestamp, Uuid} from './schema';

export const OpenSlot = Type.Object({
  id: Uuid,
  startAt: Timestamp,
  durationMin: Type.Integer(),
  sample: Type.Boolean({description: 'Made up by local mode: no adviser joins'}),
});
export type OpenSlot = Static<typeof OpenSlot>;

export const OpenSlots = Type.Object({slots: Type.Array(OpenSlot)});
export type OpenSlots = Static<typeof OpenSlots>;

export const NewSlot = Type.Object({
  startAt: Type.String({maxLength: 40, description: 'ISO 8601, with Z or an offset'}),
  meetingUrl: Type.String({maxLength: MAX_MEETING_URL_LENGTH}),
});
export type NewSlot = Static<typeof NewSlot>;

export const AdviserSlot = Type.Object({
  ...OpenSlot.properties,
  meetingUrl: Type.String(),
  status: OneOf(['open', 'booked', 'cancelled']),
});
export type AdviserSlot = Static<typeof AdviserSlot>;

export const AdviserSlots = Type.Object({slots: Type.Array(AdviserSlot)});
export type AdviserSlots = Static<typeof AdviserSlots>;

export const NewBooking = Type.Object({
  slotId: Uuid,
  contactName: Type.String({maxLength: MAX_NAME_LENGTH}),
  topic: Type.Optional(Nullable(Type.String({maxLength: MAX_TOPIC_LENGTH}))),
});
export type NewBooking = Static<typeof NewBooking>;

export const Booking = Type.Object({
  ...OpenSlot.properties,
  slotId: Uuid,
  contactName: Type.String(),
  topic: Nullable(Type.String()),
  status: OneOf(['booked', 'cancelled']),
  cancelledBy: Nullable(OneOf(['contractor', 'adviser'])),
  meetingUrl: Nullable(Type.String({description: 'null once cancelled'})),
  createdAt: Timestamp,
});
export type Booking = Static<typeof Booking>;

export const Bookings = Type.Object({bookings: Type.Array(Booking)});
export type Bookings = Static<typeof Bookings>;

export const AdviserBooking = Type.Object({
  ...Booking.properties,
  trade: Nullable(OneOf(TRADES)),
  zip: Nullable(Type.String()),
  city: Nullable(Type.String()),
  state: Nullable(Type.String()),
  registration: Type.String({description: 'Steps done, such as "3/7"'}),
});
export type AdviserBooking = Static<typeof AdviserBooking>;

export const AdviserBookings = Type.Object({bookings: Type.Array(AdviserBooking)});
export type AdviserBookings = Static<typeof AdviserBookings>;
