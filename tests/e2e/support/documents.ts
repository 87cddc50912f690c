import { expect, type Page } from '@playwright/test';

import { button } from './flows';

export const file = (name, content, mimeType = 'application/octet-stream') => ({
  name,
  mimeType,
  buffer: Buffer.from(content),
});

/** Picks files, or paths, with "Import files". */
export async function pick(page: Page, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Import files').click()]);
  await chooser.setFiles(files);
}

/** Imports files whose names are free, and leaves the dialog. */
export async function importAll(page: Page, files) {
  await pick(page, files);
  if (files.length === 1) return expect(page.getByText(/^Imported “/).last()).toBeVisible();
  await expect(page.getByText(`${files.length} of ${files.length} files imported`)).toBeVisible();
  await button(page, 'Done').click();
}

/** Not "Back up". */
export const goBack = (page: Page) => page.getByRole('button', { name: 'Back', exact: true }).click();
