import type {Plan} from '@bidfinder/core/api/billing';
import {PRODUCT_IDS} from '@bidfinder/core/billing/products';
import {useEffect, useEffectEvent, useRef} from 'react';
import {covers} from './offers';
import {usePlan} from './planApi';

/** Calls back when the plan comes to give more, whether by a purchase, a restore or a late approval. */
export function useAccessGain(onGain: (plan: Plan) => void): void {
  const plan = usePlan().data;
  const last = useRef(plan);
  const gained = useEffectEvent(onGain);
  useEffect(() => {
    const before = last.current;
    last.current = plan;
    if (plan && before && PRODUCT_IDS.some(id => covers(plan, id) && !covers(before, id))) {
      gained(plan);
    }
  }, [plan]);
}
