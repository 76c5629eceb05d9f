import {sql} from 'drizzle-orm';
import {bigint, timestamp} from 'drizzle-orm/pg-core';

/** Instants have no default: they come from the server's clock, which `--now` can move. */
export const instant = () => timestamp({withTimezone: true, precision: 3});

/** A place in the order of things, to tell which of two came first. Clocks differ between servers, and `--now` sets them back. */
export const moment = () => bigint({mode: 'number'});

export const THIS_MOMENT = sql<number>`nextval('moments')`;

export const momentOfInsert = () => moment().notNull().default(THIS_MOMENT);
