import {eq} from 'drizzle-orm';
import type {Needs} from '../needs';
import type {Model} from './model/client';
import {coachConsents} from './tables';

export async function hasConsent(
  {db, model}: Needs<'db'> & {model: Model | null},
  profileId: string,
  {forOwnData = false} = {},
): Promise<boolean> {
  const [given] = await db
    .select()
    .from(coachConsents)
    .where(eq(coachConsents.profileId, profileId));
  return (
    given !== undefined &&
    given.provider === (model?.provider ?? null) &&
    (given.coversOwnData || !forOwnData)
  );
}

export async function setConsent(
  {db, model, clock}: Needs<'db' | 'clock'> & {model: Model | null},
  profileId: string,
  granted: boolean,
): Promise<void> {
  const consent = {provider: model?.provider ?? null, coversOwnData: true, grantedAt: clock.now()};
  await (granted
    ? db
        .insert(coachConsents)
        .values({profileId, ...consent})
        .onConflictDoUpdate({target: coachConsents.profileId, set: consent})
    : db.delete(coachConsents).where(eq(coachConsents.profileId, profileId)));
}
