/* eslint-env jest */
// Native modules, replaced by their packages' own stand-ins where they ship one.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@bugsnag/react-native', () => ({}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  isErrorWithCode: error => 'code' in error,
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
}));
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));
jest.mock('../../modules/store-billing/src/NativeStoreBilling', () => ({
  __esModule: true,
  default: require('./store-module').createStoreModule(),
}));

require('react-native').Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale: 1}});
