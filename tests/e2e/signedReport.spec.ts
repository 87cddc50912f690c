import { handwritten } from '../support/handwriting';
import { expect, test } from './support/app';
import { downloadedPdfText } from './support/downloads';
import { button, createAudit, field, radio, score, scoreAll, shown } from './support/flows';
import { drawStrokes } from './support/pen';
import { chooseFromLibrary, smallJpeg } from './support/photos';

const pdfText = (page) => downloadedPdfText(page, () => button(page, 'Export PDF').click());

test('from the audit plan through the closing meeting to a report that stays as it was signed', async ({ page }) => {
  await page.goto('/settings');
  await button(page, 'Your company').click();
  await field(page, 'Company').fill('Example Motors');
  await chooseFromLibrary(page, [await smallJpeg('Logo.jpg')], button(page, 'Choose a logo'));
  await expect(button(page, 'Remove the logo')).toBeVisible();

  async function onlyCustomerCare() {
    await button(page, 'Scope and rules').click();
    for (const code of ['P2', 'P3', 'P4', 'P5', 'P6'])
      await page.getByRole('checkbox', { name: new RegExp(`^${code} `) }).click();
  }
  await createAudit(page, { fill: onlyCustomerCare });
  const overview = page.url();
  await button(page, 'Audit plan').click();
  await field(page, 'Timetable').fill('8:30 Opening meeting');
  expect(await pdfText(page)).toMatch(/Example Motors.*8:30\s+Opening meeting.*Please have ready.*7\.1/s);
  await button(page, 'Back').click();

  await button(page, 'Start').click();
  await score(page, 4, 'Complaints are answered late');
  await button(page, 'Next').click();
  await scoreAll(page, [10, 10, 10, 10, 10]);

  await button(page, 'Closing meeting').click();
  await button(page, 'Next').press('Enter');
  await expect(shown(page, 'Complaints are answered late')).toBeVisible();
  await button(page, 'Agree an action').click();
  await field(page, 'Owner').fill('Customer service');
  await page.getByLabel(/^Due date/).fill('2040-02-01');
  await button(page, 'Next').press('Enter');
  await button(page, 'Complete').click();
  await button(page, 'Sign: Audited organisation').click();
  await drawStrokes(page, handwritten('Gap'));
  await field(page, 'Name').fill('Plant manager');
  await button(page.getByRole('dialog'), 'Sign').click();
  await button(page, 'End the meeting').click();
  await button(page, 'Report').click();
  const signed = await pdfText(page);
  expect(signed).toMatch(/Example Motors.*Signed by Plant manager.*Customer service.*1 Feb 2040/s);

  await button(page, 'Back').click();
  await button(page, 'Open points').click();
  await button(page, 'Edit open point 1').click();
  await field(page, 'Owner').fill('Somebody else');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await (
    await page.context().newCDPSession(page)
  ).send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Auckland' });
  await page.clock.setSystemTime(new Date('2041-01-01T12:00:00Z'));
  await page.goto(overview);
  await button(page, 'Report').click();
  expect(await pdfText(page)).toBe(signed);

  await button(page, 'Back').click();
  await button(page, 'Reopen').click();
  await button(page.getByRole('dialog'), 'Reopen').click();
  await button(page, 'Report').click();
  await expect(shown(page, /Version 2/)).toBeVisible();
  await button(page, 'Version').click();
  await radio(page, '1, superseded').click();
  const earlier = await pdfText(page);
  expect(earlier).toMatch(/superseded on.*Customer service/s);
  expect(earlier).not.toContain('Somebody else');
});
