import type {Profile} from '@bidfinder/core/api/profile';
import {eq} from 'drizzle-orm';
import type {Db} from '../database/database';
import {profileGone} from '../http/errors';
import type {Settings} from '../runtime/settings';
import {profiles} from './tables';

export type ProfileRow = typeof profiles.$inferSelect;

export type Account = ProfileRow & Pick<Profile, 'role'>;

/** The role follows the setting, so that removing an address takes it away at once. */
export function toAccount(row: ProfileRow, {adviserEmails}: Settings): Account {
  return {
    ...row,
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
