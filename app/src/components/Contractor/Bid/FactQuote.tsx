import {passageOf, type Quoted} from '@bidfinder/core/documents/fact-words';
import {describeSource, type Passage} from '@bidfinder/core/documents/passages';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Quote} from '../../ui/Quote';
import {Touchable} from '../../ui/Touchable';
import {Txt} from '../../ui/Txt';

type Props = {fact: Quoted; lines?: number; onOpen: (passage: Passage) => void};

/** A fact's own words and where they stand. A tap opens that passage. */
export function FactQuote({fact, lines, onOpen}: Props): ReactElement {
  return (
    <Touchable onPress={() => onOpen(passageOf(fact))} style={styles.quoted}>
      <Quote>
        <Txt kind="small" ink="muted" numberOfLines={lines}>{`“${fact.quote}”`}</Txt>
      </Quote>
      <Txt kind="captionLabel" ink="blue">
        {describeSource(fact.source)}
      </Txt>
    </Touchable>
  );
}

const styles = StyleSheet.create({quoted: {gap: 6}});
