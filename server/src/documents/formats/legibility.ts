import {pageOfText, textOfPage, UNREADABLE, type PageContent} from '../../text/pages';
import {mendLine} from './garbled-runs';
import {withPlainTicks} from './symbols';

export type Legibility = 'legible' | 'blank' | 'garbled';

const FEWEST_LETTERS = 20;
// Bullets and tick boxes come out as stray codes too, so a page with real words may hold more of them.
const MOST_STRAY_SHARE = {withWords: 0.2, without: 0.05};
// English is about 40% vowels. A font with a scrambled character map gives far fewer.
const LEAST_VOWEL_SHARE = 0.3;
const LETTERS_TO_JUDGE_VOWELS = 200;
const MOST_DOUBTFUL_SHARE = 0.1;
const SAMPLE_LENGTH = 20_000;
const COMMON_WORD = /\b(?:the|and|for|with|shall|date|page)\b/i;

const countOf = (text: string, pattern: RegExp): number =>
  text.length - text.replace(pattern, '').length;

/** Whether a page's extracted text can be trusted to be its words. */
export function judgePage(page: string): Legibility {
  const text = page.slice(0, SAMPLE_LENGTH).replace(/\s+/g, '');
  const strays = countOf(text, /[\p{Cc}\p{Co}\ufffd]+/gu);
  const hasWords = COMMON_WORD.test(page);
  const mostStrays = text.length * MOST_STRAY_SHARE[hasWords ? 'withWords' : 'without'];
  if (strays >= FEWEST_LETTERS && strays > mostStrays) {
    return 'garbled';
  }
  if (countOf(text, /\p{L}+/gu) < FEWEST_LETTERS) {
    return 'blank';
  }
  if (hasWords) {
    return 'legible';
  }
  const latin = countOf(text, /[a-z]+/gi);
  const fewVowels = countOf(text, /[aeiouy]+/gi) < latin * LEAST_VOWEL_SHARE;
  return latin >= LETTERS_TO_JUDGE_VOWELS && fewVowels ? 'garbled' : 'legible';
}

/** Plain line breaks and spaces, and nothing that PostgreSQL cannot store. */
export function tidyText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/(?<=\d)\u00ad/g, '-')
    .replace(/[\u00ad\u200b\u2060\ufeff]/g, '')
    .replace(/[^\P{Cc}\n\t]|[\p{Cs}\p{Zs}]/gu, ' ')
    .normalize();
}

const UNREADABLE_RUN = /\[unreadable text\](?:\s*\[unreadable text\])+/g;

/** A page as it is kept: decoded where it can be, and empty where it is not words. */
export function tidyPage(page: PageContent): PageContent {
  const mended = page.lines.map(line => ({...line, text: mendLine(line.text)}));
  const text = textOfPage({...page, lines: mended});
  const rest = text.replaceAll(UNREADABLE, '');
  // OCR doubts a word or two on most pages.
  const tolerated = page.ocr ? text.length * MOST_DOUBTFUL_SHARE : 0;
  const isPartlyGarbled = text.length - rest.length > tolerated;
  if (judgePage(rest) === 'garbled' || (isPartlyGarbled && !page.ocr && !COMMON_WORD.test(rest))) {
    return {...pageOfText(''), garbled: true};
  }
  const lines = mended.map(line => ({
    ...line,
    text: withPlainTicks(tidyText(line.text)).replace(UNREADABLE_RUN, UNREADABLE),
  }));
  return {...page, lines, ...(isPartlyGarbled && {garbled: true})};
}
