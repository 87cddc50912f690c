import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';

/** The text of the PDF that `act` downloads, with all white space as single blanks. */
export async function downloadedPdfText(page: Page, act: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent('download', { timeout: 120_000 }), act()]);
  return execFileSync('pdftotext', [await download.path(), '-'], { encoding: 'utf8' }).replace(/\s+/g, ' ');
}
