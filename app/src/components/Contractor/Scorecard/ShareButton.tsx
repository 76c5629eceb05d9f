import type {Situation} from '@bidfinder/core/bids/known-bid';
import {scorecardAsText} from '@bidfinder/core/scorecard/caution-words';
import type {Answers} from '@bidfinder/core/scorecard/scorecard';
import Share2 from 'lucide-react-native/icons/share-2';
import type {ReactElement} from 'react';
import {shareText} from '../../../features/scorecards/shareText';
import {IconButton} from '../../ui/IconButton';

type Props = {answers: Answers; situation: Situation};

export function ShareButton({answers, situation}: Props): ReactElement {
  return (
    <IconButton
      icon={Share2}
      label="Share result"
      onPress={() => shareText(scorecardAsText(answers, situation))}
    />
  );
}
