import {judgeFormFor} from './answer-shapes';
import {conceptsOf, type Concept} from './concepts';
import {placesOf} from './document-vocabulary';
import {passageAt, spanFrom, type Package, type Passage, type Span} from './passages';

export type Found = Passage & {
  /** It holds all that the question is about, so it can be offered as the answer. */
  answers: boolean;
  /** It holds enough of that to be worth a look. */
  related: boolean;
};

/** For each sentence, what a concept is `worth` there and how `surely` it is meant; and its `places` in those that name it. */
type Located = {
  weak: boolean;
  weight: number;
  worth: Float32Array;
  surely: Float32Array;
  places: Map<number, number[]>;
};
type Scored = Span & {
  /** The position of the sentence that holds most of the question. */
  key: number;
  score: number;
  /** For each concept, from 0 to 1. */
  presence: number[];
};

const WEAK_WORD = 0.3;
const IN_HEADING = 0.85;
const NEARBY = 0.5;
const REPEAT_BONUS = 0.1;
const SAME_SENTENCE_BONUS = 0.35;
const HEADING_BONUS = 0.2;
const SIDE_BY_SIDE_BONUS = 0.4;
const SIDE_BY_SIDE_CHARS = 40;

const ANSWERS_FROM = 0.75;
const RELATED_FROM = 0.35;
const EVERYDAY_RELATED_FROM = 0.6;
/** A word that the package lacks may only be the contractor's own name for something. */
const UNMENTIONED = 0.5;
const MAX_ANCHORS = 600;
const SHORTLIST = 200;
const MAX_FOUND = 6;

/** A clause that asks, and needs no other to be understood. */
const ASKS =
  /^(?:and |but |so )?(?:wh\w+|how|is|are|do|does|did|can|could|will|would|should|any)\b(?!.*\b(?:it|its|that|them|those|one)\b)/i;

const highest = (values: Float32Array, positions: number[]): number =>
  positions.reduce((best, at) => Math.max(best, values[at]!), 0);

/** A rare concept counts most, and one that the package never mentions most of all. */
function locate(pack: Package, {wordings, weak}: Concept): Located {
  const {sentences} = pack;
  const rarity = (count: number): number =>
    Math.log(1 + (sentences.length + 100) / (count + 2)) * (weak ? WEAK_WORD : 1);
  const found = wordings.map(({words}) => placesOf(words, pack));
  const anywhere = found.reduce((sum, {length}) => sum + length, 0);
  const weight = rarity(Math.sqrt(anywhere * (found[0]!.length || 1)));
  const worth = new Float32Array(sentences.length);
  const surely = new Float32Array(sentences.length);
  const places = new Map<number, number[]>();
  for (const [index, hits] of found.entries()) {
    const {closeness} = wordings[index]!;
    const value = closeness * Math.min(weight, rarity(hits.length));
    let at = 0;
    for (const place of hits) {
      while (sentences[at]!.end < place) {
        at += 1;
      }
      worth[at] = Math.max(worth[at]!, value);
      surely[at] = Math.max(surely[at]!, closeness < ANSWERS_FROM ? closeness : 1);
      places.set(at, [...(places.get(at) ?? []), place]);
    }
  }
  return {weak, weight, worth, surely, places};
}

/** What each sentence holds, with more for concepts that stand side by side as they do in the question. */
function scoreSentences({sentences}: Package, located: Located[]): Float32Array {
  const scores = new Float32Array(sentences.length);
  for (const [index, {worth, places}] of located.entries()) {
    const previous = located[index - 1];
    for (const [at, own] of places) {
      const isPaired = previous?.places
        .get(at)
        ?.some(other =>
          own.some(place => place !== other && Math.abs(place - other) <= SIDE_BY_SIDE_CHARS),
        );
      const paired = isPaired ? Math.sqrt(worth[at]! * previous!.worth[at]!) : 0;
      scores[at]! += SAME_SENTENCE_BONUS * worth[at]! + SIDE_BY_SIDE_BONUS * paired;
    }
  }
  return scores;
}

function scoreSpan(
  pack: Package,
  located: Located[],
  scores: Float32Array,
  anchor: number,
): Scored {
  const {first, last} = spanFrom(pack, anchor);
  const positions = Array.from({length: last - first + 1}, (_none, index) => first + index);
  const {headings} = pack.sentences[anchor]!;
  const around = [first - 2, first - 1, last + 1].filter(at => at in scores);
  const key = positions.reduce((best, at) => (scores[at]! > scores[best]! ? at : best));
  let score = scores[key]!;
  const presence = located.map(({worth, surely}) => {
    const inside = highest(worth, positions);
    const above = highest(worth, headings);
    const nearby = highest(worth, around);
    const repeats = inside && Math.log(positions.filter(at => worth[at]).length);
    score += Math.max(inside, IN_HEADING * above, NEARBY * nearby);
    score += HEADING_BONUS * above + REPEAT_BONUS * repeats * inside;
    return Math.max(highest(surely, [...positions, ...headings]), NEARBY * highest(surely, around));
  });
  return {first, last, key, score, presence};
}

/** The best of the sentences that name a telling concept, or stand below a heading that does. */
function anchorsOf({sentences}: Package, located: Located[], scores: Float32Array): number[] {
  const telling = located.filter(({weak}) => !weak);
  const naming = new Set(
    (telling.length > 0 ? telling : located).flatMap(({places}) => [...places.keys()]),
  );
  return [...sentences.keys()]
    .filter(at => naming.has(at) || sentences[at]!.headings.some(heading => naming.has(heading)))
    .sort((a, b) => scores[b]! - scores[a]!)
    .slice(0, MAX_ANCHORS);
}

function shareOf(weights: number[], {presence}: Scored): number {
  const held = weights.reduce((sum, weight, index) => sum + weight * presence[index]!, 0);
  return held && held / weights.reduce((sum, weight) => sum + weight);
}

function rank(pack: Package, question: string): Found[] {
  const located = conceptsOf(question, pack).map(concept => locate(pack, concept));
  const judgeForm = judgeFormFor(question);
  const scores = scoreSentences(pack, located);
  const shortlist = anchorsOf(pack, located, scores)
    .map(anchor => scoreSpan(pack, located, scores, anchor))
    .sort((a, b) => b.score - a.score)
    .slice(0, SHORTLIST)
    .map(span => ({...span, passage: passageAt(pack, span)}))
    .filter(({passage}) => passage.quote !== passage.heading)
    .map(span => {
      const {boost, trust} = judgeForm(span.passage.quote, pack.sentences[span.key]!.words);
      return {...span, score: span.score * boost, trust};
    })
    .sort((a, b) => b.score - a.score);

  const kept: typeof shortlist = [];
  for (const span of shortlist) {
    const repeats = ({first, last, passage}: (typeof kept)[number]): boolean =>
      (first <= span.last && span.first <= last) || passage.quote === span.passage.quote;
    if (kept.length < MAX_FOUND && !kept.some(repeats)) {
      kept.push(span);
    }
  }
  const telling = located.map(({weak, weight}) => (weak ? 0 : weight));
  const loose = located.map(({weight, places}) => weight * (places.size > 0 ? 1 : UNMENTIONED));
  const relatedFrom = telling.some(Boolean) ? RELATED_FROM : EVERYDAY_RELATED_FROM;
  return kept.map(span => {
    const answers = shareOf(telling, span) * span.trust >= ANSWERS_FROM;
    return {...span.passage, answers, related: answers || shareOf(loose, span) >= relatedFrom};
  });
}

/** The passages that bear on a question, best first. When the whole finds no answer, the story before it is left out. */
export function searchPackage(pack: Package, question: string): Found[] {
  const found = rank(pack, question);
  const clauses = question.split(/[,.;?!] +|\n+| - /);
  const asked =
    clauses.length > 1 && !found[0]?.answers && clauses.find(clause => ASKS.test(clause));
  const narrower = asked ? rank(pack, asked) : [];
  return narrower[0]?.answers ? narrower : found;
}
