import {
  around,
  heightOf,
  isLevel,
  middleX,
  middleY,
  runsOf,
  turnBack,
  widthOf,
  type Rect,
  type Word,
} from './shapes';

const SAME_LINE = 1.2;
const BRIDGED_GAP = 2.5;
const SHORTEST_RULE = 6;

function joinLevel(rules: Rect[]): Rect[] {
  const byHeight = rules.toSorted((a, b) => middleY(a) - middleY(b));
  return runsOf(byHeight, (rule, [first]) => middleY(rule) - middleY(first!) > SAME_LINE).flatMap(
    row => {
      const joined: Rect[] = [];
      for (const rule of row.sort((a, b) => a.left - b.left)) {
        const last = joined.at(-1);
        if (last && rule.left <= last.right + BRIDGED_GAP) {
          last.right = Math.max(last.right, rule.right);
        } else {
          joined.push({...rule, top: middleY(rule), bottom: middleY(rule)});
        }
      }
      return joined.filter(rule => widthOf(rule) >= SHORTEST_RULE);
    },
  );
}

/** Word processors draw a table's lines cell by cell. This gives each line whole. */
export function joinRules(rules: Rect[]): Rect[] {
  const upright = rules.filter(rule => !isLevel(rule)).map(rule => turnBack(rule, 1));
  return [
    ...joinLevel(rules.filter(isLevel)),
    ...joinLevel(upright).map(each => turnBack(each, 3)),
  ];
}

/** The words that a rule passes at a depth between `from` and `to` of their height, if it ends where they do. */
function wordsAlong(rule: Rect, words: Word[], from: number, to: number): Word[] {
  const passed = words.filter(word => {
    const depth = (rule.top - word.top) / heightOf(word);
    return depth >= from && depth <= to && middleX(word) > rule.left && middleX(word) < rule.right;
  });
  if (passed.length === 0 || passed.some(({typed}) => typed)) {
    return [];
  }
  const {left, right} = around(passed);
  const slack = heightOf(passed[0]!) * 0.7;
  const filled = passed.reduce((sum, word) => sum + widthOf(word), 0) > widthOf(rule) * 0.6;
  return filled && Math.abs(left - rule.left) < slack && Math.abs(right - rule.right) < slack
    ? passed
    : [];
}

/** Takes out underlines, which part nothing, and empties words that are struck through, which no longer count. */
export function withoutTextLines(words: Word[], rules: Rect[]): {words: Word[]; rules: Rect[]} {
  const struck = new Set<Word>();
  const upright = rules.filter(rule => !isLevel(rule));
  const endsAtCorner = (rule: Rect): boolean =>
    upright.some(
      ({left, top, bottom}) =>
        Math.min(Math.abs(left - rule.left), Math.abs(left - rule.right)) < 2 &&
        top - 2 < rule.top &&
        rule.top < bottom + 2,
    );
  const kept = rules.filter(rule => {
    if (!isLevel(rule) || endsAtCorner(rule)) {
      return true;
    }
    const through = wordsAlong(rule, words, 0.35, 0.68);
    through.forEach(word => struck.add(word));
    return through.length === 0 && wordsAlong(rule, words, 0.78, 1.1).length === 0;
  });
  return {words: words.map(word => (struck.has(word) ? {...word, text: ''} : word)), rules: kept};
}
