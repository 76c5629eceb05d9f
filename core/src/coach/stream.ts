import type {CoachAnswer} from '../api/coach';

/** A caller that accepts this type may get a model's answer while it is being written. */
export const COACH_STREAM_TYPE = 'application/x-ndjson';

/** Each `partial` replaces the one before. The last line is the answer or an error. */
export type CoachStreamLine =
  {partial: string} | {answer: CoachAnswer} | {error: {code: string; message: string}};

/** The last whole line of what has arrived, or null before there is one. */
export function lastStreamLine(received: string): CoachStreamLine | null {
  const line = received.split('\n').at(-2);
  return line?.startsWith('{') ? JSON.parse(line) : null;
}
