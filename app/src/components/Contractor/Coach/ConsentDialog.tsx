import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {setConsent, useCoachStatus} from '../../../features/coach/coachApi';
import {messageOf} from '../../../features/http/RequestError';
import {ConfirmDialog} from '../../ui/ConfirmDialog';
import {Txt} from '../../ui/Txt';

type Props = {visible: boolean; onGranted: () => void; onCancel: () => void};

const SENT = [
  'Your question and the last 10 messages of that conversation',
  'Your trade, ZIP, state, crew size, bonding limit and registration progress',
  'When you ask about them: your certifications, saved bids and nearest jobs',
  'For a bid: its details, passages of its documents and of files that you added, its distance from you and your Scorecard answers',
];

export function ConsentDialog({visible, onGranted, onCancel}: Props): ReactElement {
  const provider = useCoachStatus().data?.provider ?? 'an AI service';
  const grant = useMutation({mutationFn: () => setConsent(true), onSuccess: onGranted});
  return (
    <ConfirmDialog
      visible={visible}
      title="Send your questions to AI?"
      message={`To write each answer, ${provider} receives:`}
      confirmLabel="Allow"
      cancelLabel="Not now"
      busy={grant.isPending}
      error={grant.error && messageOf(grant.error)}
      onConfirm={grant.mutate}
      onCancel={onCancel}>
      <View role="list" style={styles.list}>
        {SENT.map(item => (
          <View key={item} role="listitem" style={styles.item}>
            <Txt kind="small" aria-hidden>
              •
            </Txt>
            <Txt kind="small" style={styles.words}>
              {item}
            </Txt>
          </View>
        ))}
      </View>
      <Txt kind="small" ink="muted">
        We do not send your email or registration notes, and we remove what looks like a tax or bank
        number. You can withdraw this in Settings.
      </Txt>
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  list: {gap: 4},
  item: {flexDirection: 'row', gap: 8},
  words: {flex: 1},
});
