import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';

/** Runs `work` now, on each return to the app and on each reconnection. Pass a stable function. */
export function useWhenBack(work: () => unknown): void {
  useEffect(() => {
    const runIf = (back: boolean) => back && work();
    const stops = [focusManager.subscribe(runIf), onlineManager.subscribe(runIf)];
    work();
    return () => stops.forEach(stop => stop());
  }, [work]);
}
