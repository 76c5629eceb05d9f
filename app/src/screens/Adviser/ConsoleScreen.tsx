import type {ReactElement} from 'react';
import {Page} from '../../components/ui/Page';
import {TabHeader} from '../../components/ui/TabHeader';

export function ConsoleScreen(): ReactElement {
  return <Page header={<TabHeader title="Console" />}>{null}</Page>;
}
