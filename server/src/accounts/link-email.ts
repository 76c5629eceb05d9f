import type {IfTaken} from '@bidfinder/core/api/profile';
import {eq, or, sql} from 'drizzle-orm';
import type {Db} from '../database/database';
import {profileGone} from '../http/errors';
import type {ProfileRow} from '../profiles/profiles';
import {openSession} from '../profiles/sessions';
import {profiles} from '../profiles/tables';
import {spendCode, type Claim} from './codes';
import {emailTaken, holdsAnything} from './holdings';
import {mergeProfiles} from './merge';

/** `newToken` is set when the caller's own token stays with another profile. */
type Linked = {row: ProfileRow; newToken?: string};

/** Gives the caller the profile of an address that they have just proved. A refusal leaves the code unspent. */
export function linkEmail(
  db: Db,
  {profileId, email}: Claim,
  ifTaken: IfTaken,
  now: Date,
): Promise<Linked> {
  return db.transaction(async tx => {
    // An address that no profile has yet has no row to lock.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('email'), hashtext(${email}))`);
    const rows = await tx
      .select()
      .from(profiles)
      .where(or(eq(profiles.id, profileId), eq(profiles.email, email)))
      .orderBy(profiles.id)
      .for('update');
    const caller = rows.find(row => row.id === profileId);
    const owner = rows.find(row => row.id !== profileId);
    if (!caller) {
      throw profileGone();
    }
    await spendCode(tx, profileId);
    if (!owner) {
      await tx.update(profiles).set({email}).where(eq(profiles.id, profileId));
      return {row: {...caller, email}};
    }
    // Two linked profiles may be two people's, so they are never merged.
    const joins = caller.email === null && ifTaken !== 'switch';
    if (
      ifTaken === 'refuse' ||
      (ifTaken === 'join_if_empty' && joins && (await holdsAnything(tx, caller)))
    ) {
      throw await emailTaken(tx, caller, owner);
    }
    return joins
      ? {row: await mergeProfiles(tx, caller, owner)}
      : {row: owner, newToken: await openSession(tx, owner.id, now)};
  });
}
