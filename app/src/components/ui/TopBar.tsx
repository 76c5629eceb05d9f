import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {headerShadow, palette} from '../../constants/theme';
import {IconButton} from './IconButton';
import {Txt} from './Txt';

type Props = {title: string; aside?: ReactNode; onBack?: () => void};

/** The header of a pushed screen. */
export function TopBar({title, aside, onBack}: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.bar}>
      <View style={styles.row}>
        <IconButton icon={ArrowLeft} label="Back" onPress={() => (onBack ?? navigation.goBack)()} />
        <Txt kind="label" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </Txt>
        {aside}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: {...headerShadow, backgroundColor: palette.card, zIndex: 1},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: 8,
    paddingRight: 12,
  },
  title: {flex: 1},
});
