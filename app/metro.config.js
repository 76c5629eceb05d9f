const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {BUILD_SETTINGS} = require('./build-settings');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm hoists packages, and core lives, one level up.
  watchFolders: [path.resolve(__dirname, '..')],
  // Otherwise Metro would reuse files compiled with other settings.
  cacheVersion: BUILD_SETTINGS.map(name => process.env[name]).join(),
});
