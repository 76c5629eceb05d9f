import type {Amendment} from '@bidfinder/core/api/bids';
import {visitChange} from '@bidfinder/core/bids/visit-change';
import {localDay} from '@bidfinder/core/units/time';
import {readDeadline, SAM_ZONE} from './dates';
import {isStage, type Notice} from './notice';
import {readNoticeText} from './notice-text';
import {setAsideOf, toldVersions} from './versions';

export type Change = Amendment['changes'][number] & {addedUrls?: string[]};

function deadlineText(notice: Notice): string | null {
  const deadline = readDeadline(notice.deadline);
  return deadline && (deadline.deadlineAsWritten ?? deadline.deadlineAt);
}

const linksOf = (versions: Notice[]): string[] | null | undefined =>
  versions.findLast(version => version.attachmentUrls)?.attachmentUrls;

const textOf = (versions: Notice[]): string =>
  versions.findLast(version => version.description)?.description ?? '';

const bare = (text: string): string => text.replace(/\s+/g, '');

/** How a job that stood at the last of `before` differs when it stands at the last of `after`. */
export function changesBetween(before: Notice[], after: Notice[]): Change[] {
  const [was, is] = [before.at(-1)!, after.at(-1)!];
  const changes: Change[] = [
    {what: 'deadline' as const, from: deadlineText(was), to: deadlineText(is)},
    {what: 'stage' as const, from: was.kind, to: is.kind},
    {what: 'setAside' as const, from: setAsideOf(was), to: setAsideOf(is)},
  ].filter(({from, to}) => from !== to);
  const [oldLinks, links] = [linksOf(before), linksOf(after)];
  if (links && oldLinks && links.toSorted().join() !== oldLinks.toSorted().join()) {
    changes.push({
      what: 'documents',
      from: String(oldLinks.length),
      to: String(links.length),
      addedUrls: links.filter(url => !oldLinks.includes(url)),
    });
  }
  const [oldText, text] = [textOf(before), textOf(after)];
  if (text && text !== oldText && bare(text) !== bare(oldText)) {
    changes.push({what: 'description', from: null, to: null});
  }
  return changes;
}

/** The extract's copy of a notice may give what the API's copy left blank, or the hour of the same day. */
function onlyFillsIn({what, from}: Change, was: Notice, is: Notice): boolean {
  const isFuller = was.id === is.id && was.feed === 'api' && is.feed === 'extract';
  const addsTheHour = what === 'deadline' && !from?.endsWith('Z') && is.deadline.startsWith(from!);
  return isFuller && what !== 'description' && (from === null || addsTheHour);
}

/** A moved visit, and a deadline that the text withdraws while the feed's field keeps it. */
function changesInText(stored: Notice[], notices: Notice[], now: Date): Change[] {
  const factsOf = (all: Notice[]) => readNoticeText(toldVersions(all)).facts;
  const [before, after] = [factsOf(stored), factsOf(notices)];
  const moved = visitChange(before.siteVisit, after.siteVisit, localDay(now, SAM_ZONE));
  const from = deadlineText(notices.findLast(({kind}) => isStage(kind))!);
  const isWithdrawn = from !== null && after.deadlineNote && !before.deadlineNote;
  return [
    ...(moved ? [moved] : []),
    ...(isWithdrawn ? [{what: 'deadline' as const, from, to: null}] : []),
  ];
}

/** What a contractor who knew the stored job would find changed, whatever way its versions came. */
export function netChanges(stored: Notice[], notices: Notice[], now: Date): Change[] {
  const stagesOf = (all: Notice[]): Notice[] => all.filter(({kind}) => isStage(kind));
  const [before, after] = [stagesOf(stored), stagesOf(notices)];
  const [was, is] = [before.at(-1), after.at(-1)];
  if (!was || !is) {
    return [];
  }
  // A job that only the API has brought has no text to compare.
  const hadText = textOf(before) !== '';
  const changes = changesBetween(before, after).filter(
    change => !onlyFillsIn(change, was, is) && (hadText || change.what !== 'description'),
  );
  if (!changes.some(({what}) => what === 'description')) {
    return changes;
  }
  const said = changesInText(stored, notices, now);
  return [...changes, ...said.filter(({what}) => !changes.some(change => change.what === what))];
}
