const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** A layer may import those after it, and the shared folders. */
const LAYERS = ['app', 'components', 'hooks', 'services', 'domain'];
const SHARED = ['config', 'utils', 'types'];
const TESTS = ['**/*.test.{ts,tsx}', 'tests/**'];

const DEVICE_LIBRARIES = [
  '@react-native-community/datetimepicker',
  '@react-native-ml-kit/*',
  '@sentry/*',
  '@zip.js/*',
  'expo-camera',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-localization',
  'expo-mail-composer',
  'expo-print',
  'expo-sharing',
  'expo-sqlite',
  'pdfjs-dist',
  'pdfkit',
  'react-native-blob-util',
  'react-native-pdf',
  'react-native-view-shot',
  'react-native-zip-archive',
  'tesseract.js',
];

const noDeviceLibraries = {
  group: DEVICE_LIBRARIES,
  message: 'Only services/device/ and services/db/ import device libraries.',
};

const noFrameworks = {
  regex: '^(react($|[-/])|expo($|[-/])|@expo/|@react-|nativewind)',
  message: 'domain/ is plain TypeScript, free of React and Expo.',
};

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
  message: `Imports point one way: ${LAYERS.join(' → ')}.`,
}));

const sharedZone = {
  target: SHARED,
  from: LAYERS.filter((layer) => layer !== 'domain'),
  message: 'Every layer imports the shared folders, so they import no layer above domain/.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', 'public/vendor', 'android', 'ios', '.cache', '**/.expo', 'test-results']),
  // Expo's pattern for browser code, `*.web.*`, would have these parsed as scripts.
  globalIgnores(['tsconfig.web.*']),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      // These parse every imported package, which is slow, to find what tsc finds anyway.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: [...LAYERS, ...SHARED].map((folder) => `${folder}/**/*.{ts,tsx}`),
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: [...layerZones, sharedZone] }],
      'no-restricted-imports': ['error', { patterns: [noDeviceLibraries] }],
    },
  },
  { files: ['services/device/**', 'services/db/**'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['domain/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [noDeviceLibraries, noFrameworks] }] },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    // A jest.mock factory cannot use imports.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
