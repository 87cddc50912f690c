import type { Page } from '@playwright/test';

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

/** Serves, in place of Tesseract's worker, one that reads the same text in every picture. */
export function standInRecogniser(page: Page, text: string) {
  const data = JSON.stringify({ text, confidence: 100 });
  const body = `onmessage = ({ data: job }) => postMessage({ ...job, status: 'resolve', data: ${data} })`;
  return page.route('**/vendor/tesseract/worker.min.js', (route) =>
    route.fulfill({ contentType: 'text/javascript', body }),
  );
}
