import type {CoachSource} from '@bidfinder/core/api/coach';
import {MAX_ANSWER_LENGTH, withReminder} from '@bidfinder/core/coach/coach';
import {splitSentences} from '../../text/sentences';
import {shorten} from '../../text/shorten';
import type {Reply} from '../evidence';

/** A paragraph, alone or with what it rests on. Empty ones are left out. */
export type Part = Reply | string | null | undefined | false;

const ROOM = MAX_ANSWER_LENGTH - withReminder('').length;
const MAX_SOURCES = 5;

export const sentences = (...texts: (string | null | undefined | false)[]): string =>
  texts.filter(Boolean).join(' ');

export const bullets = (lines: string[]): string => lines.map(line => `• ${line}`).join('\n');

/** The government's text, made safe to put among ours, where `**` means bold. */
export const plain = (text: string, length = 120): string =>
  shorten(text.replace(/\*/g, ''), length);

const unsaid = (paragraph: string, said: string): string =>
  sentences(...splitSentences(paragraph).filter(sentence => !said.includes(sentence)));

/** Joins the parts, most important first, and leaves out those that would make the answer too long. */
export function compose(parts: Part[]): Reply {
  let text = '';
  const sources = new Map<string, CoachSource>();
  for (const part of parts) {
    const next = typeof part === 'string' ? {text: unsaid(part, text), sources: []} : part;
    if (!next) {
      continue;
    }
    const joined = `${text}\n\n${next.text}`.trim();
    if (joined.length <= ROOM || text === '') {
      text = joined.length <= ROOM ? joined : shorten(joined, ROOM);
      for (const source of next.sources) {
        const key = source.kind === 'document' ? source.quote : source.name;
        sources.set(key, sources.get(key) ?? source);
      }
    }
  }
  const documentsFirst = [...sources.values()].sort((a, b) => a.kind.localeCompare(b.kind));
  return {text, sources: documentsFirst.slice(0, MAX_SOURCES)};
}
