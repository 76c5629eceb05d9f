import type {Amendment, Bid} from '@bidfinder/core/api/bids';
import {newsTimesOf} from '@bidfinder/core/bids/news';
import {saysCancelled} from './cancellation';
import {readDeadline} from './dates';
import {isStage, type Notice} from './notice';
import type {jobEvents} from './tables';
import {postedAt, setAsideOf, toldVersions} from './versions';

export type JobEvent = Omit<typeof jobEvents.$inferSelect, 'id'>;

/** The load before this one. `knownUpTo` is set when it ran under other rules, and is the newest posting that it saw. */
export type LastLoad = {knownUpTo: Date | null};

type Change = Amendment['changes'][number];
type Happening = Pick<JobEvent, 'kind' | 'what' | 'from' | 'to'> & {notice: Notice};

const NO_DETAIL = {what: null, from: null, to: null};

function deadlineText(notice: Notice): string | null {
  const deadline = readDeadline(notice.deadline);
  return deadline && (deadline.deadlineAsWritten ?? deadline.deadlineAt);
}

function changesOf(notice: Notice, earlier: Notice[]): Change[] {
  const before = earlier.at(-1)!;
  const changes: Change[] = [
    {what: 'deadline' as const, from: deadlineText(before), to: deadlineText(notice)},
    {what: 'stage' as const, from: before.kind, to: notice.kind},
    {what: 'setAside' as const, from: setAsideOf(before), to: setAsideOf(notice)},
  ].filter(({from, to}) => from !== to);
  const links = notice.attachmentUrls;
  const oldLinks = earlier.findLast(version => version.attachmentUrls)?.attachmentUrls;
  if (links && oldLinks && links.toSorted().join() !== oldLinks.toSorted().join()) {
    changes.push({what: 'documents', from: String(oldLinks.length), to: String(links.length)});
  }
  const oldText = earlier.findLast(version => version.description)?.description ?? '';
  if (notice.description && notice.description !== oldText) {
    changes.push({what: 'description', from: null, to: null});
  }
  return changes;
}

/** A version that differs in nothing that we can see is still a change, with no `what`. */
function happeningsOf(notice: Notice, earlier: Notice[]): Happening[] {
  const before = earlier.at(-1);
  if (saysCancelled(notice) && !(before && saysCancelled(before))) {
    return [{notice, kind: 'cancelled', ...NO_DETAIL}];
  }
  const changes = before ? changesOf(notice, earlier) : [];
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

/** The feed edited the newest version under its old id, or withdrew it. The API's copy has no text to compare. */
function editsOf(stored: Notice[], notices: Notice[]): Happening[] {
  const [was, notice] = [stored, notices].map(all => all.findLast(({kind}) => isStage(kind)));
  if (!was || !notice || !stored.some(({id}) => id === notice.id)) {
    return [];
  }
  return changesOf(notice, [was])
    .filter(({what}) => what !== 'description' || was.description !== '')
    .map(change => ({notice, kind: 'changed', ...change}));
}

/**
 * The events that took a job from its stored notices to these. Both are read under today's rules, so new rules
 * alone make none. What came with a first load, with the job itself or behind a newer version is old news.
 */
export function eventsBetween(
  stored: Notice[],
  notices: Notice[],
  {lastLoad, now}: {lastLoad: LastLoad | null; now: Date},
): JobEvent[] {
  const known = new Set(historyOf(stored).map(keyOf));
  const edits = editsOf(stored, notices);
  const isEdit = ({notice, what}: Happening): boolean =>
    edits.some(edit => edit.notice === notice && edit.what === what);
  const newestStored = toldVersions(stored).at(-1);
  const firstOfNews = notices.findIndex(({id}) => id === newestStored?.id);
  // Only a version that is new, or newly filled in by the other feed, can bring a change.
  const isFresh = (notice: Notice): boolean =>
    notices.indexOf(notice) >= firstOfNews &&
    JSON.stringify(notice) !== JSON.stringify(stored.find(({id}) => id === notice.id));

  function isNews({kind, notice}: Happening): boolean {
    if (kind === 'appeared') {
      return lastLoad !== null && postedAt(notice) > (lastLoad.knownUpTo ?? new Date(0));
    }
    return stored.length > 0 && isFresh(notice);
  }

  function toEvent(happening: Happening, key: string, at: Date, news: boolean): JobEvent {
    const {notice, ...detail} = happening;
    const when = {postedAt: at, recordedAt: news ? now : at};
    return {jobId: notice.jobId, key, noticeId: notice.id, ...detail, ...when, isNews: news};
  }

  return [
    ...historyOf(notices)
      .filter(happening => !known.has(keyOf(happening)) && !isEdit(happening))
      .map(happening =>
        toEvent(happening, keyOf(happening), postedAt(happening.notice), isNews(happening)),
      ),
    ...edits.map(edit => toEvent(edit, `${keyOf(edit)} ${now.getTime()}`, now, true)),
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
