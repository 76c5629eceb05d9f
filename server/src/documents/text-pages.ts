import type {TextPage} from '../facts/read-facts';

type PagedText = {id: string; name: string; pageCount: number | null; pages: string[]};

/** The pages that hold text, each with its source. Text without pages of its own cites none. */
export function toTextPages({id, name, pageCount, pages}: PagedText): TextPage[] {
  return pages
    .map((text, index) => ({
      source: {documentId: id, name, page: pageCount === null ? null : index + 1},
      text,
    }))
    .filter(({text}) => text !== '');
}
