import type {Situation} from '@bidfinder/core/bids/known-bid';
import {checklistFor, checklistTitle} from '@bidfinder/core/checklist/checklist';
import {passageOf} from '@bidfinder/core/documents/fact-words';
import {describeSource} from '@bidfinder/core/documents/passages';
import FileText from 'lucide-react-native/icons/file-text';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette} from '../../../constants/theme';
import type {BidState} from '../../../features/bidDetail/useBid';
import {setTicked, useIsTicked} from '../../../features/checklist/checklistApi';
import {Announcement} from '../../ui/Announcement';
import {Card} from '../../ui/Card';
import {CheckRow} from '../../ui/CheckRow';
import {TextLink} from '../../ui/TextLink';
import {Txt} from '../../ui/Txt';
import {SamplePill} from '../Bids/BidPills';
import {useBidMoves} from './bidMoves';
import {BidNotices} from './BidNotices';
import {SolicitationButton} from './SolicitationButton';
import {TaskPage} from './TaskPage';

type Props = {situation: Situation; state: BidState};

export function Checklist({situation, state}: Props): ReactElement {
  const {bid, now, zone} = situation;
  const isTicked = useIsTicked(bid.jobId);
  const {show, finish, beside} = useBidMoves(bid.noticeId);
  const steps = checklistFor(bid, now, zone);
  const done = steps.filter(({id}) => isTicked(id)).length;
  return (
    <TaskPage
      title={checklistTitle(bid)}
      onBack={finish}
      footer={!beside && <SolicitationButton url={bid.solicitationUrl} />}>
      {!beside && (
        <Txt kind="subheading" role="heading" numberOfLines={3}>
          {bid.title}
        </Txt>
      )}
      <View style={styles.progress}>
        <Announcement
          kind="smallLabel"
          ink={
            done === steps.length ? 'green' : 'muted'
          }>{`${done} of ${steps.length} done`}</Announcement>
        {bid.sample && !beside && <SamplePill />}
      </View>
      <BidNotices situation={situation} state={state} />
      <Card>
        {steps.map(({id, label, detail, fact}, index) => (
          <View key={id} style={index > 0 && styles.ruled}>
            <CheckRow
              label={label}
              detail={detail}
              checked={isTicked(id)}
              onChange={ticked => setTicked(bid, id, ticked)}
            />
            {fact && (
              <TextLink
                icon={FileText}
                label={describeSource(fact.source)}
                onPress={() => show({passage: passageOf(fact)})}
                style={styles.source}
              />
            )}
          </View>
        ))}
      </Card>
      <Txt kind="caption" ink="muted">
        This app sends nothing to the government. The solicitation may ask for more than this list,
        and its word is final.
      </Txt>
    </TaskPage>
  );
}

const styles = StyleSheet.create({
  progress: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
  ruled: {paddingTop: 10, borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: palette.line},
  source: {paddingLeft: 34, marginBottom: -10},
});
