import {endingOf, type Situation} from '@bidfinder/core/bids/known-bid';
import {
  describeMiles,
  describePlace,
  LOCATION_NOT_STATED,
} from '@bidfinder/core/places/place-words';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Pill} from '../../ui/Pill';
import {Txt} from '../../ui/Txt';
import {SamplePill, SetAsidePill, StagePill} from '../Bids/BidPills';

type Props = {situation: Situation; titleLines?: number; broad?: boolean};

/** What the job is, whose it is, where it is and whether it takes offers. */
export function BidHeading({situation: {bid, miles, now}, titleLines, broad}: Props): ReactElement {
  const ending = endingOf(bid, now);
  const where = [
    describePlace(bid) ?? LOCATION_NOT_STATED,
    miles !== null && describeMiles(miles, bid).replace(/ /g, '\u00a0'),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <View>
      <Txt kind="heading" role="heading" numberOfLines={titleLines}>
        {bid.title}
      </Txt>
      <View style={broad ? styles.line : styles.lines}>
        <Txt kind="small" ink="muted" style={styles.where}>
          {[bid.agency, where].filter(Boolean).join(broad ? ' · ' : '\n')}
        </Txt>
        <View style={styles.pills}>
          {ending && <Pill label={ending.label} tone="red" />}
          {/* "Bid now" would be untrue of a job that is over. */}
          {!(ending && bid.stage === 'open') && <StagePill stage={bid.stage} />}
          <SetAsidePill code={bid.setAside} />
          {bid.sample && <SamplePill />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4},
  lines: {gap: 4},
  where: {flexShrink: 1},
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, flexShrink: 1},
});
