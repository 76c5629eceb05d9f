import {splitAtSpans, type Span} from '@bidfinder/core/documents/passages';
import {textUnder} from './view';

/** One page of text, or one sheet of a workbook. */
export type Sheet = {
  element: HTMLElement;
  text: string;
  /** Replaces the marks, and gives the elements of each span. */
  mark(className: string, spans: Span[]): HTMLElement[][];
  /** How far through its text the line at this height of the window is, from 0 to 1. */
  shareAt(y: number): number;
  heightOf(share: number): number;
};

/** An element that holds a stretch of the sheet's text. */
type Holder = Span & {element: HTMLElement};

/** A line break in the middle of a sentence, left by a page that was wider than the screen. */
const WRAPPED_LINE = /([a-z,;]) ?\n(?=[a-z]{2})/g;

/** A cell longer than this is given room, or it would wrap at every word. */
const WORDY_CELL = 30;

const create = <Tag extends keyof HTMLElementTagNameMap>(tag: Tag, textContent = '') =>
  Object.assign(document.createElement(tag), {textContent});

/** Each line is a row, with tabs between its cells. A row of one cell, such as a title, takes every column. */
function drawTable(section: HTMLElement, name: string, text: string): Holder[] {
  const rows = text.split('\n').map(line => line.split('\t'));
  const columns = rows.reduce((most, cells) => Math.max(most, cells.length), 0);
  const table = section.appendChild(create('table'));
  section.className = 'workbook';
  const body = table.createTBody();
  table.createCaption().dataset.name = name;
  table.setAttribute('aria-label', name);
  let start = 0;
  return rows.flatMap(cells => {
    const row = body.appendChild(create('tr'));
    return cells.map(words => {
      const element = row.appendChild(create('td', words));
      element.colSpan = cells.length === 1 ? columns : 1;
      element.classList.toggle('wordy', words.length > WORDY_CELL);
      start += words.length + 1;
      return {element, start: start - words.length - 1, end: start - 1};
    });
  });
}

export function createSheet(stored: string, sheetName: string | null): Sheet {
  const text = sheetName === null ? stored.replace(WRAPPED_LINE, '$1 ') : stored;
  const element = create('section', sheetName === null ? text : '');
  const holders =
    sheetName === null
      ? [{element, start: 0, end: text.length}]
      : drawTable(element, sheetName, text);

  /** The top of each character in the window. White space may have no box, so the next word stands for it. */
  function measure(): {length: number; topOf(offset: number): number} {
    const {text: shown, rangesOf} = textUnder(element);
    function topOf(offset: number): number {
      const start = offset + Math.max(shown.slice(offset, offset + 200).search(/\S/), 0);
      return (rangesOf({start, end: start + 1})[0] ?? element).getBoundingClientRect().top;
    }
    return {length: shown.length, topOf};
  }

  return {
    element,
    text,
    mark(className, spans) {
      const marks = spans.map((): HTMLElement[] => []);
      for (const {element: holder, start, end} of holders) {
        const here = spans.filter(span => span.start < end && span.end > start);
        if (here.length > 0 || holder.childElementCount > 0) {
          const clipped = here.map(span => ({
            start: Math.max(span.start - start, 0),
            end: Math.min(span.end, end) - start,
          }));
          const pieces = splitAtSpans(text.slice(start, end), clipped).map(piece => {
            if (piece.mark === null) {
              return piece.text;
            }
            const mark = Object.assign(create('mark', piece.text), {className});
            marks[spans.indexOf(here[piece.mark]!)]!.push(mark);
            return mark;
          });
          holder.replaceChildren(...pieces);
        }
      }
      return marks;
    },
    shareAt(y) {
      const {length, topOf} = measure();
      let [low, high] = [0, length - 1];
      while (low < high) {
        const middle = Math.floor((low + high) / 2);
        [low, high] = topOf(middle) < y - 1 ? [middle + 1, high] : [low, middle];
      }
      return low / Math.max(length, 1);
    },
    heightOf(share) {
      const {length, topOf} = measure();
      return share === 0 ? element.getBoundingClientRect().top : topOf(Math.round(share * length));
    },
  };
}
