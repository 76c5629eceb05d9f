/** Tests replace this, so that every call goes to a fake on loopback. No setting can. */
export type StoreNetwork = {origin?: string; checkRevocation: boolean};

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
