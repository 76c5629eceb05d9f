import {emptyPhraseBook, entryFor, findPhrases, type PhraseBook} from '../text/phrases';
import {once, readLines, readNameList} from './data-files';
import {placeKey, placeWords} from './spelling';
import {findTown, type Spot} from './towns';
import {findZip} from './zip-table';

export type Name =
  | {kind: 'state'; code: string; isCode: boolean}
  | {kind: 'country'; country: string}
  | {kind: 'overseasSite'; country: string}
  | {kind: 'site'; spot: Spot; capitalsOnly: boolean};

type Gazetteer = {
  names: PhraseBook<Name>;
  /** By two- or three-letter code. */
  countries: Map<string, string>;
  vaStations: Map<string, Spot>;
};

const VA_NAMES = ['_ VAMC', '_ VA', '_ VAHCS', '_ Veterans Affairs', 'VAMC _', 'VA _'];

function anchorSpot(anchor: string): Spot {
  const [town = '', state] = anchor.split(', ');
  const spot = state ? findTown(placeKey(town), state) : findZip(town);
  if (!spot) {
    throw new Error(`data/places names "${anchor}", which is not a known town or ZIP.`);
  }
  return spot;
}

/** Gives each way to write a site's name: "Hill AFB", "Hill Air Force Base". */
function readSpellings(): (name: string) => string[] {
  const longForms = new Map(readNameList('abbreviations.txt').map(row => [row.subject, row.names]));
  return name => {
    const short = name.split(' ').find(word => longForms.has(word)) ?? '';
    return [name, ...(longForms.get(short) ?? []).map(long => name.replace(short, long))];
  };
}

export const gazetteer = once((): Gazetteer => {
  const built: Gazetteer = {names: emptyPhraseBook(), countries: new Map(), vaStations: new Map()};
  const add = (phrases: string[], name: Name): void =>
    phrases.forEach(phrase => entryFor(built.names, placeWords(phrase)).push(name));
  const spellings = readSpellings();
  const addSite = (name: string, spot: Spot): void =>
    add(spellings(name), {kind: 'site', spot, capitalsOnly: /^[A-Z]+$/.test(name)});

  for (const {subject: code, names} of readNameList('states.txt')) {
    add([code], {kind: 'state', code, isCode: true});
    add(names, {kind: 'state', code, isCode: false});
  }
  for (const line of readLines('countries.tsv')) {
    const [longCode = '', code = '', country = ''] = line.split('\t');
    built.countries.set(longCode, country).set(code, country);
    add([country], {kind: 'country', country});
  }
  for (const {subject: country, names} of readNameList('overseas.txt')) {
    add(names.flatMap(spellings), {kind: 'overseasSite', country});
  }
  for (const {subject, names} of readNameList('sites.txt')) {
    const spot = anchorSpot(subject);
    names.forEach(name => addSite(name, spot));
  }
  for (const {subject, names} of readNameList('va-centers.txt')) {
    const spot = anchorSpot(subject);
    for (const name of [...names, ...VA_NAMES.map(form => form.replace('_', spot.city))]) {
      if (/^\d{3}/.test(name)) {
        built.vaStations.set(name, spot);
      } else {
        addSite(name, spot);
      }
    }
  }
  return built;
});

/** What a whole field means, such as "Colorado" or "CO". */
export function meaningOf(field: string): Name | undefined {
  const words = placeWords(field);
  const [found] = findPhrases(gazetteer().names, words);
  return found?.first === 0 && found.last === words.length - 1 ? found.meanings[0] : undefined;
}
