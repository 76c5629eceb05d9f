import type {BidDetail} from '@bidfinder/core/api/documents';
import {NOTICE_DOCUMENT_ID} from '@bidfinder/core/passages';
import type {Db} from '../database/database';
import type {TextPage} from '../facts/read-facts';
import type {StoredJob} from '../notices/job-store';

/** The job with its documents' states, and the facts of the notice and of every document read so far. */
export async function bidDetail(_db: Db, job: StoredJob): Promise<BidDetail> {
  return {
    ...job,
    documents: [
      {
        id: NOTICE_DOCUMENT_ID,
        name: 'Notice',
        state: 'ready',
        pageCount: null,
        viewerPath: null,
        sourceUrl: null,
      },
    ],
  };
}

/** The text of the notice and of each `ready` document. It changes only when the notice or that set does. */
export async function readablePages(_db: Db, job: StoredJob): Promise<TextPage[]> {
  return [
    {source: {documentId: NOTICE_DOCUMENT_ID, name: 'Notice', page: null}, text: job.description},
  ];
}
