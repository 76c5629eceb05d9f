import {useFocusEffect} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useCallback, useContext, type ReactElement, type ReactNode} from 'react';
import {BackHandler, Platform, ScrollView, StyleSheet, View} from 'react-native';
import {corners, palette} from '../../../constants/theme';
import {IconButton} from '../../ui/IconButton';
import {Page} from '../../ui/Page';
import {TopBar} from '../../ui/TopBar';
import {Txt} from '../../ui/Txt';
import {BesideContext} from './bidMoves';

type Props = {
  title: string;
  aside?: ReactNode;
  footer?: ReactNode;
  onBack: () => void;
  children: ReactNode;
};

/** The frame of the Scorecard and the checklist: a screen, or a column beside the documents. */
export function TaskPage({title, aside, footer, onBack, children}: Props): ReactElement {
  const beside = useContext(BesideContext) !== null;
  useFocusEffect(
    useCallback(() => {
      // Android's button would otherwise leave the whole bid.
      if (beside && Platform.OS === 'android') {
        const listener = BackHandler.addEventListener('hardwareBackPress', () => {
          onBack();
          return true;
        });
        return () => listener.remove();
      }
    }, [beside, onBack]),
  );

  if (!beside) {
    return (
      <Page header={<TopBar title={title} aside={aside} onBack={onBack} />} footer={footer}>
        {children}
      </Page>
    );
  }
  return (
    <View style={styles.column}>
      <View style={styles.bar}>
        <IconButton icon={ChevronLeft} label="Back a step" onPress={onBack} />
        <Txt kind="strong" role="heading" style={styles.title}>
          {title}
        </Txt>
        {aside}
      </View>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {flex: 1, gap: 10},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 4,
    paddingRight: 8,
    borderRadius: corners.card,
    backgroundColor: palette.card,
  },
  title: {flex: 1},
  content: {gap: 12},
});
