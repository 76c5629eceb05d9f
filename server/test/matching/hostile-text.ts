import assert from 'node:assert/strict';
import fc from 'fast-check';

export const SEEDED = {seed: 20270106, numRuns: 400};

const LONGEST_DESCRIPTION = 32_000;
const RUNAWAY_MS = 1500;

/** Text made of the given pieces, with punctuation and stray characters between them. */
export const textOf = pieces =>
  fc
    .array(
      fc.oneof(
        {weight: 5, arbitrary: fc.constantFrom(...pieces)},
        {weight: 5, arbitrary: fc.constantFrom(' ', ' ', ', ', '. ', '--', '(', '\n', ' and ')},
        {weight: 1, arbitrary: fc.string({unit: 'binary', maxLength: 4})},
      ),
      {maxLength: 24, size: 'max'},
    )
    .map(parts => parts.join(''));

/** Repeats each piece, and random mixes of them, to the feed's longest text, and times `read` on it. */
export function assertNoRunaway(pieces, read) {
  const mixes = fc.sample(textOf(pieces), {...SEEDED, numRuns: 40}).filter(Boolean);
  for (const unit of [...pieces, ...mixes, ' ', 'a', 'A', '1', 'a ', ', ', '-', '.']) {
    const text = ''.padEnd(LONGEST_DESCRIPTION, unit);
    const start = process.cpuUsage();
    read(text);
    const ms = process.cpuUsage(start).user / 1000;
    assert.ok(ms < RUNAWAY_MS, `${JSON.stringify(unit)} repeated took ${ms} ms`);
  }
}
