import type {BidList} from '@bidfinder/core/api/bids';
import {HOUR_MS} from '@bidfinder/core/time';
import type {Trade} from '@bidfinder/core/trades';
import {focusManager} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {remember, store} from '../../store/deviceStore';
import {listSlice} from '../../store/listSlice';

const storedLooks = (): Record<string, string> => store.getState().list.lookedUpTo;

/** The newest posting that the user saw on their last visit. It holds for this visit, so marks don't vanish mid-read. */
export function useLastLook(trade: Trade, list: BidList | undefined): string | undefined {
  const [looks, setLooks] = useState(storedLooks);

  useEffect(() => {
    let leftAt = Infinity;
    return focusManager.subscribe(focused => {
      if (focused && Date.now() - leftAt > HOUR_MS) {
        setLooks(storedLooks());
      }
      leftAt = focused ? Infinity : Date.now();
    });
  }, []);

  useEffect(() => {
    if (list) {
      const before = storedLooks()[trade] ?? '';
      const upTo = [...list.bids, ...list.related].reduce(
        (newest, {postedAt}) => (postedAt > newest ? postedAt : newest),
        before,
      );
      void remember(listSlice.actions.looked({trade, upTo}));
    }
  }, [trade, list]);

  return looks[trade];
}
