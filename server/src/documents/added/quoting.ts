import {NOTICE_DOCUMENT_ID} from '@bidfinder/core/documents/passages';
import {eq} from 'drizzle-orm';
import type {Db} from '../../database/database';
import {documents} from '../tables';

type Drawn = {
  profileId: string;
  jobId: string;
  quotedIds: string[];
  /** Whether the writer could have used any file without naming it, as a model can. */
  sawEverything: boolean;
};

/** Whether words about a job may hold some of a private file. A quoted file that is gone is taken to have been one. */
export async function mayQuotePrivateFile(
  db: Db,
  {profileId, jobId, quotedIds, sawEverything}: Drawn,
): Promise<boolean> {
  const files = await db
    .select({id: documents.id, ownerId: documents.ownerId})
    .from(documents)
    .where(eq(documents.jobId, jobId));
  const isPublic = (id: string): boolean =>
    id === NOTICE_DOCUMENT_ID || files.some(file => file.id === id && file.ownerId === null);
  return (
    !quotedIds.every(isPublic) ||
    (sawEverything && files.some(({ownerId}) => ownerId === profileId))
  );
}
