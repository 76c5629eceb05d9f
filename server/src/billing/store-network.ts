import {StoreUnavailable, type Store} from './store';

/** Tests replace this, so that every call goes to a fake on loopback. No setting can. */
export type StoreNetwork = {origin?: string; checkRevocation: boolean; timeoutMs?: number};

export const REAL_NETWORK: StoreNetwork = {checkRevocation: true};

// Under the app's own 10 seconds, so that it hears "try later" and not silence.
const TIMEOUT_MS = 8000;

export function storeFetch({origin}: StoreNetwork): typeof fetch {
  return (address, init) => {
    const url = new URL(String(address));
    return fetch(origin ? origin + url.pathname + url.search : url, {
      ...init,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
  };
}

/** One limit for a whole check, which takes several calls. Apple's library alone waits 30 seconds to hear of a revocation. */
export function answeringInTime<Real extends Store>(
  store: Real,
  {timeoutMs = TIMEOUT_MS}: StoreNetwork,
): Real {
  const verify: Store['verify'] = (productId, receipt) =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new StoreUnavailable('The check took too long')),
        timeoutMs,
      );
      store
        .verify(productId, receipt)
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
  return {...store, verify};
}
