import {createHash, randomBytes} from 'node:crypto';
import {eq, getTableColumns} from 'drizzle-orm';
import type {FastifyRequest} from 'fastify';
import type {Db} from '../database/database';
import type {Services} from '../services';
import {toAccount, type Account} from './profiles';
import {profiles, sessions} from './tables';

export const hashOf = (token: string): string =>
  createHash('sha256').update(token).digest('base64url');

/** Returns the new token. Only its hash is stored. */
export async function openSession(db: Db, profileId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessions).values({tokenHash: hashOf(token), profileId, createdAt: now});
  return token;
}

export function tokenOf(request: FastifyRequest): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export async function closeSession(db: Db, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashOf(token)));
}

/** The account behind a request's token, or null. */
export async function findCaller(
  {db, settings}: Services,
  request: FastifyRequest,
): Promise<Account | null> {
  const token = tokenOf(request);
  if (!token) {
    return null;
  }
  const [row] = await db
    .select(getTableColumns(profiles))
    .from(sessions)
    .innerJoin(profiles, eq(profiles.id, sessions.profileId))
    .where(eq(sessions.tokenHash, hashOf(token)));
  return row ? toAccount(row, settings) : null;
}
