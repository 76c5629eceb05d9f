import {hash} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import type {BidDetail, BidDocument} from '@bidfinder/core/api/documents';
import {NOTICE_DOCUMENT_ID} from '@bidfinder/core/documents/passages';
import type {Db} from '../database/database';
import {findingFields, type Findings} from '../facts/findings';
import type {TextPage} from '../facts/read-facts';
import {beyondTheNotice, cardFields, documentValueOf} from '../jobs/card-value';
import {recordDocumentValue, type StoredJob} from '../jobs/job-store';
import {recordScope} from '../jobs/scope';
import {listAttachments, type Attachment, type ViewerId} from './attachments';
import {jobFacts} from './job-facts';
import {storedPages} from './page-store';
import {inReadingOrder} from './roles';
import {toTextPages} from './text-pages';
import type {ViewerLinks} from './viewer/links';

const NOTICE: BidDocument = {
  id: NOTICE_DOCUMENT_ID,
  name: 'Notice',
  state: 'ready',
  pageCount: null,
  viewerPath: null,
  sourceUrl: null,
};

export function toDocument(attachment: Attachment, links: ViewerLinks): BidDocument {
  const {id, name, state, pageCount, skippedPages, shownAs, url, origin, parentId, ownerId} =
    attachment;
  return {
    id,
    name,
    state: state === 'naming' || attachment.ocrPages ? 'reading' : state,
    pageCount,
    skippedPages,
    viewerPath: shownAs && links.pathTo(id),
    sourceUrl: url && /^https?:\/\//i.test(url) ? url : null,
    origin,
    parentId,
    own: ownerId !== null,
  };
}

function inListOrder(files: Attachment[], parentId: string | null = null): Attachment[] {
  const level = inReadingOrder(files.filter(file => file.parentId === parentId));
  return level.flatMap(file => [
    file,
    // A file in a ZIP is opened in a browser by its ZIP's link.
    ...inListOrder(files, file.id).map(inside => ({...inside, url: file.url})),
  ]);
}

/** The job with its documents' states, and the facts of the notice and of every document read so far. */
export function bidDetail(
  job: StoredJob,
  attachments: Attachment[],
  links: ViewerLinks,
): BidDetail {
  const facts = jobFacts(job, attachments);
  return {
    ...job,
    ...findingFields(facts),
    ...cardFields(facts, job.setAside),
    documents: [NOTICE, ...inListOrder(attachments).map(file => toDocument(file, links))],
  };
}

/** Brings the job's card into line with its page. A contractor's own files never reach it. */
export async function updateCard(db: Db, job: StoredJob, files: Attachment[]): Promise<void> {
  const valueOf = (found: Findings) => documentValueOf(cardFields(found, job.setAside));
  const publicFiles = files.filter(({ownerId}) => ownerId === null);
  const value = valueOf(jobFacts(job, publicFiles));
  const scope = [...new Set(publicFiles.flatMap(({facts}) => facts?.work?.quote ?? []))].join(' ');
  if (scope) {
    await recordScope(db, job, scope);
  }
  if (!isDeepStrictEqual(value, documentValueOf(job))) {
    await recordDocumentValue(db, job.jobId, beyondTheNotice(value, valueOf(job.facts)));
  }
}

/** Changes whenever `readablePages` would, so what is made from those can be kept under it. Viewers with no files of their own share one. */
export async function versionOfPages(db: Db, job: StoredJob, viewerId: ViewerId): Promise<string> {
  const ready = (await listAttachments(db, job, viewerId)).filter(({state}) => state === 'ready');
  return hash(
    'sha1',
    JSON.stringify([
      job.description,
      ready.map(({id, name, role, readerVersion, ocrPages}) => [
        id,
        name,
        role,
        readerVersion,
        ocrPages,
      ]),
    ]),
  );
}

/** The text of the notice and of each `ready` document that the viewer may see. */
export async function readablePages(
  db: Db,
  job: StoredJob,
  viewerId: ViewerId,
): Promise<TextPage[]> {
  const pages: TextPage[] = [
    {source: {documentId: NOTICE.id, name: NOTICE.name, page: null}, text: job.description},
  ];
  const ready = (await listAttachments(db, job, viewerId)).filter(({state}) => state === 'ready');
  for (const attachment of inReadingOrder(ready)) {
    const stored = await storedPages(db, attachment.id);
    pages.push(...toTextPages({...attachment, pages: stored}));
  }
  return pages;
}
