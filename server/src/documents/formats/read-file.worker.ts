import {once} from 'node:events';
import {startThread} from '../../runtime/threads';
import {processorMs, type Order, type Report} from './protocol';
import {readFile, recogniseFile, rereadFacts} from './read-file';
import type {Reading} from './reading';

/** The processor time by which the task in hand must end, or 0 between tasks. */
const deadline = new Int32Array(new SharedArrayBuffer(4));
const watchdog = startThread('watchdog', {workerData: deadline});
const ready = Promise.all([once(watchdog, 'online'), import('./pdf/read-pdf')]);

const send = (report: Report): Promise<unknown> =>
  new Promise(resolve => process.send!(report, resolve));

function setDeadline(ms: number): void {
  Atomics.store(deadline, 0, Math.min(ms, 2 ** 31 - 1));
  Atomics.notify(deadline, 0);
}

async function carryOut({kind, file}: Order): Promise<Reading> {
  if (kind === 'read') {
    return readFile(file, earlyFacts => send({earlyFacts}));
  }
  return kind === 'recognise' ? recogniseFile(file) : rereadFacts(file);
}

process.on('message', async (order: Order) => {
  await ready;
  setDeadline(processorMs() + order.timeLimitMs);
  try {
    const {entries = [], ...reading} = await carryOut(order);
    for (const entry of entries) {
      await send({entry});
    }
    setDeadline(0);
    await send({reading, memoryBytes: process.memoryUsage.rss()});
  } catch (error) {
    await send({error: error instanceof Error ? (error.stack ?? error.message) : String(error)});
  }
});
// pdf.js leaves promises behind when a damaged file is closed.
process.on('unhandledRejection', () => {});
// Ctrl-C reaches every process of the terminal, and the server ends its readers itself.
process.on('SIGINT', () => {});
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
