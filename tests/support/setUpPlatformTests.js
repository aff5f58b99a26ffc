require('react-native-gesture-handler/jestSetup');

// As on a phone. Without it expo-router assumes a server, and runs its layout effects late.
globalThis.navigator = { product: 'ReactNative' };

// React captures a stack trace for each element, and Jest raises Node's limit of 10 frames to 100.
Error.stackTraceLimit = 10;

// The preset's `jest.fn` would record each of the calls that React makes for every component.
performance.now = Date.now;

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// The official mock lacks `useReducedMotion`. It is extended at its own path, from which
// `expo-router/testing-library` loads it again.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: jest.fn(() => false),
}));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The official mock lacks `__esModule` and `useBottomSheetScrollableCreator`.
jest.mock('@gorhom/bottom-sheet', () => {
  const { ScrollView } = require('react-native');
  const renderScrollView = (props) => <ScrollView {...props} />;
  return {
    __esModule: true,
    ...require('@gorhom/bottom-sheet/mock'),
    useBottomSheetScrollableCreator: () => renderScrollView,
  };
});

// FlashList renders no row until it has measured its viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 72 }),
}));
