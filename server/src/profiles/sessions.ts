import {createHash, randomBytes, randomUUID} from 'node:crypto';
import {and, eq, getTableColumns, ne, sql} from 'drizzle-orm';
import type {FastifyRequest} from 'fastify';
import {builtOnce} from '../database/built-once';
import type {Db} from '../database/database';
import type {Needs} from '../needs';
import {toAccount, type Account, type ProfileRow} from './profiles';
import {profiles, sessions} from './tables';

export const hashOf = (token: string): string =>
  createHash('sha256').update(token).digest('base64url');

const newToken = (): string => randomBytes(32).toString('base64url');

/** Returns the new token. Only its hash is stored. */
export async function openSession(db: Db, profileId: string, now: Date): Promise<string> {
  const token = newToken();
  await db.insert(sessions).values({tokenHash: hashOf(token), profileId, createdAt: now});
  return token;
}

const insertProfileWithSession = builtOnce(db => {
  const [id, createdAt] = [sql.placeholder('id'), sql.placeholder('now')];
  const session = db
    .insert(sessions)
    .values({tokenHash: sql.placeholder('tokenHash'), profileId: id, createdAt});
  return db
    .with(db.$with('session').as(session))
    .insert(profiles)
    .values({id, signInOnly: sql.placeholder('signInOnly'), createdAt})
    .returning();
});

/** A new anonymous profile, and its token. */
export async function startProfile(
  db: Db,
  now: Date,
  signInOnly: boolean,
): Promise<{row: ProfileRow; token: string}> {
  const token = newToken();
  const values = {id: randomUUID(), tokenHash: hashOf(token), now, signInOnly};
  const [row] = await insertProfileWithSession(db).execute(values);
  return {row: row!, token};
}

export function tokenOf(request: FastifyRequest): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export async function closeSession(db: Db, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashOf(token)));
}

export async function closeOtherSessions(db: Db, profileId: string, token: string): Promise<void> {
  await db
    .delete(sessions)
    .where(and(eq(sessions.profileId, profileId), ne(sessions.tokenHash, hashOf(token))));
}

const profileOfToken = builtOnce(db =>
  db
    .select(getTableColumns(profiles))
    .from(sessions)
    .innerJoin(profiles, eq(profiles.id, sessions.profileId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
);

/** The account behind a request's token, or null. */
export async function findCaller(
  {db, settings}: Needs<'db' | 'settings'>,
  request: FastifyRequest,
): Promise<Account | null> {
  const token = tokenOf(request);
  if (!token) {
    return null;
  }
  const [row] = await profileOfToken(db).execute({tokenHash: hashOf(token)});
  return row ? toAccount(row, settings) : null;
}
