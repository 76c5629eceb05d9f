/** Gives `work` a signal that also aborts after `ms`. Node 20 may collect an `AbortSignal.timeout` inside `any` unfired. */
export async function withinTime<T>(
  ms: number,
  signal: AbortSignal,
  work: (inTime: AbortSignal) => Promise<T>,
): Promise<T> {
  const limit = new AbortController();
  const timer = setTimeout(() => limit.abort(), ms);
  try {
    return await work(AbortSignal.any([signal, limit.signal]));
  } finally {
    clearTimeout(timer);
  }
}
