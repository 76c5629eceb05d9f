import {withCommas} from './money';

/** "1 job", "3 jobs" */
export function countOf(count: number, noun: string): string {
  return `${withCommas(String(count))} ${noun}${count === 1 ? '' : 's'}`;
}

/** "a, b and c" */
export function listInWords(items: readonly string[]): string {
  const last = items[items.length - 1] ?? '';
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${last}` : last;
}
