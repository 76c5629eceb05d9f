const preset = require('@react-native/jest-preset');

const SHIPPED_UNCOMPILED =
  '@?react-native[^/]*|@react-navigation|@shopify/flash-list|@gorhom|lucide-react-native|standard-navigation|immer|react-redux|@reduxjs|uuid';

/** The same tests run as each phone would resolve the code, so that nothing works only in a browser. */
const asPlatform = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {...preset.haste, defaultPlatform: platform, platforms: [platform, 'native']},
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/test/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/support/setup.js'],
  transform: {'^.+\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${SHIPPED_UNCOMPILED})/)`],
});

module.exports = {projects: ['ios', 'android'].map(asPlatform), testTimeout: 180_000};
