import {TRADE_LABELS, tradesOf, type Trade} from '@bidfinder/core/profile/trades';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useContractor} from '../../../features/profile/contractor';
import {Chip} from '../../ui/Chip';

type Props = {chosen: Trade; onChoose: (trade: Trade) => void};

/** Shows only for a contractor with several trades. */
export function TradeChoice({chosen, onChoose}: Props): ReactElement | null {
  const trades = tradesOf(useContractor());
  return trades.length > 1 ? (
    <View role="radiogroup" aria-label="Trade" style={styles.chips}>
      {trades.map(trade => (
        <Chip
          key={trade}
          label={TRADE_LABELS[trade]}
          chosen={trade === chosen}
          onPress={() => onChoose(trade)}
        />
      ))}
    </View>
  ) : null;
}

const styles = StyleSheet.create({chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 8}});
