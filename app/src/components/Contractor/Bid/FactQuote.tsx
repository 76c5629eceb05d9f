import {passageOf, type Quoted} from '@bidfinder/core/documents/fact-words';
import {describeSource, type Passage} from '@bidfinder/core/documents/passages';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Quote} from '../../ui/Quote';
import {Touchable} from '../../ui/Touchable';
import {Txt} from '../../ui/Txt';

type Props = {
  fact: Quoted & {disagreement?: Quoted};
  lines?: number;
  onOpen: (passage: Passage) => void;
};

function OneQuote({fact, lines, onOpen}: Props): ReactElement {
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

/** A fact's own words and where they stand, and those of a place that disagrees. A tap opens that passage. */
export function FactQuote({fact, ...rest}: Props): ReactElement {
  return (
    <>
      <OneQuote fact={fact} {...rest} />
      {fact.disagreement && (
        <>
          <Txt kind="captionLabel" ink="amber">
            But another place says:
          </Txt>
          <OneQuote fact={fact.disagreement} {...rest} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({quoted: {gap: 6}});
