import type {RegistrationStep, StepChange} from '@bidfinder/core/api/registration';
import {eq, sql} from 'drizzle-orm';
import {builtOnce} from '../database/built-once';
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

const upsertStep = builtOnce(db => {
  const [status, notes] = [sql.placeholder('status'), sql.placeholder('notes')];
  return db
    .insert(registrationSteps)
    .values({
      profileId: sql.placeholder('profileId'),
      stepNo: sql.placeholder('stepNo'),
      status: sql`coalesce(${status}, 'not_started')`,
      notes: sql`coalesce(${notes}, '')`,
      updatedAt: sql.placeholder('now'),
    })
    .onConflictDoUpdate({
      target: [registrationSteps.profileId, registrationSteps.stepNo],
      set: {
        status: sql`coalesce(${status}, ${registrationSteps.status})`,
        notes: sql`coalesce(${notes}, ${registrationSteps.notes})`,
        updatedAt: sql`excluded.updated_at`,
      },
    })
    .returning();
});

/** What is left out stays as it was. */
export async function saveStep(
  db: Db,
  key: {profileId: string; stepNo: number},
  change: Partial<StepChange>,
  now: Date,
): Promise<RegistrationStep> {
  const [row] = await upsertStep(db).execute({...key, status: null, notes: null, ...change, now});
  return toStep(row!);
}
