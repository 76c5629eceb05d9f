import type {Situation} from '@bidfinder/core/bids/known-bid';
import {passageOf} from '@bidfinder/core/documents/fact-words';
import {beforeYouBid, CAUTION_TOPICS} from '@bidfinder/core/scorecard/caution-words';
import {evidenceFor} from '@bidfinder/core/scorecard/evidence-words';
import {
  FACTOR_LABELS,
  FACTORS,
  judge,
  REMEDIES,
  RESULT_LABELS,
  type Answers,
  type Factor,
} from '@bidfinder/core/scorecard/scorecard';
import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {corners, tones} from '../../../constants/theme';
import {Announcement} from '../../ui/Announcement';
import {Card} from '../../ui/Card';
import {MarkedText} from '../../ui/MarkedText';
import {Quote} from '../../ui/Quote';
import {TextLink} from '../../ui/TextLink';
import {Txt} from '../../ui/Txt';
import {useBidMoves} from '../Bid/bidMoves';
import {AnswerRow} from './AnswerRow';

type Props = {answers: Answers; situation: Situation};

const IN_THE_WAY = ['One thing is', 'Two things are', 'Three things are', 'Four things are'];

function Verdict({answers}: Pick<Props, 'answers'>): ReactElement {
  const {result, failed} = judge(answers);
  const tone = result === 'go' ? 'green' : 'red';
  const Icon = result === 'go' ? CircleCheck : CircleX;
  return (
    <View style={[styles.verdict, {backgroundColor: tones[tone].tint}]}>
      <Icon size={48} color={tones[tone].ink} />
      <Announcement urgent kind="hero" ink={tone}>
        {RESULT_LABELS[result]}
      </Announcement>
      <Txt kind="small" style={styles.centred}>
        {result === 'go'
          ? 'All four answers are yes. Read “Before you bid” below.'
          : `${IN_THE_WAY[failed.length - 1]} in the way: `}
        <Txt kind="smallStrong">{failed.map(factor => FACTOR_LABELS[factor]).join(', ')}</Txt>
      </Txt>
    </View>
  );
}

/** Go or No-go, a way forward from each No, and what else could stop the bid. */
export function Result({answers, situation}: Props): ReactElement {
  const navigation = useNavigation();
  const {show} = useBidMoves(situation.bid.noticeId);
  const stepNo = situation.registration.nextStepNo;
  const visit = situation.bid.facts?.siteVisit;
  const labelOf = (factor: Factor): string =>
    [FACTOR_LABELS[factor], evidenceFor(factor, situation).brief].filter(Boolean).join(' · ');
  return (
    <>
      <Verdict answers={answers} />
      <Card>
        {FACTORS.map(factor => (
          <View key={factor}>
            <AnswerRow label={labelOf(factor)} answer={answers[factor]} />
            {!answers[factor] && (
              <View style={styles.remedy}>
                <Quote>
                  <Txt kind="small" ink="muted">
                    {REMEDIES[factor].advice}
                  </Txt>
                  <TextLink
                    label="Ask the Coach how"
                    onPress={() => show({question: REMEDIES[factor].question})}
                    style={styles.link}
                  />
                </Quote>
              </View>
            )}
          </View>
        ))}
      </Card>
      <Card title="Before you bid" icon={TriangleAlert} tone="amber">
        {beforeYouBid(situation).map(({about, text}) => (
          <View key={about}>
            <Txt kind="captionLabel" ink="amber">
              {CAUTION_TOPICS[about]}
            </Txt>
            <MarkedText text={text} />
            {about === 'siteVisit' && visit && (
              <TextLink
                label="Read what it says"
                onPress={() => show({passage: passageOf(visit.attendance ?? visit)})}
                style={styles.link}
              />
            )}
            {about === 'registration' && stepNo !== null && (
              <TextLink
                label="Continue registration"
                onPress={() => navigation.navigate('RegistrationStep', {stepNo})}
                style={styles.link}
              />
            )}
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  verdict: {alignItems: 'center', padding: 18, borderRadius: corners.card},
  centred: {textAlign: 'center'},
  remedy: {marginLeft: 38, marginTop: 6, marginBottom: 4},
  link: {marginTop: -6, marginBottom: -10},
});
