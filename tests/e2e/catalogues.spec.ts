import { expect, test } from './support/app';
import { choose, dialog, DIE_SHOP, downloadText, HEADER, importCsv, pickCsv } from './support/catalogues';
import { button, createAudit, field, radio, shown } from './support/flows';
import { untilDraggable } from './support/sorting';

const cards = (page) => page.getByRole('button', { name: /^More actions: / });
const handleOf = (page, name) => button(page, name).locator('..').getByTestId('drag-handle');
const topOf = async (locator) => (await locator.boundingBox()).y;
const rowOrder = (page) => page.getByRole('button', { name: /^\d[\d.]* / }).allTextContents();
const numbersOf = async (page) => (await rowOrder(page)).map((text) => text.split(' ')[0]).join(' ');

test('a fresh install has the two built-in catalogues, to read but not to change', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Catalogues').click();
  await expect(cards(page)).toHaveCount(2);
  await expect(button(page, 'Potential analysis (P1)')).toContainText('35 questions');
  await cards(page).first().click();
  await expect(dialog(page).getByRole('button').filter({ hasText: /\w/ })).toHaveText([/Duplicate/]);
  await button(dialog(page), 'Duplicate').click();
  await expect(button(page, 'Process audit (P2 to P7) (copy)')).toContainText('60 questions');

  await button(page, 'Process audit (P2 to P7) Built in').click();
  await button(page, '2.1').click();
  for (const text of ['ask two team members separately', 'Responsibility matrix', 'Project organisation']) {
    await expect(dialog(page)).toContainText(text);
  }
  await page.keyboard.press('Escape');
  await shown(page, /^2\.3 /).hover();
  await page.mouse.wheel(0, 600);
  await button(page, '3.1').click();
  await expect(dialog(page)).toContainText(/Product development.*Evidence.*Process development.*Evidence/s);
});

test('an imported file becomes a catalogue, whose keywords are in the index', async ({ page }) => {
  await page.goto('/catalogues');
  await pickCsv(page, 'Die shop.csv', DIE_SHOP);
  await expect(field(page, 'Name')).toHaveValue('Die shop');
  await expect(dialog(page)).toContainText('Elements: 2. Questions: 5.');
  await button(dialog(page), 'Import').click();
  await expect(button(page, 'Die shop')).toContainText('5 questions');

  await button(page, 'Keyword index').click();
  await page.getByRole('searchbox').fill('pruflehre');
  await expect(button(page, 'Prüflehre')).toContainText('1 question');
  await page.getByRole('searchbox').fill('die wear');
  await button(page, 'Die wear').click();
  await expect(button(dialog(page), '2.1')).toContainText('Is the oil analysed?');
  await button(dialog(page), '1.2').click();
  await expect(dialog(page)).toContainText('Stroke counter; log');
});

test('a repeated number rejects the file with its line, whatever ends the lines', async ({ page }) => {
  await page.goto('/catalogues');
  for (const ending of ['\n', '\r\n', '\r']) {
    await pickCsv(page, 'Faulty.csv', DIE_SHOP.replace('1.10', '1.2').replaceAll('\n', ending));
    await expect(dialog(page)).toContainText('Line 4: question_no 1.2 appears twice in element T1, first on line 3.');
    await button(dialog(page), 'Close').click();
  }
  await page.reload();
  await expect(cards(page)).toHaveCount(2);
});

test('the template imports as it is, and after a spreadsheet has saved it', async ({ page }) => {
  await page.goto('/catalogues');
  const template = await downloadText(page, 'Download CSV template');
  expect(template.startsWith(`\ufeff${HEADER.replaceAll(';', ',')}\r\n`)).toBe(true);
  const files = {
    Original: template,
    Excel: `${template.replaceAll(',', ';')};;;;;;\r\n`,
    Mac: template.replaceAll('\r\n', '\r'),
  };
  for (const [name, content] of Object.entries(files)) {
    await importCsv(page, name, content);
    await button(page, name).click();
    await expect.poll(() => numbersOf(page)).toBe('1 2 3 4 5');
    await expect(button(page, '2')).toContainText('Are blocked goods labelled and kept apart?');
    await button(page, 'Back').click();
  }
});

test('a name that exists is replaced or kept, and an audit keeps its questions', async ({ page }) => {
  await createAudit(page, { kind: 'Custom catalogue', fill: () => importCsv(page, 'Die shop', DIE_SHOP) });
  const overview = page.url();
  await page.goto('/catalogues');
  for (const way of ['Keep both', 'Replace']) {
    await pickCsv(page, 'Die shop.csv', `${HEADER}\nN;New;1;Is it new?;;;0`);
    await button(dialog(page), 'Import').click();
    await button(dialog(page), way).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await expect(button(page, 'Die shop 1 question')).toContainText('Version 2Used by 1 audit');

  await choose(page, 'Die shop (2)', 'Delete');
  await button(dialog(page), 'Delete').click();
  await expect(cards(page)).toHaveCount(3);
  await choose(page, 'Die shop', 'Delete');
  await expect(dialog(page)).toContainText('It cannot be deleted.');
  await button(dialog(page), 'Archive').click();
  await expect(button(page, 'Die shop')).toContainText('Archived');

  await page.goto(overview);
  await button(page, 'Start').click();
  await expect(page.getByRole('heading', { name: 'Is every die released before use?' })).toBeVisible();
  await page.goto('/audit-form');
  await radio(page, 'Custom catalogue').click();
  await expect(shown(page, 'Your catalogues are all archived.')).toBeVisible();
});

test('the editor reorders by dragging and by menu, and asks before changes are lost', async ({ page }) => {
  await page.goto('/catalogues');
  await importCsv(page, 'Die shop', DIE_SHOP);
  await choose(page, 'Die shop', 'Edit');
  await expect.poll(() => numbersOf(page)).toBe('1.1 1.2 1.10');

  const handle = handleOf(page, '1.1 Is');
  await untilDraggable(handle);
  await handle.hover();
  const [from, to] = [await handle.boundingBox(), await button(page, '1.10').boundingBox()];
  await page.mouse.down();
  await page.mouse.move(from.x + 24, to.y + to.height - 8, { steps: 20 });
  await expect.poll(() => topOf(button(page, '1.2'))).toBeLessThan(from.y + 10);
  await expect.poll(() => topOf(button(page, '1.10'))).toBeLessThan(to.y - 20);
  await page.mouse.up();
  await expect.poll(() => numbersOf(page)).toBe('1.2 1.10 1.1');

  await choose(page, '1.10', 'Move up');
  await choose(page, 'T2', 'Move up');
  await button(page, 'Back').click();
  await button(dialog(page), 'Keep editing').click();
  await button(page, 'Save').click();
  await button(page, 'Die shop').click();
  await expect.poll(() => numbersOf(page)).toBe('2.1 2.2 1.10 1.2 1.1');
});

test('the editor pages through a long element, and follows a moved question', async ({ page }) => {
  await page.goto('/catalogues');
  const rows = Array.from({ length: 500 }, (_, index) => `A;All;${index + 1};Is it in order?;;;0`);
  await importCsv(page, 'Long', [HEADER, ...rows].join('\n'));
  await choose(page, 'Long', 'Edit');
  await button(page, 'Next page').click();
  await choose(page, '21', 'Move to the end');
  await expect(shown(page, '481 to 500 of 500')).toBeVisible();
  await expect.poll(() => numbersOf(page)).toMatch(/ 499 500 21$/);
  await button(page, 'Add question').click();
  await expect(shown(page, 'A catalogue holds at most 500 questions.')).toBeVisible();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, viewport: { width: 800, height: 1280 } });

  test('a finger drags a question by its handle', async ({ page }) => {
    await page.goto('/catalogues');
    await importCsv(page, 'Die shop', DIE_SHOP);
    await choose(page, 'Die shop', 'Edit');
    await untilDraggable(handleOf(page, '1.10'));
    await handleOf(page, '1.10').hover();
    const [from, to] = [await handleOf(page, '1.10').boundingBox(), await handleOf(page, '1.1 Is').boundingBox()];
    const devTools = await page.context().newCDPSession(page);
    const touch = (type, ...heights) =>
      devTools.send('Input.dispatchTouchEvent', { type, touchPoints: heights.map((y) => ({ x: from.x + 24, y })) });
    await touch('touchStart', from.y + 24);
    for (let y = from.y + 24; y > to.y; y -= 4) await touch('touchMove', y);
    await expect.poll(() => topOf(handleOf(page, '1.1 Is'))).toBeGreaterThan(to.y + 20);
    await touch('touchEnd');
    await expect.poll(() => numbersOf(page)).toBe('1.10 1.1 1.2');
  });
});
