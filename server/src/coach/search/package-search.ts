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

/** Where a concept stands in one sentence, and how much it counts there. */
type Mention = {worth: number; places: number[]};
type Located = {weak: boolean; weight: number; mentions: Map<number, Mention>};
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
const MAX_ANCHORS = 1500;
const SHORTLIST = 200;
const MAX_FOUND = 6;

/** A clause that asks, and needs no other to be understood. */
const ASKS =
  /^(?:and |but |so )?(?:wh\w+|how|is|are|do|does|did|can|could|will|would|should|any)\b(?!.*\b(?:it|its|that|them|those|one)\b)/i;

/** A rare concept counts most, and one that the package never mentions most of all. */
function locate({sentences, text}: Package, {wordings, weak}: Concept): Located {
  const rarity = (count: number): number =>
    Math.log(1 + (sentences.length + 100) / (count + 2)) * (weak ? WEAK_WORD : 1);
  const found = wordings.map(({words}) => placesOf(words, text));
  const anywhere = found.reduce((sum, places) => sum + places.length, 0);
  const weight = rarity(Math.sqrt(anywhere * (found[0]!.length || 1)));
  const mentions = new Map<number, Mention>();
  for (const [index, places] of found.entries()) {
    const worth = wordings[index]!.closeness * Math.min(weight, rarity(places.length));
    let at = 0;
    for (const place of places) {
      while (sentences[at]!.end < place) {
        at += 1;
      }
      const before = mentions.get(at) ?? {worth, places: []};
      mentions.set(at, {worth: Math.max(worth, before.worth), places: [...before.places, place]});
    }
  }
  return {weak, weight, mentions};
}

/** What one sentence holds, with more for concepts that stand side by side as they do in the question. */
function scoreSentence(located: Located[], at: number): number {
  let [held, paired] = [0, 0];
  let previous: Mention | undefined;
  for (const {mentions} of located) {
    const mention = mentions.get(at);
    const isNear = (place: number): boolean =>
      mention!.places.some(
        other => other !== place && Math.abs(other - place) <= SIDE_BY_SIDE_CHARS,
      );
    held += mention?.worth ?? 0;
    paired +=
      mention && previous?.places.some(isNear) ? Math.sqrt(mention.worth * previous.worth) : 0;
    previous = mention;
  }
  return SAME_SENTENCE_BONUS * held + SIDE_BY_SIDE_BONUS * paired;
}

function scoreSpan(pack: Package, located: Located[], anchor: number): Scored {
  const {first, last} = spanFrom(pack, anchor);
  const positions = Array.from({length: last - first + 1}, (_none, index) => first + index);
  const scores = positions.map(at => scoreSentence(located, at));
  let score = Math.max(...scores);
  const key = first + scores.indexOf(score);
  const presence: number[] = [];
  for (const {mentions} of located) {
    const worthAt = (at: number): number => mentions.get(at)?.worth ?? 0;
    const inside = Math.max(...positions.map(worthAt));
    const above = Math.max(0, ...pack.sentences[anchor]!.headings.map(worthAt));
    const nearby = Math.max(...[first - 2, first - 1, last + 1].map(worthAt));
    const repeats = Math.log(positions.filter(worthAt).length || 1);
    score += Math.max(inside, IN_HEADING * above, NEARBY * nearby);
    score += HEADING_BONUS * above + REPEAT_BONUS * repeats * inside;
    presence.push(inside || above ? 1 : nearby && NEARBY);
  }
  return {first, last, key, score, presence};
}

/** The sentences that name one of the weightiest concepts, or stand below a heading that does. */
function anchorsOf({sentences}: Package, located: Located[]): number[] {
  const telling = located.filter(({weak}) => !weak);
  const naming = new Set(
    (telling.length > 0 ? telling : [...located])
      .sort((a, b) => b.weight - a.weight)
      .flatMap(({mentions}) => [...mentions.keys()])
      .slice(0, MAX_ANCHORS),
  );
  return [...sentences.keys()].filter(
    at => naming.has(at) || sentences[at]!.headings.some(heading => naming.has(heading)),
  );
}

function shareOf(weights: number[], {presence}: Scored): number {
  const held = weights.reduce((sum, weight, index) => sum + weight * presence[index]!, 0);
  return held && held / weights.reduce((sum, weight) => sum + weight);
}

function rank(pack: Package, question: string): Found[] {
  const located = conceptsOf(question, pack.text).map(concept => locate(pack, concept));
  const judgeForm = judgeFormFor(question);
  const shortlist = anchorsOf(pack, located)
    .map(anchor => scoreSpan(pack, located, anchor))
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
  const loose = located.map(({weight, mentions}) => weight * (mentions.size > 0 ? 1 : UNMENTIONED));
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
