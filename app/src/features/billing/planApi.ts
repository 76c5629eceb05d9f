import type {Claim, ClaimReply, Entitlement, Plan} from '@bidfinder/core/api/billing';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {queryClient} from '../cache/queryClient';
import {changeStored, keptOnDevice} from '../cache/storedQueries';
import {request} from '../http/request';

const PLAN_KEY = ['plan'];

const requestPlan = (): Promise<Plan> => request({url: '/entitlements'});

/** Only for showing: the server applies the limits. */
export function usePlan(): UseQueryResult<Plan> {
  return useQuery({
    queryKey: PLAN_KEY,
    queryFn: requestPlan,
    persister: keptOnDevice,
  });
}

export const lastPlan = (): Plan | undefined => queryClient.getQueryData(PLAN_KEY);

export function refreshPlan(): Promise<void> {
  return queryClient.invalidateQueries({queryKey: PLAN_KEY});
}

/** The server's word at this moment, never the device's copy. */
export async function currentPlan(): Promise<Plan> {
  const plan = await requestPlan();
  await changeStored(PLAN_KEY, () => plan);
  return plan;
}

export async function claimPurchase(data: Claim): Promise<Entitlement> {
  const {entitlement, ...plan} = await request<ClaimReply>({
    method: 'post',
    url: '/entitlements',
    data,
  });
  await changeStored(PLAN_KEY, () => plan);
  return entitlement;
}
