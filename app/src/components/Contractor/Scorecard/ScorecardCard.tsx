import {beforeYouBid, CAUTION_TOPICS} from '@bidfinder/core/before-you-bid';
import type {Situation} from '@bidfinder/core/known-bid';
import {FACTOR_LABELS, FACTORS} from '@bidfinder/core/scorecard';
import {useNavigation} from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useScorecardsOf} from '../../../features/scorecards/scorecardsApi';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {ListRow} from '../../ui/ListRow';
import {Txt} from '../../ui/Txt';
import {ScorePill} from '../Bids/BidPills';
import {AmendedSince} from './AmendedSince';
import {AnswerRow} from './AnswerRow';

type Props = {situation: Situation};

/** The four-question check as it stands on the bid page. */
export function ScorecardCard({situation}: Props): ReactElement {
  const navigation = useNavigation();
  const {bid} = situation;
  const {noticeId} = bid;
  const [latest] = useScorecardsOf(bid.jobId);
  return (
    <Card title="Scorecard" aside={latest && <ScorePill result={latest.result} />}>
      {latest ? (
        <AmendedSince scorecard={latest} bid={bid} />
      ) : (
        <Txt kind="small" ink="muted">
          Four questions tell you if it is worth pricing.
        </Txt>
      )}
      {FACTORS.map(factor => (
        <AnswerRow key={factor} label={FACTOR_LABELS[factor]} answer={latest?.[factor]} />
      ))}
      {latest && (
        <ListRow
          icon={TriangleAlert}
          tone="amber"
          label="Before you bid"
          title={beforeYouBid(situation)
            .map(({about}) => CAUTION_TOPICS[about])
            .join(' · ')}
          onPress={() => navigation.navigate('ScorecardHistory', {noticeId})}
        />
      )}
      <Button
        label={latest ? 'Retake' : 'Score this bid'}
        look="outline"
        onPress={() => navigation.navigate('Scorecard', {noticeId})}
      />
    </Card>
  );
}
