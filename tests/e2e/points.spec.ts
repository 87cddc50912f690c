import { expect, test } from './support/app';
import { button, createAudit, field, radio, score, shown } from './support/flows';
import { exportPdf } from './support/results';

const point = (page, seq) => page.getByRole('group', { name: `Open point ${seq}`, exact: true });
const dialog = (page) => page.getByRole('dialog').last();
const overdueFilter = (page) => page.getByRole('checkbox', { name: 'Overdue' });

async function openList(page, audit = {}) {
  await createAudit(page, audit);
  await button(page, 'Open points').click();
  await expect(shown(page, 'No open points yet')).toBeVisible();
}

async function addPoint(page, description, dueDate = '') {
  await button(page, 'Add open point').click();
  await field(page, 'Description').fill(description);
  await page.getByLabel('Due date').fill(dueDate);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function swipe(page, card, by) {
  await card.hover({ position: { x: 400, y: 8 } });
  const { x, y } = await card.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 400 + by, y + 8, { steps: 10 });
  await page.mouse.up();
}

test('a point due yesterday is under the overdue filter until it is done', async ({ page }) => {
  await page.clock.setFixedTime('2027-03-10T12:00:00');
  await openList(page);
  await addPoint(page, 'Repair the gauge', '2027-03-09');
  await addPoint(page, 'Train the night shift', '2027-03-10');

  await overdueFilter(page).click();
  await expect(point(page, 2)).toBeHidden();
  await expect(point(page, 1)).toContainText('No. 1');
  await expect(point(page, 1)).toContainText(/Open.*Overdue.*Due 9 Mar 2027.*Repair the gauge/);

  await button(page, 'Status of open point 1').click();
  await radio(page, 'Done').click();
  await expect(shown(page, 'No open point matches the filter')).toBeVisible();

  await button(page, 'Show all').click();
  await page.getByRole('button', { name: 'Status', exact: true }).click();
  await radio(page, 'Done').click();
  await expect(point(page, 2)).toBeHidden();
  await expect(point(page, 1)).toContainText('Done');
  await expect(point(page, 1)).not.toContainText('Overdue');
});

test('swiping steps through the statuses, and the buttons work after it', async ({ page }) => {
  await openList(page);
  await addPoint(page, 'Repair the gauge');
  for (const [by, status] of [
    [200, 'In progress'],
    [200, 'Done'],
    [-200, 'In progress'],
  ]) {
    await swipe(page, point(page, 1), by);
    await expect(point(page, 1)).toContainText(status);
  }
  await button(page, 'Edit open point 1').click();
  await expect(radio(page, 'In progress')).toBeChecked();
});

test('a point is edited, deleted and brought back, and its number is never reused', async ({ page }) => {
  await openList(page);
  await addPoint(page, 'Repair the gauge');
  await button(page, 'Edit open point 1').click();
  await field(page, 'Description').fill(' ');
  await button(page, 'Save').click();
  await expect(dialog(page).getByRole('alert').first()).toHaveText('Description required');
  await field(page, 'Description').fill('Replace the <b>gauge</b>');
  await field(page, 'Owner').fill('Quality manager');
  await button(page, 'Save').click();
  await expect(point(page, 1)).toContainText(/Quality manager.*Replace the <b>gauge<\/b>/);

  await button(page, 'Delete open point 1').click();
  await expect(shown(page, 'No open points yet')).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, 'Delete open point 1').click();
  await expect(shown(page, 'No open points yet')).toBeVisible();
  await page.reload();
  await addPoint(page, 'Train the night shift');
  await expect(point(page, 2)).toContainText('Train the night shift');
});

test('a low score suggests a point, which is prefilled and saved in place by keyboard', async ({ page }) => {
  await createAudit(page);
  await button(page, 'Start').click();
  await button(page, 'Next').click();
  const add = button(page, 'Add open point');
  const [plain, suggested] = ['rgb(255, 255, 255)', 'rgb(255, 251, 235)'];
  await expect(add).toHaveCSS('background-color', plain);
  await score(page, 4, 'No resource plan.');
  await expect(add).toHaveCSS('background-color', suggested);

  await add.press('Enter');
  await expect(field(page, 'Description')).toBeFocused();
  await page.keyboard.type(' Draw one up.');
  await page.keyboard.press('Tab');
  await page.keyboard.type('Line 10 lead');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').press('Enter');
  await page.getByLabel('Due date').fill('2099-02-01');
  await button(page, 'Save').press('Enter');

  await expect(point(page, 1)).toContainText(/No resource plan\. Draw one up\..*Due 1 Feb 2099.*Line 10 lead/);
  await expect(add).toHaveCSS('background-color', plain);
  await expect(radio(page, 4)).toBeChecked();
  await button(page, 'Next').click();
  await expect(point(page, 1)).toBeHidden();

  await button(page, 'Back').click();
  await button(page, 'Open points').click();
  await button(point(page, 1), '2.2').click();
  await expect(field(page, 'Finding')).toHaveValue('No resource plan.');
});

test('a long list is read on as it is scrolled', async ({ page }) => {
  await openList(page);
  for (let seq = 1; seq <= 22; seq++) await addPoint(page, `Action ${seq}`);
  await page.reload();
  await point(page, 1).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(point(page, 22)).toContainText('Action 22', { timeout: 500 });
  }).toPass();
});

for (const [timezoneId, offset] of [
  ['Pacific/Auckland', '+13:00'],
  ['America/Los_Angeles', '-08:00'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    for (const time of ['00:30', '23:30']) {
      test(`a day chosen at ${time} stays that day, and is overdue only after midnight`, async ({ page }) => {
        await page.clock.install({ time: `2027-02-10T${time}:00${offset}` });
        await openList(page);
        await addPoint(page, 'Repair the gauge', '2027-02-10');
        await page.reload();
        await button(page, 'Edit open point 1').click();
        await expect(page.getByLabel('Due date')).toHaveValue('2027-02-10');
        await button(page, 'Cancel').click();
        await expect(point(page, 1)).toContainText('Due 10 Feb 2027');
        await expect(point(page, 1)).not.toContainText('Overdue');

        await button(page, 'Back').click();
        await button(page, 'Report').click();
        const { text } = await exportPdf(page);
        expect(text).toMatch(/Repair the gauge.*10 Feb 2027/s);
        expect(text).not.toMatch(/\b(9|11) Feb 2027/);

        await button(page, 'Back').click();
        await button(page, 'Open points').click();
        await overdueFilter(page).click();
        await expect(shown(page, 'No open point matches the filter')).toBeVisible();
        await page.clock.fastForward('24:00:00');
        await expect(point(page, 1)).toContainText('Overdue');
      });
    }
  });
}
