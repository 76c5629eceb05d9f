import type {BidDetail, BidDocument} from '@bidfinder/core/api/documents';
import {mostUsefulDocument} from '@bidfinder/core/documents/first-document';
import {NOTICE_DOCUMENT_ID, type Passage} from '@bidfinder/core/documents/passages';
import {useState} from 'react';

/** In place of a document's id, for the list of them all. */
export const ALL_FILES = 'all';

type Shown = {
  shownId: string;
  /** The documents but for ZIPs that have been opened, whose files stand for them. */
  readable: BidDocument[];
  /** The one that was asked for is gone, so the notice shows. */
  withdrawn: boolean;
  choose(id: string): void;
};

/** The reader's choice until the next passage comes, else that passage's document, else the most useful one. */
export function useShownDocument(bid: BidDetail, passage: Passage | null): Shown {
  const [choice, setChoice] = useState<{id: string; over: Passage | null} | null>(null);
  const choose = (id: string): void => setChoice({id, over: passage});
  const readable = bid.documents.filter(
    ({id}) => !bid.documents.some(({parentId}) => parentId === id),
  );
  const askedId = choice?.over === passage ? choice.id : passage?.documentId;
  const wantedId = askedId ?? mostUsefulDocument({...bid, documents: readable});
  const wanted = readable.find(({id}) => id === wantedId);
  // What has begun to show stays, while more files are read.
  if (
    askedId === undefined &&
    (wanted?.viewerPath || (wantedId === NOTICE_DOCUMENT_ID && wanted))
  ) {
    choose(wantedId);
  }
  const withdrawn = wantedId !== ALL_FILES && !bid.documents.some(({id}) => id === wantedId);
  const shownId = wanted?.id ?? (withdrawn ? NOTICE_DOCUMENT_ID : ALL_FILES);
  return {shownId, readable, withdrawn, choose};
}
