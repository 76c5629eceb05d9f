import {DAY_MS, MINUTE_MS} from '@bidfinder/core/time';
import {listSetting, numberSetting, StartupError, type Settings} from '../settings';

const MEGABYTE = 1024 * 1024;

export const MAX_UNPACKED_BYTES = 100 * MEGABYTE;
export const MAX_TEXT_LENGTH = 10_000_000;
export const READER_HEAP_MB = 768;
export const MAX_REDIRECTS = 5;
export const MAX_ATTEMPTS = 3;
export const FAILED_RETRY_MS = 10 * MINUTE_MS;
export const CACHE_KEEP_MS = 30 * DAY_MS;

const SAM_FILE_ORIGINS = ['https://sam.gov', 'https://iae-fbo-attachments.s3.amazonaws.com'];

export type DocumentSettings = {
  origins: string[];
  maxBytes: number;
  maxPages: number;
  /** For one download, and again for one reading. */
  timeLimitMs: number;
  cacheBytes: number;
};

function toOrigin(entry: string): string {
  const url = URL.parse(entry);
  if (!url || !/^https?:$/.test(url.protocol) || url.href !== `${url.origin}/`) {
    throw new StartupError('SAM_FILE_HOSTS must list origins, such as https://sam.gov.');
  }
  return url.origin;
}

export function readDocumentSettings({env, source}: Settings): DocumentSettings {
  const byDefault = source === 'live' && !env.SAM_FILE_HOSTS?.trim();
  return {
    origins: byDefault ? SAM_FILE_ORIGINS : listSetting(env, 'SAM_FILE_HOSTS').map(toOrigin),
    maxBytes: numberSetting(env, 'DOCUMENT_MAX_MB', 64) * MEGABYTE,
    maxPages: numberSetting(env, 'DOCUMENT_MAX_PAGES', 2000),
    timeLimitMs: numberSetting(env, 'DOCUMENT_MAX_SECONDS', 120) * 1000,
    cacheBytes: numberSetting(env, 'DOCUMENT_CACHE_MB', 2048) * MEGABYTE,
  };
}
