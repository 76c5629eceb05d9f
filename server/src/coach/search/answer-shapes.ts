/** What the answer to a kind of question looks like. Without an `essential` shape, a passage cannot be the answer. */
type Shape = {asked: RegExp; looks: RegExp; essential?: boolean};

/** How a passage's form bears on a question: `boost` scales its rank, and `trust` how far it counts as the answer. */
type Form = {boost: number; trust: number};

const NUMBER = String.raw`(?:\d|\b(?:one|two|three|four|five|six|seven|eight|ten|twelve|thirty|half))`;
const counted = (units: string): string => String.raw`${NUMBER}\)?[ -]?(?:[a-z]+ )?(?:${units})`;
const either = (...patterns: string[]): RegExp => new RegExp(patterns.join('|'), 'i');

const DURATION = counted('minute|hour|day|week|month|year');
const LENGTH = counted(String.raw`inch|in\.|f[eo]*t\b|["”']|mils?\b|mm\b|ga(?:uge)?\b|lf\b|mile`);
const SIZE = counted(
  String.raw`%|percent|[kmg][bw]\b|megabyte|page|point|sq|g?sf\b|ton|psi|gal|amp|volt|hp\b`,
);
const MONEY = String.raw`(?:\$|usd) ?\d`;
const DAY = String.raw`\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\.? \d|\d/\d\d?/\d\d`;

const SHAPES: Shape[] = [
  {asked: /\bhow long\b/, looks: either(DURATION, LENGTH, 'page limit')},
  {asked: /\bhow (soon|far|early|fast|old|recent)\b|\bnotice\b/, looks: either(DURATION)},
  {asked: /^when\b|\b(due|date)\b|\bthe deadline (for|to)\b/, looks: either(DURATION, DAY)},
  {
    asked: /\bhow often\b/,
    looks: /daily|weekly|monthly|quarterly|annual|\b(each|every|per) (day|week|month)/i,
  },
  {
    asked: /\bhow many\b/,
    looks: either(String.raw`[a-z] \(?(?!0)[\d,]{0,8}${NUMBER}\)? (?!of\b)[a-z]{2}`),
    essential: true,
  },
  {asked: /\bhow (thick|tall|high|deep|wide)\b/, looks: either(LENGTH), essential: true},
  {
    asked:
      /\bhow (much|big|large)\b|\b(size|percent(age)?|limit|biggest|largest|smallest|max(imum)?|minimum)\b/,
    looks: either(MONEY, SIZE, LENGTH),
  },
  {
    asked: /\b(rate|wage|fringe|scale)s?\b|\bwhat.* pay\b/,
    looks: either(MONEY, String.raw`\b\d\d\.\d\d\b`),
  },
  {asked: /\bhours\b|\bwhat time\b(?! zone)/, looks: /\b0\d[03]0\b|\d:\d\d|\d ?[ap]\.?m/i},
  {asked: /\b(who|what).* (contact|phone|call|e-?mail)\b/, looks: /\w@\w|\d{3}-\d{4}/},
  {
    asked: /^(can|could|may) (i|we|my|our)\b|\ballowed\b/,
    looks: /\b(allowed|permitted|prohibited|permission|may|cannot|not be accepted)\b/,
  },
  {asked: /\baddress\b/, looks: /\b[A-Z]{2},? \d{5}\b/},
  {
    asked: /\b(what|which) (\w+ )?(level|revision|class|grade)\b/,
    looks: /\b(Level|Rev|REV|Revision|Class|Grade)\.? ([A-Z]|[IV]+|\d+)(?![A-Za-z])/,
  },
];

/** Contents pages, lists of clauses and definitions name many things and settle none. */
const INDEX_LIKE =
  /\.{8} ?\d+\b(?!\.)|(\b2?52\.2\d\d-\d+\b.*){3}|((?<!\d )\b[A-Z][A-Za-z]{2} (19|20)\d\d\b.*){2}|["”],? means\b/;
/** Standard clauses say the same on every bid. */
const STANDARD_CLAUSE = /this (clause|provision)|\bCFR\b|U\.S\.C\.|\([ivx]{2,4}\)/;
const STATES_A_RULE = /\b(shall|must|will|may|should|is|are|has|have)\b/i;

const SHAPE_IN_KEY_SENTENCE = 1.55;
const SHAPE_IN_PASSAGE = 1.3;
const INDEX_PENALTY = 0.6;
const CLAUSE_PENALTY = 0.85;
const RULE_BOOST = 1.1;

/** Gives the judge of passages for one question. */
export function judgeFormFor(question: string): (quote: string, keySentence: string) => Form {
  const shapes = SHAPES.filter(({asked}) => asked.test(question.toLowerCase()));
  return (quote, keySentence) => {
    const missing = shapes.filter(({looks}) => !looks.test(quote));
    const isIndex = INDEX_LIKE.test(quote);
    const plain = STATES_A_RULE.test(quote) ? RULE_BOOST : 1;
    const shaped = shapes.some(({looks}) => looks.test(keySentence))
      ? SHAPE_IN_KEY_SENTENCE
      : SHAPE_IN_PASSAGE;
    const fit = missing.length < shapes.length ? shaped : plain;
    return {
      boost: fit * (isIndex ? INDEX_PENALTY : STANDARD_CLAUSE.test(quote) ? CLAUSE_PENALTY : 1),
      trust: isIndex || missing.some(({essential}) => essential) ? INDEX_PENALTY : 1,
    };
  };
}
