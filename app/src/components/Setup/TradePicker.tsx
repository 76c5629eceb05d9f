import {TRADE_LABELS, TRADES, type Trade} from '@bidfinder/core/profile/trades';
import type {LucideIcon} from 'lucide-react-native';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Droplets from 'lucide-react-native/icons/droplets';
import Fan from 'lucide-react-native/icons/fan';
import Fence from 'lucide-react-native/icons/fence';
import Flame from 'lucide-react-native/icons/flame';
import Hammer from 'lucide-react-native/icons/hammer';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {corners, palette} from '../../constants/theme';
import {textScale} from '../../utils/textScale';
import {Touchable} from '../ui/Touchable';
import {colorOf, Txt} from '../ui/Txt';

type Props = {
  chosen: readonly string[];
  /** Each trade is a box to tick. */
  several?: boolean;
  onPress: (trade: Trade) => void;
};

const ICONS: Record<Trade, LucideIcon> = {
  hvac: Fan,
  roofing: House,
  flooring: Layers,
  fencing: Fence,
  welding: Flame,
  painting: PaintRoller,
  electrical: Zap,
  plumbing: Droplets,
  concrete: BrickWall,
  general: Hammer,
};

export function TradePicker({chosen, several, onPress}: Props): ReactElement {
  const flexBasis = textScale() > 1.25 ? '100%' : '40%';
  return (
    <View
      role={several ? 'group' : 'radiogroup'}
      aria-label={several ? 'Your trades' : 'Your trade'}
      style={styles.grid}>
      {TRADES.map(trade => {
        const Icon = ICONS[trade];
        const isChosen = chosen.includes(trade);
        const ink = isChosen ? 'onDark' : 'ink';
        return (
          <Touchable
            key={trade}
            role={several ? 'checkbox' : 'radio'}
            aria-checked={isChosen}
            onPress={() => onPress(trade)}
            style={[styles.trade, {flexBasis}, isChosen && styles.chosen]}>
            <Icon size={20} color={colorOf(ink)} />
            <Txt kind="smallLabel" ink={ink}>
              {TRADE_LABELS[trade]}
            </Txt>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  trade: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 8,
    minHeight: 46,
    paddingHorizontal: 12,
    borderRadius: corners.field,
    backgroundColor: palette.card,
  },
  chosen: {backgroundColor: palette.ink},
});
