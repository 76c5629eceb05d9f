import {sentenceStart} from '../text/sentences';
import {gazetteer} from './gazetteer';
import {findNamedPlaces, type NamedPlace} from './named-places';
import {isSameArea, type Spot} from './towns';

/** What a text says of where the work is. All three are null when it says nothing. */
export type Whereabouts = {spot: Spot | null; state: string | null; country: string | null};

/** Stands in for the name of a country that the notice does not give. */
export const ABROAD = 'Outside the US';

const DESCRIPTION_READ = 6000;
const LEAD_IN = 220;

const WORK_CUE =
  /\b(place of performance|(project|work|site|job) (location|site|address)|location( of (the )?work)?:|(is|are|be) (located|performed)|site visit|(work|services?|project|repairs?|replacements?|construction|systems?|building) (at|in|located))/gi;
const OFFICE_CUE =
  /\b(submit\w*|sen[dt]|mail\w*|deliver\w*|addressed|received|attn|attention|contact|contracting|contracts? (office|division|branch)|(acquisition|procurement) (office|division|branch|center|services)|issu(ed by|ing office)|bid opening|opened|protests?|headquarter\w*|p\.? ?o\.? box|sole source|manufacture[dr]|NCO|CONS|MICC|USPFO)\b/gi;
/** A company's own address, as in "Acme Inc. is located in Tulsa, OK". */
const COMPANY_BEFORE =
  /\b(inc|l\.?l\.?c|ltd|corp|corporation|company|awardee|awarded|suite|ste)\b.{0,70}$/i;
const OFFICE_FOLLOWS =
  /^[ ,)\d-]{0,14}(district|division|contracting|(is|will be) (seeking|issuing|conducting|soliciting|requesting)|intends|awarded|was awarded|anticipates|plans to|local time|time\b)/i;
const VA_PROJECT = /(?<![\dA-Z])(\d{3}(?:A\d)?)-(?:[12]\d|CSI)-\d{3}(?!\d)/;
const DIPLOMATIC_POST = /\b(embassy|consulate)\b/i;

function endOfLast(pattern: RegExp, text: string): number {
  const last = [...text.matchAll(pattern)].at(-1);
  return last ? last.index + last[0].length : 0;
}

/** The nearest cue in the sentence says whether a place is the work site or somebody's office. */
function roleOf({start, end}: NamedPlace, text: string): 'work' | 'office' | 'unstated' {
  const leadIn = text.slice(Math.max(0, start - LEAD_IN), start);
  const sentence = text.slice(Math.max(start - LEAD_IN, sentenceStart(text, start)), start);
  const [work, office] = [endOfLast(WORK_CUE, sentence), endOfLast(OFFICE_CUE, sentence)];
  const follows = text.slice(end, end + 48);
  if (office > work || OFFICE_FOLLOWS.test(follows) || COMPANY_BEFORE.test(leadIn)) {
    return 'office';
  }
  return work > 0 ? 'work' : 'unstated';
}

/** Names that agree give their place. Work spread over distant sites has none. */
function agreedSpot(places: NamedPlace[], state: string | null): Spot | null {
  const inState = places.flatMap(place =>
    'spot' in place && (!state || place.spot.state === state) ? [place] : [],
  );
  const spot = (inState.find(({kind}) => kind === 'town') ?? inState[0])?.spot;
  return spot && inState.every(other => isSameArea(spot, other.spot)) ? spot : null;
}

function summarise(places: NamedPlace[], knownState: string | null): Whereabouts {
  const states = new Set(places.flatMap(place => ('state' in place ? [place.state] : [])));
  const state = knownState ?? (states.size === 1 ? [...states][0]! : null);
  const spot = agreedSpot(places, state);
  const isAtHome = state !== null || places.some(place => 'spot' in place);
  const abroad = places.find(place => 'country' in place);
  return {spot, state, country: abroad && !isAtHome ? abroad.country : null};
}

/** Reads a title or an address, where every place named is the work site. */
export function readLine(text: string, state: string | null): Whereabouts {
  const found = summarise(findNamedPlaces(text, state), state);
  // A state named in the line settles a name that several states share.
  return !found.spot && found.state && !state ? readLine(text, found.state) : found;
}

/** A state or a country by itself says little in a description, whose clauses list many. */
function readDescription(text: string, state: string | null): Whereabouts {
  const places = findNamedPlaces(text, state).filter(
    ({kind}) => kind !== 'state' && kind !== 'country',
  );
  const roles = places.map(place => roleOf(place, text));
  const role = roles.includes('work') ? 'work' : 'unstated';
  return summarise(
    places.filter((_, index) => roles[index] === role),
    state,
  );
}

/** A post abroad, whose notice often names its Washington headquarters too. */
function readDiplomaticPost(text: string): Whereabouts {
  const abroad = findNamedPlaces(text, null).find(place => 'country' in place);
  return {spot: null, state: null, country: abroad?.country ?? ABROAD};
}

/** Where the title, else the description, else a VA project number says that the work is. */
export function readNoticeText(
  title: string,
  description: string,
  knownState: string | null,
): Whereabouts {
  const text = description.slice(0, DESCRIPTION_READ);
  const titled = readLine(title, knownState);
  if (titled.spot || titled.country) {
    return titled;
  }
  if (DIPLOMATIC_POST.test(title) && !titled.state) {
    return readDiplomaticPost(`${title}; ${text}`);
  }
  const described = readDescription(text, titled.state);
  const station = gazetteer().vaStations.get(VA_PROJECT.exec(title)?.[1] ?? '');
  const fitsState = station && (!titled.state || station.state === titled.state);
  return described.spot || !fitsState ? described : {...described, spot: station, country: null};
}
