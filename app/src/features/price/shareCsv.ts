import {shareText} from '../scorecards/shareText';

/** React Native's share sheet takes text, not files, so the receiving app gets the rows to paste or save. */
export const shareCsv = (_fileName: string, csv: string): Promise<void> => shareText(csv);
