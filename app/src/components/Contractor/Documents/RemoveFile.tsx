import type {BidDocument} from '@bidfinder/core/api/documents';
import {useMutation} from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash-2';
import {useState, type ReactElement} from 'react';
import {removeFile} from '../../../features/documents/documentsApi';
import {messageOf} from '../../../features/http/RequestError';
import {ConfirmDialog} from '../../ui/ConfirmDialog';
import {IconButton} from '../../ui/IconButton';

type Props = {noticeId: string; document: BidDocument};

export function RemoveFile({noticeId, document: {id, name}}: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  const removal = useMutation({mutationFn: () => removeFile(noticeId, id)});
  return (
    <>
      <IconButton
        icon={Trash}
        ink="muted"
        label={`Remove ${name}`}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        danger
        visible={asking}
        title="Remove this file?"
        message={`${name} is deleted from our server, and its facts leave this bid. Coach answers that quote it stay until you delete their conversation.`}
        confirmLabel="Remove file"
        busy={removal.isPending}
        error={removal.error && messageOf(removal.error)}
        onConfirm={removal.mutate}
        onCancel={() => {
          setAsking(false);
          removal.reset();
        }}
      />
    </>
  );
}
