import sharp from 'sharp';

import { fileStore } from '@/services/device/fileStore';
import { freshDevice } from '@/tests/support/device';
import { detailedPicture } from '@/tests/support/pixels';

import { inlinePictures } from './inlinePictures';

const FILES = ['a.jpg', 'b.jpg', 'c.jpg', 'ink.png'];
const ink = Buffer.alloc(20_000, 1);
let photo;

async function inlined(mostBytes?) {
  const uris = await inlinePictures(FILES, mostBytes);
  return FILES.map((file) => Buffer.from(uris.get(file).split(',')[1], 'base64'));
}

beforeEach(async () => {
  await freshDevice();
  photo = await sharp(await detailedPicture(800, 600))
    .jpeg()
    .toBuffer();
  for (const file of FILES) await fileStore.put(file, await fileStore.scratch(file, file === 'ink.png' ? ink : photo));
});

test('pictures that fit stay as they are', async () => {
  expect(await inlined(3 * photo.length + ink.length)).toEqual([photo, photo, photo, ink]);
});

test.each([0.9, 0.3])('in %d of their room, photos shrink to fit and keep their shape, and ink stays', async (part) => {
  const room = Math.round(3 * photo.length * part) + ink.length;
  const pictures = await inlined(room);
  expect(Buffer.concat(pictures).length).toBeLessThanOrEqual(room);
  const { width, height } = await sharp(pictures[0]).metadata();
  expect([width / height, pictures[3]]).toEqual([4 / 3, ink]);
});

test('too little room for a photo to show anything is refused', async () => {
  await expect(inlined(3 * 5999 + ink.length)).rejects.toThrow('report.errors.tooManyPictures');
});
