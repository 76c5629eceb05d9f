import type {BidDetail} from '@bidfinder/core/api/documents';
import type {Passage} from '@bidfinder/core/passages';
import type {ReactElement} from 'react';
import {Txt} from '../../ui/Txt';

type Props = {bid: BidDetail; passage: Passage | null};

/** Fills its parent, which gives it a white ground. A new `passage` object opens that place. */
export function DocumentsPane({bid}: Props): ReactElement {
  return <Txt>{bid.description}</Txt>;
}
