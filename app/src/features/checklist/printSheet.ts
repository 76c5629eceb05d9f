import type {ChecklistSheet} from '@bidfinder/core/checklist/sheet';
import {SERVER_URL} from '../../constants/buildSettings';
import {openExternal} from '../../utils/openExternal';

/** Opens the sheet in the browser, which can print it or save it as a PDF. A fragment never reaches the server. */
export function printSheet(sheet: ChecklistSheet): Promise<void> {
  return openExternal(`${SERVER_URL}/print.html#${encodeURIComponent(JSON.stringify(sheet))}`);
}
