import {isWithinRadius, RADIUS_CHOICES, type Radius} from '../places/distance';
import type {HeldCertifications} from '../profile/certifications';
import {eligibilityOf} from './eligibility';
import type {Entry, JobKind, Ordered, Sort} from './entries';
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

type Place = {fold: Fold | null; unasked: boolean};

function placeOf(kind: JobKind, certifications: HeldCertifications): Place {
  const {verdict} = eligibilityOf(kind, certifications);
  const ruledOut = verdict === 'closed' ? 'leads' : verdict === 'uncertified' ? verdict : null;
  return {fold: kind.isOtherWork ? 'otherWork' : ruledOut, unasked: verdict === 'unasked'};
}

/** What the list shows at `now` for the user's choices, and what those choices leave out. */
export function arrange(
  ordered: Ordered,
  {radius, sort, search, certifications}: ListChoices,
  now: number,
): Arrangement {
  const isFound = matchesSearch(search);
  const places = new Map<JobKind, Place>();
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
    let place = places.get(entry.kind);
    if (!place) {
      places.set(entry.kind, (place = placeOf(entry.kind, certifications)));
    }
    const {fold, unasked} = place;
    const inRange = isWithinRadius(entry.miles, radius);
    unsearched += Number(inRange && !fold);
    if (!isFound(entry)) {
      continue;
    }
    if (inRange) {
      (fold ? folded[fold] : shown).push(entry);
      firstUnasked ??= !fold && unasked ? entry : null;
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
