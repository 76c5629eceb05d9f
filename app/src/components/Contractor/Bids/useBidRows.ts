import {toEntry} from '@bidfinder/core/bids/entries';
import {arrange, type Arrangement, type Fold, type ListChoices} from '@bidfinder/core/bids/list';
import {useEffect, useMemo, useState} from 'react';
import type {OpenBids} from '../../../features/bids/useOpenBids';
import {useContractor} from '../../../features/profile/contractor';
import type {SavedCard} from '../../../features/saved/savedApi';
import {useDeviceState} from '../../../store/deviceStore';
import {openRows, savedRows, type ListRow} from './listRows';

type BidRows = {
  rows: ListRow[];
  arranged: Arrangement | undefined;
  choices: ListChoices;
  /** The search as typed. The rows follow it without holding up the keyboard. */
  typed: string;
  setTyped: (text: string) => void;
  toggleFold: (fold: Fold) => void;
};

const NONE: [] = [];
const TYPING_PAUSE_MS = 80;
const SETTLE_MS = 500;

/** The list's rows for the user's choices. With `saved`, those bids show in place of the open ones. */
export function useBidRows(
  {ordered, trades, missing}: OpenBids,
  saved: SavedCard[] | null,
  now: number,
): BidRows {
  const {lat, lon, radiusMiles: radius, certifications: said} = useContractor();
  const sort = useDeviceState(({list}) => list.sort);
  const asks = useDeviceState(({list}) => !list.certificationsAsked);
  const certifications = useDeviceState(({list}) => said ?? (list.hideReserved ? NONE : null));
  const [unfolded, setUnfolded] = useState<Fold[]>([]);
  const [sought, setSought] = useState({trades, text: ''});
  // A search belongs to the trades that it was typed for.
  const typed = sought.trades === trades ? sought.text : '';
  // A timer, not a deferred render: FlashList drops its layouts as it renders, and throws if that render is put off.
  const [paused, setPaused] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setPaused(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  const search = typed && paused;

  const choices = useMemo(
    () => ({radius, sort, search, certifications}),
    [radius, sort, search, certifications],
  );
  const arranged = useMemo(
    () => ordered && arrange(ordered, choices, now),
    [ordered, choices, now],
  );
  // The other order is made ready once the list is drawn, so that a tap does not wait for it.
  useEffect(() => {
    const timer = setTimeout(
      () => ordered?.(sort === 'deadline' ? 'distance' : 'deadline'),
      SETTLE_MS,
    );
    return () => clearTimeout(timer);
  }, [ordered, sort]);
  const isWhole = missing.length === 0;
  const rows = useMemo(() => {
    if (saved) {
      const entries = saved.map(bid => toEntry(bid, {lat, lon}));
      return savedRows(entries, choices, now);
    }
    // "No open bids" would be untrue while a trade's list is missing.
    return arranged && (isWhole || arranged.shown.length > 0)
      ? openRows(arranged, unfolded, asks)
      : [];
  }, [saved, lat, lon, choices, now, arranged, isWhole, unfolded, asks]);

  return {
    rows,
    arranged,
    choices,
    typed,
    setTyped: text => setSought({trades, text}),
    toggleFold: fold =>
      setUnfolded(open =>
        open.includes(fold) ? open.filter(other => other !== fold) : [...open, fold],
      ),
  };
}
