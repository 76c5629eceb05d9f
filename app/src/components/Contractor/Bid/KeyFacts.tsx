import type {FactName} from '@bidfinder/core/api/facts';
import {describeDaysLeft, describeDeadline, isUrgent} from '@bidfinder/core/bids/deadline';
import {endingOf, type Situation} from '@bidfinder/core/bids/known-bid';
import {STAGE_WORDS} from '@bidfinder/core/bids/stages';
import {checklistFor, checklistTitle} from '@bidfinder/core/checklist/checklist';
import type {Passage} from '@bidfinder/core/documents/passages';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Clock from 'lucide-react-native/icons/clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SERVER_URL} from '../../../constants/buildSettings';
import {TOUCH_TARGET} from '../../../constants/theme';
import {useIsTicked} from '../../../features/checklist/checklistApi';
import {openExternal} from '../../../utils/openExternal';
import {Card} from '../../ui/Card';
import {ListRow} from '../../ui/ListRow';
import {TextLink} from '../../ui/TextLink';
import {useBidMoves} from './bidMoves';
import {FactRow} from './FactRow';

type Props = {situation: Situation; onOpen: (passage: Passage) => void};

const KEY_FACTS: FactName[] = ['value', 'siteVisit', 'questionsDue', 'bonds'];

function NextSteps({situation: {bid, now, zone}}: Pick<Props, 'situation'>): ReactElement {
  const {start} = useBidMoves(bid.noticeId);
  const isTicked = useIsTicked(bid.jobId);
  const steps = checklistFor(bid, now, zone);
  const done = steps.filter(({id}) => isTicked(id)).length;
  const calendarUrl = `${SERVER_URL}/bids/${encodeURIComponent(bid.noticeId)}/calendar.ics`;
  return (
    <>
      <TextLink
        icon={ListChecks}
        label={`${checklistTitle(bid)}: ${done} of ${steps.length} done`}
        onPress={() => start('Checklist')}
      />
      {!endingOf(bid, now) && (
        <TextLink
          icon={CalendarPlus}
          label="Add dates to calendar"
          onPress={() => openExternal(calendarUrl)}
        />
      )}
    </>
  );
}

/** The dates and figures that decide a bid, at a glance. */
export function KeyFacts({situation, onOpen}: Props): ReactElement {
  const {bid, now, zone} = situation;
  const ending = endingOf(bid, now);
  return (
    <Card style={styles.card}>
      <ListRow
        icon={Clock}
        tone={ending ? 'grey' : isUrgent(bid, now, zone) ? 'red' : 'blue'}
        label={`${STAGE_WORDS[bid.stage].dateLabel} · ${ending?.label ?? describeDaysLeft(bid, now, zone)}`}
        title={describeDeadline(bid, zone)}
      />
      {KEY_FACTS.map(name => (
        <FactRow key={name} name={name} situation={situation} onOpen={onOpen} />
      ))}
      <View style={[styles.links, !bid.facts && styles.awaited]}>
        {bid.facts && <NextSteps situation={situation} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 4, paddingVertical: 12},
  links: {marginBottom: -6},
  // The links' room is kept, so that the Scorecard does not move under the thumb when they come.
  awaited: {height: 2 * TOUCH_TARGET},
});
