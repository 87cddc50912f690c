jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// The real module starts a timer on import, which keeps Jest from exiting.
jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  close: jest.fn(async () => {}),
  captureException: jest.fn(),
  reactNativeErrorHandlersIntegration: jest.fn(() => ({ name: 'ReactNativeErrorHandlers' })),
}));

jest.mock('../../node_modules/expo-file-system/src/ExpoFileSystem', () => require('./expoFileSystem').nativeModule);
afterEach(() => require('./expoFileSystem').phoneDisk.reset());

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
