import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {sellsHere} from '../../../features/billing/offers';
import {usePlan} from '../../../features/billing/planApi';
import {STORE_SOURCE} from '../../../features/billing/storefront';
import {useCheckout} from '../../../features/billing/useBilling';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {Waiting} from '../../ui/Waiting';
import {OutcomeBanner} from './OutcomeBanner';
import {PlanSummary} from './PlanSummary';
import {RestoreButton} from './RestoreButton';

export function PlanCard(): ReactElement {
  const navigation = useNavigation();
  const query = usePlan();
  const checkout = useCheckout();
  const plan = query.data;
  if (!plan) {
    return (
      <Card title="Your plan">
        <Waiting query={query} />
      </Card>
    );
  }
  const inBrowser = STORE_SOURCE === 'local';
  const openPaywall = () => navigation.navigate('Paywall', {reason: 'settings'});
  return (
    <PlanSummary plan={plan}>
      {!plan.premium && <Button label="Get Premium" onPress={openPaywall} />}
      {plan.premium && inBrowser && sellsHere(plan) && (
        <Button label="Manage subscription" onPress={openPaywall} />
      )}
      <OutcomeBanner outcome={checkout.outcome} />
      {(!inBrowser || sellsHere(plan)) && <RestoreButton checkout={checkout} />}
    </PlanSummary>
  );
}
