import {randomUUID} from 'node:crypto';
import {mkdir, rm} from 'node:fs/promises';
import {join} from 'node:path';

/** Lends a path for an extract on its way in, after clearing what a killed load left behind. */
export async function withIncomingFile(
  dataDir: string,
  work: (path: string) => Promise<void>,
  folderName = 'incoming',
): Promise<void> {
  const folder = join(dataDir, folderName);
  const path = join(folder, `${randomUUID()}.csv`);
  await rm(folder, {recursive: true, force: true});
  await mkdir(folder, {recursive: true});
  try {
    await work(path);
  } finally {
    await rm(path, {force: true});
  }
}
