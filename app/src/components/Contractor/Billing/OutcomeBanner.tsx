import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import type {Outcome} from '../../../features/billing/billing';
import {OUTCOME_WORDS} from '../../../features/billing/outcomeWords';
import {forgetPending, pendingPurchases} from '../../../features/billing/pendingPurchases';
import {STORE_SOURCE} from '../../../features/billing/storefront';
import {Banner} from '../../ui/Banner';

type Props = {outcome: Outcome | null};

export function OutcomeBanner({outcome}: Props): ReactElement | null {
  if (!outcome) {
    return null;
  }
  const [tone, message] = OUTCOME_WORDS[outcome];
  // The App Store does not tell the app of a refusal, so the user may.
  const unheard =
    outcome === 'pending' && STORE_SOURCE === 'app_store' ? pendingPurchases()[0] : undefined;
  return (
    <Banner
      icon={tone === 'green' ? CircleCheck : Info}
      tone={tone}
      message={message}
      action={
        unheard && {label: 'It was declined', onPress: () => forgetPending(unheard.productId)}
      }
    />
  );
}
