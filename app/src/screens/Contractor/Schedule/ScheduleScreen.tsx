import {SLOT_MINUTES} from '@bidfinder/core/scheduling/scheduling';
import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {OpenTimes} from '../../../components/Contractor/Schedule/OpenTimes';
import {YourCalls} from '../../../components/Contractor/Schedule/YourCalls';
import {Page} from '../../../components/ui/Page';
import {TabHeader} from '../../../components/ui/TabHeader';

export function ScheduleScreen(): ReactElement {
  // A tab stays mounted, so its lists come and go with the focus: each visit asks the server again.
  const focused = useIsFocused();
  return (
    <Page
      header={
        <TabHeader title="Talk to an adviser" subtitle={`${SLOT_MINUTES} minutes, by video`} />
      }>
      {focused && <YourCalls />}
      {focused && <OpenTimes />}
    </Page>
  );
}
