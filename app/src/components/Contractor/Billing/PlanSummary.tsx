import type {Plan} from '@bidfinder/core/api/billing';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import type {ReactElement, ReactNode} from 'react';
import {allowances, planName, purchasesToShow, standing} from '../../../features/billing/planWords';
import {PRODUCT_NAMES} from '../../../features/billing/productWords';
import {useNow} from '../../../hooks/useNow';
import {Card} from '../../ui/Card';
import {ListRow} from '../../ui/ListRow';
import {Pill} from '../../ui/Pill';
import {Txt} from '../../ui/Txt';
import {ManageLinks} from './ManageLinks';

type Props = {plan: Plan; children?: ReactNode};

export function PlanSummary({plan, children}: Props): ReactElement {
  const {zone} = useNow();
  return (
    <Card
      title="Your plan"
      aside={<Pill label={planName(plan)} tone={plan.unlimitedQuestions ? 'green' : 'grey'} />}>
      <Txt kind="small" ink="muted">
        {allowances(plan)}
      </Txt>
      {purchasesToShow(plan).map((purchase, index) => (
        <ListRow
          key={index}
          icon={purchase.inForce ? BadgeCheck : Clock}
          tone={purchase.state === 'active' ? 'green' : 'amber'}
          label={purchase.sandbox ? 'Test purchase' : undefined}
          title={PRODUCT_NAMES[purchase.productId]}
          detail={standing(purchase, zone)}
        />
      ))}
      <ManageLinks />
      {children}
    </Card>
  );
}
