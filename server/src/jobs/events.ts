import type {Bid} from '@bidfinder/core/api/bids';
import {newsTimesOf} from '@bidfinder/core/bids/news';
import {saysCancelled} from './cancellation';
import {changesBetween, netChanges, type Change} from './changes';
import {isStage, type Notice} from './notice';
import type {jobEvents} from './tables';
import {postedAt, toldVersions} from './versions';

export type JobEvent = Omit<typeof jobEvents.$inferInsert, 'id' | 'published' | 'isTold'> &
  Pick<typeof jobEvents.$inferSelect, 'what' | 'from' | 'to'>;

/** The load before this one. `knownUpTo` is set when it ran under other rules, and is the newest posting that it saw. */
export type LastLoad = {knownUpTo: Date | null};

type Happening = Pick<JobEvent, 'kind' | 'what' | 'from' | 'to' | 'addedUrls'> & {notice: Notice};

const NO_DETAIL = {what: null, from: null, to: null};

/** A version that differs in nothing that we can see is still a change, with no `what`. */
function happeningsOf(notice: Notice, earlier: Notice[]): Happening[] {
  const before = earlier.at(-1);
  if (saysCancelled(notice) && !(before && saysCancelled(before))) {
    return [{notice, kind: 'cancelled', ...NO_DETAIL}];
  }
  const changes = before ? changesBetween(earlier, [notice]) : [];
  const details = before && changes.length === 0 ? [NO_DETAIL] : changes;
  return details.map(detail => ({notice, kind: 'changed', ...detail}));
}

/** All that a job's notices show to have happened to it. */
function historyOf(notices: Notice[]): Happening[] {
  const told = toldVersions(notices);
  const since = notices.slice(notices.findLastIndex(({kind}) => isStage(kind)) + 1);
  const award = since.find(({kind}) => kind === 'award');
  return [
    ...told.slice(0, 1).map(notice => ({notice, kind: 'appeared' as const, ...NO_DETAIL})),
    ...told.flatMap((notice, index) => happeningsOf(notice, told.slice(0, index))),
    ...(award ? [{notice: award, kind: 'awarded' as const, ...NO_DETAIL}] : []),
  ];
}

const keyOf = ({notice, kind, what}: Happening): string =>
  kind === 'appeared' || kind === 'awarded' ? kind : `${notice.id} ${what ?? kind}`;

/** The steps of a change, if they lead all the way from its old value to its new one. */
function stepsOf({what, from, to}: Change, happenings: Happening[]): Happening[] {
  const steps = happenings.filter(happening => happening.what === what);
  return steps[0]?.from === from && steps.at(-1)?.to === to ? steps : [];
}

/**
 * The events that took a job from its stored notices to these. Both are read under today's rules, so new rules
 * alone make none. What came with a first load, with the job itself or behind a newer version is old news.
 * For each thing that changed, the news leads from its stored value to its new one.
 */
export function eventsBetween(
  stored: Notice[],
  notices: Notice[],
  {lastLoad, now}: {lastLoad: LastLoad | null; now: Date},
): JobEvent[] {
  const known = new Set(historyOf(stored).map(keyOf));
  const happenings = historyOf(notices).filter(happening => !known.has(keyOf(happening)));
  const newestStored = toldVersions(stored).at(-1);
  const firstOfNews = notices.findIndex(({id}) => id === newestStored?.id);
  const storedCopyOf = (notice: Notice) => stored.find(({id}) => id === notice.id);
  // Only a version that is new, or newly filled in by the other feed, can bring a change.
  const isFresh = ({notice}: Happening): boolean =>
    stored.length > 0 &&
    notices.indexOf(notice) >= firstOfNews &&
    JSON.stringify(notice) !== JSON.stringify(storedCopyOf(notice));
  const fresh = happenings.filter(isFresh);
  const isCancelling = fresh.some(({kind}) => kind === 'cancelled');
  const changes = isCancelling ? [] : netChanges(stored, notices, now);
  const steps = changes.flatMap(change => stepsOf(change, fresh));

  function isNews(happening: Happening): boolean {
    if (happening.kind === 'appeared') {
      return lastLoad !== null && postedAt(happening.notice) > (lastLoad.knownUpTo ?? new Date(0));
    }
    return (happening.what ? steps : fresh).includes(happening);
  }

  function toEvent(happening: Happening, key: string, at: Date, news: boolean): JobEvent {
    const {notice, ...detail} = happening;
    const when = {postedAt: at, recordedAt: news ? now : at};
    return {jobId: notice.jobId, key, noticeId: notice.id, ...detail, ...when, isNews: news};
  }

  // What no new version explains: an edit under an old id, a withdrawn version, or a visit read from the text.
  const newest = notices.findLast(({kind}) => isStage(kind))!;
  const edits = changes
    .filter(({what}) => !steps.some(step => step.what === what))
    .map((change): Happening => ({notice: newest, kind: 'changed', ...change}));
  const editedAt = storedCopyOf(newest)?.feed === newest.feed ? now : postedAt(newest);
  const editKeys = edits.map(keyOf);

  return [
    ...happenings
      .filter(happening => !editKeys.includes(keyOf(happening)))
      .map(happening =>
        toEvent(happening, keyOf(happening), postedAt(happening.notice), isNews(happening)),
      ),
    ...edits.map(edit => toEvent(edit, `${keyOf(edit)} ${now.getTime()}`, editedAt, true)),
  ];
}

/** When a job appeared and was last amended, for its card, after these new events. */
export function newsTimes(
  stored: Bid | undefined,
  events: JobEvent[],
): Pick<Bid, 'appearedAt' | 'amendedAt'> {
  const timesOf = (wanted: JobEvent['kind']): string[] =>
    events.flatMap(({kind, recordedAt}) => (kind === wanted ? recordedAt.toISOString() : []));
  const before = stored && newsTimesOf(stored);
  return {
    appearedAt: before?.appearedAt ?? timesOf('appeared')[0],
    amendedAt: [before?.amendedAt ?? [], timesOf('changed')].flat().sort().at(-1) ?? null,
  };
}
