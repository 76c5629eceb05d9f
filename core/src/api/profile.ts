import {Type, type Static} from '@sinclair/typebox';
import {CERTIFICATIONS} from '../profile/certifications';
import {MAX_CREW_SIZE, MAX_RADIUS_MILES, MAX_TRADES} from '../profile/limits';
import {MAX_EMAIL_LENGTH} from '../profile/sign-in';
import {TRADES} from '../profile/trades';
import {MAX_USD} from '../units/money';
import {Day, Nullable, OneOf, Timestamp, Uuid} from './schema';

export const ZipText = Type.String({maxLength: 32});

export const ZipPlace = Type.Object({
  zip: Type.String(),
  lat: Type.Number(),
  lon: Type.Number(),
  city: Type.String(),
  state: Type.String(),
});
export type ZipPlace = Static<typeof ZipPlace>;

export const Profile = Type.Object({
  id: Uuid,
  authUserId: Type.String({description: 'The linked email, else the profile id'}),
  email: Nullable(Type.String()),
  trade: Nullable(OneOf(TRADES)),
  trades: Type.Array(OneOf(TRADES), {description: '`trade` is the first'}),
  certifications: Nullable(
    Type.Array(OneOf(CERTIFICATIONS), {description: 'null until the contractor has said'}),
  ),
  zip: Nullable(Type.String()),
  lat: Nullable(Type.Number()),
  lon: Nullable(Type.Number()),
  city: Nullable(Type.String()),
  state: Nullable(Type.String()),
  crewSize: Nullable(Type.Integer()),
  bondingCapacityUsd: Nullable(Type.Integer()),
  radiusMiles: Nullable(Type.Integer({description: 'null means any distance'})),
  emailUpdates: Type.Boolean({description: 'A daily digest is wanted. It needs `email` too.'}),
  samActiveOn: Nullable(Day),
  premium: Type.Boolean(),
  role: OneOf(['contractor', 'adviser']),
  createdAt: Timestamp,
});
export type Profile = Static<typeof Profile>;

export const ProfileChange = Type.Partial(
  Type.Object({
    trade: OneOf(TRADES),
    trades: Type.Array(OneOf(TRADES), {minItems: 1, maxItems: MAX_TRADES, uniqueItems: true}),
    certifications: Nullable(
      Type.Array(OneOf(CERTIFICATIONS), {uniqueItems: true, maxItems: CERTIFICATIONS.length}),
    ),
    zip: ZipText,
    crewSize: Nullable(Type.Integer({minimum: 0, maximum: MAX_CREW_SIZE})),
    bondingCapacityUsd: Nullable(Type.Integer({minimum: 0, maximum: MAX_USD})),
    radiusMiles: Nullable(Type.Integer({minimum: 1, maximum: MAX_RADIUS_MILES})),
    emailUpdates: Type.Boolean(),
    samActiveOn: Nullable(
      Type.String({
        pattern: '^20',
        format: 'date',
        description: 'YYYY-MM-DD: when the SAM registration became active or was last renewed',
      }),
    ),
  }),
);
export type ProfileChange = Static<typeof ProfileChange>;

export const Session = Type.Object({token: Type.String(), profile: Profile});
export type Session = Static<typeof Session>;

export const EmailProof = Type.Object({
  email: Type.String({maxLength: 2 * MAX_EMAIL_LENGTH}),
  code: Type.Optional(Type.String({maxLength: 32, description: 'Left out, a code is mailed'})),
  /** With no code: mail one only if the address has a profile, which no limit by network address stops. */
  returning: Type.Optional(Type.Boolean()),
  /** With a code: what to do when the address has a profile of its own. `join` unless given. */
  ifTaken: Type.Optional(OneOf(['join', 'join_if_empty', 'switch', 'refuse'])),
});
export type EmailProof = Static<typeof EmailProof>;

export type IfTaken = NonNullable<EmailProof['ifTaken']>;

export const CodeSent = Type.Object({expiresInMinutes: Type.Integer()});
