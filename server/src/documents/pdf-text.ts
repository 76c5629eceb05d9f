import {fileURLToPath} from 'node:url';
import {getDocument, type PDFPageProxy} from 'pdfjs-dist/legacy/build/pdf.mjs';
import {typedText, type Annotation} from './form-fields';
import {Unreadable} from './unreadable';

type PdfInfo = {IsXFAPresent?: boolean; IsAcroFormPresent?: boolean; IsCollectionPresent?: boolean};

const pdfjsFolder = (name: string): string =>
  `${fileURLToPath(new URL(name, import.meta.resolve('pdfjs-dist/package.json')))}/`;

/** A filled form keeps its values apart from the page's text, so they follow it, each with its label. */
async function textOf(page: PDFPageProxy): Promise<string> {
  const {items} = await page.getTextContent();
  const printed = items.map(item => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : ''));
  const typed = ((await page.getAnnotations()) as Annotation[]).flatMap(field => {
    const value = typedText(field);
    const label = (field.alternativeText || field.fieldName)?.replace(/[\s.:]{1,5}$/, '');
    return value ? [label ? `${label}: ${value}` : value] : [];
  });
  page.cleanup();
  return [printed.join(''), ...typed].join('\n');
}

/** The text of each page. `pages` is null when there are more than `maxPages`. */
export async function readPdf(
  bytes: Uint8Array,
  maxPages: number,
): Promise<{pageCount: number; pages: string[] | null}> {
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
  const pages: string[] = [];
  for (let number = 1; number <= pageCount; number++) {
    // One damaged page is skipped, and counted with the blank ones.
    pages.push(
      await pdf
        .getPage(number)
        .then(textOf)
        .catch(() => ''),
    );
  }
  return {pageCount, pages};
}
