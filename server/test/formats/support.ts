import {constants, deflateRawSync} from 'node:zlib';
import {createCanvas} from '@napi-rs/canvas';
import {grayscale, PDFDocument, PDFName, StandardFonts} from 'pdf-lib';
import {getDocument} from '../../src/documents/formats/pdf/pdfjs';
import {readFile} from '../../src/documents/formats/read-file';
import {textOfPage} from '../../src/text/pages';
import {TEST_NOW} from '../support/extract';

export const PROSE = 'The contractor shall furnish all labor and materials to replace the roof. ';

export const fileOf = bytes => ({
  id: 'a',
  name: 'File.pdf',
  bytes: new Uint8Array(Buffer.from(bytes)),
  postedAt: TEST_NOW,
  maxPages: 100,
});

export const read = async bytes => readFile(fileOf(await bytes));
export const pagesOf = reading => reading.pages.map(page => JSON.parse(page));
export const textsOf = async bytes => pagesOf(await read(bytes)).map(textOfPage);
export const textOf = async bytes => (await textsOf(bytes)).join('\f');

/** A letter-size PDF, with a page for each function. Places are in points from the top left. */
export async function drawnPdf(...painters) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const paint of painters) {
    const page = pdf.addPage([612, 792]);
    const line = (x1, y1, x2, y2) =>
      page.drawLine({start: {x: x1, y: 792 - y1}, end: {x: x2, y: 792 - y2}, thickness: 0.8});
    await paint({
      pdf,
      page,
      line,
      width: (words, size = 10) =>
        Array.from(words).reduce((sum, letter) => sum + font.widthOfTextAtSize(letter, size), 0),
      text: (words, x, y, options = {}) =>
        page.drawText(words, {font, x, y: 792 - y, size: 10, lineHeight: 12, ...options}),
      /** A tick box that stands on the baseline `y`. */
      box(x, y, isTicked = false) {
        page.drawRectangle({
          x,
          y: 791 - y,
          width: 9,
          height: 9,
          borderWidth: 0.8,
          borderColor: grayscale(0),
        });
        if (isTicked) {
          line(x, y + 1, x + 9, y - 8);
          line(x, y - 8, x + 9, y + 1);
        }
      },
      grid(xs, ys) {
        xs.forEach(x => line(x, ys[0], x, ys.at(-1)));
        ys.forEach(y => line(xs[0], y, xs.at(-1), y));
      },
    });
  }
  return Buffer.from(await pdf.save());
}

/** A PDF's page as a JPEG at 200 to the inch, turned by `degrees` as a scanner might. */
export async function photoOf(bytes, {degrees = 0, page: number = 1} = {}) {
  const standardFontDataUrl = new URL(
    'standard_fonts/',
    import.meta.resolve('pdfjs-dist/package.json'),
  ).pathname;
  const pdf = await getDocument({
    data: new Uint8Array(await bytes),
    standardFontDataUrl,
    verbosity: 0,
  }).promise;
  const page = await pdf.getPage(number);
  const viewport = page.getViewport({scale: 200 / 72});
  const [width, height] = [viewport.width, viewport.height].map(Math.round);
  const straight = createCanvas(width, height);
  await page.render({canvas: straight, viewport}).promise;
  await pdf.destroy();
  const isSideways = Math.abs(Math.round(degrees / 90)) === 1;
  const canvas = isSideways ? createCanvas(height, width) : createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((degrees * Math.PI) / 180);
  context.drawImage(straight, -width / 2, -height / 2);
  return canvas.toBuffer('image/jpeg', 70);
}

/** A PDF whose pages are only pictures. */
export async function scanOf(...photos) {
  const pdf = await PDFDocument.create();
  for (const photo of photos) {
    const picture = await pdf.embedJpg(new Uint8Array(await photo));
    const size = picture.scale(72 / 200);
    pdf.addPage([size.width, size.height]).drawImage(picture, size);
  }
  return Buffer.from(await pdf.save());
}

/** A PDF whose one page unpacks to `megabytes` of the same text. */
export async function swellingPdf(megabytes, text) {
  const block = deflateRawSync(Buffer.alloc(2 ** 20, text), {finishFlush: constants.Z_FULL_FLUSH});
  const packed = Buffer.concat([
    Buffer.from([0x78, 0x9c]),
    ...Array(megabytes).fill(block),
    deflateRawSync(''),
  ]);
  const pdf = await PDFDocument.create();
  const stream = pdf.context.register(pdf.context.stream(packed, {Filter: 'FlateDecode'}));
  pdf.addPage().node.set(PDFName.of('Contents'), stream);
  return pdf.save();
}
