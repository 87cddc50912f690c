import { expect, test } from './support/app';
import { dialog, DIE_SHOP, exportedRows, importCsv } from './support/catalogues';
import { button, complete, createAudit, field, radio, score, scoreAll, shown } from './support/flows';
import { exportPdf } from './support/results';

async function addQuestion(page, number, text) {
  await button(page, 'Add question').click();
  await field(page, 'Number').fill(number);
  await field(page, 'Question').fill(text);
  await button(page, 'Done').click();
}

/** From the audit form, which must still have its entries afterwards. */
async function writeCatalogue(page) {
  await button(page, 'New catalogue').click();
  await button(page, 'Add element').click();
  await field(page, 'Code').fill('S1');
  await field(page, 'Element title').fill('Stamping');
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Name required')).toBeVisible();
  await field(page, 'Name').fill('Press line');
  await button(page, 'Save').click();
  await expect(shown(page, 'Element S1 has no questions.')).toBeVisible();

  await addQuestion(page, '1', 'Is the first part released?');
  await addQuestion(page, '1', 'Is scrap <b>kept</b> apart?');
  await expect(shown(page, 'Another question of the element has this number')).toBeVisible();
  await field(page, 'Number').fill('2');
  await button(page, 'Done').click();
  await addQuestion(page, '3', 'Are the guards closed?');
  await button(page, 'Save').click();
  await radio(page, 'Press line').click();
}

test('10, 8 and 6 on a catalogue from the editor give 80.0 % and B, through to the report', async ({ page }) => {
  await createAudit(page, { title: 'Press audit', kind: 'Custom catalogue', fill: () => writeCatalogue(page) });
  await button(page, 'Start').click();
  await scoreAll(page, [10, 8, 6]);
  await expect(button(page, 'S1 Stamping')).toContainText('80.0 %');
  await expect(shown(page, /^B$/)).toBeVisible();
  await expect(shown(page, '80.0 %')).toHaveCount(2);
  await expect(shown(page, /provisional/).first()).toBeVisible();

  await complete(page);
  await button(page, 'Report').click();
  const rows = await exportedRows(page);
  expect(rows.map((row) => [row.Audit, row.Element, row.Question, row.Score, row.Finding])).toEqual([
    ['Press audit', 'S1 Stamping', '1 Is the first part released?', '10', ''],
    ['Press audit', 'S1 Stamping', '2 Is scrap <b>kept</b> apart?', '8', ''],
    ['Press audit', 'S1 Stamping', '3 Are the guards closed?', '6', 'A gap was found.'],
  ]);
  const { text } = await exportPdf(page);
  for (const part of [/80\.0\s%/, 'Capable with conditions', 'Press line', 'A gap was found.'])
    expect(text).toMatch(part);
});

test('an imported traffic-light catalogue is Green at 20 % yellow and Yellow above, through to the report', async ({
  page,
}) => {
  await createAudit(page, {
    kind: 'Custom catalogue',
    fill: () => importCsv(page, 'Die shop', DIE_SHOP, 'Traffic lights'),
  });
  await button(page, 'Start').click();
  await scoreAll(page, ['Green', 'Yellow', 'Green', 'Green', 'Green']);
  await expect(shown(page, /^Approved$/)).toBeVisible();
  await button(page, 'T2 Lubrication').click();
  await score(page, 'Yellow', 'No oil sample since spring.');
  await button(page, 'Back').click();
  await expect(shown(page, /^Approved with conditions$/)).toBeVisible();

  await complete(page);
  await button(page, 'Report').click();
  expect((await exportedRows(page)).map((row) => row.Score)).toEqual(['Green', 'Yellow', 'Green', 'Yellow', 'Green']);
  const { text } = await exportPdf(page);
  for (const part of ['Approved with conditions', /2\s+of\s+5/, 'No oil sample since spring.'])
    expect(text).toMatch(part);
});

test('a tag added on a question leads back to it from the audit’s keyword index', async ({ page }) => {
  await createAudit(page, { kind: 'Custom catalogue', fill: () => importCsv(page, 'Die shop', DIE_SHOP) });
  await button(page, 'T2 Lubrication').click();
  await button(page, 'Keywords').click();
  await button(page, 'Add tag').click();
  await field(page, 'Tag').fill('Press 4');
  await button(dialog(page), 'Save').click();
  await expect(button(page, 'Remove tag Press 4')).toBeVisible();
  await button(page, 'Next').click();
  await expect(page.getByRole('heading', { name: 'Are leaks repaired at once?' })).toBeVisible();
  await expect(button(page, 'Remove tag')).toHaveCount(0);

  await button(page, 'Back').click();
  await button(page, 'More actions').click();
  await button(page, 'Keyword index').click();
  await page.getByRole('searchbox').fill('press 4');
  await button(page, 'Press 4').click();
  await button(dialog(page), '2.1').click();
  await expect(page.getByRole('heading', { name: 'Is the oil analysed?' })).toBeVisible();
  await expect(radio(page, 10)).toBeVisible();
});
