const assert = require('node:assert/strict');
const {execFile} = require('node:child_process');
const {mkdtempSync, readFileSync, rmSync, statSync} = require('node:fs');
const {tmpdir} = require('node:os');
const {dirname, join} = require('node:path');
const {after, describe, test} = require('node:test');
const {promisify} = require('node:util');

const SERVER = 'https://bids.example';
const HERMES_BUILDS = {
  'linux x64': 'linux64-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'darwin arm64': 'osx-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
};

const run = promisify(execFile);
const hermesBuild = HERMES_BUILDS[`${process.platform} ${process.arch}`];
const output = mkdtempSync(join(tmpdir(), 'bidfinder-'));
after(() => rmSync(output, {recursive: true}));

describe('the phone bundles', {concurrency: true}, () => {
  for (const platform of ['android', 'ios']) {
    describe(`the ${platform} release`, {concurrency: false}, () => {
      const bundle = join(output, `${platform}.js`);

      test("bundles with Metro, holding the server's address and nothing of the browser's", async () => {
        const flags = [
          '--platform',
          platform,
          '--dev',
          'false',
          '--minify',
          'false',
          '--entry-file',
          'index.js',
          '--bundle-output',
          bundle,
        ];
        await run(process.execPath, [require.resolve('react-native/cli.js'), 'bundle', ...flags], {
          cwd: join(__dirname, '../..'),
          env: {...process.env, BIDFINDER_SERVER_URL: SERVER},
        });
        const code = readFileSync(bundle, 'utf8');
        assert.ok(code.includes(SERVER));
        assert.ok(!code.includes('offline-worker') && !code.includes('TypeBox.Kind'));
      });

      test('buys through the native module, and holds no test store', () => {
        const code = readFileSync(bundle, 'utf8');
        assert.ok(code.includes("getEnforcing('StoreBilling')"));
        assert.ok(!code.includes('test-store') && !code.includes('Store outage'));
      });

      test(
        'compiles to Hermes bytecode',
        {skip: !hermesBuild && 'Hermes ships no compiler for this processor'},
        async () => {
          const hermesc = join(
            dirname(require.resolve('hermes-compiler/package.json')),
            'hermesc',
            hermesBuild,
          );
          await run(hermesc, ['-Og', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);
          assert.ok(statSync(`${bundle}.hbc`).size > 1e6);
        },
      );
    });
  }
});
