import { expect, type Page } from '@playwright/test';

import { greyPicture } from '../../support/pixels';
import { downloadOf } from './downloads';
import { button, createAudit, field } from './flows';
import { middleOf } from './layout';

export const jpegFile = (name, buffer) => ({ name, mimeType: 'image/jpeg', buffer });
export const smallJpeg = async (name) => jpegFile(name, await greyPicture(64, 48));

export async function startAudit(page, options = {}) {
  await createAudit(page, options);
  await button(page, 'Start').click();
  await expect(button(page, 'Next')).toBeVisible();
}

/** The thumbnails on the screen in front. */
export const tiles = (page) => page.getByRole('button', { name: /^Photo \d+,/ });

export async function chooseFromLibrary(page: Page, files, opener = button(page, 'Choose from library')) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles(files);
}

/** On the camera screen. Resolves once the shutter is free again. */
export async function pressShutter(page: Page) {
  await expect(button(page, 'Photos go to')).toBeVisible();
  await button(page, 'Take photo').click();
  await expect(button(page, 'Take photo')).toHaveAttribute('aria-busy', 'false');
}

/** Presses Share, and returns the download. */
export const share = (page: Page) => downloadOf(page, () => button(page, 'Share').click());

export async function storedPicture(page, index) {
  await tiles(page).nth(index).click();
  await expect(field(page, 'Caption')).toBeVisible();
  const { bytes } = await share(page);
  await button(page, 'Back').click();
  return bytes;
}

export const mediaFiles = (page: Page) =>
  page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('media', { create: true });
    return Array.fromAsync(folder.keys());
  });

/** Drops or pastes a file, as the system would. */
export function handOver(page: Page, how: 'drop' | 'paste', { name, mimeType, buffer }) {
  return page.evaluate(
    ({ how, name, mimeType, bytes }) => {
      const data = new DataTransfer();
      data.items.add(new File([new Uint8Array(bytes)], name, { type: mimeType }));
      const options = { bubbles: true, cancelable: true, dataTransfer: data, clipboardData: data };
      document.body.dispatchEvent(how === 'drop' ? new DragEvent(how, options) : new ClipboardEvent(how, options));
    },
    { how, name, mimeType, bytes: [...buffer] },
  );
}

/** Clicks that follow each other by their time stamps, however busy the machine is, and that the browser counts up. */
export async function tapShutter(page: Page, count, pauseMs) {
  await button(page, 'Take photo').click({ trial: true });
  const spot = await middleOf(button(page, 'Take photo'));
  const devTools = await page.context().newCDPSession(page);
  const start = Date.now() - count * pauseMs;
  const clicks = Array.from({ length: count }, (_, at) => ({
    clickCount: at + 1,
    timestamp: (start + at * pauseMs) / 1000,
  }));
  await Promise.all(
    clicks.flatMap((click) =>
      ['mousePressed', 'mouseReleased'].map((type) =>
        devTools.send('Input.dispatchMouseEvent', { type, button: 'left', ...spot, ...click }),
      ),
    ),
  );
  await devTools.detach();
}
