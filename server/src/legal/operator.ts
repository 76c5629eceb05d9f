import {readEmail} from '@bidfinder/core/sign-in';
import type {Services} from '../services';
import {StartupError, textSetting} from '../settings';

type Operator = {name: string; email: string};

/** Who runs this server. Only one that takes no money may leave it unsaid. */
export function readOperator({settings, stores, log}: Services): Operator | undefined {
  const name = textSetting(settings.env, 'OPERATOR_NAME');
  const contact = textSetting(settings.env, 'OPERATOR_EMAIL');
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
