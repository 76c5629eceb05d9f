import {UNREADABLE} from '../../../text/pages';
import type {Word} from '../layout/shapes';
import type {Font, Glyph} from './fonts';
import {moved, placed, times, type Matrix} from './matrix';

/** The part of PDF's graphics state that places text. */
export type Pen = {
  page: Matrix;
  text: Matrix;
  font: Font;
  size: number;
  charSpacing: number;
  wordSpacing: number;
  stretch: number;
  rise: number;
};

const ASCENT = 0.8;
/** In ems. Letters further apart are left for the layout to join or part. */
const LETTER_GAP = 0.1;
const STANDS_ALONE = /[☒☐]/;

/** Quarter turns clockwise, or null for slanting text such as a watermark. */
function turnsOf([a, b]: Matrix): number | null {
  const turns = (Math.atan2(b, a) * 2) / Math.PI;
  return Math.abs(turns - Math.round(turns)) < 0.1 ? (Math.round(turns) + 4) % 4 : null;
}

/** Collects a page's words from the glyphs that it shows. */
export function createTypesetter(): {
  words: Word[];
  show(glyphs: (Glyph | number)[], pen: Pen): void;
} {
  const words: Word[] = [];
  let spaced = false;

  function show(glyphs: (Glyph | number)[], pen: Pen): void {
    const {font, size, stretch} = pen;
    const matrix = times(pen.page, pen.text);
    const turns = turnsOf(size < 0 ? times(matrix, [-1, 0, 0, -1, 0, 0]) : matrix);
    const {unit} = font;
    // A Type 3 font has units of its own, so its size is told from the width of its letters.
    const widest = font.isType3
      ? Math.max(...glyphs.map(glyph => (typeof glyph === 'number' ? 0 : glyph.width * unit)))
      : 0;
    const em = size * (widest > 2 ? widest * 1.5 : 1);
    let [x, start, end, text] = [0, 0, 0, ''];
    const finish = (): void => {
      if (text !== '' && turns !== null) {
        const [low, high] = [pen.rise - em * (1 - ASCENT), pen.rise + em * ASCENT];
        const {left, top, right, bottom} = placed(
          matrix,
          start * stretch,
          low,
          end * stretch,
          high,
        );
        const shown = font.isScrambled ? UNREADABLE : text;
        words.push({left, top, right, bottom, text: shown, turns, spaced});
        spaced = false;
      }
      text = '';
    };
    for (const glyph of glyphs) {
      if (typeof glyph === 'number') {
        x -= (glyph * size) / 1000;
        continue;
      }
      const character = font.characterOf(glyph);
      const advance = glyph.width * unit * size;
      if (character.trim() === '') {
        finish();
        spaced ||= character !== '';
      } else {
        const isAlone = character > '~' && STANDS_ALONE.test(character);
        const leavesBlank = (character === '_') !== text.endsWith('_');
        if (isAlone || leavesBlank || Math.abs(x - end) > Math.abs(em) * LETTER_GAP) {
          finish();
        }
        start = text === '' ? x : start;
        text += character;
        end = x + advance;
        if (isAlone) {
          finish();
        }
      }
      x += advance + pen.charSpacing + (glyph.isSpace ? pen.wordSpacing : 0);
    }
    finish();
    pen.text = moved(pen.text, x * stretch, 0);
  }

  return {words, show};
}
