import { filledIn, savedByLibreOffice, UTF8_CSV } from '../support/supplier';
import { expect, test } from './support/app';
import { seriousFindings } from './support/axe';
import { file, goBack, pick } from './support/documents';
import { downloadedPdfText, downloadOf } from './support/downloads';
import { button, createAudit, field, radio, shown } from './support/flows';
import { pdfPages } from './support/reportFiles';

const point = (within, seq) => within.getByRole('group', { name: `Open point ${seq}`, exact: true });
const dialog = (page) => page.getByRole('dialog').last();

async function importPlan(page, content) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Import action plan').click();
  await (await chooser).setFiles(file('Reply.xlsx', content));
}

test('the action plan goes out, is saved by LibreOffice, and comes back', async ({ page }) => {
  test.slow();
  await createAudit(page);
  await button(page, 'Open points').click();
  for (const description of ['Calibrate the gauge', '=Train the night shift', 'Label the bins']) {
    await button(page, 'Add open point').click();
    await field(page, 'Description').fill(description);
    await page.getByLabel('Due date').fill('2027-02-01');
    await button(page, 'Save').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }

  const { bytes } = await downloadOf(page, () => button(page, 'Export action plan').click());
  expect(pdfPages(savedByLibreOffice(bytes, 'pdf'))).toEqual([expect.stringContaining('=Train the night shift')]);
  const cells = {
    1: { 'Root cause': 'Prüfplan fehlte', 'Due date': '15.03.2027', Status: 'Done' },
    2: { 'Corrective action': 'Train all shifts', 'Due date': '03/04/2027', Deviation: 'Nothing was wrong' },
    3: { Owner: 'Stores', 'Due date': 'CW 14' },
  };
  const edited = await filledIn(bytes, cells, ({ head, columns, rows }) => {
    head.unshift(['Our reply']);
    columns.reverse().push('Cost');
    rows.reverse().push({ 'Corrective action': 'Buy a scanner', Cost: 900 });
  });
  const reply = savedByLibreOffice(edited);

  await importPlan(page, reply.subarray(0, 3000));
  await expect(dialog(page).getByRole('alert')).toContainText('damaged');
  await button(dialog(page), 'Close').click();

  await importPlan(page, savedByLibreOffice(bytes));
  await expect(dialog(page)).toContainText('This file says nothing new.');
  await button(dialog(page), 'Cancel').click();

  await importPlan(page, reply);
  await expect(dialog(page)).toContainText('This row matches no open point.');
  expect(await seriousFindings(page)).toEqual([]);
  await button(dialog(page), 'Belongs to').click();
  await radio(page, 'A new open point').click();
  await expect(point(dialog(page), 2)).toContainText('Not taken over: “Nothing was wrong”');
  await radio(dialog(page), '3 Apr 2027').click();
  await page.getByRole('checkbox', { name: 'Owner: Stores' }).click();
  await button(page, 'Apply 8 changes').click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(point(page, 1)).toContainText(/Due 15 Mar 2027.*The supplier reports this point as done/);
  await expect(point(page, 2)).toContainText(/Due 3 Apr 2027.*=Train the night shift/);
  await expect(point(page, 3)).not.toContainText('Stores');
  await button(point(page, 3), 'Actions, evidence and history').click();
  await expect(point(page, 3)).toContainText('Due date given as “CW 14”');

  await button(page, 'More ways to send').click();
  const printed = await downloadedPdfText(page, () => button(page, 'State of the actions').click());
  expect(printed).toMatch(/As of.*Prüfplan fehlte.*Buy a scanner/is);

  await goBack(page);
  await button(page, 'Undo import').click();
  await button(dialog(page), 'Undo and lose').click();
  await expect(shown(page, 'The earlier state of the audit is back.')).toBeVisible();
  await button(page, 'Documents').click();
  await pick(page, [file('Reply.csv', savedByLibreOffice(edited, UTF8_CSV))]);
  await button(page, 'Apply 7 changes').click();
  await button(point(page, 1), 'Accept').click();
  await expect(shown(page, 'Open point 1: Done')).toBeVisible();
});
