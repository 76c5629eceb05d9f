import type {RegistrationStep, StepChange} from '@bidfinder/core/api/registration';
import {eq} from 'drizzle-orm';
import type {Db} from '../database/database';
import {registrationSteps} from './tables';

function toStep(row: typeof registrationSteps.$inferSelect): RegistrationStep {
  return {...row, updatedAt: row.updatedAt.toISOString()};
}

/** The steps that a profile has touched; the others are not started. */
export async function findSteps(db: Db, profileId: string): Promise<RegistrationStep[]> {
  const rows = await db
    .select()
    .from(registrationSteps)
    .where(eq(registrationSteps.profileId, profileId))
    .orderBy(registrationSteps.stepNo);
  return rows.map(toStep);
}

/** What is left out stays as it was. */
export async function saveStep(
  db: Db,
  key: {profileId: string; stepNo: number},
  change: Partial<StepChange>,
  now: Date,
): Promise<RegistrationStep> {
  const [row] = await db
    .insert(registrationSteps)
    .values({...key, status: 'not_started', ...change, updatedAt: now})
    .onConflictDoUpdate({
      target: [registrationSteps.profileId, registrationSteps.stepNo],
      set: {...change, updatedAt: now},
    })
    .returning();
  return toStep(row!);
}
