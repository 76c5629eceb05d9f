import {findCaller} from '../accounts/sessions';
import type {Services} from '../services';
import type {Api} from './api';
import {HttpError} from './errors';

/** Closes every route that does not say otherwise. */
export function requireAccess(api: Api, services: Services): void {
  api.decorateRequest('account');
  api.addHook('onRequest', async request => {
    const {access} = request.routeOptions.config;
    if (access === 'public' || request.is404) {
      return;
    }
    const account = await findCaller(services, request);
    if (!account) {
      throw new HttpError(401, 'unauthorized', 'This session has ended.');
    }
    if (access === 'adviser' && account.role !== 'adviser') {
      throw new HttpError(403, 'forbidden', 'This is for advisers only.');
    }
    request.account = account;
  });
}
