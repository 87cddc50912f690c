import { Platform } from 'react-native';

import { phoneDisk } from '@/tests/native/expoFileSystem';

import { imaging } from './imaging';
import { rasteriser } from './rasteriser';

// A "picture" here is a format's signature, a bar, and its upright size as JSON.
const mockNative = { held: 0, saved: 0, savesNothing: false, resizes: [] };

jest.mock('./rasteriser', () => ({ rasteriser: { render: jest.fn() } }));
jest.mock('expo-image-manipulator', () => {
  const { phoneDisk: disk } = require('@/tests/native/expoFileSystem');
  const held = (object) => (mockNative.held++, { ...object, release: () => mockNative.held-- });
  const load = (source) => source.picture ?? JSON.parse(disk.read(source).toString().split('|')[1]);
  function manipulate(source) {
    let size;
    async function renderAsync() {
      const picture = { ...load(source), ...size };
      const saveAsync = async (options) => {
        const content = mockNative.savesNothing ? '' : `|${JSON.stringify({ ...picture, ...options })}`;
        return { ...picture, uri: disk.write(`Caches/ImageManipulator/${mockNative.saved++}`, content) };
      };
      return held({ ...picture, picture, saveAsync });
    }
    return held({ resize: (wanted) => mockNative.resizes.push((size = wanted).width), renderAsync });
  }
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg', PNG: 'png' } };
});

const JPEG = '\xff\xd8\xff';
const file = (signature, picture, name = 'shot') =>
  phoneDisk.write(`Caches/${name}`, Buffer.from(`${signature}|${JSON.stringify(picture)}`, 'latin1'));
const contentOf = ({ uri }) => JSON.parse(phoneDisk.read(uri).toString().slice(1));

beforeEach(() => Object.assign(mockNative, { held: 0, savesNothing: false, resizes: [] }));
afterEach(() => expect(mockNative.held).toBe(0));

test('a large picture is reduced in steps of at most half, and saved as JPEG', async () => {
  const picture = await imaging.open(file(JPEG, { width: 6000, height: 8000 }), 2048);
  const [full, small] = [await picture.jpeg(2048, 0.85), await picture.jpeg(360, 0.7)];
  picture.close();
  expect(contentOf(full)).toEqual({ width: 1536, height: 2048, format: 'jpeg', compress: 0.85 });
  expect(small).toMatchObject({ width: 270, height: 360, bytes: phoneDisk.read(small.uri).length });
  expect(mockNative.resizes).toEqual([3000, 1536, 768, 384, 270]);
});

test('a small picture is not enlarged, and only Android has to paint a white ground', async () => {
  const size = { width: 300, height: 200 };
  rasteriser.render.mockImplementation(async () => file('', { ...size, onWhite: true }, 'painted'));
  const picture = await imaging.open(file('\x89PNG', size), 2048);
  const { onWhite = false, ...saved } = contentOf(await picture.jpeg(2048, 0.85));
  picture.close();
  expect(saved).toMatchObject(size);
  expect(onWhite).toBe(Platform.OS === 'android');
});

test('a file that is no picture, and a save that wrote nothing, are errors', async () => {
  await expect(imaging.open(phoneDisk.write('Caches/plan', '%PDF'), 2048)).rejects.toThrow('photos.errors.unreadable');
  const picture = await imaging.open(file(JPEG, { width: 900, height: 900 }), 2048);
  mockNative.savesNothing = true;
  await expect(picture.jpeg(360, 0.7)).rejects.toThrow('common.errors.storageFull');
  picture.close();
});
