import sharp from 'sharp';

import { sha256 } from '../support/zips';
import { expect, test } from './support/app';
import { storedWork } from './support/archives';
import { drag, pick, placeOf } from './support/editor';
import { button, createAudit } from './support/flows';
import { chooseFromLibrary, jpegFile, mediaFiles, tiles } from './support/photos';

const SIZE = { width: 2048, height: 1536 };

/** Starts the app again at `url`. Once it has tidied up, each photo has all its files and no other file is left. */
async function photosAfterKill(profile, url) {
  await profile.kill();
  const page = await profile.launch();
  await page.goto(url);
  await expect(tiles(page).first()).toBeVisible();
  const { rows, files } = await storedWork(page);
  const named = rows.photos.flatMap(({ baseFile, file, reportFile, thumbFile }) => [
    baseFile,
    file,
    reportFile,
    thumbFile,
  ]);
  expect(Object.keys(files).sort()).toEqual([...new Set(named)].sort());
  expect(Object.values(files)).not.toContain(sha256(''));
  return { page, photos: rows.photos };
}

test('a kill while photos or their edits are being written leaves each photo whole', async ({ profile }) => {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  const picture = await sharp({ create: { ...SIZE, channels: 3, noise } })
    .jpeg()
    .toBuffer();
  const first = await profile.open();
  await createAudit(first);
  await button(first, 'Start').click();
  await chooseFromLibrary(first, Array(8).fill(jpegFile('part.jpg', picture)));
  await tiles(first).first().waitFor();
  const question = first.url();
  const confirmed = await first.getByRole('progressbar', { name: 'Storing a photo' }).or(tiles(first)).count();
  const { page, photos } = await photosAfterKill(profile, question);
  expect(photos.length).toBeGreaterThanOrEqual(confirmed);

  await button(page, 'Edit photo 1').click();
  const at = await placeOf(page, SIZE);
  await pick(page, 'Arrow');
  await drag(page, at(200, 200), at(900, 700));
  const before = await mediaFiles(page);
  await button(page, 'Save').click();
  const isWriting = async () => (await mediaFiles(page)).some((name) => !before.includes(name));
  await expect.poll(isWriting, { intervals: [0] }).toBe(true);
  const [edited, ...others] = (await photosAfterKill(profile, question)).photos;
  expect(others).toEqual(photos.slice(1));
  if (edited.edits) expect(JSON.parse(edited.edits).marks).toMatchObject([{ kind: 'arrow' }]);
  else expect(edited).toEqual(photos[0]);
});
