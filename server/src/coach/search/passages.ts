import type {FactSource} from '@bidfinder/core/api/facts';
import type {TextPage} from '../../facts/read-facts';
import {splitSentences} from '../../text/sentences';

/** A sentence, a list item or a row of a table. It runs from `start` to `end` of its package's text. */
type Sentence = {
  source: FactSource;
  words: string;
  start: number;
  end: number;
  /** The positions of the headings that it stands below, the nearest last. One section's sentences share the array. */
  headings: number[];
};

/** A job's sentences, and all of them in lower case as one `text`. */
export type Package = {
  sentences: Sentence[];
  text: string;
  /** Where words start, by their first character's code. An index of whole words costs more to build than it saves. */
  wordStarts: number[][];
};

/** Sentences in a row on one page, by position. */
export type Span = {first: number; last: number};

/** A few sentences of a document, unchanged but for white space. */
export type Passage = {source: FactSource; heading: string; quote: string};

const LONGEST_PASSAGE = 450;
const LONGEST_HEADING = 70;
/** Headings are missed now and then, so one is not trusted far below itself. */
const HEADING_REACH = 2500;

const ITEM_NUMBER = String.raw`(?:\d{1,2}(?:\.\d{1,2})+\.?|\d{1,2}[a-z]?\.|\(?[a-zA-Z\d]{1,2}\)|[a-zA-Z]\.|•)\s`;
const CLAUSE_NUMBER = String.raw`\d{0,2}52\.2\d\d-\d+,? [A-Z]`;
const STARTS_ITEM = new RegExp(`^${ITEM_NUMBER}`);
const TITLE = String.raw`[A-Z][a-z]{2,20}(?: (?:[A-Z][\w:-]{0,20}|and|of|for|to|[&–-])){0,9}:?`;
const IS_TITLE = new RegExp(`^${TITLE}$`);
/** A blank line, a numbered item or clause, a line in capitals, or a title after a full stop. */
const BLOCK_BREAK = new RegExp(
  String.raw`\n\s*\n|\n(?=[ \t]{0,20}(?:${ITEM_NUMBER}(?![a-z])|${CLAUSE_NUMBER})|[A-Z][A-Z &/-]{4,60}(?::?\n|[:(.])|(?<=\.\n)${TITLE}\n)`,
);
const PIECE = /\S.{0,199}(?= |$)|\S{200}/gu;

const squeeze = (text: string): string => text.replace(/\s{2,}|[^\S ]/g, ' ').trim();

function isHeading(line: string, next: string): boolean {
  const words = line.replace(STARTS_ITEM, '').trim();
  const isTitle = /^[A-Z]/.test(words) && !/\b[a-z]{5}|,$|\.{3}|:.*\d|\$/.test(words);
  return (
    isTitle &&
    !/^[a-z]/.test(next) &&
    (words !== line || !/[a-z]/.test(line) || IS_TITLE.test(line))
  );
}

function sentencesOf(block: string): {words: string; opensSection?: boolean}[] {
  const line = block.split('\n', 1)[0]!.trim();
  const rest = block.slice(line.length).trim();
  const hasHeading = line.length <= LONGEST_HEADING && isHeading(line, rest);
  const body = splitSentences(squeeze(hasHeading ? rest : block))
    .flatMap(words => (words.length > LONGEST_PASSAGE ? words.match(PIECE)! : words || []))
    .map(words => ({words}));
  return hasHeading ? [{words: squeeze(line), opensSection: true}, ...body] : body;
}

const numberOf = (heading: string): string => /^\d+(\.[1-9]\d*)*/.exec(heading)?.[0] ?? '';

/** "5.1 Submission" is under "5. Past performance". */
const isUnder = (words: string, heading: Sentence): boolean =>
  numberOf(words).startsWith(`${numberOf(heading.words)}.`);

const IN_A_WORD = Array.from({length: 128}, (_none, code) =>
  /[a-z\d]/.test(String.fromCharCode(code)),
);

function findWordStarts(text: string): number[][] {
  const starts = IN_A_WORD.map((): number[] => []);
  let inWord = false;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    const isLetter = code < IN_A_WORD.length && IN_A_WORD[code]!;
    if (isLetter && !inWord) {
      starts[code]!.push(at);
    }
    inWord = isLetter;
  }
  return starts;
}

export function toPackage(pages: TextPage[]): Package {
  const sentences: Sentence[] = [];
  let headings: number[] = [];
  let [start, reach] = [0, 0];
  for (const {source, text: page} of pages) {
    if (source.documentId !== sentences.at(-1)?.source.documentId) {
      headings = [];
    }
    for (const {words, opensSection} of page
      .split(BLOCK_BREAK)
      .flatMap(block => sentencesOf(block.trim()))) {
      if (opensSection) {
        headings = [...headings.filter(at => isUnder(words, sentences[at]!)), sentences.length];
        reach = start + HEADING_REACH;
      } else if (start > reach && headings.length > 0) {
        headings = [];
      }
      sentences.push({source, words, start, end: start + words.length, headings});
      start += words.length + 1;
    }
  }
  const whole = sentences.map(({words}) => words).join('\n');
  // "İ" is the one letter that grows in lower case, which would shift every position after it.
  const text = whole.replaceAll('İ', 'i').toLowerCase();
  return {sentences, text, wordStarts: findWordStarts(text)};
}

/** As much as can be quoted from the sentence at `at` on, and then from before it, without leaving its section. */
export function spanFrom({sentences}: Package, at: number): Span {
  const {source, headings} = sentences[at]!;
  const fits = (first: number, last: number): boolean =>
    [sentences[first], sentences[last]].every(
      edge => edge?.source === source && edge.headings === headings,
    ) && sentences[last]!.end - sentences[first]!.start <= LONGEST_PASSAGE;
  const span = {first: at, last: at};
  while (fits(span.first, span.last + 1)) {
    span.last += 1;
  }
  while (span.first > 0 && fits(span.first - 1, span.last)) {
    span.first -= 1;
  }
  return span;
}

export function passageAt({sentences}: Package, {first, last}: Span): Passage {
  const {source, headings} = sentences[first]!;
  return {
    source,
    heading: sentences[headings.at(-1) ?? -1]?.words ?? '',
    quote: sentences
      .slice(first, last + 1)
      .map(({words}) => words)
      .join(' '),
  };
}
