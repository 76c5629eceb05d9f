import {lastEventAt} from '@bidfinder/core/bids/news';
import {HOUR_MS} from '@bidfinder/core/units/time';
import {focusManager} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {remember, store} from '../../store/deviceStore';
import {listSlice} from '../../store/listSlice';
import type {LoadedList} from './useOpenBids';

const storedLooks = (): Record<string, string> => store.getState().list.lookedUpTo;

/** By trade, the newest event that the user saw on their last visit. It holds for this visit, so marks don't vanish mid-read. */
export function useLastLooks(lists: LoadedList[]): Record<string, string> {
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
    for (const {trade, list} of lists) {
      const before = storedLooks()[trade] ?? '';
      const upTo = [...list.bids, ...list.related]
        .map(lastEventAt)
        .reduce((newest, at) => (at > newest ? at : newest), before);
      void remember(listSlice.actions.looked({trade, upTo}));
    }
  }, [lists]);

  return looks;
}
