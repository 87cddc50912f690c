import { greyPicture } from '../support/pixels';
import { expect, test } from './support/app';
import { drag, expectMarks, openEditor, pick, placeOf, save, SMALL } from './support/editor';
import { button, createAudit, field, shown } from './support/flows';
import { drawStrokes, pad } from './support/pen';
import { keepPicture } from './support/user';

/** Whether the database file holds the text, and no transaction is under way. */
async function isCommitted(text) {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  const files = [];
  for await (const handle of pool.values()) files.push(await (await handle.getFile()).text());
  return files.some((file) => file.includes(text)) && !files.some((file) => /^[^\0]*-journal/.test(file));
}

/** Unsaved work shows no "Saved", so this looks at the disk. */
async function killOnceKept(profile, page, text) {
  await expect.poll(() => page.evaluate(isCommitted, text).catch(() => false)).toBe(true);
  await profile.kill();
  return profile.open();
}

test('a question that is being typed survives turning, and then a kill', async ({ profile }) => {
  let page = await profile.open();
  await page.setViewportSize({ width: 1133, height: 744 });
  await page.goto('/catalogue-editor');
  await field(page, 'Name').fill('Dies');
  await button(page, 'Add element').click();
  await field(page.getByRole('dialog'), 'Code').fill('A');
  await field(page.getByRole('dialog'), 'Element title').fill('Storage');
  await button(page, 'Done').click();
  await button(page, 'Add question').click();
  await field(page, 'Question').last().fill('Are the dies kept dry?');
  await page.setViewportSize({ width: 744, height: 1133 });
  await expect(field(page, 'Question').last()).toHaveValue('Are the dies kept dry?');

  page = await killOnceKept(profile, page, 'kept dry?');
  await expect(shown(page, 'Not saved yet: New catalogue')).toBeVisible();
  await keepPicture(page, 'offer');
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Question').last()).toHaveValue('Are the dies kept dry?');
  await keepPicture(page, 'back');
  await page.getByRole('dialog').getByRole('textbox').first().fill('1');
  await button(page, 'Done').click();
  await expect(field(page, 'Name')).toHaveValue('Dies');
  await button(page, 'Save').click();
  await expect(button(page, 'New audit')).toBeVisible();
  await expect(shown(page, 'Not saved yet')).toBeHidden();
});

test('a black-out that a kill interrupted is offered, and can be saved', async ({ profile }) => {
  let page = await profile.open();
  await openEditor(page, greyPicture(SMALL.width, SMALL.height));
  await pick(page, 'Black out');
  const at = await placeOf(page, SMALL);
  await drag(page, at(100, 100), at(400, 300));
  await expectMarks(page, 1);

  page = await killOnceKept(profile, page, '"kind":"blackout"');
  await expect(shown(page, 'The photo still shows what you blacked out.')).toBeVisible();
  await page.setViewportSize({ width: 360, height: 740 });
  await keepPicture(page, 'blackout');
  await button(page, 'Keep editing').click();
  await expectMarks(page, 1);
  await save(page, { burns: true });
  await expect(button(page, 'New audit')).toBeVisible();
  await expect(shown(page, 'Not saved yet')).toBeHidden();
});

test('turning keeps the right panel’s pad, point and track, and so does a kill', async ({ profile }) => {
  const [SIDEWAYS, UPRIGHT] = [
    { width: 1180, height: 820 },
    { width: 820, height: 1180 },
  ];
  let page = await profile.open();
  const process = () => page.getByRole('group', { name: 'Process development' });
  await page.setViewportSize(SIDEWAYS);
  await createAudit(page, { kind: 'Development audit' });
  await button(page, 'Start').click();
  await button(page, 'P3').click();
  await button(page, 'Question 3.1').first().click();

  await button(process(), 'Add open point').click();
  await field(page, 'Description').fill('Plan the second shift');
  for (const size of [UPRIGHT, SIDEWAYS, UPRIGHT]) {
    await page.setViewportSize(size);
    await expect(page.locator('[role=tablist]')).toHaveCount(size === UPRIGHT ? 1 : 0);
    await field(page, 'Description').click();
  }
  await button(page.getByRole('dialog'), 'Save').click();
  await expect(process()).toContainText('Plan the second shift');

  await button(process(), 'Write by hand').click();
  await drawStrokes(page, [
    [
      { x: 40, y: 40 },
      { x: 200, y: 120 },
    ],
  ]);
  await page.setViewportSize(SIDEWAYS);
  await expect(button(page, 'Keep as image')).toBeEnabled();
  page = await killOnceKept(profile, page, 'ink.write');
  await button(page, 'Keep editing').click();
  await expect(pad(page)).toBeVisible();
  await keepPicture(page, 'pad');
  await button(page, 'Keep as image').click();
  await expect(button(process(), 'Handwriting 1')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
