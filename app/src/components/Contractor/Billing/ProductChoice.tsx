import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {corners, palette, tones} from '../../../constants/theme';
import type {Product} from '../../../features/billing/billing';
import {howOften, PRODUCT_NAMES, whatItGives} from '../../../features/billing/productWords';
import {textScale} from '../../../utils/textScale';
import {Touchable} from '../../ui/Touchable';
import {Txt} from '../../ui/Txt';

type Props = {product: Product; chosen: boolean; onChoose: () => void};

export function ProductChoice({
  product: {id, price, period},
  chosen,
  onChoose,
}: Props): ReactElement {
  const Mark = chosen ? CircleCheck : Circle;
  const sideBySide = textScale() <= 1.25;
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onChoose}
      style={[styles.choice, styles.row, chosen && styles.chosen]}>
      <Mark size={22} color={chosen ? palette.ink : palette.outline} />
      <View style={[styles.fill, sideBySide && styles.row]}>
        <View style={sideBySide && styles.fill}>
          <Txt kind="smallStrong">{PRODUCT_NAMES[id]}</Txt>
          <Txt kind="caption" ink="muted">
            {whatItGives(id)}
          </Txt>
        </View>
        <View style={sideBySide && styles.price}>
          <Txt kind="subheading">{price}</Txt>
          <Txt kind="caption" ink="muted">
            {howOften(period)}
          </Txt>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: {
    padding: 12,
    borderWidth: 2,
    borderRadius: corners.card,
    borderColor: palette.card,
    backgroundColor: palette.card,
  },
  chosen: {borderColor: palette.accent, backgroundColor: tones.amber.tint},
  row: {flexDirection: 'row', alignItems: 'center', gap: 10},
  fill: {flex: 1},
  price: {alignItems: 'flex-end', maxWidth: '55%'},
});
