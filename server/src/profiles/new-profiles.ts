import {HOUR_MS} from '@bidfinder/core/units/time';
import {eq} from 'drizzle-orm';
import type {FastifyRequest} from 'fastify';
import type {LimitNeeds} from '../limits/counters';
import {limitByAddress, type Caller} from '../limits/per-address';
import {profiles} from './tables';

const NEW_PROFILES = {
  name: 'profiles',
  limit: 60,
  windowMs: HOUR_MS,
  message: 'Too many new profiles from this network. Try again in an hour.',
};

/** Such a profile has no allowance, so this only bounds the rows that one machine can make. */
const SIGN_IN_PROFILES = {...NEW_PROFILES, name: 'sign-in profiles', limit: 3000};

const SIGN_IN_ROUTES = ['GET /me', 'POST /sessions/link'];

export function limitNewProfile(
  services: LimitNeeds,
  caller: Caller,
  signInOnly: boolean,
): Promise<void> {
  return limitByAddress(services, caller, signInOnly ? SIGN_IN_PROFILES : NEW_PROFILES);
}

/** A profile that was started for signing in counts as a new one once it is put to any other use. */
export async function countFirstUse(services: LimitNeeds, request: FastifyRequest): Promise<void> {
  const {account, method, routeOptions} = request;
  if (account.signInOnly && !SIGN_IN_ROUTES.includes(`${method} ${routeOptions.url}`)) {
    await limitByAddress(services, request, NEW_PROFILES);
    await services.db.update(profiles).set({signInOnly: false}).where(eq(profiles.id, account.id));
  }
}
