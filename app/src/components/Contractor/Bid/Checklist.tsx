import {isSettled, type Situation} from '@bidfinder/core/bids/known-bid';
import {checklistFor, checklistTitle, inSections} from '@bidfinder/core/checklist/checklist';
import {CHECKLIST_CAVEAT, checklistSheet, sheetAsText} from '@bidfinder/core/checklist/sheet';
import {describeUnread} from '@bidfinder/core/documents/reading-words';
import FileSearch from 'lucide-react-native/icons/file-search';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette} from '../../../constants/theme';
import type {BidState} from '../../../features/bidDetail/useBid';
import {useTicks} from '../../../features/checklist/checklistApi';
import {printSheet} from '../../../features/checklist/printSheet';
import {shareText} from '../../../features/scorecards/shareText';
import {Announcement} from '../../ui/Announcement';
import {Banner} from '../../ui/Banner';
import {Card} from '../../ui/Card';
import {IconButton} from '../../ui/IconButton';
import {Txt} from '../../ui/Txt';
import {SamplePill} from '../Bids/BidPills';
import {useBidLayout} from './bidLayout';
import {useBidMoves} from './bidMoves';
import {BidNotices} from './BidNotices';
import {ChecklistStep} from './ChecklistStep';
import {SolicitationButton} from './SolicitationButton';
import {TaskPage} from './TaskPage';

type Props = {situation: Situation; state: BidState};

export function Checklist({situation, state}: Props): ReactElement {
  const {bid, certifications, now, zone} = situation;
  const {isTicked, loaded} = useTicks(bid.jobId);
  const {finish, beside} = useBidMoves(bid.noticeId);
  const {short} = useBidLayout();
  const steps = checklistFor(bid, now, zone, certifications);
  const done = steps.filter(({id}) => isTicked(id)).length;
  const unread = describeUnread(bid);
  const isLive = !isSettled(bid);
  const ways = (
    <>
      <IconButton
        icon={Printer}
        label="Print checklist"
        onPress={() => printSheet(checklistSheet(situation, isTicked))}
      />
      <IconButton
        icon={Share2}
        label="Share checklist"
        onPress={() => shareText(sheetAsText(checklistSheet(situation, isTicked)))}
      />
    </>
  );
  return (
    <TaskPage
      title={checklistTitle(bid)}
      aside={isLive && ways}
      onBack={finish}
      footer={!beside && !short && <SolicitationButton url={bid.solicitationUrl} />}>
      {!beside && (
        <Txt kind="subheading" role="heading" numberOfLines={3}>
          {bid.title}
        </Txt>
      )}
      {isLive && (
        <View style={styles.progress}>
          <Announcement
            kind="smallLabel"
            ink={done === steps.length ? 'green' : 'muted'}
            style={styles.count}>
            {loaded ? `${done} of ${steps.length} done` : 'Your earlier ticks have not loaded yet.'}
          </Announcement>
          {bid.sample && !beside && <SamplePill />}
        </View>
      )}
      <BidNotices situation={situation} state={state} />
      {isLive && unread && <Banner icon={FileSearch} tone="blue" message={unread} />}
      {inSections(steps, bid).map(section => (
        <Card
          key={section.group}
          title={section.title}
          style={section.group === 'general' && styles.apart}>
          {section.note && (
            <Txt kind="small" ink="muted">
              {section.note}
            </Txt>
          )}
          {section.steps.map(step => (
            <ChecklistStep
              key={step.id}
              step={step}
              situation={situation}
              ticked={isTicked(step.id)}
            />
          ))}
        </Card>
      ))}
      <Txt kind="caption" ink="muted">
        {CHECKLIST_CAVEAT}
      </Txt>
    </TaskPage>
  );
}

const styles = StyleSheet.create({
  progress: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
  count: {flexShrink: 1},
  apart: {backgroundColor: 'transparent', borderWidth: 1, borderColor: palette.line},
});
