import type {CoachSource} from '@bidfinder/core/api/coach';
import type {Reply} from '../evidence';

const LIST = String.raw`\d{1,3}(?: ?(?:[,;&–-]|,? ?and) ?S?\d{1,3}){0,20}`;

/** "[S1]" as asked for, and what models write in its place: "[1, 2]", "(S1)", "[Source: S1-S3]". */
const CITATION = new RegExp(
  String.raw` ?(?:[\[【]\^?(?:sources?:? ?)?S?${LIST}[\]】]|\((?:sources?:? ?S?|S)${LIST}\))(?:,(?= ?[\[【]))?`,
  'gi',
);

export const citationLabel = (index: number): string => `[S${index + 1}]`;

/** Takes the citations out of an answer. Those that name a `supplied` source become its sources, in order of use. */
export function takeCitations(answer: string, supplied: CoachSource[]): Reply {
  const cited = (answer.match(CITATION) ?? [])
    .flatMap(citation => [...citation.matchAll(/(\d+)(?: ?[–-] ?S?(\d+))?/gi)])
    .flatMap(([, first, last = first]) =>
      supplied.filter((_source, index) => index + 1 >= Number(first) && index < Number(last)),
    );
  return {text: answer.replace(CITATION, '').trim(), sources: [...new Set(cited)]};
}
