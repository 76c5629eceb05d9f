import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {corners, palette} from '../../constants/theme';
import {Touchable} from './Touchable';
import {Txt} from './Txt';

type Props = ComponentProps<typeof Touchable> & {label: string; chosen: boolean};

/** One of a set of choices on a white ground. Put the set in a view with the role "radiogroup". */
export function Chip({label, chosen, style, ...rest}: Props): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      style={[styles.chip, chosen && styles.chosen, style]}
      {...rest}>
      <Txt kind="smallLabel" ink={chosen ? 'onDark' : 'ink'} numberOfLines={1}>
        {label}
      </Txt>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    paddingHorizontal: 12,
    borderRadius: corners.field,
    backgroundColor: palette.page,
  },
  chosen: {backgroundColor: palette.ink},
});
