import type {BidDetail} from '@bidfinder/core/api/documents';
import {NOTICE_DOCUMENT_ID, type Passage} from '@bidfinder/core/documents/passages';
import Paperclip from 'lucide-react-native/icons/paperclip';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {openExternal} from '../../../utils/openExternal';
import {Banner} from '../../ui/Banner';
import {AttachmentView} from './AttachmentView';
import {DocumentChips} from './DocumentChips';
import {NoticeView} from './NoticeView';

type Props = {bid: BidDetail; passage: Passage | null};

/** Fills its parent, which gives it a white ground. A new `passage` object opens that place. */
export function DocumentsPane({bid, passage}: Props): ReactElement {
  // A chip's choice stands until the next passage comes.
  const [choice, setChoice] = useState<{id: string; over: Passage | null} | null>(null);
  const wantedId = choice?.over === passage ? choice.id : passage?.documentId;
  const attachment = bid.documents.find(({id}) => id === wantedId && id !== NOTICE_DOCUMENT_ID);
  const shownId = attachment?.id ?? NOTICE_DOCUMENT_ID;
  const place = passage?.documentId === shownId ? passage : null;
  const withdrawn = wantedId !== undefined && wantedId !== shownId;

  return (
    <View style={styles.pane}>
      {bid.documents.length > 1 && (
        <DocumentChips
          documents={bid.documents}
          chosenId={shownId}
          onChoose={id => setChoice({id, over: passage})}
        />
      )}
      {withdrawn && <Banner icon={Paperclip} message="That file is no longer part of this bid." />}
      {!bid.attachmentsKnown && !attachment && (
        <Banner
          icon={Paperclip}
          tone="blue"
          message={`${bid.documents.length > 1 ? 'Newer' : 'Any'} attachments are on SAM.gov.`}
          action={{label: 'Open', onPress: () => openExternal(bid.solicitationUrl)}}
        />
      )}
      {attachment ? (
        <AttachmentView
          key={shownId}
          noticeId={bid.noticeId}
          document={attachment}
          passage={place}
        />
      ) : (
        <NoticeView text={bid.description} passage={place} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({pane: {flex: 1, gap: 4, padding: 12}});
