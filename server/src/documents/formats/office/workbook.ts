import {DAY_MS} from '@bidfinder/core/units/time';
import ExcelJS from 'exceljs';
import {format} from 'numfmt';
import {TICKED, UNTICKED, type PageContent} from '../../../text/pages';
import {tidyText} from '../legibility';

/** Excel's number for 1 January 1970. */
const UNIX_EPOCH = 25_569;
/** exceljs gives the standard's pattern for the short date, which Excel shows in the reader's own way. */
const SHOWN_AS: Record<string, string> = {'mm-dd-yy': 'm/d/yyyy', 'm/d/yy "h":mm': 'm/d/yyyy h:mm'};
/** A rule for a whole column would be unfolded cell by cell. */
const UNUSED_PARTS = [
  'dataValidations',
  'conditionalFormatting',
  'drawing',
  'picture',
  'tableParts',
  'extLst',
];

/** A value as Excel shows it: a formula's last result, and a number in its format. */
function shown(value: ExcelJS.CellValue, pattern: string): string {
  if (typeof value === 'number' || value instanceof Date) {
    const number = value instanceof Date ? value.getTime() / DAY_MS + UNIX_EPOCH : value;
    return Number.isFinite(number)
      ? format(SHOWN_AS[pattern] ?? pattern, number, {throws: false})
      : '';
  }
  if (typeof value === 'boolean') {
    return value ? TICKED : UNTICKED;
  }
  if (typeof value !== 'object' || value === null) {
    return value ?? '';
  }
  if ('richText' in value) {
    return value.richText.map(({text, font}) => (font?.strike ? '' : text)).join('');
  }
  if ('hyperlink' in value) {
    return shown(value.text, pattern);
  }
  return 'error' in value ? value.error : shown(value.result, pattern);
}

function pageOf(sheet: ExcelJS.Worksheet): PageContent {
  const rows: Map<number, string>[] = [];
  sheet.eachRow(row => {
    const cells = new Map<number, string>();
    row.eachCell((cell, column) => {
      const isSeen = cell.master === cell && !sheet.getColumn(column).hidden && !cell.font?.strike;
      const text = isSeen
        ? shown(cell.value, cell.numFmt ?? 'General')
            .replace(/\s+/g, ' ')
            .trim()
        : '';
      if (text !== '') {
        cells.set(column, text);
      }
    });
    rows.push(...(row.hidden || cells.size === 0 ? [] : [cells]));
  });
  const columns = [...new Set(rows.flatMap(cells => [...cells.keys()]))].sort((a, b) => a - b);
  const lines = rows.map(cells => ({
    text: columns
      .map(column => cells.get(column) ?? '')
      .join('\t')
      .trimEnd(),
  }));
  return {lines, fields: [], sheet: tidyText(sheet.name)};
}

/** A page for each sheet that shows, without its hidden or empty rows and columns. */
export async function readWorkbook(bytes: Uint8Array): Promise<PageContent[]> {
  const {xlsx} = new ExcelJS.Workbook();
  const {worksheets} = await xlsx.load(new Uint8Array(bytes).buffer, {ignoreNodes: UNUSED_PARTS});
  return worksheets
    .filter(({state}) => state !== 'hidden' && state !== 'veryHidden')
    .map(pageOf)
    .filter(({lines}) => lines.length > 0);
}
