import type { Locator, Page } from '@playwright/test';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { ROOT } from '../../lib/project';

/** Writes a picture to docs/images/ as a small palette PNG. */
export async function saveImage(image: Buffer, name: string) {
  const file = path.join(ROOT, 'docs/images', `${name}.png`);
  mkdirSync(path.dirname(file), { recursive: true });
  const { size } = await sharp(image).png({ palette: true, dither: 0 }).toFile(file);
  console.log(`  ${path.relative(ROOT, file)} (${Math.round(size / 1000)} kB)`);
}

/** Saves the page, or one element of it, once its pictures have loaded. */
export async function shoot(subject: Page | Locator, name: string) {
  const page = 'page' in subject ? subject.page() : subject;
  await page.waitForFunction(() => [...document.images].every((image) => image.complete || !image.checkVisibility()));
  await saveImage(await subject.screenshot({ animations: 'disabled' }), name);
}
