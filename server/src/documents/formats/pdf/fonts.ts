import {isScrambled, isShifted, unshift} from '../garbled-runs';
import {isSymbolFont, symbolOf, withPlainTicks} from '../symbols';
import {normalizeUnicode, OPS} from './pdfjs';

export type Glyph = {unicode: string; width: number; isSpace: boolean; originalCharCode: number};

/** How the characters that pdf.js gives for a font relate to the letters that it shows. */
type Coding = 'plain' | 'shifted' | 'scrambled';

const SAMPLE_RUNS = 60;

/** Judges each font of a page by the text that is set in it, since one bad font often stands among good ones. */
export function codingsOf(operators: number[], operands: unknown[][]): Map<string, Coding> {
  const samples = new Map<string, string[]>();
  const saved: string[] = [];
  let font = '';
  operators.forEach((operator, index) => {
    if (operator === OPS.setFont) {
      font = operands[index]![0] as string;
      samples.set(font, samples.get(font) ?? []);
    } else if (operator === OPS.save) {
      saved.push(font);
    } else if (operator === OPS.restore) {
      font = saved.pop() ?? font;
    } else if (operator === OPS.showText && (samples.get(font)?.length ?? Infinity) < SAMPLE_RUNS) {
      const glyphs = operands[index]![0] as (Glyph | number)[];
      const text = glyphs.map(glyph => (typeof glyph === 'number' ? '' : glyph.unicode)).join('');
      samples.get(font)!.push(text);
    }
  });
  const codingOf = (sample: string[]): Coding => {
    if (isShifted(...sample)) {
      return 'shifted';
    }
    return isScrambled(sample.join('')) ? 'scrambled' : 'plain';
  };
  return new Map(Array.from(samples, ([id, sample]) => [id, codingOf(sample)]));
}

export type PdfFont = {name?: string; fontMatrix?: number[]; isType3Font?: boolean};

export type Font = {
  /** The share of an em that one unit of a glyph's width is. */
  unit: number;
  isType3: boolean;
  isScrambled: boolean;
  characterOf(glyph: Glyph): string;
};

const BOX_SIGN = /[□❏❐❑❒✓✔✗✘✕✖☑]/;
/** A character map often leaves out the space, which is a font's third glyph, or calls the hyphen a soft one. */
const SHOWN_AS: Record<string, string> = {'\x03': ' ', '\u00ad': '-'};

function plainCharacter({unicode}: Glyph): string {
  if (unicode >= ' ' && unicode <= '~') {
    return unicode;
  }
  return SHOWN_AS[unicode] ?? normalizeUnicode(unicode).replace(BOX_SIGN, withPlainTicks);
}

function readerOf(name: string, coding: Coding): Font['characterOf'] {
  if (isSymbolFont(name)) {
    return ({unicode, originalCharCode}) => {
      const code = unicode.codePointAt(0) ?? originalCharCode;
      const hasMeaning = code > 0xff && (code < 0xf000 || code > 0xf0ff);
      return hasMeaning ? withPlainTicks(unicode) : symbolOf(code, name);
    };
  }
  if (/(?:^|\+)Symbol/.test(name)) {
    // Its bullet, where only the glyph's number is known.
    return glyph => (glyph.unicode === 'x' ? '•' : plainCharacter(glyph));
  }
  return coding === 'shifted' ? ({unicode}) => unshift(unicode) : plainCharacter;
}

export const fontOf = ({name = '', fontMatrix, isType3Font}: PdfFont, coding: Coding): Font => ({
  unit: fontMatrix?.[0] ?? 0.001,
  isType3: isType3Font === true,
  isScrambled: coding === 'scrambled' && !isSymbolFont(name),
  characterOf: readerOf(name, coding),
});
