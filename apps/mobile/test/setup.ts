// React captures a stack trace for each element, and Jest raises this limit to 100.
Error.stackTraceLimit = 10;

// Set up on first import, because most test files never load it.
jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  reanimated.setUpTests();
  return {
    ...reanimated,
    __esModule: true,
    useReducedMotion: jest.fn(() => false),
    // A loop runs once. Otherwise each second of fake time would draw 60 frames of each spinner.
    withRepeat: (animation: unknown) => animation,
  };
});
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
// The real SDK is slow to load and starts an interval.
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  ...jest.requireActual('./standIns/bottomSheet'),
}));
jest.mock('@shopify/flash-list', () => jest.requireActual('./standIns/flashList'));
jest.mock('expo-image', () => jest.requireActual('./standIns/expoImage'));
jest.mock('expo-video', () => jest.requireActual('./standIns/expoVideo'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./fakeImageManipulator'));
jest.mock('expo-crypto', () => {
  const { hash, randomUUID } = jest.requireActual('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm: string, text: string) => hash(algorithm, text),
  };
});
jest.mock('expo-font', () => ({
  useFonts: () => [true, null],
  isLoaded: () => true,
  loadAsync: jest.fn(async () => {}),
}));
jest.mock('../src/services/haptics');
jest.mock('expo-localization', () => {
  const getLocales = jest.fn(() => [{ languageTag: 'en-IN', languageCode: 'en' }]);
  return { getLocales, useLocales: getLocales };
});
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(async () => true),
  hide: jest.fn(),
}));
