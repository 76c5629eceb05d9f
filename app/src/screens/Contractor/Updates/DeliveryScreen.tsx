import Mail from 'lucide-react-native/icons/mail';
import type {ReactElement} from 'react';
import {CalendarCard} from '../../../components/Contractor/Updates/CalendarCard';
import {Card} from '../../../components/ui/Card';
import {CheckRow} from '../../../components/ui/CheckRow';
import {Page} from '../../../components/ui/Page';
import {TopBar} from '../../../components/ui/TopBar';
import {Txt} from '../../../components/ui/Txt';
import {useContractor} from '../../../features/profile/contractor';
import {useMailChoice} from '../../../features/updates/useMailChoice';

export function DeliveryScreen(): ReactElement {
  const {email} = useContractor();
  const {mailedTo, choose} = useMailChoice();
  return (
    <Page header={<TopBar title="Mail and calendar" />}>
      <Card title="By mail" icon={Mail}>
        <Txt kind="small">
          At most one a day, at 6:00 AM, and none when there is nothing to say.
        </Txt>
        <CheckRow
          label="Email me my updates"
          detail={email ?? 'We will ask for your address.'}
          checked={mailedTo !== null}
          onChange={choose}
        />
      </Card>
      <CalendarCard />
    </Page>
  );
}
