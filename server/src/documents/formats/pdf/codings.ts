import {OPS} from './pdfjs';
import {isScrambled, isShifted} from '../garbled-runs';

export type Glyph = {unicode: string; width: number; isSpace: boolean; originalCharCode: number};

/** How the characters that pdf.js gives for a font relate to the letters that it shows. */
export type Coding = 'plain' | 'shifted' | 'scrambled';

const SAMPLE_RUNS = 60;

/** Judges each font of a page by the text that is set in it, since one bad font often stands among good ones. */
export function codingsOf(operators: number[], operands: unknown[][]): Map<string, Coding> {
  const samples = new Map<string, string[]>();
  const saved: string[] = [];
  let font = '';
  operators.forEach((operator, index) => {
    if (operator === OPS.setFont) {
      font = operands[index]![0] as string;
    } else if (operator === OPS.save) {
      saved.push(font);
    } else if (operator === OPS.restore) {
      font = saved.pop() ?? font;
    } else if (operator === OPS.showText && (samples.get(font)?.length ?? 0) < SAMPLE_RUNS) {
      const glyphs = operands[index]![0] as (Glyph | number)[];
      const text = glyphs.map(glyph => (typeof glyph === 'number' ? '' : glyph.unicode)).join('');
      samples.set(font, [...(samples.get(font) ?? []), text]);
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
