import {execFile, execFileSync, spawnSync} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {chownSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {promisify} from 'node:util';
import pg from 'pg';
import {freePort} from './loopback';
import {findProgram, needs} from './programs';
import {scratchFolder} from './scratch';

const initdb = findProgram('initdb');

export const needsPostgres = () =>
  needs(initdb, 'PostgreSQL was not found. Install it, such as with: apt-get install postgresql');

/** A new, empty database on the server at `serverUrl`. */
export async function createDatabase(serverUrl) {
  const name = `test_${randomBytes(8).toString('hex')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(name, serverUrl).href;
}

/** A PostgreSQL server of the caller's own on loopback. `control` passes its arguments to pg_ctl. */
export async function startPostgres() {
  const folder = scratchFolder();
  const port = await freePort();
  // PostgreSQL refuses to run as root.
  const idOf = flag => Number(execFileSync('id', [flag, 'nobody']));
  const user = process.getuid?.() === 0 ? {uid: idOf('-u'), gid: idOf('-g')} : {};
  if (user.uid) {
    chownSync(folder, user.uid, user.gid);
  }
  const data = join(folder, 'data');
  const run = (program, ...args) =>
    promisify(execFile)(join(dirname(initdb), program), args, {...user, cwd: folder});
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=200`;
  const control = (...args) =>
    run('pg_ctl', '-D', data, '-l', join(folder, 'log'), '-o', options, '-w', ...args);
  await run(
    'initdb',
    '-D',
    data,
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  await control('start');
  // It would outlive a test run that ends early.
  process.prependListener('exit', () =>
    spawnSync(join(dirname(initdb), 'pg_ctl'), ['-D', data, '-m', 'immediate', 'stop'], {
      ...user,
      cwd: tmpdir(),
    }),
  );
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  return {url, control, stop: () => control('stop', '-m', 'immediate')};
}
