import {workerData} from 'node:worker_threads';
import {answerCalls, type Caller} from '../runtime/threads';
import {buildAwardRows, type AwardOrder} from './award-rows';
import type {Share} from './csv-file';
import {FeedError} from './feed-error';
import {buildRows, type BuildOrder} from './job-rows';
import {scan} from './scan';
import {scanShare, type ScannedPart, type ScanOrder} from './scan-share';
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
  scanShare: (order: ScanOrder, share: Share) =>
    withSources(sources => scanShare(sources, order, share, parent.onProgress.asEvent)),
  scan: (order: ScanOrder, shares: ScannedPart[][]) =>
    withSources(sources => scan(sources, order, shares)),
  build: (order: BuildOrder) => withSources(sources => buildRows(sources, order)),
  buildAwards: (order: AwardOrder) => withSources(sources => buildAwardRows(sources, order)),
};

export type NoticeReading = typeof reading;

const parent: Caller<{onProgress(moreRows: number): void}> = answerCalls(reading);
