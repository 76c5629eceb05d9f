import type {FactName} from '@bidfinder/core/api/facts';
import {checklistFor, checklistTitle} from '@bidfinder/core/checklist';
import {describeDaysLeft, describeDeadline, isUrgent} from '@bidfinder/core/deadline';
import {endingOf, type Situation} from '@bidfinder/core/known-bid';
import type {Passage} from '@bidfinder/core/passages';
import {STAGE_WORDS} from '@bidfinder/core/stages';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Clock from 'lucide-react-native/icons/clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SERVER_URL} from '../../../constants/buildSettings';
import {useIsTicked} from '../../../features/checklist/checklistApi';
import {openExternal} from '../../../utils/openExternal';
import {Card} from '../../ui/Card';
import {ListRow} from '../../ui/ListRow';
import {TextLink} from '../../ui/TextLink';
import {useBidMoves} from './bidMoves';
import {FactRow} from './FactRow';

type Props = {situation: Situation; onOpen: (passage: Passage) => void};

const KEY_FACTS: FactName[] = ['value', 'siteVisit', 'questionsDue', 'bonds'];

/** The dates and figures that decide a bid, at a glance. */
export function KeyFacts({situation, onOpen}: Props): ReactElement {
  const {bid, now, zone} = situation;
  const {noticeId} = bid;
  const {start} = useBidMoves(noticeId);
  const isTicked = useIsTicked(bid.jobId);
  const ending = endingOf(bid, now);
  const steps = checklistFor(bid, now, zone);
  const done = steps.filter(({id}) => isTicked(id)).length;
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
      {bid.facts && (
        <View style={styles.links}>
          <TextLink
            icon={ListChecks}
            label={`${checklistTitle(bid)}: ${done} of ${steps.length} done`}
            onPress={() => start('Checklist')}
          />
          {!ending && (
            <TextLink
              icon={CalendarPlus}
              label="Add dates to calendar"
              onPress={() =>
                openExternal(`${SERVER_URL}/bids/${encodeURIComponent(noticeId)}/calendar.ics`)
              }
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 4, paddingVertical: 12},
  links: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, marginBottom: -6},
});
