import type {Comparison} from './comparisons';
import {STANDINGS, type Reading, type Standing} from './judging/standing';
import {isQuotable, type Quoted} from './quotes';

export type Settled<Fact> = {fact: Fact | null; standing: Standing};

export const weightOf = ({standing}: {standing: Standing}): number => STANDINGS.indexOf(standing);

/** A standard clause adds nothing to the job's own words. */
export const mayAddDetail = (
  weaker: {standing: Standing},
  stronger: {standing: Standing},
): boolean => weaker.standing !== 'implied' || stronger.standing === 'implied';

/** Both sides of a conflict, the safer one first. */
export function sideBySide<Fact extends Quoted>(
  {isSafer}: Comparison<Fact>,
  first: Fact,
  second: Fact,
): Fact {
  const [shown, other] = isSafer?.(second) && !isSafer(first) ? [second, first] : [first, second];
  const disagreement: Fact & {disagreement?: unknown} = {...other};
  delete disagreement.disagreement;
  return {...shown, disagreement};
}

/** The one answer of a document that may speak of a fact several times. */
export function settle<Fact extends Quoted>(
  comparison: Comparison<Fact>,
  readings: Reading<Fact>[],
): Settled<Fact> | null {
  const {differ, saysMore, dayOf} = comparison;
  const changedDay = ({fact, standing}: Reading<Fact>): string =>
    (standing === 'changed' && fact && dayOf?.(fact)) || '';
  const [best, ...others] = readings
    .filter(({fact}) => !fact || isQuotable(fact))
    .sort(
      (a, b) =>
        weightOf(b) - weightOf(a) ||
        (a.amendment && b.amendment && b.amendment - a.amendment) ||
        changedDay(b).localeCompare(changedDay(a)) ||
        b.amendment - a.amendment ||
        b.rank - a.rank,
    );
  if (!best?.fact) {
    return best ?? null;
  }
  const {standing} = best;
  const fact = others.reduce(
    (kept, other) =>
      other.fact && mayAddDetail(other, best) && saysMore?.(other.fact, kept) ? other.fact : kept,
    best.fact,
  );
  const rival = others.find(
    other =>
      (standing === 'stated' || (standing === 'changed' && !dayOf)) &&
      other.standing === standing &&
      other.amendment === best.amendment &&
      other.rank >= Math.floor(best.rank) &&
      other.fact &&
      differ(fact, other.fact),
  )?.fact;
  return {standing, fact: rival ? sideBySide(comparison, fact, rival) : fact};
}
