import iconv from 'iconv-lite';

const TRAILING_BYTE = '[\u00a0-\u00bf€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]';
const MISREAD = new RegExp(`[ÂÃ]${TRAILING_BYTE}|â€${TRAILING_BYTE}`, 'g');
/** A no-break space whose second half has since become a plain space, or been trimmed. */
const HALF_A_SPACE = /Â(?=\s|$)/g;

/** Some of SAM.gov's posting systems read UTF-8 as Windows-1252, which leaves "Â°F" and "donâ€™t" in the notice itself. */
export function withoutMisdecoding(text: string): string {
  return /[ÂÃâ]/.test(text)
    ? text
        .replace(MISREAD, bytes => iconv.encode(bytes, 'windows-1252').toString())
        .replace(HALF_A_SPACE, '')
    : text;
}
