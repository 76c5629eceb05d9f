import type {FastifyRequest} from 'fastify';
import {findCaller} from '../accounts/sessions';
import type {Services} from '../services';
import type {Api} from './api';
import {HttpError} from './errors';

async function admit(services: Services, request: FastifyRequest): Promise<void> {
  const account = await findCaller(services, request);
  if (!account) {
    throw new HttpError(401, 'unauthorized', 'This session has ended.');
  }
  if (request.routeOptions.config.access === 'adviser' && account.role !== 'adviser') {
    throw new HttpError(403, 'forbidden', 'This is for advisers only.');
  }
  request.account = account;
}

/** Closes every route that does not say otherwise. */
export function requireAccess(api: Api, services: Services): void {
  api.decorateRequest('account');
  api.addHook('onRequest', (request, _reply, done) => {
    if (request.routeOptions.config.access === 'public' || request.is404) {
      done();
    } else {
      admit(services, request).then(() => done(), done);
    }
  });
}
