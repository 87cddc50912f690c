import sharp from 'sharp';

import { decode, detailedPicture, greyPicture, likeness } from '../support/pixels';
import { expect, test } from './support/app';
import { addLabel, canvas, drag, expectMarks, pick, placeOf, touch } from './support/editor';
import { button, complete, createAudit, scoreAll, shown } from './support/flows';
import { chooseFromLibrary, jpegFile, mediaFiles, share, tiles } from './support/photos';

const FULL = { width: 2048, height: 1536 };
const SMALL = { width: 1000, height: 750 };
const PHONE = { width: 360, height: 740 };

const edit = (page) => button(page, 'Edit photo 1').click();

/** Adds a picture to an audit's first question, and opens it in the editor. */
async function openEditor(page, picture, audit = {}) {
  await createAudit(page, audit);
  await button(page, 'Start').click();
  await chooseFromLibrary(page, jpegFile('part.jpg', await picture));
  await edit(page);
}

async function save(page, { burns = false } = {}) {
  await button(page, 'Save').click();
  if (burns) await button(page.getByRole('dialog'), 'Black out and save').click();
  await expect(canvas(page)).toBeHidden();
}

/** The photo as the viewer shares it. */
async function savedPhoto(page) {
  await tiles(page).first().click();
  const { bytes } = await share(page);
  await button(page, 'Back').click();
  return decode(bytes);
}

async function storedFiles(page) {
  const read = async (name) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('media');
    return new Uint8Array(await (await (await folder.getFileHandle(name)).getFile()).arrayBuffer());
  };
  return Promise.all((await mediaFiles(page)).map(async (name) => decode(await page.evaluate(read, name))));
}

const colorsAt = (picture, ...spots) => spots.map(([x, y]) => picture.colorAt(Math.round(x), Math.round(y)));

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

test('a saved black-out leaves no file that shows what it covers', async ({ page }) => {
  await openEditor(page, greyPicture(1000, 750, [100, 100, 200, 100]));
  await button(page, 'Rotate').click();
  await save(page);
  expect((await storedFiles(page)).map((file) => file.count('secret') > 0)).toEqual([true, true, true, true]);

  await edit(page);
  const at = await placeOf(page, { width: 750, height: 1000 });
  await pick(page, 'Black out');
  await expect(shown(page, 'Saving makes a black-out permanent.')).toBeVisible();
  await drag(page, at(540, 90), at(660, 310));
  await button(page, 'Save').click();
  await button(page.getByRole('dialog', { name: 'Black out this area for good?' }), 'Keep editing').click();
  await save(page, { burns: true });
  expect((await storedFiles(page)).map((file) => file.count('secret'))).toEqual([0, 0, 0, 0]);

  await edit(page);
  await expectMarks(page, 0);
  await button(page, 'Revert to original').click();
  await button(page.getByRole('dialog'), 'Revert').click();
  await save(page);
  expect(colorsAt(await savedPhoto(page), [200, 150], [400, 150])).toEqual(['black', 'grey']);
  expect((await storedFiles(page)).map((file) => file.count('secret'))).toEqual([0, 0, 0]);
});

test('one black-out after another does not wear the rest of the photo', async ({ page }) => {
  await openEditor(page, detailedPicture(1000, 750));
  await button(page, 'Back').click();
  const original = await savedPhoto(page);
  for (let x = 50; x < 950; x += 150) {
    await edit(page);
    const at = await placeOf(page, SMALL);
    await pick(page, 'Black out');
    await drag(page, at(x, 650), at(x + 100, 700));
    await save(page, { burns: true });
  }
  expect(likeness(original, await savedPhoto(page), 600)).toBeGreaterThan(45);
});

test('undo, redo and delete work, and leaving with changes asks first', async ({ page }) => {
  await openEditor(page, greyPicture(1000, 750));
  const files = await mediaFiles(page);
  const at = await placeOf(page, SMALL);
  await drag(page, at(100, 100), at(500, 100));
  await drag(page, at(100, 300), at(500, 300));
  await drag(page, at(300, 100));
  for (const [name, count] of [
    ['Delete mark', 1],
    ['Undo', 2],
    ['Undo', 1],
    ['Redo', 2],
  ]) {
    await button(page, name).click();
    await expectMarks(page, count);
  }
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expectMarks(page, 2);
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(canvas(page)).toBeHidden();
  expect(await mediaFiles(page)).toEqual(files);
});

test('a save that fails for lack of room says so, keeps the marks, and can be repeated', async ({ page }) => {
  await openEditor(page, greyPicture(1000, 750));
  const at = await placeOf(page, SMALL);
  await drag(page, at(100, 100), at(500, 100));
  await page.evaluate(() => {
    const stream = FileSystemWritableFileStream.prototype;
    const { write } = stream;
    stream.write = async () => {
      stream.write = write;
      throw new DOMException('No room', 'QuotaExceededError');
    };
    // Chromium now and then still holds the lock on the unfinished file when it is to be removed.
    const folder = FileSystemDirectoryHandle.prototype;
    const { removeEntry } = folder;
    folder.removeEntry = async () => {
      folder.removeEntry = removeEntry;
      throw new DOMException('Locked', 'NoModificationAllowedError');
    };
  });
  await button(page, 'Save').click();
  await expect(shown(page, 'Saving failed: the storage is full.')).toBeVisible();
  await expectMarks(page, 1);
  await save(page);
  expect((await savedPhoto(page)).colorAt(300, 100)).toBe('red');
});

test('the wheel zooms about the pointer', async ({ page }) => {
  await openEditor(page, greyPicture(1000, 750));
  const at = await placeOf(page, SMALL);
  await page.mouse.move(at(300, 300).x, at(300, 300).y);
  await page.mouse.wheel(0, -300);
  await expect(button(page, 'Zoom out')).toBeEnabled();
  await pick(page, 'Rectangle');
  await drag(page, at(300, 300), at(700, 700));
  await save(page);
  expect(colorsAt(await savedPhoto(page), [300, 400], [500, 400], [700, 400])).toEqual(['red', 'red', 'grey']);
});

test.describe('by touch', () => {
  test.use({ hasTouch: true, viewport: { width: 800, height: 1280 } });

  test('one finger draws, two zoom and pan without drawing, and a tap places text', async ({ page }) => {
    await openEditor(page, greyPicture(1000, 750));
    const at = await placeOf(page, SMALL);
    await pick(page, 'Freehand');
    await touch(page, [at(100, 700)], [at(300, 700)], [at(500, 700)]);
    // Twice as large, with (500, 375) carried to where (600, 375) was.
    await touch(page, [at(400, 375)], [at(400, 375), at(600, 375)], [at(400, 375), at(800, 375)]);
    await expectMarks(page, 1);
    await pick(page, 'Rectangle');
    await touch(page, [at(200, 175)], [at(400, 275)], [at(600, 375)]);
    await pick(page, 'Text');
    await page.touchscreen.tap(at(600, 700).x, at(600, 700).y);
    await expect(page.getByRole('textbox')).toBeFocused();
    await page.keyboard.type('Burr');
    await button(page, 'Done').tap();
    await expectMarks(page, 3);
    await save(page);
    const photo = await savedPhoto(page);
    expect(colorsAt(photo, [300, 700], [300, 325], [500, 325], [400, 275], [500, 520])).toEqual(Array(5).fill('red'));
  });
});

test('a completed audit’s photo cannot be edited', async ({ page }) => {
  await openEditor(page, greyPicture(200, 150), { kind: 'Potential analysis' });
  await expect(canvas(page)).toBeVisible();
  const address = page.url();
  await button(page, 'Back').click();
  await scoreAll(page, Array(35).fill('Green'));
  await complete(page);
  await page.goto(address);
  await expect(shown(page, 'This photo cannot be edited')).toBeVisible();
  await expect(canvas(page)).toBeHidden();
});

test('every control is named, large enough and on the screen, standing and lying', async ({ page }) => {
  await openEditor(page, greyPicture(1000, 750));
  await addLabel(page, (await placeOf(page, SMALL))(500, 375), 'Crack');
  for (const size of [{ width: 1280, height: 800 }, PHONE, { width: 740, height: 360 }]) {
    await page.setViewportSize(size);
    await expect(async () => {
      for (const control of await page.getByRole('radio').or(page.getByRole('button')).all()) {
        const { x, y, width, height } = await control.boundingBox();
        expect(Math.min(width, height)).toBeGreaterThanOrEqual(48);
        expect(x + width <= size.width && y + height <= size.height).toBe(true);
      }
    }).toPass({ timeout: 20_000 });
  }
});
