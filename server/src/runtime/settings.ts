import {resolve} from 'node:path';
import {OneOf} from '@bidfinder/core/api/schema';
import {Type} from '@sinclair/typebox';
import ipaddr from 'ipaddr.js';
import {
  givenSettings,
  listSetting,
  readEnv,
  textSetting,
  urlSetting,
  wholeSetting,
  type Env,
} from './env';
import {StartupError} from './startup-error';

export type Flags = {
  live?: boolean;
  production?: boolean;
  notices?: string[];
  awards?: string[];
  now?: string;
};

/** What every area needs. An area reads its own settings from `env`, with `readEnv`. */
export type Settings = {
  env: Env;
  production: boolean;
  source: 'samples' | 'files' | 'live';
  noticeFiles: string[];
  /** Paths and addresses of yearly archives. */
  awardSources: (string | URL)[];
  startAt: Date | undefined;
  host: string;
  port: number;
  dataDir: string;
  databaseUrl: string | undefined;
  /** With no closing slash. */
  publicUrl: string | undefined;
  adviserEmails: string[];
  rateLimits: boolean;
  trustedProxies: string[];
  logLevel: string;
};

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'];

function checkProduction(flags: Flags, env: Env): void {
  const problems = [
    ...['DATABASE_URL', 'SMTP_URL']
      .filter(name => !givenSettings(env)[name])
      .map(name => `${name} is missing`),
    ...['COACH_BASE_URL', 'SAM_API_KEY']
      .filter(name => !env[name]?.trim())
      .map(name => `${name} is missing (set it to "none" to go without)`),
    ...(flags.now ? ['--now is for local mode only'] : []),
    ...(flags.notices?.length ? ['--notices is for local mode only'] : []),
  ];
  if (problems.length > 0) {
    throw new StartupError(`Cannot start in production mode: ${problems.join('; ')}.`);
  }
}

function readStart(now: string | undefined): Date | undefined {
  if (
    now !== undefined &&
    (!/^\d{4}-\d\d-\d\d(T.+(Z|[+-]\d\d:\d\d))?$/.test(now) || isNaN(Date.parse(now)))
  ) {
    throw new StartupError('--now must be an instant such as 2026-04-25T12:00:00Z.');
  }
  return now === undefined ? undefined : new Date(now);
}

function readAwardSource(source: string): string | URL {
  if (source.trim() && !/^[a-z]+:\/\//i.test(source)) {
    return resolve(source);
  }
  if (!/^https?:/i.test(source) || !URL.canParse(source)) {
    throw new StartupError(
      '--awards must be a file, or an address that starts with http or https.',
    );
  }
  return new URL(source);
}

function checkProxies(proxies: string[]): string[] {
  const isAddress = (text: string) => /[.:]/.test(text) && ipaddr.isValid(text);
  const isRange = (text: string) => ipaddr.isValidCIDR(text) && !text.endsWith('/0');
  if (!proxies.every(proxy => isAddress(proxy) || isRange(proxy))) {
    throw new StartupError('TRUSTED_PROXIES must list addresses or ranges, such as 10.0.0.0/8.');
  }
  return proxies;
}

function checkPublicUrl({href, origin, pathname}: URL): string {
  if (href !== origin + pathname) {
    throw new StartupError('PUBLIC_URL must be a plain address, such as https://bids.example.com.');
  }
  return href.replace(/\/+$/, '');
}

/** Mail and calendars need an address to link to. Local mode falls back on the one that it listens at. */
export const hasPublicUrl = ({production, publicUrl}: Settings): boolean =>
  !production || publicUrl !== undefined;

export function readSettings(flags: Flags, env: Env): Settings {
  const noticeFiles = flags.notices ?? [];
  if (flags.production) {
    checkProduction(flags, env);
  }
  if (flags.live && noticeFiles.length > 0) {
    throw new StartupError('Choose --live or --notices, not both.');
  }
  const given = readEnv(env, {
    HOST: Type.String({default: '127.0.0.1'}),
    PORT: wholeSetting(4700),
    DATA_DIR: Type.String({default: '.data'}),
    DATABASE_URL: urlSetting(['postgres', 'postgresql']),
    PUBLIC_URL: urlSetting(),
    ADVISER_EMAILS: listSetting,
    RATE_LIMITS: textSetting,
    TRUSTED_PROXIES: listSetting,
    LOG_LEVEL: Type.Unsafe<string>({
      ...OneOf(LOG_LEVELS),
      default: 'info',
      description: `one of ${LOG_LEVELS.join(', ')}`,
    }),
  });
  const localSource = noticeFiles.length > 0 ? 'files' : 'samples';
  return {
    env,
    production: Boolean(flags.production),
    source: flags.production || flags.live ? 'live' : localSource,
    noticeFiles: noticeFiles.map(file => resolve(file)),
    awardSources: (flags.awards ?? []).map(readAwardSource),
    startAt: readStart(flags.now),
    host: given.HOST,
    port: given.PORT,
    dataDir: resolve(given.DATA_DIR),
    databaseUrl: given.DATABASE_URL,
    publicUrl: given.PUBLIC_URL && checkPublicUrl(new URL(given.PUBLIC_URL)),
    adviserEmails: given.ADVISER_EMAILS.map(email => email.toLowerCase()),
    rateLimits: given.RATE_LIMITS !== 'off',
    trustedProxies: checkProxies(given.TRUSTED_PROXIES),
    logLevel: given.LOG_LEVEL,
  };
}
