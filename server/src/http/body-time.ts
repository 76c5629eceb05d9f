import {MINUTE_MS} from '@bidfinder/core/units/time';
import type {Api} from './api';

/** Node has one limit for every request, so it is set for a file on a poor signal, and the shorter one is kept here. */
export const SLOW_BODY_MS = 10 * MINUTE_MS;
const USUAL_MS = 30_000;

export function limitSendingTime(api: Api): void {
  api.server.headersTimeout = USUAL_MS;
  api.addHook('onRequest', (request, _reply, done) => {
    const {raw, headers} = request;
    if (
      (headers['content-length'] || headers['transfer-encoding']) &&
      !request.routeOptions.config.hasSlowBody
    ) {
      const timer = setTimeout(() => {
        if (!raw.complete) {
          // Fastify answers this error with 408, as it does Node's own.
          const late = Object.assign(new Error('Too slow'), {code: 'ERR_HTTP_REQUEST_TIMEOUT'});
          api.server.emit('clientError', late, raw.socket);
        }
      }, USUAL_MS).unref();
      raw.once('close', () => clearTimeout(timer));
    }
    done();
  });
}
