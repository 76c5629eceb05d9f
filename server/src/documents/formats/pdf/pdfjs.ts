const {push} = Array.prototype;
const {parse, stringify} = JSON;

const display = await import('pdfjs-dist/legacy/build/pdf.mjs');
const parser = await import(import.meta.resolve('pdfjs-dist/legacy/build/pdf.worker.mjs'));

// On Node 20, both halves replace these with slow copies, for corner cases that neither meets.
Object.assign(Array.prototype, {push});
Object.assign(JSON, {parse, stringify});

export const {AnnotationMode, getDocument, normalizeUnicode, OPS} = display;
export type {PDFDocumentProxy, PDFPageProxy} from 'pdfjs-dist/legacy/build/pdf.mjs';

type Message = {chunk?: {fnArray?: number[]; argsArray: unknown[]}};
type Listener = (event: {data: Message}) => void;

/**
 * Joins pdf.js's two halves for one file, without the copying of every glyph that its own link does.
 * It is not for painting, which changes what it is sent.
 */
export function directLink(): InstanceType<typeof display.PDFWorker> {
  const listeners: Listener[] = [];
  const port = {
    addEventListener: (_: string, listener: Listener) => listeners.push(listener),
    postMessage(message: Message) {
      const {chunk} = message;
      // The parser empties these two lists as soon as it has sent them.
      const data = chunk?.fnArray
        ? {
            ...message,
            chunk: {...chunk, fnArray: [...chunk.fnArray], argsArray: [...chunk.argsArray]},
          }
        : message;
      Promise.resolve().then(() => listeners.forEach(listener => listener({data})));
    },
  };
  parser.WorkerMessageHandler.initializeFromPort(port);
  return display.PDFWorker.create({port: port as never, verbosity: 0});
}
