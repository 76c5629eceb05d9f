import type {BidDocument} from '@bidfinder/core/api/documents';
import {fileLabels} from '@bidfinder/core/documents/file-labels';
import {useEffect, useRef, type ComponentRef, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {TOUCH_TARGET} from '../../../constants/theme';
import {DOCUMENT_STATE_WORDS} from '../../../features/documents/documentStates';
import {Chip} from '../../ui/Chip';

type Props = {documents: BidDocument[]; chosenId: string; onChoose: (id: string) => void};

export function DocumentChips({documents, chosenId, onChoose}: Props): ReactElement {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const row = useRef<ComponentRef<typeof View>>(null);
  const chosen = useRef<ComponentRef<typeof View>>(null);

  function revealChosen(): void {
    if (row.current) {
      chosen.current?.measureLayout(row.current, x =>
        scroller.current?.scrollTo({x: Math.max(x - TOUCH_TARGET, 0), animated: false}),
      );
    }
  }
  useEffect(revealChosen, [chosenId]);
  const names = documents.map(({name}) => name);
  // The first is the notice, whose name shares nothing with the files'.
  const labels = [...names.slice(0, 1), ...fileLabels(names.slice(1))];

  return (
    <ScrollView
      ref={scroller}
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.grown}
      onContentSizeChange={revealChosen}>
      <View ref={row} role="radiogroup" aria-label="Documents" style={[styles.row, styles.grown]}>
        {documents.map(({id, name, state}, index) => (
          <View
            key={id}
            ref={id === chosenId ? chosen : null}
            collapsable={false}
            style={styles.grown}>
            <Chip
              label={labels[index]!}
              aria-label={
                state === 'ready' ? name : `${name}, ${DOCUMENT_STATE_WORDS[state].label}`
              }
              chosen={id === chosenId}
              onPress={() => onChoose(id)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {flex: 1},
  row: {flexDirection: 'row', gap: 6},
  grown: {flexGrow: 1},
});
