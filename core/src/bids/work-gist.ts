const SHORTEST_GIST = 25;

/** The page's heading already gives the title and the place. */
const TITLE_BLOCK = /^project (?:title|name):[^.]{0,200}?(?=this (?:project|is) )/i;
const HEADING =
  /^.{0,140}?\b(?:(?:scope|statement|description) of work|project (?:scope|description)|general intention)(?: \(sow\))?: */i;
const KIND_OF_NOTICE =
  /^solicitation (?:number |no\. )?\S+ is (?:being )?issued as an? [a-z ]{1,30} \(\w+\) for /i;

const MEANS =
  /\b(?:labor|materials?|equipment|plant|parts|tools|supplies|supervision|management|transportation|personnel|services|incidentals|appliances|facilities|access)\b/gi;
const FEWEST_MEANS = 3;
const WIDEST_GAP = 25;

/** "…shall furnish all labor, materials and equipment necessary to ", or nothing. */
function listOfMeans(text: string): string {
  let [count, end] = [0, 0];
  for (const {0: word, index} of text.matchAll(MEANS)) {
    const runsOn = index - end <= WIDEST_GAP;
    if (!runsOn && count >= FEWEST_MEANS) {
      break;
    }
    [count, end] = [runsOn ? count + 1 : 1, index + word.length];
  }
  const [link] = /^[^.]{0,50}?\b(?:to|for) /i.exec(text.slice(end)) ?? [];
  return link && count >= FEWEST_MEANS ? text.slice(0, end + link.length) : '';
}

/** Openings that say how work is bought, and not what it is. Each is tried once, in this order. */
const OPENINGS: ((text: string) => string | undefined)[] = [
  text => HEADING.exec(text)?.[0],
  text => KIND_OF_NOTICE.exec(text)?.[0],
  listOfMeans,
];

/** An opening that names the work, or that could turn the meaning round, is kept. */
const MATTERS =
  /\b(?:replac|repair|install|renovat|remov|demoli|upgrad|paint|construct(?!ion)|not\b(?! limited)|no\b(?!\.)|except|exclud|government[ -](?:will|shall|furnished))/i;

/** The buyer's words on the work, less any stock opening. Nothing is reworded, and an ellipsis marks the cut. */
export function gistOfWork(quote: string): string {
  const gist = OPENINGS.reduce(
    (text, openingOf) => {
      const opening = openingOf(text) ?? '';
      const canGo = text.length - opening.length >= SHORTEST_GIST && !MATTERS.test(opening);
      return canGo ? text.slice(opening.length) : text;
    },
    quote.replace(TITLE_BLOCK, ''),
  );
  return gist === quote && !/^[a-z]/.test(quote) ? quote : `…${gist}`;
}
