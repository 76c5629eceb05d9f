import {endingOf, whyNoOffers, type Situation} from '@bidfinder/core/known-bid';
import CircleOff from 'lucide-react-native/icons/circle-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileSearch from 'lucide-react-native/icons/file-search';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {isBeingRead} from '../../../features/bidDetail/bidDetailApi';
import type {BidState} from '../../../features/bidDetail/useBid';
import {statusOf} from '../../../features/http/RequestError';
import {Banner} from '../../ui/Banner';

type Props = {situation: Situation; state: BidState};

function describeTrouble({detail, behind, query}: BidState): string {
  if (statusOf(query.error) === 404) {
    return 'The server no longer has this bid. Check it on SAM.gov.';
  }
  if (!detail) {
    return "This bid's text and facts need a connection. You can still score and save it.";
  }
  return behind
    ? 'No connection, and this bid was amended after this copy was kept. Its facts may have changed.'
    : 'No connection. This is the copy kept on this device.';
}

/** What the reader must know before trusting the rest of the page. */
export function BidNotices({situation: {bid, now}, state}: Props): ReactElement {
  const {detail, query} = state;
  const noOffers = whyNoOffers(bid, now);
  const over = endingOf(bid, now) !== null;
  return (
    <>
      {noOffers && (
        <Banner icon={over ? CircleOff : Info} tone={over ? 'red' : 'amber'} message={noOffers} />
      )}
      {query.isError && (
        <Banner
          icon={CloudOff}
          message={describeTrouble(state)}
          action={{label: 'Retry', onPress: query.refetch}}
        />
      )}
      {!query.isError && isBeingRead(detail) && (
        <Banner icon={FileSearch} tone="blue" message="Reading the documents for more facts…" />
      )}
      {bid.sample && (
        <Banner icon={FlaskConical} tone="blue" message="An invented sample, not a real job." />
      )}
    </>
  );
}
