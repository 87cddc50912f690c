import { translator } from '../../config/texts';
import { greyPicture } from '../support/pixels';
import { expect, test } from './support/app';
import { pickWith, restore, zipFrom } from './support/archives';
import {
  canvas,
  colorsAt,
  drag,
  edit,
  expectMarks,
  PHONE,
  pick,
  placeOf,
  save,
  savedPhoto,
  SMALL,
} from './support/editor';
import { button, createAudit, field, radio, shown } from './support/flows';
import { pad, writeBesideHand } from './support/pen';
import { chooseFromLibrary, jpegFile, pressShutter, smallJpeg, startAudit, tiles } from './support/photos';

const WHOLE = { ratio: 1 };

test('the viewer sorts with one tap a photo, and shoots for the question that it names', async ({ page }) => {
  await startAudit(page);
  await button(page, 'Next').click();
  await button(page, 'Back').click();
  await button(page, 'Photos').click();
  await chooseFromLibrary(page, await Promise.all(['a.jpg', 'b.jpg', 'c.jpg'].map(smallJpeg)));
  await expect(tiles(page)).toHaveCount(3);
  await tiles(page).nth(2).click();
  const caption = field(page, 'Caption');
  for (const letter of 'CB') {
    await caption.fill(letter);
    await button(page, 'Previous photo').click();
    await expect(caption).toHaveValue('');
  }
  await caption.fill('A');

  async function assign(number) {
    await button(page, 'Assign').click();
    await button(page.getByRole('dialog'), number).click();
  }
  const proposals = page.getByRole('group', { name: 'Assign with one tap' }).getByRole('button');
  await assign('2.4');
  await expect(caption).toHaveValue('B');
  await expect(proposals).toHaveText([/2\.2/, /2\.4/]);
  await proposals.first().click();
  await expect(caption).toHaveValue('C');
  await button(page, 'Undo').click();
  await expect(caption).toHaveValue('B');
  await button(page, 'Delete').click();
  await expect(caption).toHaveValue('C');
  await button(page, '2.4').click();
  await expect(shown(page, 'Photo 2 of 2')).toBeVisible();

  await assign('2.4');
  await expect(shown(page, /^The photo is already at: 2\.4/)).toBeVisible();
  await button(page, 'Camera: 2.4').click();
  await expect(button(page, 'Photos go to: 2.4')).toBeVisible();
});

test('on a phone, new photos come into view and the pad is high enough to write on', async ({ page }) => {
  await page.setViewportSize(PHONE);
  await startAudit(page);
  await button(page, 'Camera: 2.1').click();
  await pressShutter(page);
  await button(page, 'Done').click();
  await expect(radio(page, 10)).toBeVisible();
  await expect(tiles(page)).toBeInViewport(WHOLE);
  await button(page, 'Next').click();
  await chooseFromLibrary(page, await smallJpeg('a.jpg'));
  await expect(tiles(page)).toBeInViewport(WHOLE);

  await page.setViewportSize({ width: 740, height: 360 });
  await button(page, 'Write by hand').click();
  expect((await pad(page).boundingBox()).height).toBeGreaterThan(260);
  await writeBesideHand(page, pad(page));
  const strokes = pad(page).locator('path:not([d=""])');
  await expect(strokes).toHaveCount(1);
  expect((await strokes.boundingBox()).width).toBeGreaterThan(90);
});

test('score and finding stay beside the open evidence, and a double tap turns one question', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await startAudit(page);
  await button(page, 'Evidence to look for').click();
  await button(page, 'Next').dblclick();
  await expect(button(page, 'Camera: 2.2')).toBeVisible();
  for (const control of [
    page.getByRole('checkbox', { name: 'Seen' }).first(),
    radio(page, 10),
    field(page, 'Finding'),
  ]) {
    await expect(control).toBeInViewport(WHOLE);
  }

  await radio(page, 10).click();
  const result = button(page, 'Running result');
  await expect(result).toContainText('provisional');
  await expect(result).toHaveAccessibleName(`Running result: ${await result.innerText()}`);
});

test('markers, a swiped black-out and a stylus beside a hand reach the saved photo', async ({ page }) => {
  await startAudit(page);
  await chooseFromLibrary(page, jpegFile('part.jpg', await greyPicture(SMALL.width, SMALL.height)));
  await edit(page);
  const at = await placeOf(page, SMALL);
  await writeBesideHand(page, canvas(page));
  await pick(page, 'Number');
  for (const x of [200, 400]) await drag(page, at(x, 100));
  await expect(canvas(page).locator('text')).toHaveText(['1', '2']);
  await pick(page, 'Black out');
  await drag(page, at(200, 600), at(800, 600));
  await expectMarks(page, 4);
  await save(page, { burns: true });
  const spots = [
    [540, 375],
    [180, 100],
    [420, 100],
    [500, 595],
    [500, 630],
  ];
  expect(colorsAt(await savedPhoto(page), ...spots)).toEqual(['red', 'red', 'red', 'black', 'grey']);
});

test('a restore is confirmed in the language that it brings', async ({ page }) => {
  await page.goto('/settings');
  await radio(page, 'Deutsch').click();
  const backup = await zipFrom(page, translator('de')('transfer.backup.make'));
  await radio(page, 'English').click();
  await pickWith(page, 'Restore', backup);
  await button(page, 'Restore and replace').click();
  await expect(shown(page, 'Sicherung wiederhergestellt')).toBeVisible();
});

test('no tile or small button stands alone in a row', async ({ page }) => {
  const topOf = async (name) => (await page.getByLabel(name, { exact: true }).boundingBox()).y;
  const expectOneRow = (a, b) => expect.poll(async () => (await topOf(a)) - (await topOf(b))).toBe(0);
  await page.setViewportSize(PHONE);
  await createAudit(page, { kind: 'Development audit' });
  await button(page, 'P3 Planning').click();
  await expectOneRow('Not evaluated', 'Clear score');
  await expectOneRow('Write by hand', 'Come back to this');
  await page.setViewportSize({ width: 1024, height: 768 });
  await page.goto('/');
  await expectOneRow('0, Completed', '0, Overdue points');
});

test('Home’s filters share a row in German', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await restore(page);
  await page.goto('/settings');
  await radio(page, 'Deutsch').click();
  await expect(shown(page, 'Einstellungen').first()).toBeVisible();
  await page.goto('/');
  const topOf = async (name) => (await button(page, name).boundingBox()).y;
  await expect.poll(async () => (await topOf('Ergebnis')) - (await topOf('Art'))).toBe(0);
});
