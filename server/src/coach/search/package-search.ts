import {stemmer} from 'stemmer';
import {lazily, readData} from '../data-files';
import {correctSpelling} from './guide-search';
import type {Passage} from './passages';
import {MONEY, readPhrases, stemsOf, wordsOf} from './words';

/** A job's passages, and their text in lower case as one string, which is scanned faster than an index is built. */
export type Package = {passages: Passage[]; text: string; starts: number[]};

export type Found = Passage & {
  score: number;
  /** It holds enough of the question's telling words to be offered as the answer. */
  answers: boolean;
};

/** One thing that a question names: its own wording first, then others for it. */
type Concept = {wordings: string[]; weak: boolean};

const SYNONYM = 0.8;
const WEAK_WORD = 0.25;
const ANSWERS_FROM = 0.62;
const MAX_CONCEPTS = 16;
const MAX_FOUND = 6;

/** What the answer to a kind of question looks like. */
const EXPECTED: [RegExp, RegExp][] = [
  [
    /\b(how (long|many|soon|far|early|often)|notice|when)\b/i,
    /\d\)? ?(\w+ )?(day|week|month|year|hour|page)|daily|weekly/i,
  ],
  [
    /\b(how (much|many|big)|what (size|percent)|rate|limit)\b/i,
    /\$ ?\d|\d ?(%|percent|[MG]B|pages|point)/i,
  ],
  [/\b(hours|what time)\b/i, /\b0\d[03]0\b|\d:\d\d|\d ?[ap]\.?m/i],
];
/** Contents pages, lists of clauses and definitions name many things and settle none. */
const BOILERPLATE = /\.{8} ?\d+\b|(\b2?52\.2\d\d-\d+\b.*){2}|["”] means\b/;

const vocabulary = lazily(() => {
  const {weak, same} = readData<{weak: string; same: string[]}>('coach/document-words.yaml');
  const synonyms = new Map<string, string[]>();
  for (const line of same) {
    const group = line.split(', ').map(phrase => stemsOf(phrase).join(' '));
    group.forEach(phrase => synonyms.set(phrase, [...(synonyms.get(phrase) ?? []), ...group]));
  }
  return {weak: new Set(stemsOf(weak)), synonyms};
});

export function toPackage(passages: Passage[]): Package {
  const lines = passages.map(({heading, quote}) => `${heading} | ${quote}\n`.toLowerCase());
  let end = 0;
  return {
    passages,
    text: lines.join(''),
    starts: lines.map(line => (end += line.length) - line.length),
  };
}

/** The passages that hold these stems in a row, by position. */
function passagesWith({text, starts}: Package, wording: string): Set<number> {
  const stems = wording.split(' ');
  // A stem's last letter may not be the word's: "warranti" comes from "warranty".
  const words = stems.map(
    stem => `(${stem.length > 3 ? stem.replace(/(?<=b)l$|[ie]$/, '') : stem}[a-z]*)`,
  );
  const holding = new Set<number>();
  const verdicts = new Map<string, boolean>();
  let at = 0;
  for (const match of text.matchAll(new RegExp(String.raw`\b${words.join('[ &/-]{1,3}')}`, 'g'))) {
    if (!verdicts.has(match[0])) {
      verdicts.set(
        match[0],
        stems.every((stem, index) => stemmer(match[index + 1]!) === stem),
      );
    }
    while ((starts[at + 1] ?? Infinity) <= match.index) {
      at += 1;
    }
    if (verdicts.get(match[0])) {
      holding.add(at);
    }
  }
  return holding;
}

function conceptsOf(question: string, {text}: Package): Concept[] {
  const {weak, synonyms} = vocabulary();
  const words = wordsOf(question)
    .filter(word => word !== MONEY)
    .map(word =>
      correctSpelling(word) === word || synonyms.has(stemmer(word)) || text.includes(word)
        ? word
        : correctSpelling(word),
    );
  const phrases = new Map(
    readPhrases(words, synonyms).map(({stems, known}) => [stems, known ?? []]),
  );
  return [...phrases]
    .slice(0, MAX_CONCEPTS)
    .map(([stems, known]) => ({wordings: [...new Set([stems, ...known])], weak: weak.has(stems)}));
}

/** How much a concept counts in each passage that holds it. One that no passage holds is the most telling of all. */
function locate(
  pack: Package,
  {wordings, weak}: Concept,
): {weight: number; hits: Map<number, number>} {
  const rarity = (count: number): number =>
    Math.log(1 + (pack.passages.length + 20) / (count + 1)) * (weak ? WEAK_WORD : 1);
  const places = wordings.map(wording => passagesWith(pack, wording));
  const anywhere = new Set(places.flatMap(holding => [...holding])).size;
  const weight = rarity(Math.sqrt(anywhere * (places[0]!.size || anywhere)));
  const hits = new Map<number, number>();
  places.forEach((holding, index) => {
    const worth = index === 0 ? weight : SYNONYM * Math.min(weight, rarity(holding.size));
    holding.forEach(at => hits.set(at, Math.max(worth, hits.get(at) ?? 0)));
  });
  return {weight, hits};
}

/** The passages that bear on a question, best first. */
export function searchPackage(pack: Package, question: string): Found[] {
  const concepts = conceptsOf(question, pack);
  const located = concepts.map(concept => locate(pack, concept));
  const total = located.reduce((sum, {weight}) => sum + weight, 0);
  const tallies = new Map<number, {score: number; covered: number}>();
  for (const {weight, hits} of located) {
    for (const [at, worth] of hits) {
      const {score = 0, covered = 0} = tallies.get(at) ?? {};
      tallies.set(at, {score: score + worth / total, covered: covered + weight / total});
    }
  }
  const expected = EXPECTED.filter(([asked]) => asked.test(question)).map(([, shape]) => shape);
  const isTelling = concepts.some(({weak}) => !weak);
  const best = [...tallies].sort((a, b) => b[1].score - a[1].score).slice(0, 60);
  const ownStems = concepts.filter(({weak}) => !weak).flatMap(({wordings}) => wordings);
  const found = best.map(([at, {score, covered}]): Found => {
    const passage = pack.passages[at]!;
    const heading = ` ${stemsOf(passage.heading).join(' ')} `;
    const boost =
      (expected.some(shape => shape.test(passage.quote)) ? 1.2 : 1) *
      (ownStems.some(stems => heading.includes(` ${stems} `)) ? 1.1 : 1) *
      (BOILERPLATE.test(passage.quote) ? 0.7 : 1);
    return {...passage, score: score * boost, answers: isTelling && covered >= ANSWERS_FROM};
  });
  return found
    .sort((a, b) => Number(b.answers) - Number(a.answers) || b.score - a.score)
    .filter((passage, index, all) => all.findIndex(({quote}) => quote === passage.quote) === index)
    .slice(0, MAX_FOUND);
}
