import {createHash, randomBytes} from 'node:crypto';
import {eq, getTableColumns} from 'drizzle-orm';
import type {FastifyRequest} from 'fastify';
import type {Db} from '../database/database';
import type {Services} from '../services';
import {toAccount, type Account} from './profiles';
import {profiles, sessions} from './tables';

const hashOf = (token: string): string => createHash('sha256').update(token).digest('base64url');

/** Returns the new token. Only its hash is stored. */
export async function openSession(db: Db, profileId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessions).values({tokenHash: hashOf(token), profileId, createdAt: now});
  return token;
}

/** The account behind a request's token, or null. */
export async function findCaller(
  {db, settings}: Services,
  request: FastifyRequest,
): Promise<Account | null> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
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
