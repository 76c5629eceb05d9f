import {eq} from 'drizzle-orm';
import type {Db} from '../database/database';
import type {PageContent} from '../text/pages';
import {documentPages} from './tables';

const PAGES_PER_STATEMENT = 200;

/** Empty unless the document is `ready`. */
export async function storedPages(db: Db, documentId: string): Promise<PageContent[]> {
  const rows = await db
    .select({content: documentPages.content})
    .from(documentPages)
    .where(eq(documentPages.documentId, documentId))
    .orderBy(documentPages.number);
  return rows.map(({content}) => JSON.parse(content));
}

export async function replacePages(
  tx: Db,
  documentId: string,
  pages: PageContent[],
): Promise<void> {
  const rows = pages.map((page, index) => ({
    documentId,
    number: index + 1,
    content: JSON.stringify(page),
  }));
  await tx.delete(documentPages).where(eq(documentPages.documentId, documentId));
  while (rows.length > 0) {
    await tx.insert(documentPages).values(rows.splice(0, PAGES_PER_STATEMENT));
  }
}
