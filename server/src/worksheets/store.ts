import type {Worksheet} from '@bidfinder/core/api/worksheets';
import {BLANK_WORKSHEET, isBlank, joinWorksheets} from '@bidfinder/core/pricing/worksheet';
import {WORKSHEET_LIMITS} from '@bidfinder/core/pricing/worksheet-shape';
import {and, eq} from 'drizzle-orm';
import type {Db} from '../database/database';
import {HttpError} from '../http/errors';
import {settleEdit, type Edit} from '../profiles/edits';
import {worksheets} from './tables';

const MOST_WORKSHEETS = 500;

type Key = {profileId: string; jobId: string};

const isKey = ({profileId, jobId}: Key) =>
  and(eq(worksheets.profileId, profileId), eq(worksheets.jobId, jobId));

/** Makes the row if need be, and locks it. */
async function lockWorksheet(tx: Db, key: Key): Promise<Worksheet> {
  const [row] = await tx
    .insert(worksheets)
    .values({...key, worksheet: BLANK_WORKSHEET})
    .onConflictDoUpdate({target: [worksheets.profileId, worksheets.jobId], set: {jobId: key.jobId}})
    .returning();
  return row!.worksheet;
}

/** An emptied worksheet is deleted, so that it no longer keeps its job from being pruned. */
export function editWorksheet(
  db: Db,
  key: Key,
  edit: Edit<Worksheet>,
): Promise<{worksheet: Worksheet; clash: boolean}> {
  return db.transaction(async tx => {
    const theirs = await lockWorksheet(tx, key);
    const {value: worksheet, clash} = settleEdit(edit, theirs, joinWorksheets);
    if (isBlank(worksheet)) {
      await tx.delete(worksheets).where(isKey(key));
      return {worksheet, clash};
    }
    if (
      isBlank(theirs) &&
      (await tx.$count(worksheets, eq(worksheets.profileId, key.profileId))) > MOST_WORKSHEETS
    ) {
      throw new HttpError(
        409,
        'too_many',
        `You can keep ${MOST_WORKSHEETS} worksheets. Clear some first.`,
      );
    }
    if (
      worksheet.crew.length > WORKSHEET_LIMITS.joinedRows ||
      worksheet.clashes.length > WORKSHEET_LIMITS.clashes
    ) {
      throw new HttpError(
        409,
        'too_long',
        'This worksheet has grown too long. Remove some rows first.',
      );
    }
    await tx.update(worksheets).set({worksheet}).where(isKey(key));
    return {worksheet, clash};
  });
}

/** Gives one profile's worksheets to another. Two for one job are joined, and no figure is dropped. */
export async function moveWorksheets(
  tx: Db,
  fromProfileId: string,
  toProfileId: string,
): Promise<void> {
  const rows = await tx
    .delete(worksheets)
    .where(eq(worksheets.profileId, fromProfileId))
    .returning();
  for (const {jobId, worksheet: mine} of rows) {
    const key = {profileId: toProfileId, jobId};
    const theirs = await lockWorksheet(tx, key);
    const worksheet = joinWorksheets({base: BLANK_WORKSHEET, mine, theirs});
    await tx.update(worksheets).set({worksheet}).where(isKey(key));
  }
}
