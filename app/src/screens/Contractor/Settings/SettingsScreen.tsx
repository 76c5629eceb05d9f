import type {ReactElement} from 'react';
import {Page} from '../../../components/ui/Page';
import {TabHeader} from '../../../components/ui/TabHeader';

export function SettingsScreen(): ReactElement {
  return <Page header={<TabHeader title="Settings" />}>{null}</Page>;
}
