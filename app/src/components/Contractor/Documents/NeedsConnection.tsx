import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';

type Props = {onRetry?: () => void};

export function NeedsConnection({onRetry}: Props): ReactElement {
  return (
    <EmptyState
      icon={WifiOff}
      title="Attachments need a connection"
      message="You can still read the notice and this bid's facts.">
      {onRetry && <Button label="Try again" onPress={onRetry} />}
    </EmptyState>
  );
}
