import type {Bid} from '@bidfinder/core/api/bids';
import type {Answers} from '@bidfinder/core/scorecard/scorecard';
import {useDraft} from '../../hooks/useDraft';

/** `noticeId` is the version that the first answer was given for. */
export type ScorecardDraft = {step: number; given: Partial<Answers>; noticeId: string};

/** A job's Scorecard as far as it has been answered. It outlives the screen and a force-quit, until it is saved. */
export function useScorecardDraft({
  jobId,
  noticeId,
}: Pick<Bid, 'jobId' | 'noticeId'>): [ScorecardDraft, (draft: ScorecardDraft | null) => void] {
  const [kept, keep] = useDraft(`scorecard.${jobId}`);
  const draft: ScorecardDraft = kept ? JSON.parse(kept) : {step: 0, given: {}, noticeId};
  return [
    draft.step === 0 ? {...draft, noticeId} : draft,
    next => keep(next ? JSON.stringify(next) : ''),
  ];
}
