import { expect, test } from './support/app';
import { button, createAudit, field, radio, score, shown } from './support/flows';
import { keepPicture } from './support/user';

test('letters start the finding, and are commands only with Alt', async ({ page }) => {
  await createAudit(page);
  await button(page, 'Start').click();
  await radio(page, 4).click();
  await page.keyboard.type('No plan for line 8');
  await expect(field(page, 'Finding')).toHaveValue('No plan for line 8');
  await button(page, 'Next').click();
  await radio(page, 8).click();
  await page.keyboard.type('Plan not signed');
  await page.keyboard.press('Escape');
  await page.keyboard.type('for 10 days');
  await expect(field(page, 'Finding')).toHaveValue('Plan not signed for 10 days');
  await expect(radio(page, 8)).toBeChecked();
  await page.keyboard.press('Escape');
  await page.keyboard.press('Alt+n');
  await expect(button(page, 'Not evaluated')).toHaveAttribute('aria-pressed', 'true');
  await page.keyboard.press('ArrowLeft');
  await expect(radio(page, 4)).toBeChecked();
});

test('a date that is impossible, unfinished or implausible is refused, not dropped', async ({ page }) => {
  await createAudit(page);
  await button(page, 'Start').click();
  await score(page, 4);
  await button(page, 'Add open point').click();
  const dialog = page.getByRole('dialog');
  const due = dialog.getByLabel('Due date', { exact: true });
  for (const keys of ['04312027', '0430', '04301026']) {
    await due.focus();
    await page.keyboard.type(keys);
    await button(dialog, 'Save').click();
    await expect(shown(page, 'Enter a valid date')).toBeVisible();
    await keepPicture(page, keys);
    await button(dialog, 'Clear').click();
    await expect(shown(page, 'Enter a valid date')).toBeHidden();
    expect(await due.evaluate((input) => input.validity.badInput)).toBe(false);
  }
  await button(dialog, 'Save').click();
  await expect(dialog).toBeHidden();
});

test('several Undos are one message, which covers no button', async ({ page }) => {
  await createAudit(page);
  await button(page, 'Notes').click();
  for (const text of ['One', 'Two', 'Three', 'Four', 'Five']) {
    await button(page, 'Add note').first().click();
    await field(page, 'Note').fill(text);
    await button(page, 'Done').click();
  }
  await page.setViewportSize({ width: 360, height: 480 });
  for (const text of ['One', 'Two', 'Three', 'Four']) {
    await button(page.getByRole('group').filter({ hasText: text }), 'Delete').press('Enter');
    await expect(shown(page, text)).toBeHidden();
  }
  await expect(button(page, 'Undo')).toHaveCount(1);
  const [list, message] = [
    await page.getByRole('main').last().locator('> div').first().boundingBox(),
    await page.getByRole('status').boundingBox(),
  ];
  expect(list.y + list.height).toBeLessThanOrEqual(message.y);
  await keepPicture(page, 'folded');
  await button(page, 'Show what else').click();
  await keepPicture(page, 'unfolded');
  await button(page, 'Undo').first().click();
  await expect(shown(page, 'One')).toBeVisible();
});
