import type {RegistrationStep, SavedStep} from '@bidfinder/core/api/registration';
import {
  furtherStatus,
  MAX_JOINED_NOTES_LENGTH,
  type StepStatus,
} from '@bidfinder/core/profile/registration';
import {eq, sql} from 'drizzle-orm';
import {builtOnce} from '../database/built-once';
import type {Db} from '../database/database';
import {HttpError} from '../http/errors';
import {keepBothTexts, settleEdit, type Edit} from '../profiles/edits';
import {registrationSteps} from './tables';

type StepKey = {profileId: string; stepNo: number};
type StepFields = {status?: StepStatus; notes?: string};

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
async function saveStep(
  db: Db,
  key: StepKey,
  fields: StepFields,
  now: Date,
): Promise<RegistrationStep> {
  const {status = null, notes = null} = fields;
  const [row] = await upsertStep(db).execute({...key, status, notes, now});
  return toStep(row!);
}

type StepEdit = {status?: Edit<StepStatus>; notes?: Edit<string>};

/** Where another device has changed the step meanwhile, it keeps the further status and both notes. */
export async function editStep(
  db: Db,
  key: StepKey,
  edit: StepEdit,
  now: Date,
): Promise<SavedStep> {
  if (edit.status?.base === undefined && edit.notes?.base === undefined) {
    const step = await saveStep(db, key, {status: edit.status?.mine, notes: edit.notes?.mine}, now);
    return {...step, clash: false};
  }
  return db.transaction(async tx => {
    // Writing nothing makes the row if need be, and locks it.
    const theirs = await saveStep(tx, key, {}, now);
    const status =
      edit.status &&
      settleEdit(edit.status, theirs.status, sides => furtherStatus(sides.mine, sides.theirs));
    const notes = edit.notes && settleEdit(edit.notes, theirs.notes, keepBothTexts);
    if (notes && notes.value.length > MAX_JOINED_NOTES_LENGTH) {
      throw new HttpError(409, 'too_long', 'This note has grown too long. Shorten it first.');
    }
    const step = await saveStep(tx, key, {status: status?.value, notes: notes?.value}, now);
    return {...step, clash: notes?.clash ?? false};
  });
}
