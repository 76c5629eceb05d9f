import type {Situation} from '@bidfinder/core/bids/known-bid';
import {FACTOR_LABELS, RESULT_LABELS} from '@bidfinder/core/scorecard/scorecard';
import {formatInstant} from '@bidfinder/core/units/time';
import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {
  deleteScorecard,
  useScorecardsOf,
  type OwnScorecard,
} from '../../../features/scorecards/scorecardsApi';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {ConfirmDialog} from '../../ui/ConfirmDialog';
import {EmptyState} from '../../ui/EmptyState';
import {IconButton} from '../../ui/IconButton';
import {ListRow} from '../../ui/ListRow';
import {useBidMoves} from '../Bid/bidMoves';
import {TaskPage} from '../Bid/TaskPage';
import {AmendedSince} from './AmendedSince';
import {Result} from './Result';
import {ShareButton} from './ShareButton';

type Props = {situation: Situation};

function summarise({result, failed}: OwnScorecard): string {
  const factors = failed.map(factor => FACTOR_LABELS[factor]).join(', ');
  return [RESULT_LABELS[result], factors].filter(Boolean).join(': ');
}

/** The newest result in full, and every Scorecard kept for this job. */
export function ScorecardHistory({situation}: Props): ReactElement {
  const {bid, zone} = situation;
  const {start, finish} = useBidMoves(bid.noticeId);
  const scorecards = useScorecardsOf(bid.jobId);
  const [latest] = scorecards;
  const [unwanted, setUnwanted] = useState<OwnScorecard | null>(null);
  const whenOf = ({createdAt}: OwnScorecard): string => formatInstant(createdAt, zone);
  return (
    <TaskPage
      title="Scorecard"
      aside={latest && <ShareButton answers={latest} situation={situation} />}
      onBack={finish}
      footer={
        <Button label={latest ? 'Retake' : 'Score this bid'} onPress={() => start('Scorecard')} />
      }>
      {latest ? (
        <>
          <AmendedSince scorecard={latest} bid={bid} />
          <Result answers={latest} situation={situation} />
          <Card title="Your Scorecards for this bid">
            {scorecards.map(scorecard => (
              <ListRow
                key={scorecard.id}
                icon={scorecard.result === 'go' ? Check : X}
                tone={scorecard.result === 'go' ? 'green' : 'red'}
                label={whenOf(scorecard)}
                title={summarise(scorecard)}
                aside={
                  <IconButton
                    icon={Trash2}
                    label={`Delete ${summarise(scorecard)}, ${whenOf(scorecard)}`}
                    onPress={() => setUnwanted(scorecard)}
                  />
                }
              />
            ))}
          </Card>
        </>
      ) : (
        <EmptyState
          icon={ClipboardList}
          title="No Scorecards for this bid"
          message="Four questions tell you if it is worth pricing."
        />
      )}
      {unwanted && (
        <ConfirmDialog
          visible
          danger
          title="Delete this Scorecard?"
          message={`${summarise(unwanted)}, from ${whenOf(unwanted)}. This cannot be undone.`}
          confirmLabel="Delete"
          onConfirm={() => {
            void deleteScorecard(unwanted.id);
            setUnwanted(null);
          }}
          onCancel={() => setUnwanted(null)}
        />
      )}
    </TaskPage>
  );
}
