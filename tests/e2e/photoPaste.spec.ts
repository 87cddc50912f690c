import sharp from 'sharp';

import { decode, greyPicture } from '../support/pixels';
import { expect, test } from './support/app';
import { button, field, radio, score, shown } from './support/flows';
import { handOver, mediaFiles, smallJpeg, startAudit, storedPicture, tiles } from './support/photos';

test.use({ permissions: ['clipboard-write', 'camera'] });

/** Through the browser's own clipboard and keys. The picture is grey, with a patch at its top left. */
async function paste(page, text = '') {
  const png = await sharp(await greyPicture(400, 300, [0, 0, 100, 100]))
    .png()
    .toBuffer();
  await page.evaluate(
    ({ png, text }) => {
      const picture = new Blob([png], { type: 'image/png' });
      return navigator.clipboard.write([
        new ClipboardItem({ 'image/png': picture, ...(text && { 'text/plain': text }) }),
      ]);
    },
    { png: new Uint8Array(png), text },
  );
  await page.keyboard.press('ControlOrMeta+V');
}

test('dropped and pasted pictures go to the question in view, or else to the audit', async ({ page }) => {
  await startAudit(page);
  await handOver(page, 'drop', await smallJpeg('dropped.jpg'));
  await expect(shown(page, '1 photo added to: 2.1')).toBeVisible();
  await button(page, 'Take photo').click();
  await expect(button(page, 'Photos go to')).toBeVisible();
  await handOver(page, 'paste', await smallJpeg('pasted.jpg'));
  await expect(tiles(page)).toHaveCount(2);
  await button(page, 'Done').click();
  await expect(radio(page, 10)).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Photos').click();
  await expect(tiles(page)).toHaveCount(2);
  await handOver(page, 'paste', await smallJpeg('general.jpg'));
  await expect(tiles(page)).toHaveCount(3);
  const top = async (name) => (await page.getByRole('heading', { name }).boundingBox()).y;
  expect(await top('Audit as a whole')).toBeLessThan(await top('2.1'));
});

test('a picture from the clipboard becomes a photo of the question, and outlasts a reload', async ({ page }) => {
  await startAudit(page);
  await paste(page);
  await expect(shown(page, '1 photo added to: 2.1')).toBeVisible();
  await page.reload();
  await expect(tiles(page)).toHaveCount(1);
  const photo = await decode(await storedPicture(page, 0));
  expect([photo.size, photo.colorAt(50, 50), photo.colorAt(300, 200)]).toEqual([[400, 300], 'secret', 'grey']);
});

test('in a finding, copied text with a picture is text, and a picture alone is a photo', async ({ page }) => {
  await startAudit(page);
  await score(page, 4, 'Burr: ');
  await paste(page, '0.4 mm');
  await expect(field(page, 'Finding')).toHaveValue('Burr: 0.4 mm');
  await paste(page);
  await expect(shown(page, '1 photo added to: 2.1')).toBeVisible();
  await expect(field(page, 'Finding')).toHaveValue('Burr: 0.4 mm');
  await expect(tiles(page)).toHaveCount(1);
  await expect.poll(() => mediaFiles(page)).toHaveLength(3);
});
