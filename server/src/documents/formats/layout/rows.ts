import {TICKED, UNTICKED} from '../../../text/pages';
import {around, heightOf, middleY, overlapX, runsOf, widthOf, type Rect, type Word} from './shapes';

/** Words of one line with no wide gap between them. */
export type Phrase = Rect & {text: string; size: number; typed: boolean};

/** A printed line, from left to right. */
export type Row = {y: number; size: number; phrases: Phrase[]};

// All in ems.
const SAME_BASELINE = 0.2;
const SAME_LINE = 0.6;
const WORD_GAP = {unspaced: 0.14, spaced: 0.03};
const CELL_GAP = 1.3;

const BLANK = /^_{2,}$/;
const LIST_MARKER =
  /^(?:[^\p{L}\p{N}$]|o|[A-Z]?\d{0,2}(?:\.\d{1,2}){1,5}\.?|\(?(?:\d{1,2}|[a-zA-Z]|[ivx]{1,4})[.)])$/u;

export const isTick = (text: string): boolean => text === TICKED || text === UNTICKED;

const inOrder = (a: Word, b: Word): number =>
  a.left - b.left || a.top - b.top || a.right - b.right || (a.text < b.text ? -1 : 1);

const collide = (a: Word, b: Word): boolean =>
  overlapX(a, b) > Math.min(widthOf(a), widthOf(b)) * 0.4 &&
  !BLANK.test(a.text) &&
  !BLANK.test(b.text);

type Baseline = {y: number; size: number; words: Word[]; weight: number};

/** Raised, lowered and filled-in words join the nearest fuller line that has room for them. */
function linesOf(words: Word[]): Baseline[] {
  const baselines = runsOf(
    words.toSorted((a, b) => middleY(a) - middleY(b) || inOrder(a, b)),
    (word, [first]) => middleY(word) - middleY(first!) > heightOf(first!) * SAME_BASELINE,
  ).map(run => {
    const longest = run.reduce((a, b) => (b.text.length > a.text.length ? b : a));
    const weight = run.reduce((sum, {text, typed}) => sum + (typed ? 0.01 : text.length), 0);
    return {y: middleY(longest), size: heightOf(longest), words: run, weight};
  });
  const lines: Baseline[] = [];
  for (const each of baselines.sort((a, b) => b.weight - a.weight)) {
    const distance = ({y}: Baseline): number => Math.abs(y - each.y);
    const host = lines
      .filter(line => distance(line) <= Math.max(line.size, each.size) * SAME_LINE)
      .sort((a, b) => distance(a) - distance(b))
      .find(line => !each.words.some(word => line.words.some(other => collide(word, other))));
    if (host) {
      host.words = host.words.concat(each.words);
    } else {
      lines.push(each);
    }
  }
  return lines.sort((a, b) => a.y - b.y);
}

/** Drops a blank that is filled in, and the second printing by which some programs make bold. */
function visible(words: Word[]): Word[] {
  const blanks = words.filter(({text}) => BLANK.test(text));
  const fills = (word: Word, blank: Word): boolean =>
    !BLANK.test(word.text) && overlapX(word, blank) > widthOf(word) * 0.3;
  return words
    .sort(inOrder)
    .filter((word, index) => {
      const last = words[index - 1];
      const isReprint = last?.text === word.text && word.left - last.left < widthOf(word) * 0.3;
      return !isReprint && !(blanks.includes(word) && words.some(other => fills(other, word)));
    })
    .map(word => (blanks.some(blank => fills(word, blank)) ? {...word, typed: true} : word));
}

function phrasesOf(words: Word[], size: number): Phrase[] {
  const startsNew = (word: Word, run: Word[]): boolean => {
    const last = run.at(-1)!;
    const gap = (word.left - last.right) / size;
    if (word.text === '' || last.text === '') {
      return false;
    }
    if (isTick(word.text) || isTick(last.text)) {
      return isTick(word.text) ? !isTick(last.text) : gap > 3;
    }
    const followsMarker = run.length === 1 && gap < 4 && LIST_MARKER.test(last.text);
    return gap > CELL_GAP && !followsMarker;
  };
  return runsOf(words, startsNew).map(run => {
    let text = '';
    run.forEach((word, index) => {
      const last = run[index - 1];
      const least = heightOf(word) * WORD_GAP[word.spaced ? 'spaced' : 'unspaced'];
      const gap = last ? word.left - last.right : 0;
      const isApart = last && (word.typed || last.typed || gap > least || gap < -size / 2);
      text += isApart && word.text !== '' && text !== '' ? ` ${word.text}` : word.text;
    });
    return {...around(run), text, size, typed: run.some(({typed}) => typed)};
  });
}

/** Lines from top to bottom, whatever the order in which their words were drawn. */
export const rowsOf = (words: Word[]): Row[] =>
  linesOf(words)
    .map(({y, size, words: line}) => ({y, size, phrases: phrasesOf(visible(line), size)}))
    .filter(({phrases}) => phrases.some(({text}) => text !== ''));
