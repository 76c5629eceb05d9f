import type {BidList} from '@bidfinder/core/api/bids';
import {lastEventAt} from '@bidfinder/core/bids/news';
import type {Trade} from '@bidfinder/core/profile/trades';
import {HOUR_MS} from '@bidfinder/core/units/time';
import {focusManager} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {remember, store} from '../../store/deviceStore';
import {listSlice} from '../../store/listSlice';

const storedLooks = (): Record<string, string> => store.getState().list.lookedUpTo;

/** The newest event that the user saw on their last visit. It holds for this visit, so marks don't vanish mid-read. */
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
      const upTo = [...list.bids, ...list.related]
        .map(lastEventAt)
        .reduce((newest, at) => (at > newest ? at : newest), before);
      void remember(listSlice.actions.looked({trade, upTo}));
    }
  }, [trade, list]);

  return looks[trade];
}
