import type {Suggestion} from '@bidfinder/core/coach/suggestions';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Pill} from '../../ui/Pill';
import {Touchable} from '../../ui/Touchable';

type Props = {questions: Suggestion[]; onAsk: (question: Suggestion) => void};

export function Suggestions({questions, onAsk}: Props): ReactElement {
  return (
    <View style={styles.suggestions}>
      {questions.map(question => (
        <Touchable key={question.id} onPress={() => onAsk(question)} style={styles.suggestion}>
          <Pill label={question.text} tone="amber" roomy />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginTop: 'auto'},
  suggestion: {maxWidth: '100%'},
});
