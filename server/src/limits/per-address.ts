import {createHash} from 'node:crypto';
import type {FastifyRequest} from 'fastify';
import ipaddr from 'ipaddr.js';
import {HttpError} from '../http/errors';
import type {Needs} from '../needs';
import {takeOne} from './counters';

export type AddressLimit = {name: string; limit: number; windowMs: number; message: string};

/** One IPv6 customer holds a whole /64, so that is what counts as an address. */
function networkOf(ip: string): string {
  // Some proxies add the caller's port, and some write "unknown".
  const bare = /^\[(.+)\]|^([\d.]+):\d+$/.exec(ip)?.findLast(Boolean) ?? ip;
  return ipaddr.isValid(bare)
    ? ipaddr.process(bare).toByteArray().slice(0, 8).join('.')
    : 'unknown';
}

export function addressKey(request: FastifyRequest, name: string): string {
  return `${name}:${createHash('sha256').update(networkOf(request.ip)).digest('base64url')}`;
}

/** Refuses with 429 once the caller's network address has used up `rule`. In a transaction, pass its handle as `db`. */
export async function limitByAddress(
  {db, clock, settings}: Needs<'db' | 'clock' | 'settings'>,
  request: FastifyRequest,
  {name, limit, windowMs, message}: AddressLimit,
): Promise<void> {
  const now = clock.now();
  const quota = {
    key: addressKey(request, name),
    limit,
    now,
    resetsAt: new Date(now.getTime() + windowMs),
  };
  if (settings.rateLimits && !(await takeOne(db, quota))) {
    throw new HttpError(429, 'too_many', message);
  }
}
