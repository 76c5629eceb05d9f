import type {Quoted} from '@bidfinder/core/documents/fact-words';
import {chancesOf, type Contest, type Weights} from '../ranking/ranker';
import {lacksEssentialShape, shapesWanted} from './answer-shapes';
import {conceptsOf} from './concepts';
import {locate, shortlist} from './locate';
import type {Package} from './package-index';
import {IS_A_LIST_OF_TITLES, measurePassage, measureSilence, type Place} from './passage-measures';
import {quoteOf, spanAround} from './sentences';

/** A few sentences of a document, with the chance that they answer. `gist` is the one that says most. */
export type Found = Quoted & {heading: string; gist: string; chance: number; place: Place};

const MOST_MEASURED = 100;
const LEAST_WORDS_RESTATED = 4;
const SHARE_RESTATED = 0.75;

/** The last candidate is that nothing answers. `isUnnamed` when the package never names the very thing asked for. */
export function contestOfPassages(
  pack: Package,
  question: string,
): Contest & {places: Place[]; isUnnamed: boolean} {
  const located = conceptsOf(question, pack).map(concept => locate(pack, concept));
  const search = {pack, located, shapes: shapesWanted(question)};
  const places = shortlist(pack, located, MOST_MEASURED)
    .map(key => ({key, ...spanAround(pack.sentences, key)}))
    .filter(place => {
      const quote = quoteOf(pack.sentences, place);
      return !IS_A_LIST_OF_TITLES.test(quote) && !lacksEssentialShape(question, quote);
    });
  const measured = [...places.map(place => measurePassage(search, place)), measureSilence(search)];
  const isUnnamed =
    search.shapes.length === 0 &&
    located.some(({isWanted, weak, mentions}) => isWanted && !weak && mentions.size === 0);
  return {
    places,
    isUnnamed,
    features: new Map(),
    candidates: measured.map(measures => ({tags: [], measures})),
  };
}

function toFound({sentences}: Package, place: Place, chance: number): Found {
  const {source, headings, words} = sentences[place.key]!;
  const isOnlyATitle = headings.at(-1) === place.key && place.last > place.key;
  return {
    source,
    quote: quoteOf(sentences, place),
    heading: sentences[headings.at(-1) ?? -1]?.words ?? '',
    gist: isOnlyATitle ? `${words} ${sentences[place.key + 1]!.words}` : words,
    chance,
    place,
  };
}

const wordsBesideFigures = ({gist}: Found): Set<string> =>
  new Set(gist.toLowerCase().match(/[a-z]{3,}/g));

/** Whether most words of the shorter of two sentences are in the other, as when an amendment changes a figure. */
function restates(a: Found, b: Found): boolean {
  const [fewer, more] = [a, b].map(wordsBesideFigures).sort((x, y) => x.size - y.size);
  const shared = [...fewer!].filter(word => more!.has(word)).length;
  return shared >= LEAST_WORDS_RESTATED && shared >= SHARE_RESTATED * fewer!.size;
}

/** The passages that bear on a question, best first. One takes the chances of those that it holds, repeats or amends. */
export function searchPackage(pack: Package, question: string, weights: Weights): Found[] {
  const contest = contestOfPassages(pack, question);
  const chances = chancesOf(weights, contest);
  // Every line is above a half, so the mechanical room never answers for asbestos in it.
  const share = contest.isUnnamed ? 1 / 2 : 1;
  const ranked = contest.places
    .map((place, at) => toFound(pack, place, share * chances[at]!))
    .sort((a, b) => b.chance - a.chance);
  const newness = ({source}: Found): number => pack.amendments.indexOf(source.documentId);
  const amending = ranked
    .filter(found => newness(found) >= 0)
    .sort((a, b) => newness(b) - newness(a));
  const kept: Found[] = [];
  for (const found of ranked) {
    const current =
      amending.find(other => newness(other) > newness(found) && restates(other, found)) ?? found;
    const {key} = current.place;
    const holder = kept.find(
      ({place, gist}) => (place.first <= key && key <= place.last) || gist === current.gist,
    );
    if (holder) {
      holder.chance += found.chance;
    } else {
      kept.push({...current, chance: found.chance});
    }
  }
  return kept.sort((a, b) => b.chance - a.chance);
}
