import type {BidDetail} from '@bidfinder/core/api/documents';
import {NOTICE_DOCUMENT_ID, type Passage} from '@bidfinder/core/documents/passages';
import FileText from 'lucide-react-native/icons/file-text';
import type {ReactElement} from 'react';
import {DOCUMENT_STATE_WORDS} from '../../../features/documents/documentStates';
import {countOf} from '../../../utils/plural';
import {Card} from '../../ui/Card';
import {ListRow} from '../../ui/ListRow';
import {Txt} from '../../ui/Txt';

type Props = {detail: BidDetail; connected: boolean; onOpen: (passage: Passage) => void};

export function Attachments({detail, connected, onOpen}: Props): ReactElement {
  const files = detail.documents.filter(({id}) => id !== NOTICE_DOCUMENT_ID);
  const noFiles = detail.attachmentsKnown
    ? 'This notice has no attachments.'
    : 'Any attachments are on SAM.gov. Tap Open solicitation to see them.';
  const note = files.length === 0 ? noFiles : !connected && 'Attachments need a connection.';
  return (
    <Card title="Attachments">
      {note && (
        <Txt kind="small" ink="muted">
          {note}
        </Txt>
      )}
      {files.map(({id, name, state, pageCount}) => (
        <ListRow
          key={id}
          icon={FileText}
          tone={state === 'ready' ? 'blue' : 'grey'}
          title={name}
          detail={
            state === 'ready' && pageCount
              ? countOf(pageCount, 'page')
              : DOCUMENT_STATE_WORDS[state].label
          }
          onPress={() => onOpen({documentId: id, page: null, quote: ''})}
        />
      ))}
    </Card>
  );
}
