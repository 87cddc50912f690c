import { TextDecoder } from 'expo/src/winter/TextDecoder';

import { readCsv } from '@/domain/csv/readCsv';

// Hermes has no decoder of its own, so a phone uses Expo's.
beforeAll(() => Object.defineProperty(globalThis, 'TextDecoder', { value: TextDecoder }));

test('Expo’s decoder drops the byte order mark, and refuses another encoding', () => {
  const bytes = (text, encoding) => Uint8Array.from(Buffer.from(text, encoding));
  expect(readCsv(bytes('\ufeffMaß;Öl 😀'))[0].cells).toEqual(['Maß', 'Öl 😀']);
  expect(readCsv(bytes('a;Maß').slice(0, -1), { isCut: true })[0].cells).toEqual(['a', 'Ma']);
  expect(() => readCsv(bytes('Maß;Öl', 'latin1'))).toThrow('catalogues.errors.notUtf8');
});
