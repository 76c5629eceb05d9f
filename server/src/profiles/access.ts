import type {FastifyRequest} from 'fastify';
import type {Api} from '../http/api';
import {HttpError} from '../http/errors';
import type {Needs} from '../needs';
import {countFirstUse} from './new-profiles';
import type {Account} from './profiles';
import {findCaller} from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** The caller. Not set on public routes. */
    account: Account;
  }
}

async function admit(
  services: Needs<'db' | 'clock' | 'settings'>,
  request: FastifyRequest,
): Promise<void> {
  const account = await findCaller(services, request);
  if (!account) {
    throw new HttpError(401, 'unauthorized', 'This session has ended.');
  }
  if (request.routeOptions.config.access === 'adviser' && account.role !== 'adviser') {
    throw new HttpError(403, 'forbidden', 'This is for advisers only.');
  }
  request.account = account;
  await countFirstUse(services, request);
}

/** Closes every route that does not say otherwise. */
export function requireAccess(api: Api, services: Needs<'db' | 'clock' | 'settings'>): void {
  api.decorateRequest('account');
  api.addHook('onRequest', (request, _reply, done) => {
    if (request.routeOptions.config.access === 'public' || request.is404) {
      done();
    } else {
      admit(services, request).then(() => done(), done);
    }
  });
}
