import {index, pgTable, text} from 'drizzle-orm/pg-core';
import {momentOfInsert} from '../database/columns';
import {ownerColumn} from '../profiles/tables';

/** A profile has two only after a merge, so that neither calendar stops. */
export const calendarAddresses = pgTable(
  'calendar_addresses',
  {
    /** Kept as it is, since it must be shown again and opens nothing that the database does not hold. */
    secret: text().primaryKey(),
    profileId: ownerColumn(),
    made: momentOfInsert(),
  },
  table => [index().on(table.profileId)],
);
