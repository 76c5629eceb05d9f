import {visitChange} from '@bidfinder/core/bids/visit-change';
import {localDay} from '@bidfinder/core/units/time';
import {sumOfChanges, type Change} from '@bidfinder/core/updates/updates';
import {and, eq, not, sql} from 'drizzle-orm';
import type {Library} from '../documents/library';
import {SAM_ZONE} from '../jobs/dates';
import {recordToldChange} from '../jobs/event-store';
import {requireJob} from '../jobs/job-store';
import type {Needs} from '../needs';
import {stories, updates, type StoryRow} from './tables';

type VisitNeeds = Needs<'db' | 'clock'> & {library: Library};

const changesOf = ({story}: StoryRow): Change[] => (story.kind === 'changed' ? story.changes : []);

/** The job is read with the new files and without them, both under today's rules, so new rules move no visit. */
async function movedByFiles(
  {db, clock, library}: VisitNeeds,
  row: StoryRow,
): Promise<Change | null | 'reading'> {
  const job = await requireJob(db, row.noticeId!);
  const {documents, facts} = await library.open(job, null);
  if (documents.some(({state}) => state === 'reading')) {
    return 'reading';
  }
  const attachmentUrls = job.attachmentUrls.filter(url => !row.addedUrls!.includes(url));
  const before = (await library.detailOf({...job, attachmentUrls}, null)).facts.siteVisit;
  const files = changesOf(row).find(({what}) => what === 'documents');
  // A file that was taken off may have said the same.
  const isOldVisitUnknown = !before?.date && attachmentUrls.length < Number(files?.from);
  return isOldVisitUnknown
    ? null
    : visitChange(before, facts.siteVisit, localDay(clock.now(), SAM_ZONE));
}

/** The amendment's one update gains the visit and is given afresh, also to those who saw it without. */
async function settle({db, clock}: VisitNeeds, row: StoryRow, moved: Change | null): Promise<void> {
  await db.transaction(async tx => {
    const changes = moved && sumOfChanges([...changesOf(row), moved]);
    const [settled] = await tx
      .update(stories)
      .set({awaits: null, ...(changes && {story: {kind: 'changed', changes}, isPending: true})})
      .where(and(eq(stories.id, row.id), eq(stories.awaits, 'files')))
      .returning({id: stories.id});
    if (settled && moved) {
      await tx.delete(updates).where(eq(updates.storyId, row.id));
      await recordToldChange(tx, row.noticeId!, moved, clock.now());
    }
  });
}

/** Has the newly posted files of kept jobs read, and tells of a site visit that they move. */
export async function followNewFiles(services: VisitNeeds, stopping: AbortSignal): Promise<void> {
  const waiting = await services.db
    .select({
      row: stories,
      isKept: sql<boolean>`exists (select from updates where story_id = stories.id)`,
    })
    .from(stories)
    .where(and(eq(stories.awaits, 'files'), not(stories.isPending)));
  for (const {row, isKept} of waiting) {
    stopping.throwIfAborted();
    const isSaid = changesOf(row).some(({what}) => what === 'siteVisit');
    const moved = isKept ? await movedByFiles(services, row) : null;
    if (moved !== 'reading') {
      await settle(services, row, isSaid ? null : moved);
    }
  }
}
