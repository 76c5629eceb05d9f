import type {CoachChoice} from '@bidfinder/core/api/coach';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {corners, palette} from '../../../constants/theme';
import {Touchable} from '../../ui/Touchable';
import {Txt} from '../../ui/Txt';

type Props = {choices: CoachChoice[]; onPick: (choice: CoachChoice) => void};

/** What an unsure Coach could have been asked. They stay, so that another can be picked. */
export function Choices({choices, onPick}: Props): ReactElement {
  return (
    <View role="group" aria-label="What you may mean" style={styles.choices}>
      {choices.map(choice => (
        <Touchable key={choice.id} onPress={() => onPick(choice)} style={styles.choice}>
          <Txt kind="smallStrong" style={styles.label}>
            {choice.label}
          </Txt>
          <ChevronRight aria-hidden size={18} color={palette.ink} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: {gap: 6, marginTop: 8},
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: corners.tile,
    backgroundColor: palette.card,
  },
  label: {flex: 1},
});
