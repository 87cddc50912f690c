import sharp from 'sharp';

import { expect, test } from './support/app';
import { addGroup, choose, dialog, exportedRows } from './support/catalogues';
import { button, complete, createAudit, field, radio, saved, score, scoreAll, shown } from './support/flows';
import { drawStrokes } from './support/pen';
import { chooseFromLibrary, jpegFile, tiles } from './support/photos';
import { exportPdf } from './support/results';

const P6_QUESTIONS = 26;
const tens = (count) => Array(count).fill(10);
const tick = (page, name) => page.getByRole('checkbox', { name });
const stepRow = (page, name) => page.getByRole('listitem').filter({ hasText: name });

function createStepAudit(page) {
  const fill = async () => {
    await addGroup(page, 'Door trims', ['Moulding', 'Painting', 'Packing']);
    await tick(page, 'Packing').click();
  };
  return createAudit(page, { title: 'Trim line', kind: 'Process-step audit', fill });
}

test('each step has its result, and the group their average, in overview, PDF, CSV and group list', async ({
  page,
}) => {
  await createStepAudit(page);
  await button(page, 'Start').click();
  await expect(shown(page, 'Process step: Moulding')).toBeVisible();
  for (let skipped = 0; skipped < 2; skipped++) {
    await button(page, 'Not evaluated').click();
    await button(page, 'Next').click();
  }
  await scoreAll(page, tens(P6_QUESTIONS - 2));
  await expect(shown(page, 'Process step: Painting')).toBeVisible();
  await scoreAll(page, [8, 8, 8, 6, 6, ...tens(P6_QUESTIONS - 5)]);

  // Pooled: 486 of 500 points. Average: 100 % and 246 of 260.
  await expect(shown(page, 'Product group average').locator('..')).toContainText('97.3 %');
  for (const text of ['97.2 %', 'A · 100.0 %', 'B · 94.6 %', 'P6.1 (Painting) is at 72.0 %']) {
    await expect(shown(page, text).first()).toBeVisible();
  }

  await complete(page);
  await button(page, 'Report').click();
  const rows = await exportedRows(page);
  expect(rows.map((row) => row['Step or track'])).toEqual(
    ['Moulding', 'Painting'].flatMap((step) => Array(P6_QUESTIONS).fill(step)),
  );
  expect(Object.values(rows[0]).join()).toContain('100.0,A,97.3,97.2,B');
  expect(Object.values(rows[P6_QUESTIONS]).join()).toContain('72.0,94.6,B,97.3,97.2,B');
  const { text } = await exportPdf(page);
  for (const part of [/Moulding.*100\.0\s%/, /Painting.*94\.6\s%/, /Product group average.*97\.3\s%/, 'Door trims']) {
    expect(text).toMatch(part);
  }

  await page.goto('/product-groups');
  await expect(stepRow(page, 'Moulding')).toContainText(/Trim line.*24 of 26 evaluated.*A · 100\.0\s%/);
  await expect(stepRow(page, 'Painting')).toContainText(/B · 94\.6\s%.*Lowered from A to B/);
  await expect(page.getByRole('main')).toContainText(/Product group average2 of 3 steps rated97\.3\s%/);
  await expect(stepRow(page, 'Packing')).toContainText('No completed audit yet');
});

test('photo, finding and ink stay with their question and step', async ({ page }) => {
  const picture = await sharp({ create: { width: 80, height: 60, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const inks = page.getByRole('button', { name: /^Handwriting \d/ });
  await createStepAudit(page);
  await button(page, 'Start').click();
  await score(page, 6, 'Granulate is damp.');
  await chooseFromLibrary(page, jpegFile('hopper.jpg', picture));
  await button(page, 'Write by hand').click();
  await drawStrokes(page, [
    [
      { x: 40, y: 40 },
      { x: 90, y: 70 },
      { x: 140, y: 40 },
    ],
  ]);
  await button(page, 'Keep as image').click();
  await expect(tiles(page)).toHaveCount(1);
  await expect(inks).toHaveCount(1);

  for (const [presses, step] of [
    [1, 'Moulding'],
    [P6_QUESTIONS - 1, 'Painting'],
  ]) {
    for (let press = 0; press < presses; press++) await button(page, 'Next').click();
    await expect(shown(page, `Process step: ${step}`)).toBeVisible();
    await expect(field(page, 'Finding')).toHaveValue('');
    await expect(tiles(page).or(inks)).toHaveCount(0);
    await score(page, 10);
  }
  await saved(page);
  await button(page, 'Back').click();
  await button(page, 'Report').click();
  const rows = await exportedRows(page);
  expect(rows[P6_QUESTIONS].Question).toBe(rows[0].Question);
  expect(rows.filter((row) => row.Score).map((row) => [row['Step or track'], row.Score, row.Finding])).toEqual([
    ['Moulding', '6', 'Granulate is damp.'],
    ['Moulding', '10', ''],
    ['Painting', '10', ''],
  ]);
});

test('an audit keeps its steps when the group is edited and archived', async ({ page }) => {
  await createStepAudit(page);
  const overview = page.url();
  await page.goto('/product-groups');
  await choose(page, 'Door trims', 'Edit');
  await field(page, 'Step 1').fill('Packing');
  await button(page, 'Save').click();
  await expect(shown(page, 'Another step has this name').first()).toBeVisible();
  await field(page, 'Step 1').fill('Injection');
  await button(page, 'Remove step 2').click();
  await button(page, 'Move step 2 up').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('listitem')).toHaveText([/^Packing/, /^Injection/]);
  await choose(page, 'Door trims', 'Delete');
  await button(dialog(page), 'Archive').click();
  await expect(shown(page, /^Archived$/)).toBeVisible();

  await page.goto(overview);
  await button(page, 'More actions').click();
  await button(page, 'Edit audit details').click();
  await expect(tick(page, 'Moulding')).toBeChecked();
  await expect(tick(page, 'Painting')).toBeChecked();
  await expect(tick(page, 'Packing')).not.toBeChecked();

  await page.goto('/audit-form');
  await radio(page, 'Process-step audit').click();
  await expect(button(page, 'New product group')).toBeVisible();
  await expect(radio(page, 'Door trims')).toHaveCount(0);
});
