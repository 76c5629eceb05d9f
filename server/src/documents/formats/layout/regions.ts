import {
  around,
  between,
  heightOf,
  isLevel,
  middleX,
  middleY,
  runsOf,
  type Rect,
  type Word,
} from './shapes';

/** A page as its ruled lines divide it: parts one under another, cells side by side, or plain words. */
export type Region = {stack: Region[]} | {cells: Region[]} | {words: Word[]; boxed: boolean};

/** Text may stick out this far past the end of a line that still divides it. */
const OVERHANG = 6;
const DEEPEST = 12;

function splitAt(words: Word[], cuts: number[], placeOf: (word: Word) => number): Word[][] {
  const parts: Word[][] = [[], ...cuts.map(() => [])];
  for (const word of words) {
    parts[cuts.findLastIndex(cut => cut < placeOf(word)) + 1]!.push(word);
  }
  return parts;
}

/** A double line is one cut. */
const apart = (places: number[]): number[] =>
  runsOf(
    places.toSorted((a, b) => a - b),
    (place, run) => place - run.at(-1)! > 3,
  ).map(([first]) => first!);

/** Where each stretch of the page that has upright lines begins and ends. */
function edgesOfTables(upright: Rect[]): number[] {
  const byTop = upright.toSorted((a, b) => a.top - b.top);
  let reach = -Infinity;
  const edges: number[] = [];
  for (const {top, bottom} of byTop) {
    if (top > reach - 2) {
      edges.push(reach, top);
    }
    reach = Math.max(reach, bottom);
  }
  return [...edges.slice(1), reach];
}

function divide(words: Word[], allRules: Rect[], frame: Rect, depth: number): Region {
  const text = around(words);
  const middles = around(words.map(word => between(0, middleY(word), 0, middleY(word))));
  const rules = allRules.filter(
    rule =>
      rule.right > frame.left + 2 &&
      rule.left < frame.right - 2 &&
      rule.bottom >= middles.top &&
      rule.top <= middles.bottom,
  );
  const plain = {words, boxed: frame.left > -Infinity || frame.right < Infinity};
  if (rules.length === 0 || depth > DEEPEST) {
    return plain;
  }
  const stackedAt = (cuts: number[]): Region | null => {
    const parts = splitAt(words, apart(cuts), middleY).filter(part => part.length > 0);
    return parts.length > 1
      ? {stack: parts.map(part => divide(part, rules, frame, depth + 1))}
      : null;
  };
  const upright = rules.filter(rule => !isLevel(rule));
  const across = rules.filter(
    rule =>
      isLevel(rule) && rule.left <= text.left + OVERHANG && rule.right >= text.right - OVERHANG,
  );
  const sideBySide = (): Region | null => {
    const down = upright.filter(({top, bottom}) => top <= middles.top && bottom >= middles.bottom);
    const cuts = apart(down.map(({left}) => left));
    if (cuts.length === 0) {
      return null;
    }
    const sides = [frame.left, ...cuts, frame.right];
    const cells = splitAt(words, cuts, middleX).flatMap((part, index) => {
      const cell = {...frame, left: sides[index]!, right: sides[index + 1]!};
      const isOutside = !Number.isFinite(cell.right - cell.left);
      if (part.length === 0) {
        return isOutside ? [] : [{words: [], boxed: true}];
      }
      return [divide(part, rules, cell, depth + 1)];
    });
    return cells.length === 1 ? cells[0]! : {cells};
  };
  // A short line, such as that of the CODE box in a form's corner, does not part the block around it.
  const dividers = upright.filter(
    rule => depth === 0 || !plain.boxed || heightOf(rule) > Math.min(20, heightOf(text) / 2),
  );
  return (
    stackedAt(across.map(({top}) => top)) ??
    sideBySide() ??
    stackedAt(edgesOfTables(dividers)) ??
    stackedAt(rowsOfOneTable(rules, words)) ??
    plain
  );
}

/** Lines that cross all of the text beside them, for forms whose blocks interlock like brickwork. */
function rowsOfOneTable(rules: Rect[], words: Word[]): number[] {
  const upright = rules.filter(rule => !isLevel(rule));
  const text = around(words);
  return rules
    .filter(
      rule =>
        isLevel(rule) &&
        rule.right - rule.left > (text.right - text.left) * 0.7 &&
        upright.some(({left, top, bottom}) => {
          const meets = Math.min(Math.abs(top - rule.top), Math.abs(bottom - rule.top)) < 2;
          return meets && left > rule.left - 2 && left < rule.right + 2;
        }),
    )
    .map(({top}) => top);
}

const WHOLE_PAGE = {left: -Infinity, top: -Infinity, right: Infinity, bottom: Infinity};

export const regionsOf = (words: Word[], rules: Rect[]): Region =>
  divide(words, rules, WHOLE_PAGE, 0);
