import {parentPort, workerData} from 'node:worker_threads';
import {factsOfPages, readFile, type FileToRead, type StoredPages} from './read-file';

const file = workerData as FileToRead | StoredPages;
parentPort?.postMessage(
  'bytes' in file ? await readFile(file) : {state: 'ready', facts: factsOfPages(file)},
);
