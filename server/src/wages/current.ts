import type {ReadDetermination} from './wage-lines';

/** `position` is its file's, oldest first. */
export type Posted = ReadDetermination & {position: number; isAmendment: boolean};

/** A number without its year, which changes each January: CO20250020 and CO20260020 are one series. */
export function seriesOf(number: string): string {
  return /^[A-Z]/.test(number) ? number.slice(0, 2) + number.slice(-4) : number;
}

function isLater(a: Posted, b: Posted): boolean {
  if (a.publishedOn && b.publishedOn && a.publishedOn !== b.publishedOn) {
    return a.publishedOn > b.publishedOn;
  }
  // Of two copies of one, a scan is the worse.
  const byScan = Number(Boolean(b.source.byOcr)) - Number(Boolean(a.source.byOcr));
  return ((a.publishedOn === b.publishedOn && byScan) || a.position - b.position) >= 0;
}

function replaces(newer: Posted, older: Posted): boolean {
  const isSameSeries =
    newer.number && older.number && seriesOf(newer.number) === seriesOf(older.number);
  const isForSameWork =
    newer.area !== null && newer.area === older.area && newer.construction === older.construction;
  const isAmended = newer.isAmendment && newer.position > older.position && isForSameWork;
  return isSameSeries ? isLater(newer, older) : isAmended;
}

/** The determinations that hold, each with the files whose older one it replaces. */
export function currentDeterminations(posted: Posted[]): (Posted & {replaces: string[]})[] {
  let current: (Posted & {replaces: string[]})[] = [];
  const olderFiles = (newer: Posted, older: Posted): string[] =>
    older.number === newer.number && older.publishedOn === newer.publishedOn
      ? []
      : [older.source.name];
  for (const next of posted.toSorted((a, b) => a.position - b.position)) {
    const beaten = current.filter(known => replaces(next, known));
    const better = current.find(known => !beaten.includes(known) && replaces(known, next));
    if (better) {
      better.replaces.push(...olderFiles(better, next));
    } else {
      const files = beaten.flatMap(known => [...known.replaces, ...olderFiles(next, known)]);
      current = [...current.filter(known => !beaten.includes(known)), {...next, replaces: files}];
    }
  }
  return current;
}
