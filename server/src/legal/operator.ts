import {readEmail} from '@bidfinder/core/profile/sign-in';
import type {Stores} from '../billing/stores';
import type {Needs} from '../needs';
import {readEnv, textSetting} from '../runtime/env';
import {StartupError} from '../runtime/startup-error';

type Operator = {name: string; email: string};

/** Who runs this server. Only one that takes no money may leave it unsaid. */
export function readOperator({
  settings,
  stores,
  log,
}: Needs<'settings' | 'log'> & {stores: Stores}): Operator | undefined {
  const {OPERATOR_NAME: name, OPERATOR_EMAIL: contact} = readEnv(settings.env, {
    OPERATOR_NAME: textSetting,
    OPERATOR_EMAIL: textSetting,
  });
  const email = readEmail(contact ?? '');
  if (name && email) {
    return {name, email};
  }
  const problem =
    'The terms and privacy pages need OPERATOR_NAME, and one email address in OPERATOR_EMAIL.';
  if (name || contact || stores.app_store || stores.play_store) {
    throw new StartupError(problem);
  }
  if (settings.production) {
    log.warn(problem);
  }
  return undefined;
}
