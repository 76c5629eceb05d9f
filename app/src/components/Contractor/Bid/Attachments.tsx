import type {BidDetail} from '@bidfinder/core/api/documents';
import type {Passage} from '@bidfinder/core/documents/passages';
import type {ReactElement} from 'react';
import {Card} from '../../ui/Card';
import {AllFiles} from '../Documents/AllFiles';

type Props = {detail: BidDetail; connected: boolean; onOpen: (passage: Passage) => void};

export function Attachments({detail, connected, onOpen}: Props): ReactElement {
  return (
    <Card title="Attachments">
      <AllFiles
        bid={detail}
        connected={connected}
        onOpen={documentId => onOpen({documentId, page: null, quote: ''})}
      />
    </Card>
  );
}
