export type Clock = {now(): Date};

/** The real time, or a clock that runs on from `start`. */
export function createClock(start?: Date): Clock {
  const shiftMs = start ? start.getTime() - Date.now() : 0;
  return {now: () => new Date(Date.now() + shiftMs)};
}
