import type {Needs} from '../../needs';
import {createBell} from './bell';
import {createFileReader, type DocumentTools} from './file-reader';
import {workThrough, type JobRun} from './job-run';
import {createSlots} from './slots';

export type JobToRead = {jobId: string; noticeId: string};

type Urgency = Partial<Pick<JobRun, 'isWaitedFor' | 'hasOnlyOcrLeft'>>;

export type Reader = {
  /** Works through a job's waiting documents in the background, unless some server is already at it. */
  start(job: JobToRead, urgency?: Urgency): Promise<unknown>;
  close(): Promise<void>;
};

export function createReader(
  services: Needs<'db' | 'exclusively' | 'clock' | 'log'>,
  tools: DocumentTools,
): Reader {
  const stopping = new AbortController();
  const runs = new Map<string, JobRun & {ended: Promise<unknown>}>();
  // On PostgreSQL each job's lock takes a connection.
  const jobSlots = createSlots({size: 8, kept: 0, background: 3});
  const files = createFileReader(services, tools);

  /** Goes to the back of the line when only OCR is left, and round again if more was asked for meanwhile. */
  async function takeTurns(run: JobRun): Promise<void> {
    let isOurs;
    do {
      const rank = (): number => (run.hasOnlyOcrLeft ? 1 : 0) + (run.isWaitedFor ? 0 : 2);
      isOurs = await jobSlots.run({jobId: run.jobId, rank}, async () => {
        stopping.signal.throwIfAborted();
        return services.exclusively(`documents:${run.jobId}`, lost =>
          workThrough(services, files, run, AbortSignal.any([lost, stopping.signal])),
        );
      });
    } while (isOurs && run.bell.hasRung());
  }

  function begin({jobId, noticeId}: JobToRead, urgency: Required<Urgency>): Promise<unknown> {
    const run: JobRun = {jobId, noticeId, ...urgency, bell: createBell()};
    const ended = takeTurns(run)
      .catch(
        err => stopping.signal.aborted || services.log.error({err, noticeId}, 'Reading stopped'),
      )
      .finally(() => runs.delete(jobId));
    runs.set(jobId, Object.assign(run, {ended}));
    return ended;
  }

  return {
    start(job, {isWaitedFor = false, hasOnlyOcrLeft = false} = {}) {
      const run = runs.get(job.jobId);
      if (!run) {
        return begin(job, {isWaitedFor, hasOnlyOcrLeft});
      }
      if (isWaitedFor) {
        Object.assign(run, {isWaitedFor, hasOnlyOcrLeft});
        jobSlots.review();
        files.review();
      }
      run.bell.ring();
      return run.ended;
    },
    async close() {
      stopping.abort();
      await Promise.all([...runs.values()].map(({ended}) => ended));
    },
  };
}
