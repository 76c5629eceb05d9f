import {isWithinRadius, RADIUS_CHOICES, type Radius} from '../places/distance';
import type {HeldCertifications} from '../profile/certifications';
import {eligibilityOf} from './eligibility';
import type {Entry, Ordered, Sort} from './entries';
import {matchesSearch} from './search';

export type ListChoices = {
  radius: Radius;
  sort: Sort;
  search: string;
  certifications: HeldCertifications;
};

/** The groups at the list's foot, in their order there. */
export const FOLDS = ['uncertified', 'leads', 'otherWork'] as const;
export type Fold = (typeof FOLDS)[number];

export type Arrangement = {
  /** The jobs that the firm can bid on, or may be able to. */
  shown: Entry[];
  folded: Record<Fold, Entry[]>;
  /** How many would be shown with no search. */
  unsearched: number;
  /** The first shown job that needs a certification that the firm has not been asked about. */
  firstUnasked: Entry | null;
  /** Jobs with no distance, which only "Any" shows. */
  unplaced: number;
  /** The nearest wider radius that would show more, and the nearest job that it adds. */
  wider: {radius: Radius; more: number; nearestMiles: number | null} | null;
  /** Jobs out of range that would be folded. */
  foldedBeyond: number;
};

function widerRadius(beyond: (number | null)[]): Arrangement['wider'] {
  const nearest = beyond.reduce<number>(
    (least, miles) => Math.min(least, miles ?? Infinity),
    Infinity,
  );
  const nearestMiles = nearest === Infinity ? null : nearest;
  const radius = RADIUS_CHOICES.find(choice => isWithinRadius(nearestMiles, choice)) ?? null;
  const more = beyond.filter(miles => isWithinRadius(miles, radius)).length;
  return more > 0 ? {radius, more, nearestMiles} : null;
}

const FOLD_OF_VERDICT: Partial<Record<string, Fold>> = {
  uncertified: 'uncertified',
  closed: 'leads',
};

/** What the list shows at `now` for the user's choices, and what those choices leave out. */
export function arrange(
  ordered: Ordered,
  {radius, sort, search, certifications}: ListChoices,
  now: number,
): Arrangement {
  const isFound = matchesSearch(search);
  const shown: Entry[] = [];
  const folded: Arrangement['folded'] = {uncertified: [], leads: [], otherWork: []};
  const beyond: (number | null)[] = [];
  let firstUnasked: Entry | null = null;
  let unsearched = 0;
  let foldedBeyond = 0;

  for (const entry of ordered(sort)) {
    if (entry.dueAt <= now) {
      continue;
    }
    const {verdict} = eligibilityOf(entry.bid, certifications);
    const fold = entry.bid.fit === 'other_work' ? 'otherWork' : FOLD_OF_VERDICT[verdict];
    const inRange = isWithinRadius(entry.miles, radius);
    unsearched += Number(inRange && !fold);
    if (!isFound(entry.bid)) {
      continue;
    }
    if (inRange) {
      (fold ? folded[fold] : shown).push(entry);
      firstUnasked ??= !fold && verdict === 'unasked' ? entry : null;
    } else if (fold) {
      foldedBeyond++;
    } else {
      beyond.push(entry.miles);
    }
  }
  const unplaced = beyond.filter(miles => miles === null).length;
  return {
    shown,
    folded,
    unsearched,
    firstUnasked,
    unplaced,
    foldedBeyond,
    wider: widerRadius(beyond),
  };
}
