import sharp from 'sharp';

import { decode, detailedPicture, greyPicture, likeness } from '../support/pixels';
import { expect, test } from './support/app';
import {
  addLabel,
  colorsAt,
  drag,
  edit,
  expectMarks,
  openEditor,
  PHONE,
  pick,
  placeOf,
  save,
  savedPhoto,
  SMALL,
} from './support/editor';
import { button, shown } from './support/flows';

const FULL = { width: 2048, height: 1536 };

test('every kind of mark is saved where it was drawn, and as the screen showed it', async ({ page }) => {
  await openEditor(page, greyPicture(1000, 750));
  const at = await placeOf(page, SMALL);
  await pick(page, 'Thick');
  await drag(page, at(50, 100), at(400, 100));
  for (const [tool, color, ...path] of [
    ['Rectangle', 'Yellow', at(500, 50), at(900, 250)],
    ['Ellipse', 'Green', at(100, 300), at(400, 500)],
    ['Freehand', 'Blue', at(500, 350), at(900, 350), at(900, 550)],
  ]) {
    await pick(page, tool);
    await pick(page, color);
    await drag(page, ...path);
  }
  await drag(page, at(600, 500));
  await addLabel(page, at(500, 650), 'Maß <zu> groß & "schief"');
  await pick(page, 'Select');
  await expectMarks(page, 6);
  const [from, to] = [at(0, 0), at(1000, 750)];
  const screen = await page.screenshot({ clip: { ...from, width: to.x - from.x, height: to.y - from.y } });
  await save(page);

  const photo = await savedPhoto(page);
  expect(photo.size).toEqual([1000, 750]);
  expect(colorsAt(photo, [200, 100], [345, 118], [700, 50], [100, 400], [900, 450], [600, 500], [500, 623])).toEqual([
    'red',
    'red',
    'yellow',
    'green',
    'blue',
    'blue',
    'blue',
  ]);
  expect(colorsAt(photo, [200, 118], [700, 150], [110, 310], [700, 450])).toEqual(Array(4).fill('grey'));
  const reduce = async (image) => decode(await image.resize(250, 188, { fit: 'fill' }).png().toBuffer());
  const flattened = sharp(photo.data, { raw: { ...SMALL, channels: 3 } });
  expect(likeness(await reduce(sharp(screen)), await reduce(flattened))).toBeGreaterThan(33);
});

test('a sideways photo is upright in the editor and when saved', async ({ page }) => {
  // Stored lying, with the patch at the top left; upright, the patch is at the top right.
  const lying = sharp(await greyPicture(1000, 750, [0, 0, 200, 200])).withMetadata({ orientation: 6 });
  await openEditor(page, lying.toBuffer());
  const at = await placeOf(page, { width: 750, height: 1000 });
  const { x, y } = at(650, 100);
  await expect.poll(async () => colorsAt(await decode(await page.screenshot()), [x, y])).toEqual(['secret']);
  await drag(page, at(100, 900), at(600, 900));
  await save(page);
  const photo = await savedPhoto(page);
  expect([photo.size, ...colorsAt(photo, [650, 100], [300, 900])]).toEqual([[750, 1000], 'secret', 'red']);
});

test('marking again and again in a small window neither shrinks nor wears the photo', async ({ page }) => {
  await page.setViewportSize(PHONE);
  await openEditor(page, detailedPicture(2048, 1536));
  let first;
  for (const y of [1100, 1250, 1400]) {
    const at = await placeOf(page, FULL);
    await drag(page, at(200, y), at(1800, y));
    await save(page);
    const photo = await savedPhoto(page);
    first ??= photo;
    expect([photo.size, photo.colorAt(900, y), photo.colorAt(900, 1100)]).toEqual([[2048, 1536], 'red', 'red']);
    expect(likeness(first, photo, 1000)).toBe(Infinity);
    await edit(page);
  }
  await expectMarks(page, 3);
});

test('a large picture of another shape is saved whole, with marks in its corners', async ({ page }) => {
  await openEditor(page, greyPicture(1500, 6000));
  const at = await placeOf(page, { width: 512, height: 2048 });
  await pick(page, 'Freehand');
  const corners = [
    [15, 15],
    [497, 15],
    [15, 2033],
    [497, 2033],
  ];
  for (const corner of corners) await drag(page, at(...corner));
  await save(page);
  const photo = await savedPhoto(page);
  expect([photo.size, ...colorsAt(photo, ...corners)]).toEqual([[512, 2048], ...Array(4).fill('red')]);
  expect(colorsAt(photo, [0, 1000], [511, 1000], [256, 0], [256, 2047])).toEqual(Array(4).fill('grey'));
});

test('marks keep their spot through crop and rotation, and are edited again after a restart', async ({ profile }) => {
  let page = await profile.open();
  await openEditor(page, greyPicture(1000, 750, [300, 300, 100, 100]));
  let at = await placeOf(page, SMALL);
  await pick(page, 'Rectangle');
  await drag(page, at(280, 280), at(420, 420));
  await addLabel(page, at(550, 550), 'Crack');
  await pick(page, 'Crop');
  await pick(page, '1:1');
  await expect(shown(page, '750 × 750')).toBeVisible();
  await drag(page, at(875, 0), at(725, 150));
  await expect(shown(page, '600 × 600')).toBeVisible();
  await button(page, 'Rotate').click();
  await save(page);
  const turned = await savedPhoto(page);
  expect([turned.size, ...colorsAt(turned, [400, 225], [400, 155], [470, 225])]).toEqual([
    [600, 600],
    'secret',
    'red',
    'red',
  ]);

  const address = page.url();
  page = await profile.launch();
  await page.setViewportSize({ width: 800, height: 1280 });
  await page.goto(address);
  await edit(page);
  at = await placeOf(page, { width: 600, height: 600 });
  await pick(page, 'Select');
  await drag(page, at(400, 155), at(200, 55));
  await drag(page, at(270, 195), at(400, 300));
  await pick(page, 'Green');
  await drag(page, at(200, 425));
  await button(page, 'Change text').click();
  await expect(page.getByRole('textbox')).toHaveValue('Crack');
  await page.getByRole('textbox').fill('Crack through the whole flange');
  await button(page, 'Done').click();
  await save(page);
  const moved = await savedPhoto(page);
  expect(colorsAt(moved, [130, 150], [250, 300], [470, 225], [400, 407])).toEqual(['green', 'green', 'grey', 'red']);

  await edit(page);
  await button(page, 'Revert to original').click();
  await button(page.getByRole('dialog'), 'Revert').click();
  await save(page);
  const reverted = await savedPhoto(page);
  expect([reverted.size, reverted.colorAt(350, 350), reverted.count('green')]).toEqual([[1000, 750], 'secret', 0]);
});
