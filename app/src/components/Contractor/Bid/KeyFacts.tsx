import type {FactName} from '@bidfinder/core/api/facts';
import {endingOf, type Situation} from '@bidfinder/core/bids/known-bid';
import type {Passage} from '@bidfinder/core/documents/passages';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SERVER_URL} from '../../../constants/buildSettings';
import {openExternal} from '../../../utils/openExternal';
import {Card} from '../../ui/Card';
import {TextLink} from '../../ui/TextLink';
import {FactRow} from './FactRow';

type Props = {situation: Situation; onOpen: (passage: Passage) => void};

/** The terms that decide whether a job is worth pricing. Those that every bidder asks about show even when not found. */
export function KeyFacts({situation, onOpen}: Props): ReactElement {
  const {bid, now} = situation;
  const names: FactName[] = [
    'value',
    'bonds',
    ...(bid.facts?.awardBasis ? (['awardBasis'] as const) : []),
    ...(bid.facts?.siteVisit?.offered ? [] : (['siteVisit'] as const)),
  ];
  const calendarUrl = `${SERVER_URL}/bids/${encodeURIComponent(bid.noticeId)}/calendar.ics`;
  return (
    <Card style={styles.card}>
      {names.map(name => (
        <FactRow key={name} name={name} situation={situation} onOpen={onOpen} />
      ))}
      {!endingOf(bid, now) && (
        <TextLink
          icon={CalendarPlus}
          label="Add dates to calendar"
          onPress={() => openExternal(calendarUrl)}
          style={styles.link}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: 4, paddingVertical: 12}, link: {marginBottom: -6}});
