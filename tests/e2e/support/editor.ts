import { expect, type Page } from '@playwright/test';

import { LENS_MARGIN } from '../../../domain/editor/lens';
import { decode } from '../../support/pixels';
import { button, createAudit } from './flows';
import { chooseFromLibrary, jpegFile, share, tiles } from './photos';

export const SMALL = { width: 1000, height: 750 };
export const PHONE = { width: 360, height: 740 };

export const canvas = (page: Page) => page.getByRole('img', { name: /^(Photo with|Foto mit)/ });
export const pick = (page: Page, name) => page.getByRole('radio', { name, exact: true }).click();
export const expectMarks = (page: Page, count) =>
  expect(canvas(page)).toHaveAccessibleName(`Photo with ${count} mark${count === 1 ? '' : 's'}`);

/** Gives the place on the screen of a pixel, while a picture of this size is shown whole. */
export async function placeOf(page: Page, { width, height }) {
  await canvas(page).locator('svg').first().waitFor();
  const box = await canvas(page).boundingBox();
  const scale = Math.min((box.width - 2 * LENS_MARGIN) / width, (box.height - 2 * LENS_MARGIN) / height);
  return (x, y) => ({
    x: box.x + box.width / 2 + (x - width / 2) * scale,
    y: box.y + box.height / 2 + (y - height / 2) * scale,
  });
}

/** With the mouse. One point is a click. */
export async function drag(page: Page, first, ...rest) {
  await page.mouse.move(first.x, first.y);
  await page.mouse.down();
  for (const { x, y } of rest) await page.mouse.move(x, y, { steps: 3 });
  await page.mouse.up();
}

/** Each step lists where all fingers are; they lift after the last. */
export async function touch(page: Page, ...steps) {
  const devTools = await page.context().newCDPSession(page);
  for (const [index, fingers] of steps.entries()) {
    const type = fingers.length > (steps[index - 1]?.length ?? 0) ? 'touchStart' : 'touchMove';
    await devTools.send('Input.dispatchTouchEvent', { type, touchPoints: fingers.map((at, id) => ({ ...at, id })) });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await devTools.detach();
}

export async function addLabel(page: Page, at, text) {
  await pick(page, 'Text');
  await drag(page, at);
  await page.getByRole('textbox').fill(text);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
}

export const edit = (page) => button(page, 'Edit photo 1').click();

/** Adds a picture to an audit's first question, and opens it in the editor. */
export async function openEditor(page, picture, audit = {}) {
  await createAudit(page, audit);
  await button(page, 'Start').click();
  await chooseFromLibrary(page, jpegFile('part.jpg', await picture));
  await edit(page);
}

export async function save(page, { burns = false } = {}) {
  await button(page, 'Save').click();
  if (burns) await button(page.getByRole('dialog'), 'Black out and save').click();
  await expect(canvas(page)).toBeHidden();
}

/** The photo as the viewer shares it. */
export async function savedPhoto(page) {
  await tiles(page).first().click();
  const { bytes } = await share(page);
  await button(page, 'Back').click();
  return decode(bytes);
}

export const colorsAt = (picture, ...spots) => spots.map(([x, y]) => picture.colorAt(Math.round(x), Math.round(y)));
