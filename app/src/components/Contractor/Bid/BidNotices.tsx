import {POSTPONED} from '@bidfinder/core/bids/deadline';
import {endingOf, whyNoOffers, type Situation} from '@bidfinder/core/bids/known-bid';
import {mandatoryVisit} from '@bidfinder/core/scorecard/cautions';
import {siteVisitWarning} from '@bidfinder/core/scorecard/evidence-words';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CircleOff from 'lucide-react-native/icons/circle-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Footprints from 'lucide-react-native/icons/footprints';
import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import type {BidState} from '../../../features/bidDetail/useBid';
import {statusOf} from '../../../features/http/RequestError';
import {Banner} from '../../ui/Banner';
import {withoutMarks} from '../../ui/MarkedText';

type Props = {situation: Situation; state: BidState};

function describeTrouble({detail, behind, query}: BidState): string {
  const status = statusOf(query.error);
  if (status === 404) {
    return 'The server no longer has this bid. Check it on SAM.gov.';
  }
  const cause = status === null ? 'No connection.' : 'The server had a problem.';
  if (!detail) {
    return `${cause} This bid's text and facts did not load. You can still score and save it.`;
  }
  return behind
    ? `${cause} This bid was amended after this copy was kept, so its facts may have changed.`
    : `${cause} This is the copy kept on this device.`;
}

/** What the reader must know before trusting the rest of the page. */
export function BidNotices({situation, state}: Props): ReactElement {
  const {bid, now} = situation;
  const {query} = state;
  const noOffers = whyNoOffers(bid, now);
  const over = endingOf(bid, now) !== null;
  const visit = !over && mandatoryVisit(situation) === 'passed' && siteVisitWarning(situation);
  return (
    <>
      {noOffers && (
        <Banner icon={over ? CircleOff : Info} tone={over ? 'red' : 'amber'} message={noOffers} />
      )}
      {bid.deadlineWithdrawn && !over && <Banner icon={CalendarOff} message={POSTPONED} />}
      {visit && <Banner icon={Footprints} tone="red" message={withoutMarks(visit)} />}
      {query.isError && (
        <Banner
          icon={CloudOff}
          message={describeTrouble(state)}
          action={{label: 'Retry', onPress: query.refetch}}
        />
      )}
    </>
  );
}
