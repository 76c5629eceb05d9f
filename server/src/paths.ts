import {fileURLToPath} from 'node:url';

/** A file that ships with the server. `src/` and the built `dist/` are both one level down. */
export function shippedFile(path: string): string {
  return fileURLToPath(new URL(`../${path}`, import.meta.url));
}
