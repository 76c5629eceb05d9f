import {existsSync, readdirSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';

export function findProgram(...names) {
  const debian = existsSync(DEBIAN_POSTGRES)
    ? readdirSync(DEBIAN_POSTGRES).map(version => join(DEBIAN_POSTGRES, version, 'bin'))
    : [];
  const folders = [...debian, ...(process.env.PATH ?? '').split(delimiter)];
  return folders.flatMap(folder => names.map(name => join(folder, name))).find(existsSync);
}

/** Test options that skip when a program is missing. In CI that is a failure. */
export function needs(program, howToInstall) {
  if (!program && process.env.CI === 'true') {
    throw new Error(`CI skips no suite. ${howToInstall}`);
  }
  return {skip: !program && howToInstall};
}
