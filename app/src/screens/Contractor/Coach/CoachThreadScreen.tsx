import Pin from 'lucide-react-native/icons/pin';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chat} from '../../../components/Contractor/Coach/Chat';
import {ChatPanel} from '../../../components/Contractor/Coach/ChatPanel';
import {ListRow} from '../../../components/ui/ListRow';
import {Page} from '../../../components/ui/Page';
import {TopBar} from '../../../components/ui/TopBar';
import {palette} from '../../../constants/theme';
import {useThreads} from '../../../features/coach/coachApi';
import type {ScreenProps} from '../../../types/routes';

export function CoachThreadScreen({route, navigation}: ScreenProps<'CoachThread'>): ReactElement {
  const {threadId} = route.params;
  const thread = useThreads().data?.find(({id}) => id === threadId);
  const noticeId = thread?.noticeId ?? undefined;
  return (
    <Page fixed header={<TopBar title="Coach" />}>
      <ChatPanel>
        {noticeId && (
          <View style={styles.pinned}>
            <ListRow
              icon={Pin}
              tone="amber"
              label="About this bid"
              title={thread?.bidTitle ?? ''}
              onPress={() => navigation.navigate('Bid', {noticeId})}
            />
          </View>
        )}
        <Chat
          draftKey={`coach:${thread?.jobId ?? threadId}`}
          threadId={threadId}
          onThread={started => navigation.setParams({threadId: started})}
          noticeId={noticeId}
          onOpenPassage={passage => noticeId && navigation.navigate('Bid', {noticeId, passage})}
        />
      </ChatPanel>
    </Page>
  );
}

const styles = StyleSheet.create({
  pinned: {
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
  },
});
