import { handwritten } from '../support/handwriting';
import { expect, test } from './support/app';
import { offerBackup, pickWith, sampleBytes, storedWork, zipFile } from './support/archives';
import { dialog, DIE_SHOP, pickCsv } from './support/catalogues';
import { file, goBack } from './support/documents';
import { button, createAudit, field, shown } from './support/flows';
import { drawStrokes, standInRecogniser } from './support/pen';
import { tapShutter, tiles } from './support/photos';

/** Two taps on one spot, whatever lies there by the time of the second. */
const twice = (control) => control.dblclick({ delay: 60 });

const noDialog = (page) => expect(page.getByRole('dialog')).toHaveCount(0);

async function expectRows(page, counts) {
  const { rows } = await storedWork(page);
  expect(Object.fromEntries(Object.keys(counts).map((table) => [table, rows[table].length]))).toEqual(counts);
  return rows;
}

async function saveTwice(page, action = 'Save') {
  await twice(button(dialog(page), action));
  await noDialog(page);
}

test('a double tap makes one catalogue, element, question, group and step', async ({ page }) => {
  await page.goto('/catalogues');
  await pickCsv(page, 'Die shop.csv', DIE_SHOP);
  await saveTwice(page, 'Import');
  await button(page, 'More actions: Die shop').click();
  await saveTwice(page, 'Duplicate');
  await expect(button(page, 'More actions:')).toHaveCount(4);

  await twice(button(page, 'New catalogue'));
  await field(page, 'Name').fill('Press line');
  await twice(button(page, 'Add element'));
  await field(page, 'Code').fill('S1');
  await field(page, 'Element title').fill('Stamping');
  await saveTwice(page, 'Done');
  await twice(button(page, 'Add question'));
  await field(page, 'Number').fill('1');
  await field(page, 'Question').fill('Is the first part released?');
  await saveTwice(page, 'Done');
  await twice(button(page, 'Save'));
  await expect(field(page, 'Name')).toBeHidden();

  await page.goto('/product-groups');
  await twice(button(page, 'New product group'));
  await field(page, 'Name').fill('Door trims');
  await twice(button(page, 'Add step'));
  await field(page, 'Step 1').fill('Moulding');
  await saveTwice(page);
  const { questions } = await expectRows(page, { catalogues: 5, productGroups: 1, processSteps: 1 });
  expect(questions.filter(({ wording }) => wording.includes('first part released'))).toHaveLength(1);
});

test('a double tap makes one audit, point, tag, ink, photo, document and note, and no score', async ({ page }) => {
  await standInRecogniser(page, 'Gap');
  await page.goto('/');
  await twice(button(page, 'New audit'));
  await field(page, 'Title').fill('Brake lines');
  await field(page, 'Audited organisation').fill('Example Tubes');
  await twice(button(page, 'Save'));
  await twice(button(page, 'Start'));

  await twice(button(page, 'Add open point'));
  await field(page, 'Description').fill('Repair the gauge');
  await saveTwice(page);
  await button(page, 'Keywords').click();
  await twice(button(page, 'Add tag'));
  await field(page, 'Tag').fill('Press 4');
  await saveTwice(page);
  for (const action of ['Recognise', 'Keep as image']) {
    await twice(button(page, 'Write by hand'));
    await drawStrokes(page, handwritten('L'));
    await saveTwice(page, action);
  }
  await expect(field(page, 'Finding')).toHaveValue('Gap');

  await twice(button(page, 'Take photo'));
  await expect(button(page, 'Photos go to')).toBeVisible();
  await tapShutter(page, 2, 120);
  await expect(tiles(page).first()).toBeVisible();

  await page.goto('/');
  await button(page, 'In progress').last().click();
  await button(page, 'Notes').click();
  await twice(button(page, 'Add note'));
  await field(page, 'Note').fill('Ask about the night shift');
  await saveTwice(page, 'Done');

  await page.goto('/documents');
  const pickers = [];
  page.on('filechooser', (picker) => pickers.push(picker));
  await twice(button(page, 'Import files'));
  await expect.poll(() => pickers.length).toBe(1);
  await pickers[0].setFiles(file('Plan.txt', 'Plan'));
  await expect(shown(page, /^Imported “/)).toBeVisible();

  const rows = await expectRows(page, {
    audits: 1,
    openPoints: 1,
    tags: 1,
    inks: 2,
    photos: 1,
    notes: 1,
    documents: 1,
  });
  // A second tap can fall on a score that the first has uncovered.
  expect([pickers.length, rows.audits[0].answered]).toEqual([1, 0]);
});

test('a double tap restores, imports, signs, exports and starts a milestone once', async ({ page }) => {
  const downloads = [];
  page.on('download', (download) => downloads.push(download.suggestedFilename().split('.').pop()));
  const download = async (name) => Promise.all([page.waitForEvent('download'), twice(button(page, name))]);

  await offerBackup(page, zipFile(sampleBytes('backup')));
  await saveTwice(page, 'Restore and replace');
  await page.goto('/settings');
  await download('Back up');
  await page.goto('/documents');
  await pickWith(page, 'Import files', zipFile(sampleBytes('package')));
  await saveTwice(page, 'Keep both');

  await button(page, 'Report').click();
  await twice(button(page, 'Sign: Audited organisation'));
  await field(page, 'Name').fill('Plant manager');
  await drawStrokes(page, handwritten('L'));
  await saveTwice(page, 'Sign');
  await download('Export CSV');
  await twice(button(page, 'Hand-over'));
  await download('Make hand-over');
  await goBack(page);
  await button(page, 'More actions').click();
  await button(dialog(page), 'Audit package').click();
  await download('Make package');
  await twice(button(page, 'Start next milestone'));
  await expect(shown(page, 'Not rated').first()).toBeVisible();
  await page.goto('/');
  await shown(page, 'Bending cell').click();
  await button(page, 'Report').click();
  await download('Export PDF');

  await expectRows(page, { audits: 6, signatures: 3 });
  expect(downloads).toEqual(['zip', 'csv', 'zip', 'zip', 'pdf']);
});

test('a press that is no double tap counts, however soon it comes', async ({ page }) => {
  await createAudit(page);
  // With the clock stopped, a button that rests after a press would never wake.
  await page.evaluate(() => Object.assign(performance, { now: () => 1000 }));
  for (let round = 0; round < 2; round++) {
    await button(page, 'Complete').click();
    await button(dialog(page), 'Close').click();
    await noDialog(page);
  }
});
