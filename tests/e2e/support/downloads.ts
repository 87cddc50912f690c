import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { pdfPages } from './reportFiles';

/** The next `count` downloads that `act` starts. */
export async function downloads(page: Page, count, act) {
  const started = [];
  const all = page.waitForEvent('download', { predicate: (one) => started.push(one) === count, timeout: 180_000 });
  await Promise.all([all, act()]);
  return Promise.all(
    started.map(async (one) => {
      const path = await one.path();
      return { name: one.suggestedFilename(), path, bytes: readFileSync(path) };
    }),
  );
}

export const downloadOf = async (page: Page, act) => (await downloads(page, 1, act))[0];

/** The text of the PDF that `act` downloads, with all white space as single blanks. */
export const downloadedPdfText = async (page: Page, act) => pdfPages((await downloadOf(page, act)).bytes).join(' ');
