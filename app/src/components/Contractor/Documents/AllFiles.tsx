import type {BidDetail} from '@bidfinder/core/api/documents';
import type {ReactElement} from 'react';
import {Txt} from '../../ui/Txt';
import {AddFile} from './AddFile';
import {FileList, filesOf} from './FileList';

type Props = {bid: BidDetail; connected: boolean; onOpen: (documentId: string) => void};

function noteFor(bid: BidDetail, connected: boolean): string | false {
  if (filesOf(bid).length > 0) {
    return !connected && 'Attachments need a connection.';
  }
  return bid.attachmentsKnown
    ? 'This notice has no attachments. If its files are on another site, download them and add them here.'
    : 'Any attachments are on SAM.gov. Tap Open solicitation to download them, then add them here.';
}

/** The list of a bid's files, and the way to add one's own. */
export function AllFiles({bid, connected, onOpen}: Props): ReactElement {
  const note = noteFor(bid, connected);
  return (
    <>
      {note && (
        <Txt kind="small" ink="muted">
          {note}
        </Txt>
      )}
      <FileList bid={bid} onOpen={onOpen} />
      <AddFile noticeId={bid.noticeId} />
    </>
  );
}
