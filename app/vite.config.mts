import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {dirname} from 'node:path';
import {fileURLToPath} from 'node:url';
import babel from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig, transformWithOxc, type Plugin} from 'vite';

const webPackage = dirname(createRequire(import.meta.url).resolve('react-native-web/package.json'));
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** The toast library ships JSX in .js files. */
const toastJsx: Plugin = {
  name: 'toast-jsx',
  enforce: 'pre',
  transform: {
    filter: {id: /react-native-toast-message\/.*\.js$/},
    handler: (code, id) => transformWithOxc(code, id, {lang: 'jsx'}),
  },
};

/** Without this the bottom sheet builds, and then never opens. */
const sheetWorklets: Plugin = {
  name: 'sheet-worklets',
  transform: {
    filter: {id: /@gorhom\/bottom-sheet\/.*\.js$/, code: /reanimated|worklet/},
    async handler(code, filename) {
      const options = {
        filename,
        babelrc: false,
        configFile: false,
        plugins: ['react-native-worklets/plugin'],
      };
      return (await babel.transformAsync(code, options))?.code;
    },
  },
};

/** Writes the service worker, with the list of files that it keeps for opening offline. */
const offlineWorker: Plugin = {
  name: 'offline-worker',
  generateBundle(_options, bundle) {
    const files = [
      '/',
      '/print.html',
      ...Object.keys(bundle)
        .filter(name => name.startsWith('assets/'))
        .map(name => `/${name}`),
    ];
    const worker = readFileSync(new URL('./web/offline-worker.js', import.meta.url), 'utf8');
    this.emitFile({
      type: 'asset',
      fileName: 'offline-worker.js',
      source: `const FILES = ${JSON.stringify(files)};\n${worker}`,
    });
  },
};

const page = (name: string): string => fileURLToPath(new URL(`./web/${name}`, import.meta.url));

export default defineConfig({
  root: 'web',
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    // As a chunk that both pages share, it would cost the app one more request before it starts.
    modulePreload: {polyfill: false},
    rolldownOptions: {input: [page('index.html'), page('print.html')]},
  },
  plugins: [toastJsx, react(), sheetWorklets, offlineWorker],
  define: {global: 'globalThis', __DEV__: 'false'},
  resolve: {
    extensions,
    alias: [
      // The same icons as plain SVG, which a browser draws much faster than through react-native-svg.
      {find: /^lucide-react-native\/icons\//, replacement: 'lucide-react/icons/'},
      {find: /^react-native$/, replacement: `${webPackage}/dist/index.js`},
      {find: /^react-native-web\/dist\/cjs\//, replacement: `${webPackage}/dist/`},
    ],
  },
});
