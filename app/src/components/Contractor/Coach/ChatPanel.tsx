import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {column, corners, palette} from '../../../constants/theme';

type Props = {children: ReactNode};

/** The white ground of a chat that has a screen to itself. */
export function ChatPanel({children}: Props): ReactElement {
  return (
    <View style={styles.margins}>
      <View style={styles.panel}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  margins: {...column, flex: 1, padding: 10},
  panel: {flex: 1, overflow: 'hidden', borderRadius: corners.card, backgroundColor: palette.card},
});
