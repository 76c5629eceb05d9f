import {readdirSync} from 'node:fs';
import type {CoachSource, GuideEntry} from '@bidfinder/core/api/coach';
import {FREE_QUESTIONS_PER_DAY} from '@bidfinder/core/billing/products';
import {BID_GUARANTEE_PERCENT, THRESHOLDS_USD} from '@bidfinder/core/bonding/thresholds';
import {formatUsd} from '@bidfinder/core/units/money';
import {shippedFile} from '../runtime/paths';
import {lazily, readData} from './data-files';

/** An entry of the guide, a refusal, or one of the Coach's own replies, which cite nothing. */
export type Entry = Omit<GuideEntry, 'citation'> & {
  citation?: string;
  /** The name of its file, such as "bonds" or "refusals". */
  subject: string;
  /** Other words that point to it. */
  words?: string;
  /** What the built-in Coach adds to it from the question or the contractor's profile. */
  fitTo?: 'price' | 'registration' | 'trade';
  /** The tab that the built-in Coach links to beside it. */
  opens?: 'bids' | 'schedule';
  /** The threshold that an amount in the question is compared with. */
  line?: keyof typeof THRESHOLDS_USD;
  /** No solicitation changes it, so on a bid it is given without a search of the documents first. */
  sameOnEveryBid?: boolean;
  /** The registration step that it explains. */
  step?: number;
};

type EntryFile = {
  checkedOn: string;
  entries: Omit<Entry, 'subject' | 'checkedOn'>[];
};

const FIGURES = new Map<string, string>([
  ['freeQuestions', String(FREE_QUESTIONS_PER_DAY)],
  ['bidGuaranteePercent', String(BID_GUARANTEE_PERCENT)],
  ...Object.entries(THRESHOLDS_USD).map(([name, usd]): [string, string] => [name, formatUsd(usd)]),
]);

function readEntries(folder: string, subject: string): Entry[] {
  const {entries, ...shared} = readData<EntryFile>(`${folder}/${subject}.yaml`);
  return entries.map(entry => ({
    ...shared,
    ...entry,
    subject,
    text: entry.text.replace(/\{(\w+)\}/g, (blank, name: string) => FIGURES.get(name) ?? blank),
  }));
}

export const allEntries = lazily((): Entry[] => [
  ...readdirSync(shippedFile('data/guide'))
    .filter(file => file.endsWith('.yaml'))
    .flatMap(file => readEntries('guide', file.replace('.yaml', ''))),
  ...readEntries('coach', 'refusals'),
  ...readEntries('coach', 'replies'),
]);

export const findEntry = (id: string): Entry | undefined =>
  allEntries().find(entry => entry.id === id);

export const sourcesOfEntry = ({id, title, citation}: Entry): CoachSource[] =>
  citation ? [{kind: 'guide', entryId: id, name: title}] : [];
