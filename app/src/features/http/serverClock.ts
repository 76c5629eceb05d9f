import {clockSlice} from '../../store/clockSlice';
import {remember, store} from '../../store/deviceStore';

/** The Date header counts whole seconds and takes time to arrive, so smaller differences are noise. */
const NOISE_MS = 5000;

export function serverNow(): number {
  return Date.now() + store.getState().clock.aheadMs;
}

export function noteServerTime(dateHeader: unknown): void {
  const told = Date.parse(String(dateHeader));
  if (Math.abs(told - serverNow()) > NOISE_MS) {
    void remember(clockSlice.actions.measured(told - Date.now()));
  }
}
