import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {column, corners, headerShadow, PAGE_MARGIN, palette} from '../../constants/theme';
import {Txt} from './Txt';

type Props = {title: string; subtitle?: string; aside?: ReactNode; children?: ReactNode};

/** The header of a tab: an orange panel on white, with any controls below it. */
export function TabHeader({title, subtitle, aside, children}: Props): ReactElement {
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.header}>
      <View style={[styles.content, !children && styles.alone]}>
        <View style={styles.panel}>
          <View style={styles.words}>
            <Txt kind="heading" ink="onAccent" role="heading" maxFontSizeMultiplier={1.5}>
              {title}
            </Txt>
            {!!subtitle && (
              <Txt kind="small" ink="onAccent" maxFontSizeMultiplier={1.5}>
                {subtitle}
              </Txt>
            )}
          </View>
          {aside}
        </View>
        {children}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  header: {
    ...headerShadow,
    backgroundColor: palette.card,
    borderBottomLeftRadius: corners.header,
    borderBottomRightRadius: corners.header,
    zIndex: 1,
  },
  content: {...column, paddingHorizontal: PAGE_MARGIN, paddingTop: 16, paddingBottom: 4, gap: 10},
  alone: {paddingBottom: 18},
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 16,
    paddingRight: 6,
    paddingVertical: 12,
    borderRadius: corners.card,
    backgroundColor: palette.accent,
  },
  words: {flex: 1},
});
