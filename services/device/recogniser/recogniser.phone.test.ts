import { NativeModules } from 'react-native';

const INK = 'file:///data/media/ink.png';

const recognize = jest.fn();
NativeModules.TextRecognition = { recognize };
const { recognise } = require('./index');

test('ML Kit reads the stored file with its Latin model', async () => {
  recognize.mockResolvedValue({ text: 'Maß prüfen', blocks: [] });
  expect(await recognise(INK, 'de')).toBe('Maß prüfen');
  expect(recognize).toHaveBeenCalledWith(INK, 'Latin');
});

test('a rejection, which is how iOS says that it found nothing, is no text', async () => {
  recognize.mockRejectedValue(new Error('Text recognition failed'));
  expect(await recognise(INK, 'en')).toBe('');
});

test('a module that cannot be called is an error', async () => {
  recognize.mockImplementation(() => {
    throw new Error('Not linked');
  });
  await expect(recognise(INK, 'en')).rejects.toThrow('Not linked');
});
