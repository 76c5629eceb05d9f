import {furtherStatus} from '@bidfinder/core/profile/registration';
import {inArray} from 'drizzle-orm';
import type {Db} from '../database/database';
import {registrationSteps} from './tables';

type StepRow = typeof registrationSteps.$inferSelect;

/** Joined notes may pass the limit for typed ones, since cutting them would lose words. */
function combine(older: StepRow, newer: StepRow): StepRow {
  return {
    ...newer,
    status: furtherStatus(older.status, newer.status),
    notes: [...new Set([older.notes, newer.notes])].filter(Boolean).join('\n'),
  };
}

/** Gives one profile's steps to another. A step that both have keeps the further status and both notes. */
export async function moveRegistration(
  tx: Db,
  fromProfileId: string,
  toProfileId: string,
): Promise<void> {
  const rows = await tx
    .delete(registrationSteps)
    .where(inArray(registrationSteps.profileId, [fromProfileId, toProfileId]))
    .returning();
  const merged = new Map<number, StepRow>();
  for (const row of rows.sort((a, b) => a.updatedAt.getTime() - b.updatedAt.getTime())) {
    const older = merged.get(row.stepNo);
    merged.set(row.stepNo, {...(older ? combine(older, row) : row), profileId: toProfileId});
  }
  if (merged.size > 0) {
    await tx.insert(registrationSteps).values([...merged.values()]);
  }
}
