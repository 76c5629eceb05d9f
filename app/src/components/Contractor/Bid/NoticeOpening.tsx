import {NOTICE_DOCUMENT_ID, type Passage} from '@bidfinder/core/documents/passages';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../ui/Card';
import {TextLink} from '../../ui/TextLink';
import {Txt} from '../../ui/Txt';

type Props = {text: string; onOpen: (passage: Passage) => void};

const LINES = 5;
/** More than those lines can hold, so that a long notice is not laid out only to be hidden. */
const ENOUGH_CHARACTERS = 700;

/** The first lines of the notice, for layouts where its text is behind a tab. */
export function NoticeOpening({text, onOpen}: Props): ReactElement {
  return (
    <Card title="The notice">
      <Txt kind="small" numberOfLines={LINES}>
        {text.slice(0, ENOUGH_CHARACTERS).replace(/\s+/g, ' ')}
      </Txt>
      <TextLink
        label="Read it all"
        onPress={() => onOpen({documentId: NOTICE_DOCUMENT_ID, page: null, quote: ''})}
        style={styles.link}
      />
    </Card>
  );
}

const styles = StyleSheet.create({link: {marginVertical: -10}});
