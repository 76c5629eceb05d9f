import {parentPort} from 'node:worker_threads';
import {createBirpc} from 'birpc';
import type {TextPage} from '../../facts/prose';
import {questionsIn, refersBack} from '../ranking/clauses';
import {toShow} from '../ranking/shown';
import {readFitted} from '../ranking/weights-file';
import {excerptsOf, type Excerpt} from './excerpts';
import {toPackage, type Package} from './package-index';
import {searchPackage, type Found} from './package-search';

/** `questions` are a message and then its parts. `before` is the question that it may follow up. */
export type SearchOrder = {questions: string[]; before?: string; excerptRoom: number};

/** `found` has a list for each question. */
export type SearchResult = {found: Found[][]; excerpts: Excerpt[]};

const WARM_UP = [
  'how long do we have to submit the work schedule',
  'when do I need aproval of materials',
];
const MOST_SENT = 6;
const FEWEST_WORDS_ALONE = 4;

const weights = readFitted('passages');
const packages = new Map<string, Package>();

/** Tries the question whole, without its story, and after the one before, and keeps the surest. */
function searchEachWay(pack: Package, question: string, before?: string): Found[] {
  const bare = questionsIn(question).filter(part => !refersBack(part));
  const leans = before && (refersBack(question) || question.split(' ').length < FEWEST_WORDS_ALONE);
  const ways = new Set([
    question,
    ...(bare.length === 1 ? bare : []),
    ...(leans ? [`${before} ${question}`] : []),
  ]);
  return [...ways]
    .map(way => searchPackage(pack, way, weights))
    .reduce((best, found) => (toShow(found).chance > toShow(best).chance ? found : best));
}

const shelf = {
  add(key: string, pages: TextPage[], amendments: string[]): void {
    const pack = toPackage(pages, amendments);
    packages.set(key, pack);
    // A first search runs several times slower than later ones, and no question is waiting for these.
    if (packages.size === 1) {
      WARM_UP.forEach(question => searchEachWay(pack, question));
    }
  },
  drop(key: string): void {
    packages.delete(key);
  },
  search(key: string, {questions, before, excerptRoom}: SearchOrder): SearchResult | null {
    const pack = packages.get(key);
    if (!pack) {
      return null;
    }
    const found = questions.map(question => searchEachWay(pack, question, before));
    return {
      found: found.map(list => list.slice(0, MOST_SENT)),
      excerpts: excerptsOf(pack, found[0] ?? [], excerptRoom),
    };
  },
};

export type Shelf = typeof shelf;

createBirpc(shelf, {
  post: message => parentPort!.postMessage(message),
  on: listener => parentPort!.on('message', listener),
});
