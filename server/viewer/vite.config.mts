import {cpSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';

const OUTPUT = fileURLToPath(new URL('../dist/viewer', import.meta.url));

/** pdf.js asks for these by name, when a file needs them. */
const PDFJS_DATA = ['cmaps', 'iccs', 'standard_fonts', 'wasm'];

function copyPdfjsData(): void {
  for (const name of PDFJS_DATA) {
    const folder = new URL(name, import.meta.resolve('pdfjs-dist/package.json'));
    cpSync(folder, `${OUTPUT}/pdfjs/${name}`, {recursive: true});
  }
}

export default defineConfig({
  base: './',
  plugins: [{name: 'pdfjs-data', closeBundle: copyPdfjsData}],
  build: {
    outDir: OUTPUT,
    emptyOutDir: true,
    // Older than pdf.js runs on: those phones are shown a PDF's text.
    target: ['chrome100', 'safari15'],
    chunkSizeWarningLimit: 1000,
  },
});
