import {randomInt} from 'node:crypto';
import {CODE_LIFE_MINUTES} from '@bidfinder/core/profile/sign-in';
import {DAY_MS, MINUTE_MS} from '@bidfinder/core/units/time';
import {and, eq, gt, lt, sql} from 'drizzle-orm';
import type {Db} from '../database/database';
import {HttpError} from '../http/errors';
import {giveOneBack, takeOne} from '../limits/counters';
import type {Mailer, Mail} from '../mail/mailer';
import type {Needs} from '../needs';
import {hashOf} from '../profiles/sessions';
import {profiles} from '../profiles/tables';
import {signInCodes} from './tables';

/** A profile's claim to own an address. */
export type Claim = {profileId: string; email: string};

export type CodeNeeds = Needs<'db' | 'clock' | 'settings' | 'log'> & {mailer: Mailer};

// Together these allow 50 guesses a day at one address's million codes, from any number of networks.
const TRIES_PER_CODE = 5;
const CODES_PER_EMAIL_PER_DAY = 10;

const proofHashOf = ({profileId, email}: Claim, code: string): string =>
  hashOf(`${profileId} ${email} ${code}`);

const codeSpent = (): HttpError =>
  new HttpError(
    400,
    'code_spent',
    'That code has expired or was tried too often. Ask for a new one.',
  );

function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: `Your Federal Bid Finder code is ${code}`,
    text: [
      `Your code is ${code}`,
      `Type it into Federal Bid Finder within ${CODE_LIFE_MINUTES} minutes.`,
      'Give it to no one: it opens your profile.',
      'If you did not ask for it, you can ignore this email.',
    ].join('\n\n'),
  };
}

/** Never looks at who owns the address, so neither its reply nor its timing can tell. */
export async function mailCode(
  {db, clock, settings, mailer, log}: CodeNeeds,
  claim: Claim,
): Promise<void> {
  const now = clock.now();
  const key = `codes-for:${hashOf(claim.email)}`;
  const resetsAt = new Date(now.getTime() + DAY_MS);
  if (
    settings.rateLimits &&
    !(await takeOne(db, {key, limit: CODES_PER_EMAIL_PER_DAY, now, resetsAt}))
  ) {
    throw new HttpError(
      429,
      'too_many',
      'Too many codes went to that address. Try again tomorrow.',
    );
  }
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await mailer.send(codeMail(claim.email, code)).catch(async err => {
    log.error({err}, 'A sign-in code could not be mailed');
    await giveOneBack(db, key);
    throw new HttpError(
      503,
      'mail_failed',
      "We couldn't send the email. Check the address, or try again soon.",
    );
  });
  const pending = {
    proofHash: proofHashOf(claim, code),
    tries: 0,
    expiresAt: new Date(now.getTime() + CODE_LIFE_MINUTES * MINUTE_MS),
  };
  await db
    .insert(signInCodes)
    .values({profileId: claim.profileId, ...pending})
    .onConflictDoUpdate({target: signInCodes.profileId, set: pending});
}

/** Does not wait for the mail, so that the reply is as quick for an address that has no profile. */
export async function mailCodeIfLinked(services: CodeNeeds, claim: Claim): Promise<void> {
  const {db, mailer, log} = services;
  const isLinked = (await db.$count(profiles, eq(profiles.email, claim.email))) > 0;
  async function send(mail: Mail): Promise<void> {
    if (isLinked) {
      mailer.send(mail).catch(err => log.error({err}, 'A sign-in code could not be mailed'));
    }
  }
  await mailCode({...services, mailer: {send}}, claim);
}

/** Refuses a wrong code, which uses up one try. Call it outside a transaction, which a refusal would undo. */
export async function checkCode(db: Db, claim: Claim, code: string, now: Date): Promise<void> {
  const [pending] = await db
    .update(signInCodes)
    .set({tries: sql`${signInCodes.tries} + 1`})
    .where(
      and(
        eq(signInCodes.profileId, claim.profileId),
        lt(signInCodes.tries, TRIES_PER_CODE),
        gt(signInCodes.expiresAt, now),
      ),
    )
    .returning();
  if (!pending) {
    throw codeSpent();
  }
  if (pending.proofHash !== proofHashOf(claim, code)) {
    throw new HttpError(
      400,
      'wrong_code',
      "That code isn't right. Use the one in the newest email.",
    );
  }
  // The right code may have to be sent again, with the answer to a question.
  await db
    .update(signInCodes)
    .set({tries: sql`${signInCodes.tries} - 1`})
    .where(
      and(eq(signInCodes.profileId, claim.profileId), eq(signInCodes.proofHash, pending.proofHash)),
    );
}

/** A code works once, also when two requests bring it together. */
export async function spendCode(tx: Db, profileId: string): Promise<void> {
  const spent = await tx
    .delete(signInCodes)
    .where(eq(signInCodes.profileId, profileId))
    .returning();
  if (spent.length === 0) {
    throw codeSpent();
  }
}
