/** The notice's own text is every job's first document. */
export const NOTICE_DOCUMENT_ID = 'notice';

/** Where a fact or an answer stands in a job's documents. */
export type Passage = {documentId: string; page: number | null; quote: string};

/** "Solicitation.pdf, page 4" */
export function describeSource({name, page}: {name: string; page: number | null}): string {
  return page === null ? name : `${name}, page ${page}`;
}
