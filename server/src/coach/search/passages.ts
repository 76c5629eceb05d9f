import type {FactSource} from '@bidfinder/core/api/facts';
import type {TextPage} from '../../facts/read-facts';
import {oneLine} from '../wording';

/** A few sentences of a document, unchanged but for white space, under the heading that they stand below. */
export type Passage = {source: FactSource; heading: string; quote: string};

const LONGEST_PASSAGE = 400;
const SHORTEST_PASSAGE = 120;
const LONGEST_HEADING = 70;

const ITEM_NUMBER = String.raw`(?:\d{1,2}(?:\.\d{1,2})+\.?|\d{1,2}[a-z]?\.|\(?[a-zA-Z\d]{1,2}\)|[a-zA-Z]\.|•)\s`;
const STARTS_ITEM = new RegExp(`^${ITEM_NUMBER}`);
/** A blank line, a numbered item, or a line in capitals. */
const BLOCK_BREAK = new RegExp(
  String.raw`\n(?=[ \t]*(?:\n|${ITEM_NUMBER})|[A-Z][A-Z &/-]{5,60}:?\n)`,
);
const SENTENCE_BREAK = /(?<=[a-z)]{2}[.?!]|[A-Z\d]{3}\.) (?=[A-Z])/;
const PIECE = new RegExp(
  String.raw`\S.{0,${LONGEST_PASSAGE - 1}}(?= |$)|\S{${LONGEST_PASSAGE}}`,
  'g',
);

function headingOf(block: string): string | null {
  const line = oneLine(block.split('\n', 1)[0]!);
  const words = line.replace(STARTS_ITEM, '');
  const isTitle = /^[A-Z]/.test(words) && !/\b[a-z]{5}|[.,]$/.test(words);
  return line.length <= LONGEST_HEADING && isTitle && (words !== line || !/[a-z]/.test(line))
    ? words
    : null;
}

export function splitIntoPassages(pages: TextPage[]): Passage[] {
  const passages: Passage[] = [];
  let heading = '';
  for (const {source, text} of pages) {
    if (passages.at(-1)?.source.documentId !== source.documentId) {
      heading = '';
    }
    let open: Passage | undefined;
    for (const block of text.split(BLOCK_BREAK).map(part => part.trim())) {
      const title = headingOf(block);
      heading = title ?? heading;
      if (open && open.quote.length >= (title ? LONGEST_HEADING : SHORTEST_PASSAGE)) {
        open = undefined;
      }
      const pieces = oneLine(block)
        .split(SENTENCE_BREAK)
        .flatMap(sentence =>
          sentence.length > LONGEST_PASSAGE ? sentence.match(PIECE)! : sentence || [],
        );
      for (const piece of pieces) {
        if (open && open.quote.length + piece.length < LONGEST_PASSAGE) {
          open.quote += ` ${piece}`;
        } else {
          open = {source, heading, quote: piece};
          passages.push(open);
        }
      }
    }
  }
  return passages;
}
