import {TRADE_LABELS} from '@bidfinder/core/profile/trades';
import {sql} from 'drizzle-orm';
import type {Db} from '../database/database';
import {HttpError} from '../http/errors';
import {tradesOfRow, type ProfileRow} from '../profiles/profiles';

/** Every profile that is signing in has these. */
const BOOKKEEPING = ['sessions', 'sign_in_codes'];

/** A table that is not named here still counts as something held. */
const NAMES: Record<string, string> = {
  entitlements: 'a purchase',
  saved_bids: 'saved bids',
  scorecards: 'Scorecards',
  checklist_ticks: 'checklists',
  worksheets: 'price worksheets',
  registration_steps: 'registration progress',
  coach_threads: 'Coach threads',
  bookings: 'adviser calls',
  documents: 'added files',
  calendar_addresses: 'a calendar subscription',
};

const inWords = new Intl.ListFormat('en-US');

type Rows<Row> = {rows: Row[]};

/** The tables in which a profile has rows. They are found by their foreign keys, so a new one is covered. */
async function tablesHeld(db: Db, profileId: string): Promise<string[]> {
  const owned = (await db.execute(sql`
    select conrelid::regclass::text as name, attname::text as owner
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where confrelid = 'profiles'::regclass`)) as Rows<{name: string; owner: string}>;
  const checks = owned.rows
    .filter(({name}) => !BOOKKEEPING.includes(name))
    .map(
      ({name, owner}) =>
        sql`select ${name}::text as name where exists (select from ${sql.identifier(name)} where ${sql.identifier(owner)} = ${profileId})`,
    );
  const held = (await db.execute(sql.join(checks, sql` union `))) as Rows<{name: string}>;
  return held.rows.map(({name}) => name);
}

export async function holdsAnything(db: Db, profile: ProfileRow): Promise<boolean> {
  return profile.trade !== null || (await tablesHeld(db, profile.id)).length > 0;
}

function businessOf(profile: ProfileRow): string | null {
  const trades = inWords.format(tradesOfRow(profile).map(trade => TRADE_LABELS[trade]));
  return trades && profile.zip ? `${trades} near ${profile.zip}` : null;
}

/** Says what joining `owner` would change for the caller, who has just proved that profile's address. */
export async function emailTaken(
  db: Db,
  caller: ProfileRow,
  owner: ProfileRow,
): Promise<HttpError> {
  const tables = await tablesHeld(db, caller.id);
  const held = Object.keys(NAMES).flatMap(table => (tables.includes(table) ? NAMES[table]! : []));
  const [theirs, ours] = [businessOf(owner), businessOf(caller)];
  const joining = [
    theirs &&
      ours &&
      theirs !== ours &&
      `It is set to ${theirs}, which takes the place of ${ours}.`,
    held.length > 0 && `This device holds ${inWords.format(held)}.`,
  ];
  const sentences = [`${owner.email} already has a profile.`, ...(caller.email ? [] : joining)];
  return new HttpError(409, 'email_taken', sentences.filter(Boolean).join(' '));
}
