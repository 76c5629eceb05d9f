import {useEffect} from 'react';
import {onComeback} from '../features/http/reachability';

/** Runs `work` now, on each return to the app, and when the network or the server is back. Pass a stable function. */
export function useWhenBack(work: () => unknown): void {
  useEffect(() => {
    work();
    return onComeback(() => work());
  }, [work]);
}
