import {parentPort, workerData} from 'node:worker_threads';
import {readFile, type FileToRead} from './read-file';

parentPort?.postMessage(await readFile(workerData as FileToRead));
