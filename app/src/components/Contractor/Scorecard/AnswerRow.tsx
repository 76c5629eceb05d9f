import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconTile} from '../../ui/IconTile';
import {Txt} from '../../ui/Txt';

type Props = {label: string; answer: boolean};

const MARKS = {
  Yes: {icon: Check, tone: 'green'},
  No: {icon: X, tone: 'red'},
} as const;

export function AnswerRow({label, answer}: Props): ReactElement {
  const word = answer ? 'Yes' : 'No';
  return (
    <View accessible role="group" aria-label={`${label}: ${word}`} style={styles.row}>
      <IconTile {...MARKS[word]} size={28} />
      <Txt kind="smallLabel" style={styles.label}>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 10},
  label: {flex: 1},
});
