import {Profile, ProfileChange, Session} from '@bidfinder/core/api/profile';
import {canBeActiveOn} from '@bidfinder/core/updates/timing';
import {Type} from '@sinclair/typebox';
import {eq} from 'drizzle-orm';
import {PUBLIC, type Api} from '../http/api';
import {HttpError, profileGone} from '../http/errors';
import {requirePublicUrl} from '../http/public-url';
import type {Needs} from '../needs';
import {requireZip} from '../places/require-zip';
import {timeZoneOfZip} from '../places/zip-table';
import {limitNewProfile} from './new-profiles';
import {toAccount, toProfile, tradeColumns, type ProfileRow} from './profiles';
import {startProfile} from './sessions';
import {profiles} from './tables';

type ProfileNeeds = Needs<'db' | 'clock' | 'settings'> & {
  isPremium(profileId: string): Promise<boolean>;
  onProfileChange(before: ProfileRow, after: ProfileRow): Promise<void>;
};

/** `trade` alone replaces the first trade, and leaves the others. */
function changedTrades(
  {otherTrades}: ProfileRow,
  {trade, trades}: ProfileChange,
): Partial<ProfileRow> {
  if (trade && trades && trades[0] !== trade) {
    throw new HttpError(400, 'invalid', '`trade` must be the first of `trades`.');
  }
  const chosen = trades ?? (trade && [trade, ...otherTrades]);
  return chosen ? tradeColumns(chosen) : {};
}

function checkUpdateChoices(
  {clock, settings}: ProfileNeeds,
  {emailUpdates, samActiveOn}: ProfileChange,
): void {
  if (samActiveOn && !canBeActiveOn(samActiveOn, clock.now())) {
    throw new HttpError(400, 'invalid', 'The day of activation cannot be in the future.');
  }
  if (emailUpdates) {
    requirePublicUrl(settings);
  }
}

export async function profileRoutes(api: Api, services: ProfileNeeds): Promise<void> {
  const {db, clock, settings, isPremium} = services;

  api.post(
    '/sessions',
    {
      config: PUBLIC,
      schema: {
        summary: 'Start an anonymous profile',
        querystring: Type.Object({
          signInOnly: Type.Optional(
            Type.Boolean({
              description: 'It counts as a new profile only once it does more than sign in',
            }),
          ),
        }),
        response: {200: Session},
      },
    },
    async request => {
      const {signInOnly = false} = request.query;
      await limitNewProfile(services, request, signInOnly);
      const {row, token} = await startProfile(db, clock.now(), signInOnly);
      return {token, profile: toProfile(toAccount(row, settings), false)};
    },
  );

  api.get('/me', {schema: {summary: 'The profile', response: {200: Profile}}}, async ({account}) =>
    toProfile(account, await isPremium(account.id)),
  );

  api.patch(
    '/me',
    {schema: {summary: 'Change the profile', body: ProfileChange, response: {200: Profile}}},
    async ({account, body: {trade, trades, ...body}}) => {
      checkUpdateChoices(services, body);
      const place = body.zip === undefined ? null : requireZip(body.zip, 422);
      const [row] = await db
        .update(profiles)
        .set({
          id: account.id,
          ...body,
          ...changedTrades(account, {trade, trades}),
          ...(place && {...place, timeZone: timeZoneOfZip(place)}),
        })
        .where(eq(profiles.id, account.id))
        .returning();
      if (!row) {
        throw profileGone();
      }
      await services.onProfileChange(account, row);
      return toProfile(toAccount(row, settings), await isPremium(row.id));
    },
  );
}
