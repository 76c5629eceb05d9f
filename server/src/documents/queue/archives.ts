import {basename} from 'node:path/posix';
import {and, eq, isNull, ne} from 'drizzle-orm';
import type {StoredJob} from '../../jobs/job-store';
import type {Needs} from '../../needs';
import {roomLeft} from '../added/allowance';
import {writeParts} from '../added/parts';
import {documentIdOf, type Attachment} from '../attachments';
import {tidyName} from '../file-name';
import type {Entry} from '../formats/reading';
import {READER_VERSION} from '../limits';
import {documents} from '../tables';
import {Unreadable} from '../unreadable';
import type {DocumentTools} from './file-reader';
import {advance} from './progress';

type Opened = {job: StoredJob; archive: Attachment; entries: Entry[]};

const MOST_FILES_INSIDE_A_JOB = 500;

async function fits(
  {db}: Needs<'db'>,
  {limits}: DocumentTools,
  {job, archive: {id, ownerId, readerVersion}, entries}: Opened,
): Promise<boolean> {
  const listed = await db.$count(
    documents,
    and(
      eq(documents.jobId, job.jobId),
      ne(documents.parentId, id),
      ownerId === null ? isNull(documents.ownerId) : eq(documents.ownerId, ownerId),
    ),
  );
  const size = entries.reduce((sum, {bytes}) => sum + (bytes?.length ?? 0), 0);
  const needsRoom = ownerId !== null && readerVersion === 0;
  const room = needsRoom ? Object.values(await roomLeft(db, limits, ownerId)) : [];
  return listed + entries.length <= MOST_FILES_INSIDE_A_JOB && room.every(bytes => size <= bytes);
}

/** Makes each file of a ZIP a document under it, and puts them up for choosing once their bytes are kept. */
export async function listEntries(
  services: Needs<'db' | 'clock'>,
  tools: DocumentTools,
  opened: Opened,
): Promise<void> {
  const {db, clock} = services;
  const {job, archive, entries} = opened;
  if (!(await fits(services, tools, opened))) {
    throw new Unreadable('oversized');
  }
  const ids = entries.map(({name}) => documentIdOf(archive.id, name));
  for (const [index, {name, bytes, state}] of entries.entries()) {
    const id = ids[index]!;
    await db
      .insert(documents)
      .values({
        id,
        jobId: job.jobId,
        noticeId: job.noticeId,
        origin: 'inside',
        parentId: archive.id,
        ownerId: archive.ownerId,
        name: tidyName(basename(name)) ?? 'Unnamed file',
        size: bytes?.length,
        state: state ?? 'unread',
        isPassedOver: true,
        readerVersion: state ? READER_VERSION : 0,
        ahead: archive.ahead,
        changedAt: clock.now(),
      })
      .onConflictDoNothing();
    if (bytes) {
      await (archive.ownerId === null ? tools.cache.keep(id, bytes) : writeParts(db, id, [bytes]));
    }
  }
  await advance(services, ids, ['unread'], {state: 'naming'});
}
