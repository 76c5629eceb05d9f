import type {AppLink, CoachSource} from '@bidfinder/core/api/coach';
import {MAX_ANSWER_LENGTH, withReminder} from '@bidfinder/core/coach/coach';
import {splitSentences} from '../../text/sentences';
import {shorten} from '../../text/shorten';
import type {Reply} from '../evidence';

/** A paragraph, alone or with what it rests on. Empty ones are left out. */
export type Part = Reply | string | null | undefined | false;

const ROOM = MAX_ANSWER_LENGTH - withReminder('').length;
const MAX_SOURCES = 5;
const BREAK = '\n\n';

export const sentences = (...texts: (string | null | undefined | false)[]): string =>
  texts.filter(Boolean).join(' ');

export const bullets = (lines: string[]): string => lines.map(line => `• ${line}`).join('\n');

/** The government's text, made safe to put among ours, where `**` means bold. */
export const plain = (text: string, length = 120): string =>
  shorten(
    text
      .replace(/\*/g, '')
      .replace(/\.{4,}/g, ' ')
      .replaceAll('\t', ' | '),
    length,
  );

export const link = (name: string, screen: AppLink['screen'], to?: Partial<AppLink>): AppLink => ({
  kind: 'app',
  screen,
  name,
  ...to,
});

const unsaid = (paragraph: string, said: string): string =>
  sentences(...splitSentences(paragraph).filter(sentence => !said.includes(sentence)));

const lengthOf = (part: Part): number =>
  part ? (typeof part === 'string' ? part : part.text).length + BREAK.length : 0;

/** Joins the parts in their order. When room runs out the last are left out, but those in `first` have first call on it. */
export function compose(parts: Part[], {first = []}: {first?: Part[]} = {}): Reply {
  const kept = new Set<Part>();
  let left = ROOM + BREAK.length;
  for (const part of [...first, ...parts]) {
    if (part && !kept.has(part) && (lengthOf(part) <= left || kept.size === 0)) {
      kept.add(part);
      left -= lengthOf(part);
    }
  }
  let text = '';
  const sources = new Map<string, CoachSource>();
  for (const part of parts) {
    if (part && kept.delete(part)) {
      const next = typeof part === 'string' ? {text: unsaid(part, text), sources: []} : part;
      text = text.includes(next.text) ? text : `${text}${BREAK}${next.text}`.trim();
      for (const source of next.sources) {
        sources.set(source.kind === 'document' ? source.quote : source.name, source);
      }
    }
  }
  // No quote loses its source, which is how a report knows that it shows an added file.
  const quotes = [...sources.values()].filter(({kind}) => kind === 'document');
  const others = [...sources.values()].filter(({kind}) => kind !== 'document');
  return {
    text: text.length > ROOM ? shorten(text, ROOM) : text,
    sources: [...quotes, ...others.slice(0, Math.max(1, MAX_SOURCES - quotes.length))],
  };
}
