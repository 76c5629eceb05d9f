import JSZip from 'jszip';
import mammoth from 'mammoth';
import {TICKED, UNTICKED} from '../../../text/pages';
import {isSymbolFont, symbolOf} from '../symbols';
import {withFormsInOrder} from './drawn-forms';

/** A node of mammoth's document tree. */
type Element = {
  type: string;
  children?: Element[];
  value?: string;
  checked?: boolean;
  font?: string | null;
  isStrikethrough?: boolean;
  numbering?: object | null;
  notes?: {resolve(reference: Element): {body: Element[]} | null};
};

const onOneLine = (text: string): string => text.replace(/\s+/g, ' ').trim();

function rowText(cells: string[]): string {
  // A table that only frames the text keeps its paragraphs.
  const written = cells.filter(cell => cell.trim() !== '');
  return cells.length === 1 ? written.join('') : `${cells.map(onOneLine).join('\t').trimEnd()}\n`;
}

function textOf(element: Element): string {
  const parts = (element.children ?? []).map(textOf);
  const inner = parts.join('');
  switch (element.type) {
    case 'text':
      return element.value ?? '';
    case 'tab':
      return '\t';
    case 'break':
      return '\n';
    case 'checkbox':
      return ` ${element.checked ? TICKED : UNTICKED} `;
    case 'run':
      if (element.isStrikethrough) {
        return '';
      }
      return isSymbolFont(element.font ?? '')
        ? inner.replace(/[!-\u00ff\uf021-\uf0ff]/g, sign =>
            symbolOf(sign.charCodeAt(0), element.font!),
          )
        : inner;
    case 'paragraph':
      // Word's own numbers are lost on the way, and new ones would name the wrong paragraph.
      return inner.trim() === '' ? '' : `${element.numbering ? '• ' : ''}${inner.trim()}\n\n`;
    case 'tableRow':
      return rowText(parts);
    case 'table':
      return `${inner.trimEnd()}\n\n`;
    default:
      return inner;
  }
}

const referencesIn = (element: Element): Element[] =>
  element.type === 'noteReference' ? [element] : (element.children ?? []).flatMap(referencesIn);

const BODY = 'word/document.xml';

async function readied(bytes: Uint8Array): Promise<Buffer> {
  const archive = await JSZip.loadAsync(bytes);
  const xml = withFormsInOrder((await archive.file(BODY)?.async('string')) ?? '');
  return xml ? archive.file(BODY, xml).generateAsync({type: 'nodebuffer'}) : Buffer.from(bytes);
}

/** From mammoth's tree, since its raw text has no tick boxes or rows, and runs words together at a line break. */
export async function readDocx(bytes: Uint8Array): Promise<string> {
  let text = '';
  await mammoth.convertToHtml(
    {buffer: await readied(bytes)},
    {
      includeEmbeddedStyleMap: false,
      transformDocument(document: Element) {
        const notes = referencesIn(document).flatMap(
          each => document.notes?.resolve(each)?.body ?? [],
        );
        text = [document, ...notes].map(textOf).join('');
        return {...document, children: []};
      },
    },
  );
  return text.replace(/ {2,}/g, ' ').replace(/\n{3,}/g, '\n\n');
}
