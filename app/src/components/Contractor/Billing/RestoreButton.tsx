import type {ReactElement} from 'react';
import type {Checkout} from '../../../features/billing/useBilling';
import {Button} from '../../ui/Button';

type Props = {checkout: Checkout};

export function RestoreButton({checkout: {start, running}}: Props): ReactElement {
  return (
    <Button
      look="outline"
      label="Restore purchases"
      busy={running === 'restore'}
      onPress={() => start('restore')}
    />
  );
}
