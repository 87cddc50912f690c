import Papa from 'papaparse';
import sharp from 'sharp';

import { expect, test } from './support/app';
import { downloads } from './support/downloads';
import { button, complete, createAudit, field, radio, saved, score, scoreAll, shown } from './support/flows';
import { chooseFromLibrary, jpegFile } from './support/photos';
import { pdfPages, pdfPageSize, pdfRightEdge } from './support/reportFiles';

const exported = async (page, name) => (await downloads(page, 1, () => button(page, name).click()))[0];
const rowsOf = ({ bytes }) => Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data;

async function openReportFromQuestion(page) {
  await saved(page);
  await button(page, 'Back').click();
  await button(page, 'Report').click();
}

function expectWellPrinted(pdf, pageLabel = (page, pages) => `Page ${page} of ${pages}`) {
  const pages = pdfPages(pdf);
  expect(pdfPageSize(pdf)).toEqual([595, 842]);
  expect(pdfRightEdge(pdf)).toBeLessThanOrEqual(595 - 39);
  pages.forEach((text, index) => expect(text).toContain(pageLabel(index + 1, pages.length)));
  return pages;
}

test('a completed audit exports as a PDF and as a CSV with one row per answer', async ({ page }) => {
  await createAudit(page, { kind: 'Potential analysis' });
  await button(page, 'Start').click();
  await score(page, 'Yellow', 'Maß zu groß, Öl prüfen');
  await button(page, 'Next').click();
  await scoreAll(page, Array(34).fill('Green'));
  await complete(page);
  await button(page, 'Report').click();
  await field(page, 'Strengths').fill('A clean and orderly plant');

  const pdf = await exported(page, 'Export PDF');
  expect(pdf.name).toMatch(/^Audit report - Example Tubes - Brake line series audit - [\d-]{10}\.pdf$/);
  const pages = expectWellPrinted(pdf.bytes);
  for (const text of [
    'Example Tubes',
    'Final',
    'Green Approved',
    'All 35 questions evaluated',
    'A clean and orderly plant',
  ]) {
    expect(pages[0]).toContain(text);
  }
  expect(pages.join(' ')).toMatch(/Deviations.*Maß zu groß, Öl prüfen.*Rules applied.*Lead auditor.*Co-auditor/);
  expect(pages.join(' ')).not.toMatch(/provisional/i);

  const csv = await exported(page, 'Export CSV');
  // Without the byte order mark, Excel garbles the umlauts.
  expect([...csv.bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(rowsOf(csv).map(({ Score }) => Score)).toEqual(['Yellow', ...Array(34).fill('Green')]);
  expect(rowsOf(csv)[0].Finding).toBe('Maß zu groß, Öl prüfen');

  await button(page, 'Send by e-mail').click();
  const dialog = page.getByRole('dialog', { name: 'No mail account set up' });
  const shared = await downloads(page, 2, () => button(dialog, 'Share').click());
  expect(shared.map(({ name }) => name)).toEqual([pdf.name, csv.name]);
});

test('the preview shows the running result, keeps the summary, and switches the report’s language', async ({
  page,
}) => {
  await createAudit(page);
  await button(page, 'Start').click();
  await scoreAll(page, [10, 8, 6]);
  await openReportFromQuestion(page);
  await expect(shown(page, /^80\.0\s% · Capable with conditions$/)).toBeVisible();
  await field(page, 'Areas to improve').pressSequentially('Agree the timing plan');

  await radio(page, 'Deutsch').click();
  await expect(shown(page, '3 von 60 bewertet · vorläufig')).toBeVisible();
  const pdf = await exported(page, 'Export PDF');
  const [cover] = expectWellPrinted(pdf.bytes, (number, pages) => `Seite ${number} von ${pages}`);
  expect(cover).toMatch(/Vorläufig.*80,0 % · Bedingt qualitätsfähig.*Verbesserungspotenziale Agree the timing plan/);
  expect((await exported(page, 'Export CSV')).bytes.toString()).toMatch(/^\ufeffAudit;Element;Frage;/);

  await page.setViewportSize({ width: 1280, height: 4000 });
  await page.reload();
  await expect(field(page, 'Areas to improve')).toHaveValue('Agree the timing plan');
  await expect(page.getByRole('img', { name: /^P2 Project management: 80\.0\s%, 3 of 7 evaluated/ })).toBeVisible();
});

test('a PDF whose font did not load says so, and can be tried again', async ({ page, context }) => {
  await createAudit(page);
  await context.route('**/Roboto-*.ttf', (route) => route.fulfill({ status: 404 }));
  await button(page, 'Report').click();
  await button(page, 'Export PDF').click();
  await expect(shown(page, /^The PDF tools could not be loaded/)).toBeVisible();

  await context.unrouteAll();
  expect(pdfPages((await exported(page, 'Export PDF')).bytes)[0]).toContain('Example Tubes');
});

test('a slow PDF shows its progress, and Cancel ends it without a file', async ({ page, context }) => {
  await createAudit(page);
  const held = [];
  await context.route('**/Roboto-*.ttf', (route) => void held.push(route));
  const names = [];
  page.on('download', (download) => names.push(download.suggestedFilename()));
  await button(page, 'Report').click();
  await button(page, 'Export PDF').click();
  const dialog = page.getByRole('dialog', { name: 'Export PDF' });
  await expect(dialog.getByRole('progressbar', { name: 'Making the PDF' })).toBeVisible();
  await expect.poll(() => held.length).toBe(2);
  await button(dialog, 'Cancel').click();
  await expect(dialog).toHaveCount(0);

  await context.unrouteAll();
  expect(names).toEqual([(await exported(page, 'Export PDF')).name]);
});

test('a photo whose files are lost has a placeholder in the preview and in the PDF', async ({ page }) => {
  await createAudit(page);
  await button(page, 'Start').click();
  await score(page, 4, 'Burr');
  const picture = sharp({ create: { width: 800, height: 600, channels: 3, background: 'teal' } });
  await chooseFromLibrary(page, [jpegFile('burr.jpg', await picture.jpeg().toBuffer())]);
  await expect(page.getByRole('button', { name: /^Photo 1/ })).toBeVisible();
  await openReportFromQuestion(page);
  await page.evaluate(async () => (await navigator.storage.getDirectory()).removeEntry('media', { recursive: true }));

  const placeholder = 'Photo 1: the picture is no longer on this device.';
  expect(pdfPages((await exported(page, 'Export PDF')).bytes).join(' ')).toContain(placeholder);
  await page.setViewportSize({ width: 1280, height: 4000 });
  await page.reload();
  await expect(shown(page, placeholder)).toBeVisible();
});

for (const [timezoneId, moment] of [
  ['Pacific/Auckland', '2027-03-10T00:30:00+13:00'],
  ['America/Los_Angeles', '2027-03-10T23:30:00-08:00'],
]) {
  test.describe(`at ${moment}`, () => {
    test.use({ timezoneId });

    test('the exports have the chosen days, and a point due today is not overdue', async ({ page }) => {
      await page.clock.setSystemTime(new Date(moment));
      await createAudit(page);
      await button(page, 'Start').click();
      await score(page, 6);
      for (const day of ['2027-03-10', '2027-03-09']) {
        await button(page, 'Add open point').click();
        await page.getByLabel('Due date', { exact: true }).fill(day);
        await button(page.getByRole('dialog'), 'Save').click();
        await expect(page.getByRole('dialog')).toHaveCount(0);
      }
      await openReportFromQuestion(page);
      await page.reload();

      const text = pdfPages((await exported(page, 'Export PDF')).bytes).join(' ');
      expect(text).toMatch(/as of 10 Mar 2027.*Date 10 Mar 2027/);
      expect(text).toMatch(/10 Mar 2027 Open 2 .* 9 Mar 2027 Overdue/);
      expect(rowsOf(await exported(page, 'Export CSV'))[0]).toMatchObject({
        Date: '2027-03-10',
        'Open points': '1, 2',
      });
    });
  });
}
