import { NativeModules } from 'react-native';

const INK = 'file:///data/media/ink.png';

function withNativeModule(module) {
  NativeModules.TextRecognition = module;
  let recogniser;
  jest.isolateModules(() => {
    jest.doMock('react-native', () => ({ NativeModules, Platform: { select: () => '' } }));
    recogniser = require('./recogniser');
  });
  return recogniser.recognise;
}

test('ML Kit reads the stored file with its Latin model', async () => {
  const recognize = jest.fn(async () => ({ text: 'Maß prüfen', blocks: [] }));
  expect(await withNativeModule({ recognize })(INK, 'de')).toBe('Maß prüfen');
  expect(recognize).toHaveBeenCalledWith(INK, 'Latin');
});

test('a rejection, which is how iOS says that it found nothing, is no text', async () => {
  const recognize = () => Promise.reject(new Error('Text recognition failed'));
  expect(await withNativeModule({ recognize })(INK, 'en')).toBe('');
});

test('a build without the native module says so', async () => {
  await expect(withNativeModule(undefined)(INK, 'en')).rejects.toThrow('linked');
});
