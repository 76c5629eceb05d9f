import {eq, sql} from 'drizzle-orm';
import type {PgColumn, PgTable} from 'drizzle-orm/pg-core';
import type {Db} from '../database/database';
import {HttpError} from '../http/errors';

type OwnedTable = PgTable & {profileId: PgColumn};

export type RowLimit = {most: number; of: string};

/** Adds a contractor's row, and says whether it was new. A resend changes nothing, even at the limit. */
export async function addOnce<Table extends OwnedTable>(
  db: Db,
  table: Table,
  row: Table['$inferInsert'] & {profileId: string},
  {most, of}: RowLimit,
): Promise<boolean> {
  const [added] = await db
    .insert<OwnedTable>(table)
    .values(row)
    .onConflictDoNothing()
    .returning({place: sql`ctid`, others: db.$count(table, eq(table.profileId, row.profileId))});
  // Taking the rare row back is cheaper than a transaction around every one.
  if (added && added.others >= most) {
    await db
      .delete(table)
      .where(sql`ctid = ${added.place} and ${eq(table.profileId, row.profileId)}`);
    throw new HttpError(409, 'too_many', `You can keep ${most} ${of}. Remove some first.`);
  }
  return added !== undefined;
}

/** Gives a step that moves one profile's rows to another. What both have is kept once, and no limit applies. */
export function moveRowsOf(
  table: OwnedTable,
): (tx: Db, fromProfileId: string, toProfileId: string) => Promise<void> {
  return async (tx, fromProfileId, toProfileId) => {
    const rows = await tx.delete(table).where(eq(table.profileId, fromProfileId)).returning();
    if (rows.length > 0) {
      await tx
        .insert(table)
        .values(rows.map(row => ({...row, profileId: toProfileId})))
        .onConflictDoNothing();
    }
  };
}
