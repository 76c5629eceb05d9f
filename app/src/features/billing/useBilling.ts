import type {ProductId} from '@bidfinder/core/billing/products';
import {useMutation, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useContractor} from '../profile/contractor';
import {billingFor, type Outcome, type Product} from './billing';
import {useUnconfirmedPayment} from './reconcile';
import {useAccessGain} from './useAccessGain';

type Task = ProductId | 'restore';

export type Checkout = {
  /** Buys a product or restores. It does nothing while another task runs. */
  start: (task: Task) => void;
  running: Task | null;
  outcome: Outcome | null;
};

/** Never kept on the device: prices follow the store account's country. */
export function useProducts(enabled: boolean): UseQueryResult<Product[]> {
  const {products} = billingFor(useContractor().id);
  return useQuery({queryKey: ['products'], queryFn: products, enabled});
}

export function useCheckout(onOutcome?: (outcome: Outcome) => void): Checkout {
  const billing = billingFor(useContractor().id);
  const unconfirmed = useUnconfirmedPayment();
  const {
    mutate,
    reset,
    isPending,
    variables,
    data = null,
  } = useMutation({
    mutationFn: (task: Task) => (task === 'restore' ? billing.restore() : billing.purchase(task)),
    onSuccess: onOutcome,
  });
  useAccessGain(() => data === 'pending' && reset());
  // Whether a payment is unconfirmed changes in the background, before a task as well as after it.
  const settled = data === 'unconfirmed' ? null : data;
  return {
    start: task => isPending || mutate(task),
    running: isPending ? variables : null,
    outcome: unconfirmed ? 'unconfirmed' : settled,
  };
}
