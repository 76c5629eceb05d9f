import {useEffect, useState, type ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {palette} from '../../../constants/theme';
import {Announcement} from '../../ui/Announcement';

const SLOW_AFTER_MS = 10_000;

export function Working(): ReactElement {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.row}>
      <ActivityIndicator aria-label="Working" color={palette.accent} />
      <Announcement kind="small" ink="muted" style={styles.words}>
        {slow ? 'Still working. This can take up to a minute.' : 'Looking that up…'}
      </Announcement>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 10, padding: 4},
  words: {flex: 1},
});
