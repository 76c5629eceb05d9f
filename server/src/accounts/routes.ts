import {CodeSent, EmailProof, Session} from '@bidfinder/core/api/profile';
import {NoContent} from '@bidfinder/core/api/schema';
import {
  CODE_HINT,
  CODE_LIFE_MINUTES,
  EMAIL_HINT,
  readCode,
  readEmail,
} from '@bidfinder/core/profile/sign-in';
import {HOUR_MS} from '@bidfinder/core/units/time';
import {eq} from 'drizzle-orm';
import {isPremium} from '../billing/access';
import type {Api} from '../http/api';
import {HttpError} from '../http/errors';
import {limitByAddress} from '../limits/per-address';
import type {Mailer} from '../mail/mailer';
import type {Needs} from '../needs';
import {lockProfile, toAccount, toProfile} from '../profiles/profiles';
import {closeSession, tokenOf} from '../profiles/sessions';
import {profiles} from '../profiles/tables';
import {releaseSlots} from '../scheduling/move-data';
import {checkCode, mailCode} from './codes';
import {linkEmail} from './link-email';

const CODES = {
  name: 'codes',
  limit: 20,
  windowMs: HOUR_MS,
  message: 'Too many codes were asked for from this network. Try again in an hour.',
};

export async function accountRoutes(
  api: Api,
  services: Needs<'db' | 'clock' | 'settings' | 'log'> & {mailer: Mailer},
): Promise<void> {
  const {db, clock, settings} = services;

  api.post(
    '/sessions/link',
    {
      schema: {
        summary: 'Mail a sign-in code, or confirm one',
        body: EmailProof,
        response: {200: Session, 202: CodeSent},
      },
    },
    async (request, reply) => {
      const email = readEmail(request.body.email);
      if (!email) {
        throw new HttpError(400, 'invalid', EMAIL_HINT);
      }
      const claim = {profileId: request.account.id, email};
      if (request.body.code === undefined) {
        await limitByAddress(services, request, CODES);
        await mailCode(services, claim);
        return reply.code(202).send({expiresInMinutes: CODE_LIFE_MINUTES});
      }
      const code = readCode(request.body.code);
      if (!code) {
        throw new HttpError(400, 'invalid', CODE_HINT);
      }
      await checkCode(db, claim, code, clock.now());
      const {row, newToken} = await linkEmail(db, claim, clock.now());
      return {
        token: newToken ?? tokenOf(request),
        profile: toProfile(toAccount(row, settings), await isPremium(services, row.id)),
      };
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
