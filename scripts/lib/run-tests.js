import {mkdirSync, writeFileSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {ROOT, run, WITH_TYPESCRIPT} from './run.js';

const AT_ONCE = Math.min(4, availableParallelism() + 1);
const BATCH_FOLDER = join(ROOT, 'node_modules/.cache/test-batches');

const asSuite = file =>
  `describe(${JSON.stringify(file)}, () => import(${JSON.stringify(pathToFileURL(join(ROOT, file)))}));`;

/** Loading the server takes longer than most files' tests, so several files share a process. */
function writeBatches(files) {
  const count = Math.min(files.length, AT_ONCE * 2);
  mkdirSync(BATCH_FOLDER, {recursive: true});
  return Array.from({length: count}, (_none, batch) => {
    const path = join(BATCH_FOLDER, `${batch}.mjs`);
    const suites = files.filter((_file, index) => index % count === batch).map(asSuite);
    writeFileSync(path, ["import {describe} from 'node:test';", ...suites].join('\n'));
    return path;
  });
}

export function runTests(files, env) {
  const options = [
    // No test's database lives long enough to repay optimising its WebAssembly.
    '--liftoff-only',
    '--test',
    '--test-reporter=spec',
    '--test-timeout=600000',
    `--test-concurrency=${AT_ONCE}`,
  ];
  run('node', [...WITH_TYPESCRIPT, ...options, ...writeBatches(files)], {env});
}
