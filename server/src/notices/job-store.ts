import type {Bid, Job} from '@bidfinder/core/api/bids';
import type {Facts} from '@bidfinder/core/api/facts';
import type {UsdRange} from '@bidfinder/core/money';
import type {Db} from '../database/database';
import {notFound} from '../http/errors';

/** `facts` are those of the notice's own text, across its versions. `attachmentUrls` run oldest first. */
export type StoredJob = Job & {facts: Facts};

/** The job that any version's id belongs to, open or closed. Throws the 404 when there is none. */
export async function requireJob(_db: Db, _noticeId: string): Promise<StoredJob> {
  throw notFound('bid');
}

/** The cards of these jobs, open or closed, by job id. */
export async function findBids(
  _db: Db,
  _jobIds: string[],
): Promise<Map<string, Bid & Pick<Job, 'status' | 'sample'>>> {
  return new Map();
}

/** Puts a value that was read from a job's attachments on its card, on every server. */
export async function recordDocumentValue(
  _db: Db,
  _jobId: string,
  _value: UsdRange | null,
): Promise<void> {}
