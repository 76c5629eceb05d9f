import {fileURLToPath} from 'node:url';

/** The build is one flat folder, `dist/`, and the source of this file lies one level deeper. */
export const CODE_FOLDER = new URL(import.meta.url.endsWith('.ts') ? '..' : '.', import.meta.url);

/** A file that ships with the server. */
export function shippedFile(path: string): string {
  return fileURLToPath(new URL(`../${path}`, CODE_FOLDER));
}
