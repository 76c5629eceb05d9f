import type {Bid} from '@bidfinder/core/api/bids';
import FileDiff from 'lucide-react-native/icons/file-diff';
import type {ReactElement} from 'react';
import type {OwnScorecard} from '../../../features/scorecards/scorecardsApi';
import {Banner} from '../../ui/Banner';

type Props = {scorecard: OwnScorecard; bid: Bid};

export function AmendedSince({scorecard, bid}: Props): ReactElement | null {
  return scorecard.noticeId === bid.noticeId ? null : (
    <Banner icon={FileDiff} message="Amended since you scored it. See what changed, then retake." />
  );
}
