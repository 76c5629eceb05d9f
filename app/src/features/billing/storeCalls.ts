const WAIT_MS = 10_000;
const FAILURES = ['network', 'not_allowed', 'unavailable', 'cancelled', 'failed'] as const;

export type StoreFailure = (typeof FAILURES)[number];

export class StoreUnreachable extends Error {
  readonly code: StoreFailure = 'network';
}

export function storeFailureOf(error: unknown): StoreFailure {
  return FAILURES.find(code => code === (error as {code?: unknown} | null)?.code) ?? 'failed';
}

/** For a call that shows the user nothing. Left hanging, it would hold up every later purchase. */
export function promptly<Answer>(call: Promise<Answer>): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new StoreUnreachable()), WAIT_MS);
    void call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
