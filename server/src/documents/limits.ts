import {DAY_MS, MINUTE_MS} from '@bidfinder/core/units/time';
import {listSetting, readEnv, wholeSetting} from '../runtime/env';
import {type Settings} from '../runtime/settings';
import {StartupError} from '../runtime/startup-error';

export const MEGABYTE = 1024 * 1024;

/** Raise it when the same bytes would give other pages. Stored files are then fetched and read again. */
export const READER_VERSION = 2;

export const MAX_REDIRECTS = 5;
export const MAX_ATTEMPTS = 3;
export const FAILED_RETRY_MS = 10 * MINUTE_MS;
export const CACHE_KEEP_MS = 30 * DAY_MS;

const STALL_MS = 15_000;
const SAM_FILE_ORIGINS = ['https://sam.gov', 'https://iae-fbo-attachments.s3.amazonaws.com'];

export type DocumentSettings = {
  origins: string[];
  maxBytes: number;
  maxPages: number;
  /** For one download, and again for one reading. */
  timeLimitMs: number;
  /** How long a host may send nothing. */
  stallMs: number;
  cacheBytes: number;
  /** For all contractors' own files together. */
  addedBytes: number;
  jobsAheadPerDay: number;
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
  const given = readEnv(env, {
    SAM_FILE_HOSTS: listSetting,
    DOCUMENT_MAX_MB: wholeSetting(64),
    DOCUMENT_MAX_PAGES: wholeSetting(2000),
    DOCUMENT_MAX_SECONDS: wholeSetting(120),
    DOCUMENT_CACHE_MB: wholeSetting(2048),
    DOCUMENT_ADDED_MB: wholeSetting(10_240),
    DOCUMENT_READ_AHEAD_JOBS: wholeSetting(200),
  });
  return {
    origins: byDefault ? SAM_FILE_ORIGINS : given.SAM_FILE_HOSTS.map(toOrigin),
    maxBytes: given.DOCUMENT_MAX_MB * MEGABYTE,
    maxPages: given.DOCUMENT_MAX_PAGES,
    timeLimitMs: given.DOCUMENT_MAX_SECONDS * 1000,
    stallMs: STALL_MS,
    cacheBytes: given.DOCUMENT_CACHE_MB * MEGABYTE,
    addedBytes: given.DOCUMENT_ADDED_MB * MEGABYTE,
    jobsAheadPerDay: given.DOCUMENT_READ_AHEAD_JOBS,
  };
}
