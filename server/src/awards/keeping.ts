const YEARS_KEPT = 5;

/** The first day, as YYYY-MM-DD, whose awards are still kept. */
export function oldestDayKept(now: Date): string {
  return `${now.getUTCFullYear() - YEARS_KEPT}${now.toISOString().slice(4, 10)}`;
}
