import {NoContent} from '@bidfinder/core/api/schema';
import {eq} from 'drizzle-orm';
import type {Api} from '../http/api';
import {HttpError} from '../http/errors';
import {lockProfile} from '../profiles/profiles';
import {closeOtherSessions, closeSession, tokenOf} from '../profiles/sessions';
import {profiles} from '../profiles/tables';
import {releaseSlots} from '../scheduling/move-data';
import type {CodeNeeds} from './codes';
import {signInRoutes} from './sign-in-routes';

export async function accountRoutes(api: Api, services: CodeNeeds): Promise<void> {
  const {db, clock} = services;
  signInRoutes(api, services);

  api.delete(
    '/sessions/others',
    {schema: {summary: 'Sign every other device out', response: {204: NoContent}}},
    async (request, reply) => {
      await closeOtherSessions(db, request.account.id, tokenOf(request));
      return reply.code(204).send(null);
    },
  );

  api.delete(
    '/sessions/current',
    {schema: {summary: 'Sign this device out', response: {204: NoContent}}},
    async (request, reply) => {
      if (request.account.email === null) {
        throw new HttpError(
          409,
          'not_linked',
          'Link an email first, or there would be no way back to this profile.',
        );
      }
      await closeSession(db, tokenOf(request));
      return reply.code(204).send(null);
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
}
