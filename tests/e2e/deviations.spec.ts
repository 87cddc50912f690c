import { expect, test } from './support/app';
import { button, field, radio, score, shown } from './support/flows';
import { chooseFromLibrary, pressShutter, smallJpeg, startAudit } from './support/photos';

const point = (page, seq) => page.getByRole('group', { name: `Open point ${seq}`, exact: true });
const ownPhotos = (page, seq) => button(point(page, seq), 'The point’s photo');

async function save(page) {
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('two deviations at one question each have their own photo', async ({ page }) => {
  await startAudit(page);
  await score(page, 6, 'Burr on the flange');
  await chooseFromLibrary(page, [await smallJpeg('burr.jpg')]);
  await button(page, 'Add open point').click();
  await page.getByRole('checkbox', { name: 'Photo 1' }).click();
  await save(page);

  await button(page, 'Add open point').click();
  await field(page, 'Description').fill('Label missing');
  await expect(page.getByRole('checkbox', { name: 'Photo 1' })).toHaveCount(0);
  await save(page);
  await button(page, 'Camera: open point 2').click();
  await pressShutter(page);
  await button(page, 'Done').click();
  await expect(ownPhotos(page, 1)).toHaveCount(1);
  await expect(ownPhotos(page, 2)).toHaveCount(1);
});

test('the last look leads to a place, points are drafted, and evidence follows after Complete', async ({ page }) => {
  await startAudit(page, { kind: 'Potential analysis' });
  for (let question = 1; question <= 35; question++) {
    await score(page, question <= 2 ? 'Yellow' : 'Green', `Gap ${question}`);
    await button(page, 'Next').click();
  }
  await button(page, 'Complete').click();
  await page
    .getByRole('button', { name: /Low score with no open point/ })
    .last()
    .click();
  await expect(field(page, 'Finding')).toHaveValue('Gap 2');
  await button(page, 'Back').click();

  await button(page, 'Draft points').click();
  await field(page, 'Owner').fill('Plant manager');
  await button(page, 'Draft 2 points').click();
  await expect(shown(page, '2 open points drafted')).toBeVisible();
  await button(page, 'Complete').click();
  await expect(button(page, 'Reopen')).toBeVisible();

  await button(page, 'Open points').click();
  await button(page, 'Edit open point 1').click();
  await button(page, 'Cause and actions').click();
  await field(page, 'Root cause').fill('No deputy');
  await button(page, 'Effectiveness').click();
  await radio(page, 'Effective').click();
  await save(page);
  await expect(point(page, 1)).toContainText(/Done.*Effective.*Plant manager.*Gap 1/);

  await button(point(page, 1), 'Actions, evidence and history').click();
  const record = { name: 'Training.csv', mimeType: 'text/csv', buffer: Buffer.from('Shift;Trained\nNight;yes\n') };
  await chooseFromLibrary(page, [record], button(page, 'Add evidence'));
  await button(page, 'Photograph evidence').click();
  await button(page, 'Take photo').click();
  await expect(shown(page, /^Evidence added: Photo/)).toBeVisible();
  await button(page, 'Done').click();
  await expect(page.getByRole('list', { name: 'History' })).toContainText(
    /Photo .*\.jpg.*Training\.csv.*Auditor.*Status: Open → Done.*Raised in/,
  );
  await button(page, 'Open Training.csv').click();
  await expect(shown(page, 'Night')).toBeVisible();
});
