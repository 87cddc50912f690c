jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// The real module starts a timer on import, which keeps Jest from exiting.
jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  close: jest.fn(async () => {}),
  captureException: jest.fn(),
  reactNativeErrorHandlersIntegration: jest.fn(() => ({ name: 'ReactNativeErrorHandlers' })),
}));

jest.mock('../../node_modules/expo-file-system/src/ExpoFileSystem', () => require('./expoFileSystem').nativeModule);
jest.mock('expo-file-system/legacy', () => require('./expoFileSystem').legacy);
globalThis.XMLHttpRequest = require('./expoFileSystem').BlobRequest;
afterEach(() => require('./expoFileSystem').phoneDisk.reset());

// Under Jest it would look for a browser's sensors.
jest.mock('../../node_modules/react-native-reanimated/lib/module/hook/useAnimatedSensor', () => ({
  useAnimatedSensor: () => ({ sensor: require('./screenSensor').screenSensor }),
}));

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('../../node_modules/expo-sqlite/build/ExpoSQLite', () => require('./expoSqlite'));
jest.mock('../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync() {},
  unregisterDatabaseForDevToolsAsync() {},
}));

jest.mock('react-native-blob-util', () => ({
  ios: { excludeFromBackupKey: jest.fn() },
  fs: {
    hash: async (path, algorithm) =>
      require('node:crypto').createHash(algorithm).update(require('node:fs').readFileSync(path)).digest('hex'),
  },
}));

jest.mock('@react-native-community/datetimepicker', () => require('./nativeViews').DatePicker);
