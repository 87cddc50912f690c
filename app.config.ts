import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.vehicleauditchecklist';
const BRAND = '#00529B';
/** Google Play's limit. */
const HIGHEST_BUILD_NUMBER = 2_100_000_000;

/** An update needs a higher one. Version 1.2.3 gives 1020300, which leaves room for further builds of it. */
function buildNumber(): number {
  const [major = 0, minor = 0, patch = 0] = version.split('.').map((part) => parseInt(part, 10));
  const number = Number(process.env.BUILD_NUMBER || major * 1_000_000 + minor * 10_000 + patch * 100);
  if (Number.isInteger(number) && number >= 1 && number <= HIGHEST_BUILD_NUMBER) return number;
  throw new Error(`BUILD_NUMBER must be a whole number from 1 to ${HIGHEST_BUILD_NUMBER}.`);
}

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'The camera takes the photos that you attach to a question as evidence.',
    NSPhotoLibraryUsageDescription: 'Photos that you choose are attached to a question as evidence.',
    NSPhotoLibraryAddUsageDescription: 'A photo of evidence that you share with “Save Image” is added to your photos.',
  },
  de: {
    NSCameraUsageDescription: 'Mit der Kamera nehmen Sie Fotos auf, die Sie einer Frage als Nachweis beifügen.',
    NSPhotoLibraryUsageDescription: 'Fotos, die Sie auswählen, werden einer Frage als Nachweis beigefügt.',
    NSPhotoLibraryAddUsageDescription:
      'Ein Foto eines Nachweises, das Sie mit „Bild sichern“ teilen, wird Ihren Fotos hinzugefügt.',
  },
};

/** What other apps may hand over with "Open with": MIME types for Android, uniform type identifiers for iOS. */
const OPENABLE_FILES = [
  { name: 'PDF', mimeTypes: ['application/pdf'], utis: ['com.adobe.pdf'] },
  { name: 'Image', mimeTypes: ['image/*'], utis: ['public.image'] },
  {
    name: 'CSV',
    mimeTypes: ['text/csv', 'text/comma-separated-values', 'application/csv', 'text/plain'],
    utis: ['public.comma-separated-values-text', 'public.plain-text'],
  },
  { name: 'ZIP', mimeTypes: ['application/zip', 'application/x-zip-compressed'], utis: ['public.zip-archive'] },
  {
    name: 'Office document',
    mimeTypes: [
      'application/msword',
      'application/vnd.ms-excel',
      'application/vnd.ms-powerpoint',
      'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
      'application/vnd.openxmlformats-officedocument.presentationml.presentation',
      'application/vnd.oasis.opendocument.text',
      'application/vnd.oasis.opendocument.spreadsheet',
      'application/vnd.oasis.opendocument.presentation',
    ],
    utis: [
      'com.microsoft.word.doc',
      'com.microsoft.excel.xls',
      'com.microsoft.powerpoint.ppt',
      'org.openxmlformats.wordprocessingml.document',
      'org.openxmlformats.spreadsheetml.sheet',
      'org.openxmlformats.presentationml.presentation',
      'org.oasis-open.opendocument.text',
      'org.oasis-open.opendocument.spreadsheet',
      'org.oasis-open.opendocument.presentation',
    ],
  },
];

const UNUSED_PERMISSIONS = [
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'ACCESS_WIFI_STATE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
];

const photoPermissions = {
  cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
  microphonePermission: false,
};

const config: ExpoConfig = {
  name: 'Vehicle Audit Checklist',
  slug: 'vehicle-audit-checklist',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'light',
  primaryColor: BRAND,
  icon: './assets/icons/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, de: { ios: PERMISSION_TEXTS.de } },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber()),
    appleTeamId: process.env.APPLE_TEAM_ID || undefined,
    supportsTablet: true,
    infoPlist: {
      ...PERMISSION_TEXTS.en,
      // Any of these three would expose the database and the photos to a connected computer or the Files app.
      UIFileSharingEnabled: false,
      LSSupportsOpeningDocumentsInPlace: false,
      UISupportsDocumentBrowser: false,
      CFBundleDocumentTypes: OPENABLE_FILES.map(({ name, utis }) => ({
        CFBundleTypeName: name,
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: utis,
      })),
    },
  },
  android: {
    package: APP_ID,
    versionCode: buildNumber(),
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-icon.png',
      monochromeImage: './assets/icons/adaptive-icon.png',
      backgroundColor: BRAND,
    },
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: OPENABLE_FILES.flatMap(({ mimeTypes }) => mimeTypes.map((mimeType) => ({ scheme: 'content', mimeType }))),
      },
    ],
  },
  web: { bundler: 'metro', output: 'single', themeColor: BRAND, favicon: './assets/icons/favicon.png' },
  experiments: { reactCompiler: true },
  plugins: [
    // iOS 27 ends an app without a scene manifest at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-camera', { ...photoPermissions, recordAudioAndroid: false, barcodeScannerEnabled: false }],
    [
      'expo-image-picker',
      { ...photoPermissions, photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription },
    ],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    ['expo-splash-screen', { image: './assets/icons/splash.png', imageWidth: 180, backgroundColor: BRAND }],
    './plugins/withSteadyActivity',
    './plugins/withOpenedFileOnce',
    './plugins/withReleaseKey',
    './plugins/withoutDataExtraction',
    ['./plugins/withReleaseNetwork', { allowed: Boolean(process.env.EXPO_PUBLIC_SENTRY_DSN) }],
  ],
};

export default config;
