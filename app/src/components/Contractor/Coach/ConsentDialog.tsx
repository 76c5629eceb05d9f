import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {setConsent, useCoachStatus} from '../../../features/coach/coachApi';
import {messageOf} from '../../../features/http/RequestError';
import {ConfirmDialog} from '../../ui/ConfirmDialog';

type Props = {visible: boolean; onGranted: () => void; onCancel: () => void};

export function ConsentDialog({visible, onGranted, onCancel}: Props): ReactElement {
  const provider = useCoachStatus().data?.provider ?? 'an AI service';
  const grant = useMutation({mutationFn: () => setConsent(true), onSuccess: onGranted});
  return (
    <ConfirmDialog
      visible={visible}
      title="Send your questions to AI?"
      message={`To write an answer, ${provider} receives your question, the last 10 messages, your trade, ZIP and state, your registration progress, crew size and bonding limit, and the bid with your Scorecard. Tax and bank numbers are removed first. You can withdraw this in Settings.`}
      confirmLabel="Allow"
      cancelLabel="Not now"
      busy={grant.isPending}
      error={grant.error && messageOf(grant.error)}
      onConfirm={grant.mutate}
      onCancel={onCancel}
    />
  );
}
