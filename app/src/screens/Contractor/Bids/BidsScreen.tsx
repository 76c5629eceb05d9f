import type {ReactElement} from 'react';
import {Page} from '../../../components/ui/Page';
import {TabHeader} from '../../../components/ui/TabHeader';

export function BidsScreen(): ReactElement {
  return <Page header={<TabHeader title="Bids" />}>{null}</Page>;
}
