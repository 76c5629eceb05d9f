import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../ui/Button';

type Props = Record<'first' | 'second', ComponentProps<typeof Button>>;

/** Side by side, or one above the other where large text needs it. */
export function ButtonPair({first, second}: Props): ReactElement {
  return (
    <View style={styles.pair}>
      <Button {...first} style={styles.button} />
      <Button {...second} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  button: {flexGrow: 1, minWidth: 110},
});
