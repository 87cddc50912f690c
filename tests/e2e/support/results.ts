import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';

import { button } from './flows';

/** From the report screen: the exported PDF's text, and a row for each picture in it. */
export async function exportPdf(page: Page) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export PDF').click()]);
  const file = await download.path();
  const run = (command, ...args) => execFileSync(command, args, { encoding: 'utf8' });
  const images = run('pdfimages', '-list', file).split('\n');
  return {
    text: run('pdftotext', '-layout', file, '-'),
    images: images.filter((row) => /^\s*\d+\s+\d+ image/.test(row)),
  };
}

/** The names in the app's media folder. */
export const mediaFiles = (page: Page) =>
  page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    return Array.fromAsync((await root.getDirectoryHandle('media', { create: true })).keys());
  });
