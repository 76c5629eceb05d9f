import {TICKED, UNTICKED} from '../../text/pages';

const BULLET = '•';

type Boxes = {ticked: number[]; unticked: number[]};

/** 0x39 to 0x3b, 0x85 and 0x86 are glyph numbers, which a PDF with no character map gives in place of codes. */
const WINGDINGS: Boxes = {
  ticked: [0x39, 0x3a, 0x3b, 0x78, 0xfb, 0xfc, 0xfd, 0xfe],
  unticked: [0x6f, 0x70, 0x71, 0x72, 0x85, 0x86, 0xa8],
};
const WINGDINGS_2: Boxes = {
  ticked: [0x4f, 0x50, 0x51, 0x52, 0x53, 0x54],
  unticked: [0x2a, 0x30, 0x35, 0xa3],
};

const ZAPF_DINGBATS: Boxes = {
  ticked: [0x33, 0x34, 0x35, 0x36, 0x37, 0x38],
  unticked: [0x6f, 0x70, 0x71, 0x72],
};
const FONTS: [RegExp, Boxes][] = [
  [/wingdings.?2/i, WINGDINGS_2],
  [/dingbats/i, ZAPF_DINGBATS],
];

/** What a character of a symbol font shows. Word stores these at U+F000 and up, or under their bare codes. */
export function symbolOf(code: number, fontName: string): string {
  const {ticked, unticked} = FONTS.find(([name]) => name.test(fontName))?.[1] ?? WINGDINGS;
  const place = code % 0x100;
  if (place === 0x20) {
    return ' ';
  }
  if (ticked.includes(place)) {
    return TICKED;
  }
  return unticked.includes(place) ? UNTICKED : BULLET;
}

export const isSymbolFont = (fontName: string): boolean => /wingdings|dingbats/i.test(fontName);

/** Every way of writing a tick box with characters becomes ☒ or ☐. */
export const withPlainTicks = (text: string): string =>
  text
    .replace(/(?<![\uf021-\uf0ff])[\uf021-\uf0ff](?![\uf021-\uf0ff])/g, symbol =>
      symbolOf(symbol.charCodeAt(0), ''),
    )
    .replace(
      /[☑⊠⌧✓✔✗✘✕✖🗷🗹🗵⮽]|\[[ _]{0,3}[xX☒][ _]{0,3}\]|(?<![\w])_{1,8} ?[xX] ?_{1,8}(?!\w)/gu,
      TICKED,
    )
    .replace(/[□❏❐❑❒◻⬜🞎🞏🞐]|\[[ \t_]{1,4}\]/gu, UNTICKED);
