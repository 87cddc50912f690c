import { customerChecklist, measurements } from '../support/spreadsheets';
import { expect, test } from './support/app';
import { choose, dialog, DIE_SHOP, importCsv, pickCsv } from './support/catalogues';
import { file, goBack, importAll } from './support/documents';
import { downloadOf } from './support/downloads';
import { button, createAudit, field, radio, score, shown } from './support/flows';

test('a customer’s workbook is corrected in the preview, imported, exported and imported again', async ({ page }) => {
  await page.goto('/catalogues');
  await pickCsv(page, 'Walk.xlsx', await customerChecklist());
  await expect(dialog(page)).toContainText('Elements: 2. Questions: 4.');
  await expect(dialog(page)).toContainText('Sheets that are not imported: ');
  await expect(button(page, 'Unterschrift')).toContainText('Left out');

  await button(page, 'Column F').click();
  await radio(dialog(page), 'Key question').click();
  await expect(page.getByRole('alert')).toContainText('Row 4: “4711” does not say whether this is a key question.');
  await expect(button(dialog(page), 'Import')).toBeDisabled();
  await button(page, 'Column E').click();
  await radio(dialog(page), 'Key question').click();
  await button(page, '1.10').click();
  await radio(dialog(page), 'Left out').click();
  await button(dialog(page), 'Import').click();
  await expect(button(page, 'Walk')).toContainText('3 questions');

  const { bytes } = await downloadOf(page, () => choose(page, 'Walk', 'Export as Excel'));
  await pickCsv(page, 'Again.xlsx', bytes);
  await expect(field(page, 'Name')).toHaveValue('Again');
  await expect(dialog(page)).toContainText('Elements: 2. Questions: 3.');
});

test('a workbook opens beside its question, and a search reaches past the rows shown', async ({ page }) => {
  await createAudit(page);
  await button(page, 'Start').click();
  await button(page, 'Link documents').click();
  await importAll(page, [file('List.xlsx', await customerChecklist()), file('Sizes.xlsx', await measurements(2000))]);

  await button(page, 'Open List.xlsx').click();
  await page.getByRole('tab', { name: 'Liste' }).click();
  await page.getByRole('searchbox', { name: 'Search the table' }).fill('verschleiss');
  await expect(page.getByRole('rowheader').filter({ visible: true })).toHaveText(['5']);
  await score(page, 8);

  await button(page, 'Open Sizes.xlsx').click();
  await expect(shown(page, /^Shown up to line/)).toBeVisible();
  await page.getByRole('searchbox', { name: 'Search the table' }).fill('1999');
  await expect(page.getByRole('cell', { name: 'Part 1999' })).toBeVisible();
});

test('on a phone, a catalogue written from the audit form is then selected', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await page.goto('/catalogues');
  await importCsv(page, 'Die shop', DIE_SHOP);
  await choose(page, 'Die shop', 'Archive');
  await expect(button(page, 'Die shop')).toContainText('Archived');

  async function writeCatalogue() {
    await expect(shown(page, /^Your catalogues are all archived/)).toBeVisible();
    await button(page, 'New catalogue').click();
    await field(page, 'Name').fill('Mine');
    await button(page, 'Add element').click();
    await field(dialog(page), 'Code').fill('A');
    await button(dialog(page), 'Done').click();
    await button(page, 'Add question').click();
    await field(dialog(page), 'Number').fill('1');
    await field(dialog(page), 'Question').fill('Is it clean?');
    await button(dialog(page), 'Done').click();
    await goBack(page);
    await expect(field(page, 'Name')).toHaveValue('Mine');
    await button(page, 'Save').click();
    await expect(radio(page, 'Mine')).toBeChecked();
  }
  await createAudit(page, { kind: 'Custom catalogue', fill: writeCatalogue });
});
