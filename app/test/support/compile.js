// React Native's Babel preset is slow over the app's libraries, so Jest compiles with esbuild.
// test/native/bundles.test.js covers the Babel build.
const {createHash} = require('node:crypto');
const {readFileSync} = require('node:fs');
const {extname} = require('node:path');
const babel = require('@babel/core');
const esbuild = require('esbuild');

const LOADERS = {'.ts': 'ts', '.tsx': 'tsx'};
const VERSION = readFileSync(__filename) + esbuild.version + babel.version;

const withoutFlow = (source, filename) =>
  babel.transformSync(source, {
    filename,
    configFile: false,
    babelrc: false,
    plugins: [
      'babel-plugin-syntax-hermes-parser',
      'babel-plugin-transform-flow-enums',
      '@babel/plugin-transform-flow-strip-types',
    ],
  }).code;

module.exports = {
  getCacheKey: (source, filename) =>
    createHash('sha1').update(VERSION).update(filename).update(source).digest('hex'),
  process: (source, filename) =>
    esbuild.transformSync(source.includes('@flow') ? withoutFlow(source, filename) : source, {
      loader: LOADERS[extname(filename)] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      ...(!filename.includes('node_modules') && {sourcefile: filename, sourcemap: true}),
      supported: {'dynamic-import': false},
    }),
};
