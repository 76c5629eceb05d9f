export type Span = {start: number; end: number};

/** The last of `spans`, which are in order, that starts at or before `at`. */
export function lastFrom<T extends {start: number}>(spans: T[], at: number): T | undefined {
  let [low, high] = [0, spans.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (spans[middle]!.start <= at) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return spans[low - 1];
}

export function spanAt<T extends Span>(spans: T[], at: number): T | undefined {
  const span = lastFrom(spans, at);
  return span && at < span.end ? span : undefined;
}

/** In order, with those that overlap made one. */
export function united<T extends Span>(spans: T[]): T[] {
  const whole: T[] = [];
  for (const span of spans.toSorted((a, b) => a.start - b.start)) {
    const last = whole.at(-1);
    if (last && span.start <= last.end) {
      last.end = Math.max(last.end, span.end);
    } else if (span.end > span.start) {
      whole.push({...span});
    }
  }
  return whole;
}

/** Every match of a global pattern. Unlike `matchAll`, it does not copy the pattern first. */
export function matchesOf(pattern: RegExp, text: string): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  pattern.lastIndex = 0;
  for (let match; (match = pattern.exec(text));) {
    matches.push(match);
  }
  return matches;
}

export const endOf = (match: RegExpExecArray): number => match.index + match[0].length;

export const spanOf = (match: RegExpExecArray): Span => ({start: match.index, end: endOf(match)});

/** What follows the last match of a global pattern; null when there is none. */
export function afterLast(text: string, pattern: RegExp): string | null {
  const last = matchesOf(pattern, text).at(-1);
  return last ? text.slice(endOf(last)) : null;
}

export const textBefore = (text: string, at: number, length: number): string =>
  text.slice(Math.max(0, at - length), at);
