import { expect, type Page } from '@playwright/test';
import Papa from 'papaparse';

import { downloadOf } from './downloads';
import { button, field, radio } from './flows';

export const HEADER = 'element_code;element_title;question_no;question_text;info;keywords;key_question';

/** Two elements, five questions. */
export const DIE_SHOP = [
  HEADER,
  'T1;Tooling;1.1;Is every die released before use?;Ask for the release record;Die release|Prüflehre;1',
  'T1;Tooling;1.2;Is wear recorded?;"Stroke counter; log";Die wear;0',
  'T1;Tooling;1.10;Are spare punches in stock?;;Spare punches;0',
  'T2;Lubrication;2.1;Is the oil analysed?;;Ölanalyse|Die wear;0',
  'T2;Lubrication;2.2;Are leaks repaired at once?;;;1',
].join('\n');

/** The dialog in front. */
export const dialog = (page: Page) => page.getByRole('dialog').last();

export async function pickCsv(page: Page, name, content) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Import CSV').click()]);
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

/** Wherever there is an "Import CSV" button. */
export async function importCsv(page: Page, name, content, scheme = 'Points') {
  await pickCsv(page, `${name}.csv`, content);
  await radio(dialog(page), scheme).click();
  await button(dialog(page), 'Import').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Opens a card's or row's menu, and chooses from it. */
export async function choose(page: Page, name, action) {
  await button(page, `More actions: ${name}`).first().click();
  await button(dialog(page), action).click();
}

/** Wherever there is a "New product group" button. */
export async function addGroup(page: Page, name, steps) {
  await button(page, 'New product group').click();
  await field(dialog(page), 'Name').fill(name);
  for (const [index, step] of steps.entries()) {
    await button(page, 'Add step').click();
    await field(page, `Step ${index + 1}`).fill(step);
  }
  await button(dialog(page), 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function downloadText(page: Page, buttonName) {
  return String((await downloadOf(page, () => button(page, buttonName).click())).bytes);
}

/** From the report screen: one object for each row, by column name. */
export const exportedRows = async (page: Page) =>
  Papa.parse<Record<string, string>>(await downloadText(page, 'Export CSV'), { header: true, skipEmptyLines: true })
    .data;
