import {COACH_UNAVAILABLE} from '@bidfinder/core/coach/coach';
import {HOUR_MS, inZone} from '@bidfinder/core/units/time';
import {accessOf} from '../billing/access';
import {HttpError} from '../http/errors';
import {takeOne} from '../limits/counters';
import {limitByAddress, type Caller} from '../limits/per-address';
import {limitByProfile} from '../limits/per-profile';
import type {Needs} from '../needs';
import type {Account} from '../profiles/profiles';
import type {CoachNeeds} from './needs';

export type Asker = Caller & {account: Account};

const QUESTIONS = {name: 'coach questions', limit: 120, windowMs: HOUR_MS};

/** Keeps one machine from using up the free share through many new profiles. */
const FREE_QUESTIONS = {
  ...QUESTIONS,
  message: 'Too many questions from this network. Try again in an hour.',
};
const PAID_QUESTIONS = {...QUESTIONS, message: 'Too many questions. Try again in an hour.'};

/** The last part of the day's calls, which free profiles cannot use. */
const PAYERS_SHARE = 1 / 4;

/** A call that fails still counts, since it may still be billed. */
async function countModelCall(
  {db, clock, log}: Needs<'db' | 'clock' | 'log'>,
  callsPerDay: number,
  pays: boolean,
): Promise<void> {
  const now = clock.now();
  const resetsAt = inZone(now, 'UTC').add(1, 'day').startOf('day').toDate();
  const limit = pays ? callsPerDay : callsPerDay - Math.floor(callsPerDay * PAYERS_SHARE);
  if (!(await takeOne(db, {key: 'model-calls', limit, now, resetsAt}))) {
    log.warn(
      `Today's ${limit} calls for ${pays ? 'all' : 'free'} profiles are used up. See COACH_CALLS_PER_DAY.`,
    );
    throw new HttpError(503, 'coach_unavailable', COACH_UNAVAILABLE);
  }
}

/** Counts a question that is about to be answered against every limit, or refuses it and counts it against none. */
export async function admitQuestion(services: CoachNeeds, asker: Asker): Promise<void> {
  const {db, clock, model} = services;
  const pays = (await accessOf(db, asker.account.id, clock.now())).unlimitedQuestions;
  await db.transaction(async tx => {
    const within = {...services, db: tx};
    await (pays
      ? limitByProfile(within, asker.account.id, PAID_QUESTIONS)
      : limitByAddress(within, asker, FREE_QUESTIONS));
    if (model) {
      await countModelCall(within, model.callsPerDay, pays);
    }
  });
}
