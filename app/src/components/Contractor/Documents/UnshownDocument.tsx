import type {BidDocument} from '@bidfinder/core/api/documents';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {palette} from '../../../constants/theme';
import {useReadRequest} from '../../../features/documents/documentsApi';
import {DOCUMENT_STATE_WORDS} from '../../../features/documents/documentStates';
import {messageOf} from '../../../features/http/RequestError';
import {openExternal} from '../../../utils/openExternal';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {ErrorText} from '../../ui/ErrorText';

type Props = {noticeId: string; document: BidDocument};

/** Says why the viewer has no file to show, and offers the ways forward. */
export function UnshownDocument({noticeId, document}: Props): ReactElement {
  const {id, state, sourceUrl} = document;
  const {title, message, ask: label} = DOCUMENT_STATE_WORDS[state];
  // Only a host's refusal can pass. A password stays.
  const ask = (state !== 'locked' || sourceUrl) && label;
  const reading = useReadRequest(noticeId, id);
  return (
    <EmptyState icon={FileText} title={title} message={message}>
      {state === 'reading' && <ActivityIndicator aria-label="Reading" color={palette.accent} />}
      {ask && <Button label={ask} busy={reading.isPending} onPress={reading.mutate} />}
      <ErrorText message={reading.error && messageOf(reading.error)} />
      {sourceUrl && (
        <Button
          label="Open in browser"
          look={ask || state === 'reading' ? 'outline' : 'main'}
          iconAfter={ExternalLink}
          onPress={() => openExternal(sourceUrl)}
        />
      )}
    </EmptyState>
  );
}
