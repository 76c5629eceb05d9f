import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {reportAnswer} from '../../../features/coach/coachApi';
import {codeOf, messageOf} from '../../../features/http/RequestError';
import {showSuccess} from '../../../utils/toasts';
import {ConfirmDialog} from '../../ui/ConfirmDialog';

type Props = {threadId: string; messageId: string; onClose: () => void};

const PRIVATE = 'quotes_added_file';

/** Asks a second time when the server finds that the answer may quote a file of the contractor's own. */
export function ReportDialog({threadId, messageId, onClose}: Props): ReactElement {
  const [warning, setWarning] = useState<string | null>(null);
  const report = useMutation({
    mutationFn: () => reportAnswer(threadId, messageId, {shareAddedFile: warning !== null}),
    onError: error => codeOf(error) === PRIVATE && setWarning(messageOf(error)),
    onSuccess() {
      onClose();
      showSuccess('Reported. An adviser can now read this answer.');
    },
  });
  return (
    <ConfirmDialog
      visible
      title={warning ? 'Share words from your file?' : 'Report this answer?'}
      message={
        warning ??
        'Use this for an answer that is wrong or unsafe. An adviser will be able to read it, with your question.'
      }
      confirmLabel={warning ? 'Share and report' : 'Send report'}
      busy={report.isPending}
      error={report.error && codeOf(report.error) !== PRIVATE && messageOf(report.error)}
      onConfirm={report.mutate}
      onCancel={onClose}
    />
  );
}
