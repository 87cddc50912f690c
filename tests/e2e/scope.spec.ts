import { expect, test } from './support/app';
import { dialog, exportedRows } from './support/catalogues';
import { downloadOf } from './support/downloads';
import { button, complete, field, radio, score, scoreAll, shown } from './support/flows';
import { pdfPages } from './support/reportFiles';

const STEPS = ['Pressing', 'Welding', 'Painting'];
const tick = (page, code) => page.getByRole('checkbox', { name: new RegExp(`^${code} `) });
const tab = (page, name) => page.getByRole('tab', { name });
const result = (page) => page.getByRole('group', { name: 'Result' });

/** P5 to P7 with three steps. Returns how many taps that took, those into the two fields included. */
async function setUp(page) {
  let taps = 0;
  async function tap(control, typed = '') {
    taps += 1;
    await control.click();
    if (typed) await page.keyboard.type(typed);
  }
  await page.goto('/');
  await tap(button(page, 'New audit'));
  await tap(field(page, 'Title'), 'Door hinge');
  await tap(field(page, 'Audited organisation'), 'Example Pressings');
  await tap(button(page, 'Scope and rules'));
  for (const code of ['P2', 'P3', 'P4']) await tap(tick(page, code));
  await tap(button(page, 'Add step'));
  for (const [index, step] of STEPS.entries()) {
    await expect(field(page, `Step name ${index + 1}`)).toBeFocused();
    await page.keyboard.type(`${step}\n`);
  }
  await expect(shown(page, '91 answers: P5, P7; P6 for 3 process steps')).toBeVisible();
  await tap(button(page, 'Save'));
  await expect(button(page, 'Start')).toBeVisible();
  return taps;
}

async function exported(page) {
  await button(page, 'Report').click();
  const rows = await exportedRows(page);
  const pages = pdfPages((await downloadOf(page, () => button(page, 'Export PDF').click())).bytes);
  await button(page, 'Back').click();
  const weak = rows.find((row) => row.Question.startsWith('6.3.1 ') && row['Step or track'] === 'Welding');
  return { rows, figures: Object.values(weak).slice(10), first: pages[0], all: pages.join(' ') };
}

test('P5, P6 for three steps and P7 get one result under each rule set, in overview, PDF and CSV', async ({ page }) => {
  test.slow();
  expect(await setUp(page)).toBeLessThanOrEqual(10);

  // All is 10, except key question 5.1 at 4, 6.1.2 at 8 in every step, P6.3 in Welding at 6, 8 and 6, and 7.2 at 8.
  await button(page, 'Start').click();
  await scoreAll(page, [4, 10, 10, 10, 10, 10, 10]);
  for (let question = 0; question < 26; question++) {
    const inWelding = { 11: 6, 12: 8, 13: 6 }[question];
    if (inWelding) {
      await tab(page, 'Welding').click();
      await score(page, inWelding);
      await tab(page, 'Pressing').click();
    }
    await score(page, question === 1 ? 8 : 10);
    await button(page, 'Same for all steps').click();
    if (inWelding) await expect(tab(page, `Welding, ${inWelding}`)).toBeVisible();
    await button(page, 'Next').click();
  }
  await button(page, 'Back').click();
  await button(page, 'P7').click();
  await scoreAll(page, [10, 8, 10, 10, 10, 10]);

  // Workbook: 886 of 910 points. Welding has 248 of 260, and 20 of 30 in P6.3.
  const forC = 'Lowered from A to C: P6.3 (Welding) is at 66.7 %, below 70 %.';
  await expect(result(page)).toHaveText(/^C97\.4\s%/);
  await expect(button(page, 'Welding')).toHaveAccessibleName(/26 of 26 answered, C · 95\.4\s%/);
  await expect(shown(page, /Under the VDA 6\.3 rules the result would be B · 97\s%.*P6\.3 \(Welding\)/)).toBeVisible();
  const workbook = await exported(page);
  expect(workbook.rows).toHaveLength(91);
  expect(Object.keys(workbook.rows[0]).slice(18)).toEqual(['Date', 'Rule set', 'Reason for a lowered grade']);
  expect(workbook.figures.slice(0, 6)).toEqual(['66.7', '95.4', 'C', '', '97.4', 'C']);
  expect(workbook.figures.slice(9).join('|').replaceAll('\u00a0', ' ')).toBe(`Workbook rules|${forC}`);
  for (const part of ['97.4 %', 'Workbook rules', 'P5, P7; P6 for 3 process steps', 'P6.3 (Welding) is at 66.7 %'])
    expect(workbook.first).toContain(part);

  // VDA: P5 has 64 of 70 and P7 58 of 60. P6.3 has 8.67 + 9.33 + 8.67, so P6 has 254.67 of 260: 376.67 of 390 in all.
  await button(page, 'Switch to VDA 6.3 rules').click();
  await expect(result(page)).toHaveText(/^B97\s%/);
  for (const [code, percent] of Object.entries({ P5: 91, 'P6 Process': 98, 'P6.3': 89, P7: 97 }))
    await expect(button(page, code)).toHaveAccessibleName(new RegExp(`, ${percent}\\s%$`));
  await complete(page);
  await expect(button(page, 'Switch to')).toHaveCount(0);
  const vda = await exported(page);
  expect(vda.figures.slice(0, 7)).toEqual(['67', '95', 'B', '', '97', 'B', 'Final']);
  expect(vda.figures.slice(9)).toEqual(['VDA 6.3 rules', 'Lowered from A to B: Key question 5.1 scored 4.']);
  for (const part of ['97 %', 'VDA 6.3 rules', 'Key question 5.1 scored 4.']) expect(vda.first).toContain(part);
  for (const part of [/Pressing 99 % A/, /Welding .{0,80}95 % B/, /public draft/]) expect(vda.all).toMatch(part);

  await button(page, 'View answers').click();
  await button(page, 'Result').click();
  await expect(page.getByRole('dialog', { name: 'Result' })).toBeVisible();
});

test('steps are walked in either order, filled with undo, renamed and removed', async ({ page }) => {
  await page.goto('/settings');
  await radio(page, 'VDA 6.3 rules').click();
  await expect(radio(page, 'VDA 6.3 rules')).toBeChecked();
  await setUp(page);
  await expect(shown(page, 'VDA 6.3 rules')).toBeVisible();
  await button(page, 'Welding').click();
  await score(page, 8);
  await button(page, 'Same for all steps').click();
  await expect(tab(page, 'Painting, 8')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByRole('tab', { name: 'Unanswered' })).toHaveCount(2);

  await button(page, 'Order').click();
  await dialog(page).getByText('Question by question').click();
  await expect(button(page, 'Order: Question by question')).toBeVisible();
  await button(page, 'Next').click();
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Painting, Unanswered');
  await expect(tab(page, 'Welding, 8')).toBeVisible();
  await page.getByLabel('Come back to this', { exact: true }).click();

  await button(page, 'Back').click();
  await button(page, 'More actions').click();
  await button(page, 'Edit audit details').click();
  await button(page, 'Scope and rules').click();
  await field(page, 'Step name 2').fill('Laser welding');
  await button(page, 'Remove step 3').click();
  await button(page, 'Save').click();
  await expect(dialog(page)).toContainText(/Remove Painting\?.*bookmarks \(1\)/);
  await button(dialog(page), 'Remove').click();
  await expect(button(page, 'Laser welding')).toHaveAccessibleName(/1 of 26 answered/);
  await expect(button(page, 'Painting')).toHaveCount(0);
});
