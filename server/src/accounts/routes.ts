import {Profile, ProfileChange, Session} from '@bidfinder/core/api/profile';
import {NoContent} from '@bidfinder/core/api/schema';
import {HOUR_MS} from '@bidfinder/core/time';
import {eq} from 'drizzle-orm';
import {PUBLIC, type Api} from '../http/api';
import {profileGone} from '../http/errors';
import {limitByAddress} from '../limits/per-address';
import {requireZip} from '../places/require-zip';
import {timeZoneOfZip} from '../places/zip-table';
import {releaseSlots} from '../scheduling/move-data';
import type {Services} from '../services';
import {isPremium, lockProfile, toAccount, toProfile} from './profiles';
import {startProfile} from './sessions';
import {signInRoutes} from './sign-in-routes';
import {profiles} from './tables';

const NEW_PROFILES = {
  name: 'profiles',
  limit: 60,
  windowMs: HOUR_MS,
  message: 'Too many new profiles from this network. Try again in an hour.',
};

export async function accountRoutes(api: Api, services: Services): Promise<void> {
  const {db, clock, settings} = services;

  api.post(
    '/sessions',
    {config: PUBLIC, schema: {summary: 'Start an anonymous profile', response: {200: Session}}},
    async request => {
      await limitByAddress(services, request, NEW_PROFILES);
      const {row, token} = await startProfile(db, clock.now());
      return {token, profile: toProfile(toAccount(row, settings), false)};
    },
  );

  api.get('/me', {schema: {summary: 'The profile', response: {200: Profile}}}, async ({account}) =>
    toProfile(account, await isPremium(services, account.id)),
  );

  api.patch(
    '/me',
    {schema: {summary: 'Change the profile', body: ProfileChange, response: {200: Profile}}},
    async ({account, body}) => {
      const place = body.zip === undefined ? null : requireZip(body.zip, 422);
      const [row] = await db
        .update(profiles)
        .set({id: account.id, ...body, ...(place && {...place, timeZone: timeZoneOfZip(place)})})
        .where(eq(profiles.id, account.id))
        .returning();
      if (!row) {
        throw profileGone();
      }
      return toProfile(toAccount(row, settings), await isPremium(services, row.id));
    },
  );

  api.delete(
    '/me',
    {schema: {summary: 'Delete the profile and every linked record', response: {204: NoContent}}},
    async ({account}, reply) => {
      await db.transaction(async tx => {
        await lockProfile(tx, account.id);
        await releaseSlots(tx, account.id, clock.now());
        await tx.delete(profiles).where(eq(profiles.id, account.id));
      });
      return reply.code(204).send(null);
    },
  );

  signInRoutes(api, services);
}
