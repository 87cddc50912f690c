import sharp from 'sharp';

import { bandColor, makePdf } from '../support/pdfs';
import { expect, test } from './support/app';
import { file, importAll, pick } from './support/documents';
import { downloadOf } from './support/downloads';
import { button, createAudit, field, radio, score, shown } from './support/flows';

const sheet = (page, number) => page.getByRole('img', { name: `Page ${number}`, exact: true });

async function open(page, document) {
  await page.goto('/documents');
  await importAll(page, [document]);
  await button(page, document.name).click();
}

/** The page is in view, and what is drawn on it is that page. */
async function expectSheet(page, number) {
  await expect(sheet(page, number)).toBeInViewport();
  const band = () =>
    sheet(page, number)
      .locator('canvas')
      .evaluate((canvas) => [...canvas.getContext('2d').getImageData(5, 5, 1, 1).data.slice(0, 3)]);
  await expect.poll(band).toEqual(bandColor(number));
  await expect(field(page, 'Page')).toHaveValue(`${number}`);
}

async function jumpTo(page, number) {
  await field(page, 'Page').fill(`${number}`);
  await field(page, 'Page').press('Enter');
}

test('a long PDF draws only the pages in view, jumps, zooms and keeps its place', async ({ page }) => {
  await open(page, file('Plan.pdf', await makePdf(200, { landscape: [149, 150] })));
  await expectSheet(page, 1);
  await expect(shown(page, 'of 200')).toBeVisible();

  await jumpTo(page, 150);
  await expectSheet(page, 150);
  const before = await sheet(page, 150).boundingBox();
  expect(before.width / before.height).toBeCloseTo(842 / 595, 1);
  expect(await page.locator('canvas').count()).toBeLessThan(5);

  await button(page, 'Zoom in').click();
  await expect.poll(async () => (await sheet(page, 150).boundingBox()).width).toBe(before.width * 1.5);
  await expectSheet(page, 150);
  await button(page, 'Page down').click();
  await expectSheet(page, 151);

  await button(page, 'Back').click();
  await button(page, 'Plan.pdf').click();
  await expectSheet(page, 151);
  await jumpTo(page, 999);
  await expectSheet(page, 200);
  await page.getByRole('region', { name: 'Plan.pdf' }).evaluate((element) => element.scrollTo(0, 0));
  await expectSheet(page, 1);
});

test('a damaged PDF says so and can still be exported', async ({ page }) => {
  const cut = (await makePdf(3)).subarray(0, 700);
  await open(page, file('Cut.pdf', cut));
  await expect(shown(page, 'This PDF is damaged and cannot be shown')).toBeVisible();
  expect((await downloadOf(page, () => button(page, 'Export').click())).bytes).toEqual(cut);
});

test('a protected PDF says so, can be exported, and opens with its password', async ({ page }) => {
  const locked = await makePdf(2, { password: 'geheim' });
  await open(page, file('Locked.pdf', locked));
  await expect(shown(page, 'This PDF is protected by a password')).toBeVisible();
  expect((await downloadOf(page, () => button(page, 'Export').click())).bytes).toEqual(locked);
  await page.getByLabel('Password').fill('wrong');
  await button(page, 'Unlock').click();
  await expect(shown(page, 'That is not the password')).toBeVisible();
  await page.getByLabel('Password').fill('geheim');
  await button(page, 'Unlock').click();
  await expectSheet(page, 1);
});

test('an image zooms, and a damaged one says so', async ({ page }) => {
  const png = await sharp({ create: { width: 800, height: 600, channels: 3, background: '#b45309' } })
    .png()
    .toBuffer();
  await open(page, file('Drawing', png));
  const picture = page.getByRole('img', { name: 'Drawing' });
  await expect(picture).toHaveJSProperty('naturalWidth', 800);
  const { height } = await picture.boundingBox();
  await button(page, 'Zoom in').click();
  await expect.poll(async () => (await picture.boundingBox()).height).toBeCloseTo(height * 2, -1);

  await open(page, file('Broken.jpg', 'no picture'));
  await expect(shown(page, /This image is damaged/)).toBeVisible();
});

test('a CSV is a table whose cells stay text', async ({ page }) => {
  await open(page, file('Maße.csv', '\ufeffMerkmal;Wert\r\n"Öl; <b>warm</b>";1,10\r\n\r\n"zwei\nZeilen";=1+1\r\n'));
  await expect(page.getByRole('columnheader')).toHaveText(['Line', 'Merkmal', 'Wert']);
  await expect(page.getByRole('cell')).toHaveText(['Öl; <b>warm</b>', '1,10', 'zwei\nZeilen', '=1+1']);
  await expect(page.getByRole('rowheader')).toHaveText(['2', '4']);

  await open(page, file('Old.csv', Buffer.from('Maß;Öl', 'latin1')));
  await expect(shown(page, /CSV UTF-8/)).toBeVisible();
});

test('a large CSV is read in portions, and only the rows in view are drawn', async ({ page }) => {
  // 16 bytes a line, so the first portion of 256 kB ends with line 16,384.
  const lines = Array.from({ length: 1_000_000 }, (_, index) => `${`${index + 1}`.padStart(7, '0')},part ok\n`);
  await open(page, file('Measurements.csv', lines.join('')));
  await expect(shown(page, 'Shown up to line 16383.')).toBeVisible();
  await expect(page.getByRole('cell', { name: '0000002' })).toBeVisible();
  expect(await page.getByRole('row').count()).toBeLessThan(100);
  await button(page, 'Show more').click();
  await expect(shown(page, 'Shown up to line 65535.')).toBeVisible();
  await button(page, 'Show more').click();
  await expect(shown(page, 'Shown up to line 262143. Export the file to read the rest.')).toBeVisible();
});

test('any other file is passed on unchanged', async ({ page }) => {
  await open(page, file('Page.html', '<script>alert(1)</script>', 'text/html'));
  const { name, bytes } = await downloadOf(page, () => button(page, 'Open in another app').click());
  expect([name, `${bytes}`]).toEqual(['Page.html', '<script>alert(1)</script>']);
});

test('a linked document opens beside its question, which can still be answered', async ({ page }) => {
  await page.goto('/documents');
  await importAll(page, [file('Requirements.csv', 'a,b\n1,2')]);
  await createAudit(page);
  await button(page, 'Start').click();
  await button(page, 'Link documents').click();
  await page.getByRole('checkbox', { name: 'Requirements.csv' }).click();
  await expect(page.getByRole('checkbox', { name: 'Requirements.csv' })).toBeChecked();
  await pick(page, [file('Plan.pdf', await makePdf(3))]);

  await button(page, 'Open Plan.pdf').click();
  await button(page, 'Page down').click();
  await score(page, 8);
  await button(page, 'Next').click();
  await expect(button(page, 'Open Plan.pdf')).toBeHidden();
  await expectSheet(page, 2);
  await button(page, 'Previous').click();
  await button(page, 'Close document').click();

  await button(page, 'Remove link: Requirements.csv').click();
  await expect(button(page, 'Open Requirements.csv')).toBeHidden();
  await button(page, 'Undo').click();
  await expect(button(page, 'Open Requirements.csv')).toBeVisible();
});

test('on a phone a linked document fills the screen, and Back returns to the question', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await createAudit(page);
  await button(page, 'Start').click();
  await button(page, 'Next').click();
  await score(page, 6, 'The plan is out of date.');
  await button(page, 'Link documents').click();
  await pick(page, [file('Plan.pdf', await makePdf(1))]);
  await button(page, 'Open Plan.pdf').click();
  await expectSheet(page, 1);
  await button(page, 'Back').click();
  await expect(radio(page, 6)).toBeChecked();
  await expect(field(page, 'Finding')).toHaveValue('The plan is out of date.');
});
