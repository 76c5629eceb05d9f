import {setTimeout as sleep} from 'node:timers/promises';
import {FREE_QUESTIONS_PER_DAY} from '@bidfinder/core/billing/products';
import {and, eq, lte, sql} from 'drizzle-orm';
import type {Db} from '../database/database';
import {HttpError} from '../http/errors';
import type {Needs} from '../needs';
import {lockProfile, type Account} from '../profiles/profiles';
import {questionsLeft} from './allowance';
import type {CoachNeeds} from './needs';
import {coachHolds} from './tables';
import {findExchange, type Exchange} from './threads';

const LEASE_MS = 6000;
const RENEW_MS = 1500;
const POLL_MS = 200;

// Leases use the database's clock, the only one that all servers share.
const DATABASE_NOW = sql`clock_timestamp()`;
const LEASE_END = sql`${DATABASE_NOW} + ${LEASE_MS}::int * interval '1 millisecond'`;

type Ask = {account: Account; askKey: string};
type Turn = Exchange | 'held' | 'in_flight' | 'all_held' | 'used_up';

const holdOf = ({account, askKey}: Ask) =>
  and(eq(coachHolds.profileId, account.id), eq(coachHolds.askKey, askKey));

async function tryToHold(tx: Db, {account, askKey}: Ask, now: Date): Promise<Turn> {
  await lockProfile(tx, account.id);
  const answered = await findExchange(tx, account.id, askKey);
  if (answered) {
    return answered;
  }
  const own = eq(coachHolds.profileId, account.id);
  await tx.delete(coachHolds).where(and(own, lte(coachHolds.lapsesAt, DATABASE_NOW)));
  const holds = await tx.select().from(coachHolds).where(own);
  if (holds.some(hold => hold.askKey === askKey)) {
    return 'in_flight';
  }
  const left = await questionsLeft(tx, account, now);
  if (left !== null && left <= holds.length) {
    return left === 0 ? 'used_up' : 'all_held';
  }
  await tx.insert(coachHolds).values({profileId: account.id, askKey, lapsesAt: LEASE_END});
  return 'held';
}

/** Waits out a lease before refusing, since the holds in the way may be those of a server that died. */
async function waitForTurn(
  {db, clock}: Needs<'db' | 'clock'>,
  ask: Ask,
): Promise<Exchange | 'held'> {
  const patientUntil = performance.now() + LEASE_MS + POLL_MS;
  for (;;) {
    const turn = await db.transaction(tx => tryToHold(tx, ask, clock.now()));
    if (turn === 'used_up' || (turn === 'all_held' && performance.now() > patientUntil)) {
      throw new HttpError(
        402,
        'question_limit',
        `You have used today's ${FREE_QUESTIONS_PER_DAY} free questions. More come at midnight.`,
      );
    }
    if (turn !== 'in_flight' && turn !== 'all_held') {
      return turn;
    }
    await sleep(POLL_MS);
  }
}

export async function releaseHold(db: Db, ask: Ask): Promise<void> {
  await db.delete(coachHolds).where(holdOf(ask));
}

/**
 * Runs `answer` while holding one of the day's questions, or gives the stored answer to a retry.
 * `answer` releases the hold in the transaction that counts the question.
 */
export async function whileHolding(
  services: CoachNeeds,
  ask: Ask,
  answer: () => Promise<Exchange>,
): Promise<Exchange> {
  const {db, log} = services;
  const turn = await waitForTurn(services, ask);
  if (turn !== 'held') {
    return turn;
  }
  const renewal = setInterval(() => {
    db.update(coachHolds)
      .set({lapsesAt: LEASE_END})
      .where(holdOf(ask))
      .catch(err => log.warn({err}, 'A hold on a Coach question could not be renewed'));
  }, RENEW_MS);
  try {
    return await answer();
  } catch (error) {
    await releaseHold(db, ask);
    throw error;
  } finally {
    clearInterval(renewal);
  }
}
