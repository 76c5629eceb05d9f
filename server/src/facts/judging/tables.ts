import {matchesOf, type Span} from '../spans';

const MOST_LINES_BETWEEN_ROWS = 2;

/**
 * The cells under a heading, in tables that also have its `partner`.
 * Empty cells leave no trace, so a short row is counted from its fuller end.
 */
export function cellsUnder(lined: string, heading: RegExp, partner: RegExp): Span[] {
  const spans: Span[] = [];
  let table: {column: number; width: number; plainLines: number} | null = null;
  for (const row of lined.includes('\t') ? matchesOf(/[^\n\r]+/g, lined) : []) {
    const cells = row[0].split('\t');
    const headed = cells.findIndex(cell => heading.test(cell));
    if (headed >= 0 && cells.some((cell, index) => index !== headed && partner.test(cell))) {
      table = {column: headed, width: cells.length, plainLines: 0};
    } else if (table && cells.length === 1) {
      table = ++table.plainLines > MOST_LINES_BETWEEN_ROWS ? null : table;
    } else if (table) {
      const fromEnd = table.width - table.column;
      const column = Math.max(
        0,
        fromEnd <= 2 ? cells.length - fromEnd : Math.min(table.column, cells.length - 2),
      );
      const start =
        row.index + cells.slice(0, column).reduce((length, cell) => length + cell.length + 1, 0);
      spans.push({start, end: start + cells[column]!.length});
      table.plainLines = 0;
    }
  }
  return spans;
}
