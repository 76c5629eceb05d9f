import type {Passage} from '@bidfinder/core/documents/passages';
import {useCallback, useEffect, useMemo, useState} from 'react';
import type {ContractorRoutes} from '../../../types/routes';
import type {BidMoves, BidTask} from './bidMoves';
import type {BidTab} from './BidPanes';

type Panes = {
  tab: BidTab;
  setTab: (tab: BidTab) => void;
  task: BidTask | null;
  passage: Passage | null;
  prefill: {text: string} | null;
  openPassage: (passage: Passage) => void;
  moves: BidMoves;
};

/** What each pane of the bid page shows. */
export function usePanes(params: ContractorRoutes['Bid']): Panes {
  const [tab, setTab] = useState<BidTab>('Overview');
  const [task, setTask] = useState<BidTask | null>(null);
  const [passage, setPassage] = useState<Passage | null>(null);
  const [prefill, setPrefill] = useState<{text: string} | null>(null);
  const moves = useMemo<BidMoves>(
    () => ({
      start: setTask,
      finish: () => setTask(null),
      show(place) {
        if (place.passage) {
          // A copy, so that tapping the same fact again goes back to it.
          setPassage({...place.passage});
          setTab('Documents');
        } else if (place.question) {
          setPrefill({text: place.question});
          setTab('Coach');
        }
      },
    }),
    [],
  );
  const openPassage = useCallback((place: Passage) => moves.show({passage: place}), [moves]);
  useEffect(() => moves.show(params), [moves, params]);
  return {tab, setTab, task, passage, prefill, openPassage, moves};
}
