const {push} = Array.prototype;
const {parse, stringify} = JSON;

export const {AnnotationMode, getDocument, normalizeUnicode, OPS} = await import('pdfjs-dist/legacy/build/pdf.mjs');
// pdf.js would load its other half with the first file.
await import(import.meta.resolve('pdfjs-dist/legacy/build/pdf.worker.mjs'));

// On Node 20, both halves replace these with slow copies, for corner cases that neither meets.
Object.assign(Array.prototype, {push});
Object.assign(JSON, {parse, stringify});

export type {PDFDocumentProxy, PDFPageProxy} from 'pdfjs-dist/legacy/build/pdf.mjs';
