import type {Trade} from '@bidfinder/core/profile/trades';

const MOST_TRADES = 2;

const LABORER = /\b(labou?r(ers?)?|(mason|brick|plaster(er)?) tender|hod ?carrier|trades helper)\b/;
/** Those who drive or work machines for a trade are not of that trade. */
const MACHINES =
  /^(power |heavy )?(equipment|operat|truck|teamster|driver|crane)|^[^:(]*\b(operators?|drivers?)\b/;

/** What a classification's words say of its trades. */
const TRADE_WORDS: [RegExp, ...Trade[]][] = [
  [/\b(carpenter|drywall (hanger|installer)|general maintenance worker)/, 'general'],
  [LABORER, 'general'],
  [
    /\b(electrician|electrical (install|work)|wirem[ae]n|cable splicer|line(m[ae]n| technician)|low voltage|sound (&|and) comm|(tele)?communications? (\S+ ){0,2}(tech|install|mechanic)|(fire )?alarm (\S+ )?(tech|install|mechanic))/,
    'electrical',
  ],
  [/\b(plumb(er|ing)|sprinkler ?fitter)/, 'plumbing'],
  [/\b(pipe|steam) ?fitter/, 'hvac', 'plumbing'],
  [
    /\b(hvac|sheet[- ]?metal|refrigeration|air[- ]?con[dt]i|heating|duct ?work|boiler tender|stationary engineer)/,
    'hvac',
  ],
  [/\b(roof(er|ing|s?\b)|shingler|waterproofer|slater)/, 'roofing'],
  [
    /\b(floor ?(layer|cover|install|laying|sand)|flooring|carpet|linoleum|(soft|resilient|hardwood) floor|terrazzo|(?<!(ceiling|acoustic|acoustical|roof|drain|and|&) )tile|(marble|ceramic)\W+(and |& )?tile|marble (setter|mason|finisher))/,
    'flooring',
  ],
  [/\b(fenc(e|ing)|guard ?rail (erect|install))/, 'fencing'],
  [/\b(iron ?worker|welder|structural steel (worker|erector))/, 'welding'],
  [/\b(paint(er|ing)|paper ?hanger)/, 'painting'],
  [
    /\b(cement (mason|finish)|concrete (finish|work|mason)|cement\/concrete|form ?(work|builder|setter)|reinforcing|rebar)/,
    'concrete',
  ],
];
const OTHER_CRAFTS =
  /\b(asbestos|insulator|boilermaker|brick|stone|mason|elevator|glazier|millwright|pile ?driver|plasterer|lather|diver|drywall|line construction)/;

/** "(Excludes HVAC duct)" says what the rate is not for. */
const LEFT_OUT =
  /\b(exclu(d|sive)\w*|except(ing)?|(does )?not includ\w*|other than|non-?(?=hvac))((?!\binclu(des|ding)\b)[^():]|\([^()]*\))*/g;
const LEAVES_OUT_HVAC = /\b(hvac|duct)/;

function wordsOf(name: string): {said: string; leftOut: string} {
  const lower = name.toLowerCase();
  return {said: lower.replace(LEFT_OUT, ' '), leftOut: lower.match(LEFT_OUT)?.join(' ') ?? ''};
}

export function isLaborer(name: string): boolean {
  const {said} = wordsOf(name);
  return LABORER.test(said.split(':')[0]!);
}

/** The craft that is named first counts first. */
export function tradesOfClassification(name: string): Trade[] {
  const {said, leftOut} = wordsOf(name);
  const named = TRADE_WORDS.map(([words, ...trades]) => ({at: said.search(words), trades}))
    .filter(({at}) => at >= 0)
    .sort((a, b) => a.at - b.at);
  if (MACHINES.test(said) && named[0]?.at !== 0) {
    return [];
  }
  const trades = [...new Set(named.flatMap(found => found.trades))];
  const isNotHvac = LEAVES_OUT_HVAC.test(leftOut) && !LEAVES_OUT_HVAC.test(said);
  return trades.filter(trade => !(isNotHvac && trade === 'hvac')).slice(0, MOST_TRADES);
}

/** A word that stands for the craft in a name, or null when it names none, as "Spray" does not. */
export function craftOf(name: string): string | null {
  const {said} = wordsOf(name);
  const found = [...TRADE_WORDS.map(([words]) => words), OTHER_CRAFTS, MACHINES]
    .map(words => words.exec(said))
    .find(Boolean);
  return found?.[0].slice(0, 5) ?? null;
}
