import type {ReactElement} from 'react';
import {Page} from '../../../components/ui/Page';
import {TopBar} from '../../../components/ui/TopBar';

export function BidScreen(): ReactElement {
  return <Page header={<TopBar title="Bid" />}>{null}</Page>;
}
