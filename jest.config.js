const SCRIPTS = '\\.[jt]sx?$';

const shared = {
  modulePathIgnorePatterns: ['<rootDir>/(dist|public|android|ios|\\.cache)/'],
};

/** Domain and services, with a stand-in for each device adapter that has one. */
const node = {
  ...shared,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts', '!**/*.phone.test.ts'],
  // The hashes, the workbooks, the picture measurer, the line breaker and its tables are ES modules.
  transform: {
    '\\.tsx?$|/node_modules/(@noble/hashes|hucre|image-dimensions|linebreak|unicode-trie)/': [
      '@sucrase/jest-plugin',
      { jsxRuntime: 'automatic', disableESTransforms: true },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!@noble/hashes/|hucre/|image-dimensions/|linebreak/|unicode-trie/)'],
  moduleNameMapper: {
    '^expo-sqlite$': '<rootDir>/tests/standIns/expoSqlite.ts',
    '^@/services/device/(.+)$': ['<rootDir>/tests/standIns/$1.ts', '<rootDir>/services/device/$1'],
    '^@/(.+)$': '<rootDir>/$1',
  },
  setupFilesAfterEnv: ['<rootDir>/tests/standIns/setup.ts'],
};

/** Screens and the real phone adapters, against mocks of the libraries. */
function phone(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = preset.transform[SCRIPTS];
  // Jest cannot run `import()`, which Expo's preset leaves to Metro.
  const plugins = ['@babel/plugin-transform-dynamic-import'];
  const babel = [babelJest, { ...babelOptions, plugins }];
  return {
    ...preset,
    ...shared,
    displayName: platform,
    testMatch: ['**/*.phone.test.{ts,tsx}'],
    transform: { ...preset.transform, [SCRIPTS]: babel, '\\.mjs$': babel },
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      '\\.css$': '<rootDir>/tests/native/emptyModule.js',
      // Metro takes the source, whose gesture callbacks Babel can turn into worklets.
      '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '<rootDir>/node_modules/$1/src/components/$2',
      ...preset.moduleNameMapper,
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace(
        '(?!(',
        '(?!(nativewind|@noble/hashes|hucre|linebreak|unicode-trie|image-dimensions|@shopify/flash-list|yoga-layout|',
      ),
    ),
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/native/libraryMocks.js'],
  };
}

module.exports = { projects: [node, phone('ios'), phone('android')], testTimeout: 60_000 };
