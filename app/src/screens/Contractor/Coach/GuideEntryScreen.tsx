import type {ReactElement} from 'react';
import {Page} from '../../../components/ui/Page';
import {TopBar} from '../../../components/ui/TopBar';

export function GuideEntryScreen(): ReactElement {
  return <Page header={<TopBar title="GuideEntry" />}>{null}</Page>;
}
