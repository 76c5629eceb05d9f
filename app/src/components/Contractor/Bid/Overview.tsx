import type {BidDetail} from '@bidfinder/core/api/documents';
import type {Situation} from '@bidfinder/core/bids/known-bid';
import type {Passage} from '@bidfinder/core/documents/passages';
import type {ReactElement} from 'react';
import type {BidState} from '../../../features/bidDetail/useBid';
import {useOnline} from '../../../hooks/useOnline';
import {Card} from '../../ui/Card';
import {ScorecardCard} from '../Scorecard/ScorecardCard';
import {Amendments} from './Amendments';
import {Attachments} from './Attachments';
import {BidHeading} from './BidHeading';
import type {BidLayout} from './bidLayout';
import {BidNotices} from './BidNotices';
import {Contacts} from './Contacts';
import {KeyFacts} from './KeyFacts';
import {NoticeOpening} from './NoticeOpening';
import {Particulars} from './Particulars';
import {QuotedFacts} from './QuotedFacts';
import {SolicitationButton} from './SolicitationButton';

type Props = BidLayout & {
  situation: Situation;
  state: BidState;
  detail: BidDetail | null;
  onOpen: (passage: Passage) => void;
};

export function Overview({situation, state, detail, columns, short, onOpen}: Props): ReactElement {
  const connected = useOnline() && !state.query.isError;
  const scorecard = <ScorecardCard situation={situation} brief={columns === 1 || short} />;
  return (
    <>
      {short && (
        <Card>
          <BidHeading situation={situation} />
          {columns === 1 && <SolicitationButton url={situation.bid.solicitationUrl} />}
        </Card>
      )}
      <BidNotices situation={situation} state={state} />
      {columns > 1 && scorecard}
      <KeyFacts situation={situation} onOpen={onOpen} />
      {columns === 1 && scorecard}
      {detail && (
        <>
          {detail.amendments.length > 0 && (
            <Amendments amendments={detail.amendments} zone={situation.zone} />
          )}
          {columns === 1 && !!detail.description && (
            <NoticeOpening text={detail.description} onOpen={onOpen} />
          )}
          <QuotedFacts situation={situation} detail={detail} onOpen={onOpen} />
          <Attachments detail={detail} connected={connected} onOpen={onOpen} />
          <Contacts detail={detail} />
        </>
      )}
      {(detail || state.query.isError) && (
        <Particulars situation={situation} address={detail?.popAddress} />
      )}
    </>
  );
}
