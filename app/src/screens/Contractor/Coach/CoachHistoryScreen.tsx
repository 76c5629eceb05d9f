import type {CoachThread} from '@bidfinder/core/api/coach';
import {inZone} from '@bidfinder/core/units/time';
import {useMutation} from '@tanstack/react-query';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pin from 'lucide-react-native/icons/pin';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/ui/Card';
import {ConfirmDialog} from '../../../components/ui/ConfirmDialog';
import {EmptyState} from '../../../components/ui/EmptyState';
import {IconButton} from '../../../components/ui/IconButton';
import {ListRow} from '../../../components/ui/ListRow';
import {Page} from '../../../components/ui/Page';
import {TopBar} from '../../../components/ui/TopBar';
import {Waiting} from '../../../components/ui/Waiting';
import {deleteThread, useThreads} from '../../../features/coach/coachApi';
import {messageOf} from '../../../features/http/RequestError';
import {useNow} from '../../../hooks/useNow';
import type {ScreenProps} from '../../../types/routes';

export function CoachHistoryScreen({navigation}: ScreenProps<'CoachHistory'>): ReactElement {
  const threads = useThreads();
  const {zone} = useNow();
  const [doomed, setDoomed] = useState<CoachThread | null>(null);
  const remove = useMutation({mutationFn: deleteThread, onSuccess: () => setDoomed(null)});

  return (
    <Page header={<TopBar title="Past conversations" />}>
      {!threads.data && <Waiting query={threads} />}
      {threads.data?.length === 0 && (
        <EmptyState
          icon={MessageCircle}
          title="No conversations yet"
          message="Questions that you ask the Coach are kept here."
        />
      )}
      {threads.data?.map(thread => (
        <Card key={thread.id} style={styles.thread}>
          <View style={styles.row}>
            <ListRow
              icon={thread.noticeId ? Pin : MessageCircle}
              tone={thread.noticeId ? 'amber' : 'blue'}
              title={thread.title}
              detail={[inZone(thread.updatedAt, zone).format('MMM D'), thread.bidTitle]
                .filter(Boolean)
                .join(' · ')}
              onPress={() => navigation.navigate('CoachThread', {threadId: thread.id})}
            />
          </View>
          <IconButton
            icon={Trash}
            ink="muted"
            label={`Delete ${thread.title}`}
            onPress={() => setDoomed(thread)}
          />
        </Card>
      ))}
      <ConfirmDialog
        danger
        visible={doomed !== null}
        title="Delete this conversation?"
        message={`“${doomed?.title}” will be gone from all your devices.`}
        confirmLabel="Delete"
        busy={remove.isPending}
        error={remove.error && messageOf(remove.error)}
        onConfirm={() => doomed && remove.mutate(doomed.id)}
        onCancel={() => {
          setDoomed(null);
          remove.reset();
        }}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  thread: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 10,
    paddingRight: 6,
  },
  row: {flex: 1},
});
