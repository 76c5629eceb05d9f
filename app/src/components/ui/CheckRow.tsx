import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette, tones} from '../../constants/theme';
import {Touchable} from './Touchable';
import {Txt} from './Txt';

type Props = {
  label: string;
  detail?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
};

export function CheckRow({label, detail, checked, onChange}: Props): ReactElement {
  const Box = checked ? SquareCheck : Square;
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.row}>
      <Box size={24} color={checked ? tones.green.ink : palette.muted} />
      <View style={styles.words}>
        <Txt kind="smallLabel">{label}</Txt>
        {!!detail && (
          <Txt kind="caption" ink="muted">
            {detail}
          </Txt>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 10},
  words: {flex: 1},
});
