import type {FactSource} from '@bidfinder/core/api/facts';
import {REACH_BACK, sentenceEnd, sentenceStart} from '../text/sentences';

export type TextPage = {source: FactSource; text: string};

/** `text` is on one line. `lined` is the same but for the line breaks, so offsets suit both. */
export type Page = {source: FactSource; text: string; lined: string};

/** An anchor word, with the rest of its sentence on either side. */
export type Mention = {
  page: Page;
  start: number;
  end: number;
  word: string;
  before: string;
  after: string;
};

export type Quoted = {quote: string; source: FactSource};

const SHORTEST_QUOTE = 15;
export const LONGEST_QUOTE = 400;
const LONGEST_HEADING = 45;

// Some PDFs put control characters where spaces belong.
// eslint-disable-next-line no-control-regex
const UNTIDY_SPACE = /[\s\x00-\x1f]{2,}|[\x00-\x09\x0b-\x1f\xa0]/g;

export function toPage({source, text}: TextPage): Page {
  const lined = text.replace(UNTIDY_SPACE, space => (space.includes('\n') ? '\n' : ' '));
  return {source, lined, text: lined.replaceAll('\n', ' ')};
}

/**
 * What `read` makes of each place where `anchor`, a global pattern, occurs.
 * A common anchor can name a word that must stand `nearby`, which spares finding its sentence.
 */
export function readMentions<T>(
  pages: Page[],
  anchor: RegExp,
  read: (mention: Mention) => T | null,
  nearby?: RegExp,
): T[] {
  const readings: T[] = [];
  for (const page of pages) {
    const {text} = page;
    anchor.lastIndex = 0;
    for (let match; (match = anchor.exec(text));) {
      const {index: start, 0: word} = match;
      const end = start + word.length;
      if (nearby && !nearby.test(text.slice(Math.max(0, start - REACH_BACK), end + 60))) {
        continue;
      }
      const before = text.slice(sentenceStart(text, start), start);
      const after = text.slice(end, sentenceEnd(text, end));
      const reading = read({page, start, end, word, before, after});
      if (reading !== null) {
        readings.push(reading);
      }
    }
  }
  return readings;
}

export const sentenceOf = ({before, word, after}: Mention): string => before + word + after;

/** The text that follows a mention, whatever sentences it runs into. */
export const onward = ({page, end}: Mention, length: number): string =>
  page.text.slice(end, end + length);

export const backward = ({page, start}: Mention, length: number): string =>
  page.text.slice(Math.max(0, start - length), start);

/** What follows the last match of `pattern`, a global one; null when there is none. */
export function afterLast(text: string, pattern: RegExp): string | null {
  let end = -1;
  pattern.lastIndex = 0;
  while (pattern.test(text)) {
    end = pattern.lastIndex;
  }
  return end < 0 ? null : text.slice(end);
}

/** Headings and form boxes have no full stop, so they run into the sentence below them. */
function skipHeadings({lined}: Page, from: number, limit: number): number {
  let start = from;
  const lead = lined.slice(from, limit + 1);
  for (const {index} of lead.matchAll(/\n(?=[A-Z])/g)) {
    const lineStart = lead.lastIndexOf('\n', index - 1) + 1;
    if (index - lineStart <= LONGEST_HEADING) {
      start = from + index + 1;
    }
  }
  return start;
}

/** Likewise, a short line after the fact is where a form's next box begins. */
function skipBoxes({lined}: Page, last: number, to: number): number {
  const lineEnds = [...lined.slice(last, to).matchAll(/\n(?=[A-Z\d])/g)].map(
    ({index}) => last + index,
  );
  const isShort = (end: number): boolean =>
    end - lined.lastIndexOf('\n', end - 1) <= LONGEST_HEADING;
  return lineEnds.find(isShort) ?? to;
}

/**
 * The sentences round a mention, cut at words to fit a quote.
 * The offsets from `first` to `last` hold the fact, and are kept.
 */
export function quoteOf(mention: Mention, last = mention.end, first = mention.start): Quoted {
  const {page} = mention;
  const {text} = page;
  const keptFrom = Math.max(first, last - LONGEST_QUOTE);
  let from = skipHeadings(page, sentenceStart(text, keptFrom), keptFrom);
  let to = skipBoxes(page, last, Math.max(last, sentenceEnd(text, last - 1)));
  if (to - from > LONGEST_QUOTE) {
    const earliest = Math.max(from, last - LONGEST_QUOTE, keptFrom - 100);
    from =
      earliest === from ? from : Math.min(keptFrom, text.indexOf(' ', earliest) + 1 || keptFrom);
    to = Math.min(to, Math.max(last, text.lastIndexOf(' ', from + LONGEST_QUOTE)));
  }
  if (text.slice(from, to).trim().length < SHORTEST_QUOTE) {
    from = Math.max(0, from - 2 * SHORTEST_QUOTE);
    to += 2 * SHORTEST_QUOTE;
  }
  return {quote: text.slice(from, to).trim(), source: page.source};
}

/** A fragment too short to check is no evidence. */
export const isQuotable = ({quote}: Quoted): boolean => quote.length >= SHORTEST_QUOTE;
