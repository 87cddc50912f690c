import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import sharp from 'sharp';

import { pictureStating } from '../support/pictureHeaders';
import { expect, test } from './support/app';
import { button, createAudit, field, radio, saved, score, shown } from './support/flows';
import {
  chooseFromLibrary,
  jpegFile,
  mediaFiles,
  pressShutter,
  smallJpeg,
  startAudit,
  storedPicture,
  tapShutter,
  tiles,
} from './support/photos';

const QUADRANTS = ['#ff0000', '#00ff00', '#0000ff', '#000000'];

/** Red, green, blue and black, in reading order. */
function quadrants(width, height) {
  const squares = QUADRANTS.map(
    (fill, at) => `<rect x="${at % 2}" y="${at >> 1}" width="1" height="1" fill="${fill}"/>`,
  );
  const size = `width="${width}" height="${height}" viewBox="0 0 2 2" preserveAspectRatio="none"`;
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${squares.join('')}</svg>`));
}

/** The colour in the middle of each quadrant, each channel rounded to none or full. */
async function quadrantColours(bytes) {
  const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });
  return [0, 1, 2, 3].map((at) => {
    const [x, y] = [(info.width * (1 + 2 * (at % 2))) >> 2, (info.height * (1 + 2 * (at >> 1))) >> 2];
    const pixel = data.subarray((y * info.width + x) * info.channels).subarray(0, 3);
    return `#${[...pixel].map((value) => (value > 235 ? 'ff' : value < 20 ? '00' : '??')).join('')}`;
  });
}

async function expectBareJpeg(bytes, width, height) {
  const { exif, xmp, iptc, orientation, ...rest } = await sharp(bytes).metadata();
  expect(rest).toMatchObject({ format: 'jpeg', width, height });
  expect([exif, xmp, iptc, orientation]).toEqual([undefined, undefined, undefined, undefined]);
}

test('the camera stays open for shot after shot, and the photos join only their question', async ({ page }) => {
  await startAudit(page);
  await button(page, 'Take photo').click();
  await expect(button(page, 'Photos go to')).toContainText('2.1');
  await pressShutter(page);
  await pressShutter(page);
  for (let step = 0; step < 4; step++) await button(page, 'Zoom in').click();
  const frame = await page.locator('video').evaluate(({ videoWidth, videoHeight }) => [videoWidth, videoHeight]);
  await pressShutter(page);
  await expect(tiles(page)).toHaveCount(3);
  const track = await page.locator('video').evaluateHandle((video) => video.srcObject.getTracks()[0]);
  await button(page, 'Done').click();

  await expect(radio(page, 10)).toBeVisible();
  await expect(tiles(page)).toHaveCount(3);
  await expect.poll(() => track.evaluate(({ readyState }) => readyState)).toBe('ended');
  const first = await storedPicture(page, 0);
  expect(frame[0]).toBe(2048);
  await expectBareJpeg(first, ...frame);
  // The fake camera shows a green field.
  const { r, g, b } = (await sharp(first).stats()).dominant;
  expect([r < 40, g > 100, b < 40]).toEqual([true, true, true]);
  await expectBareJpeg(await storedPicture(page, 2), ...frame.map((side) => Math.round(side / 3)));

  await button(page, 'Next').click();
  await expect(button(page, 'Camera: 2.2')).toBeVisible();
  await expect(tiles(page)).toHaveCount(0);
});

test('pictures are stored upright, within 2048 px, on white and without metadata', async ({ page }) => {
  const upright = await quadrants(3000, 4000).png().toBuffer();
  const sideways = await sharp(upright)
    .rotate(-90)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Make: 'Example Camera' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 8/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect(await sharp(sideways).metadata()).toMatchObject({ width: 4000, orientation: 6 });
  expect(sideways.includes('Example Camera')).toBe(true);
  const clear = { create: { width: 300, height: 200, channels: 4, background: '#00000000' } };

  await startAudit(page);
  await chooseFromLibrary(page, [
    jpegFile('sideways.jpg', sideways),
    { name: 'clear.png', mimeType: 'image/png', buffer: await sharp(clear).png().toBuffer() },
  ]);
  await expect(tiles(page)).toHaveCount(2);

  const turned = await storedPicture(page, 0);
  await expectBareJpeg(turned, 1536, 2048);
  expect(await quadrantColours(turned)).toEqual(QUADRANTS);
  const flattened = await storedPicture(page, 1);
  await expectBareJpeg(flattened, 300, 200);
  expect(await quadrantColours(flattened)).toEqual(Array(4).fill('#ffffff'));
  // Each photo has its two small copies, and nothing is left of the files with their metadata.
  await expect.poll(() => mediaFiles(page)).toEqual(Array(6).fill(expect.stringMatching(/\.jpg$/)));
});

test('thirty full-size photos are all kept, and the PDF gets four, sharp and upright', async ({ page }, testInfo) => {
  const upright = await quadrants(3000, 4000).png().toBuffer();
  const sideways = await sharp(upright).rotate(90).withMetadata({ orientation: 8 }).jpeg().toBuffer();
  await startAudit(page);
  await chooseFromLibrary(page, Array(30).fill(jpegFile('large.jpg', sideways)));
  await button(page, 'Back').click();
  await button(page, 'Report').click();
  const exported = page.waitForEvent('download', { timeout: 180_000 });
  await button(page, 'Export PDF').click({ timeout: 180_000 });
  const pdf = await (await exported).path();

  expect(execFileSync('pdftotext', [pdf, '-'], { encoding: 'utf8' })).toContain('26 more photos');
  execFileSync('pdfimages', ['-j', pdf, testInfo.outputPath('picture')]);
  const printed = readdirSync(testInfo.outputDir).filter((name) => name.endsWith('.jpg'));
  expect(printed).toHaveLength(4);
  for (const bytes of printed.map((name) => readFileSync(testInfo.outputPath(name)))) {
    await expectBareJpeg(bytes, 1536, 2048);
    expect(await quadrantColours(bytes)).toEqual(QUADRANTS);
  }
  await expect.poll(() => mediaFiles(page)).toHaveLength(90);
});

test('acceptance 12: a denied camera is explained, and the library still works', async ({ newProfile }) => {
  const page = await newProfile({ cameraAllowed: false }).launch();
  await startAudit(page);
  await button(page, 'Take photo').click();
  await expect(shown(page, 'The app needs the camera to take photos')).toBeVisible();
  await button(page, 'Open Settings').click();
  await expect(page.getByRole('dialog')).toContainText('allow the camera for this site');
  await button(page, 'Cancel').click();

  await chooseFromLibrary(page, [await smallJpeg('label.jpg')]);
  await expect(tiles(page)).toHaveCount(1);
  await button(page, 'Done').click();
  await expect(radio(page, 10)).toBeVisible();
  await expect(tiles(page)).toHaveCount(1);
});

test('a shot survives a kill before its processing, and joins the same question', async ({ profile }) => {
  const page = await profile.launch();
  // An image worker that never answers leaves the shot waiting.
  await page
    .context()
    .route('**/imagingWorker*', (route) => route.fulfill({ contentType: 'text/javascript', body: '' }));
  await startAudit(page);
  await button(page, 'Next').click();
  await score(page, 4, 'The label is missing.');
  await saved(page);
  const question = page.url();
  await button(page, 'Take photo').click();
  await pressShutter(page);
  await pressShutter(page);
  await expect(page.getByRole('progressbar', { name: 'Storing a photo' })).toHaveCount(2);
  await profile.kill();

  const restarted = await profile.launch();
  await restarted.goto(question);
  await expect(button(restarted, 'Camera: 2.2')).toBeVisible();
  await expect(field(restarted, 'Finding')).toHaveValue('The label is missing.');
  await expect(radio(restarted, 4)).toBeChecked();
  await expect(tiles(restarted)).toHaveCount(2);
});

test('each track has its own photos, and the camera says which one it serves', async ({ page }) => {
  await createAudit(page, { kind: 'Development audit' });
  await button(page, 'Take photo').click();
  await expect(button(page, 'Photos go to')).toContainText('Audit as a whole');
  await button(page, 'Photos go to').click();
  await page.getByRole('searchbox').fill('3.2 process development');
  await button(page.getByRole('dialog'), '3.2').last().click();
  await expect(button(page, 'Photos go to')).toContainText(/3\.2 .* · Process development/);
  await pressShutter(page);
  await button(page, 'Done').click();

  await button(page, 'Photos').click();
  await button(page, 'Open question').click();
  await expect(button(page, 'Take photo')).toHaveCount(2);
  await expect(tiles(page)).toHaveCount(1);
  await button(page, 'Take photo').first().click();
  await expect(button(page, 'Photos go to')).toContainText(/3\.2 .* · Product development/);
  await expect(tiles(page)).toHaveCount(0);
});

test('five taps 350 ms apart give five photos', async ({ page }) => {
  await startAudit(page);
  await button(page, 'Take photo').click();
  await expect(button(page, 'Photos go to')).toBeVisible();
  await tapShutter(page, 5, 350);
  await button(page, 'Done').click();
  await expect(button(page, 'Photos go to')).toBeHidden();
  await expect(tiles(page)).toHaveCount(5);
});

test('a huge JPEG arrives upright, and a picture past the limit is refused by name', async ({ page }) => {
  await startAudit(page);
  const huge = await quadrants(6400, 4000).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const vast = await pictureStating('png', 22_000, 22_000);
  await chooseFromLibrary(page, [jpegFile('vast.png', vast), jpegFile('huge.jpg', huge)]);
  await expect(page.getByText('at most 210 megapixels: vast.png')).toBeVisible();
  const stored = await storedPicture(page, 0);
  expect(await sharp(stored).metadata()).toMatchObject({ width: 1280, height: 2048 });
  expect(await quadrantColours(stored)).toEqual([2, 0, 3, 1].map((at) => QUADRANTS[at]));
});
