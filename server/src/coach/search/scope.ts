import type {Found} from './package-search';
import {passageAt, spanFrom, type Package} from './passages';
import {wordsOf} from './words';

const INTRODUCES_WORK =
  /\b(?:(?:work|project|scope|requirement|contract|effort|services?|tasks?)\b.{0,50}\b(?:consists?|includes?|involves|entails|is (?:to|for)|encompass)|project will|contractor (?:shall|will|must|is to|to) (?:furnish|provide|perform|supply|remove|replace|install|repair)|all (?:\w+,? ){0,3}labor|\b(?:needs|requires) |purpose of this (?:project|contract|work)|(?:requirement|seeking \w+(?: \w+)?) (?:for|to)|(?:scope|description)(?: of work)?:)/;
const WORK =
  /\b(?:replac|install|remov|repair|demoli|renovat|construct(?!ion)|upgrad|paint|restor|rehab|excavat|pav(?:e|ing)|modern|convert|resurfac|maintain|inspect|clean|dredg)/g;
const PROCEDURE =
  /synopsis|solicitation|\bfar\b|naics|set.aside|offeror|\boffers?\b|proposal|submit|\bquot(?:e|ation)|sam\.gov|sources sought|market research|magnitude|small business|amendment|site visit|contracting officer|period of performance|calendar days|\bbonds?\b|experience|capabilit|\.{8}|no (?:additional )?(?:cost|expense)/g;

/** The work is described early, and the notice and the statement of work are read first. */
const SENTENCES_READ = 5000;
const DESCRIBES_FROM = 2.5;
const WORTH_A_LOOK_FROM = 1.5;
const FIRST_BONUS = 1;
const MOST_COUNTED = 3;
const MAX_FOUND = 3;

const countOf = (text: string, pattern: RegExp): number =>
  Math.min(MOST_COUNTED, new Set(text.match(pattern)).size);

function scoreOf(sentence: string, titleWords: string[]): number {
  const text = sentence.toLowerCase();
  const named = Math.min(MOST_COUNTED, titleWords.filter(word => text.includes(word)).length);
  const onlyRepeatsTitle = text.length < titleWords.join(' ').length + 45;
  return (
    (INTRODUCES_WORK.test(text) ? 2 : 0) +
    (0.8 * named + 0.7 * countOf(text, WORK)) * (onlyRepeatsTitle ? 0.4 : 1) -
    countOf(text, PROCEDURE)
  );
}

/** The passages that say what the work is, best first: they name the title's things and what is done to them. */
export function findScope(pack: Package, title: string): Found[] {
  const titleWords = [...new Set(wordsOf(title))]
    .filter(word => /^[a-z]{4}/.test(word))
    .map(word => word.slice(0, 6));
  const scored = pack.sentences
    .slice(0, SENTENCES_READ)
    .map(({words}, at) => ({at, score: scoreOf(words, titleWords)}))
    .filter(({score}) => score >= WORTH_A_LOOK_FROM);
  const opening = scored.find(({score}) => score >= DESCRIBES_FROM);
  const rankOf = (sentence: (typeof scored)[number]): number =>
    sentence.score + (sentence === opening ? FIRST_BONUS : 0);
  const best = scored
    .sort((a, b) => rankOf(b) - rankOf(a))
    .slice(0, MAX_FOUND)
    .map(({at}) => {
      const following = pack.sentences.slice(at + 1, spanFrom(pack, at).last + 1);
      const stop = following.findIndex(({words}) => countOf(words.toLowerCase(), PROCEDURE) > 0);
      return {first: at, last: at + (stop < 0 ? following.length : stop)};
    });
  return best
    .filter((span, rank) =>
      best.slice(0, rank).every(({first, last}) => span.last < first || span.first > last),
    )
    .map(span => ({...passageAt(pack, span), answers: !!opening, related: true}));
}
