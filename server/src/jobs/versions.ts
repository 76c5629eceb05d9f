import {DAY_MS} from '@bidfinder/core/units/time';
import {saysCancelled} from './cancellation';
import {postingOrder, readPosted} from './dates';
import {isStage, type Notice} from './notice';

const EXTRACT_LAG_MS = 3 * DAY_MS;

/** Of two copies of one notice, the extract's has the text and the hour, and the API's the links. */
function mergeCopies(known: Notice | undefined, fresh: Notice): Notice {
  const fuller = known?.feed === 'extract' && fresh.feed === 'api' ? known : fresh;
  return {
    ...fuller,
    active: fresh.active,
    attachmentUrls: fresh.attachmentUrls ?? known?.attachmentUrls ?? null,
  };
}

/** A job's versions, oldest first and each once, in whatever order they came. */
export function mergeVersions(stored: Notice[], fresh: Notice[]): Notice[] {
  const byId = new Map<string, Notice>();
  for (const notice of [...stored, ...fresh]) {
    byId.set(notice.id, mergeCopies(byId.get(notice.id), notice));
  }
  const freshIds = new Set(fresh.map(({id}) => id));
  return [...byId.values()]
    .map(notice => ({notice, order: postingOrder(notice.posted)}))
    .filter(({order}) => !Number.isNaN(order))
    .sort(
      ({notice: a, order: first}, {notice: b, order: second}) =>
        first - second ||
        Number(freshIds.has(a.id)) - Number(freshIds.has(b.id)) ||
        Number(a.kind === 'award') - Number(b.kind === 'award') ||
        a.deadline.localeCompare(b.deadline) ||
        a.id.localeCompare(b.id),
    )
    .map(({notice}) => notice);
}

/** Until then a notice from the API may be missing from the extract. */
export const awaitedUntil = (notice: Notice): Date | null =>
  notice.feed === 'api' ? new Date(postedAt(notice).getTime() + EXTRACT_LAG_MS) : null;

/**
 * The stored versions that still count beside a whole feed. Older ones stay, as history. A newer one
 * that the feed has dropped no longer speaks for the job, unless it ended the job.
 */
export function survivingVersions(stored: Notice[], fresh: Notice[], now: Date): Notice[] {
  const orders = fresh.filter(({kind}) => isStage(kind)).map(({posted}) => postingOrder(posted));
  return stored.flatMap(notice => {
    if (!isStage(notice.kind) || (awaitedUntil(notice) ?? now) > now || saysCancelled(notice)) {
      return [notice];
    }
    if (orders.length === 0) {
      return [{...notice, active: false}];
    }
    const isHistory = orders.some(order => order >= postingOrder(notice.posted));
    return isHistory || fresh.some(({id}) => id === notice.id) ? [notice] : [];
  });
}

/** Every version that `mergeVersions` keeps has a date. */
export const postedAt = (notice: Notice): Date => readPosted(notice.posted)!;

/** SAM.gov writes no set-aside as blank or NONE, and sometimes wraps a code as ["SBA"]. */
export function setAsideOf({setAside}: Notice): string | null {
  const [code = 'NONE'] = /\w+/.exec(setAside) ?? [];
  return /^(none|null)$/i.test(code) ? null : code;
}

/** The newest known links, in the order in which they first appeared. */
export function attachmentsOf(versions: Notice[]): string[] {
  const current = new Set(versions.findLast(notice => notice.attachmentUrls)?.attachmentUrls);
  const everSeen = new Set(versions.flatMap(notice => notice.attachmentUrls ?? []));
  return [...everSeen].filter(url => current.has(url));
}

/** The versions that asked for a reply, and after them the first notice of another type that cancels the job. */
export function toldVersions(notices: Notice[]): Notice[] {
  const since = notices.slice(notices.findLastIndex(({kind}) => isStage(kind)) + 1);
  return [...notices.filter(({kind}) => isStage(kind)), ...since.filter(saysCancelled).slice(0, 1)];
}
