import Papa from 'papaparse';
import sharp from 'sharp';

import { AWKWARD_TEXTS } from '../support/awkward';
import { handwritten } from '../support/handwriting';
import { unzipped } from '../support/zips';
import { expect, test } from './support/app';
import { pickWith, restore, storedWork, zipFrom } from './support/archives';
import { addGroup, dialog, HEADER, pickCsv } from './support/catalogues';
import { file, goBack, importAll } from './support/documents';
import { button, complete, field, radio, shown } from './support/flows';
import { drawStrokes } from './support/pen';
import { chooseFromLibrary, jpegFile, share, tiles } from './support/photos';
import { pdfPages } from './support/reportFiles';

/** The same awkward text for every field, told apart by the field's name. */
const awkward = (name) => `${AWKWARD_TEXTS.join(' ')} ${name}.`;
const squeezed = (text) => text.replace(/\s+/g, '');
const SAFE_NAME = /^[^\\/:*?"<>|.][^\\/:*?"<>|]*$/;

const HEAD = ['Title', 'Audited organisation', 'Site', 'Auditors', 'Supplier number', 'Product or part'];
const MORE_HEAD = ['Participants', 'Distribution list', 'Reason for the audit'];
const PROJECT = ['Name of the milestone', 'Project', 'Customer', 'Part number', 'Part name'];

async function fill(within, names) {
  for (const name of names) await field(within, name).fill(awkward(name));
}

async function newAudit(page, kind, choose) {
  await page.goto('/');
  await button(page, 'New audit').click();
  await button(page, 'More details').click();
  await fill(page, [...HEAD, ...MORE_HEAD]);
  await radio(page, kind).click();
  await choose();
  await button(page, 'Save').click();
  await expect(button(page, 'Start')).toBeVisible();
}

async function zipFromMenu(page, action, confirmation, choose = async () => {}) {
  await button(page, 'More actions').click();
  await button(dialog(page), action).click();
  await choose();
  const zip = await zipFrom(page, confirmation);
  expect(zip.name).toMatch(SAFE_NAME);
  return zip;
}

/** From the overview. The hand-over holds the PDF and the CSV. */
async function expectInHandOver(page, { inReport, inCsv }, choose?) {
  const files = await unzipped((await zipFromMenu(page, 'Hand-over', 'Make hand-over', choose)).buffer);
  for (const path of Object.keys(files)) expect(path.replace(/^(Photos|Documents)\//, '')).toMatch(SAFE_NAME);
  const ending = (wanted) => Object.entries(files).find(([path]) => path.endsWith(wanted))[1];

  const text = squeezed(pdfPages(ending('.pdf')).join(''));
  expect(inReport.filter((name) => !text.includes(squeezed(awkward(name))))).toEqual([]);

  const cells = Papa.parse(`${ending('.csv')}`, { skipEmptyLines: true }).data.flat();
  expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
  expect(inCsv.filter((name) => !cells.some((cell) => cell.endsWith(awkward(name))))).toEqual([]);
  return Object.keys(files);
}

async function importCatalogue(page) {
  const row = (number) => ['E1', awkward('Element'), number, awkward('Question'), awkward('Info'), awkward('Word'), 0];
  await pickCsv(page, 'Own.csv', `${HEADER}\r\n${Papa.unparse([row('1'), row('2')], { delimiter: ';' })}`);
  await field(dialog(page), 'Name').fill(awkward('Catalogue'));
  await button(dialog(page), 'Import').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function answerBoth(page) {
  await button(page, 'Start').click();
  await radio(page, 4).click();
  await fill(page, ['Finding']);
  await button(page, 'Add open point').click();
  await fill(page, ['Description', 'Owner']);
  await button(page, 'Save').click();
  const picture = sharp({ create: { width: 400, height: 300, channels: 3, background: 'teal' } }).jpeg();
  await chooseFromLibrary(page, jpegFile(`${awkward('Picture')}jpg`, await picture.toBuffer()));
  await tiles(page).click();
  await fill(page, ['Caption']);
  expect((await share(page)).name).toMatch(SAFE_NAME);
  await goBack(page);
  await button(page, 'Next').click();
  await button(page, 'Not evaluated').click();
  await fill(page, ['Reason (optional)']);
  await button(page, 'Next').click();
}

test('markup, quotes, formulas, slashes and emoji stay text in every export', async ({ page, secondProfile }) => {
  await newAudit(page, 'Custom catalogue', () => importCatalogue(page));
  await answerBoth(page);
  await button(page, 'Notes').click();
  await button(page, 'Add note').click();
  await fill(page, ['Note']);
  await button(page, 'Done').click();
  await goBack(page);
  await button(page, 'Documents').click();
  await importAll(page, [file(`${awkward('Document')}txt`, 'Plan')]);
  await goBack(page);
  await complete(page);
  await button(page, 'Report').click();
  await fill(page, ['Strengths', 'Areas to improve']);
  await button(page, 'Sign: Audited organisation').click();
  await fill(page, ['Name']);
  await drawStrokes(page, handwritten('L'));
  await button(dialog(page), 'Sign').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await goBack(page);

  const inCsv = ['Title', 'Audited organisation', 'Element', 'Question', 'Finding', 'Reason (optional)'];
  const attached = ['Catalogue', 'Description', 'Owner', 'Caption', 'Strengths', 'Areas to improve', 'Name'];
  const inReport = [...HEAD, ...MORE_HEAD, ...inCsv, ...attached];
  const paths = await expectInHandOver(page, { inReport, inCsv }, () => dialog(page).getByRole('checkbox').click());
  expect(paths).toHaveLength(5);

  const original = await storedWork(page);
  expect(original.rows.notes).toMatchObject([{ text: awkward('Note') }]);
  const auditPackage = await zipFromMenu(page, 'Audit package', 'Make package');
  await page.goto('/settings');
  const backup = await zipFrom(page, 'Back up');

  const second = await secondProfile.open();
  await button(second, 'Documents').click();
  await pickWith(second, 'Import files', auditPackage);
  await button(second, 'Import audit').click();
  await expect(shown(second, 'Audit imported')).toBeVisible();
  expect(await storedWork(second)).toEqual(original);
  await restore(second, backup);
  expect(await storedWork(second)).toEqual(original);
});

test('they stay text in a project’s fields, and in the names of a group and its steps', async ({ page }) => {
  await newAudit(page, 'Development audit', async () => {
    await radio(page, 'Other').click();
    await fill(page, PROJECT);
  });
  await expectInHandOver(page, { inReport: PROJECT, inCsv: ['Title'] });
  await newAudit(page, 'Process-step audit', () => addGroup(page, awkward('Group'), [awkward('Step')]));
  await expectInHandOver(page, { inReport: ['Group', 'Step'], inCsv: ['Step'] });
});
