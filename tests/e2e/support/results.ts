import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';

import { downloadOf } from './downloads';
import { button } from './flows';
import { pdfPictures } from './reportFiles';

/** From the report screen: the exported PDF's text as it is laid out, and its pictures. */
export async function exportPdf(page: Page) {
  const { path, bytes } = await downloadOf(page, () => button(page, 'Export PDF').click());
  return { text: execFileSync('pdftotext', ['-layout', path, '-'], { encoding: 'utf8' }), images: pdfPictures(bytes) };
}
