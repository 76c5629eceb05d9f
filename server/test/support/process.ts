import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';
import {createClient} from './client';
import {freePort} from './loopback';
import {eventually, ROOT} from './scratch';
import {TEST_ENV} from './server';

/** The built command as a process of its own. Await `untilReady()` or `exited` next. */
export async function spawnServer({
  args = [],
  env = {},
  command = join(ROOT, 'server/dist/cli.js'),
} = {}) {
  const PORT = env.PORT ?? String(await freePort());
  const child = spawn(process.execPath, [command, ...args], {
    env: {PATH: process.env.PATH, ...TEST_ENV, ...env, PORT},
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', text => (output += text));
  }
  const exited = once(child, 'close').then(([code]) => code);
  const client = createClient(`http://127.0.0.1:${PORT}`);

  async function isReady() {
    if (child.exitCode !== null) {
      throw new Error(`The server exited with ${await exited}: ${output}`);
    }
    return (await client.get('/health').catch(() => null))?.body.ready;
  }

  return {
    ...client,
    untilReady: (limitMs?) => eventually(isReady, limitMs),
    pid: child.pid,
    exited,
    output: () => output,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
