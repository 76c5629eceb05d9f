import {resolve} from 'node:path';
import ipaddr from 'ipaddr.js';

export type Env = Record<string, string | undefined>;

export type Flags = {live?: boolean; production?: boolean; notices?: string[]; now?: string};

/** What every area needs. An area reads its own settings from `env`, with the readers below. */
export type Settings = {
  env: Env;
  production: boolean;
  source: 'samples' | 'files' | 'live';
  noticeFiles: string[];
  startAt: Date | undefined;
  host: string;
  port: number;
  dataDir: string;
  databaseUrl: string | undefined;
  adviserEmails: string[];
  rateLimits: boolean;
  trustedProxies: string[];
  logLevel: string;
};

/** A reason not to start that the operator can act on. It is shown without a stack. */
export class StartupError extends Error {}

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'];

/** Blank and `none` both mean "not set". */
export function textSetting(env: Env, name: string): string | undefined {
  const value = env[name]?.trim();
  return value && value.toLowerCase() !== 'none' ? value : undefined;
}

export function listSetting(env: Env, name: string): string[] {
  return (
    textSetting(env, name)
      ?.split(/[,\s]+/)
      .filter(Boolean) ?? []
  );
}

export function numberSetting(env: Env, name: string, fallback: number): number {
  const value = textSetting(env, name);
  if (value !== undefined && !/^\d+$/.test(value)) {
    throw new StartupError(`${name} must be a whole number.`);
  }
  return value === undefined ? fallback : Number(value);
}

export function urlSetting(
  env: Env,
  name: string,
  protocols = ['https', 'http'],
): string | undefined {
  const value = textSetting(env, name);
  if (value !== undefined && !protocols.includes(URL.parse(value)?.protocol.slice(0, -1) ?? '')) {
    throw new StartupError(
      `${name} must be a URL that starts with ${protocols.join(':// or ')}://.`,
    );
  }
  return value;
}

function checkProduction(flags: Flags, env: Env): void {
  const problems = [
    ...['DATABASE_URL', 'SMTP_URL']
      .filter(name => !textSetting(env, name))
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

function readProxies(env: Env): string[] {
  const proxies = listSetting(env, 'TRUSTED_PROXIES');
  const isAddress = (text: string) => /[.:]/.test(text) && ipaddr.isValid(text);
  const isRange = (text: string) => ipaddr.isValidCIDR(text) && !text.endsWith('/0');
  if (!proxies.every(proxy => isAddress(proxy) || isRange(proxy))) {
    throw new StartupError('TRUSTED_PROXIES must list addresses or ranges, such as 10.0.0.0/8.');
  }
  return proxies;
}

export function readSettings(flags: Flags, env: Env): Settings {
  const noticeFiles = flags.notices ?? [];
  const logLevel = textSetting(env, 'LOG_LEVEL') ?? 'info';
  if (flags.production) {
    checkProduction(flags, env);
  }
  if (flags.live && noticeFiles.length > 0) {
    throw new StartupError('Choose --live or --notices, not both.');
  }
  if (!LOG_LEVELS.includes(logLevel)) {
    throw new StartupError(`LOG_LEVEL must be one of ${LOG_LEVELS.join(', ')}.`);
  }
  const localSource = noticeFiles.length > 0 ? 'files' : 'samples';
  return {
    env,
    production: Boolean(flags.production),
    source: flags.production || flags.live ? 'live' : localSource,
    noticeFiles: noticeFiles.map(file => resolve(file)),
    startAt: readStart(flags.now),
    host: textSetting(env, 'HOST') ?? '127.0.0.1',
    port: numberSetting(env, 'PORT', 4700),
    dataDir: resolve(textSetting(env, 'DATA_DIR') ?? '.data'),
    databaseUrl: urlSetting(env, 'DATABASE_URL', ['postgres', 'postgresql']),
    adviserEmails: listSetting(env, 'ADVISER_EMAILS').map(email => email.toLowerCase()),
    rateLimits: textSetting(env, 'RATE_LIMITS') !== 'off',
    trustedProxies: readProxies(env),
    logLevel,
  };
}
