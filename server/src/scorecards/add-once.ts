import {eq} from 'drizzle-orm';
import type {Db} from '../database/database';
import {HttpError} from '../http/errors';
import type {OwnedTable} from './tables';

export type RowLimit = {most: number; of: string};

/** Adds a contractor's row unless it is there already, so a resend changes nothing, even at the limit. */
export async function addOnce<Table extends OwnedTable>(
  db: Db,
  table: Table,
  row: Table['$inferInsert'],
  {most, of}: RowLimit,
): Promise<void> {
  await db.transaction(async tx => {
    const added = await tx.insert<OwnedTable>(table).values(row).onConflictDoNothing().returning();
    if (added.length > 0 && (await tx.$count(table, eq(table.profileId, row.profileId))) > most) {
      throw new HttpError(409, 'too_many', `You can keep ${most} ${of}. Remove some first.`);
    }
  });
}
