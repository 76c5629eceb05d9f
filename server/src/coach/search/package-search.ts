import {conceptsOf, placesOf, type Concept} from './concepts';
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
type Scored = Span & {score: number; coverage: number};

const SYNONYM = 0.8;
const WEAK_WORD = 0.3;
const IN_HEADING = 0.85;
const NEARBY = 0.5;
const REPEAT_BONUS = 0.1;
const SAME_SENTENCE_BONUS = 0.35;
const HEADING_BONUS = 0.2;
const SIDE_BY_SIDE_BONUS = 0.5;
const SIDE_BY_SIDE_CHARS = 24;
const EXPECTED_BOOST = 1.4;
const BOILERPLATE_PENALTY = 0.6;

const ANSWERS_FROM = 0.75;
const RELATED_FROM = 0.4;
const SHORTLIST = 200;
const MAX_FOUND = 6;

const COUNT = String.raw`(?:\d|\b(?:one|two|three|four|five|six|seven|ten|twelve|thirty))\)?`;

/** What the answer to a kind of question looks like. */
const EXPECTED: [RegExp, RegExp][] = [
  [
    /\b(how (long|soon|far|early|fast|old|recent)|notice|when|deadline|due)\b/i,
    new RegExp(String.raw`${COUNT}[ -]?(\w+ )?(minute|hour|day|week|month|year)`, 'i'),
  ],
  [/\bhow often\b/i, /daily|weekly|monthly|quarterly|annual|\b(each|every|per) (day|week|month)/i],
  [/\bhow many\b/i, new RegExp(String.raw`[a-z] \(?\d*${COUNT} [a-z]{3}`)],
  [
    /\b(how (much|big|large|thick|tall|high|deep)|size|percent|percentage|rate|limit|biggest|largest|smallest|pay|wage|max|maximum|minimum)\b/i,
    /\$ ?\d|\d\)?[ -]?(%|percent|[MG]B|megabyte|page|point|inch|f[eo]*t\b|square|mil\b|ton|gauge|psi)/i,
  ],
  [/\b(hours|what time)\b/i, /\b0\d[03]0\b|\d:\d\d|\d ?[ap]\.?m/i],
  [/\b(e-?mail|contact|phone|call)\b/i, /\w@\w|\d{3}-\d{4}/],
];

/** Contents pages, lists of clauses and definitions name many things and settle none. */
const BOILERPLATE =
  /\.{8} ?\d+\b(?!\.)|(\b2?52\.2\d\d-\d+\b.*){3}|((?<!\d )\b[A-Z][A-Za-z]{2} (19|20)\d\d\b.*){2}|["”],? means\b/;

const ASKS =
  /^(?:and |but |so )?(?:wh[aeioy]|how|is|are|do|does|did|can|could|will|would|should|any)/i;

/** A rare concept counts most, and one that the package never mentions most of all. */
function locate({sentences, text}: Package, {wordings, weak}: Concept): Located {
  const rarity = (count: number): number =>
    Math.log(1 + (sentences.length + 100) / (count + 2)) * (weak ? WEAK_WORD : 1);
  const found = wordings.map(wording => placesOf(wording, text));
  const anywhere = found.reduce((sum, places) => sum + places.length, 0);
  const weight = rarity(Math.sqrt(anywhere * (found[0]!.length || 1)));
  const mentions = new Map<number, Mention>();
  for (const [index, places] of found.entries()) {
    const worth = index === 0 ? weight : SYNONYM * Math.min(weight, rarity(places.length));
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
  let score = Math.max(...positions.map(at => scoreSentence(located, at)));
  let [covered, telling] = [0, 0];
  for (const {weak, weight, mentions} of located) {
    const worthAt = (at: number | null): number => mentions.get(at ?? -1)?.worth ?? 0;
    const inside = Math.max(...positions.map(worthAt));
    const above = worthAt(pack.sentences[anchor]!.heading);
    const nearby = Math.max(...[first - 2, first - 1, last + 1].map(worthAt));
    const repeats = Math.log(positions.filter(worthAt).length || 1);
    score += Math.max(inside, IN_HEADING * above, NEARBY * nearby);
    score += HEADING_BONUS * above + REPEAT_BONUS * repeats * inside;
    telling += weak ? 0 : weight;
    covered += weak ? 0 : weight * (inside || above ? 1 : nearby ? NEARBY : 0);
  }
  return {first, last, score, coverage: covered / telling};
}

/** The sentences that name a telling concept, or stand below a heading that does. */
function anchorsOf({sentences}: Package, located: Located[]): number[] {
  const naming = new Set(located.flatMap(({weak, mentions}) => (weak ? [] : [...mentions.keys()])));
  return [...sentences.keys()].filter(
    at => naming.has(at) || naming.has(sentences[at]!.heading ?? -1),
  );
}

function rank(pack: Package, question: string): Found[] {
  const located = conceptsOf(question, pack.text).map(concept => locate(pack, concept));
  const expected = EXPECTED.filter(([asked]) => asked.test(question)).map(([, shape]) => shape);
  const shortlist = anchorsOf(pack, located)
    .map(anchor => scoreSpan(pack, located, anchor))
    .sort((a, b) => b.score - a.score)
    .slice(0, SHORTLIST)
    .map(span => {
      const passage = passageAt(pack, span);
      const isBoilerplate = BOILERPLATE.test(passage.quote) || passage.quote === passage.heading;
      const boost = expected.some(shape => shape.test(passage.quote)) ? EXPECTED_BOOST : 1;
      const share = isBoilerplate ? BOILERPLATE_PENALTY : 1;
      return {...span, passage, score: span.score * boost * share, coverage: span.coverage * share};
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
  return kept.map(({passage, coverage}) => ({
    ...passage,
    answers: coverage >= ANSWERS_FROM,
    related: coverage >= RELATED_FROM,
  }));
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
