import JSZip from 'jszip';
import sharp from 'sharp';

import { expect, test } from './support/app';
import { PHONE, save } from './support/editor';
import { button, createAudit, field, shown } from './support/flows';
import { middleOf } from './support/layout';
import { chooseFromLibrary, jpegFile, mediaFiles, share, tiles } from './support/photos';
import { untilDraggable } from './support/sorting';

const LETTERS = ['A', 'B', 'C', 'D', 'E'];

/** Opens Photos with pictures that differ in width: 400, 410 and so on. */
async function openWithPhotos(page, count) {
  await createAudit(page);
  await button(page, 'Photos').click();
  await expect(shown(page, 'No photos yet')).toBeVisible();
  const files = LETTERS.slice(0, count).map(async (letter, index) => {
    const create = { width: 400 + 10 * index, height: 300, channels: 3, background: '#3366cc' };
    return jpegFile(`${letter}.jpg`, await sharp({ create }).jpeg().toBuffer());
  });
  await chooseFromLibrary(page, await Promise.all(files));
  await expect(tiles(page)).toHaveCount(count);
}

async function captionAll(page, count) {
  await tiles(page).first().click();
  for (const [index, letter] of LETTERS.slice(0, count).entries()) {
    if (index > 0) await button(page, 'Next photo').click();
    await expect(shown(page, `Photo ${index + 1} of ${count}`)).toBeVisible();
    await field(page, 'Caption').fill(letter);
  }
  await button(page, 'Back').click();
}

async function assignAll(page) {
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await button(page, 'Assign').click();
  await page.getByRole('searchbox').fill('6.4.1');
  await button(page.getByRole('dialog'), '6.4.1').click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([/^6\.4\.1/]);
}

/** The captions in their order, those that the report leaves out in lower case. */
function expectOrder(page, order) {
  const read = async () => {
    const names = await tiles(page).evaluateAll((all) => all.map((tile) => tile.ariaLabel).sort());
    return names.map((name) => (name.endsWith('In the report') ? name[9] : name[9].toLowerCase())).join('');
  };
  return expect.poll(read).toBe(order);
}

async function drag(page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 25 });
}

test('photos are ticked, assigned and ordered, and the screen shows which go into the report', async ({ page }) => {
  await openWithPhotos(page, 5);
  await captionAll(page, 5);
  await expectOrder(page, 'abcde');
  await page.getByRole('checkbox', { name: 'In the report' }).nth(1).click();
  await expectOrder(page, 'aBcde');

  await assignAll(page);
  await expectOrder(page, 'ABCDe');
  await button(page, 'Undo').click();
  await expectOrder(page, 'aBcde');
  await assignAll(page);

  await button(page, 'Order').click();
  const picture = (name) => page.getByRole('dialog').getByRole('img', { name });
  await button(page, 'Move photo 5 earlier').click();
  await expect(picture('Photo 4, E')).toBeVisible();
  await expect
    .poll(async () => (await middleOf(picture('Photo 5, D'))).x)
    .toBe((await middleOf(picture('Photo 1, A'))).x);
  await untilDraggable(picture('Photo 3, C'));
  const target = await middleOf(picture('Photo 1, A'));
  await drag(page, await middleOf(picture('Photo 3, C')), target);
  await expect(async () => {
    for (const sway of [20, -20]) await page.mouse.move(target.x + sway, target.y, { steps: 4 });
    expect((await middleOf(picture('Photo 1, A'))).x).toBeGreaterThan(target.x + 100);
  }).toPass({ timeout: 20_000 });
  await page.mouse.up();
  await expect(picture('Photo 1, C')).toBeVisible();
  await button(page, 'Done').click();

  await page.reload();
  await expectOrder(page, 'CABEd');
});

test('several photos are shared and deleted, with undo, and leave no file behind', async ({ page }) => {
  await openWithPhotos(page, 5);
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  const { name, bytes } = await share(page);
  expect(name).toBe('Brake line series audit - Photos.zip');
  const entries = Object.values((await JSZip.loadAsync(bytes)).files);
  const widths = entries.map(async (entry) => (await sharp(await entry.async('nodebuffer')).metadata()).width);
  expect(await Promise.all(widths)).toEqual([400, 410, 420, 430, 440]);

  await page.getByRole('checkbox', { name: 'Photo 1,' }).click();
  await expect(shown(page, '4 selected')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(tiles(page)).toHaveCount(1);
  await button(page, 'Undo').click();
  await expect(tiles(page)).toHaveCount(5);

  await tiles(page).nth(1).click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'Photo 2 of 4')).toBeVisible();
  expect((await sharp((await share(page)).bytes).metadata()).width).toBe(420);
  await expect.poll(() => mediaFiles(page)).toHaveLength(12);
});

test('the viewer swipes and zooms, and a caption stays with its photo', async ({ page }) => {
  await openWithPhotos(page, 3);
  await tiles(page).nth(1).click();
  await field(page, 'Caption').fill('Burr on the <flange>');
  const picture = page.getByRole('img', { name: 'Burr on the <flange>' });
  const middle = await middleOf(picture);
  await drag(page, { ...middle, x: middle.x + 330 }, { ...middle, x: middle.x - 330 });
  await page.mouse.up();
  await expect(shown(page, 'Photo 3 of 3')).toBeVisible();
  await expect(field(page, 'Caption')).toHaveValue('');

  await button(page, 'Previous photo').click();
  await expect(field(page, 'Caption')).toHaveValue('Burr on the <flange>');
  const { width } = await picture.boundingBox();
  await page.mouse.dblclick(middle.x, middle.y);
  await expect.poll(async () => Math.round((await picture.boundingBox()).width / width)).toBe(4);
  expect((await share(page)).name).toBe('Brake line series audit - Burr on the _flange_.jpg');
});

test('the viewer’s arrows work before its gallery has loaded, which then starts at that photo', async ({ page }) => {
  await openWithPhotos(page, 3);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/web/index-*.js', (route) => released.then(() => route.continue()));
  await tiles(page).first().click();
  await button(page, 'Next photo').click();
  await expect(shown(page, 'Photo 2 of 3')).toBeVisible();
  await field(page, 'Caption').fill('Second');
  const picture = page.getByRole('img', { name: 'Second' });
  await expect(picture).toHaveCount(0);

  release();
  await expect(picture).toHaveJSProperty('naturalWidth', 410);
  await expect(picture).toBeInViewport({ ratio: 0.9 });
  await expect(shown(page, 'Photo 2 of 3')).toBeVisible();
});

test('turning the tablet after editing the fifth photo reports nothing', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openWithPhotos(page, 5);
  await tiles(page).nth(4).click();
  await button(page, 'Edit').click();
  await button(page, 'Rotate').click();
  await save(page);
  await page.setViewportSize({ width: 820, height: 1180 });
  await button(page, 'Back').click();
  await expect(tiles(page).nth(4).locator('img')).toHaveJSProperty('naturalHeight', 360);
  expect(await page.getByRole('alert').allTextContents()).toEqual([]);
});

test.describe('by finger', () => {
  test.use({ hasTouch: true });

  test('a swipe scrolls the Order dialog, a hold drags, and the drag can be undone', async ({ page }) => {
    await openWithPhotos(page, 5);
    await captionAll(page, 5);
    await page.setViewportSize({ ...PHONE, height: 560 });
    await button(page, 'Order').click();
    const picture = (name) => page.getByRole('dialog').getByRole('img', { name });
    await untilDraggable(picture('Photo 3, C'));
    const start = await middleOf(picture('Photo 3, C'));
    const devTools = await page.context().newCDPSession(page);
    const finger = (type, ...touchPoints) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
    // Sent at once, so that a busy machine cannot make a hold of it.
    const moves = [40, 80, 120, 160].map((by) => ['touchMove', { ...start, y: start.y - by }]);
    await Promise.all([['touchStart', start], ...moves].map((event) => finger(...event)));
    await expect.poll(async () => (await middleOf(picture('Photo 3, C'))).y).toBeLessThan(start.y - 50);
    await finger('touchEnd');

    await picture('Photo 3, C').click({ trial: true });
    const from = await middleOf(picture('Photo 3, C'));
    const to = await middleOf(picture('Photo 4, D'));
    const { width } = await picture('Photo 3, C').boundingBox();
    await finger('touchStart', from);
    await expect.poll(async () => (await picture('Photo 3, C').boundingBox()).width).toBeGreaterThan(width * 1.05);
    await expect(async () => {
      for (const sway of [-20, 20]) await finger('touchMove', { ...to, x: to.x + sway });
      expect((await middleOf(picture('Photo 4, D'))).x).toBeLessThan(to.x - 100);
    }).toPass();
    await finger('touchEnd');
    await expect(picture('Photo 4, C')).toBeVisible();
    await button(page, 'Undo').click();
    await expect(picture('Photo 3, C')).toBeVisible();
  });
});
