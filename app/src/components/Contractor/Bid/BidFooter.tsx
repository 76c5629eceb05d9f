import {isSettled, type KnownBid} from '@bidfinder/core/bids/known-bid';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useScorecardsOf} from '../../../features/scorecards/scorecardsApi';
import {textScale} from '../../../utils/textScale';
import {Button} from '../../ui/Button';
import {useBidMoves} from './bidMoves';
import {SolicitationButton} from './SolicitationButton';

type Props = {bid: KnownBid};

const ROOM_FOR_TWO = 360;

/** A phone's first screen has no room for the Scorecard's card, so its button stands here until the bid is scored. */
export function BidFooter({bid}: Props): ReactElement {
  const {start} = useBidMoves(bid.noticeId);
  const isScored = useScorecardsOf(bid.jobId).length > 0;
  const hasRoom = useWindowDimensions().width / textScale() >= ROOM_FOR_TWO;
  return (
    <View style={styles.row}>
      {hasRoom && !isScored && !isSettled(bid) && (
        <Button label="Score it" look="outline" onPress={() => start('Scorecard')} />
      )}
      <View style={styles.main}>
        <SolicitationButton url={bid.solicitationUrl} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row', gap: 8}, main: {flex: 1}});
