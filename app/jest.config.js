const preset = require('@react-native/jest-preset');

const SHIPPED_UNCOMPILED =
  '@?react-native[^/]*|@react-navigation|@shopify/flash-list|@gorhom|lucide-react-native|standard-navigation|immer|react-redux|@reduxjs|uuid';

/** The same tests run as each phone would resolve the code, so that nothing works only in a browser. */
const asPlatform = platform => ({
  ...preset,
  displayName: platform,
  globals: {PLATFORM: platform},
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/test/*.test.[jt]s?(x)'],
  setupFiles: [
    ...preset.setupFiles,
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    './test/support/setup.js',
  ],
  // The tests themselves stay with Babel, which hoists their mocks.
  transform: {
    '(node_modules|(app|core)/src)/.+\\.(m?js|tsx?)$': './test/support/compile.js',
    ...preset.transform,
  },
  transformIgnorePatterns: [`node_modules/(?!(${SHIPPED_UNCOMPILED})/)`],
});

module.exports = {
  projects: ['ios', 'android'].map(asPlatform),
  maxWorkers: 2,
  testTimeout: 180_000,
};
