import {parentPort, workerData} from 'node:worker_threads';
import {createBirpc, type BirpcReturn} from 'birpc';
import {buildAwardRows, type AwardOrder} from './award-rows';
import {FeedError} from './feed-error';
import {buildRows, type BuildOrder} from './job-rows';
import {scan, type ScanOrder} from './scan';
import {Sources, type LoadInput} from './sources';

let opened: Sources | undefined;

/** An error loses its class between threads, so a refusal travels as its bare message. */
function withSources<T>(read: (sources: Sources) => T): T {
  try {
    return read((opened ??= new Sources(workerData as LoadInput)));
  } catch (error) {
    throw error instanceof FeedError ? error.message : error;
  }
}

const reading = {
  scan: (order: ScanOrder) =>
    withSources(sources => scan(sources, order, rows => parent.onProgress.asEvent(rows))),
  build: (order: BuildOrder) => withSources(sources => buildRows(sources, order)),
  buildAwards: (order: AwardOrder) => withSources(sources => buildAwardRows(sources, order)),
};

export type NoticeReading = typeof reading;

const parent: BirpcReturn<{onProgress(rowsRead: number): void}, object> = createBirpc(
  reading as object,
  {
    post: message => parentPort?.postMessage(message),
    on: listener => parentPort?.on('message', listener),
  },
);
