import {localDay} from '@bidfinder/core/units/time';
import {digestTimeOfDay, nextDigestTime} from '@bidfinder/core/updates/timing';
import {and, eq, gt, inArray, isNotNull, lt, lte} from 'drizzle-orm';
import pLimit from 'p-limit';
import type {Db} from '../database/database';
import type {Mail, Mailer} from '../mail/mailer';
import type {Needs} from '../needs';
import type {ProfileRow} from '../profiles/profiles';
import {profiles} from '../profiles/tables';
import {inWords, isUpdateOf, selectUpdates, type InboxNeeds, type OwnUpdate} from './inbox';
import {updates} from './tables';

export type DigestNeeds = InboxNeeds &
  Needs<'exclusively' | 'log'> & {
    mailer: Mailer;
    compose(profile: ProfileRow, told: OwnUpdate[]): Mail;
  };

/** Also the most tries that a dead mail server gets in one round. */
const UPDATES_PER_LOOK = 20;
const MAILS_AT_ONCE = 4;
const FIRST_RETRY_MS = 5000;
const RETRY_GROWTH = 1.25;

const isInLineOf = (profileId: string) =>
  and(eq(updates.profileId, profileId), isNotNull(updates.mailAt));

async function dueProfileIds(db: Db, now: Date): Promise<string[]> {
  const rows = await db
    .select({id: updates.profileId})
    .from(updates)
    .where(lte(updates.mailAt, now))
    .orderBy(updates.mailAt)
    .limit(UPDATES_PER_LOOK);
  return [...new Set(rows.map(({id}) => id))];
}

/** Each failure lengthens the wait, and every morning brings another try. */
function retryTime({digestFailures, timeZone}: ProfileRow, now: Date): Date {
  const later = now.getTime() + FIRST_RETRY_MS * RETRY_GROWTH ** digestFailures;
  return new Date(Math.min(later, nextDigestTime(now, timeZone).getTime()));
}

/** A start often follows a repair of the mail settings, so what has failed need not wait out its pause. */
export async function retryFailedDigests({db, clock}: Needs<'db' | 'clock'>): Promise<void> {
  const failing = db.select({id: profiles.id}).from(profiles).where(gt(profiles.digestFailures, 0));
  await db
    .update(updates)
    .set({mailAt: clock.now()})
    .where(and(isNotNull(updates.mailAt), inArray(updates.profileId, failing)));
}

/** Sends one profile's digest if it is due, and moves its line on. False when the mail server did not take it. */
async function sendDigest(services: DigestNeeds, profileId: string): Promise<boolean> {
  const {db, clock, log, mailer, compose} = services;
  const now = clock.now();
  const isThem = eq(profiles.id, profileId);
  const lookAgainAt = (mailAt: Date | null, tx = db) =>
    tx.update(updates).set({mailAt}).where(isInLineOf(profileId));
  // Read only now, so that an unsubscribe during a long round counts.
  const [profile] = await db.select().from(profiles).where(isThem);
  if (!profile?.emailUpdates) {
    await lookAgainAt(null);
    return true;
  }
  const {timeZone, email, digestSentOn} = profile;
  const [today, dueAt] = [localDay(now, timeZone), digestTimeOfDay(now, timeZone)];
  const isDue = email !== null && now >= dueAt && digestSentOn !== today;
  const rows = isDue
    ? await selectUpdates(db).where(and(isInLineOf(profileId), lt(updates.createdAt, dueAt)))
    : [];
  const standing = rows.filter(({isOvertaken}) => !isOvertaken);
  const told = await inWords(services, profile, standing);
  try {
    if (told.length > 0) {
      await mailer.send(compose(profile, told));
    }
  } catch (err) {
    log.warn({err, profileId}, 'A digest was not sent, and will be tried again');
    await db
      .update(profiles)
      .set({digestFailures: profile.digestFailures + 1})
      .where(isThem);
    await lookAgainAt(retryTime(profile, clock.now()));
    return false;
  }
  await db.transaction(async tx => {
    if (told.length > 0) {
      await tx.update(profiles).set({digestSentOn: today, digestFailures: 0}).where(isThem);
    }
    const done = isUpdateOf(
      profileId,
      rows.map(({id}) => id),
    );
    // One that was given afresh while the mail was on its way has more to say.
    await tx
      .update(updates)
      .set({mailAt: null, mailed: true})
      .where(and(done, lt(updates.createdAt, dueAt)));
    await lookAgainAt(nextDigestTime(now, timeZone), tx);
  });
  return true;
}

/** Sends the digests that are due, from one server at a time. A round ends early when the mail server takes none. */
export async function sendDigests(services: DigestNeeds, stopping: AbortSignal): Promise<void> {
  const {db, clock} = services;
  if ((await dueProfileIds(db, clock.now())).length === 0) {
    return;
  }
  await services.exclusively('send digests', async lost => {
    const signal = AbortSignal.any([stopping, lost]);
    const inTurn = pLimit(MAILS_AT_ONCE);
    const send = (id: string) => inTurn(() => !signal.aborted && sendDigest(services, id));
    for (let anyWent = true; anyWent;) {
      const sends = (await dueProfileIds(db, clock.now())).map(send);
      // The lock is held until every mail has gone or failed, also when the database fails for one.
      anyWent = (await Promise.allSettled(sends).then(() => Promise.all(sends))).includes(true);
    }
  });
}
