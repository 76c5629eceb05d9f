import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {tones, type Tone} from '../../constants/theme';
import {Txt} from './Txt';

type Props = {label: string; tone: Tone};

export function Pill({label, tone}: Props): ReactElement {
  return (
    <View style={[styles.pill, {backgroundColor: tones[tone].tint}]}>
      <Txt kind="captionLabel" ink={tone}>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {borderRadius: 14, paddingHorizontal: 10, paddingVertical: 3, maxWidth: '100%'},
});
