import {useCallback, useRef} from 'react';
import {useWhenBack} from '../../hooks/useWhenBack';
import {store} from '../../store/deviceStore';
import {queryClient} from '../cache/queryClient';
import {forgetStored} from '../cache/storedQueries';
import {PRICE_KEY, wagesQuery} from '../price/wagesApi';
import {useSaves, type SavedCard} from '../saved/savedApi';
import {DETAIL_KEY, detailQuery, isBehind} from './bidDetailApi';

const MOST_UNSAVED_KEPT = 50;

async function dropOldCopies(saved: SavedCard[]): Promise<void> {
  const lastOpened = Object.keys(store.getState().list.opened).slice(-MOST_UNSAVED_KEPT);
  const wanted = new Set<unknown>([...lastOpened, ...saved.map(({jobId}) => jobId)]);
  for (const name of [DETAIL_KEY, PRICE_KEY]) {
    await forgetStored(name, ([, jobId]) => !wanted.has(jobId));
  }
}

/** One at a time, and each version once. What fails is tried on the next return or reconnection. */
async function copySaved(saved: SavedCard[], copied: Set<string>): Promise<void> {
  for (const card of saved) {
    if (!copied.has(card.noticeId) && store.getState().session.token) {
      copied.add(card.noticeId);
      const detail = await queryClient.fetchQuery(detailQuery(card)).catch(() => null);
      if (!detail || isBehind(detail, card)) {
        copied.delete(card.noticeId);
      } else {
        await queryClient.prefetchQuery(wagesQuery(card));
      }
    }
  }
}

/** Keeps every saved bid and the last opened ones readable offline, and drops the other copies. Mount it once. */
export function useKeptBids(): void {
  const {saved, loaded} = useSaves();
  const copied = useRef(new Set<string>());
  useWhenBack(
    useCallback(
      // Until the saves are known, any copy might be a saved one.
      () => loaded && Promise.all([dropOldCopies(saved), copySaved(saved, copied.current)]),
      [saved, loaded],
    ),
  );
}
