import {hash} from 'node:crypto';
import {basename} from 'node:path';
import {eq} from 'drizzle-orm';
import {awardArchives} from '../awards/tables';
import {jobs} from '../jobs/tables';
import type {Needs} from '../needs';
import {rulesVersion} from '../runtime/rules-version';
import {downloadExtract} from './download';
import {FeedError} from './feed-error';
import {withIncomingFile} from './incoming-file';
import type {LoadServices} from './load-services';
import {progressLog} from './progress';
import {startReaders} from './readers';
import {readSamSettings} from './sam-settings';
import {saveChangedAwards} from './save-awards';

type ArchiveServices = LoadServices & Needs<'settings' | 'exclusively'>;

async function loadFile(
  services: LoadServices,
  file: {path: string; name: string},
  signal: AbortSignal,
): Promise<void> {
  const {db, log} = services;
  const startedAt = performance.now();
  const progress = progressLog(log);
  const input = {files: [file], notices: []};
  const readers = startReaders(input, signal, rows => progress(`Reading ${file.name}`, {rows}));
  try {
    const storedJobs = await db.select({id: jobs.id}).from(jobs);
    const stored = new Map(storedJobs.map(({id}) => [id, '']));
    const scan = await readers.scan({stored, rules: await rulesVersion(), awardsOnly: true});
    const found = scan.awards;
    const counts = {rows: scan.rowCount, awards: found.length};
    const changed = await saveChangedAwards(services, {readers, found, sample: false});
    for (const [flaw, rows] of Object.entries(scan.flaws)) {
      log.warn({rows}, `Rows with ${flaw}`);
    }
    const ms = Math.round(performance.now() - startedAt);
    log.info({...counts, changed, ms}, 'Loaded awards');
  } finally {
    await readers.close();
  }
}

/** It goes to disk first, so that nothing is taken from a download that turns out to be cut. */
async function loadUrl(services: ArchiveServices, url: URL, signal: AbortSignal): Promise<void> {
  const {db, log, settings} = services;
  const name = basename(url.pathname) || url.host;
  const id = hash('sha1', url.href);
  const rules = await rulesVersion();
  const [last] = await db.select().from(awardArchives).where(eq(awardArchives.id, id));
  const progress = progressLog(log);
  const sam = {...readSamSettings(settings), extractUrl: url.href};
  const read = async (path: string): Promise<void> => {
    const validators = await downloadExtract(sam, {
      path,
      name,
      known: last?.rules === rules ? last : null,
      onProgress: bytes => progress(`Fetching ${name}`, {mb: Math.round(bytes / 1e6)}),
      signal,
    });
    if (validators) {
      await loadFile(services, {path, name}, signal);
      const set = {rules, ...validators};
      await db
        .insert(awardArchives)
        .values({id, ...set})
        .onConflictDoUpdate({target: awardArchives.id, set});
    }
  };
  await withIncomingFile(settings.dataDir, read, 'incoming-awards');
}

/** Gives the reason that an archive could not be used, or null. */
async function loadArchive(
  services: ArchiveServices,
  source: string | URL,
  signal: AbortSignal,
): Promise<string | null> {
  try {
    await (source instanceof URL
      ? loadUrl(services, source, signal)
      : loadFile(services, {path: source, name: basename(source)}, signal));
    return null;
  } catch (error) {
    signal.throwIfAborted();
    if (!(error instanceof FeedError)) {
      services.log.error({err: error}, 'A load of awards failed');
      return 'The awards could not be stored. See the log.';
    }
    services.log.warn(`${error.message} The awards that are stored stay.`);
    return error.message;
  }
}

/** Keeps the awards of each `--awards` archive. Gives what went wrong, or null when another server is at it. */
export async function loadAwardArchives(
  services: ArchiveServices,
  stopping: AbortSignal,
): Promise<string[] | null> {
  const problems: string[] = [];
  const ran = await services.exclusively('load award archives', async lost => {
    for (const source of services.settings.awardSources) {
      const problem = await loadArchive(services, source, AbortSignal.any([stopping, lost]));
      problems.push(...(problem ? [problem] : []));
    }
  });
  return ran ? problems : null;
}
