import type {Profile} from '@bidfinder/core/api/profile';
import {eq} from 'drizzle-orm';
import {accessOf} from '../billing/access';
import type {Db} from '../database/database';
import {profileGone} from '../http/errors';
import type {Services} from '../services';
import type {Settings} from '../settings';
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

export async function isPremium({db, clock}: Services, profileId: string): Promise<boolean> {
  return (await accessOf(db, profileId, clock.now())).premium;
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
