import {fileURLToPath} from 'node:url';
import {getDocument, type PDFPageProxy} from 'pdfjs-dist/legacy/build/pdf.mjs';
import {pageOfText, type Line, type PageContent} from '../../text/pages';
import {Unreadable} from '../unreadable';
import {typedText, type Annotation} from './form-fields';

type PdfInfo = {IsXFAPresent?: boolean; IsAcroFormPresent?: boolean; IsCollectionPresent?: boolean};

const pdfjsFolder = (name: string): string =>
  `${fileURLToPath(new URL(name, import.meta.resolve('pdfjs-dist/package.json')))}/`;

type TextRun = {str: string; hasEOL: boolean; transform: number[]; width: number; height: number};

function linesOf(runs: TextRun[], pageTop: number): Line[] {
  const lines: Line[] = [];
  let line: Required<Line> | undefined;
  for (const {str, hasEOL, transform, width, height} of runs) {
    const [x = 0, baseline = 0] = transform.slice(4).map(Math.round);
    if (!line) {
      line = {
        text: '',
        box: {x, y: Math.round(pageTop - baseline - height), width: 0, height: Math.round(height)},
      };
      lines.push(line);
    }
    line.text += str;
    line.box.width = Math.max(line.box.width, Math.round(x + width - line.box.x));
    line = hasEOL ? undefined : line;
  }
  return lines;
}

async function contentOf(page: PDFPageProxy): Promise<PageContent> {
  const pageTop = page.view[3]!;
  const {items} = await page.getTextContent();
  const fields = ((await page.getAnnotations()) as Annotation[]).flatMap(field => {
    const value = typedText(field);
    const label = (field.alternativeText || field.fieldName)?.replace(/[\s.:]{1,5}$/, '') ?? '';
    const [x = 0, bottom = 0, right = 0, top = 0] = field.rect.map(Math.round);
    return value
      ? [{label, value, box: {x, y: pageTop - top, width: right - x, height: top - bottom}}]
      : [];
  });
  page.cleanup();
  return {
    lines: linesOf(
      items.filter(item => 'str' in item),
      pageTop,
    ),
    fields,
  };
}

/** What each page holds. `pages` is null when there are more than `maxPages`. */
export async function readPdf(
  bytes: Uint8Array,
  maxPages: number,
): Promise<{pageCount: number; pages: PageContent[] | null}> {
  const pdf = await getDocument({
    data: bytes,
    isEvalSupported: false,
    verbosity: 0,
    cMapUrl: pdfjsFolder('cmaps'),
    standardFontDataUrl: pdfjsFolder('standard_fonts'),
  }).promise.catch((error: Error) => {
    throw new Unreadable(error.name === 'PasswordException' ? 'locked' : 'garbled');
  });
  const info = (await pdf.getMetadata()).info as PdfInfo;
  // Portfolios and XFA forms hold one page, which only asks for Adobe's reader.
  if (info.IsCollectionPresent || (info.IsXFAPresent && !info.IsAcroFormPresent)) {
    throw new Unreadable('unsupported');
  }
  const pageCount = pdf.numPages;
  if (pageCount > maxPages) {
    return {pageCount, pages: null};
  }
  const pages: PageContent[] = [];
  for (let number = 1; number <= pageCount; number++) {
    // One damaged page is skipped, and counted with the blank ones.
    pages.push(
      await pdf
        .getPage(number)
        .then(contentOf)
        .catch(() => pageOfText('')),
    );
  }
  return {pageCount, pages};
}
