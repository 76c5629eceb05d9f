import type {Arrangement, ListChoices} from '@bidfinder/core/bids/list';
import {describeCount} from '@bidfinder/core/bids/list-words';
import {DAY_MS} from '@bidfinder/core/units/time';
import {useEffect, useMemo, useState} from 'react';
import {findOpening, keepOpening, type ListOpening} from '../../../features/bids/listOpening';
import type {OpenBids} from '../../../features/bids/useOpenBids';
import {useContractor} from '../../../features/profile/contractor';
import {openRows} from './listRows';

/** A tablet's screenful, with some to spare for bids that close meanwhile. */
const ROWS_KEPT = 20;
const SETTLE_MS = 400;

/** Keeps the top of the list on the device, and gives it at the next start until the whole list has been read. */
export function useListOpening(
  {trades, missing, error, fetchedAt, updatedAt, stale, sample}: OpenBids,
  arranged: Arrangement | undefined,
  choices: ListChoices,
  asks: boolean,
  now: number,
): ListOpening | undefined {
  const {lat, lon} = useContractor();
  const madeFor = JSON.stringify([trades, lat, lon, choices, asks]);
  const isWhole = missing.length === 0;

  useEffect(() => {
    if (!arranged || !isWhole || choices.search) {
      return;
    }
    const timer = setTimeout(() => {
      const top = openRows(arranged, [], asks).slice(0, ROWS_KEPT);
      void keepOpening({
        madeFor,
        keptUntil: fetchedAt + DAY_MS,
        rows: top.filter(row => 'bid' in row || row.kind === 'question'),
        title: describeCount(arranged, trades),
        titleHoldsUntil: arranged.shown.reduce(
          (first, {dueAt}) => Math.min(first, dueAt),
          Number.MAX_SAFE_INTEGER,
        ),
        updatedAt,
        stale,
        sample,
      });
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [arranged, isWhole, choices, asks, madeFor, trades, fetchedAt, updatedAt, stale, sample]);

  const [kept, setKept] = useState(findOpening);
  const isOver = isWhole || error !== null || kept?.madeFor !== madeFor;
  if (kept && isOver) {
    setKept(undefined);
  }
  return useMemo(() => {
    const rows = kept?.rows.filter(row => !('bid' in row) || row.dueAt > now) ?? [];
    if (!kept || !rows.some(row => 'bid' in row)) {
      return undefined;
    }
    const title = now < kept.titleHoldsUntil ? kept.title : describeCount(undefined, trades);
    return {...kept, rows, title};
  }, [kept, now, trades]);
}
