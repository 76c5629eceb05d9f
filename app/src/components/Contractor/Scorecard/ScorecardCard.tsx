import type {Situation} from '@bidfinder/core/bids/known-bid';
import {beforeYouBid, CAUTION_TOPICS} from '@bidfinder/core/scorecard/caution-words';
import {FACTOR_LABELS, FACTORS} from '@bidfinder/core/scorecard/scorecard';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useScorecardsOf} from '../../../features/scorecards/scorecardsApi';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {ListRow} from '../../ui/ListRow';
import {Txt} from '../../ui/Txt';
import {useBidMoves} from '../Bid/bidMoves';
import {ScorePill} from '../Bids/BidPills';
import {AmendedSince} from './AmendedSince';
import {AnswerRow} from './AnswerRow';
import {ButtonPair} from './ButtonPair';

type Props = {
  situation: Situation;
  /** Leaves out unanswered questions, so that the button is in sight on a phone. */
  brief: boolean;
};

/** The four-question check as it stands on the bid page. */
export function ScorecardCard({situation, brief}: Props): ReactElement {
  const {bid} = situation;
  const {start} = useBidMoves(bid.noticeId);
  const [latest] = useScorecardsOf(bid.jobId);
  const answers = FACTORS.map(factor => (
    <AnswerRow key={factor} label={FACTOR_LABELS[factor]} answer={latest?.[factor]} />
  ));
  if (!latest) {
    return (
      <Card title="Scorecard">
        <Txt kind="small" ink="muted">
          Is it worth pricing? Four questions.
        </Txt>
        {!brief && answers}
        <Button label="Score this bid" look="outline" onPress={() => start('Scorecard')} />
      </Card>
    );
  }
  return (
    <Card title="Scorecard" aside={<ScorePill result={latest.result} />}>
      <AmendedSince scorecard={latest} bid={bid} />
      {answers}
      <ListRow
        icon={TriangleAlert}
        tone="amber"
        label="Before you bid"
        title={beforeYouBid(situation)
          .map(({about}) => CAUTION_TOPICS[about])
          .join('\n')}
        onPress={() => start('ScorecardHistory')}
      />
      <ButtonPair
        first={{label: 'History', look: 'outline', onPress: () => start('ScorecardHistory')}}
        second={{label: 'Retake', look: 'outline', onPress: () => start('Scorecard')}}
      />
    </Card>
  );
}
