import {Worker, type WorkerOptions} from 'node:worker_threads';
import {shippedFile} from './paths';

/** Runs a `NAME.worker.ts` as built, under test too, where loading it as TypeScript would take longer than its work. */
export function startThread(name: string, options: WorkerOptions): Worker {
  return new Worker(shippedFile(`dist/${name}.worker.js`), {...options, execArgv: []});
}
