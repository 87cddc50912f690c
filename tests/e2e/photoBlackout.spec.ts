import { decode, detailedPicture, greyPicture, likeness } from '../support/pixels';
import { expect, test } from './support/app';
import {
  addLabel,
  canvas,
  colorsAt,
  drag,
  edit,
  expectMarks,
  openEditor,
  pick,
  placeOf,
  save,
  savedPhoto,
  SMALL,
} from './support/editor';
import { button, shown } from './support/flows';
import { mediaFiles } from './support/photos';

async function storedFiles(page) {
  const read = async (name) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('media');
    return new Uint8Array(await (await (await folder.getFileHandle(name)).getFile()).arrayBuffer());
  };
  return Promise.all((await mediaFiles(page)).map(async (name) => decode(await page.evaluate(read, name))));
}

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

test('a black-out dragged over a text hides it, in the editor and in every file', async ({ page }) => {
  await openEditor(page, greyPicture(750, 1000));
  await button(page, 'Rotate').click();
  const at = await placeOf(page, SMALL);
  await addLabel(page, at(500, 375), 'Mr Miller');
  const redOnScreen = async () => (await decode(await canvas(page).screenshot())).count('red');
  expect(await redOnScreen()).toBeGreaterThan(0);
  await pick(page, 'Black out');
  await drag(page, at(250, 280), at(750, 470));
  await expect.poll(redOnScreen).toBe(0);
  await save(page, { burns: true });
  await expect.poll(async () => (await storedFiles(page)).map((file) => file.count('red'))).toEqual([0, 0, 0, 0]);
});
