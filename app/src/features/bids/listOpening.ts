import type {Entry} from '@bidfinder/core/bids/entries';
import {queryClient} from '../cache/queryClient';
import {changeStored} from '../cache/storedQueries';

/** The top of the Bids list as it last stood. The app opens on it, and reads the whole list afterwards. */
export type ListOpening = {
  /** The trades, place and choices that it was made for. */
  madeFor: string;
  /** When the lists that it came from are too old to show, on the device's clock. */
  keptUntil: number;
  rows: (Entry | {kind: 'question'})[];
  title: string;
  /** The count in the title is right until this first deadline. */
  titleHoldsUntil: number;
  updatedAt: string | null;
  stale: boolean;
  sample: boolean;
};

export const OPENING_KEY = ['list opening'];

export function findOpening(): ListOpening | undefined {
  const opening = queryClient.getQueryData<ListOpening>(OPENING_KEY);
  return opening && opening.keptUntil > Date.now() ? opening : undefined;
}

export const keepOpening = (opening: ListOpening): Promise<void> =>
  changeStored(OPENING_KEY, () => opening);
