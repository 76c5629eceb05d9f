import type {BidDocument} from '@bidfinder/core/api/documents';
import {useEffect, useRef, type ComponentRef, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {TOUCH_TARGET} from '../../../constants/theme';
import {DOCUMENT_STATE_WORDS} from '../../../features/documents/documentStates';
import {Chip} from '../../ui/Chip';

type Props = {documents: BidDocument[]; chosenId: string; onChoose: (id: string) => void};

const NAME_START = 12;
const NAME_END = 16;

/** A bid's file names often differ only at the end, so a long one loses its middle. */
function shorten(name: string): string {
  return name.length > NAME_START + NAME_END + 1
    ? `${name.slice(0, NAME_START).trimEnd()}…${name.slice(-NAME_END).trimStart()}`
    : name;
}

/** How many characters of whole words begin every attachment's name, such as the solicitation number. */
function sharedStart([, first, ...others]: BidDocument[]): number {
  const name = others.length > 0 ? first!.name : '';
  const ends = [...name.matchAll(/[ _-]+(?=[a-z]{2})/gi)].map(gap => gap.index + gap[0].length);
  return Math.max(
    0,
    ...ends.filter(end => others.every(other => other.name.startsWith(name.slice(0, end)))),
  );
}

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
  const shared = sharedStart(documents);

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
              label={shorten(name.slice(index === 0 ? 0 : shared))}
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
