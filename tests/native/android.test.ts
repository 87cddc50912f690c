import { AndroidConfig, XML } from 'expo/config-plugins';

import { GeneratedProject } from './generatedProject';

const { readAndroidManifestAsync, getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;
const MAIN = 'app/src/main/AndroidManifest.xml';
const RELEASE = 'app/src/release/AndroidManifest.xml';

const project = new GeneratedProject('android');
const manifestAt = (file: string) => readAndroidManifestAsync(project.pathOf(file));

async function permissionsIn(file: string) {
  const entries = (await manifestAt(file)).manifest['uses-permission'] ?? [];
  const names = (removed: boolean) =>
    entries
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  return { asked: names(false), removed: names(true) };
}

afterAll(() => project.remove());

describe('the Android project without a Sentry DSN', () => {
  beforeAll(() => project.generate());

  it('turns with the device and makes room for the keyboard', async () => {
    expect(getMainActivityOrThrow(await manifestAt(MAIN)).$).toMatchObject({
      'android:screenOrientation': 'unspecified',
      'android:windowSoftInputMode': 'adjustResize',
    });
  });

  it('asks for no microphone, storage or overlay, whatever a library adds', async () => {
    expect(await permissionsIn(MAIN)).toEqual({
      asked: ['CAMERA', 'INTERNET', 'VIBRATE'],
      removed: [
        'ACCESS_WIFI_STATE',
        'DOWNLOAD_WITHOUT_NOTIFICATION',
        'READ_EXTERNAL_STORAGE',
        'RECORD_AUDIO',
        'SYSTEM_ALERT_WINDOW',
        'WRITE_EXTERNAL_STORAGE',
      ],
    });
  });

  it('has no network in a release, and keeps it in a development build', async () => {
    expect(await permissionsIn(RELEASE)).toEqual({ asked: [], removed: ['INTERNET'] });
    expect((await permissionsIn('app/src/debug/AndroidManifest.xml')).removed).not.toContain('INTERNET');
  });

  it('keeps its data out of cloud backups and transfers to a new device', async () => {
    expect(getMainApplicationOrThrow(await manifestAt(MAIN)).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });

    const exclude = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
      $: { domain, path: '.' },
    }));
    expect(await XML.parseXMLAsync(project.read('app/src/main/res/xml/data_extraction_rules.xml'))).toEqual({
      'data-extraction-rules': { 'cloud-backup': [{ exclude }], 'device-transfer': [{ exclude }] },
    });
  });

  it('opens documents that another app hands over, and no links', async () => {
    const filters = getMainActivityOrThrow(await manifestAt(MAIN))['intent-filter'] ?? [];
    const data = filters.flatMap((filter) => filter.data ?? []).map(({ $ }) => $);
    expect(new Set(data.map((entry) => entry['android:scheme']))).toEqual(new Set(['content']));
    expect(data.map((entry) => entry['android:mimeType'])).toEqual(
      expect.arrayContaining(['application/pdf', 'image/*', 'text/csv', 'application/zip', 'application/msword']),
    );
  });

  it('leaves out the barcode scanner', () => {
    expect(project.read('gradle.properties')).toContain('expo.camera.barcode-scanner-enabled=false');
  });

  it('has an adaptive icon and a splash screen on the brand colour', () => {
    const colors = project.read('app/src/main/res/values/colors.xml');
    expect(colors).toContain('"iconBackground">#00529B<');
    expect(colors).toContain('"splashscreen_background">#00529B<');
    expect(project.read('app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
  });
});

describe('the Android project, generated again with a Sentry DSN', () => {
  beforeAll(() => project.generate({ sentryDsn: 'https://key@sentry.invalid/1' }));

  it('keeps the network in a release, and gains no other permission', async () => {
    expect(project.has(RELEASE)).toBe(false);
    expect((await permissionsIn(MAIN)).asked).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
  });
});
