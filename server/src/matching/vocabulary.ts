import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {TRADES, type Trade} from '@bidfinder/core/profile/trades';
import {shippedFile} from '../runtime/paths';
import {StartupError} from '../runtime/startup-error';
import {emptyPhraseBook, entryFor, type PhraseBook} from '../text/phrases';
import {splitWords, type Word} from '../text/words';

const TRADE_PHRASES = {
  Work: 'work',
  'Work done to other things': 'action',
  'Work when nothing else is named': 'alone',
  Hints: 'hint',
} as const;

const COMMON_PHRASES = {
  'Other work': 'otherWork',
  'Other work done to anything': 'otherAction',
  'Look-alikes': 'lookAlike',
  Installing: 'installing',
  Repairing: 'repairing',
  Supplying: 'supplying',
  'Not work on site': 'offSite',
  Checks: 'checking',
  Ships: 'ship',
  'Vehicle and weapon parts': 'vehicle',
} as const;

const TRADE_CODE_LISTS = {'Nearby codes': 'nearby', 'Product codes': 'product'} as const;

const COMMON_CODE_LISTS = {
  'Catch-all codes': 'catchAll',
  'Other work codes': 'otherWork',
  'Construction codes': 'construction',
  'Service codes': 'service',
  'Goods codes': 'goods',
  'Ship codes': 'ship',
  'Vehicle and weapon codes': 'vehicle',
  'Off-site codes': 'offSite',
} as const;

type ValueOf<Table> = Table[keyof Table];

export type Sense = ValueOf<typeof TRADE_PHRASES> | ValueOf<typeof COMMON_PHRASES>;
export type CodeSense = ValueOf<typeof TRADE_CODE_LISTS> | ValueOf<typeof COMMON_CODE_LISTS>;

/** `trade` is null for an entry of common.txt. */
export type Meaning<Kind = Sense> = {sense: Kind; trade: Trade | null};

export type Vocabulary = {
  phrases: PhraseBook<Meaning>;
  /** Kept apart, because a verb still counts inside a longer phrase such as "replace floor". */
  verbs: PhraseBook<Meaning>;
  codes: Map<string, Meaning<CodeSense>[]>;
};

const VERBS: Sense[] = ['installing', 'repairing'];
const CODE = /^(\d{2,6}|[A-Z][A-Z\d]{0,3})$/;
const PLAIN_PHRASE = /^[\p{L}\d][\p{L}\d &/'’.-]*$/u;

function singular(word: string): string {
  if (word.length < 4 || !word.endsWith('s') || word.endsWith('ss')) {
    return word;
  }
  return word.endsWith('ies')
    ? `${word.slice(0, -3)}y`
    : word.slice(0, /(ch|sh|ss|x)es$/.test(word) ? -2 : -1);
}

export const tradeWords = (text: string): Word[] => splitWords(text, singular);

/** Adds one entry, or says what is wrong with it. */
function addEntry(
  {phrases, verbs, codes}: Vocabulary,
  trade: Trade | null,
  heading: string,
  entry: string,
): string | undefined {
  const codeLists: Record<string, CodeSense> = trade ? TRADE_CODE_LISTS : COMMON_CODE_LISTS;
  const phraseLists: Record<string, Sense> = trade ? TRADE_PHRASES : COMMON_PHRASES;
  if (Object.hasOwn(codeLists, heading)) {
    const code = entry.toUpperCase();
    codes.set(code, [...(codes.get(code) ?? []), {sense: codeLists[heading]!, trade}]);
    return CODE.test(code) ? undefined : `"${entry}" is not a NAICS or product code`;
  }
  if (!Object.hasOwn(phraseLists, heading)) {
    const known = Object.keys({...phraseLists, ...codeLists}).map(name => `[${name}]`);
    return `"${entry}" must stand under one of ${known.join(', ')}`;
  }
  if (!PLAIN_PHRASE.test(entry)) {
    return `"${entry}" must be plain words, with commas between entries`;
  }
  const sense = phraseLists[heading]!;
  const meanings = entryFor(VERBS.includes(sense) ? verbs : phrases, tradeWords(entry));
  const clash = meanings.find(other =>
    other.trade === trade ? other.sense !== sense : !other.trade || !trade,
  );
  meanings.push({sense, trade});
  return clash && `"${entry}" is already under another heading in ${clash.trade ?? 'common'}.txt`;
}

/** Reads common.txt and one file for each trade. Throws a StartupError that lists every mistake. */
export function readVocabulary(folder: string): Vocabulary {
  const read: Vocabulary = {phrases: emptyPhraseBook(), verbs: emptyPhraseBook(), codes: new Map()};
  const present = readdirSync(folder);
  const mistakes: string[] = [];
  for (const trade of [null, ...TRADES]) {
    const file = `${trade ?? 'common'}.txt`;
    if (!present.includes(file)) {
      mistakes.push(`${file} is missing`);
      continue;
    }
    let heading = '';
    for (const [index, line] of readFileSync(join(folder, file), 'utf8').split('\n').entries()) {
      const text = line.split('#')[0]!.trim();
      if (text.startsWith('[') && text.endsWith(']')) {
        heading = text.slice(1, -1).trim();
        continue;
      }
      const problem = text
        .split(',')
        .map(entry => entry.trim() && addEntry(read, trade, heading, entry.trim()))
        .find(Boolean);
      if (problem) {
        mistakes.push(`${file}, line ${index + 1}: ${problem}`);
      }
    }
  }
  if (mistakes.length > 0) {
    throw new StartupError(`Fix the trade vocabulary in ${folder}:\n${mistakes.join('\n')}`);
  }
  return read;
}

let shipped: Vocabulary | undefined;

export function vocabulary(): Vocabulary {
  shipped ??= readVocabulary(shippedFile('data/matching'));
  return shipped;
}
