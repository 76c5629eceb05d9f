import type {Settings} from '../settings';

export type Mailer = object;

export function createMailer(_settings: Settings): Mailer {
  return {};
}
