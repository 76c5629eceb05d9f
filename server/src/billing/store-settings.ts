import {createPrivateKey, X509Certificate} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {givenSettings, readEnv, wholeSetting, type Env} from '../runtime/env';
import {StartupError} from '../runtime/startup-error';

export type AppStoreSettings = {
  bundleId: string;
  appId: number;
  issuerId: string;
  keyId: string;
  key: string;
  root: Buffer;
};

export type PlaySettings = {
  packageName: string;
  account: {email: string; key: string};
  push: {audience: string; email: string} | undefined;
};

/** Half a store's settings is a mistake, and would otherwise show only when someone pays. */
function allOrNone<Name extends string>(env: Env, names: Name[]): Record<Name, string> | undefined {
  const given = givenSettings(env);
  const missing = names.filter(name => !given[name]);
  if (missing.length === names.length) {
    return undefined;
  }
  if (missing.length > 0) {
    throw new StartupError(
      `Set all of ${names.join(', ')} or none. Missing: ${missing.join(', ')}.`,
    );
  }
  return given as Record<Name, string>;
}

function fileSetting<T>(env: Env, name: string, holds: string, parse: (bytes: Buffer) => T): T {
  try {
    return parse(readFileSync(givenSettings(env)[name]!));
  } catch {
    throw new StartupError(`${name} must be the path of a readable file that holds ${holds}.`);
  }
}

function privateKeyPem(key: Buffer | string): string {
  return createPrivateKey(key).export({type: 'pkcs8', format: 'pem'}).toString();
}

function serviceAccount(bytes: Buffer): PlaySettings['account'] {
  const file: {client_email: string; private_key: string} = JSON.parse(
    new TextDecoder().decode(bytes),
  );
  return {email: file.client_email.trim(), key: privateKeyPem(file.private_key)};
}

export function readAppStoreSettings(env: Env): AppStoreSettings | undefined {
  const set = allOrNone(env, [
    'APP_STORE_BUNDLE_ID',
    'APP_STORE_APP_ID',
    'APP_STORE_ISSUER_ID',
    'APP_STORE_KEY_ID',
    'APP_STORE_KEY_FILE',
    'APP_STORE_ROOT_FILE',
  ]);
  return (
    set && {
      bundleId: set.APP_STORE_BUNDLE_ID,
      appId: readEnv(env, {APP_STORE_APP_ID: wholeSetting(0)}).APP_STORE_APP_ID,
      issuerId: set.APP_STORE_ISSUER_ID,
      keyId: set.APP_STORE_KEY_ID,
      key: fileSetting(env, 'APP_STORE_KEY_FILE', 'an In-App Purchase key (.p8)', privateKeyPem),
      root: fileSetting(
        env,
        'APP_STORE_ROOT_FILE',
        "Apple's root certificate",
        bytes => new X509Certificate(bytes).raw,
      ),
    }
  );
}

export function readPlaySettings(env: Env): PlaySettings | undefined {
  const set = allOrNone(env, ['PLAY_PACKAGE_NAME', 'PLAY_KEY_FILE']);
  const push = allOrNone(env, ['PLAY_PUSH_AUDIENCE', 'PLAY_PUSH_EMAIL']);
  return (
    set && {
      packageName: set.PLAY_PACKAGE_NAME,
      account: fileSetting(env, 'PLAY_KEY_FILE', "a service account's JSON key", serviceAccount),
      push: push && {audience: push.PLAY_PUSH_AUDIENCE, email: push.PLAY_PUSH_EMAIL},
    }
  );
}
