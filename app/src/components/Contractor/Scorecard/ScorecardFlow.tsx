import type {Situation} from '@bidfinder/core/known-bid';
import {FACTORS, type Answers} from '@bidfinder/core/scorecard';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {saveScorecard, useScorecardsOf} from '../../../features/scorecards/scorecardsApi';
import {Button} from '../../ui/Button';
import {Page} from '../../ui/Page';
import {TopBar} from '../../ui/TopBar';
import {QuestionStep} from './QuestionStep';
import {Result} from './Result';
import {ShareButton} from './ShareButton';

type Props = {situation: Situation};

/** Four questions, one at a time, and then the result. */
export function ScorecardFlow({situation}: Props): ReactElement {
  const navigation = useNavigation();
  const [latest] = useScorecardsOf(situation.bid.jobId);
  const [step, setStep] = useState(0);
  const [given, setGiven] = useState<Partial<Answers>>({});
  const saved = useRef(false);

  // The arrow, Android's button and the iOS swipe all go back one question.
  usePreventRemove(step > 0, ({data}) =>
    saved.current ? navigation.dispatch(data.action) : setStep(step - 1),
  );

  const factor = FACTORS[step];
  if (factor) {
    return (
      <QuestionStep
        key={factor}
        factor={factor}
        situation={situation}
        earlier={given[factor]}
        onConfirm={answer => {
          setGiven({...given, [factor]: answer});
          setStep(step + 1);
        }}
      />
    );
  }

  const answers = given as Answers;
  function retake(): void {
    setGiven({});
    setStep(0);
  }
  async function save(): Promise<void> {
    if (!saved.current) {
      saved.current = true;
      await saveScorecard(situation.bid, answers, latest);
      navigation.goBack();
    }
  }
  return (
    <Page
      header={
        <TopBar title="Scorecard" aside={<ShareButton answers={answers} situation={situation} />} />
      }
      footer={
        <View style={styles.actions}>
          <Button label="Retake" look="outline" onPress={retake} style={styles.action} />
          <Button label="Save" onPress={save} style={styles.action} />
        </View>
      }>
      <Result answers={answers} situation={situation} />
    </Page>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  action: {flexGrow: 1, minWidth: 110},
});
