/** Without this mark in front, Excel would not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

export async function shareCsv(fileName: string, csv: string): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:text/csv;charset=utf-8,${encodeURIComponent(BYTE_ORDER_MARK + csv.replace(/[\ud800-\udfff]/gu, ''))}`;
  link.download = fileName;
  link.click();
}
