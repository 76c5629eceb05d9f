import {enforce, type Limit, type LimitNeeds} from './counters';

/** For what a payer or a returning user does: thousands of phones can share one network address. */
export function limitByProfile(
  services: LimitNeeds,
  profileId: string,
  rule: Limit,
): Promise<void> {
  return enforce(services, `${rule.name}:${profileId}`, rule);
}
