// Lint, types and every test. Words on the command line choose stages, or test files and folders.
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {build} from './lib/build.js';
import {install} from './lib/install.js';
import {runTests, runTestsWithOneRetry} from './lib/run-tests.js';
import {ROOT, run} from './lib/run.js';
import {filesUnder} from './lib/stale.js';

const testsUnder = folder => filesUnder(folder).filter(file => /\.test\.[jt]s$/.test(file));
const isOperations = file => file.includes('/operations/');
const apiTests = testsUnder('server/test').filter(file => !isOperations(file));

const startsAServer = file =>
  /\bstart(Server|OnFirstRelease)|\/support'|\/shop'/.test(readFileSync(join(ROOT, file), 'utf8'));

async function onPostgres() {
  const {tsImport} = await import('tsx/esm/api');
  const {needsPostgres, startPostgres} = await tsImport(
    '../server/test/support/postgres.ts',
    import.meta.url,
  );
  const {skip} = needsPostgres();
  if (skip) {
    console.log(`Skipped. ${skip}`);
    return;
  }
  const postgres = await startPostgres();
  runTests(apiTests.filter(startsAServer), {TEST_POSTGRES_URL: postgres.url});
  await postgres.stop();
}

const STAGES = {
  lint() {
    run('npm', ['run', '--silent', 'lint']);
    run('prettier', ['--check', '--log-level', 'warn', '.']);
  },
  types: () => run('npm', ['run', '--silent', 'types']),
  core: () => runTests(testsUnder('core/test')),
  server: () => runTests(apiTests),
  postgres: onPostgres,
  operations: () => runTests(testsUnder('server/test').filter(isOperations)),
  browser: () => runTestsWithOneRetry(testsUnder('e2e')),
  screens: () => run('jest', ['--forceExit'], {cwd: 'app'}),
  phones: () => runTests(testsUnder('app/test/native')),
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STAGES);
if (!chosen.every(name => name in STAGES || testsUnder(name).length > 0)) {
  console.error(`Name test files or folders, or choose from: ${Object.keys(STAGES).join(', ')}`);
  process.exit(2);
}
await install();
await build();
for (const name of chosen) {
  const startedAt = Date.now();
  console.log(`\n== ${name}`);
  await (name in STAGES ? STAGES[name]() : runTests(testsUnder(name)));
  console.log(`== ${name} passed in ${Math.round((Date.now() - startedAt) / 1000)} s`);
}
