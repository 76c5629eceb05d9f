import {spawnSync} from 'node:child_process';
import {delimiter, join} from 'node:path';
import {fileURLToPath} from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const WITH_TYPESCRIPT = ['--import', 'tsx'];

/** Runs a command in the project's root, and ends this process if it fails, unless it `mayFail`. Says whether it passed. */
export function run(command, args, {env, cwd = '.', mayFail = false} = {}) {
  const PATH = join(ROOT, 'node_modules/.bin') + delimiter + process.env.PATH;
  const {status} = spawnSync(command, args, {
    cwd: join(ROOT, cwd),
    env: {...process.env, PATH, ...env},
    stdio: 'inherit',
    shell: process.platform === 'win32',
  });
  if (status !== 0 && !mayFail) {
    console.error(`Failed: ${command} ${args.slice(0, 4).join(' ')}`);
    process.exit(status ?? 1);
  }
  return status === 0;
}
