import {rankSubjects} from '../src/coach/ranking/rank-subjects';
import type {Weights} from '../src/coach/ranking/ranker';
import type {Subject} from '../src/coach/subjects';
import {linesOf, subjectsNamed} from './labelled-turns';
import {verdictOf, type Verdict} from './verdicts';

type Talk = {question: string; right: Subject[]}[];

const FILE = new URL('../test/coach/questions/other-writer.txt', import.meta.url);
/** These were seen while the features were chosen, so they are never reported. */
const TALKS_SEEN = 8;

/** Conversations that are never trained on, as "ids :: question", where + follows up. Half help to choose the line. */
export function readOtherWriter(): Record<'forTheLine' | 'untouched', Talk[]> {
  const talks: Talk[] = [];
  for (const line of linesOf(FILE)) {
    const [, ids, follows, question] = /^(\S+) :: (\+?)(.+)$/.exec(line)!;
    const turn = {question: question!, right: subjectsNamed(ids!)};
    if (follows) {
      talks.at(-1)!.push(turn);
    } else {
      talks.push([turn]);
    }
  }
  const forTheLine = talks.filter((_talk, at) => at % 2 === 0 || at < TALKS_SEEN);
  return {forTheLine, untouched: talks.filter(talk => !forTheLine.includes(talk))};
}

export const isAmong = (right: Subject[], subject: Subject): boolean =>
  right.some(each => each === subject || (each.entry && each.entry === subject.entry));

/** Each turn follows the subject that the ranker gave the one before, right or wrong. */
export function judgeTalks(talks: Talk[], weights: Weights): Verdict[] {
  return talks.flatMap(talk => {
    let last: Subject | undefined;
    return talk.map(({question, right}) => {
      const ranked = rankSubjects({question, onBid: false, last}, weights);
      last = ranked[0]!.subject;
      return verdictOf(ranked, ({subject}) => isAmong(right, subject));
    });
  });
}
