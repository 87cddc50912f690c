import type { Locator, Page } from '@playwright/test';

import { middleOf } from './layout';

export const pad = (page: Page) => page.getByRole('img', { name: /^(Handwriting pad|Schreibfläche)$/ });

/** Draws on the open pad with the mouse. Points count from its top left. */
export async function drawStrokes(page: Page, strokes) {
  await pad(page).hover();
  const { x, y } = (await pad(page).boundingBox())!;
  for (const [first, ...rest] of strokes) {
    await page.mouse.move(x + first.x, y + first.y);
    await page.mouse.down();
    for (const point of rest) await page.mouse.move(x + point.x, y + point.y);
    await page.mouse.up();
  }
}

/** Rests a hand on the surface, then draws 100 points to the right from its middle with a stylus. */
export async function writeBesideHand(page: Page, surface: Locator) {
  await surface.hover();
  const { x, y } = await middleOf(surface);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: x + 150, y: y + 80 }] });
  for (const [type, right] of [
    ['mousePressed', 0],
    ['mouseMoved', 50],
    ['mouseReleased', 100],
  ]) {
    await devTools.send('Input.dispatchMouseEvent', { type, pointerType: 'pen', button: 'left', x: x + right, y });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await devTools.detach();
}

/** Serves, in place of Tesseract's worker, one that reads the same text in every picture. */
export function standInRecogniser(page: Page, text: string) {
  const data = JSON.stringify({ text, confidence: 100 });
  const body = `onmessage = ({ data: job }) => postMessage({ ...job, status: 'resolve', data: ${data} })`;
  return page.route('**/vendor/tesseract/worker.min.js', (route) =>
    route.fulfill({ contentType: 'text/javascript', body }),
  );
}
