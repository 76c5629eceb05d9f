import {timestamp} from 'drizzle-orm/pg-core';

/** Instants have no default: they come from the server's clock, which `--now` can move. */
export const instant = () => timestamp({withTimezone: true, precision: 3});
