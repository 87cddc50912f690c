import sharp from 'sharp';

import { fileStore } from '@/services/device/fileStore';
import { viewableImage } from '@/services/documents/viewableImage';
import { freshDevice } from '@/tests/support/device';
import { addDocuments } from '@/tests/support/documents';
import { plainPicture } from '@/tests/support/photos';
import { pictureStating } from '@/tests/support/pictureHeaders';

import { measurePicture } from './measure';

const measure = async (bytes) => measurePicture(await fileStore.scratch('picture', bytes));

beforeEach(freshDevice);

test.each(['jpeg', 'png', 'bmp'])('a %s may have 210 megapixels and no more', async (type) => {
  expect(await measure(await pictureStating(type, 21_000, 10_000))).toEqual({ type, width: 21_000, height: 10_000 });
  await expect(measure(await pictureStating(type, 21_000, 10_001))).rejects.toThrow('tooManyPixels');
});

test.each(['gif', 'webp', 'avif'])('a %s is measured', async (type) => {
  const bytes = await sharp(await plainPicture())
    .toFormat(type)
    .toBuffer();
  expect(await measure(bytes)).toEqual({ type, width: 400, height: 300 });
});

test('a JPEG is measured behind megabytes of metadata, and other files are not', async () => {
  const jpeg = await plainPicture();
  const comment = Buffer.alloc(0x10001, ' ').fill('fffeffff', 0, 4, 'hex');
  const padded = Buffer.concat([jpeg.subarray(0, 2), ...Array(40).fill(comment), jpeg.subarray(2)]);
  expect(await measure(padded)).toMatchObject({ width: 400, height: 300 });
  expect([await measure('%PDF'), await measure(jpeg.subarray(0, 20))]).toEqual([null, null]);
});

test('past the limit, an image is no document, and one that is stored already is not shown', async () => {
  const bytes = await pictureStating('png', 22_000, 22_000);
  const [{ error }] = await addDocuments(null, { 'plan.png': bytes });
  expect([error.code, await fileStore.list()]).toEqual(['documents.errors.tooManyPixels', []]);
  await expect(viewableImage(await fileStore.scratch('plan.png', bytes))).rejects.toThrow('tooManyPixels');
});

test('the viewer gets a usual picture as it is, and a reduced copy of a huge one', async () => {
  const usual = await fileStore.scratch('usual.jpg', await plainPicture());
  expect((await viewableImage(usual)).uri).toBe(usual);
  const { uri, release } = await viewableImage(
    await fileStore.scratch('huge.jpg', await plainPicture('red', 8192, 3200)),
  );
  expect(await measurePicture(uri)).toMatchObject({ width: 4096, height: 1600 });
  await release();
  await expect(fileStore.sizeOf(uri)).rejects.toBeDefined();
});
