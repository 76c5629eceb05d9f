import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {column, corners, palette} from '../../constants/theme';
import {Touchable} from './Touchable';
import {Txt} from './Txt';

type Props<Tab> = {tabs: readonly Tab[]; current: Tab; onChange: (tab: Tab) => void};

export function SegmentedTabs<Tab extends string>({
  tabs,
  current,
  onChange,
}: Props<Tab>): ReactElement {
  return (
    <View style={styles.strip}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(tab => (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={tab === current}
            onPress={() => onChange(tab)}
            style={[styles.tab, tab === current && styles.current]}>
            <Txt kind="smallLabel" ink="onAccent">
              {tab}
            </Txt>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {backgroundColor: palette.accent, paddingHorizontal: 14, paddingVertical: 4},
  tabs: {...column, flexDirection: 'row', flexWrap: 'wrap'},
  tab: {flexGrow: 1, alignItems: 'center', paddingHorizontal: 8, borderRadius: corners.field},
  current: {backgroundColor: palette.card},
});
