import iconv from 'iconv-lite';
import {TICKED, UNTICKED} from '../../../text/pages';
import {isSymbolFont, symbolOf} from '../symbols';

/** A control word with its number, an escaped byte, a control symbol, a brace, or plain text. */
const TOKEN = /\\([a-zA-Z]{1,32})(-?\d{1,10})? ?|\\'([\da-fA-F]{2})|\\([^])|([{}])|([^\\{}\r\n]+)/g;
const FONT = /\\f(\d+)(?:\\[a-z]+\d*| |\{[^{}]*\}){0,12}([^\\{};]{1,60})/g;

/** Groups that hold no part of the body. */
const ASIDE =
  /^(?:fonttbl|colortbl|stylesheet|info|pict|object|header[lrf]?|footer[lrf]?|listtable|revtbl|fldinst|nonshppict|shprslt)$/;
const SIGNS: Record<string, string> = {
  line: '\n',
  row: '\n',
  nestrow: '\n',
  tab: '\t',
  cell: '\t',
  nestcell: '\t',
  emdash: '—',
  endash: '–',
  bullet: '•',
  lquote: '‘',
  rquote: '’',
  ldblquote: '“',
  rdblquote: '”',
  '~': ' ',
  _: '-',
  '\\': '\\',
  '{': '{',
  '}': '}',
};
const ENDS_PARAGRAPH = /^(?:par|page|sect|\n|\r)$/;
/** A tick box's `ffres` when it is as its default says. */
const AS_BY_DEFAULT = 25;

type Group = {isAside: boolean; unseen: Set<string>; font: string; fallbackLength: number};

/** An RTF file's text, with its tables' rows and its tick boxes, and without hidden, struck or deleted words. */
export function readRtf(bytes: Uint8Array): string {
  const source = iconv.decode(Buffer.from(bytes), 'latin1');
  const codePage = `cp${/\\ansicpg(\d+)/.exec(source.slice(0, 200))?.[1]}`;
  const encoding = iconv.encodingExists(codePage) ? codePage : 'cp1252';
  const fontTable = source.slice(0, 50_000).split(/\\(?:colortbl|stylesheet|pard)/, 1)[0]!;
  const fonts = new Map(
    Array.from(fontTable.matchAll(FONT), ([, id, name]) => [Number(id), name!]),
  );
  const outer: Group[] = [];
  const parts: string[] = [];
  let group: Group = {isAside: false, unseen: new Set(), font: '', fallbackLength: 1};
  let field: Record<string, number> = {};
  let [toSkip, inTable] = [0, false];

  const write = (text: string): void => {
    parts.push(group.isAside || group.unseen.size > 0 ? '' : text);
  };
  function writeBytes(raw: string): void {
    const kept = raw.slice(toSkip);
    toSkip = Math.max(0, toSkip - raw.length);
    write(
      isSymbolFont(group.font)
        ? kept.replace(/[^]/g, sign => symbolOf(sign.charCodeAt(0), group.font))
        : iconv.decode(Buffer.from(kept, 'latin1'), encoding),
    );
  }
  function obey(word: string, number: number): void {
    if (word === '*' || ASIDE.test(word)) {
      group.isAside = true;
    } else if (word === 'u') {
      write(String.fromCharCode(number));
      toSkip = group.fallbackLength;
    } else if (word === 'uc') {
      group.fallbackLength = number;
    } else if (word === 'f') {
      group.font = fonts.get(number) ?? '';
    } else if (/^(?:v|strike|striked|deleted|plain)$/.test(word)) {
      const others = word === 'plain' ? [] : [...group.unseen].filter(each => each !== word);
      group.unseen = new Set(word === 'plain' || number === 0 ? others : [...others, word]);
    } else if (word === 'pard' || word === 'intbl') {
      inTable = word === 'intbl';
    } else if (/^ff(?:type|res|defres)$/.test(word)) {
      field[word] = number;
    } else if (word === 'fldrslt') {
      const state = (field.ffres ?? AS_BY_DEFAULT) === AS_BY_DEFAULT ? field.ffdefres : field.ffres;
      write(field.fftype === 1 ? `${state === 1 ? TICKED : UNTICKED} ` : '');
      field = {};
    } else if (word === 'shpinst' || word === 'shptxt' || word === 'sp') {
      // A shape's properties are left out, and the text in it is kept.
      group.isAside = word === 'sp' || (outer.at(-1)?.isAside ?? false);
    } else if (ENDS_PARAGRAPH.test(word)) {
      write(inTable ? ' ' : '\n\n');
    } else if (Object.hasOwn(SIGNS, word)) {
      write(SIGNS[word]!);
    }
  }

  for (const [, word, number, hex, symbol, brace, text] of source.matchAll(TOKEN)) {
    if (brace === '{') {
      outer.push(group);
      group = {...group};
    } else if (brace) {
      [group, toSkip] = [outer.pop() ?? group, 0];
    } else if (word ?? symbol) {
      obey((word ?? symbol)!, Number(number ?? 1));
    } else if (!group.isAside) {
      writeBytes(text ?? String.fromCharCode(parseInt(hex!, 16)));
    }
  }
  return parts.join('').replaceAll('\t\n', '\n');
}
