import {hash} from 'node:crypto';
import type {BidDetail, BidDocument} from '@bidfinder/core/api/documents';
import type {Facts} from '@bidfinder/core/api/facts';
import {NOTICE_DOCUMENT_ID} from '@bidfinder/core/documents/passages';
import type {Db} from '../database/database';
import type {TextPage} from '../facts/read-facts';
import {valueFields} from '../jobs/card-value';
import {recordDocumentValue, type StoredJob} from '../jobs/job-store';
import {listAttachments, type Attachment} from './attachments';
import {jobFacts} from './job-facts';
import {storedPages} from './page-store';
import {inReadingOrder} from './roles';
import {toTextPages} from './text-pages';
import type {ViewerLinks} from './viewer/links';

export type Shelf = {db: Db; links: ViewerLinks};

const NOTICE: BidDocument = {
  id: NOTICE_DOCUMENT_ID,
  name: 'Notice',
  state: 'ready',
  pageCount: null,
  viewerPath: null,
  sourceUrl: null,
};

function toDocument(attachment: Attachment, links: ViewerLinks): BidDocument {
  const {id, name, state, pageCount, skippedPages, shownAs, url} = attachment;
  return {
    id,
    name,
    state: state === 'naming' ? 'reading' : state,
    pageCount,
    skippedPages,
    viewerPath: shownAs && links.pathTo(id),
    sourceUrl: url && /^https?:\/\//i.test(url) ? url : null,
  };
}

/** The job with its documents' states, and the facts of the notice and of every document read so far. */
export async function bidDetail(
  {db, links}: Shelf,
  job: StoredJob,
  listed?: Attachment[],
): Promise<BidDetail> {
  const attachments = listed ?? (await listAttachments(db, job));
  const facts = jobFacts(job, attachments);
  return {
    ...job,
    facts,
    ...valueFields(facts.value),
    documents: [NOTICE, ...inReadingOrder(attachments).map(file => toDocument(file, links))],
  };
}

/** Brings the job's card into line with its page. */
export async function updateCard(db: Db, job: StoredJob, {value}: Facts): Promise<void> {
  const {valueLowUsd, valueHighUsd} = valueFields(value);
  if (job.valueLowUsd !== valueLowUsd || job.valueHighUsd !== valueHighUsd) {
    const fromFile = value && value.source.documentId !== NOTICE_DOCUMENT_ID;
    await recordDocumentValue(db, job.jobId, fromFile ? value : null);
  }
}

/** Changes whenever `readablePages` would, so what is made from those can be kept under it. */
export async function versionOfPages(db: Db, job: StoredJob): Promise<string> {
  const ready = (await listAttachments(db, job)).filter(({state}) => state === 'ready');
  return hash(
    'sha1',
    JSON.stringify([
      job.description,
      ready.map(({id, name, readerVersion}) => [id, name, readerVersion]),
    ]),
  );
}

/** The text of the notice and of each `ready` document. */
export async function readablePages(db: Db, job: StoredJob): Promise<TextPage[]> {
  const pages: TextPage[] = [
    {source: {documentId: NOTICE.id, name: NOTICE.name, page: null}, text: job.description},
  ];
  const ready = (await listAttachments(db, job)).filter(({state}) => state === 'ready');
  for (const attachment of inReadingOrder(ready)) {
    const stored = await storedPages(db, attachment.id);
    pages.push(...toTextPages({...attachment, pages: stored}));
  }
  return pages;
}
