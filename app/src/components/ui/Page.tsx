import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ComponentRef, type ReactElement, type ReactNode, type Ref} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {column, PAGE_MARGIN, palette} from '../../constants/theme';

type Props = {
  header?: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  /** The children fill the page and do their own scrolling. */
  fixed?: boolean;
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
  children: ReactNode;
};

/** Every screen's frame. It keeps content clear of the keyboard, the notch and the home bar. */
export function Page({header, footer, fixed, scrollRef, children}: Props): ReactElement {
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {header}
      <SafeAreaView
        edges={aboveTabs ? ['left', 'right'] : ['left', 'right', 'bottom']}
        style={styles.body}>
        {fixed ? (
          children
        ) : (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: palette.page},
  body: {flex: 1},
  content: {...column, paddingHorizontal: PAGE_MARGIN, paddingVertical: 14, gap: 12},
  footer: {...column, paddingHorizontal: PAGE_MARGIN, paddingTop: 8, paddingBottom: 14, gap: 10},
});
