import type {BidDetail, BidDocument} from '@bidfinder/core/api/documents';
import {NOTICE_DOCUMENT_ID} from '@bidfinder/core/passages';
import type {Db} from '../database/database';
import type {TextPage} from '../facts/read-facts';
import {valueFields} from '../notices/card-value';
import {recordDocumentValue, type StoredJob} from '../notices/job-store';
import {listAttachments, storedPages, type Attachment} from './attachments';
import {jobFacts} from './job-facts';
import {inReadingOrder} from './roles';
import {toTextPages} from './text-pages';

const NOTICE: BidDocument = {
  id: NOTICE_DOCUMENT_ID,
  name: 'Notice',
  state: 'ready',
  pageCount: null,
  viewerPath: null,
  sourceUrl: null,
};

function toDocument(attachment: Attachment): BidDocument {
  const {id, name, state, pageCount, skippedPages, shownAs, url} = attachment;
  return {
    id,
    name,
    state: state === 'naming' ? 'reading' : state,
    pageCount,
    skippedPages,
    viewerPath: shownAs && `/viewer/?document=${id}`,
    sourceUrl: /^https?:\/\//i.test(url) ? url : null,
  };
}

/** The job with its documents' states, and the facts of the notice and of every document read so far. */
export async function bidDetail(db: Db, job: StoredJob, listed?: Attachment[]): Promise<BidDetail> {
  const attachments = listed ?? (await listAttachments(db, job));
  const facts = jobFacts(job, attachments);
  return {
    ...job,
    facts,
    ...valueFields(facts.value),
    documents: [NOTICE, ...inReadingOrder(attachments).map(toDocument)],
  };
}

/** Brings the job's card into line with its page. */
export async function updateCard(db: Db, job: StoredJob, detail: BidDetail): Promise<void> {
  if (job.valueLowUsd !== detail.valueLowUsd || job.valueHighUsd !== detail.valueHighUsd) {
    const {value} = detail.facts;
    const fromFile = value && value.source.documentId !== NOTICE_DOCUMENT_ID;
    await recordDocumentValue(db, job.jobId, fromFile ? value : null);
  }
}

/** The text of the notice and of each `ready` document. It changes only when the notice or that set does. */
export async function readablePages(db: Db, job: StoredJob): Promise<TextPage[]> {
  const pages: TextPage[] = [
    {source: {documentId: NOTICE.id, name: NOTICE.name, page: null}, text: job.description},
  ];
  const ready = (await listAttachments(db, job)).filter(({state}) => state === 'ready');
  for (const attachment of inReadingOrder(ready)) {
    const stored = await storedPages(db, attachment.id);
    pages.push(...toTextPages({...attachment, pages: stored ?? []}));
  }
  return pages;
}
