import { expect } from '@playwright/test';

import { button, field } from '@/tests/e2e/support/flows';
import { tiles } from '@/tests/e2e/support/photos';

import { openApp, storeData } from '../bench/harness';
import { addPhotoAudit } from './support/photoAudit';
import { shoot } from './support/shoot';
import { shopFloorPicture } from './support/shopFloor';

/** Runs in the page: the camera then shows this picture. */
function filmPicture(base64: string) {
  navigator.mediaDevices.getUserMedia = async () => {
    const picture = await createImageBitmap(new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))]));
    const canvas = Object.assign(document.createElement('canvas'), { width: picture.width, height: picture.height });
    setInterval(() => canvas.getContext('2d')!.drawImage(picture, 0, 0), 200);
    return canvas.captureStream();
  };
}

export default async function photos() {
  let auditId = '';
  const page = await openApp({ data: await storeData(async () => (auditId = await addPhotoAudit())) });
  await page.addInitScript(filmPicture, (await shopFloorPicture(6)).toString('base64'));
  await page.goto(`/photos?auditId=${auditId}`);
  await expect(tiles(page).locator('img')).toHaveCount(7);
  await shoot(page, 'photos-grid');

  await tiles(page).nth(2).click();
  await expect(page.getByRole('img', { name: 'Lot label' })).toBeVisible();
  await shoot(page, 'photos-viewer');
  await button(page, 'Back').click();

  await button(page, 'Open question').click();
  await expect(field(page, 'Finding')).toBeVisible();
  await button(page, 'Take photo').click();
  await expect(button(page, 'Photos go to')).toBeVisible();
  await expect(button(page, 'Take photo')).toBeEnabled();
  await shoot(page, 'photos-camera');
}
