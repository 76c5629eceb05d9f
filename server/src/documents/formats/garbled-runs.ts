import {UNREADABLE} from '../../text/pages';

/** A font with no character map gives its glyphs' numbers. In the usual fonts these lie 29 below the letters' codes. */
const SHIFT = 29;
const SHIFTED_SPACE = 3;
const LAST_SHIFTED = 0x7a - SHIFT;
const SHIFTED_MARKS: Record<string, string> = {
  '±': '–',
  '²': '—',
  '³': '“',
  '´': '”',
  µ: '‘',
  '¶': '’',
};

const STRAY = /[^\P{Cc}\t\n]|[\p{Co}\ufffd]/gu;
const WORD_OR_NUMBER =
  /^[(“"]?(?:[A-Z]?[a-z'’/-]+|[A-Z\d'’/&-]+|\$?\d[\d,./:%-]*(?:[ap]m)?)[)”"]?[.,:;?]?$/;
const COMMON_WORDS = /\b(?:the|and|for|with|shall|will|of|to|is|are|be|not)\b/g;

const count = (text: string, pattern: RegExp): number => text.match(pattern)?.length ?? 0;

export function unshift(text: string): string {
  return Array.from(text, character => {
    const code = character.charCodeAt(0);
    const isInRange = code >= SHIFTED_SPACE && code <= LAST_SHIFTED;
    return isInRange ? String.fromCharCode(code + SHIFT) : (SHIFTED_MARKS[character] ?? character);
  }).join('');
}

/** Whether runs of text read as words and numbers once they are shifted back, and better so than they do now. */
export function isShifted(...runs: string[]): boolean {
  const text = runs.join('');
  if (/[a-z]/.test(text) || count(text, STRAY) === 0) {
    return false;
  }
  const decoded = runs.map(unshift).join(' ');
  const tokens = decoded.split(' ').filter(Boolean);
  const likelyLetters = /[etaoinsrhld\d]/gi;
  return (
    count(decoded, STRAY) === 0 &&
    tokens.filter(token => WORD_OR_NUMBER.test(token)).length >= tokens.length * 0.7 &&
    count(decoded, likelyLetters) > count(text, likelyLetters) * 1.2
  );
}

/** Bullets are stray codes too, but the same one or two again and again. */
export function isScrambled(text: string): boolean {
  const strays = text.match(STRAY) ?? [];
  return new Set(strays).size >= 4 && strays.length > count(text, /\S/g) * 0.15;
}

/** Some programs have already turned the shifted spaces into real ones, so only common words give it away. */
function unshiftWords(line: string): string {
  if (/[a-z]/.test(line)) {
    return line;
  }
  const decoded = line.replace(/[^ \t]+/g, unshift);
  return new Set(decoded.match(COMMON_WORDS)).size >= 2 && !/\b(?:THE|AND|OF|TO)\b/.test(line)
    ? decoded
    : line;
}

/** Decodes the shifted runs of a line, and puts UNREADABLE in place of what stays scrambled. */
export function mendLine(line: string): string {
  const unshifted = line.includes('\x03') ? line : unshiftWords(line);
  if (unshifted.search(STRAY) < 0) {
    return unshifted;
  }
  const decoded = unshifted.replace(/[^ \t]{4,}/g, run =>
    run.includes('\x03') && isShifted(run) ? unshift(run) : run,
  );
  const tokens = decoded.split(' ');
  const hasStray = (token: string): boolean => token.search(STRAY) >= 0;
  const [first, last] = [tokens.findIndex(hasStray), tokens.findLastIndex(hasStray)];
  if (first >= 0 && isScrambled(tokens.slice(first, last + 1).join(' '))) {
    tokens.splice(first, last - first + 1, UNREADABLE);
  }
  return tokens.join(' ');
}
