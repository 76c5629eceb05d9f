import {findPassage} from '@bidfinder/core/documents/passages';

/** Where something stands on its page, in points from the top left. */
export type Box = {x: number; y: number; width: number; height: number};

/**
 * An empty line ends a paragraph or a form's block, and tabs part the cells of a table's row.
 * `box` is left out where the format has no layout, as in a text file.
 */
export type Line = {text: string; box?: Box};

/** A filled field, as the first reader stored it. Today's puts the value in its line. */
export type Field = {label: string; value: string | boolean; box?: Box};

export type PageContent = {
  /** In reading order. */
  lines: Line[];
  fields: Field[];
  /** Running headers and footers, which are no part of the text. */
  margins?: string[];
  /** The words were recognised in a picture, so some may be wrong. */
  ocr?: true;
  /** The name of the workbook's sheet that this page is. */
  sheet?: string;
  /** Some of its words could not be decoded, and UNREADABLE stands in their place. */
  garbled?: true;
};

export const TICKED = '☒';
export const UNTICKED = '☐';
export const UNREADABLE = '[unreadable text]';

export const pageOfText = (text: string): PageContent => ({
  lines: text.split('\n').map(line => ({text: line})),
  fields: [],
});

export function textOfPage({lines, fields}: PageContent): string {
  const filled = fields.map(({label, value}) => (label ? `${label}: ${value}` : value));
  return [...lines.map(({text}) => text), ...filled].join('\n').trim();
}

/** Where a quote stands on its page. Within a line the place is estimated, and a table's row is given whole. */
export function boxesOfQuote({lines}: PageContent, quote: string): Box[] {
  const span = findPassage(lines.map(({text}) => text).join('\n'), quote);
  let next = 0;
  return lines.flatMap(({text, box}) => {
    const start = next;
    next += text.length + 1;
    if (!span || !box || span.end <= start || span.start >= start + text.length) {
      return [];
    }
    if (text.includes('\t') || box.height > box.width) {
      return [box];
    }
    const from = Math.max(0, span.start - start) / text.length;
    const to = Math.min(text.length, span.end - start) / text.length;
    return [{...box, x: box.x + from * box.width, width: (to - from) * box.width}];
  });
}
