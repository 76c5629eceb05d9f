import {existsSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {fileURLToPath} from 'node:url';

export const ROOT = fileURLToPath(new URL('../../..', import.meta.url));

const folders: string[] = [];
process.on('exit', () =>
  folders.forEach(folder => rmSync(folder, {recursive: true, force: true, maxRetries: 3})),
);

export function scratchFolder() {
  folders.push(mkdtempSync(join(tmpdir(), 'bidfinder-')));
  return folders.at(-1)!;
}

/** A file of the real SAM.gov data that may lie beside the checkout. */
export const sharedData = (path = '') => join(ROOT, '../shared/data', path);

/** Test options for a test that reads it. */
export const NEEDS_SHARED_DATA = {
  skip: !existsSync(sharedData()) && 'the real notices in ../shared/data are absent',
};

/** Polls until `check` gives something truthy, and returns that. */
export async function eventually(check, limitMs = 60_000) {
  const deadline = Date.now() + limitMs;
  for (;;) {
    const result = await check();
    if (result) {
      return result;
    }
    if (Date.now() > deadline) {
      throw new Error(`Still not true after ${limitMs} ms: ${check}`);
    }
    await sleep(20);
  }
}
