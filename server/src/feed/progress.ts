import type {Log} from '../runtime/log';

const QUIET_MS = 2000;

/** Logs how far a long step has come, at most every two seconds. */
export function progressLog(log: Log): (step: string, counts: Record<string, number>) => void {
  let lastAt = performance.now();
  return (step, counts) => {
    if (performance.now() - lastAt >= QUIET_MS) {
      lastAt = performance.now();
      log.info(counts, step);
    }
  };
}
