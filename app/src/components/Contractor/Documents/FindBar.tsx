import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {corners, palette, TOUCH_TARGET, typeScale} from '../../../constants/theme';
import {Announcement} from '../../ui/Announcement';
import {IconButton} from '../../ui/IconButton';

type Props = {
  query: string;
  /** Such as "2 of 5"; null when nothing is being looked for. */
  result: string | null;
  onChange: (query: string) => void;
  onStep: (step: 1 | -1) => void;
};

export function FindBar({query, result, onChange, onStep}: Props): ReactElement {
  return (
    <View style={styles.bar}>
      <Search size={18} color={palette.muted} />
      <TextInput
        aria-label="Find in document"
        placeholder="Find in document"
        placeholderTextColor={palette.muted}
        value={query}
        onChangeText={onChange}
        onSubmitEditing={() => onStep(1)}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={200}
        maxFontSizeMultiplier={2}
        style={styles.input}
      />
      {result !== null && (
        <>
          <Announcement kind="small" ink="muted" style={styles.result}>
            {result}
          </Announcement>
          <IconButton icon={ChevronUp} label="Previous match" onPress={() => onStep(-1)} />
          <IconButton icon={ChevronDown} label="Next match" onPress={() => onStep(1)} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center'},
  input: {
    ...typeScale.small,
    flex: 1,
    minWidth: TOUCH_TARGET * 1.5,
    minHeight: TOUCH_TARGET,
    marginLeft: 6,
    paddingHorizontal: 6,
    borderRadius: corners.field,
    color: palette.ink,
  },
  result: {flexShrink: 1, paddingHorizontal: 4},
});
