import {HOUR_MS} from '@bidfinder/core/units/time';
import type {FastifyRequest} from 'fastify';
import type {Limit, LimitNeeds} from '../limits/counters';
import {limitByAddress} from '../limits/per-address';
import {limitByProfile} from '../limits/per-profile';
import {accessOf, purchasesOf} from './access';

// Each check spends some of the operator's quota at the store.
const CHECKS = {
  name: 'claims',
  limit: 600,
  windowMs: HOUR_MS,
  message: 'Too many purchase checks. Try again in an hour.',
};

/** Someone who has only just paid is not known as a payer yet. */
const FIRST_CHECKS = {...CHECKS, name: 'first claims', limit: 10};

export async function limitChecks(services: LimitNeeds, request: FastifyRequest): Promise<void> {
  const {id} = request.account;
  const hasBought = (await purchasesOf(services.db, id)).length > 0;
  await (hasBought
    ? limitByProfile(services, id, CHECKS)
    : limitByProfile(services, id, FIRST_CHECKS).catch(() =>
        limitByAddress(services, request, CHECKS),
      ));
}

/** Counts a payer by profile, and anyone else by network address. */
export async function limitUse(
  services: LimitNeeds,
  request: FastifyRequest,
  rule: Limit,
): Promise<void> {
  const {id} = request.account;
  const pays = (await accessOf(services.db, id, services.clock.now())).unlimitedQuestions;
  await (pays ? limitByProfile(services, id, rule) : limitByAddress(services, request, rule));
}
