import type {FirmDate} from './firm-dates';

export const DISPUTED_DATE = 'Another of its documents gives a different date. Ask the buyer.';

export function labelOfFirmDate(date: FirmDate): string {
  switch (date.kind) {
    case 'deadline':
      return date.stage === 'open' ? 'Offers due' : 'Responses due';
    case 'sign-up':
      return 'Site visit sign-up due';
    case 'site-visit':
      return date.mandatory ? 'Mandatory site visit' : 'Site visit';
    case 'questions':
      return 'Questions due';
  }
}
