import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {corners, tones} from '../../constants/theme';
import {Announcement} from './Announcement';

type Props = {message: string | null | undefined | false};

/** Has its own ground, so that it reads on orange as well as on white. */
export function ErrorText({message}: Props): ReactElement | null {
  if (!message) {
    return null;
  }
  return (
    <View style={styles.error}>
      <CircleAlert size={16} color={tones.red.ink} />
      <Announcement urgent kind="smallLabel" ink="red" style={styles.words}>
        {message}
      </Announcement>
    </View>
  );
}

const styles = StyleSheet.create({
  error: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: corners.tile,
    backgroundColor: tones.red.tint,
  },
  words: {flex: 1},
});
