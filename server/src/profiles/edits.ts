import {isDeepStrictEqual as isSame} from 'node:util';

/** `base` is the version that the device began from. An edit without one replaces what is stored. */
export type Edit<Value> = {base?: Value; mine: Value};

export type KeepBoth<Value> = (sides: {base: Value; mine: Value; theirs: Value}) => Value;

/**
 * What to store for an edit, given what is stored now. Call it with the row or the profile locked.
 * An edit may be sent twice, so `keepBoth` must add nothing when it meets its own result.
 */
export function settleEdit<Value>(
  {base, mine}: Edit<Value>,
  theirs: Value,
  keepBoth: KeepBoth<Value>,
): {value: Value; clash: boolean} {
  if (base === undefined || isSame(theirs, base) || isSame(theirs, mine)) {
    return {value: mine, clash: false};
  }
  return isSame(mine, base)
    ? {value: theirs, clash: false}
    : {value: keepBoth({base, mine, theirs}), clash: true};
}

const linesOf = (text: string): string[] => (text === '' ? [] : text.split('\n'));

/** Their lines without those that this edit removed, and then the lines that it wrote. */
export const keepBothTexts: KeepBoth<string> = sides => {
  const [base, mine] = [new Set(linesOf(sides.base)), new Set(linesOf(sides.mine))];
  const kept = linesOf(sides.theirs).filter(line => mine.has(line) || !base.has(line));
  const written = [...mine].filter(line => line.trim() && !base.has(line) && !kept.includes(line));
  return [...kept, ...written].join('\n');
};
