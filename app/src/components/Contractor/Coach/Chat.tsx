import type {BidDetail} from '@bidfinder/core/api/documents';
import {suggestionsFor} from '@bidfinder/core/coach/suggestions';
import type {Passage} from '@bidfinder/core/documents/passages';
import {useEffect, useEffectEvent, useRef, type ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useTranscript} from '../../../features/coach/coachApi';
import {useAsking} from '../../../features/coach/useAsking';
import {statusOf} from '../../../features/http/RequestError';
import {withoutMarks} from '../../ui/MarkedText';
import {Txt} from '../../ui/Txt';
import {Waiting} from '../../ui/Waiting';
import {Composer} from './Composer';
import {ConsentDialog} from './ConsentDialog';
import {Suggestions} from './Suggestions';
import {Transcript} from './Transcript';

type Props = {
  draftKey: string;
  /** Left out, the first answer starts a thread, which `onThread` then names. */
  threadId: string | undefined;
  onThread: (threadId: string) => void;
  noticeId?: string;
  bid?: BidDetail;
  /** A new object puts its text in the box. */
  prefill?: {text: string} | null;
  onOpenPassage?: (passage: Passage) => void;
};

const ABOUT_A_BID =
  'Ask about bonds, forms, scope or dates. Answers come from this bid and show where it says so.';
const IN_GENERAL =
  'Ask about bonds, forms, wages or registration. To ask about one job, open it from Bids.';

/** The one chat, for the Coach tab, a past thread and the bid page. It fills a white parent. */
export function Chat({
  draftKey,
  threadId: wanted,
  onThread,
  noticeId,
  bid,
  prefill,
  onOpenPassage = () => {},
}: Props): ReactElement {
  const transcript = useTranscript(wanted);
  // A thread that was deleted, here or on another device, gives way to a new one.
  const threadId =
    statusOf(transcript.error) === 404 || transcript.data?.deleted ? undefined : wanted;
  const messages = (threadId && transcript.data?.messages) || [];
  const asking = useAsking({draftKey, threadId, noticeId, onThread, messageCount: messages.length});
  const {draft, setDraft, waiting} = asking;

  // Words already typed are never replaced.
  const fillBox = useEffectEvent(
    (text: string) => draft.includes(text) || setDraft(`${draft} ${text}`.trim()),
  );
  useEffect(() => {
    if (prefill) {
      fillBox(prefill.text);
    }
  }, [prefill]);

  const latest = messages.at(-1)?.text;
  const wasWaiting = useRef(false);
  useEffect(() => {
    if (wasWaiting.current && !waiting && draft === '' && latest) {
      AccessibilityInfo.announceForAccessibility(withoutMarks(latest));
    }
    wasWaiting.current = waiting;
  }, [waiting, draft, latest]);

  const unasked = suggestionsFor(bid).filter(
    question => !messages.some(({text}) => text === question.text),
  );
  const intro = (
    <Txt kind="small" ink="muted">
      {noticeId ? ABOUT_A_BID : IN_GENERAL}
    </Txt>
  );

  return (
    <View style={styles.chat}>
      <Transcript
        key={threadId}
        threadId={threadId}
        messages={messages}
        pending={asking.pending}
        partial={asking.partial}
        onPick={asking.pick}
        onOpenPassage={onOpenPassage}
        before={threadId ? !transcript.data && <Waiting query={transcript} /> : !waiting && intro}
        after={
          draft === '' &&
          !waiting && (
            <Suggestions
              questions={unasked.slice(0, messages.length > 0 ? 2 : 4)}
              onAsk={({text}) => asking.ask(text)}
            />
          )
        }
      />
      <Composer prompt={noticeId ? 'Ask about this bid' : 'Ask the Coach'} asking={asking} />
      <ConsentDialog
        visible={asking.needsConsent}
        onGranted={() => asking.ask(draft)}
        onCancel={asking.dismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({chat: {flex: 1}});
