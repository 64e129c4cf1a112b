// jest-expo replaces the network globals with stubs.
Object.assign(globalThis, globalThis.hostNetwork);

// React calls both for every element: the preset's clock is a mock that records each call, and
// Jest captures 100 stack frames.
performance.now = () => Date.now();
Error.stackTraceLimit = 10;

require('react-native-gesture-handler/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('./netInfo').netInfoModule);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-video', () => require('./video').videoModule);
jest.mock('expo-crypto', () => require('./crypto').cryptoModule);
jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(() => null),
  clearInitialURL: jest.fn(),
}));

// FlashList mounts rows from measured sizes, and nothing is laid out under Jest.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createMeasure = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: createMeasure(844),
    measureFirstChildLayout: createMeasure(844),
    measureItemLayout: createMeasure(100),
  };
});

// Metro resolves the package's source; its CommonJS build breaks inside worklets.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
// This hook needs a native view, and warns for every sheet when there is none.
jest.mock('@gorhom/bottom-sheet/src/hooks/useScrollableSetter', () => ({
  useScrollableSetter() {},
}));

// NativeWind does not register components or styles when NODE_ENV is "test".
require('react-native-css-interop/dist/runtime/components');
require('react-native-css-interop/dist/runtime/native/styles').injectData(
  JSON.parse(globalThis.compiledStyles),
);

require('@testing-library/react-native').configure({ asyncUtilTimeout: 20000 });

// Responses from the emulators update the app at any time, so no `act` scope can enclose them.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
