import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import type {Outcome} from '../../../features/billing/billing';
import {OUTCOME_WORDS} from '../../../features/billing/outcomeWords';
import {Banner} from '../../ui/Banner';

type Props = {outcome: Outcome | null};

export function OutcomeBanner({outcome}: Props): ReactElement | null {
  if (!outcome) {
    return null;
  }
  const [tone, message] = OUTCOME_WORDS[outcome];
  return <Banner icon={tone === 'green' ? CircleCheck : Info} tone={tone} message={message} />;
}
