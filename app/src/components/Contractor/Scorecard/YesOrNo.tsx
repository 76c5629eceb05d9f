import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {corners, palette, tones} from '../../../constants/theme';
import {Touchable} from '../../ui/Touchable';
import {Txt} from '../../ui/Txt';

type Props = {
  question: string;
  chosen: boolean | null;
  suggested: boolean | null;
  onChoose: (answer: boolean) => void;
};

export function YesOrNo({question, chosen, suggested, onChoose}: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label={question} style={styles.pair}>
      {[true, false].map(answer => (
        <Touchable
          key={String(answer)}
          role="radio"
          aria-checked={answer === chosen}
          onPress={() => onChoose(answer)}
          style={[styles.choice, answer === chosen && styles.chosen]}>
          {answer === chosen && <Check size={20} color={palette.ink} />}
          <Txt kind="label">{answer ? 'Yes' : 'No'}</Txt>
          {answer === suggested && (
            <Txt kind="captionLabel" maxFontSizeMultiplier={1.5}>
              suggested
            </Txt>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', gap: 8},
  choice: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 6,
    borderWidth: 1,
    borderColor: palette.ink,
    borderRadius: corners.button,
    backgroundColor: palette.card,
  },
  chosen: {borderWidth: 2, borderColor: palette.accent, backgroundColor: tones.amber.tint},
});
