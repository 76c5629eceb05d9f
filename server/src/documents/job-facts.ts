import type {Job} from '@bidfinder/core/api/bids';
import type {FactName} from '@bidfinder/core/api/facts';
import {FACT_NAMES, type Findings} from '../facts/findings';
import {mergeFacts} from '../facts/merge-facts';
import {withEveryFact} from '../facts/read-facts';
import type {StoredJob} from '../jobs/job-store';
import type {Attachment} from './attachments';
import {amendmentNumber, inReadingOrder, setsTheTerms} from './roles';

type ReadFile = Pick<Attachment, 'name' | 'role' | 'position' | 'facts'>;
type Statement = {facts: Findings; postedAt: string};

/**
 * When a file joined its job. SAM.gov dates no attachment, so this comes from the count in each version.
 * Of the files that were there when the links were first seen, an amendment is taken to be as new as it can be,
 * and any other to have come when the job entered its stage.
 */
export function attachedAt(
  job: Job,
  {role, position}: Pick<ReadFile, 'role' | 'position'>,
): string {
  let newestPossible = job.postedAt;
  for (const [index, {postedAt, changes}] of job.amendments.entries()) {
    const counts = changes.find(({what}) => what === 'documents');
    if (counts) {
      // With no change in the count, a file was swapped for a new one.
      const filesKept = Number(counts.from) - (counts.from === counts.to ? 1 : 0);
      if (position >= filesKept) {
        return postedAt;
      }
      newestPossible = job.amendments[index + 1]?.postedAt ?? job.firstPostedAt;
    }
  }
  const newStage = job.amendments.find(
    ({postedAt, changes}) =>
      postedAt <= newestPossible && changes.some(({what}) => what === 'stage'),
  );
  return role === 'amendment' ? newestPossible : (newStage?.postedAt ?? job.firstPostedAt);
}

/** The notice's facts, grouped by the version that first said them. Amended notices often repeat stale text. */
function noticeStatements({facts, factsPostedAt, firstPostedAt}: StoredJob): Statement[] {
  const names = FACT_NAMES;
  const saidAt = (name: FactName): string => factsPostedAt[name] ?? firstPostedAt;
  return [...new Set(names.map(saidAt))].map(postedAt => ({
    postedAt,
    facts: withEveryFact(
      Object.fromEntries(names.map(name => [name, saidAt(name) === postedAt ? facts[name] : null])),
    ),
  }));
}

/**
 * The solicitation, the notice and the amendments speak in the order of their dates, and on one date in that
 * order; the last word wins. Other files only fill gaps, since a specification is full of other dates and sums.
 */
export function jobFacts(job: StoredJob, files: ReadFile[]): Findings {
  const statementsOf = (chosen: ReadFile[]): Statement[] =>
    chosen.flatMap(file =>
      file.facts ? [{facts: withEveryFact(file.facts), postedAt: attachedAt(job, file)}] : [],
    );
  const numberOf = ({name}: ReadFile): number => amendmentNumber(name, job.solicitationNumber) ?? 0;
  const amendments = files.filter(({role}) => role === 'amendment');
  const timeline = [
    ...statementsOf(files.filter(({role}) => role === 'solicitation')),
    ...noticeStatements(job),
    ...statementsOf(amendments.sort((a, b) => numberOf(a) - numberOf(b))),
  ].sort((a, b) => Date.parse(a.postedAt) - Date.parse(b.postedAt));
  const others = inReadingOrder(files.filter(file => !setsTheTerms(file)).reverse()).reverse();
  return [...statementsOf(others), ...timeline]
    .map(({facts}) => facts)
    .reduce((earlier, later) => mergeFacts(earlier, later));
}
