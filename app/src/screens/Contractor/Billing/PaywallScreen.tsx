import {PRODUCT_IDS, type ProductId} from '@bidfinder/core/billing/products';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {Benefits} from '../../../components/Contractor/Billing/Benefits';
import {NotSoldHere} from '../../../components/Contractor/Billing/NotSoldHere';
import {OutcomeBanner} from '../../../components/Contractor/Billing/OutcomeBanner';
import {PlanSummary} from '../../../components/Contractor/Billing/PlanSummary';
import {PolicyLinks} from '../../../components/Contractor/Billing/PolicyLinks';
import {ProductList} from '../../../components/Contractor/Billing/ProductList';
import {RestoreButton} from '../../../components/Contractor/Billing/RestoreButton';
import {TestStorePanel} from '../../../components/Contractor/Billing/TestStorePanel';
import {Banner} from '../../../components/ui/Banner';
import {Button} from '../../../components/ui/Button';
import {IconButton} from '../../../components/ui/IconButton';
import {Page} from '../../../components/ui/Page';
import {TabHeader} from '../../../components/ui/TabHeader';
import {Txt} from '../../../components/ui/Txt';
import {Waiting} from '../../../components/ui/Waiting';
import {isOffered, sellsHere, type PaywallReason} from '../../../features/billing/offers';
import {OUTCOME_WORDS} from '../../../features/billing/outcomeWords';
import {usePlan} from '../../../features/billing/planApi';
import {isLive} from '../../../features/billing/planWords';
import {buyLabel, paymentTerms} from '../../../features/billing/productWords';
import {STORE_SOURCE} from '../../../features/billing/storefront';
import {useAccessGain} from '../../../features/billing/useAccessGain';
import {useCheckout, useProducts} from '../../../features/billing/useBilling';
import type {ScreenProps} from '../../../types/routes';
import {textScale} from '../../../utils/textScale';
import {showSuccess} from '../../../utils/toasts';

const REASONS: Record<PaywallReason, string> = {
  questions: "You've used today's free questions",
  bookings: "You've used this month's free call",
  settings: 'More help with every bid',
};

export function PaywallScreen({navigation, route}: ScreenProps<'Paywall'>): ReactElement {
  const {reason} = route.params;
  const planQuery = usePlan();
  const plan = planQuery.data;
  const selling = !!plan && sellsHere(plan);
  const testing = selling && STORE_SOURCE === 'local';
  const wanted = PRODUCT_IDS.filter(id => plan && isOffered(id, plan, reason));
  const products = useProducts(selling);
  const offered = (selling && products.data?.filter(({id}) => wanted.includes(id))) || [];
  const [chosenId, choose] = useState<ProductId>();
  const chosen = offered.find(({id}) => id === chosenId) ?? offered[0];

  // The screen closes on success, so this has to be said in a toast.
  const checkout = useCheckout(
    outcome => outcome === 'already_owned' && showSuccess(OUTCOME_WORDS[outcome][1]),
  );
  useAccessGain(() => navigation.isFocused() && navigation.goBack());

  const payment = (
    <>
      <OutcomeBanner outcome={checkout.outcome} />
      {chosen && checkout.mayBuy && (
        <>
          <Button
            label={buyLabel(chosen)}
            busy={checkout.running === chosen.id}
            onPress={() => checkout.start(chosen.id)}
          />
          <Txt kind="caption" ink="muted">
            {paymentTerms(chosen, STORE_SOURCE)}
          </Txt>
        </>
      )}
    </>
  );
  // In large text a full header and a fixed foot would leave no room for the plans.
  const largeText = textScale() > 1.25;
  const pitchInHeader = !plan?.premium && !largeText;

  return (
    <Page
      header={
        <TabHeader
          title={pitchInHeader ? 'Upgrade to Premium' : 'Premium'}
          subtitle={pitchInHeader ? REASONS[reason] : undefined}
          aside={
            <IconButton icon={X} label="Close" ink="onAccent" onPress={() => navigation.goBack()} />
          }
        />
      }
      footer={!largeText && payment}>
      {largeText && !plan?.premium && <Txt kind="smallStrong">{REASONS[reason]}</Txt>}
      {testing && (
        <Banner icon={FlaskConical} tone="blue" message="Test store: no money is taken." />
      )}
      {plan?.entitlements.some(isLive) && <PlanSummary plan={plan} />}
      {!plan?.premium && <Benefits />}
      {!plan && <Waiting query={planQuery} />}
      {wanted.length > 0 &&
        (selling ? (
          <ProductList
            query={products}
            offered={offered}
            chosen={chosen}
            onChoose={id => checkout.running || choose(id)}
          />
        ) : (
          <NotSoldHere />
        ))}
      {largeText && payment}
      {selling && <RestoreButton checkout={checkout} />}
      <PolicyLinks />
      {testing && <TestStorePanel />}
    </Page>
  );
}
