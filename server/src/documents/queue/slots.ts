/** Who asks for a slot. A lower rank goes first, and 0 means that a person is waiting. It may change in the line. */
export type Claim = {jobId: string; rank(): number};

export type Slots = {
  run<T>(claim: Claim, work: () => Promise<T>): Promise<T>;
  /** Call it when a rank has changed. */
  review(): void;
};

export type SlotRules = {
  size: number;
  /** The last free slots go only to a waited-for job that holds none. */
  kept: number;
  /** The most that work with nobody waiting may hold. */
  background: number;
};

/** Shares something scarce so that neither one large package nor background work can take all of it. */
export function createSlots({size, kept, background}: SlotRules): Slots {
  type Turn = Claim & {begin(): void};
  const waiting = new Set<Turn>();
  const holding = new Set<Turn>();
  const heldBy = ({jobId}: Claim): number =>
    [...holding].filter(other => other.jobId === jobId).length;

  function mayBegin(turn: Turn): boolean {
    const free = size - holding.size;
    return turn.rank() === 0
      ? free > (heldBy(turn) === 0 ? 0 : kept)
      : free > kept && [...holding].filter(other => other.rank() > 0).length < background;
  }

  function review(): void {
    const [next] = [...waiting]
      .filter(mayBegin)
      .sort((a, b) => a.rank() - b.rank() || heldBy(a) - heldBy(b));
    if (next) {
      waiting.delete(next);
      holding.add(next);
      next.begin();
      review();
    }
  }

  return {
    review,
    async run(claim, work) {
      const turn: Turn = {...claim, begin() {}};
      await new Promise<void>(begin => {
        waiting.add(Object.assign(turn, {begin}));
        review();
      });
      try {
        return await work();
      } finally {
        holding.delete(turn);
        review();
      }
    },
  };
}
