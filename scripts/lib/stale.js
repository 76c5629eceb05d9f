import {createHash} from 'node:crypto';
import {existsSync, readdirSync, readFileSync, statSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {ROOT} from './run.js';

/** The files at or under a path of the project, relative to its root. */
export function filesUnder(path) {
  if (!existsSync(join(ROOT, path))) {
    return [];
  }
  return statSync(join(ROOT, path)).isDirectory()
    ? readdirSync(join(ROOT, path))
        .filter(name => name !== 'node_modules' && !name.endsWith('.tsbuildinfo'))
        .sort()
        .flatMap(name => filesUnder(`${path}/${name}`))
    : [path];
}

/** Runs `make` unless the `output` folder was last made from these very inputs. */
export async function makeIfStale(output, inputs, make) {
  const hash = createHash('sha1');
  for (const file of inputs.flatMap(filesUnder)) {
    hash.update(file).update(readFileSync(join(ROOT, file)));
  }
  const fingerprint = hash.digest('hex');
  const stamp = join(ROOT, output, '.made-from');
  if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== fingerprint) {
    await make();
    writeFileSync(stamp, fingerprint);
  }
}
