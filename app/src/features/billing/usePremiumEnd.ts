import {useEffect} from 'react';
import {remember, useDeviceState} from '../../store/deviceStore';
import {planSlice} from '../../store/planSlice';
import {usePlan} from './planApi';

/** `ended` holds from the moment that Premium is found gone until the user has been told. */
export function usePremiumEnd(): {ended: boolean; dismiss: () => void} {
  const premium = usePlan().data?.premium;
  const hadPremium = useDeviceState(({plan}) => plan.hadPremium);
  useEffect(() => {
    if (premium && !hadPremium) {
      void remember(planSlice.actions.premiumSeen(true));
    }
  }, [premium, hadPremium]);
  return {
    ended: hadPremium && premium === false,
    dismiss: () => remember(planSlice.actions.premiumSeen(false)),
  };
}
