import {toPackage, type Package} from '../src/coach/passages/package-index';
import {contestOfPassages, searchPackage} from '../src/coach/passages/package-search';
import type {Place} from '../src/coach/passages/passage-measures';
import {quoteOf} from '../src/coach/passages/sentences';
import type {Fitted} from '../src/coach/ranking/weights-file';
import {fitWeights, type Example} from './fit-weights';
import {
  holdsAny,
  readLabelledPackages,
  type LabelledPackage,
  type PackageQuestion,
} from './labelled-packages';
import {numberOf} from './random';
import {chooseLine, report, verdictOf} from './verdicts';

const SCHEDULE = {passes: 15, rate: 0, measureRate: 0.15, dropout: 0, decay: 0.003, least: 0};

const LEAST_NOT_MISLED = 0.97;
const SENTENCES_IN_A_NOTICE = 24;

/** When no passage on the shortlist answers, saying nothing is right. */
function exampleOf(pack: Package, {question, words}: PackageQuestion): Example & {places: Place[]} {
  const contest = contestOfPassages(pack, question);
  const right = contest.places.flatMap((place, at) =>
    holdsAny(quoteOf(pack.sentences, place), words) ? at : [],
  );
  return {...contest, right: right.length > 0 ? right : [contest.places.length]};
}

/** Many bids have only a short notice, so a few sentences of a package stand in for one. */
function noticeAround({sentences}: Package, at: number): Package {
  const first = Math.max(0, at - SENTENCES_IN_A_NOTICE / 2);
  const text = sentences
    .slice(first, first + SENTENCES_IN_A_NOTICE)
    .map(({words, opens}) => (opens ? `\n\n${words}` : words))
    .join(' ');
  return toPackage([{source: sentences[at]!.source, text}]);
}

/** Each question on its package, on the notice around its answer or its nearest miss, and on a notice about something else. */
const examplesOf = ({pack, questions}: LabelledPackage): Example[] =>
  questions.flatMap(asked => {
    const whole = exampleOf(pack, asked);
    const nearest = whole.places[whole.right[0]!] ?? whole.places[0];
    const others = [nearest?.key ?? 0, numberOf(asked.question) % pack.sentences.length];
    return [whole, ...others.map(at => exampleOf(noticeAround(pack, at), asked))];
  });

/** Chooses the line by leaving out each package in turn, and then fits to all of them. */
export async function fitPassages(): Promise<Fitted> {
  const packages = await readLabelledPackages();
  const examples = packages.map(examplesOf);
  const verdicts = packages.flatMap(({pack, questions}, at) => {
    const trial = fitWeights(examples.toSpliced(at, 1).flat(), SCHEDULE);
    return questions.map(({question, words}) =>
      verdictOf(
        searchPackage(pack, question, trial),
        ({quote}) => holdsAny(quote, words),
        words.length > 0,
      ),
    );
  });
  const sureFrom = chooseLine(verdicts, LEAST_NOT_MISLED);

  console.log(
    `Passages, from ${verdicts.length} questions on ${packages.length} packages. The line is ${sureFrom}.`,
  );
  report('Each package left out in turn', verdicts, sureFrom);
  return {...fitWeights(examples.flat(), SCHEDULE), sureFrom};
}
