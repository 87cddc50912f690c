import { handwritten } from '../support/handwriting';
import { expect, test } from './support/app';
import { button, complete, createAudit, field, radio, saved, scoreAll, shown } from './support/flows';
import { drawStrokes, pad, standInRecogniser } from './support/pen';
import { mediaFiles } from './support/photos';
import { exportPdf } from './support/results';

const NOTHING_RECOGNISED = 'No text recognised – ink saved as image';
const GAP = handwritten('Gap');

const ink = (page, number = 1) => button(page, `Handwriting ${number}`);
const strokesOnPad = (page) => pad(page).locator('path[d^="M"]');

async function write(page, strokes = GAP, within = page) {
  await button(within, 'Write by hand').first().click();
  await drawStrokes(page, strokes);
}

async function openQuestion(page, audit = {}) {
  await createAudit(page, audit);
  await button(page, 'Start').click();
}

async function openNotes(page) {
  await createAudit(page);
  await button(page, 'Notes').click();
}

test('with the stand-in, "Gap" is appended to the finding and the ink is attached', async ({ page }) => {
  await standInRecogniser(page, 'Gap');
  await openQuestion(page);
  await field(page, 'Finding').fill('At press 4:');
  await write(page);
  await button(page, 'Recognise').click();
  await expect(field(page, 'Finding')).toHaveValue('At press 4:\nGap');
  await field(page, 'Finding').fill('Gap at press 4');
  await saved(page);

  await page.reload();
  await expect(field(page, 'Finding')).toHaveValue('Gap at press 4');
  await expect(ink(page)).toBeVisible();
  await button(page, 'Next').click();
  await expect(field(page, 'Finding')).toHaveValue('');
  await expect(ink(page)).toBeHidden();
});

test('the real engine reads a drawn "Gap", loads on first use only, and makes no text of a sketch', async ({
  page,
}) => {
  const loaded = [];
  page.context().on('request', (request) => request.url().includes('/tesseract/') && loaded.push(request.url()));
  await openQuestion(page);
  await write(page);
  expect(loaded).toEqual([]);
  await button(page, 'Recognise').click();
  await expect(field(page, 'Finding')).toHaveValue('Gap', { timeout: 90_000 });
  await expect(ink(page)).toBeVisible();

  const spiral = Array.from({ length: 80 }, (_, step) => ({
    x: 200 + 2 * step * Math.cos(step / 3),
    y: 200 + 2 * step * Math.sin(step / 3),
  }));
  await write(page, [spiral]);
  await button(page, 'Recognise').click();
  await expect(shown(page, NOTHING_RECOGNISED)).toBeVisible();
  await expect(field(page, 'Finding')).toHaveValue('Gap');
  await expect(ink(page, 2)).toBeVisible();
});

test('unrecognised ink counts as a finding, is printed in the report, and can be deleted', async ({ page }) => {
  await standInRecogniser(page, '');
  await openQuestion(page);
  await radio(page, 4).click();
  await write(page);
  await button(page, 'Recognise').click();
  await expect(shown(page, NOTHING_RECOGNISED)).toBeVisible();
  await button(page, 'Next').click();
  await expect(radio(page, 4)).not.toBeChecked();

  await button(page, 'Back').click();
  await button(page, 'Report').click();
  expect((await exportPdf(page)).images).toHaveLength(1);

  await button(page, 'Back').click();
  await button(page, 'Resume').click();
  await button(page, 'Previous').click();
  await ink(page).click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'Handwriting deleted')).toBeVisible();
  await expect(ink(page)).toBeHidden();
  await button(page, 'Next').click();
  await expect(radio(page, 4)).toBeChecked();
  await button(page, 'Undo').click();
  await expect(ink(page)).toBeVisible();
});

test('an engine that cannot load is reported, keeps the ink, and is tried again', async ({ page }) => {
  await page.context().route('**/*.traineddata.gz', (route) => route.abort());
  await openQuestion(page);
  await write(page);
  await button(page, 'Recognise').click();
  await expect(shown(page, 'The ink is saved as an image, but its text could not be added')).toBeVisible();
  await expect(ink(page)).toBeVisible();

  await standInRecogniser(page, 'Gap');
  await write(page);
  await button(page, 'Recognise').click();
  await expect(field(page, 'Finding')).toHaveValue('Gap');
});

test('an empty or discarded drawing leaves no ink, note or file', async ({ page }) => {
  await openNotes(page);
  await button(page, 'Add note').click();
  await write(page, []);
  await expect(button(page, 'Recognise')).toBeDisabled();
  await button(page, 'Cancel').click();

  await write(page);
  await expect(strokesOnPad(page)).toHaveCount(5);
  await button(page, 'Undo').click();
  await expect(strokesOnPad(page)).toHaveCount(4);
  await button(page, 'Clear').click();
  await expect(strokesOnPad(page)).toHaveCount(0);
  await drawStrokes(page, [[{ x: 50, y: 50 }]]);
  await expect(strokesOnPad(page)).toHaveCount(1);
  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();
  await button(page, 'Done').click();

  expect(await mediaFiles(page)).toEqual([]);
  await page.reload();
  await expect(shown(page, 'No notes yet')).toBeVisible();
});

test('notes are typed or handwritten, dated, edited and deleted, and stay out of the report', async ({ page }) => {
  await page.clock.setFixedTime('2027-03-10T09:15:00');
  await standInRecogniser(page, 'Gap');
  await openNotes(page);
  await button(page, 'Add note').click();
  await field(page, 'Note').pressSequentially('Ask about the night shift');
  await write(page);
  await button(page, 'Recognise').click();
  await expect(field(page, 'Note')).toHaveValue('Ask about the night shift\nGap');
  await button(page, 'Done').click();

  await page.clock.setFixedTime('2027-03-10T10:40:00');
  await button(page, 'Add note').click();
  await write(page);
  await button(page, 'Keep as image').click();
  await button(page, 'Done').click();
  await button(page, 'Edit note of 10 Mar 2027, 09:15').click();
  await field(page, 'Note').fill('Ask about the late shift');
  await button(page, 'Done').click();

  const notes = page.getByRole('group', { name: /^Note of/ });
  const noteOf = (time) => page.getByRole('group', { name: `Note of 10 Mar 2027, ${time}` });
  await expect(noteOf('09:15')).toContainText('Ask about the late shift');
  await page.reload();
  await expect(noteOf('09:15')).toContainText('Ask about the late shift');
  await expect(ink(notes)).toHaveCount(2);
  await button(page, 'Delete note of 10 Mar 2027, 10:40').click();
  await expect(noteOf('10:40')).toBeHidden();

  await button(page, 'Back').click();
  await button(page, 'Report').click();
  const { text, images } = await exportPdf(page);
  expect(text).toContain('Example Tubes');
  expect(text).not.toContain('late shift');
  expect(images).toEqual([]);
});

test('a completed report is signed with name and time, and reopening removes the signature', async ({ page }) => {
  await page.clock.setFixedTime('2027-03-10T16:05:00');
  await createAudit(page, { kind: 'Potential analysis' });
  await button(page, 'Report').click();
  await expect(button(page, 'Sign: Audited organisation')).toBeDisabled();
  await button(page, 'Back').click();
  await button(page, 'Start').click();
  await scoreAll(page, Array(35).fill('Green'));
  await complete(page);

  await button(page, 'Report').click();
  await button(page, 'Sign: Audited organisation').click();
  await drawStrokes(page, handwritten('Lab', { joined: true }));
  const sign = button(page.getByRole('dialog'), 'Sign');
  await sign.click();
  await expect(shown(page, 'Name required')).toBeVisible();
  await field(page, 'Name').fill('Plant manager');
  await sign.click();
  await expect(page.getByRole('group', { name: 'Audited organisation' })).toContainText(
    /Plant manager.*10 Mar 2027, 16:05/,
  );
  await expect(field(page, 'Strengths')).not.toBeEditable();
  const { text, images } = await exportPdf(page);
  expect(text).toMatch(/Plant manager.*10 Mar 2027, 16:05/s);
  expect(images).toHaveLength(1);

  await button(page, 'Back').click();
  await button(page, 'Reopen').click();
  await expect(shown(page, 'kept as an earlier version')).toBeVisible();
  await button(page.getByRole('dialog'), 'Reopen').click();
  await button(page, 'Report').click();
  await expect(shown(page, 'Not signed')).toHaveCount(3);
});
