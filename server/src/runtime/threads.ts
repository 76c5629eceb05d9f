import {parentPort, Worker, type WorkerOptions} from 'node:worker_threads';
import {createBirpc, type BirpcReturn} from 'birpc';
import {shippedFile} from './paths';

/** Runs a `NAME.worker.ts` as built, under test too, where loading it as TypeScript would take longer than its work. */
export function startThread(name: string, options: WorkerOptions): Worker {
  return new Worker(shippedFile(`dist/${name}.worker.js`), {...options, execArgv: []});
}

/** The functions that a thread gave to `answerCalls`. A call may take any time. */
export function callsTo<Functions extends object>(worker: Worker): BirpcReturn<Functions, object> {
  return createBirpc<Functions, object>(
    {},
    {
      post: message => worker.postMessage(message),
      on: listener => worker.on('message', listener),
      timeout: -1,
    },
  );
}

export function answerCalls(functions: object): void {
  createBirpc(functions, {
    post: message => parentPort?.postMessage(message),
    on: listener => parentPort?.on('message', listener),
  });
}
