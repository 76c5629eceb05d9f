import {blocksOf} from '@bidfinder/core/coach/markdown';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {MarkedText} from '../../ui/MarkedText';
import {Txt} from '../../ui/Txt';

type Props = {text: string};

/** Paragraphs, lists and bold, all drawn as text. */
export function AnswerText({text: answer}: Props): ReactElement {
  return (
    <View style={styles.blocks}>
      {blocksOf(answer).map(({text, marker, nested}, index) =>
        marker === null ? (
          <MarkedText key={index} text={text} />
        ) : (
          <View key={index} style={[styles.item, nested && styles.nested]}>
            <Txt kind="small" style={styles.marker}>
              {marker}
            </Txt>
            <View style={styles.words}>
              <MarkedText text={text} />
            </View>
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: {gap: 8},
  item: {flexDirection: 'row', gap: 6},
  nested: {marginLeft: 20},
  marker: {minWidth: 14},
  words: {flex: 1},
});
