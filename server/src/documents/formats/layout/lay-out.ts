import type {Line} from '../../../text/pages';
import {withWholeCaptions} from './captions';
import {flow, joined, type Passage} from './columns';
import {regionsOf, type Region} from './regions';
import {rowsOf} from './rows';
import {joinRules, withoutTextLines} from './rules';
import {around, heightOf, turnBack, widthOf, type Drawing, type Word} from './shapes';
import {withTicksAsWords} from './ticks';

/** "12a. THE CONTRACTOR MUST", as the blocks of a standard form begin. */
const BLOCK_CAPTION = /^(?:[☒☐] )?\d{1,2}[a-zA-Z]?\. ?[A-Z][A-Z/]/;
const FEWEST_BLOCKS = 5;
/** A page with more is a drawing, whose lines frame no text. */
const MOST_RULES = 4000;

const isText = (passage: Passage): passage is NonNullable<Passage> => passage !== null;

const wordsIn = (region: Region): Word[] =>
  'words' in region
    ? region.words
    : ('stack' in region ? region.stack : region.cells).flatMap(wordsIn);

function countBlocks(region: Region): number {
  if ('stack' in region) {
    return region.stack.reduce((sum, part) => sum + countBlocks(part), 0);
  }
  const opening = (cell: Region): string => rowsOf(wordsIn(cell))[0]?.phrases[0]?.text ?? '';
  return 'cells' in region
    ? region.cells.reduce(
        (sum, cell) =>
          sum + ('words' in cell ? Number(BLOCK_CAPTION.test(opening(cell))) : countBlocks(cell)),
        0,
      )
    : 0;
}

/** Each block of a form is a paragraph, with its caption and what is filled in. */
function readForm(region: Region): Passage[] {
  if (!('words' in region)) {
    const parts = 'stack' in region ? region.stack : region.cells;
    return parts.flatMap(part => [...readForm(part), null]);
  }
  return flow(withWholeCaptions(rowsOf(region.words)))
    .filter(
      (line, index, lines) => line !== null || /[a-z]{2}\.$/.test(lines[index - 1]?.text ?? ''),
    )
    .map(line => line && {...line, text: line.text.replaceAll('\t', ' ')});
}

function readTableRow(cells: Region[]): Passage[] {
  const contents = cells.map(read);
  const filled = contents.flat().filter(isText);
  if (filled.length === 0) {
    return [];
  }
  // Where a cell spans several rows, they follow it.
  if (cells.some(cell => 'stack' in cell && cell.stack.some(part => 'cells' in part))) {
    return filled;
  }
  const texts = contents.map(cell => joined(cell.filter(isText)).text.replaceAll('\t', ' '));
  return [{...around(filled), text: texts.join('\t').trimEnd()}];
}

function read(region: Region): Passage[] {
  if ('words' in region) {
    return flow(rowsOf(region.words));
  }
  if ('cells' in region) {
    return readTableRow(region.cells);
  }
  return region.stack.flatMap((part, index) => {
    const inTable = 'cells' in part && 'cells' in (region.stack[index - 1] ?? {});
    return inTable ? read(part) : [null, ...read(part)];
  });
}

function readUpright(drawing: Drawing): Passage[] {
  const isDrawing = drawing.rules.length > MOST_RULES;
  const ticked = withTicksAsWords(isDrawing ? {...drawing, rules: []} : drawing);
  const {words, rules} = withoutTextLines(ticked.words, joinRules(ticked.rules));
  if (words.length === 0) {
    return [];
  }
  const page = regionsOf(words, rules);
  return countBlocks(page) >= FEWEST_BLOCKS ? readForm(page) : read(page);
}

function lineOf(passage: Passage, turns: number): Line {
  if (!passage) {
    return {text: ''};
  }
  const rect = turnBack(passage, 4 - turns);
  const [x, y, width, height] = [rect.left, rect.top, widthOf(rect), heightOf(rect)];
  const {round} = Math;
  return {
    text: passage.text,
    box: {x: round(x), y: round(y), width: round(width), height: round(height)},
  };
}

/** A page's lines as a person reads them. Text that is set sideways to most of the page comes last. */
export function layOut(drawing: Drawing): Line[] {
  const directions = [0, 1, 2, 3]
    .map(turns => ({turns, words: drawing.words.filter(word => (word.turns ?? 0) === turns)}))
    .sort((a, b) => b.words.length - a.words.length);
  const lines = directions.flatMap(({turns, words}, index) => {
    const {rules, marks, ticks} = index === 0 ? drawing : {rules: [], marks: [], ticks: []};
    const passages = readUpright({
      words: words.map(word => turnBack(word, turns)),
      rules: rules.map(rule => turnBack(rule, turns)),
      marks: marks.map(mark => turnBack(mark, turns)),
      ticks: ticks.map(tick => turnBack(tick, turns)),
    });
    return [...passages, null].map(passage => lineOf(passage, turns));
  });
  const spaced = lines.filter(({text}, index) => text !== '' || Boolean(lines[index - 1]?.text));
  return spaced.slice(0, -1);
}
