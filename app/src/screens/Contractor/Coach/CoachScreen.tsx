import {useNavigation} from '@react-navigation/native';
import {useIsMutating} from '@tanstack/react-query';
import History from 'lucide-react-native/icons/history';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type {ReactElement} from 'react';
import {Chat} from '../../../components/Contractor/Coach/Chat';
import {ChatPanel} from '../../../components/Contractor/Coach/ChatPanel';
import {IconButton} from '../../../components/ui/IconButton';
import {Page} from '../../../components/ui/Page';
import {TabHeader} from '../../../components/ui/TabHeader';
import {askingKey, lastTryKey} from '../../../features/coach/useAsking';
import {useDraft} from '../../../hooks/useDraft';

const DRAFT_KEY = 'coach:tab';

export function CoachScreen(): ReactElement {
  const navigation = useNavigation();
  // Kept like a draft, so that a half-typed follow-up comes back with its thread.
  const [threadId, setThreadId] = useDraft('coach:tab:thread');
  const [, setLastTry] = useDraft(lastTryKey(DRAFT_KEY));
  // An answer that is on its way, or found later, would bring its own conversation back.
  const waiting = useIsMutating({mutationKey: askingKey(DRAFT_KEY)}) > 0;
  const actions = (
    <>
      {threadId !== '' && (
        <IconButton
          icon={SquarePen}
          ink="onAccent"
          label="New conversation"
          disabled={waiting}
          onPress={() => {
            setLastTry('');
            setThreadId('');
          }}
        />
      )}
      <IconButton
        icon={History}
        ink="onAccent"
        label="Past conversations"
        onPress={() => navigation.navigate('CoachHistory')}
      />
    </>
  );
  return (
    <Page fixed header={<TabHeader title="Coach" aside={actions} />}>
      <ChatPanel>
        <Chat draftKey={DRAFT_KEY} threadId={threadId || undefined} onThread={setThreadId} />
      </ChatPanel>
    </Page>
  );
}
