import type {CoachChoice, CoachMessage} from '@bidfinder/core/api/coach';
import type {Passage} from '@bidfinder/core/documents/passages';
import {useRef, useState, type ComponentRef, type ReactElement, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AnswerBubble, PartialAnswer} from './AnswerBubble';
import {QuestionBubble} from './QuestionBubble';
import {ReportDialog} from './ReportDialog';
import {Working} from './Working';

type Props = {
  threadId: string | undefined;
  messages: CoachMessage[];
  /** The question that is waiting for its answer. */
  pending: string | null;
  /** As much of that answer as has come. */
  partial: string;
  onPick: (choice: CoachChoice) => void;
  onOpenPassage: (passage: Passage) => void;
  /** Shown above and below the messages. */
  before: ReactNode;
  after: ReactNode;
};

export function Transcript({
  threadId,
  messages,
  pending,
  partial,
  onPick,
  onOpenPassage,
  before,
  after,
}: Props): ReactElement {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const lastQuestionTop = useRef(0);
  const isFollowing = useRef(true);
  const [reporting, setReporting] = useState<string | null>(null);
  // A long answer is read from its start, so the view rests on the question above it.
  const showLatest = (): void =>
    scroller.current?.scrollTo({y: lastQuestionTop.current - 8, animated: false});
  const latest = pending === null ? messages.length - 2 : messages.length;
  // A browser reports a layout only when a size changes, so the latest question is drawn afresh.
  const question = (index: number, text: string): ReactElement =>
    index === latest ? (
      <View
        key={`latest ${index} of ${messages.length}`}
        onLayout={({nativeEvent}) => {
          lastQuestionTop.current = nativeEvent.layout.y;
          isFollowing.current = true;
          showLatest();
        }}>
        <QuestionBubble text={text} />
      </View>
    ) : (
      <QuestionBubble key={index} text={text} />
    );

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => isFollowing.current && showLatest()}
      onScrollBeginDrag={() => (isFollowing.current = false)}
      contentContainerStyle={styles.messages}>
      {before}
      {messages.map((message, index) =>
        message.role === 'user' ? (
          question(index, message.text)
        ) : (
          <AnswerBubble
            key={index}
            message={message}
            onOpenPassage={onOpenPassage}
            onPick={onPick}
            onReport={() => setReporting(message.id)}
          />
        ),
      )}
      {pending !== null && question(messages.length, pending)}
      {pending !== null && partial !== '' && <PartialAnswer text={partial} />}
      {pending !== null && <Working />}
      {after}
      {reporting !== null && (
        <ReportDialog
          threadId={threadId!}
          messageId={reporting}
          onClose={() => setReporting(null)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  messages: {flexGrow: 1, paddingHorizontal: 16, paddingTop: 14, paddingBottom: 6, gap: 8},
});
