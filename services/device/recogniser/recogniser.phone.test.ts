import { NativeModules, Platform } from 'react-native';

const INK = 'file:///data/media/ink.png';

const recognize = jest.fn();
NativeModules.TextRecognition = { recognize };
const { recognise } = require('./index');

test('ML Kit reads the stored file with its Latin model', async () => {
  recognize.mockResolvedValue({ text: 'Maß prüfen', blocks: [] });
  expect(await recognise(INK, 'de')).toBe('Maß prüfen');
  expect(recognize).toHaveBeenCalledWith(INK, 'Latin');
});

test('an empty result is no text', async () => {
  recognize.mockResolvedValue({ text: '', blocks: [] });
  expect(await recognise(INK, 'en')).toBe('');
});

test('a rejection is how iOS says that it found nothing, and on Android a failure', async () => {
  recognize.mockRejectedValue(new Error('Text recognition failed'));
  const outcome = await recognise(INK, 'en').catch(({ code }) => code);
  expect(outcome).toBe(Platform.OS === 'ios' ? '' : 'ink.errors.recogniserFailed');
});

test.each([
  ['a development build', true, '', true],
  ['a release with crash reports', false, 'https://key@sentry.invalid/1', true],
  ['a release without, which on Android has no network', false, '', Platform.OS === 'ios'],
])('whether metrics can be sent in %s', (_, isDevelopment, dsn, expected) => {
  jest.replaceProperty(globalThis, '__DEV__', isDevelopment);
  process.env.EXPO_PUBLIC_SENTRY_DSN = dsn;
  jest.isolateModules(() => expect(require('./index').sendsMetrics).toBe(expected));
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
  jest.restoreAllMocks();
});

test('a module that cannot be called is an error', async () => {
  recognize.mockImplementation(() => {
    throw new Error('Not linked');
  });
  await expect(recognise(INK, 'en')).rejects.toThrow('Not linked');
});
