import type {BidDetail, BidDocument} from '@bidfinder/core/api/documents';
import {NOTICE_DOCUMENT_ID} from '@bidfinder/core/documents/passages';
import {countOf} from '@bidfinder/core/units/counts';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette} from '../../../constants/theme';
import {DOCUMENT_STATE_WORDS} from '../../../features/documents/documentStates';
import {ListRow} from '../../ui/ListRow';
import {RemoveFile} from './RemoveFile';

type Props = {bid: BidDetail; onOpen: (documentId: string) => void};

export const filesOf = ({documents}: BidDetail): BidDocument[] =>
  documents.filter(({id}) => id !== NOTICE_DOCUMENT_ID);

function describe({state, pageCount, origin}: BidDocument, inside: number): string {
  const size = inside > 0 ? countOf(inside, 'file') : pageCount && countOf(pageCount, 'page');
  const words = (state === 'ready' && size) || DOCUMENT_STATE_WORDS[state].label;
  return origin === 'contractor' ? `${words} · Added by you` : words;
}

/** A bid's files, with those of a ZIP set in under it. */
export function FileList({bid, onOpen}: Props): ReactElement {
  const files = filesOf(bid);
  return (
    <>
      {files.map(file => {
        const inside = files.filter(({parentId}) => parentId === file.id).length;
        return (
          <View key={file.id} style={[styles.row, !!file.parentId && styles.inside]}>
            <View style={styles.fill}>
              <ListRow
                icon={inside > 0 ? Folder : FileText}
                tone={file.state === 'ready' ? 'blue' : 'grey'}
                title={file.name}
                detail={describe(file, inside)}
                onPress={inside > 0 ? undefined : () => onOpen(file.id)}
              />
            </View>
            {file.origin === 'contractor' && <RemoveFile noticeId={bid.noticeId} document={file} />}
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  inside: {marginLeft: 16, paddingLeft: 10, borderLeftWidth: 2, borderLeftColor: palette.line},
  fill: {flex: 1},
});
