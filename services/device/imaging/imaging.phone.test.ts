import { Platform } from 'react-native';

import { toAppError } from '@/domain/errors';
import { phoneDisk } from '@/tests/native/expoFileSystem';
import { mockPictures } from '@/tests/native/mockPictures';

import { imaging } from './index';
import { rasteriser } from '../rasteriser';

jest.mock('../rasteriser', () => ({ rasteriser: { render: jest.fn() } }));
jest.mock('expo-image-manipulator', () => require('@/tests/native/mockPictures'));
jest.mock('expo-image', () => require('@/tests/native/mockPictures'));

const file = (format, picture, name = 'shot') => mockPictures.write(`Caches/${name}`, picture, format);
const contentOf = ({ uri }) => mockPictures.read(uri);

beforeEach(() => Object.assign(mockPictures, { held: 0, room: undefined, resizes: [] }));
afterEach(() => expect(mockPictures.held).toBe(0));

test('a large picture is reduced in steps of at most half, and saved as JPEG', async () => {
  const picture = await imaging.open(file('jpeg', { width: 4200, height: 5600 }), 2048);
  const [full, small] = [await picture.jpeg(2048, 0.85), await picture.jpeg(360, 0.7)];
  picture.close();
  expect(contentOf(full)).toEqual({ width: 1536, height: 2048, format: 'jpeg', compress: 0.85 });
  expect(small).toMatchObject({ width: 270, height: 360, bytes: phoneDisk.read(small.uri).length });
  expect(mockPictures.resizes).toEqual([2100, 1536, 768, 384, 270]);
});

test('a huge picture is decoded reduced, and no copy stays in the cache', async () => {
  const picture = await imaging.open(file('jpeg', { width: 16_320, height: 12_240 }), 2048);
  expect(await picture.jpeg(2048, 0.85)).toMatchObject({ width: 2048, height: 1536 });
  picture.close();
  expect([mockPictures.resizes, mockPictures.cachedOnDisk]).toEqual([[], []]);
});

test('a picture past the limit is not decoded', async () => {
  await expect(imaging.open(file('png', { width: 22_000, height: 22_000 }), 2048)).rejects.toThrow('tooManyPixels');
  expect(mockPictures.cachedOnDisk).toEqual([]);
});

test('a small picture is not enlarged, and only Android has to paint a white ground', async () => {
  const size = { width: 300, height: 200 };
  rasteriser.render.mockImplementation(async () => file('png', { ...size, onWhite: true }, 'painted'));
  const picture = await imaging.open(file('png', size), 2048);
  const { onWhite = false, ...saved } = contentOf(await picture.jpeg(2048, 0.85));
  picture.close();
  expect(saved).toMatchObject(size);
  expect(onWhite).toBe(Platform.OS === 'android');
});

test('a file that is no picture is an error', async () => {
  await expect(imaging.open(phoneDisk.write('Caches/plan', '%PDF'), 2048)).rejects.toThrow('photos.errors.unreadable');
});

test.each([0, 30])('a save that had room for only %d bytes is an error', async (room) => {
  const picture = await imaging.open(file('jpeg', { width: 900, height: 900 }), 2048);
  mockPictures.room = room;
  expect(await picture.jpeg(360, 0.7).catch(toAppError)).toMatchObject({ code: 'common.errors.storageFull' });
  picture.close();
});
