import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {corners, palette} from '../../../constants/theme';
import {Txt} from '../../ui/Txt';

type Props = {text: string};

export function QuestionBubble({text}: Props): ReactElement {
  return (
    <View style={styles.bubble}>
      <Txt kind="small" ink="onDark" selectable>
        {text}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: corners.button,
    borderBottomRightRadius: 4,
    backgroundColor: palette.ink,
  },
});
