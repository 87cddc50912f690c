import { expect, test } from './support/app';
import { breakSorting, button, createAudit, field, saved, score, shown } from './support/flows';

test('crash reports are off at first, and a build without a DSN says that it sends none', async ({ page }) => {
  test.skip(Boolean(process.env.EXPO_PUBLIC_SENTRY_DSN), 'This build has a DSN');
  await page.goto('/');
  await button(page, 'Settings').click();
  const toggle = page.getByRole('switch', { name: 'Send anonymous crash reports' });
  await expect(toggle).not.toBeChecked();
  await expect(toggle).toContainText('This build sends no crash reports');
  await toggle.click();
  await expect(toggle).toBeChecked();
  await page.reload();
  await expect(toggle).toBeChecked();
  expect(await page.evaluate(() => '__SENTRY__' in window)).toBe(false);
});

test('a screen that fails offers a way back, and nothing is lost', async ({ page }) => {
  await createAudit(page);
  await button(page, 'Start').click();
  await score(page, 4, 'No resource plan.');
  await saved(page);
  await button(page, 'Back').click();

  await breakSorting(page);
  await button(page, 'Documents').click();
  await expect(shown(page, 'This screen could not be shown')).toBeVisible();
  await button(page, 'Go to the audits').click();
  await button(page, 'Resume').click();
  await expect(field(page, 'Finding')).toHaveValue('No resource plan.');
});
