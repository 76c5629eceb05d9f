import {parentPort, workerData} from 'node:worker_threads';
import {buildRows, type BuildOrder, type BuiltRows} from './job-rows';
import {FeedError} from './notice';
import {scan, type Scan, type ScanOrder} from './scan';
import {Sources, type LoadInput} from './sources';

export type Order = {scan: ScanOrder} | {build: BuildOrder};
export type Answer = {done: Scan | BuiltRows} | {refused: string} | {rowsRead: number};

const answer = (message: Answer): void => parentPort?.postMessage(message);
let sources: Sources | undefined;

parentPort?.on('message', (order: Order) => {
  try {
    sources ??= new Sources(workerData as LoadInput);
    answer({
      done:
        'scan' in order
          ? scan(sources, order.scan, rowsRead => answer({rowsRead}))
          : buildRows(sources, order.build),
    });
  } catch (error) {
    if (!(error instanceof FeedError)) {
      throw error;
    }
    answer({refused: error.message});
  }
});
