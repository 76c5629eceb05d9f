import type {BidDetail} from '@bidfinder/core/api/documents';
import type {Passage} from '@bidfinder/core/documents/passages';
import {memo, useState, type ReactElement} from 'react';
import {useThreads} from '../../../features/coach/coachApi';
import {Chat} from './Chat';

type Props = {
  bid: BidDetail;
  /** A new object puts its text in the box. */
  prefill: {text: string} | null;
  onOpenPassage: (passage: Passage) => void;
};

/** The chat on the bid page, which carries on the job's newest thread. Fills a white parent. */
export const BidCoach = memo(function Coach({bid, prefill, onOpenPassage}: Props): ReactElement {
  const [started, setStarted] = useState<string>();
  const earlier = useThreads().data?.find(({jobId}) => jobId === bid.jobId);
  return (
    <Chat
      draftKey={`coach:${bid.jobId}`}
      threadId={started ?? earlier?.id}
      onThread={setStarted}
      noticeId={bid.noticeId}
      bid={bid}
      prefill={prefill}
      onOpenPassage={onOpenPassage}
    />
  );
});
