import { detailedPicture } from '../support/pixels';
import { expect, test } from './support/app';
import { button, shown } from './support/flows';
import { chooseFromLibrary, jpegFile, mediaFiles, pressShutter, smallJpeg, startAudit, tiles } from './support/photos';

const STUCK = '1 photo is kept, but could not be processed.';

/** The box that an iPhone's photo starts with. Chromium reads no further, since it has no decoder for it. */
const HEIC = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'.padEnd(5000, '\0'), 'latin1');

/** Takes a shot that cannot be processed, and ends on the audit's overview. */
async function takeStuckShot(page) {
  await page.context().route('**/imagingWorker*', (route) => route.abort());
  await startAudit(page);
  await button(page, 'Take photo').click();
  await pressShutter(page);
  await expect(page.getByLabel('Photo not processed').filter({ visible: true })).toBeVisible();
  await button(page, 'Done').click();
  await expect(button(page, 'Next')).toBeVisible();
  await button(page, 'Back').click();
}

test('broken, empty and unsupported files are named, and the others arrive', async ({ page }) => {
  const whole = await detailedPicture(1200, 900);
  await startAudit(page);
  await chooseFromLibrary(page, [
    jpegFile('empty.jpg', Buffer.alloc(0)),
    await smallJpeg('first.jpg'),
    jpegFile('cut off.jpg', whole.subarray(0, whole.length / 2)),
    { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('No picture') },
    await smallJpeg('second.jpg'),
  ]);
  await expect(shown(page, 'the file is empty: empty.jpg')).toBeVisible();
  await expect(shown(page, 'not a supported picture: cut off.jpg, notes.txt')).toBeVisible();
  await expect(tiles(page)).toHaveCount(2);
  await expect.poll(() => mediaFiles(page)).toHaveLength(6);
});

test('a HEIC photo is named, also under a JPEG’s name, and leaves nothing behind', async ({ page }) => {
  await startAudit(page);
  await chooseFromLibrary(page, [
    await smallJpeg('first.jpg'),
    { name: 'IMG_0001.HEIC', mimeType: 'image/heic', buffer: HEIC },
    jpegFile('renamed.jpg', HEIC),
    await smallJpeg('second.jpg'),
  ]);
  await expect(shown(page, 'not a supported picture: IMG_0001.HEIC, renamed.jpg')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Photos').click();
  await expect(page.getByRole('heading', { name: '2.1' })).toBeVisible();
  await expect(tiles(page)).toHaveCount(2);
  await expect(shown(page, 'could not be processed')).toBeHidden();
  await expect.poll(() => mediaFiles(page)).toHaveLength(6);
});

test('a shot that cannot be processed is kept, and a retry makes it a photo of its question', async ({ page }) => {
  await takeStuckShot(page);
  await button(page, 'Photos').click();
  await expect(shown(page, STUCK)).toBeVisible();
  await button(page.getByRole('main'), 'Try again').click();
  await expect(shown(page, '1 photo could not be processed.')).toBeVisible();
  expect(await mediaFiles(page)).toEqual([expect.stringMatching(/\.shot$/)]);

  await page.context().unrouteAll();
  await button(page.getByRole('main'), 'Try again').click();
  await expect(tiles(page)).toHaveCount(1);
  await expect(page.getByRole('heading', { name: '2.1' })).toBeVisible();
  await expect(shown(page, STUCK)).toBeHidden();
  await expect.poll(() => mediaFiles(page)).toEqual(Array(3).fill(expect.stringMatching(/\.jpg$/)));
});

test('such a shot is discarded only after a question', async ({ page }) => {
  await takeStuckShot(page);
  await button(page, 'Photos').click();
  await button(page, 'Discard').click();
  await button(page.getByRole('dialog', { name: 'Discard the unprocessed photos?' }), 'Cancel').click();
  await expect(shown(page, STUCK)).toBeVisible();
  expect(await mediaFiles(page)).toHaveLength(1);

  await button(page, 'Discard').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await expect(shown(page, STUCK)).toBeHidden();
  await expect.poll(() => mediaFiles(page)).toEqual([]);
});
