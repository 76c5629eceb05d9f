import {readFileSync} from 'node:fs';
import {load} from 'js-yaml';
import {shippedFile} from '../runtime/paths';

export const readData = <T>(path: string): T =>
  load(readFileSync(shippedFile(`data/${path}`), 'utf8')) as T;

/** Makes a value once, at its first use. */
export function lazily<T>(make: () => T): () => T {
  let value: T | undefined;
  return () => (value ??= make());
}
