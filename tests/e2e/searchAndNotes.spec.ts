import { expect, test } from './support/app';
import { button, createAudit, field, saved, score, shown } from './support/flows';
import { exportPdf } from './support/results';

const search = (within) => within.getByRole('searchbox', { name: 'Search questions' });
const dialog = (page) => page.getByRole('dialog').last();

test('a word of the trade leads to its question, and the own finding leads back', async ({ page }) => {
  await createAudit(page);
  await button(page, 'Start').click();
  await score(page, 6, 'Nobody deputises for Łukasz');
  await search(page).fill('wartung');
  await button(page, '6.4.1').click();
  await expect(shown(page, /^Are machines and tools maintained/)).toBeVisible();
  await expect(search(page)).toHaveValue('');
  await button(page, 'What makes an 8, a 6 or a 4').click();
  await expect(shown(page, 'Services are overdue, or critical spares are missing.')).toBeVisible();

  await search(page).fill('lukasz');
  await expect(button(page, '2.1')).toContainText('Nobody deputises for Łukasz');
  await search(page).fill('nothing like this');
  await expect(shown(page, 'No question matches.')).toBeVisible();
});

test('a private note stays out of the report until it is turned into a finding or an open point', async ({ page }) => {
  await createAudit(page);
  await button(page, 'Start').click();
  await score(page, 8);
  await button(page, 'Private note').click();
  await field(page, 'Note').fill('They seem short of cash');
  await button(page, 'Done').click();
  await saved(page);
  await expect(shown(page, 'They seem short of cash')).toBeHidden();
  await page.goBack();

  await button(page, 'Notes').click();
  await expect(shown(page, '2.1 Project team and authority')).toBeVisible();
  await button(page, 'Add note').click();
  await field(page, 'Note').fill('Gauge 17 is overdue');
  await button(page, 'Turn into a finding').click();
  await search(dialog(page)).fill('msa');
  await button(dialog(page), '6.4.2').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await button(page, 'Add note').click();
  await field(page, 'Note').fill('Send the rota');
  await button(page, 'Assign to a question').click();
  await search(dialog(page)).fill('rota');
  await button(dialog(page), '6.3.3').click();
  await expect(dialog(page)).toContainText('6.3.3 Shift staffing');
  await button(page, 'Turn into an open point').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('group', { name: /^Note of/ })).toHaveCount(1);
  await page.goBack();

  await button(page, 'Report').click();
  const { text } = await exportPdf(page);
  expect(text).toContain('Gauge 17 is overdue');
  expect(text).toContain('Send the rota');
  expect(text).not.toContain('short of cash');
});
