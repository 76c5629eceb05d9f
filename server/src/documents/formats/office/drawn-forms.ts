import {DOMParser, XMLSerializer, type Document, type Element} from '@xmldom/xmldom';
import {StandardFontEmbedder, StandardFonts} from 'pdf-lib';
import {layOut} from '../layout/lay-out';
import {
  between,
  edgesOf,
  heightOf,
  widthOf,
  type Drawing,
  type Rect,
  type Word,
} from '../layout/shapes';

// The VA's Word files draw a standard form as loose lines and text boxes: all the captions first, and then all the
// values. Only their places say which belongs to which, so they are laid out as a PDF's page is.

const FEWEST_TEXT_BOXES = 10;
const SHAPES = ['v:shape', 'v:rect', 'v:line'];
const POINTS_IN: Record<string, number> = {in: 72, cm: 28.35, mm: 2.835, px: 0.75};
const USUAL_INSET = '7.2pt,3.6pt';
const USUAL_SIZE = 10;
const LINE_PITCH = 1.15;
const COURIER_WIDTH = 0.6;

const ARIAL = StandardFontEmbedder.for(StandardFonts.Helvetica as never);

const all = (parent: Element | Document, tag: string): Element[] =>
  Array.from(parent.getElementsByTagName(tag));
const valueOf = (parent: Element, tag: string, attribute = 'w:val'): string =>
  all(parent, tag)[0]?.getAttribute(attribute) ?? '';

/** A length in points, or in its group's units where it has no unit. */
const lengthOf = (text = ''): number =>
  (parseFloat(text) || 0) * (POINTS_IN[text.trim().slice(-2)] ?? 1);
const pairOf = (text: string | null): [number, number] => {
  const [x, y] = (text ?? '').split(',');
  return [lengthOf(x), lengthOf(y)];
};

/** In points on the page, through every group around the shape. */
function placeOf(shape: Element): Rect {
  const style = Object.fromEntries(
    (shape.getAttribute('style') ?? '')
      .split(';')
      .map(rule => rule.split(':').map(part => part.trim())),
  );
  const x = lengthOf(style.left) + lengthOf(style['margin-left']);
  const y = lengthOf(style.top) + lengthOf(style['margin-top']);
  const own =
    shape.tagName === 'v:line'
      ? between(...pairOf(shape.getAttribute('from')), ...pairOf(shape.getAttribute('to')))
      : between(x, y, x + lengthOf(style.width), y + lengthOf(style.height));
  const group = shape.parentNode as Element;
  if (group.tagName !== 'v:group') {
    return own;
  }
  const frame = placeOf(group);
  const [originX, originY] = pairOf(group.getAttribute('coordorigin'));
  const [across, down] = pairOf(group.getAttribute('coordsize') || '1000,1000');
  const toX = (value: number): number =>
    frame.left + ((value - originX) * widthOf(frame)) / (across || 1);
  const toY = (value: number): number =>
    frame.top + ((value - originY) * heightOf(frame)) / (down || 1);
  return between(toX(own.left), toY(own.top), toX(own.right), toY(own.bottom));
}

function wordsIn(textBox: Element, place: Rect): Word[] {
  const [insetX, insetY] = pairOf(textBox.getAttribute('inset') || USUAL_INSET);
  const words: Word[] = [];
  let top = place.top + insetY;
  for (const paragraph of all(textBox, 'w:p')) {
    const size = Number(valueOf(paragraph, 'w:sz')) / 2 || USUAL_SIZE;
    const isTyped = /courier/i.test(valueOf(paragraph, 'w:rFonts', 'w:ascii'));
    const written = all(paragraph, 'w:t')
      .map(run => run.textContent)
      .join('');
    let left = place.left + insetX;
    for (const [text] of written.matchAll(/\s+|_{2,}|(?:(?!__)\S)+/g)) {
      const width = isTyped
        ? text.length * size * COURIER_WIDTH
        : ARIAL.widthOfTextAtSize(text.replace(/[^ -~]/g, 'n'), size);
      if (text.trim() !== '') {
        if (left > place.left + insetX && left + width > place.right + size) {
          [left, top] = [place.left + insetX, top + size * LINE_PITCH];
        }
        words.push({text, left, top, right: left + width, bottom: top + size, typed: isTyped});
      }
      left += width;
    }
    top += size * LINE_PITCH;
  }
  return words;
}

function drawingOf(paragraph: Element): Drawing {
  const drawing: Drawing = {words: [], rules: [], marks: [], ticks: []};
  for (const shape of SHAPES.flatMap(tag => all(paragraph, tag))) {
    const place = placeOf(shape);
    const [textBox] = all(shape, 'v:textbox');
    drawing.words.push(...(textBox ? wordsIn(textBox, place) : []));
    if (/^f/.test(shape.getAttribute('stroked') ?? '')) {
      continue;
    }
    if (Math.min(widthOf(place), heightOf(place)) < 1) {
      drawing.rules.push(place);
    } else if (textBox || shape.tagName === 'v:rect') {
      drawing.rules.push(...edgesOf(place));
    } else {
      drawing.marks.push(place);
    }
  }
  return drawing;
}

/** A Word document's XML with each drawn form replaced by its lines in reading order, or null if it has none. */
export function withFormsInOrder(xml: string): string | null {
  if (xml.split('<v:textbox', FEWEST_TEXT_BOXES + 1).length <= FEWEST_TEXT_BOXES) {
    return null;
  }
  const document = new DOMParser({onError: () => {}}).parseFromString(xml, 'text/xml');
  const {namespaceURI} = document.documentElement!;
  const forms = all(document, 'w:p').filter(
    each => all(each, 'v:textbox').length >= FEWEST_TEXT_BOXES,
  );
  for (const form of forms) {
    const run = document.createElementNS(namespaceURI, 'w:r');
    for (const {text} of layOut(drawingOf(form))) {
      run.appendChild(document.createElementNS(namespaceURI, 'w:t')).textContent = text;
      run.appendChild(document.createElementNS(namespaceURI, 'w:br'));
    }
    all(form, 'w:pict').forEach(picture => picture.parentNode!.removeChild(picture));
    form.insertBefore(run, form.firstChild);
  }
  return forms.length > 0 ? new XMLSerializer().serializeToString(document) : null;
}
