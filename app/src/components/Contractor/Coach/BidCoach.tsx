import type {BidDetail} from '@bidfinder/core/api/documents';
import type {Passage} from '@bidfinder/core/passages';
import type {ReactElement} from 'react';

type Props = {
  bid: BidDetail;
  /** A new object puts its text in the box. */
  prefill: {text: string} | null;
  onOpenPassage: (passage: Passage) => void;
};

/** The chat on the bid page. Fills its parent, which gives it a white ground. */
export function BidCoach(_props: Props): ReactElement | null {
  return null;
}
