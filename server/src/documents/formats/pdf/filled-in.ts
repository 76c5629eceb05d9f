import {typedText, type Annotation} from '../form-fields';
import {heightOf, middleY, widthOf, type Drawing, type Rect, type Word} from '../layout/shapes';
import {placed, type Corners, type Matrix} from './matrix';
import type {PDFPageProxy} from './pdfjs';

const USUAL_SIZE = 9;
const LETTER_WIDTH = 0.5;

/** A value's lines, about where a viewer shows them in its field. */
function wordsOf(field: Annotation, rect: Rect, value: string): Word[] {
  const lines = value.split(/\r\n?|\n/).filter(line => line.trim() !== '');
  const isTall = lines.length > 1 || (field.multiLine && heightOf(rect) > 3 * USUAL_SIZE);
  const size = Math.min(USUAL_SIZE, heightOf(rect) / lines.length);
  const first = isTall ? rect.top : middleY(rect) - size / 2;
  return lines.map((line, index) => {
    const width = Math.min(widthOf(rect) - 2, line.length * size * LETTER_WIDTH);
    const left = rect.left + 1 + ((widthOf(rect) - 2 - width) * (field.textAlignment ?? 0)) / 2;
    const top = first + index * size;
    return {left, top, right: left + width, bottom: top + size, text: line.trim(), typed: true};
  });
}

function isTicked({fieldValue, radioButton, buttonValue, exportValue}: Annotation): boolean {
  const own = radioButton ? buttonValue : exportValue;
  return Boolean(fieldValue) && fieldValue !== 'Off' && (!own || fieldValue === own);
}

/** What was typed into a page's form or onto the page, and its buttons. A form with no printed words lends its labels. */
export async function filledIn(
  page: PDFPageProxy,
  withLabels: boolean,
): Promise<Pick<Drawing, 'words' | 'ticks'>> {
  const matrix = page.getViewport({scale: 1}).transform as Matrix;
  const filled: Pick<Drawing, 'words' | 'ticks'> = {words: [], ticks: []};
  for (const field of (await page.getAnnotations()) as Annotation[]) {
    const rect = placed(matrix, ...(field.rect as Corners));
    const value = typedText(field);
    if (field.hidden || heightOf(rect) === 0) {
      continue;
    }
    if (field.checkBox || field.radioButton) {
      filled.ticks.push({...rect, ticked: isTicked(field)});
    } else if (value) {
      const label = withLabels && (field.alternativeText || field.fieldName);
      const text = label ? `${label.replace(/[\s.:]{1,5}$/, '')}: ${value}` : value;
      filled.words.push(...wordsOf(field, rect, text));
    }
  }
  return filled;
}
