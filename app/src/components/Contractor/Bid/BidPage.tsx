import type {Situation} from '@bidfinder/core/known-bid';
import {useEffect, useState, type ReactElement} from 'react';
import type {BidState} from '../../../features/bidDetail/useBid';
import {useListUpkeep} from '../../../features/bidDetail/useListUpkeep';
import type {ContractorRoutes} from '../../../types/routes';
import {Page} from '../../ui/Page';
import {Waiting} from '../../ui/Waiting';
import {BidCoach} from '../Coach/BidCoach';
import {DocumentsPane} from '../Documents/DocumentsPane';
import {ScorecardFlow} from '../Scorecard/ScorecardFlow';
import {ScorecardHistory} from '../Scorecard/ScorecardHistory';
import {BidHeader} from './BidHeader';
import {useBidLayout} from './bidLayout';
import {BesideContext} from './bidMoves';
import {BidPanes} from './BidPanes';
import {Checklist} from './Checklist';
import {Overview} from './Overview';
import {SolicitationButton} from './SolicitationButton';
import {usePanes} from './usePanes';

type Props = {situation: Situation; state: BidState; params: ContractorRoutes['Bid']};

const TASKS = {Scorecard: ScorecardFlow, ScorecardHistory, Checklist};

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
  const {tab, setTab, task, passage, prefill, openPassage, moves} = usePanes(params);
  useListUpkeep(situation.bid, painted);

  const Task = task && TASKS[task];
  const waiting = <Waiting query={query} />;
  const hasRoomForTask = layout.columns > 1 && !layout.short;
  const hasFooter = layout.columns === 1 && tab === 'Overview' && !task;
  return (
    <Page
      fixed
      header={<BidHeader situation={situation} {...layout} />}
      footer={hasFooter && <SolicitationButton url={situation.bid.solicitationUrl} />}>
      {/* A task that has begun stays in its pane when the device is turned. */}
      <BesideContext value={hasRoomForTask || task ? moves : null}>
        <BidPanes
          {...layout}
          tab={tab}
          onTab={setTab}
          overview={
            painted && (
              <Overview situation={situation} state={state} onOpen={openPassage} {...layout} />
            )
          }
          task={Task && <Task situation={situation} state={state} />}
          documents={
            painted && (detail ? <DocumentsPane bid={detail} passage={passage} /> : waiting)
          }
          coach={
            painted &&
            (detail ? (
              <BidCoach bid={detail} prefill={prefill} onOpenPassage={openPassage} />
            ) : (
              waiting
            ))
          }
        />
      </BesideContext>
    </Page>
  );
}
