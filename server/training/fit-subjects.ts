import {contestOfSubjects, rankSubjects, subjectsFor} from '../src/coach/ranking/rank-subjects';
import type {Weights} from '../src/coach/ranking/ranker';
import type {Fitted} from '../src/coach/ranking/weights-file';
import {needsBid, PASSAGE} from '../src/coach/subjects';
import {fitWeights, type Example} from './fit-weights';
import {readPackageQuestions} from './labelled-packages';
import {readLabelledTurns, type Labelled} from './labelled-turns';
import {isAmong, judgeTalks, readOtherWriter} from './other-writer';
import {numberOf} from './random';
import {aboutDocuments, lessonsOf, lessonsOfCues, lessonsOfGuide} from './vary-turns';
import {chooseLine, report, verdictOf, type Verdict} from './verdicts';

const SCHEDULE = {passes: 4, rate: 0.7, measureRate: 0.1, dropout: 0.15, decay: 0.0001, least: 0.4};
const ONE_IN = 8;
/** The training questions are written to share few words with each other, so those held out are harder than new ones. */
const LEAST_NOT_MISLED = {heldOut: 0.91, otherWriter: 0.97, onBid: 0.95};

function* examplesOf(labelled: Labelled[]): Generator<Example> {
  for (const lesson of [...labelled.flatMap(lessonsOf), ...lessonsOfCues(), ...lessonsOfGuide()]) {
    const subjects = subjectsFor(lesson.onBid);
    const right = [...new Set(lesson.right)]
      .map(subject => subjects.indexOf(subject))
      .filter(at => at >= 0);
    yield {...contestOfSubjects(lesson), right};
  }
}

const fit = (labelled: Labelled[]): Weights => fitWeights(examplesOf(labelled), SCHEDULE);

/** Chooses the line with some questions held out, and then fits to all of them. */
export function fitSubjects(): Fitted {
  const ofPackages = readPackageQuestions().flatMap(({questions}) =>
    questions.flatMap(({question, isOfAFact}) => (isOfAFact ? [] : aboutDocuments(question))),
  );
  const labelled = [...readLabelledTurns(), ...ofPackages];
  const isHeldOut = ({question}: Labelled): boolean => numberOf(question) % ONE_IN === 0;
  const trial = fit(labelled.filter(each => !isHeldOut(each)));
  const judge = (onBid: boolean): Verdict[] =>
    labelled
      .filter(each => isHeldOut(each) && each.right.some(needsBid) === onBid)
      .map(each => {
        const ranked = rankSubjects(lessonsOf(each)[0]!, trial);
        const verdict = verdictOf(ranked, ({subject}) => isAmong(each.right, subject));
        // What is left to the documents is judged by the passages' line.
        return ranked[0]!.subject.id === PASSAGE ? {...verdict, chance: 0} : verdict;
      });
  const heldOut = judge(false);
  const weights = fit(labelled);
  const {forTheLine, untouched} = readOtherWriter();
  const ofOtherWriter = judgeTalks(forTheLine, weights);
  const sureFrom = Math.max(
    chooseLine(heldOut, LEAST_NOT_MISLED.heldOut),
    chooseLine(ofOtherWriter, LEAST_NOT_MISLED.otherWriter),
  );

  const sureOnBidFrom = Math.max(sureFrom, chooseLine(judge(true), LEAST_NOT_MISLED.onBid));

  console.log(
    `Subjects, from ${labelled.length} questions. The line is ${sureFrom}, and ${sureOnBidFrom} on a bid.`,
  );
  report('Held out, same writer', heldOut, sureFrom);
  report('Another writer, used for the line', ofOtherWriter, sureFrom);
  report('Another writer, untouched', judgeTalks(untouched, weights), sureFrom);
  return {...weights, sureFrom, sureOnBidFrom};
}
