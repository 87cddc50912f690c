import { expect, test } from './support/app';
import { button, createAudit, field, radio, saved, score, shown } from './support/flows';

test('a reload keeps the score, the text and the place', async ({ page }) => {
  await createAudit(page);
  await button(page, 'Start').click();
  await button(page, 'Question 2.5').click();
  await score(page, 6, 'Maß zu groß');
  await saved(page);
  await page.reload();
  await expect(shown(page, /^2\.5$/)).toBeVisible();
  await expect(radio(page, 6)).toBeChecked();
  await expect(field(page, 'Finding')).toHaveValue('Maß zu groß');
  await button(page, 'Back').click();
  await expect(button(page, 'Resume')).toBeVisible();
});

test('killing the browser in the middle of typing keeps all that was shown as saved', async ({ profile }) => {
  let page = await profile.open();
  await createAudit(page);
  await button(page, 'Start').click();
  await score(page, 4, 'The gauge is overdue');
  await saved(page);
  const rest = ' for calibration, and its label is missing.';
  await page.keyboard.type(rest);
  await profile.kill();

  page = await profile.open();
  await button(page, 'Resume').click();
  await expect(radio(page, 4)).toBeChecked();
  const kept = await field(page, 'Finding').inputValue();
  expect(kept).toMatch(/^The gauge is overdue/);
  expect(`The gauge is overdue${rest}`.startsWith(kept)).toBe(true);
});

test('killing the browser in the middle of a write leaves the database whole', async ({ profile }) => {
  let page = await profile.open();
  await createAudit(page);
  await button(page, 'Start').click();
  for (const letter of 'abcdef') {
    await field(page, 'Finding').fill(letter.repeat(19_000));
    await saved(page);
    // Each keystroke rewrites several pages, so the worker is always writing.
    await page.evaluate(() => void setInterval(() => document.execCommand('insertText', false, '.')));
    await expect(field(page, 'Finding')).toHaveValue(/\.{20}$/);
    await profile.kill();
    page = await profile.open();
    await button(page, 'Resume').click();
    await expect(field(page, 'Finding')).toHaveValue(new RegExp(`^${letter}{19000}\\.*$`));
  }
});

test('on a full disk the warning shows, the text stays, and the retry stores it', async ({ profile, baseURL }) => {
  const page = await profile.open();
  await createAudit(page);
  await button(page, 'Start').click();
  await score(page, 8);
  await saved(page);
  const devTools = await page.context().newCDPSession(page);
  const text = 'A long finding. '.repeat(1200);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 });
  // The browser grants a file room in steps, so it takes a few findings to use up what it has.
  const warning = shown(page, 'Saving failed: the storage is full');
  await expect(async () => {
    await button(page, 'Next').click();
    await field(page, 'Finding').fill(text);
    await expect(warning).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 120_000 });
  await expect(shown(page, 'Not saved')).toBeVisible();
  await button(page, 'Previous').click();
  await button(page, 'Next').click();
  await expect(field(page, 'Finding')).toHaveValue(text);
  // Moving on tries to save too, and would succeed by itself if it were still at it when there is room again.
  await button(page, 'Try again').click();
  await expect(button(page, 'Try again')).toHaveAttribute('aria-busy', 'false');
  await expect(warning.first()).toBeVisible();

  await devTools.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  await button(page, 'Try again').click();
  await saved(page);
  await page.reload();
  await expect(field(page, 'Finding')).toHaveValue(text);
});

test('a second tab says that the app is open elsewhere, and takes over once the first is closed', async ({
  page,
  context,
}) => {
  await createAudit(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(shown(second, 'The app is open in another tab')).toBeVisible();
  await page.close();
  await button(second, 'Try again').click();
  await expect(button(second, 'Draft')).toContainText('Brake line series audit');
});

test('a slow start is not taken for a second tab', async ({ page }) => {
  await page.addInitScript(() => (AbortSignal.timeout = () => AbortSignal.abort()));
  await page.goto('/');
  await expect(button(page, 'New audit').first()).toBeVisible();
});

test('text past the limit is refused, and what was there stays', async ({ page }) => {
  await createAudit(page);
  await button(page, 'Start').click();
  await field(page, 'Finding').fill('x'.repeat(20_000));
  await page.keyboard.type('y');
  await expect(shown(page, 'A field holds at most 20,000 characters.')).toBeVisible();
  await expect(field(page, 'Finding')).toHaveValue('x'.repeat(20_000));
});
