import {createHash, randomBytes} from 'node:crypto';
import {
  ADDED_FILE_MB,
  ADDED_FILES_PER_BID,
  ADDED_FILE_TOO_LARGE,
} from '@bidfinder/core/documents/added-files';
import {HOUR_MS} from '@bidfinder/core/units/time';
import {and, eq, exists, isNull, lt} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import type {Db} from '../../database/database';
import {HttpError, notFound, profileGone} from '../../http/errors';
import type {StoredJob} from '../../jobs/job-store';
import type {Needs} from '../../needs';
import {profiles} from '../../profiles/tables';
import {MEGABYTE, type DocumentSettings} from '../limits';
import {roleOf} from '../roles';
import {documents} from '../tables';
import {MB_PER_PROFILE, roomLeft} from './allowance';
import {writeParts} from './parts';

export type Upload = {
  job: StoredJob;
  profileId: string;
  isPremium: boolean;
  name: string;
  /** null when the request does not say. */
  statedSize: number | null;
  chunks: AsyncIterable<Uint8Array>;
};

type Store = Needs<'db' | 'clock'>;

const MAX_BYTES = ADDED_FILE_MB * MEGABYTE;
/** Profiles are free to make, so they cannot use up the end of the server's room. */
const PAYERS_SHARE = 0.25;
const IS_ADDED = eq(documents.origin, 'contractor');

const tooLarge = (): HttpError => new HttpError(413, 'too_large', ADDED_FILE_TOO_LARGE);

const addedTo = ({jobId}: StoredJob, profileId: string) =>
  and(IS_ADDED, eq(documents.jobId, jobId), eq(documents.ownerId, profileId));

/** One profile's uploads are judged one at a time, on every server. */
function asOwner<T>(db: Db, profileId: string, work: (tx: Db) => Promise<T>): Promise<T> {
  return db.transaction(async tx => {
    const owner = await tx
      .select({id: profiles.id})
      .from(profiles)
      .where(eq(profiles.id, profileId))
      .for('no key update');
    if (owner.length === 0) {
      throw profileGone();
    }
    return work(tx);
  });
}

/** Makes the file's row, which holds its room and is listed nowhere until it has a digest. */
function reserve({db, clock}: Store, limits: DocumentSettings, upload: Upload): Promise<string> {
  const {job, profileId, name, statedSize} = upload;
  const size = statedSize ?? MAX_BYTES;
  return asOwner(db, profileId, async tx => {
    const room = await roomLeft(tx, limits, profileId);
    if ((await tx.$count(documents, addedTo(job, profileId))) >= ADDED_FILES_PER_BID) {
      const message = `You can add ${ADDED_FILES_PER_BID} files to a bid. Remove one first.`;
      throw new HttpError(409, 'too_many', message);
    }
    if (size > room.own) {
      const message = `You can keep ${MB_PER_PROFILE} MB of files. Remove some from other bids first.`;
      throw new HttpError(409, 'too_many', message);
    }
    if (size > room.shared - (upload.isPremium ? 0 : limits.addedBytes * PAYERS_SHARE)) {
      throw new HttpError(
        409,
        'no_room',
        'The server has no room for more files. Try again later.',
      );
    }
    const id = randomBytes(16).toString('hex');
    await tx.insert(documents).values({
      id,
      jobId: job.jobId,
      noticeId: job.noticeId,
      origin: 'contractor',
      ownerId: profileId,
      name,
      role: roleOf(name, job.solicitationNumber),
      size,
      state: 'unread',
      changedAt: clock.now(),
    });
    return id;
  });
}

async function receive(
  db: Db,
  id: string,
  {chunks}: Upload,
): Promise<{size: number; digest: string}> {
  const digest = createHash('sha256');
  let size = 0;
  async function* measured(): AsyncGenerator<Uint8Array> {
    for await (const chunk of chunks) {
      size += chunk.length;
      if (size > MAX_BYTES) {
        throw tooLarge();
      }
      digest.update(chunk);
      yield chunk;
    }
  }
  await writeParts(db, id, measured());
  if (size === 0) {
    throw new HttpError(400, 'empty_file', 'That file is empty.');
  }
  return {size, digest: digest.digest('hex')};
}

/** Stores a contractor's file and puts it in line. Gives its id, which is that of the first if the same bytes come twice. */
export async function addFile(
  store: Store,
  limits: DocumentSettings,
  upload: Upload,
): Promise<string> {
  const {db} = store;
  const {job, profileId, statedSize} = upload;
  if (statedSize !== null && statedSize > MAX_BYTES) {
    throw tooLarge();
  }
  const id = await reserve(store, limits, upload);
  const isThis = eq(documents.id, id);
  try {
    const received = await receive(db, id, upload);
    return await asOwner(db, profileId, async tx => {
      const [same] = await tx
        .select({id: documents.id})
        .from(documents)
        .where(and(addedTo(job, profileId), eq(documents.digest, received.digest)));
      if (!same) {
        await tx
          .update(documents)
          .set({...received, state: 'reading'})
          .where(isThis);
      }
      return same?.id ?? id;
    });
  } catch (error) {
    // Deleting the profile takes the row away under the parts.
    throw (await db.$count(documents, isThis)) === 0 ? profileGone() : error;
  } finally {
    await db.delete(documents).where(and(isThis, isNull(documents.digest)));
  }
}

/** Its pages, its bytes and all that was inside it go too. */
export async function removeFile(
  db: Db,
  job: StoredJob,
  profileId: string,
  id: string,
): Promise<void> {
  const removed = await db
    .delete(documents)
    .where(and(addedTo(job, profileId), eq(documents.id, id)))
    .returning({id: documents.id});
  if (removed.length === 0) {
    throw notFound('document');
  }
}

/** Frees the room of uploads that a server died in the middle of. */
export async function dropCutUploads({db, clock}: Store): Promise<void> {
  const longAgo = new Date(clock.now().getTime() - HOUR_MS);
  await db
    .delete(documents)
    .where(and(IS_ADDED, isNull(documents.digest), lt(documents.changedAt, longAgo)));
}

/** A file that both profiles added to one job is kept once, and no limit applies. */
export async function moveAddedFiles(
  tx: Db,
  fromProfileId: string,
  toProfileId: string,
): Promise<void> {
  const theirs = alias(documents, 'theirs');
  const isMoving = eq(documents.ownerId, fromProfileId);
  const twin = tx
    .select({id: theirs.id})
    .from(theirs)
    .where(
      and(
        eq(theirs.ownerId, toProfileId),
        eq(theirs.jobId, documents.jobId),
        eq(theirs.digest, documents.digest),
      ),
    );
  await tx.delete(documents).where(and(isMoving, exists(twin)));
  await tx.update(documents).set({ownerId: toProfileId}).where(isMoving);
}
