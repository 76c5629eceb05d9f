/** Wakes a loop. A ring that comes while the loop is busy is kept for its next wait. */
export type Bell = {
  ring(): void;
  /** Whether it has rung since this was last asked. */
  hasRung(): boolean;
  wait(atMostMs: number): Promise<void>;
};

export function createBell(): Bell {
  let rung = false;
  let wake = (): void => {};
  return {
    ring() {
      rung = true;
      wake();
    },
    hasRung() {
      const was = rung;
      rung = false;
      return was;
    },
    async wait(atMostMs) {
      if (!rung) {
        const timer = setTimeout(() => wake(), atMostMs);
        await new Promise<void>(resolve => (wake = resolve));
        clearTimeout(timer);
      }
      rung = false;
    },
  };
}
