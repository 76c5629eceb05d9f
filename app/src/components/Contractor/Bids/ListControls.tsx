import type {ListChoices} from '@bidfinder/core/bids/list';
import {RADIUS_CHOICES} from '@bidfinder/core/places/distance';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {palette, TOUCH_TARGET, typeScale} from '../../../constants/theme';
import {setPreference} from '../../../features/profile/profileApi';
import {remember} from '../../../store/deviceStore';
import {listSlice} from '../../../store/listSlice';
import {textScale} from '../../../utils/textScale';
import {Chip} from '../../ui/Chip';
import {IconButton} from '../../ui/IconButton';
import {TextLink} from '../../ui/TextLink';

type Props = {choices: ListChoices; savedOnly: boolean; onSearch: (text: string) => void};

const SORTS = {
  deadline: {label: 'Deadline first', next: 'distance'},
  distance: {label: 'Nearest first', next: 'deadline'},
} as const;

export function ListControls({
  choices: {radius, sort, search},
  savedOnly,
  onSearch,
}: Props): ReactElement {
  const [typing, setTyping] = useState(false);
  return (
    <View>
      {!savedOnly && (
        <View role="radiogroup" aria-label="Distance" style={styles.radii}>
          {RADIUS_CHOICES.map(choice => (
            <Chip
              key={choice}
              label={choice === null ? 'Any' : `${choice}${choice === radius ? ' mi' : ''}`}
              aria-label={choice === null ? 'Any distance' : `${choice} miles`}
              chosen={choice === radius}
              onPress={() => setPreference('radiusMiles', choice)}
              style={styles.radius}
            />
          ))}
        </View>
      )}
      <View style={styles.tools}>
        <View style={[styles.search, {flexBasis: 90 * textScale()}, typing && styles.typing]}>
          <Search size={18} color={palette.muted} />
          <TextInput
            aria-label="Search bids"
            placeholder="Search"
            placeholderTextColor={palette.muted}
            value={search}
            maxLength={100}
            maxFontSizeMultiplier={2}
            autoCorrect={false}
            returnKeyType="search"
            onChangeText={onSearch}
            onFocus={() => setTyping(true)}
            onBlur={() => setTyping(false)}
            style={styles.input}
          />
          {search !== '' && (
            <IconButton icon={X} label="Clear search" ink="muted" onPress={() => onSearch('')} />
          )}
        </View>
        <TextLink
          icon={ArrowUpDown}
          ink="muted"
          label={SORTS[sort].label}
          accessibilityHint={`Changes the order to ${SORTS[SORTS[sort].next].label}`}
          onPress={() => remember(listSlice.actions.chose({sort: SORTS[sort].next}))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  radii: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  radius: {flexGrow: 1, paddingHorizontal: 6},
  tools: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  search: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginRight: 8,
    minWidth: 0,
  },
  typing: {boxShadow: `0 -2px 0 ${palette.ink} inset`},
  input: {
    ...typeScale.small,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    color: palette.ink,
  },
});
