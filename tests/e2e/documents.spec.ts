import JSZip from 'jszip';
import { createHash, randomBytes } from 'node:crypto';
import { rmSync, truncateSync, writeFileSync } from 'node:fs';

import { makePdf } from '../support/pdfs';
import { expect, test } from './support/app';
import { file, goBack, importAll, pick } from './support/documents';
import { downloadOf } from './support/downloads';
import { button, createAudit, field, radio, shown } from './support/flows';
import { mediaFiles } from './support/photos';

const MEGABYTE = 1024 * 1024;
const hash = (bytes) => createHash('sha256').update(bytes).digest('hex');
const exported = (page, name) => downloadOf(page, () => button(page, `Export: ${name}`).click());
const resultOf = (page, name) => page.getByRole('listitem').filter({ hasText: name });

/** From top to bottom; the list's own order in the page is that of its recycled rows. */
const listed = (page) =>
  button(page, 'Export:').evaluateAll((buttons) =>
    buttons
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((one) => one.ariaLabel.replace('Export: ', '')),
  );

async function choose(page, name, action) {
  await button(page, `More actions: ${name}`).click();
  await button(page, action).click();
}

async function drop(page, name, text) {
  const dataTransfer = await page.evaluateHandle(
    ([fileName, content]) => {
      const data = new DataTransfer();
      data.items.add(new File([content], fileName));
      return data;
    },
    [name, text],
  );
  await page.dispatchEvent('#root', 'drop', { dataTransfer });
}

test('what comes out is what went in, alone or in a zip, also after a restart', async ({ page }) => {
  const files = [
    file('Prüfplan Öl & Maß (neu).pdf', await makePdf(2)),
    file('no ending', await makePdf(1)),
    file('Control plan.xlsx', randomBytes(3 * MEGABYTE)),
    file('Papers.zip', await new JSZip().file('a.txt', 'a').generateAsync({ type: 'nodebuffer' })),
  ];
  await page.goto('/documents');
  await expect(shown(page, 'No documents yet')).toBeVisible();
  await importAll(page, files);
  await page.reload();

  for (const { name, buffer } of files) {
    const download = await exported(page, name);
    expect([download.name, hash(download.bytes)]).toEqual([name, hash(buffer)]);
  }
  await expect(button(page, 'no ending')).toContainText('PDF');
  await expect(button(page, 'Control plan.xlsx')).toContainText(/XLSX · 3\sMB/);
  await expect(shown(page, /of which documents take 3.0\sMB/)).toBeVisible();
  await page.getByRole('searchbox').fill('p');
  await page.getByRole('searchbox').clear();

  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  const zip = await JSZip.loadAsync((await downloadOf(page, () => button(page, 'Export as zip').click())).bytes, {
    checkCRC32: true,
  });
  expect(Object.keys(zip.files).sort()).toEqual(files.map(({ name }) => name).sort());
  for (const { name, buffer } of files) expect(hash(await zip.file(name).async('nodebuffer'))).toBe(hash(buffer));
});

test('a name that exists offers keep both, replace and skip', async ({ page }) => {
  const batch = (text) => ['a.txt', 'b.txt', 'c.txt', 'd.txt'].map((name) => file(name, text));
  await page.goto('/documents');
  await importAll(page, batch('old'));
  await pick(page, batch('new'));
  await button(page, 'Keep both').click();
  await expect(shown(page, '“b.txt” exists already')).toBeVisible();
  await button(page, 'Replace').click();
  await expect(shown(page, '“c.txt” exists already')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Do the same for the other files' }).click();
  await button(page, 'Skip').click();
  await expect(shown(page, '2 of 4 files imported')).toBeVisible();
  await expect(page.getByRole('listitem')).toContainText(['Imported as “a (2).txt”', 'Replaced', 'Skipped', 'Skipped']);
  await button(page, 'Done').click();

  const expected = { 'a.txt': 'old', 'a (2).txt': 'new', 'b.txt': 'new', 'c.txt': 'old', 'd.txt': 'old' };
  for (const [name, text] of Object.entries(expected)) expect(`${(await exported(page, name)).bytes}`).toBe(text);
  await expect.poll(() => mediaFiles(page)).toHaveLength(5);
});

test('cancelling keeps what is in and leaves out the rest', async ({ page }) => {
  await page.goto('/documents');
  await importAll(page, [file('b.txt', 'old')]);
  await pick(page, [file('a.txt', 'a'), file('b.txt', 'new'), file('c.txt', 'c')]);
  await expect(shown(page, '“b.txt” exists already')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'File 2 of 3' })).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(page.getByRole('listitem')).toContainText(['Imported', 'Cancelled', 'Cancelled']);
  await button(page, 'Done').click();
  await expect.poll(() => listed(page)).toEqual(['a.txt', 'b.txt']);
});

test('files at the limits pass, and one byte more is refused', async ({ profile }, testInfo) => {
  test.slow();
  const sizes = {
    'at.bin': 250 * MEGABYTE,
    'over.bin': 250 * MEGABYTE + 1,
    'at.jpg': 100 * MEGABYTE,
    'over.jpg': 100 * MEGABYTE + 1,
    'empty.pdf': 0,
  };
  const paths = Object.entries(sizes).map(([name, size]) => {
    writeFileSync(testInfo.outputPath(name), '');
    truncateSync(testInfo.outputPath(name), size);
    return testInfo.outputPath(name);
  });
  const page = await profile.open();
  await button(page, 'Documents').click();
  await pick(page, paths);
  await expect(shown(page, '2 of 5 files imported')).toBeVisible({ timeout: 120_000 });
  await expect(resultOf(page, 'over.bin')).toContainText('A document can be at most 250 MB.');
  await expect(resultOf(page, 'over.jpg')).toContainText('An image can be at most 100 MB.');
  await expect(resultOf(page, 'empty.pdf')).toContainText('The file is empty.');
  await expect.poll(() => mediaFiles(page)).toHaveLength(2);
  for (const path of paths) rmSync(path);
});

test('search, filter, sort, rename, and delete with undo', async ({ page }) => {
  await page.goto('/documents');
  await importAll(page, [
    file('Prüfung 10.csv', 'a;b'),
    file('Prüfung 9.pdf', await makePdf(1)),
    file('Zeichnung.dxf', '12345'),
  ]);
  await button(page, 'Sort').click();
  await radio(page, 'By name').click();
  await expect.poll(() => listed(page)).toEqual(['Prüfung 9.pdf', 'Prüfung 10.csv', 'Zeichnung.dxf']);
  await page.getByRole('searchbox').pressSequentially('prufung');
  await expect.poll(() => listed(page)).toEqual(['Prüfung 9.pdf', 'Prüfung 10.csv']);
  await button(page, 'Type').click();
  await radio(page, 'Images').click();
  await button(page, 'Clear search and filter').click();

  await choose(page, 'Zeichnung.dxf', 'Rename');
  await field(page, 'Name').fill('a/b');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('A file cannot have this name');
  await field(page, 'Name').fill('Gehäuse');
  await field(page, 'Name').press('Enter');

  await choose(page, 'Gehäuse.dxf', 'Delete');
  await expect.poll(() => listed(page)).toEqual(['Prüfung 9.pdf', 'Prüfung 10.csv']);
  await button(page, 'Undo').click();
  expect(`${(await exported(page, 'Gehäuse.dxf')).bytes}`).toBe('12345');
});

test('a dropped file joins the open list, or elsewhere asks where it belongs', async ({ page }) => {
  await createAudit(page);
  await drop(page, 'for the audit.txt', 'one');
  await expect(shown(page, 'Where does this file belong?')).toBeVisible();
  await button(page.getByRole('dialog'), 'Brake line series audit').click();
  await button(page, 'Documents').click();
  await expect.poll(() => listed(page)).toEqual(['for the audit.txt']);
  await drop(page, 'second.txt', 'two');
  await expect.poll(() => listed(page)).toEqual(['second.txt', 'for the audit.txt']);

  await choose(page, 'second.txt', 'Move');
  await button(page, 'General documents').click();
  await expect.poll(() => listed(page)).toEqual(['for the audit.txt']);
  await page.goto('/documents');
  await expect.poll(() => listed(page)).toEqual(['second.txt']);
});

test('an imported backup leads to its own flow, after the ordinary files', async ({ page }) => {
  await page.goto('/documents');
  await importAll(page, [file('before.txt', 'a')]);
  const backup = await downloadOf(page, () => button(page, 'Back up').click());
  await page.reload();
  await pick(page, [file('renamed', backup.bytes), file('after.txt', 'b')]);
  await expect(page.getByText('after.txt', { exact: true })).toBeVisible();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^(Restore|Replace)/ })
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Documents').click();
  await expect.poll(() => listed(page)).toEqual(['before.txt']);
});

test('deleting an audit removes its documents’ files, and no others', async ({ page }) => {
  await page.goto('/documents');
  await importAll(page, [file('general.txt', 'stays')]);
  await createAudit(page);
  await button(page, 'Documents').click();
  await importAll(page, [file('kept.txt', 'a'), file('deleted.txt', 'b')]);
  await choose(page, 'deleted.txt', 'Delete');
  await goBack(page);
  await button(page, 'More actions').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete').click();
  await expect.poll(() => mediaFiles(page)).toHaveLength(1);
  await page.goto('/documents');
  expect(`${(await exported(page, 'general.txt')).bytes}`).toBe('stays');
});
