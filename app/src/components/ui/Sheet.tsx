import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {column, corners, PAGE_MARGIN, palette} from '../../constants/theme';
import {IconButton} from './IconButton';
import {Overlay} from './Overlay';
import {Txt} from './Txt';

type Props = {title: string; visible: boolean; onClose: () => void; children: ReactNode};

/** A panel that rises from the foot, for choices and reading. Text fields belong on a Page. */
export function Sheet({title, visible, onClose, children}: Props): ReactElement {
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Overlay label={title} visible={visible} onClose={onClose}>
      <GestureHandlerRootView style={styles.root}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <BottomSheet
          enablePanDownToClose
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={null}
          backgroundComponent={null}
          topInset={top + PAGE_MARGIN}
          onClose={onClose}
          style={styles.sheet}>
          <BottomSheetScrollView
            contentContainerStyle={[styles.content, {paddingBottom: bottom + PAGE_MARGIN}]}>
            <View style={styles.top}>
              <Txt kind="subheading" role="heading" style={styles.title}>
                {title}
              </Txt>
              <IconButton icon={X} label="Close" onPress={onClose} />
            </View>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: palette.scrim},
  sheet: {
    backgroundColor: palette.card,
    borderTopLeftRadius: corners.header,
    borderTopRightRadius: corners.header,
  },
  content: {...column, paddingHorizontal: PAGE_MARGIN, paddingTop: 14, gap: 10},
  top: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1},
});
