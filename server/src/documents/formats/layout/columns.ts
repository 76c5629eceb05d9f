import type {Phrase, Row} from './rows';
import {around, overlapX, widthOf, type Rect} from './shapes';

/** A line of the page's text. Null stands between paragraphs. */
export type Passage = (Rect & {text: string}) | null;

const FEWEST_COLUMN_LINES = 4;
const FEWEST_COLUMN_WORDS = 4;
/** In ems, from one baseline to the next. */
const PITCH = {closest: 1.15, widestUsual: 1.5, widestInSentence: 2.6};

const endsSentence = (text: string): boolean => /[.:;!?]["”)]?$/.test(text);
const startsLow = (text: string): boolean => /^\p{Ll}(?![.)])/u.test(text);

/** Wrapped lines as one. */
export const joined = (parts: (Rect & {text: string})[]): Rect & {text: string} => ({
  ...around(parts),
  text: parts
    .map(({text}) => text)
    .join('\n')
    .replace(/(?<=\w-)\n/g, '')
    .replaceAll('\n', ' '),
});

/** Lines of running text fill their column, and their sentences run on from one to the next. */
function isRunningText(rows: Row[]): boolean {
  const lines = rows.map(({phrases}) => phrases[0]!);
  const width = widthOf(around(lines));
  const full = lines.filter(
    line => widthOf(line) > width * 0.7 && line.text.split(' ').length >= FEWEST_COLUMN_WORDS,
  );
  const runningOn = lines.filter(
    (line, index) => index > 0 && startsLow(line.text) && !endsSentence(lines[index - 1]!.text),
  );
  return (
    lines.length >= FEWEST_COLUMN_LINES &&
    full.length >= lines.length * 0.5 &&
    runningOn.length >= lines.length * 0.3
  );
}

const sideOf = (rows: Row[], isOnSide: (phrase: Phrase) => boolean): Row[] =>
  rows
    .map(row => ({...row, phrases: row.phrases.filter(isOnSide)}))
    .filter(({phrases}) => phrases.length > 0);

/** The rows from `start` on that stand in columns of running text, as the first column and the rest. */
function columnsAt(rows: Row[], start: number): {end: number; sides: Row[][]} | null {
  const pair = rows.slice(start, start + 3).find(({phrases}) => phrases.length > 1)?.phrases;
  if (!pair) {
    return null;
  }
  let gutter = pair[1]!.left;
  let leftEdge = -Infinity;
  let end = start;
  for (; end < rows.length; end++) {
    const {phrases, size} = rows[end]!;
    const middle = gutter - 3 * size;
    const left = phrases.filter(phrase => phrase.left < middle);
    const nextGutter = Math.min(gutter, phrases[left.length]?.left ?? Infinity);
    const nextEdge = Math.max(leftEdge, left.at(-1)?.right ?? -Infinity);
    if (nextGutter - nextEdge < size * 0.6) {
      break;
    }
    [gutter, leftEdge] = [nextGutter, nextEdge];
  }
  const block = rows.slice(start, end);
  const sides = [
    sideOf(block, ({left}) => left < gutter),
    sideOf(block, ({left}) => left >= gutter),
  ];
  return sides.every(isRunningText) ? {end, sides} : null;
}

/** Adds a row to the cells of the one above, if it holds the rest of their wrapped text. */
function wrapInto(cells: Phrase[], row: Row): Phrase[] | null {
  const places = row.phrases.map(phrase => {
    const under = cells.filter(cell => overlapX(cell, phrase) > 0);
    return under.length === 1 && Math.abs(under[0]!.left - phrase.left) < row.size
      ? cells.indexOf(under[0]!)
      : -1;
  });
  const [first] = row.phrases;
  const continues =
    cells.length > 1 &&
    !places.includes(-1) &&
    (places[0]! > 0 || startsLow(first!.text)) &&
    row.phrases.every(({text, typed}) => !typed && /\p{L}{2}/u.test(text));
  if (!continues) {
    return null;
  }
  return cells.map((cell, index) => {
    const rest = row.phrases[places.indexOf(index)];
    return rest ? {...cell, ...joined([cell, rest])} : cell;
  });
}

function lineOf(phrases: Phrase[]): Passage {
  const text = phrases.reduce((line, phrase, index) => {
    const inSentence = phrase.typed || phrases[index - 1]?.typed;
    return index === 0 ? phrase.text : `${line}${inSentence ? ' ' : '\t'}${phrase.text}`;
  }, '');
  return {...around(phrases), text};
}

const pitchOf = (above: Row, row: Row): number =>
  (row.y - above.y) / Math.max(row.size, above.size);

/** Lines and paragraphs in reading order: column after column, and each row of an unruled table on one line. */
export function flow(rows: Row[]): Passage[] {
  const pitches = rows.slice(1).map((row, index) => pitchOf(rows[index]!, row));
  const close = pitches.sort((a, b) => a - b)[Math.floor(pitches.length / 4)] ?? 0;
  const paragraphPitch = 1.28 * Math.min(Math.max(close, PITCH.closest), PITCH.widestUsual);
  const passages: Passage[] = [];
  for (let index = 0; index < rows.length;) {
    const [above, row] = [rows[index - 1], rows[index]!];
    const pitch = above ? pitchOf(above, row) : 0;
    const runsOn =
      above &&
      pitch < PITCH.widestInSentence &&
      startsLow(row.phrases[0]!.text) &&
      !endsSentence(above.phrases.at(-1)!.text);
    if (pitch > paragraphPitch && !runsOn) {
      passages.push(null);
    }
    const columns = columnsAt(rows, index);
    if (columns) {
      passages.push(...columns.sides.flatMap(flow));
      index = columns.end;
      continue;
    }
    let cells = row.phrases;
    for (index++; index < rows.length; index++) {
      const isClose = pitchOf(rows[index - 1]!, rows[index]!) <= paragraphPitch;
      const longer = isClose && wrapInto(cells, rows[index]!);
      if (!longer) {
        break;
      }
      cells = longer;
    }
    passages.push(lineOf(cells));
  }
  return passages;
}
