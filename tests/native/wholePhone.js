/** The remaining native libraries, for tests that run the whole app. Import this before anything of the app. */
const { Platform } = require('react-native');

const { compileStyles } = require('./nativeStyles');
const { nativeZip } = require('./zipArchive');

nativeZip.install();

// A toast's timer would keep Jest from exiting.
const startTimer = setTimeout;
globalThis.setTimeout = (...timer) => startTimer(...timer).unref();

// NativeWind leaves both steps to Metro.
require('react-native-css-interop/dist/runtime/components');
require('react-native-css-interop/dist/runtime/native/styles').injectData(compileStyles(Platform.OS));

// Jest's scroll view has no native side, of which Reanimated warns.
const { configureReanimatedLogger, ReanimatedLogLevel } = require('react-native-reanimated');
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-font', () => ({ isLoaded: () => true, loadAsync: async () => {} }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ getPendingResultAsync: async () => null }));
jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn(async () => ({ text: '' })) }));

/** The "PDF" holds the HTML that it was given. */
jest.mock('expo-print', () => ({
  printToFileAsync: async ({ html }) => ({
    uri: require('./expoFileSystem').phoneDisk.write(`Caches/Print/${require('node:crypto').randomUUID()}.pdf`, html),
  }),
}));

jest.mock('expo-image-manipulator', () => {
  const sharp = require('sharp');
  const { phoneDisk } = require('./expoFileSystem');
  async function render(source, size) {
    const picture = sharp(source.bytes ?? phoneDisk.read(source)).resize(size);
    const { data: bytes, info } = await picture.toBuffer({ resolveWithObject: true });
    const { width, height } = info;
    const name = () => `Caches/ImageManipulator/${require('node:crypto').randomUUID()}.jpg`;
    const saveAsync = async () => ({ width, height, uri: phoneDisk.write(name(), bytes) });
    return { bytes, width, height, saveAsync, release() {} };
  }
  function manipulate(source) {
    let size;
    return { resize: (wanted) => (size = wanted), renderAsync: () => render(source, size), release() {} };
  }
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg', PNG: 'png' } };
});

jest.mock('expo-camera', () => require('./nativeViews').camera);
jest.mock('react-native-pdf', () => require('./nativeViews').Pdf);
jest.mock('@shopify/flash-list', () => ({ FlashList: require('./nativeViews').FlashList }));
