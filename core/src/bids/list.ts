import type {Bid, BidList, ListedBid, TradeFit} from '../api/bids';
import {
  isWithinRadius,
  milesToBid,
  RADIUS_CHOICES,
  type Point,
  type Radius,
} from '../places/distance';
import {describeSetAside} from './set-asides';

export type Sort = 'deadline' | 'distance';

/** A bid with what filtering and sorting need worked out once. */
export type Entry<Card extends Bid = Bid & Partial<TradeFit>> = {
  bid: Card;
  miles: number | null;
  dueAt: number;
};

export type Group = 'matched' | 'related' | 'otherWork';
export type Groups = Record<Group, Entry[]>;

export type ListChoices = {radius: Radius; sort: Sort; search: string; hideReserved: boolean};

export type Arrangement = Groups & {
  /** Jobs of the trade with no distance, which only "Any" shows. */
  unplaced: number;
  /** Jobs in range that were hidden for needing a certification. */
  reserved: number;
  /** The nearest wider radius that holds more of the trade's jobs. */
  wider: {radius: Radius; more: number} | null;
};

export function toEntries<Card extends Bid>(bids: readonly Card[], home: Point): Entry<Card>[] {
  return bids.map(bid => ({bid, miles: milesToBid(home, bid), dueAt: Date.parse(bid.deadlineAt)}));
}

export function groupList({bids, related}: Pick<BidList, 'bids' | 'related'>, home: Point): Groups {
  const isOtherWork = (bid: ListedBid): boolean => bid.fit === 'other_work';
  return {
    matched: toEntries(
      bids.filter(bid => !isOtherWork(bid)),
      home,
    ),
    related: toEntries(related, home),
    otherWork: toEntries(bids.filter(isOtherWork), home),
  };
}

const FARTHEST = Number.MAX_SAFE_INTEGER;
const byDeadline = (a: Entry<Bid>, b: Entry<Bid>): number => a.dueAt - b.dueAt;
const byDistance = (a: Entry<Bid>, b: Entry<Bid>): number =>
  (a.miles ?? FARTHEST) - (b.miles ?? FARTHEST);

export function inOrder<Item extends Entry<Bid>>(entries: Item[], sort: Sort): Item[] {
  const [first, second] = sort === 'deadline' ? [byDeadline, byDistance] : [byDistance, byDeadline];
  return [...entries].sort((a, b) => first(a, b) || second(a, b));
}

/** Case, accents and punctuation do not count, so "reroof" finds "Re-roof". */
const plain = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[^a-z0-9\s]/g, '');

const searchTexts = new WeakMap<Bid, string>();

function searchTextOf(bid: Bid): string {
  let text = searchTexts.get(bid);
  if (text === undefined) {
    text = plain(
      [
        bid.title,
        bid.agency,
        bid.popCity,
        bid.popState,
        bid.popZip,
        bid.popCountry,
        bid.solicitationNumber,
      ].join(' '),
    );
    searchTexts.set(bid, text);
  }
  return text;
}

/** A test for bids that hold every word of `search`, singular or plural. */
export function matchesSearch(search: string): (bid: Bid) => boolean {
  const words = plain(search)
    .split(/\s+/)
    .filter(Boolean)
    .map(word => word.replace(/(...)s$/, '$1'));
  return bid => words.every(word => searchTextOf(bid).includes(word));
}

function widerRadius(beyond: Entry[], radius: number): Arrangement['wider'] {
  const choices = RADIUS_CHOICES.filter(choice => choice === null || choice > radius);
  const counts = choices.map(choice => ({
    radius: choice,
    more: beyond.filter(({miles}) => isWithinRadius(miles, choice)).length,
  }));
  return counts.find(({more}) => more > 0) ?? null;
}

/** What the list shows at `now` for the user's choices, and what those choices leave out. */
export function arrange(
  groups: Groups,
  {radius, sort, search, hideReserved}: ListChoices,
  now: number,
): Arrangement {
  const isFound = matchesSearch(search);
  const beyond: Entry[] = [];
  let reserved = 0;

  function pick(group: Group): Entry[] {
    const picked: Entry[] = [];
    const ofTheTrade = group !== 'otherWork';
    for (const entry of groups[group]) {
      if (entry.dueAt <= now || !isFound(entry.bid)) {
        continue;
      }
      const inRange = isWithinRadius(entry.miles, radius);
      if (hideReserved && describeSetAside(entry.bid.setAside)?.needs) {
        reserved += Number(inRange && ofTheTrade);
      } else if (inRange) {
        picked.push(entry);
      } else if (ofTheTrade) {
        beyond.push(entry);
      }
    }
    return inOrder(picked, sort);
  }

  const shown = {matched: pick('matched'), related: pick('related'), otherWork: pick('otherWork')};
  return {
    ...shown,
    reserved,
    unplaced: beyond.filter(({miles}) => miles === null).length,
    wider: radius === null ? null : widerRadius(beyond, radius),
  };
}
