import type {Plan} from '@bidfinder/core/api/billing';
import type {ProductId} from '@bidfinder/core/billing/products';
import {useIsFocused} from '@react-navigation/native';
import {useMutation, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useDeviceState} from '../../store/deviceStore';
import {useContractor} from '../profile/contractor';
import {billingFor, type Outcome, type Product} from './billing';
import {lastPlan, usePlan} from './planApi';
import {useUnconfirmedPayment} from './reconcile';

type Task = ProductId | 'restore';

export type Checkout = {
  /** Buys a product or restores. It does nothing while another task runs. */
  start: (task: Task) => void;
  running: Task | null;
  outcome: Outcome | null;
  /** False while an earlier payment is unsettled. */
  mayBuy: boolean;
};

/** Never kept on the device: prices follow the store account's country. */
export function useProducts(enabled: boolean): UseQueryResult<Product[]> {
  const {products} = billingFor(useContractor().id);
  return useQuery({queryKey: ['products'], queryFn: products, enabled});
}

/** What a plan gives. An outcome is old news once this has changed. */
const accessOf = (plan: Plan | undefined): string => `${plan?.premium} ${plan?.unlimitedQuestions}`;

export function useCheckout(onOutcome?: (outcome: Outcome) => void): Checkout {
  const billing = billingFor(useContractor().id);
  const unconfirmed = useUnconfirmedPayment();
  const pending = useDeviceState(({plan}) => plan.pending.length > 0);
  const access = accessOf(usePlan().data);
  const focused = useIsFocused();
  const {mutate, reset, isPending, variables, data} = useMutation({
    async mutationFn(task: Task) {
      const outcome = await (task === 'restore' ? billing.restore() : billing.purchase(task));
      return {outcome, access: accessOf(lastPlan())};
    },
    onSuccess: ({outcome}) => onOutcome?.(outcome),
  });
  useEffect(() => {
    if (data && !focused) {
      reset();
    }
  }, [data, focused, reset]);

  // These two change in the background, before a task as well as after it.
  const waiting = unconfirmed ? 'unconfirmed' : pending ? 'pending' : null;
  const isCurrent =
    data?.access === access && data.outcome !== 'unconfirmed' && data.outcome !== 'pending';
  return {
    start: task => isPending || mutate(task),
    running: isPending ? variables : null,
    outcome: waiting ?? (isCurrent ? data.outcome : null),
    mayBuy: waiting === null,
  };
}
