import type {TextPage} from '../facts/read-facts';
import {textOfPage, type PageContent} from '../text/pages';

export type PagedText = {id: string; name: string; pageCount: number | null; pages: PageContent[]};

/** The pages that hold text, each with its source. Text without pages of its own cites none. */
export function toTextPages({id, name, pageCount, pages}: PagedText): TextPage[] {
  return pages
    .map((page, index) => ({
      source: {
        documentId: id,
        name,
        page: pageCount === null ? null : index + 1,
        ...(page.ocr && {byOcr: true}),
      },
      text: textOfPage(page),
    }))
    .filter(({text}) => text !== '');
}
