import { expect, test } from './support/app';
import { button, complete, createAudit, field, radio, saved, score, scoreAll, shown } from './support/flows';

const result = (page) => page.getByRole('group', { name: 'Result' });
const runningResult = (page) => button(page, 'Running result');
const heading = (page) => page.getByRole('main').getByRole('heading', { level: 2 });

async function filterBy(page, chip, choice) {
  await button(page, chip).click();
  await radio(page, choice).click();
}

test('a fresh install is empty, and a new audit needs a title', async ({ page }) => {
  await page.goto('/');
  await expect(shown(page, 'No audits yet – create your first audit')).toBeVisible();
  await button(page, 'New audit').click();
  await field(page, 'Audited organisation').fill('Example Tubes');
  await button(page, 'Save').click();
  await expect(shown(page, 'Title required')).toBeVisible();

  await field(page, 'Title').fill('Brake line series audit');
  await button(page, 'Save').dblclick();
  await expect(button(page, 'Start')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Draft')).toHaveCount(1);
  await expect(button(page, 'Draft')).toContainText('Brake line series audit');
  await expect(button(page, 'Draft')).toContainText('Not rated');
});

test('10, 8 and 6 make 80.0 % and a provisional B; a low score needs a finding', async ({ page }) => {
  await createAudit(page);
  await button(page, 'Start').click();
  await scoreAll(page, [10, 8]);
  const third = await heading(page).textContent();
  await radio(page, 4).click();
  for (const move of [button(page, 'Next'), button(page, 'Previous'), button(page, 'Question 2.7')]) {
    await move.click();
    await expect(shown(page, 'Enter a finding for this score')).toBeVisible();
    await expect(heading(page)).toHaveText(third);
  }
  await score(page, 6);
  await expect(runningResult(page)).toHaveAccessibleName(/B · 80\.0\s% provisional · 3 of 60 evaluated/);
  await button(page, 'Next').click();
  await expect(field(page, 'Finding')).toHaveValue('');

  await button(page, 'Back').click();
  await expect(result(page)).toHaveText(/^B80\.0\s%Capable with conditionsprovisional, 3 of 60 evaluated$/);
  await expect(button(page, 'P2 Project management')).toHaveAccessibleName(/3 of 7 answered, 80\.0\s%/);
  await button(page, 'Resume').click();
  await expect(shown(page, /^2\.4$/)).toBeVisible();
});

test('a question starts at its top, and undo in its finding brings nothing from another', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await createAudit(page);
  await button(page, 'Start').click();
  await field(page, 'Finding').pressSequentially('No plan');
  await field(page, 'Finding').press('ControlOrMeta+a');
  await field(page, 'Finding').press('Delete');
  await button(page, 'Add open point').scrollIntoViewIfNeeded();
  await expect(shown(page, /^2\.1$/)).not.toBeInViewport();
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await button(page, 'Next').click();
  await expect(shown(page, /^2\.2$/)).toBeInViewport();

  await button(page, 'Next').click();
  await field(page, 'Finding').press('ControlOrMeta+z');
  await field(page, 'Finding').pressSequentially('Late');
  await expect(field(page, 'Finding')).toHaveValue('Late');
  for (let back = 0; back < 2; back++) {
    await button(page, 'Previous').click();
    await expect(field(page, 'Finding')).toHaveValue('');
  }
});

test('a whole audit by keyboard: the Complete gate, a key question at 0, and Reopen', async ({ page }) => {
  await createAudit(page);
  await button(page, 'Start').click();
  await expect(radio(page, 10)).toBeVisible();
  for (let question = 1; question <= 60; question++) {
    if (question !== 2) await page.keyboard.type('10');
    await page.keyboard.press('ArrowRight');
  }
  await button(page, 'Complete').click();
  const missing = page.getByRole('dialog').getByRole('button', { name: /Not answered/ });
  await expect(missing).toHaveText([/2\.2 Project staff and budget/]);
  await expect(shown(page, 'In progress')).toBeVisible();

  await missing.click();
  await expect(shown(page, 'Key question')).toBeVisible();
  await page.keyboard.press('0');
  await expect(field(page, 'Finding')).toBeFocused();
  await page.keyboard.type('No budget 4 0');
  await page.keyboard.press('Control+Enter');
  await expect(shown(page, /^2\.3$/)).toBeVisible();
  await button(page, 'Back').click();
  await complete(page);
  await expect(result(page)).toHaveText(/^C98\.3\s%Not capable$/);
  await expect(shown(page, 'Lowered from A to C: Key question 2.2 scored 0.')).toBeVisible();

  await button(page, 'View answers').click();
  await button(page, 'Previous').click();
  await expect(field(page, 'Finding')).toHaveValue('No budget 4 0');
  await expect(field(page, 'Finding')).not.toBeEditable();
  await expect(radio(page, 10)).toBeDisabled();
  await expect(button(page, 'Result:')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Reopen').click();
  await expect(result(page)).toContainText('provisional');
});

test('a potential analysis turns yellow above 20 %, and filters keep a question until it is left', async ({ page }) => {
  await createAudit(page, { kind: 'Potential analysis' });
  await button(page, 'Start').click();
  await scoreAll(page, ['Yellow', 'Green', 'Green', 'Green', 'Green']);
  await expect(runningResult(page)).toHaveAccessibleName(/Green provisional · 5 of 35/);
  await button(page, 'Previous').click();
  await button(page, 'Not evaluated').click();
  await page.getByRole('checkbox', { name: 'Come back to this' }).click();
  await runningResult(page).click();
  await expect(page.getByRole('dialog')).toContainText(/more than 20\s% of the evaluated questions are yellow: 1 of 4/);
  await page.keyboard.press('Escape');

  await filterBy(page, 'Filter', 'Low-scored (1)');
  await score(page, 'Green');
  await expect(button(page, 'Question')).toHaveText([/^2\.1/]);
  await filterBy(page, 'Filter', 'Come back to (1)');
  await expect(button(page, 'Question')).toHaveText([/^2\.5/]);
  await button(page, 'Clear score').click();
  await filterBy(page, 'Filter', 'Unanswered (31)');
  await button(page, 'Next').click();
  await expect(shown(page, /^2\.6$/)).toBeVisible();
});

test('Home searches, filters and deletes', async ({ page }) => {
  await createAudit(page, {
    title: 'Prüfung Gießerei',
    kind: 'Potential analysis',
    fill: () => page.getByLabel('Date').fill('2025-03-01'),
  });
  await createAudit(page);
  await button(page, 'Start').click();
  await score(page, 8);
  await saved(page);
  await page.goto('/');
  const cards = button(page, 'Delete audit');
  const only = async (title) => {
    await expect(cards).toHaveCount(1);
    await expect(cards).toHaveAccessibleName(`Delete audit: ${title}`);
    await button(page, '2, All audits').click();
    await expect(cards).toHaveCount(2);
  };
  await page.getByRole('searchbox').fill('prufung');
  await only('Prüfung Gießerei');
  await filterBy(page, 'Type', 'Potential analysis');
  await only('Prüfung Gießerei');
  await filterBy(page, 'State', 'In progress (1)');
  await only('Brake line series audit');
  await filterBy(page, 'Result', 'B');
  await only('Brake line series audit');
  await button(page, 'Date').click();
  await page.getByLabel('To', { exact: true }).fill('2025-12-31');
  await button(page, 'Done').click();
  await only('Prüfung Gießerei');

  await button(page, 'Delete audit: Prüfung').click();
  await button(page, 'Cancel').click();
  await expect(cards).toHaveCount(2);
  await button(page, 'Delete audit: Prüfung').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(cards).toHaveCount(1);
});

test('settings: the default auditor, and German with its numbers and dates', async ({ page }) => {
  await page.goto('/settings');
  await field(page, 'Default auditor name').fill('Lead auditor');
  await expect(shown(page, /Version \d+\.\d+\.\d+/)).toBeVisible();
  await button(page, 'Audits').click();
  await button(page, 'New audit').click();
  await expect(field(page, 'Auditors')).toHaveValue('Lead auditor');
  await field(page, 'Title').fill('Unsaved');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();

  await createAudit(page, { fill: () => page.getByLabel('Date').fill('2027-03-01') });
  await button(page, 'Start').click();
  await score(page, 8);
  await saved(page);
  await page.goto('/settings');
  await radio(page, 'Deutsch').click();
  await button(page, 'Audits').click();
  await expect(button(page, 'In Bearbeitung')).toContainText(/01\.03\.2027.*B · 80,0\s% · vorläufig/);
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
});

for (const [timezoneId, moment] of [
  ['Pacific/Auckland', '2027-03-01T00:30:00+13:00'],
  ['America/Los_Angeles', '2027-03-01T23:30:00-08:00'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('a new audit has the local day, and keeps it', async ({ page }) => {
      await page.clock.setFixedTime(moment);
      await createAudit(page);
      await page.reload();
      await expect(shown(page, '1 Mar 2027')).toBeVisible();
    });
  });
}
