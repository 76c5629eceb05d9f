import type {ReactElement} from 'react';
import {Page} from '../../../components/ui/Page';
import {TabHeader} from '../../../components/ui/TabHeader';

export function ScheduleScreen(): ReactElement {
  return <Page header={<TabHeader title="Schedule" />}>{null}</Page>;
}
