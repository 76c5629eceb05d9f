import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette} from '../../constants/theme';

type Props = {children: ReactNode};

export function Quote({children}: Props): ReactElement {
  return <View style={styles.quote}>{children}</View>;
}

const styles = StyleSheet.create({
  quote: {borderLeftWidth: 3, borderLeftColor: palette.accent, paddingLeft: 10},
});
