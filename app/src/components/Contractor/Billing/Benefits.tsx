import {FREE_BOOKINGS_PER_MONTH, FREE_QUESTIONS_PER_DAY} from '@bidfinder/core/billing/products';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Video from 'lucide-react-native/icons/video';
import type {ReactElement} from 'react';
import {Card} from '../../ui/Card';
import {ListRow} from '../../ui/ListRow';
import {Txt} from '../../ui/Txt';

export function Benefits(): ReactElement {
  return (
    <Card>
      <ListRow
        icon={MessageCircle}
        tone="amber"
        title="Unlimited Coach questions"
        detail={`Free plan: ${FREE_QUESTIONS_PER_DAY} a day, reset at midnight`}
      />
      <ListRow
        icon={Video}
        title="Unlimited adviser calls"
        detail={`Free plan: ${FREE_BOOKINGS_PER_MONTH} a month`}
      />
      <Txt kind="caption" ink="muted">
        Bids, the Scorecard and the guide stay free.
      </Txt>
    </Card>
  );
}
