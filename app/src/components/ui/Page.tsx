import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {
  createContext,
  useContext,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {column, PAGE_MARGIN, palette} from '../../constants/theme';
import {useTypingSideways} from '../../hooks/useTypingSideways';

type Props = {
  header?: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  /** The children fill the page and do their own scrolling. */
  fixed?: boolean;
  /** The page starts from its top again when this changes. */
  scrollKey?: string;
  children: ReactNode;
};

/** Stands under the header of every page. */
export const PageNotice = createContext<ReactNode>(null);

const ROOM_FOR_A_HINT = 48;

/** Every screen's frame. It keeps content clear of the keyboard, the notch and the home bar. */
export function Page({header, footer, fixed, scrollKey, children}: Props): ReactElement {
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const notice = useContext(PageNotice);
  const typingSideways = useTypingSideways();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const content = useRef<ComponentRef<typeof View>>(null);

  /** The keyboard shortens the page, which can leave the field in use below its foot. A browser scrolls by itself. */
  function showFocusedField({nativeEvent: {layout}}: LayoutChangeEvent): void {
    if (content.current && Platform.OS !== 'web') {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current,
        (_left, top, _width, height) =>
          scroller.current?.scrollTo({
            y: Math.max(0, Math.min(top, top + height + ROOM_FOR_A_HINT - layout.height)),
          }),
      );
    }
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {!typingSideways && header}
      {!typingSideways && notice}
      <SafeAreaView
        edges={aboveTabs ? ['left', 'right'] : ['left', 'right', 'bottom']}
        style={styles.body}>
        {fixed ? (
          children
        ) : (
          <ScrollView
            key={scrollKey}
            ref={scroller}
            onLayout={showFocusedField}
            tabIndex={0}
            keyboardShouldPersistTaps="handled">
            <View ref={content} collapsable={false} style={styles.content}>
              {children}
            </View>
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
