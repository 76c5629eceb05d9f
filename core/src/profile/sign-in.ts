import {visibleText} from '../units/typed-text';

export const MAX_EMAIL_LENGTH = 254;
export const CODE_LIFE_MINUTES = 10;

export const EMAIL_HINT = 'Enter an email address, such as name@example.com';
export const CODE_HINT = 'Enter the 6 digits from the email';

const EMAIL = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@[a-z\d-]+(\.[a-z\d-]+)+$/;

/** One address in lower case, as people type or paste it ("Pat <Pat@example.com>"); null for anything else. */
export function readEmail(text: string): string | null {
  const typed = visibleText(text).toLowerCase();
  const email = /^[^<>@]*<([^<>]*)>$/.exec(typed)?.[1] ?? typed.replace(/^mailto:/, '');
  return email.length <= MAX_EMAIL_LENGTH && EMAIL.test(email) ? email : null;
}

/** The six digits of a sign-in code, which may be typed in groups; null for anything else. */
export function readCode(text: string): string | null {
  const digits = visibleText(text).replace(/[\s.-]/g, '');
  return /^\d{6}$/.test(digits) ? digits : null;
}
