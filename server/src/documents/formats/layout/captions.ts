import {isTick, type Phrase, type Row} from './rows';
import {around, middleY} from './shapes';

const LONGEST_CAPTION_LINE = 36;

const isTickCaption = ({text}: Phrase): boolean => isTick(text[0]!);
const isShortCapitals = ({text}: Phrase): boolean =>
  text.length <= LONGEST_CAPTION_LINE && /^[^a-z]*[A-Z]{2}[^a-z:]*$/.test(text);

/** Whether a phrase starts under or over the box, or where the caption beside the box starts. */
const linesUp = (caption: Phrase, phrase: Phrase): boolean =>
  phrase.left > caption.left - 2 && phrase.left < caption.left + 3.2 * phrase.size;

/**
 * Forms set tick boxes in columns, each with a caption of several short lines, as in block 10 of the SF 1449.
 * This gathers each caption behind its box. A caption starts at its box, or one line higher if it is centred on it.
 */
export function withWholeCaptions(rows: Row[]): Row[] {
  const phrases = rows.flatMap(row => row.phrases);
  const captions = phrases.filter(
    phrase => isTickCaption(phrase) && (isShortCapitals(phrase) || phrase.text.length === 1),
  );
  const free = new Set(phrases.filter(each => !isTickCaption(each) && isShortCapitals(each)));
  const taken = new Set<Phrase>();
  const whole = new Map<Phrase, Phrase>();
  const neighbour = (caption: Phrase, from: Phrase, direction: number): Phrase | undefined =>
    [...free].find(phrase => {
      const step = ((middleY(phrase) - middleY(from)) * direction) / phrase.size;
      return (
        step > 0.3 && step < 1.4 && linesUp(caption, phrase) && !/^\d+[a-z]?\./i.test(phrase.text)
      );
    });
  const take = (phrase: Phrase): Phrase => {
    free.delete(phrase);
    taken.add(phrase);
    return phrase;
  };
  const lowerLines = captions.map(caption => {
    const lines: Phrase[] = [];
    for (let next; (next = neighbour(caption, lines.at(-1) ?? caption, 1));) {
      lines.push(take(next));
    }
    return lines;
  });
  captions.forEach((caption, index) => {
    const above = neighbour(caption, caption, -1);
    const upper = above && above.left > caption.left + above.size ? [take(above)] : [];
    const lower = lowerLines[index]!;
    const parts = [...upper, {text: caption.text.slice(1).trim()}, ...lower].map(({text}) => text);
    const text = [caption.text[0], ...parts].filter(Boolean).join(' ');
    whole.set(caption, {...caption, ...around([caption, ...upper, ...lower]), text});
  });
  return rows
    .map(row => ({
      ...row,
      phrases: row.phrases.filter(each => !taken.has(each)).map(each => whole.get(each) ?? each),
    }))
    .filter(row => row.phrases.length > 0);
}
