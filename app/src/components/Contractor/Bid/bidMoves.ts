import {useNavigation} from '@react-navigation/native';
import {createContext, useContext} from 'react';
import type {ContractorRoutes, ScreenProps} from '../../../types/routes';

export type BidTask = 'Scorecard' | 'ScorecardHistory' | 'Checklist';

export type BidMoves = {
  start: (task: BidTask) => void;
  finish: () => void;
  /** Opens a passage, or the Coach with a question in its box. The task stays as it was. */
  show: (place: Omit<ContractorRoutes['Bid'], 'noticeId'>) => void;
};

/** Given by a bid page that has room to run a task beside the documents. */
export const BesideContext = createContext<BidMoves | null>(null);

/** The ways around one bid: between its panes where there is room, else from screen to screen. */
export function useBidMoves(noticeId: string): BidMoves & {beside: boolean} {
  const navigation = useNavigation<ScreenProps<'Bid'>['navigation']>();
  const betweenPanes = useContext(BesideContext);
  return betweenPanes
    ? {...betweenPanes, beside: true}
    : {
        start: task => navigation.navigate(task, {noticeId}),
        finish: () => navigation.goBack(),
        show: place => navigation.push('Bid', {noticeId, ...place}),
        beside: false,
      };
}
