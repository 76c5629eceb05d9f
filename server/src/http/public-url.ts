import {hasPublicUrl, type Settings} from '../runtime/settings';
import type {Api} from './api';
import {HttpError} from './errors';

/** Refuses what would need a link to this server while it does not know its own address. */
export function requirePublicUrl(settings: Settings): void {
  if (!hasPublicUrl(settings)) {
    throw new HttpError(409, 'not_offered', 'This server offers no mail updates or calendar.');
  }
}

/** With no closing slash. It never comes from a request's Host header, which the caller chooses. */
export function publicUrlOf(api: Api, settings: Settings): string {
  requirePublicUrl(settings);
  return settings.publicUrl ?? api.listeningOrigin;
}
