import { execFileSync } from 'node:child_process';

import { sha256, unzipped } from '../support/zips';
import { expect, test } from './support/app';
import { pickWith, restore, sampleBytes, storedWork, zipFile, zipFrom } from './support/archives';
import { button, radio, shown } from './support/flows';

async function offerPackage(page, file) {
  await page.goto('/documents');
  await pickWith(page, 'Import files', file);
}

async function importPackage(page, file, choice = 'Import audit') {
  await offerPackage(page, file);
  await button(page, choice).click();
  await expect(shown(page, 'Audit imported')).toBeVisible();
}

async function openFromMenu(page, action) {
  await button(page, 'More actions').click();
  await button(page.getByRole('dialog'), action).click();
}

test('a package carries one audit to an empty profile, and back as the newer one', async ({
  profile,
  secondProfile,
}) => {
  const first = await profile.open();
  await importPackage(first, zipFile(sampleBytes('package')));
  const original = await storedWork(first);
  await openFromMenu(first, 'Audit package');
  await expect(shown(first, /^Private: it holds all documents/)).toBeVisible();
  const sent = await zipFrom(first, 'Make package');
  expect(sent.name).toContain('(private)');

  const second = await secondProfile.open();
  await importPackage(second, sent);
  expect(await storedWork(second)).toEqual(original);

  await button(second, 'Reopen').click();
  await button(second.getByRole('dialog'), 'Reopen').click();
  await expect(button(second, 'Complete')).toBeVisible();
  await openFromMenu(second, 'Audit package');
  const returned = await zipFrom(second, 'Make package');

  await offerPackage(first, returned);
  await expect(shown(first, 'The one in the package is newer.')).toBeVisible();
  await button(first, 'Replace').click();
  await expect(button(first, 'Complete')).toBeVisible();
  expect(await storedWork(first)).toEqual(await storedWork(second));

  await button(first, 'Undo Replace').click();
  await expect(button(first, 'Reopen')).toBeVisible();
  expect(await storedWork(first)).toEqual(original);
  await offerPackage(first, returned);
  await expect(shown(first, 'changed both here and in the package')).toBeVisible();
  await button(first, 'Replace').click();
  await expect(button(first, 'Complete')).toBeVisible();

  await offerPackage(first, sent);
  await expect(shown(first, 'is newer here')).toBeVisible();
  await button(first, 'Keep both').click();
  await expect(shown(first, '(copy)').first()).toBeVisible();
  const { rows } = await storedWork(first);
  expect([rows.audits.map(({ state }) => state), rows.photos.length]).toEqual([['InProgress', 'Completed'], 6]);
});

test('a hand-over opens anywhere, and holds only what the audited organisation may see', async ({ page }) => {
  await restore(page);
  const { rows, files: hashes } = await storedWork(page);
  await shown(page, rows.audits[1].title).click();
  await openFromMenu(page, 'Hand-over');
  await page.getByRole('checkbox', { name: 'Prüfplan.txt' }).click();
  await radio(page, 'Deutsch').click();
  const { name, buffer } = await zipFrom(page, 'Make hand-over');
  expect(name).toMatch(/^Übergabe .* Example Plastics\.zip$/);

  const files = await unzipped(buffer);
  const paths = Object.keys(files);
  expect(paths.filter((path) => path.includes('/'))).toEqual([
    'Fotos/P2 2.2 - Foto 1.jpg',
    'Fotos/Audit - Foto 2.jpg',
    'Dokumente/Prüfplan.txt',
  ]);
  expect(sha256(files['Fotos/P2 2.2 - Foto 1.jpg'])).toBe(hashes[rows.photos.find(({ edits }) => edits).file]);
  const ending = (wanted) => files[paths.find((path) => path.endsWith(wanted))];
  const pdf = String(execFileSync('pdftotext', ['-', '-'], { input: ending('.pdf') }));
  for (const text of [pdf, String(ending('.csv'))]) {
    expect([text.includes('Maß zu groß'), text.includes('night shift')]).toEqual([true, false]);
  }
});
