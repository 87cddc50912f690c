import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';

import { downloadOf } from './documents';
import { button } from './flows';

/** From the report screen: the exported PDF's text, and a row for each picture in it. */
export async function exportPdf(page: Page) {
  const { path: file } = await downloadOf(page, () => button(page, 'Export PDF').click());
  const run = (command, ...args) => execFileSync(command, args, { encoding: 'utf8' });
  const images = run('pdfimages', '-list', file).split('\n');
  return {
    text: run('pdftotext', '-layout', file, '-'),
    images: images.filter((row) => /^\s*\d+\s+\d+ image/.test(row)),
  };
}
