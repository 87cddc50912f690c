import { greyPicture } from '../support/pixels';
import { expect, test } from './support/app';
import {
  addLabel,
  canvas,
  colorsAt,
  drag,
  expectMarks,
  openEditor,
  PHONE,
  pick,
  placeOf,
  save,
  savedPhoto,
  SMALL,
  touch,
} from './support/editor';
import { button, complete, scoreAll, shown } from './support/flows';
import { mediaFiles } from './support/photos';

test('undo, redo and delete work, and leaving with changes asks first', async ({ page }) => {
  await openEditor(page, greyPicture(1000, 750));
  await expect.poll(() => mediaFiles(page)).toHaveLength(3);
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
