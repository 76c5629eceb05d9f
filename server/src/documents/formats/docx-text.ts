import {convert} from 'html-to-text';
import JSZip from 'jszip';
import mammoth from 'mammoth';
import {MAX_UNPACKED_BYTES} from '../limits';
import {Unreadable} from '../unreadable';

const SELECTORS = [
  {selector: 'a', format: 'inline'},
  {selector: 'img', format: 'skip'},
  // Word's own numbers are lost on the way, and new ones would name the wrong paragraph.
  {selector: 'ol', format: 'unorderedList', options: {itemPrefix: '• '}},
  {selector: 'ul', options: {itemPrefix: '• '}},
  {selector: 'tr', format: 'paragraph'},
  {selector: 'td > p', format: 'block'},
  ...[1, 2, 3, 4, 5, 6].map(level => ({selector: `h${level}`, format: 'paragraph'})),
];

/** Counts the bytes as they are unpacked, since the sizes that an archive declares may be false. */
async function refuseIfTooLarge(bytes: Uint8Array): Promise<void> {
  let size = 0;
  for (const entry of Object.values((await JSZip.loadAsync(bytes)).files)) {
    await new Promise((resolve, reject) => {
      const stream = entry.nodeStream().on('end', resolve).on('error', reject);
      stream.on('data', (chunk: Buffer) => {
        size += chunk.length;
        if (size > MAX_UNPACKED_BYTES) {
          stream.pause();
          reject(new Unreadable('oversized'));
        }
      });
    });
  }
}

/** By way of HTML, because mammoth's raw text runs the words around a line break together. */
export async function readDocx(bytes: Uint8Array): Promise<string> {
  await refuseIfTooLarge(bytes);
  const {value: html} = await mammoth.convertToHtml(
    {buffer: Buffer.from(bytes)},
    {
      includeEmbeddedStyleMap: false,
      convertImage: mammoth.images.imgElement(async () => ({src: ''})),
    },
  );
  return convert(html, {wordwrap: false, selectors: SELECTORS, limits: {maxInputLength: Infinity}});
}
