import {setImmediate as letRequestsIn} from 'node:timers/promises';
import {and, between, eq, gt, sql} from 'drizzle-orm';
import {builtOnce} from '../database/built-once';
import type {Db} from '../database/database';
import type {PageContent} from '../text/pages';
import {documentPages} from './tables';

// The embedded database runs one statement at a time, so pages move in small ones.
const PAGES_PER_READ = 25;
const LENGTH_PER_WRITE = 100_000;

const runOfPages = builtOnce(db =>
  db
    .select({content: documentPages.content})
    .from(documentPages)
    .where(
      and(
        eq(documentPages.documentId, sql.placeholder('documentId')),
        between(documentPages.number, sql.placeholder('first'), sql.placeholder('last')),
      ),
    )
    .orderBy(documentPages.number),
);

async function readPages<Page>(
  db: Db,
  documentId: string,
  decode: (json: string) => Page,
): Promise<Page[]> {
  const pages: Page[] = [];
  for (let first = 1; ; first += PAGES_PER_READ) {
    const last = first + PAGES_PER_READ - 1;
    const rows = await runOfPages(db).execute({documentId, first, last});
    pages.push(...rows.map(({content}) => decode(content)));
    await letRequestsIn();
    if (rows.length < PAGES_PER_READ) {
      return pages;
    }
  }
}

/** Whole once the document is `ready`. */
export const storedPages = (db: Db, documentId: string): Promise<PageContent[]> =>
  readPages(db, documentId, JSON.parse);

/** The same, each as its JSON, for handing to another process or thread. */
export const storedPageJson = (db: Db, documentId: string): Promise<string[]> =>
  readPages(db, documentId, String);

export async function storedPage(
  db: Db,
  documentId: string,
  number: number,
): Promise<PageContent | null> {
  const [row] = await runOfPages(db).execute({documentId, first: number, last: number});
  return row ? JSON.parse(row.content) : null;
}

/**
 * Writes over an older reading page by page, so that the document is never without its text. There is no
 * transaction, which on the embedded database would hold up every other query: change the document's row afterwards.
 */
export async function replacePages(
  db: Db,
  documentId: string,
  pages: string[],
  stored: string[] = [],
): Promise<void> {
  const changed = [...pages.entries()].filter(([index, content]) => content !== stored[index]);
  let rows: (typeof documentPages.$inferInsert)[] = [];
  let length = 0;
  for (const [index, content] of changed) {
    rows.push({documentId, number: index + 1, content});
    length += content.length;
    if (length >= LENGTH_PER_WRITE || index === changed.at(-1)![0]) {
      await db
        .insert(documentPages)
        .values(rows)
        .onConflictDoUpdate({
          target: [documentPages.documentId, documentPages.number],
          set: {content: sql`excluded.content`},
        });
      await letRequestsIn();
      [rows, length] = [[], 0];
    }
  }
  await db
    .delete(documentPages)
    .where(and(eq(documentPages.documentId, documentId), gt(documentPages.number, pages.length)));
}
