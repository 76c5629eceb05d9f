import {useEffect} from 'react';
import {useWhenBack} from '../../hooks/useWhenBack';
import {showSuccess} from '../../utils/toasts';
import {refreshCoachStatus} from '../coach/coachApi';
import {refreshPlan, usePlan} from './planApi';
import {planName} from './planWords';
import {reconcile, useUnconfirmedPayment} from './reconcile';
import {storefront} from './storefront';
import {useAccessGain} from './useAccessGain';

const RETRY_MS = 30_000;

// A phone with no store account is not told so until it tries to buy.
const reconcileQuietly = (): Promise<unknown> => reconcile().catch(() => {});

/** Keeps the server in step with the store, and the app with the plan, while a contractor is signed in. */
export function useStoreReconciliation(): void {
  useEffect(() => {
    // A refunded purchase may just drop off the store's list, leaving no receipt to send.
    const listening = storefront.onReceiptsChanged(() => reconcileQuietly().then(refreshPlan));
    storefront.startListening();
    return () => listening.remove();
  }, []);
  useWhenBack(reconcileQuietly);

  const unconfirmed = useUnconfirmedPayment();
  useEffect(() => {
    if (unconfirmed) {
      const timer = setInterval(reconcileQuietly, RETRY_MS);
      return () => clearInterval(timer);
    }
  }, [unconfirmed]);

  const unlimitedQuestions = usePlan().data?.unlimitedQuestions;
  useEffect(() => {
    void refreshCoachStatus();
  }, [unlimitedQuestions]);
  useAccessGain(plan => showSuccess(`${planName(plan)} is on.`));
}
