import type {Ordered} from '@bidfinder/core/bids/entries';
import {prepareSearch} from '@bidfinder/core/bids/search';
import {useEffect} from 'react';

const SETTLE_MS = 300;
const BIDS_PER_TURN = 250;

/** Once the list is drawn, makes both orders and the searched words, so that no tap or key waits for them. */
export function useReadyForTaps(ordered: Ordered | undefined): void {
  useEffect(() => {
    function prepareFrom(start: number): void {
      const some = ordered?.('deadline').slice(start, start + BIDS_PER_TURN) ?? [];
      some.forEach(prepareSearch);
      if (some.length > 0) {
        timer = setTimeout(() => prepareFrom(start + BIDS_PER_TURN));
      }
    }
    let timer = setTimeout(() => {
      ordered?.('distance');
      prepareFrom(0);
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [ordered]);
}
