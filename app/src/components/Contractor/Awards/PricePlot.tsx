import {placeOnScale} from '@bidfinder/core/pricing/award-prices';
import {formatUsd} from '@bidfinder/core/units/money';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Line} from 'react-native-svg';
import {palette} from '../../../constants/theme';
import {Txt} from '../../ui/Txt';

/** `prices` run from low to high. */
type Props = {prices: number[]};

const HEIGHT = 44;
const DOT_RADIUS = 6;
/** Room for the outermost dots, as a percentage of the width. */
const INSET = 4;
const LEVELS = 3;

/** A dot that would hide the one before it stands a level higher. */
function dotsOf(prices: number[]): {percent: number; level: number}[] {
  let last = {percent: -Infinity, level: 0};
  return prices.map(usd => {
    const percent =
      INSET + placeOnScale(usd, prices[0]!, prices[prices.length - 1]!) * (100 - 2 * INSET);
    last = {percent, level: percent - last.percent < INSET ? (last.level + 1) % LEVELS : 0};
    return last;
  });
}

export function PricePlot({prices}: Props): ReactElement {
  const [low, high] = [prices[0]!, prices[prices.length - 1]!];
  const [from, to] = [formatUsd(Math.round(low)), formatUsd(Math.round(high))];
  return (
    <View accessible role="img" aria-label={`${prices.length} prices, from ${from} to ${to}`}>
      <Svg width="100%" height={HEIGHT}>
        <Line
          x1="0%"
          x2="100%"
          y1={HEIGHT - 1}
          y2={HEIGHT - 1}
          stroke={palette.outline}
          strokeWidth={2}
        />
        {dotsOf(prices).map(({percent, level}, index) => (
          <Circle
            key={index}
            cx={`${percent}%`}
            cy={HEIGHT - 10 - level * 12}
            r={DOT_RADIUS}
            fill={palette.accent}
            stroke={palette.ink}
          />
        ))}
      </Svg>
      <View style={styles.ends}>
        <Txt kind="captionLabel">{from}</Txt>
        <Txt kind="captionLabel">{to}</Txt>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ends: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', paddingTop: 4},
});
