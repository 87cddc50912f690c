import plist from '@expo/plist';

import { GeneratedProject } from './generatedProject';

const APP = 'VehicleAuditChecklist';
const PERMISSION_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const project = new GeneratedProject('ios');
const info = () => plist.parse(project.read(`${APP}/Info.plist`));
const buildSetting = (name: string) =>
  [...project.read(`${APP}.xcodeproj/project.pbxproj`).matchAll(new RegExp(`${name} = "?([^";]+)`, 'g'))].map(
    ([, value]) => value,
  );

beforeAll(() => project.generate({ BUILD_NUMBER: '1000007', APPLE_TEAM_ID: 'ABCDE12345' }));
afterAll(() => project.remove());

describe('the iOS project', () => {
  it('starts in a scene, as iOS 27 demands, and only there', () => {
    expect(info().UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
      },
    });
    const appDelegate = project.read(`${APP}/AppDelegate.swift`);
    expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toContain('startReactNative');
  });

  it('has the configured build number and team, so that it installs as an update', () => {
    expect(info().CFBundleVersion).toBe('1000007');
    expect(new Set(buildSetting('DEVELOPMENT_TEAM'))).toEqual(new Set(['ABCDE12345']));
  });

  it('runs on iPhone and iPad', () => {
    expect(new Set(buildSetting('TARGETED_DEVICE_FAMILY'))).toEqual(new Set(['1,2']));
  });

  it.each(['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad'])('turns in %s', (key) => {
    expect(info()[key]).toEqual(
      expect.arrayContaining(
        ['Portrait', 'LandscapeLeft', 'LandscapeRight'].map((way) => `UIInterfaceOrientation${way}`),
      ),
    );
  });

  it('targets an iOS that ML Kit and the zip library support', () => {
    const targets = buildSetting('IPHONEOS_DEPLOYMENT_TARGET').map(Number);
    expect(targets).not.toEqual([]);
    expect(Math.min(...targets)).toBeGreaterThanOrEqual(15.5);
  });

  it('asks for the camera and the photos alone, "Save Image" in the share sheet included', () => {
    expect(
      Object.keys(info())
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual(PERMISSION_KEYS);
    expect(plist.parse(project.read(`${APP}/${APP}.entitlements`))).toEqual({});
  });

  it.each([
    ['de', 'Nachweis'],
    ['en', 'evidence'],
  ])('explains each permission in %s', (language, word) => {
    const texts = project.read(`${APP}/Supporting/${language}.lproj/InfoPlist.strings`);
    for (const key of PERMISSION_KEYS) expect(texts).toMatch(new RegExp(`${key} = ".*${word}`));
  });

  it('shows its folder neither to a computer nor to the Files app', () => {
    expect(info()).toMatchObject({
      UIFileSharingEnabled: false,
      LSSupportsOpeningDocumentsInPlace: false,
      UISupportsDocumentBrowser: false,
    });
  });

  it('opens documents that another app hands over', () => {
    const types: { LSItemContentTypes: string[] }[] = info().CFBundleDocumentTypes;
    expect(types.flatMap((type) => type.LSItemContentTypes)).toEqual(
      expect.arrayContaining([
        'com.adobe.pdf',
        'public.image',
        'public.comma-separated-values-text',
        'public.zip-archive',
        'com.microsoft.word.doc',
      ]),
    );
  });

  it('stays light, and starts with its own splash screen', () => {
    expect(info()).toMatchObject({ UIUserInterfaceStyle: 'Light', UILaunchStoryboardName: 'SplashScreen' });
    expect(project.has(`${APP}/Images.xcassets/SplashScreenLogo.imageset/image.png`)).toBe(true);
  });
});
