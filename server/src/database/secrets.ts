import {randomBytes} from 'node:crypto';
import type {Db} from './database';
import {secrets} from './tables';

/** The first server to ask makes it. */
export async function sharedSecret(db: Db, name: string): Promise<string> {
  const [row] = await db
    .insert(secrets)
    .values({name, value: randomBytes(32).toString('base64url')})
    .onConflictDoUpdate({target: secrets.name, set: {name}})
    .returning();
  return row!.value;
}
