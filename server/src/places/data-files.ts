import {readFileSync} from 'node:fs';
import {shippedFile} from '../runtime/paths';

export function once<Value>(make: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= make());
}

export function readLines(file: string): string[] {
  return readFileSync(shippedFile(`data/places/${file}`), 'utf8')
    .trimEnd()
    .split(/\r?\n/);
}

/** The lines of a name list: `subject | name; name`. */
export function readNameList(file: string): {subject: string; names: string[]}[] {
  return readLines(file)
    .filter(line => line.trim() && !line.startsWith('#'))
    .map(line => {
      const [subject = '', ...names] = line.split(/[|;]/).map(part => part.trim());
      return {subject, names};
    });
}

/** The rows with this first column. The big tables are sorted, so they are searched unparsed. */
export function rowsFor(sortedLines: string[], key: string): string[][] {
  const start = `${key}\t`;
  let low = 0;
  for (let high = sortedLines.length; low < high;) {
    const middle = Math.floor((low + high) / 2);
    if (sortedLines[middle]! < start) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  const rows = [];
  while (sortedLines[low]?.startsWith(start)) {
    rows.push(sortedLines[low++]!.split('\t'));
  }
  return rows;
}
