import {readZip, ZIP_HINT} from '@bidfinder/core/places/zip';
import {MAX_CREW_SIZE, MAX_TRADES} from '@bidfinder/core/profile/limits';
import {TRADES} from '@bidfinder/core/profile/trades';
import {readUsd} from '@bidfinder/core/units/money';
import {array, string} from 'yup';

/** "5", " 12 " or "5 people" as a number; null for anything else. */
export function readCrewSize(text: string): number | null {
  const size = Number(/^\s*(\d[\d,]*)\s*[a-z ]*$/i.exec(text)?.[1]?.replace(/,/g, ''));
  return size <= MAX_CREW_SIZE ? size : null;
}

const blankOr =
  (read: (text: string) => unknown) =>
  (text = '') =>
    text.trim() === '' || read(text) !== null;

/** Rules for the profile's fields as typed, for any form that edits them. */
export const profileFields = {
  trade: string().oneOf(TRADES).required('Pick your trade'),
  trades: array()
    .min(1, 'Pick at least one trade')
    .max(MAX_TRADES, `Pick ${MAX_TRADES} trades at most`),
  zip: string().test('zip', ZIP_HINT, (text = '') => readZip(text) !== null),
  crewSize: string().test('crew', 'Enter a number of people, such as 5', blankOr(readCrewSize)),
  bondingCapacity: string().test(
    'usd',
    'Enter dollars, such as 150k or $150,000',
    blankOr(readUsd),
  ),
};
