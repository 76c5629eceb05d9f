import {createHash} from 'node:crypto';
import {readdir, readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {CODE_FOLDER, shippedFile} from './paths';

let version: Promise<string> | undefined;

async function digestOfRules(): Promise<string> {
  const entries = [
    ...(await readdir(CODE_FOLDER, {withFileTypes: true})),
    ...(await readdir(shippedFile('data'), {withFileTypes: true, recursive: true})),
  ];
  const paths = entries
    .filter(entry => entry.isFile() && !entry.name.startsWith('.'))
    .map(entry => join(entry.parentPath, entry.name));
  const digest = createHash('sha1');
  for (const path of paths.sort()) {
    digest.update(await readFile(path));
  }
  return digest.digest('hex');
}

/** Changes with the server's code and data files, so nobody has to remember to raise a number. */
export const rulesVersion = (): Promise<string> => (version ??= digestOfRules());
