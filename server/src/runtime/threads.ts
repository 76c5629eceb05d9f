import {parentPort, Worker, type WorkerOptions} from 'node:worker_threads';
import {createBirpc, type BirpcReturn} from 'birpc';
import {shippedFile} from './paths';

/** Runs a `NAME.worker.ts` as built, under test too, where loading it as TypeScript would take longer than its work. */
export function startThread(name: string, options: WorkerOptions): Worker {
  return new Worker(shippedFile(`dist/${name}.worker.js`), {...options, execArgv: []});
}

export type Caller<Functions extends object> = BirpcReturn<Functions, object>;

/** The functions that a thread gave to `answerCalls`. A call may take any time, and the thread may call `listeners`. */
export function callsTo<Functions extends object>(
  worker: Worker,
  listeners = {},
): Caller<Functions> {
  return createBirpc<Functions, object>(listeners, {
    post: message => worker.postMessage(message),
    on: listener => worker.on('message', listener),
    timeout: -1,
  });
}

export function answerCalls<Listeners extends object>(functions: object): Caller<Listeners> {
  return createBirpc<Listeners, object>(functions, {
    post: message => parentPort?.postMessage(message),
    on: listener => parentPort?.on('message', listener),
  });
}
