import {TICKED, UNTICKED} from '../../../text/pages';
import {
  around,
  heightOf,
  holdsMiddleOf,
  isLevel,
  isTickSized,
  middleY,
  overlapX,
  widthOf,
  type Drawing,
  type Rect,
  type Tick,
  type Word,
} from './shapes';

const NEAR = 1.6;
const TICK_LETTER = /^[xX×•●■☒]$/;
/** More than any form has. A drawing's hatching is not searched for boxes. */
const MOST_SHAPES = 1500;

const isNear = (a: number, b: number): boolean => Math.abs(a - b) <= NEAR;

/** Small squares, whether drawn at one go or as four lines. */
function squaresIn(rules: Rect[]): Rect[] {
  const upright = rules.filter(rule => !isLevel(rule));
  const sides = upright.filter(rule => heightOf(rule) > 4 && heightOf(rule) <= 21);
  if (sides.length > MOST_SHAPES) {
    return [];
  }
  const level = rules.filter(isLevel);
  const isClosedAt = (square: Rect, y: number): boolean =>
    level.some(rule => isNear(middleY(rule), y) && overlapX(rule, square) > widthOf(square) * 0.7);
  const runsOn = (side: Rect): boolean =>
    upright.some(
      other =>
        isNear(other.left, side.left) &&
        heightOf(other) > 4 &&
        (Math.abs(other.top - side.bottom) < 0.8 || Math.abs(other.bottom - side.top) < 0.8),
    );
  return sides.flatMap(left =>
    sides
      .filter(
        right =>
          right.left > left.right &&
          isNear(left.top, right.top) &&
          isNear(left.bottom, right.bottom),
      )
      .flatMap(right => {
        const square = around([left, right]);
        const isBox =
          isTickSized(square) &&
          isClosedAt(square, square.top) &&
          isClosedAt(square, square.bottom);
        // Sides that both run on are a table's, around a small cell.
        return isBox && !(runsOn(left) && runsOn(right)) ? [square] : [];
      }),
  );
}

/** Two strokes over one square are a cross, even where no box is drawn around them. */
const crossesIn = (marks: Rect[]): Rect[] =>
  marks.filter(
    mark =>
      isTickSized(mark) &&
      marks.some(
        other =>
          other !== mark &&
          (['left', 'top', 'right', 'bottom'] as const).every(side =>
            isNear(mark[side], other[side]),
          ),
      ),
  );

/** One box may be there several times: printed, as a form's button, and as its mark. */
function distinct(ticks: Tick[]): Tick[] {
  const kept: Tick[] = [];
  for (const tick of ticks.toSorted((a, b) => widthOf(b) - widthOf(a) || a.left - b.left)) {
    const same = kept.find(other => holdsMiddleOf(other, tick));
    if (same) {
      same.ticked ||= tick.ticked;
    } else {
      kept.push({...tick});
    }
  }
  return kept;
}

const isBoxLetter = ({text}: Word): boolean => text === TICKED || text === UNTICKED;

/** Turns tick boxes of every kind into the words ☒ and ☐, and takes their outlines out of the rules. */
export function withTicksAsWords(drawing: Drawing): {words: Word[]; rules: Rect[]} {
  const {words, rules} = drawing;
  const marks = drawing.marks.length > MOST_SHAPES ? [] : drawing.marks;
  const writing = words.filter(word => !TICK_LETTER.test(word.text) && !isBoxLetter(word));
  const boxes = distinct([
    ...drawing.ticks,
    ...words.filter(isBoxLetter).map(word => ({...word, ticked: word.text === TICKED})),
    ...[
      ...squaresIn(rules).map(square => ({...square, ticked: false})),
      ...crossesIn(marks).map(cross => ({...cross, ticked: true})),
    ].filter(box => !writing.some(word => holdsMiddleOf(box, word))),
  ]);
  if (boxes.length === 0) {
    return {words, rules};
  }
  const letters = words.filter(word => TICK_LETTER.test(word.text) || isBoxLetter(word));
  const used = new Set<Word>();
  const asWords = boxes.map(({ticked, ...box}): Word => {
    const inside = letters.filter(word => holdsMiddleOf(box, word, 1));
    inside.forEach(word => used.add(word));
    const isMarked =
      ticked ||
      inside.some(({text}) => text !== UNTICKED) ||
      marks.some(mark => holdsMiddleOf(box, mark) && widthOf(mark) < widthOf(box) * 1.6);
    return {...box, text: isMarked ? TICKED : UNTICKED, typed: true};
  });
  const isOutline = (rule: Rect): boolean =>
    boxes.some(
      box =>
        holdsMiddleOf(box, rule, NEAR) &&
        Math.max(widthOf(rule), heightOf(rule)) < Math.max(widthOf(box), heightOf(box)) + 2 * NEAR,
    );
  return {
    words: [...words.filter(word => !used.has(word)), ...asWords],
    rules: rules.filter(rule => !isOutline(rule)),
  };
}
