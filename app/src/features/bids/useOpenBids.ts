import type {BidList} from '@bidfinder/core/api/bids';
import {mergeLists, orderOnce, type Ordered} from '@bidfinder/core/bids/entries';
import {tradesOf, type Trade} from '@bidfinder/core/profile/trades';
import {useQueries, type UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useContractor} from '../profile/contractor';
import {listQuery} from './bidsApi';

export type LoadedList = {trade: Trade; list: BidList};

/** The lists of all the firm's trades, as one. */
export type OpenBids = {
  trades: readonly Trade[];
  lists: LoadedList[];
  /** undefined until one trade's list is at hand. */
  ordered: Ordered | undefined;
  /** The trades whose list is not. */
  missing: Trade[];
  /** That of the oldest list. */
  updatedAt: string | null;
  /** When the oldest was fetched, on the device's clock. */
  fetchedAt: number;
  stale: boolean;
  sample: boolean;
  error: Error | null;
  isFetching: boolean;
  /** Resolves with the time of the lists once all are fresh, else with null. */
  refetch: () => Promise<string | null>;
};

const oldestOf = (lists: (BidList | undefined)[]): string | null =>
  lists.flatMap(list => list?.updatedAt ?? []).sort()[0] ?? null;

async function refetchAll(queries: UseQueryResult<BidList>[]): Promise<string | null> {
  const results = await Promise.all(queries.map(query => query.refetch()));
  const areFresh = results.every(({isError, data}) => !isError && !data?.stale);
  return areFresh ? oldestOf(results.map(({data}) => data)) : null;
}

export function useOpenBids(): OpenBids {
  const contractor = useContractor();
  const {lat, lon} = contractor;
  const names = tradesOf(contractor).join();
  const trades = useMemo(() => names.split(',') as Trade[], [names]);
  const queries = useQueries({queries: trades.map(listQuery)});
  // Taken one by one, so that a refresh that brings nothing new merges and sorts nothing.
  const [first, second, third] = queries.map(({data}) => data);
  const lists = useMemo(
    () => [first, second, third].flatMap((list, at) => (list ? [{trade: trades[at]!, list}] : [])),
    [trades, first, second, third],
  );
  return {
    trades,
    lists,
    ordered: useMemo(
      () => (lists.length > 0 ? orderOnce(mergeLists(lists, {lat, lon})) : undefined),
      [lists, lat, lon],
    ),
    missing: trades.filter((_trade, at) => !queries[at]?.data),
    updatedAt: oldestOf([first, second, third]),
    fetchedAt: Math.min(...queries.map(({dataUpdatedAt}) => dataUpdatedAt)),
    stale: lists.some(({list}) => list.stale),
    sample: lists.some(({list}) => list.sample),
    error: queries.find(({error}) => error)?.error ?? null,
    isFetching: queries.some(({isFetching}) => isFetching),
    refetch: () => refetchAll(queries),
  };
}
