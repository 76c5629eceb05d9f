import {createHash} from 'node:crypto';
import type {FastifyRequest} from 'fastify';
import ipaddr from 'ipaddr.js';
import {enforce, type Limit, type LimitNeeds} from './counters';

export type Caller = Pick<FastifyRequest, 'ip'>;

/** One IPv6 customer holds a whole /64, so that is what counts as an address. */
function networkOf(ip: string): string {
  // Some proxies add the caller's port, and some write "unknown".
  const bare = /^\[(.+)\]|^([\d.]+):\d+$/.exec(ip)?.findLast(Boolean) ?? ip;
  return ipaddr.isValid(bare)
    ? ipaddr.process(bare).toByteArray().slice(0, 8).join('.')
    : 'unknown';
}

export function addressKey({ip}: Caller, name: string): string {
  return `${name}:${createHash('sha256').update(networkOf(ip)).digest('base64url')}`;
}

/** For what makes or spends free allowance. In a transaction, pass its handle as `db`. */
export function limitByAddress(services: LimitNeeds, caller: Caller, rule: Limit): Promise<void> {
  return enforce(services, addressKey(caller, rule.name), rule);
}
