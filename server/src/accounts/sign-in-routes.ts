import {CodeSent, EmailProof, Session} from '@bidfinder/core/api/profile';
import {ErrorReply} from '@bidfinder/core/api/schema';
import {
  CODE_HINT,
  CODE_LIFE_MINUTES,
  EMAIL_HINT,
  readCode,
  readEmail,
} from '@bidfinder/core/profile/sign-in';
import {HOUR_MS} from '@bidfinder/core/units/time';
import {isPremium} from '../billing/access';
import type {Api} from '../http/api';
import {HttpError} from '../http/errors';
import {limitByAddress} from '../limits/per-address';
import {limitByProfile} from '../limits/per-profile';
import type {Mail} from '../mail/mailer';
import {toAccount, toProfile} from '../profiles/profiles';
import {tokenOf} from '../profiles/sessions';
import {checkCode, mailCode, mailCodeIfLinked, type CodeNeeds} from './codes';
import {linkEmail} from './link-email';

/** Keeps one machine from mailing strangers. */
const CODES = {
  name: 'codes',
  limit: 20,
  windowMs: HOUR_MS,
  message: 'Too many codes were asked for from this network. Try again in an hour.',
};
const RETURNING_CODES = {
  ...CODES,
  limit: 5,
  message: 'Too many codes were asked for. Try again in an hour.',
};

const changedMail = (to: string, email: string): Mail => ({
  to,
  subject: 'Your Federal Bid Finder email was changed',
  text: [
    `Your profile now signs in with ${email}, and no longer with this address.`,
    'If that was not you, open Settings on a device that is still signed in, sign out the other devices and change the email back.',
  ].join('\n\n'),
});

export function signInRoutes(api: Api, services: CodeNeeds): void {
  const {db, clock, settings, mailer, log} = services;

  api.post(
    '/sessions/link',
    {
      schema: {
        summary: 'Mail a sign-in code, or confirm one',
        body: EmailProof,
        response: {200: Session, 202: CodeSent, 409: ErrorReply},
      },
    },
    async (request, reply) => {
      const {account, body} = request;
      const email = readEmail(body.email);
      if (!email) {
        throw new HttpError(400, 'invalid', EMAIL_HINT);
      }
      const claim = {profileId: account.id, email};
      if (body.code === undefined) {
        if (body.returning) {
          await limitByProfile(services, account.id, RETURNING_CODES);
          await mailCodeIfLinked(services, claim);
        } else {
          await limitByAddress(services, request, CODES);
          await mailCode(services, claim);
        }
        return reply.code(202).send({expiresInMinutes: CODE_LIFE_MINUTES});
      }
      const code = readCode(body.code);
      if (!code) {
        throw new HttpError(400, 'invalid', CODE_HINT);
      }
      await checkCode(db, claim, code, clock.now());
      const {row, newToken} = await linkEmail(db, claim, body.ifTaken ?? 'join', clock.now());
      if (row.id === account.id && account.email && account.email !== email) {
        mailer
          .send(changedMail(account.email, email))
          .catch(err => log.warn({err}, 'A change of email could not be mailed'));
      }
      return {
        token: newToken ?? tokenOf(request),
        profile: toProfile(toAccount(row, settings), await isPremium(services, row.id)),
      };
    },
  );
}
