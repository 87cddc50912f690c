import { AndroidConfig, XML } from 'expo/config-plugins';
import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { version } from '@/package.json';
import { ROOT } from '@/scripts/lib/project';

import { GeneratedProject, NO_SETTINGS } from './generatedProject';

const { readAndroidManifestAsync, getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;
const MAIN = 'app/src/main/AndroidManifest.xml';
const RELEASE = 'app/src/release/AndroidManifest.xml';
const ACTIVITY = 'app/src/main/java/app/vehicleauditchecklist/MainActivity.kt';
const KEY = { ANDROID_KEYSTORE_PASSWORD: 'store secret', ANDROID_KEY_ALIAS: 'upload' };

const project = new GeneratedProject('android');
const manifestAt = (file: string) => readAndroidManifestAsync(project.pathOf(file));

const gradle = () => project.read('app/build.gradle');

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

describe('the Android project without a Sentry DSN or a key', () => {
  beforeAll(() => project.generate());

  it('turns with the device and makes room for the keyboard', async () => {
    expect(getMainActivityOrThrow(await manifestAt(MAIN)).$).toMatchObject({
      'android:screenOrientation': 'unspecified',
      'android:windowSoftInputMode': 'adjustResize',
    });
  });

  it('keeps its activity when a keyboard is attached, or the text or display size changes', async () => {
    const changes = getMainActivityOrThrow(await manifestAt(MAIN)).$['android:configChanges'].split('|');
    expect(changes).toEqual([...new Set(changes)]);
    expect(changes).toEqual(
      expect.arrayContaining(['keyboard', 'navigation', 'fontScale', 'density', 'orientation', 'screenSize', 'locale']),
    );
  });

  it('forgets the file of an old intent before React Native starts, and keeps that of a new one', () => {
    const activity = project.read(ACTIVITY);
    expect(activity).toMatch(/^import android.content.Intent$/m);
    expect(activity).toContain('intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY');
    expect(activity).toMatch(
      /fun onCreate[^}]*if \(savedInstanceState != null \|\| isFromRecents\(intent\)\) intent.setData\(null\)[^}]*super.onCreate/,
    );
    expect(activity).toMatch(/fun onNewIntent[^}]*setIntent\(intent\)\s+super.onNewIntent/);
  });

  it('takes its build number from the version', () => {
    const digits = version.split('.').map((part) => part.padStart(2, '0'));
    expect(gradle()).toContain(`versionCode ${Number(`${digits.join('')}00`)}\n`);
  });

  it('refuses to build a release, which the template would sign with the debug key', () => {
    const afterTemplate = gradle().slice(gradle().lastIndexOf('signingConfigs.debug'));
    expect(afterTemplate).toContain('android.buildTypes.release.signingConfig = null');
    expect(afterTemplate).toMatch(/packageRelease.*bundleRelease.*\s+throw new GradleException\('A release needs/);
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

describe('the Android project, generated again with a Sentry DSN, a key and a build number', () => {
  beforeAll(() => {
    const keystore = "Jo's $key.jks";
    writeFileSync(path.join(project.root, keystore), '');
    const dsn = 'https://key@sentry.invalid/1';
    project.generate({ ...KEY, ANDROID_KEYSTORE: keystore, BUILD_NUMBER: '1000007', EXPO_PUBLIC_SENTRY_DSN: dsn });
  });

  it('signs a release with that key, under that number, and holds no password', () => {
    const afterTemplate = gradle().slice(gradle().lastIndexOf('signingConfigs.debug'));
    expect(afterTemplate).toMatch(/storeFile = file\('.+Jo\\'s \$key.jks'\)/);
    expect(afterTemplate).toContain("keyAlias = 'upload'");
    expect(afterTemplate).toContain('buildTypes.release.signingConfig = signingConfigs.release');
    expect(gradle()).toContain('versionCode 1000007\n');
    expect(gradle()).not.toMatch(/store secret|GradleException/);
  });

  it('keeps the network in a release, and gains no other permission', async () => {
    expect(project.has(RELEASE)).toBe(false);
    expect((await permissionsIn(MAIN)).asked).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
  });
});

it.each(['1.5', '0', 'next'])('a build number of "%s" is refused', (BUILD_NUMBER) => {
  expect(() => project.generate({ BUILD_NUMBER })).toThrow('BUILD_NUMBER must be a whole number');
});

it.each([
  ['no key', '', 'A release needs your own key'],
  ['a keystore that is missing', 'gone.jks', 'does not exist'],
  ['a keystore that the build would delete', 'android/app/upload.jks', 'must lie outside android/'],
])('the command for a release with %s stops before it builds', (_, ANDROID_KEYSTORE, message) => {
  const command = [path.join(ROOT, 'scripts/runOnPhone.js'), 'android', '--variant', 'release'];
  const env = { ...process.env, ...NO_SETTINGS, ...KEY, ANDROID_KEYSTORE };
  const { status, stdout, stderr } = spawnSync(process.execPath, command, { env, encoding: 'utf8' });
  expect([status, stdout, stderr]).toEqual([1, '', expect.stringContaining(message)]);
});
