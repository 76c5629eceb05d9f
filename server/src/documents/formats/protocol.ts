import type {Facts} from '@bidfinder/core/api/facts';
import type {Entry, FileToRead, FileToRecognise, Reading, StoredPages} from './reading';

export type Task =
  | {kind: 'read'; file: FileToRead}
  | {kind: 'recognise'; file: FileToRecognise}
  | {kind: 'facts'; file: StoredPages};

export type Order = Task & {timeLimitMs: number};

/** An archive's entries come one at a time, so that no message holds up the server. */
export type Report =
  {earlyFacts: Facts} | {entry: Entry} | {reading: Reading; memoryBytes: number} | {error: string};

/** What a reading process prints before it ends itself for using too much memory or time. */
export const OVER_LIMIT = 'Over its limit';

export function processorMs(): number {
  const {user, system} = process.cpuUsage();
  return Math.ceil((user + system) / 1000);
}
