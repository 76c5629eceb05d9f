import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Pill} from '../../ui/Pill';
import {Touchable} from '../../ui/Touchable';

type Props = {questions: string[]; onAsk: (question: string) => void};

export function Suggestions({questions, onAsk}: Props): ReactElement {
  return (
    <View style={styles.suggestions}>
      {questions.map(question => (
        <Touchable key={question} onPress={() => onAsk(question)} style={styles.suggestion}>
          <Pill label={question} tone="amber" roomy />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginTop: 'auto'},
  suggestion: {maxWidth: '100%'},
});
