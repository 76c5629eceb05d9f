import type {Situation} from '@bidfinder/core/known-bid';
import type {Passage} from '@bidfinder/core/passages';
import {useCallback, useEffect, useState, type ReactElement} from 'react';
import type {BidState} from '../../../features/bidDetail/useBid';
import {useListUpkeep} from '../../../features/bidDetail/useListUpkeep';
import type {ContractorRoutes} from '../../../types/routes';
import {Page} from '../../ui/Page';
import {Waiting} from '../../ui/Waiting';
import {BidCoach} from '../Coach/BidCoach';
import {DocumentsPane} from '../Documents/DocumentsPane';
import {BidHeader} from './BidHeader';
import {useBidLayout} from './bidLayout';
import {BidPanes, type BidTab} from './BidPanes';
import {Overview} from './Overview';
import {SolicitationButton} from './SolicitationButton';

type Props = {situation: Situation; state: BidState; params: ContractorRoutes['Bid']};

/** false for the first frame, which then holds only the header and shows at once. */
function usePainted(): boolean {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => setPainted(true));
    });
    return () => cancelAnimationFrame(frame);
  }, []);
  return painted;
}

export function BidPage({situation, state, params}: Props): ReactElement {
  const {detail, query} = state;
  const layout = useBidLayout();
  const painted = usePainted();
  const [tab, setTab] = useState<BidTab>('Overview');
  const [passage, setPassage] = useState<Passage | null>(null);
  const [prefill, setPrefill] = useState<{text: string} | null>(null);
  const openPassage = useCallback((place: Passage) => {
    // A copy, so that tapping the same fact again goes back to it.
    setPassage({...place});
    setTab('Documents');
  }, []);

  useListUpkeep(situation.bid, painted);
  useEffect(() => {
    if (params.passage) {
      openPassage(params.passage);
    } else if (params.question) {
      setPrefill({text: params.question});
      setTab('Coach');
    }
  }, [params, openPassage]);

  const waiting = <Waiting query={query} />;
  const hasFooter = layout.columns === 1 && tab === 'Overview';
  return (
    <Page
      fixed
      header={<BidHeader situation={situation} {...layout} />}
      footer={hasFooter && <SolicitationButton url={situation.bid.solicitationUrl} />}>
      <BidPanes
        columns={layout.columns}
        tab={tab}
        onTab={setTab}
        overview={
          painted && (
            <Overview situation={situation} state={state} onOpen={openPassage} {...layout} />
          )
        }
        documents={painted && (detail ? <DocumentsPane bid={detail} passage={passage} /> : waiting)}
        coach={
          painted &&
          (detail ? (
            <BidCoach bid={detail} prefill={prefill} onOpenPassage={openPassage} />
          ) : (
            waiting
          ))
        }
      />
    </Page>
  );
}
