import {writeSync} from 'node:fs';
import {workerData} from 'node:worker_threads';
import {READER_MEMORY_BYTES} from './limits';
import {OVER_LIMIT, processorMs} from './protocol';

// A thread of the reading process, so that it acts while that process is busy. The heap's own limit would not do:
// unpacked streams, pictures and WebAssembly all lie outside the heap.

const STANDARD_OUTPUT = 1;
const BUSY_CHECK_MS = 5;
const IDLE_CHECK_MS = 1000;

const deadline = workerData as Int32Array;
const server = process.ppid;

for (;;) {
  const until = Atomics.load(deadline, 0);
  const isOver =
    process.memoryUsage.rss() > READER_MEMORY_BYTES || (until > 0 && processorMs() > until);
  if (isOver || process.ppid !== server) {
    try {
      writeSync(STANDARD_OUTPUT, OVER_LIMIT);
    } finally {
      process.kill(process.pid, 'SIGKILL');
    }
  }
  Atomics.wait(deadline, 0, until, until > 0 ? BUSY_CHECK_MS : IDLE_CHECK_MS);
}
