import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {readdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {drawnPdf, photoOf, scanOf} from '../formats/support';
import {addFile} from '../support/fake-files';
import {spawnServer} from '../support/process';
import {eventually, ROOT, scratchFolder} from '../support/scratch';
import {freshStorage} from '../support/server';

test('the packed package installs elsewhere and serves the API, the app and the documents, scans included', async t => {
  const folder = scratchFolder();
  const npm = (cwd, ...args) =>
    execFileSync('npm', [...args, '--loglevel=error'], {cwd, encoding: 'utf8'});
  const tarball = npm(ROOT, 'pack', '--pack-destination', folder).trim().split('\n').at(-1);
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(folder, 'install', '--prefer-offline', '--ignore-scripts', `./${tarball}`);
  assert.deepEqual(
    readdirSync(join(folder, 'node_modules')).filter(name =>
      /react|metro|hermes|vite|typescript/.test(name),
    ),
    [],
  );

  const server = await spawnServer({
    command: join(folder, 'node_modules/.bin/bidfinder'),
    env: await freshStorage(),
  });
  t.after(() => server.stop());
  await server.untilReady();
  const [, script] = /src="([^"]+\.js)"/.exec((await server.get('/')).body);
  assert.equal((await server.get(script)).status, 200);

  const contractor = await server.newContractor();
  const {bids} = (await server.get('/bids?trade=roofing&radius=any')).body;
  const {noticeId} = bids.find(({title}) => title.includes('TPO'));
  const {viewerPath} = await eventually(async () =>
    (await contractor.get(`/bids/${noticeId}`)).body.documents.find(
      ({state, pageCount}) => state === 'ready' && pageCount > 1,
    ),
  );
  assert.equal((await server.get(viewerPath)).status, 200);
  assert.match(
    (await contractor.post('/coach', {text: 'do i need a bond', noticeId})).body.text,
    /150,000/,
  );

  const page = drawnPdf(({text}) =>
    text('Bring your own ladders and a hard hat to the gate.', 60, 100, {size: 12}),
  );
  await addFile(contractor, noticeId, 'Scan.pdf', await scanOf(photoOf(page)));
  const scan = await eventually(async () =>
    (await contractor.get(`/bids/${noticeId}`)).body.documents.find(
      ({name, state}) => name === 'Scan.pdf' && state !== 'reading',
    ),
  );
  assert.equal(scan.state, 'ready');
});
