import type {Profile} from '@bidfinder/core/api/profile';
import {MAX_TRADES} from '@bidfinder/core/profile/limits';
import type {Trade} from '@bidfinder/core/profile/trades';
import {eq} from 'drizzle-orm';
import type {Db} from '../database/database';
import {profileGone} from '../http/errors';
import type {Settings} from '../runtime/settings';
import {profiles} from './tables';

export type ProfileRow = typeof profiles.$inferSelect;

export type Account = ProfileRow & Pick<Profile, 'role' | 'trades'>;

/** The main trade first. */
export const tradesOfRow = ({
  trade,
  otherTrades,
}: Pick<ProfileRow, 'trade' | 'otherTrades'>): Trade[] => (trade ? [trade, ...otherTrades] : []);

/** The columns that hold these trades. Repeats, and any past the limit, are left out. */
export function tradeColumns(trades: readonly Trade[]): Pick<ProfileRow, 'trade' | 'otherTrades'> {
  const [trade = null, ...otherTrades] = [...new Set(trades)].slice(0, MAX_TRADES);
  return {trade, otherTrades};
}

/** The role follows the setting, so that removing an address takes it away at once. */
export function toAccount(row: ProfileRow, {adviserEmails}: Settings): Account {
  return {
    ...row,
    trades: tradesOfRow(row),
    role: row.email !== null && adviserEmails.includes(row.email) ? 'adviser' : 'contractor',
  };
}

export function toProfile(account: Account, premium: boolean): Profile {
  return {
    ...account,
    authUserId: account.email ?? account.id,
    premium,
    createdAt: account.createdAt.toISOString(),
  };
}

/** Makes a profile's other transactions wait for this one, on every server. */
export async function lockProfile(tx: Db, profileId: string): Promise<ProfileRow> {
  const [row] = await tx.select().from(profiles).where(eq(profiles.id, profileId)).for('update');
  if (!row) {
    throw profileGone();
  }
  return row;
}
