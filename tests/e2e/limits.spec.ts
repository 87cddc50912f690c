import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, symlinkSync, truncateSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';

import { unzipped, withSql } from '../support/zips';
import { test as base, expect } from './support/app';
import { offerBackup, restore, sampleBytes, storedWork, zipFile } from './support/archives';
import { dialog, exportedRows, HEADER, importCsv, pickCsv } from './support/catalogues';
import { button, createAudit, field, radio, saved, shown } from './support/flows';
import { chooseFromLibrary, tiles } from './support/photos';

const MEGABYTE = 1024 * 1024;

/** A page or worker that needs more heap than this crashes, and each step has the usual time. */
const test = base.extend({
  page: async ({ newProfile }, provide) => provide(await newProfile({ heapMegabytes: 256 }).open()),
});

function catalogueCsv(questions, bytes = 0) {
  const info = 'i'.repeat(Math.max(0, Math.floor(bytes / questions) - 50));
  const rows = Array.from({ length: questions }, (_, index) => `A;Tooling;${index};Is it in order?;${info};;0`);
  return [HEADER, ...rows, ''].join('\n').padEnd(bytes, '\n');
}

test('a catalogue may have 5 MB and 500 questions, and no byte or question more', async ({ page }) => {
  await page.goto('/catalogues');
  for (const [csv, refusal] of [
    [catalogueCsv(500, 5 * MEGABYTE + 1), 'at most 5 MB'],
    [catalogueCsv(501), 'at most 500 questions'],
  ]) {
    await pickCsv(page, 'Over.csv', csv);
    await expect(dialog(page)).toContainText(refusal);
    await page.keyboard.press('Escape');
  }
  await createAudit(page, {
    kind: 'Custom catalogue',
    fill: () => importCsv(page, 'At', catalogueCsv(500, 5 * MEGABYTE)),
  });
  await button(page, 'Start').click();
  await radio(page, 8).click();
  await saved(page);
  await page.goto('/catalogues');
  await expect(button(page, 'More actions:')).toHaveCount(3);
  await expect(shown(page, '500 questions')).toBeVisible();
});

test('a photo may have 100 MB, and no byte more', async ({ page }, testInfo) => {
  const picture = sharp({ create: { width: 8000, height: 6000, channels: 3, background: 'teal' } }).jpeg();
  const paths = ['at.jpg', 'over.jpg'].map((name) => testInfo.outputPath(name));
  for (const [extra, path] of paths.entries()) {
    await picture.toFile(path);
    truncateSync(path, 100 * MEGABYTE + extra);
  }
  await createAudit(page);
  await button(page, 'Start').click();
  await chooseFromLibrary(page, paths);
  await expect(shown(page, 'a picture may have at most 100 MB: over.jpg')).toBeVisible({ timeout: 60_000 });
  await expect(tiles(page)).toHaveCount(1, { timeout: 60_000 });
  expect((await storedWork(page)).rows.photos).toMatchObject([{ width: 2048, height: 1536 }]);
  for (const path of paths) rmSync(path);
});

test('an audit may have 50 steps, and not 51', async ({ page }) => {
  const steps = `WITH RECURSIVE counted(n) AS (SELECT 2 UNION ALL SELECT n + 1 FROM counted WHERE n < 51)
    INSERT INTO processSteps SELECT 'step' || n, id, 'Station ' || n, n, 0 FROM counted, productGroups`;
  await restore(page, zipFile(await withSql(sampleBytes('backup'), steps)));
  const fill = async () => {
    await radio(page, 'Brake lines').click();
    await button(page, 'Save').click();
    await expect(shown(page, 'An audit takes at most 50 process steps.')).toBeVisible();
    await page.getByRole('checkbox', { name: 'Station 51' }).click();
  };
  await createAudit(page, { kind: 'Process-step audit', fill });
  await button(page, 'Report').click();
  expect(await exportedRows(page)).toHaveLength(50 * 26);
});

test('a text may have 20,000 characters in the head too, and reaches the report whole', async ({ page }) => {
  const title = 'Long title '.repeat(1818) + 'ab';
  const fill = async () => {
    await field(page, 'Title').fill(`${title}c`);
    await expect(shown(page, 'A field holds at most 20,000 characters.')).toBeVisible();
  };
  await createAudit(page, { title, fill });
  await button(page, 'Report').click();
  expect((await exportedRows(page))[0].Audit).toBe(title);
});

test('an archive may have 100,000 entries, and not one more', async ({ page }, testInfo) => {
  const [folder, path] = ['unpacked', 'backup.zip'].map((name) => testInfo.outputPath(name));
  const files = await unzipped(sampleBytes('backup'));
  for (let count = Object.keys(files).length; count < 1000; count++) files[`media/${count}`] = '';
  mkdirSync(`${folder}/media`, { recursive: true });
  for (const [name, content] of Object.entries(files)) writeFileSync(`${folder}/${name}`, content);
  // zip follows the links, which saves making 99,000 files.
  mkdirSync(`${folder}/extra1`);
  for (let count = 0; count < 1000; count++) writeFileSync(`${folder}/extra1/${count}`, '');
  for (let count = 2; count < 100; count++) symlinkSync('extra1', `${folder}/extra${count}`);
  execFileSync('zip', ['-qrD0', path, '.'], { cwd: folder });
  const atLimit = readFileSync(path);
  writeFileSync(`${folder}/more`, '');
  execFileSync('zip', ['-qg', path, 'more'], { cwd: folder });
  rmSync(folder, { recursive: true });

  await offerBackup(page, path);
  await expect(shown(page, 'more than 100,000 entries')).toBeVisible();
  await offerBackup(page, zipFile(atLimit));
  await button(page, 'Restore and replace').click({ timeout: 120_000 });
  await expect(shown(page, 'Backup restored')).toBeVisible();
  expect((await storedWork(page)).rows.audits).toHaveLength(4);
});
