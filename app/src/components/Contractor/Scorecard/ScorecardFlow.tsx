import type {Situation} from '@bidfinder/core/bids/known-bid';
import {FACTORS, type Answers} from '@bidfinder/core/scorecard/scorecard';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {saveScorecard, useScorecardsOf} from '../../../features/scorecards/scorecardsApi';
import {useScorecardDraft} from '../../../features/scorecards/useScorecardDraft';
import {useBidMoves} from '../Bid/bidMoves';
import {TaskPage} from '../Bid/TaskPage';
import {ButtonPair} from './ButtonPair';
import {QuestionStep} from './QuestionStep';
import {Result} from './Result';
import {ShareButton} from './ShareButton';

type Props = {situation: Situation};

/** Four questions, one at a time, and then the result. */
export function ScorecardFlow({situation}: Props): ReactElement {
  const navigation = useNavigation();
  const {finish, beside} = useBidMoves(situation.bid.noticeId);
  const [latest] = useScorecardsOf(situation.bid.jobId);
  const [draft, setDraft] = useScorecardDraft(situation.bid);
  // Keeps the result in sight while the screen leaves.
  const [saved, setSaved] = useState<typeof draft | null>(null);
  const {step, given, noticeId} = saved ?? draft;

  const back = (): void => (step > 0 ? setDraft({...draft, step: step - 1}) : finish());
  // On a screen of its own, Android's button and the iOS swipe go back one question too.
  usePreventRemove(step > 0 && !beside, ({data}) =>
    saved ? navigation.dispatch(data.action) : back(),
  );

  const factor = FACTORS[step];
  if (factor) {
    return (
      <QuestionStep
        key={factor}
        factor={factor}
        situation={situation}
        earlier={given[factor]}
        onBack={back}
        onConfirm={answer =>
          setDraft({noticeId, given: {...given, [factor]: answer}, step: step + 1})
        }
      />
    );
  }

  const answers = given as Answers;
  async function save(): Promise<void> {
    if (!saved) {
      setSaved(draft);
      await saveScorecard({jobId: situation.bid.jobId, noticeId}, answers, latest);
      setDraft(null);
      finish();
    }
  }
  return (
    <TaskPage
      title="Scorecard"
      aside={<ShareButton answers={answers} situation={situation} />}
      onBack={back}
      footer={
        <ButtonPair
          first={{label: 'Retake', look: 'outline', onPress: () => setDraft(null)}}
          second={{label: 'Save', onPress: save}}
        />
      }>
      <Result answers={answers} situation={situation} />
    </TaskPage>
  );
}
