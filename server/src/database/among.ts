import {sql, type SQL} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';

/** One parameter however many ids there are. */
export const isAmong = (column: PgColumn, ids: string[]): SQL =>
  sql`${column} in (select json_array_elements_text(${JSON.stringify(ids)}::text::json))`;
