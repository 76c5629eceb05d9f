import {
  commonPart,
  heightOf,
  holdsMiddleOf,
  isTickSized,
  widthOf,
  type Drawing,
  type Rect,
} from '../layout/shapes';
import {filledIn} from './filled-in';
import {codingsOf, fontOf, type Font, type Glyph, type PdfFont} from './fonts';
import {createTypesetter, type Pen} from './glyphs';
import {IDENTITY, moved, placed, times, type Corners, type Matrix} from './matrix';
import {shapesOfPath} from './paths';
import {AnnotationMode, OPS, type PDFPageProxy} from './pdfjs';
import {tickIn, type Picture} from './tick-pictures';

/** `pictured` is the share of the page that pictures cover. */
export type PageDrawing = Drawing & {pictured: number};

type Operators = Awaited<ReturnType<PDFPageProxy['getOperatorList']>>;

type State = Pen & {line: Matrix; leading: number; clip: Rect; fill: string; stroke: string};

const WHITE = '#ffffff';
const FILLS = new Set([OPS.fill, OPS.eoFill]);
const CLIPS = new Set([OPS.clip, OPS.eoClip]);

/** Fonts and pictures arrive apart from the list that uses them. Those that pages share start with "g_". */
const objectOf = <T>(page: PDFPageProxy, id: string): Promise<T | null> =>
  new Promise(resolve => (id.startsWith('g_') ? page.commonObjs : page.objs).get(id, resolve));

/**
 * The words, lines and tick boxes that a page paints. pdf.js's own text
 * has no lines or boxes, and no place for single words, so this follows the page's list of operators.
 */
async function printedOn(
  page: PDFPageProxy,
  {fnArray, argsArray}: Operators,
): Promise<PageDrawing> {
  const {transform, width, height} = page.getViewport({scale: 1});
  const sheet = {left: 0, top: 0, right: width, bottom: height};
  const fonts = new Map<string, Font>();
  for (const [id, coding] of codingsOf(fnArray, argsArray)) {
    fonts.set(id, fontOf((await objectOf<PdfFont>(page, id)) ?? {}, coding));
  }
  const {words, show} = createTypesetter();
  const drawing: Drawing = {words, rules: [], marks: [], ticks: []};
  const pictures: {rect: Rect; picture: string | Picture}[] = [];
  const saved: State[] = [];
  let pictured = 0;
  let state: State = {
    page: transform as Matrix,
    text: IDENTITY,
    line: IDENTITY,
    font: fontOf({}, 'plain'),
    size: 0,
    charSpacing: 0,
    wordSpacing: 0,
    stretch: 1,
    rise: 0,
    leading: 0,
    clip: sheet,
    fill: '',
    stroke: '',
  };
  const startLine = (line: Matrix): void => {
    state.text = state.line = line;
  };
  const addPath = (operator: number, path: ArrayLike<number>): void => {
    const paint = FILLS.has(operator) ? 'fill' : 'stroke';
    if (operator !== OPS.endPath && state[paint] !== WHITE) {
      const {rules, marks} = shapesOfPath(path, state.page, paint);
      // A table that runs on to the next page is often drawn whole, and cut off at the margin.
      rules
        .map(rule => commonPart(rule, state.clip))
        .filter(rule => widthOf(rule) > -1 && heightOf(rule) > -1)
        .forEach(rule => drawing.rules.push(rule));
      marks.forEach(mark => drawing.marks.push(mark));
    }
  };
  const addPicture = (picture?: string | Picture): void => {
    const rect = placed(state.page, 0, 0, 1, 1);
    pictured += (widthOf(rect) * heightOf(rect)) / (width * height);
    if (picture && isTickSized(rect)) {
      pictures.push({rect, picture});
    }
  };

  for (let index = 0; index < fnArray.length; index++) {
    const args = argsArray[index];
    switch (fnArray[index]) {
      case OPS.showText:
        show(args[0] as (Glyph | number)[], state);
        break;
      case OPS.save:
        saved.push({...state});
        break;
      case OPS.paintFormXObjectBegin:
        saved.push({...state});
        state.page = times(state.page, args[0] ?? IDENTITY);
        break;
      case OPS.restore:
      case OPS.paintFormXObjectEnd:
        state = saved.pop() ?? state;
        break;
      case OPS.transform:
        state.page = times(state.page, args);
        // pdf.js leaves out a large picture, which it was told not to decode, but still moves to its place.
        if (fnArray[index + 1] === OPS.restore) {
          addPicture();
        }
        break;
      case OPS.beginText:
        startLine(IDENTITY);
        break;
      case OPS.setTextMatrix:
        startLine(times(IDENTITY, args[0]));
        break;
      case OPS.setLeadingMoveText:
        state.leading = -args[1];
        startLine(moved(state.line, args[0], args[1]));
        break;
      case OPS.moveText:
        startLine(moved(state.line, args[0], args[1]));
        break;
      case OPS.nextLine:
        startLine(moved(state.line, 0, -state.leading));
        break;
      case OPS.setLeading:
        state.leading = args[0];
        break;
      case OPS.setFont:
        state.font = fonts.get(args[0])!;
        state.size = args[1];
        break;
      case OPS.setCharSpacing:
        state.charSpacing = args[0];
        break;
      case OPS.setWordSpacing:
        state.wordSpacing = args[0];
        break;
      case OPS.setHScale:
        state.stretch = args[0] / 100;
        break;
      case OPS.setTextRise:
        state.rise = args[0];
        break;
      case OPS.setFillRGBColor:
        state.fill = args[0];
        break;
      case OPS.setStrokeRGBColor:
        state.stroke = args[0];
        break;
      case OPS.constructPath:
        addPath(args[0], args[1][0] ?? []);
        if (CLIPS.has(fnArray[index - 1]!) && args[2]) {
          state.clip = commonPart(state.clip, placed(state.page, ...(args[2] as Corners)));
        }
        break;
      case OPS.paintImageXObject:
      case OPS.paintInlineImageXObject:
        addPicture(args[0]);
        break;
      case OPS.paintImageMaskXObject:
        addPicture(args[0].data);
        break;
    }
  }

  for (const {rect, picture} of pictures) {
    const decoded = typeof picture === 'string' ? await objectOf<Picture>(page, picture) : picture;
    const ticked = decoded && tickIn(decoded);
    drawing.ticks.push(...(ticked === null ? [] : [{...rect, ticked}]));
  }
  const shown = words.filter(word => holdsMiddleOf(sheet, word) && heightOf(word) > 0);
  return {...drawing, words: shown, pictured};
}

/** All that a page shows, printed or filled in. */
export async function drawingOf(page: PDFPageProxy): Promise<PageDrawing> {
  const all = await page.getOperatorList({annotationMode: AnnotationMode.ENABLE_FORMS});
  const end = all.fnArray.indexOf(OPS.beginAnnotation);
  const printed = await printedOn(
    page,
    end < 0 ? all : {...all, fnArray: all.fnArray.slice(0, end)},
  );
  // Asking for the annotations of a page that only has links would parse it a second time.
  if (end < 0 && !(all as {separateAnnots?: {form: boolean}}).separateAnnots?.form) {
    return printed;
  }
  const {words, ticks} = await filledIn(page, printed.words.length === 0 && printed.pictured === 0);
  return {...printed, words: printed.words.concat(words), ticks: printed.ticks.concat(ticks)};
}
