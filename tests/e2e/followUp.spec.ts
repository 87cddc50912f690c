import { expect, test } from './support/app';
import { downloadedPdfText, downloadOf } from './support/downloads';
import { button, complete, createAudit, field, radio, score, scoreAll, shown } from './support/flows';

const point = (page) => page.getByRole('group', { name: 'Open point 1' });

async function onlyP7(page) {
  await button(page, 'Scope and rules').click();
  for (const code of ['P2', 'P3', 'P4', 'P5', 'P6 '])
    await page.getByRole('checkbox', { name: new RegExp(`^${code}`) }).click();
}

test('an overdue point leads from Home through a follow-up audit to the report and the suppliers', async ({ page }) => {
  await createAudit(page, { fill: () => onlyP7(page) });
  await button(page, 'Start').click();
  await score(page, 4, 'Complaints lie unanswered.');
  await button(page, 'Add open point').click();
  await page.getByLabel('Due date').fill('2020-03-02');
  await button(page, 'Save').click();
  await button(page, 'Next').click();
  await scoreAll(page, Array(5).fill(10));
  await complete(page);

  await button(page, 'Back').click();
  await expect(shown(page, '1 overdue')).toBeVisible();
  await button(page, '1, Overdue points').click();
  await expect(page.getByRole('checkbox', { name: 'Overdue' })).toBeChecked();
  await button(point(page), 'Edit open point').click();
  await button(page, 'Cause and actions').click();
  await field(page, 'Corrective action').fill('A daily review');
  await button(page, 'Save').click();
  await button(point(page), 'Open in its audit').click();
  await expect(radio(page, 4)).toBeChecked();
  await button(page, 'Back').click();

  await button(page, 'Suppliers').click();
  await button(page, 'Example Tubes').click();
  await page.getByRole('button').filter({ hasText: 'Brake line series audit' }).click();
  await button(page, 'Start follow-up audit').click();
  await button(page, 'Only questions with deviations').click();
  await expect(shown(page, 'Not comparable: other scope')).toBeVisible();
  await button(page, 'Start').click();
  await expect(shown(page, 'Last time: 4').first()).toBeVisible();
  await expect(page.getByRole('group', { name: 'Last time' })).toContainText('Complaints lie unanswered.');
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await expect(point(page)).toContainText('A daily review');
  await button(point(page), 'Effective').click();
  await expect(point(page)).toContainText('Done');
  await scoreAll(page, [8]);
  await complete(page);

  await button(page, 'Report').click();
  const text = await downloadedPdfText(page, () => button(page, 'Export PDF').click());
  expect(text).toMatch(/cannot be compared.*Repeated deviations: 1\..*1 effective, 0 not effective/);
  expect(text).toMatch(/Which actions worked.*A daily review/);

  await page.goto('/suppliers');
  await expect(button(page, 'Example Tubes')).toContainText(/2 audits.*A · 90\.0.*0 open/);
  expect((await downloadOf(page, () => button(page, 'Export as Excel').click())).name).toMatch(/^Suppliers .*\.xlsx$/);
});
