import {fileURLToPath} from 'node:url';
import {Unreadable} from '../../unreadable';
import {directLink, getDocument, type PDFDocumentProxy} from './pdfjs';

type Options = Partial<
  Exclude<
    Parameters<typeof getDocument>[0],
    string | URL | ArrayBuffer | ArrayBufferView | undefined
  >
>;

const pdfjsFolder = (name: string): string =>
  `${fileURLToPath(new URL(name, import.meta.resolve('pdfjs-dist/package.json')))}/`;

/** Opens a PDF for the time that `use` takes. */
export async function withPdf<T>(
  bytes: Uint8Array,
  options: Options,
  use: (pdf: PDFDocumentProxy) => Promise<T>,
): Promise<T> {
  const loading = getDocument({
    data: new Uint8Array(bytes),
    isEvalSupported: false,
    verbosity: 0,
    cMapUrl: pdfjsFolder('cmaps'),
    standardFontDataUrl: pdfjsFolder('standard_fonts'),
    wasmUrl: pdfjsFolder('wasm'),
    ...options,
  });
  try {
    return await use(
      await loading.promise.catch((error: Error) => {
        throw new Unreadable(error.name === 'PasswordException' ? 'locked' : 'garbled');
      }),
    );
  } finally {
    await loading.destroy();
  }
}

// These take the fonts that pdf.js would give a browser. Without one, it traces the outline of every letter.
const NO_BROWSER = {fonts: {add() {}, delete() {}}};
Object.assign(globalThis, {FontFace: class {}});

const WITHOUT_PAINTING = {
  // Enough for the picture of a tick box.
  maxImageSize: 256 * 256,
  disableFontFace: false,
  useSystemFonts: true,
  ownerDocument: NO_BROWSER as never,
};

/** The same, but quicker, for reading what its pages draw. */
export const withUnpaintedPdf = <T>(
  bytes: Uint8Array,
  use: (pdf: PDFDocumentProxy) => Promise<T>,
): Promise<T> => withPdf(bytes, {...WITHOUT_PAINTING, worker: directLink()}, use);
