import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {corners, palette} from '../../../constants/theme';
import {useUpdates} from '../../../features/updates/updatesApi';
import {IconButton} from '../../ui/IconButton';
import {Txt} from '../../ui/Txt';

const LARGEST_COUNT = 99;

/** For the orange panel of a tab's header. */
export function UpdatesBell(): ReactElement {
  const navigation = useNavigation();
  const count = useUpdates().updates?.filter(({seen}) => !seen).length ?? 0;
  return (
    <View>
      <IconButton
        icon={Bell}
        ink="onAccent"
        filled={count > 0}
        label={count > 0 ? `Updates, ${count} new` : 'Updates'}
        onPress={() => navigation.navigate('Updates')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Txt kind="captionLabel" maxFontSizeMultiplier={1.3}>
            {count > LARGEST_COUNT ? `${LARGEST_COUNT}+` : count}
          </Txt>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    bottom: 25,
    left: 23,
    minWidth: 19,
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: corners.round,
    backgroundColor: palette.card,
    pointerEvents: 'none',
  },
});
