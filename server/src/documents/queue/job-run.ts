import {requireJob, type StoredJob} from '../../jobs/job-store';
import type {Needs} from '../../needs';
import {rulesVersion} from '../../runtime/rules-version';
import {everyonesAttachments, type Attachment} from '../attachments';
import {updateCard} from '../job-reading';
import {inReadingOrder} from '../roles';
import type {Bell} from './bell';
import {chooseToRead} from './choice';
import type {FileReader, Task} from './file-reader';
import {isOutdated} from './outdated';
import {advance, dropWithdrawn, isInLine} from './progress';

/** This server's work on one job. */
export type JobRun = {
  jobId: string;
  noticeId: string;
  isWaitedFor: boolean;
  hasOnlyOcrLeft: boolean;
  bell: Bell;
};

type Step = {file: Attachment; action: 'attempt' | 'renew' | 'recognise'};

const FILES_AT_ONCE = 3;
/** Another server may put a file in line while this one holds the job. */
const LOOK_AGAIN_MS = 2000;

/** New files first, with any that have failed once behind the rest. Then what older code read, and OCR last. */
function stepsFor(files: Attachment[], rules: string, renewed: Set<string>): Step[] {
  const ordered = inReadingOrder(files);
  const steps = (action: Step['action'], chosen: Attachment[]): Step[] =>
    chosen.map(file => ({file, action}));
  const waiting = ordered.filter(({state}) => state === 'reading');
  const outdated = ordered.filter(file => isOutdated(file, rules) && !renewed.has(file.id));
  const first = [
    ...steps(
      'attempt',
      waiting.sort((a, b) => a.attempts - b.attempts),
    ),
    ...steps('renew', outdated),
  ];
  const scans = ordered.filter(({ocrPages}) => ocrPages).slice(0, 1);
  return first.length > 0 ? first : steps('recognise', scans);
}

/** Names new links, and decides which files to read unasked. Says whether anything changed. */
async function sortOut(
  services: Needs<'db' | 'clock'>,
  reader: FileReader,
  {job, files, signal}: {job: StoredJob; files: Attachment[]; signal: AbortSignal},
): Promise<boolean> {
  const unnamed = files.filter(({state, role}) => state === 'naming' && role === null);
  if (unnamed.length > 0) {
    await reader.name(job, unnamed, signal);
    return true;
  }
  const {read, leave} = chooseToRead(files);
  const idsOf = (chosen: Attachment[]): string[] => chosen.map(({id}) => id);
  await advance(services, idsOf(read), ['naming'], {state: 'reading'});
  await advance(services, idsOf(leave), ['naming'], {state: 'unread', isPassedOver: true});
  return read.length + leave.length > 0;
}

/** Reads all that waits in a job. Hold the job's lock. It rings the bell if it leaves OCR for a later turn. */
export async function workThrough(
  services: Needs<'db' | 'clock'>,
  reader: FileReader,
  run: JobRun,
  signal: AbortSignal,
): Promise<void> {
  const {db} = services;
  const rules = await rulesVersion();
  const mayRecognise = run.hasOnlyOcrLeft;
  const underWay = new Map<string, Promise<unknown>>();
  const renewed = new Set<string>();
  const failures: unknown[] = [];

  function begin(job: StoredJob, {file, action}: Step): void {
    const rank = (): number => (action === 'recognise' ? 1 : 0) + (run.isWaitedFor ? 0 : 2);
    const task: Task = {job, file, signal, claim: {jobId: run.jobId, rank}};
    if (action === 'renew') {
      renewed.add(file.id);
    }
    const work = reader[action](task)
      .catch(error => failures.push(error))
      .finally(() => {
        underWay.delete(file.id);
        run.bell.ring();
      });
    underWay.set(file.id, work);
  }

  try {
    for (run.bell.hasRung(); failures.length === 0;) {
      signal.throwIfAborted();
      // Taken before the rows are, which may be older than the end of a step.
      const busy = new Set(underWay.keys());
      const job = await requireJob(db, run.noticeId);
      const files = await everyonesAttachments(db, job);
      await updateCard(db, job, files);
      if (!run.isWaitedFor && files.some(file => isInLine(file) && !file.ahead)) {
        run.isWaitedFor = true;
        reader.review();
      }
      if (await sortOut(services, reader, {job, files, signal})) {
        continue;
      }
      const steps = stepsFor(files, rules, renewed).filter(({file}) => !busy.has(file.id));
      if (busy.size === 0 && steps.length === 0) {
        return await dropWithdrawn(db, job.jobId, files);
      }
      if (busy.size === 0 && steps[0]?.action === 'recognise') {
        run.hasOnlyOcrLeft = true;
        if (!mayRecognise) {
          return run.bell.ring();
        }
      }
      steps
        .filter(({action}) => action !== 'recognise' || busy.size === 0)
        .slice(0, FILES_AT_ONCE - busy.size)
        .forEach(step => begin(job, step));
      await run.bell.wait(LOOK_AGAIN_MS);
    }
    throw failures[0];
  } finally {
    // The lock is held until every file has stopped, also when one of them fails.
    await Promise.all(underWay.values());
  }
}
