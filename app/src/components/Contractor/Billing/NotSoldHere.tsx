import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactElement} from 'react';
import {STORE_SOURCE} from '../../../features/billing/storefront';
import {Card} from '../../ui/Card';
import {Txt} from '../../ui/Txt';

const IN_A_BROWSER = {
  title: 'Purchases are made in the phone app',
  advice: 'Buy there, then link the same email in Settings on both devices to use your plan here.',
};
const ON_A_PHONE = {
  title: 'Purchases are not open yet',
  advice: 'The free plan keeps working. Check back later.',
};

export function NotSoldHere(): ReactElement {
  const {title, advice} = STORE_SOURCE === 'local' ? IN_A_BROWSER : ON_A_PHONE;
  return (
    <Card title={title} icon={Smartphone}>
      <Txt kind="small">{advice}</Txt>
    </Card>
  );
}
