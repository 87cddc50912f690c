import sharp from 'sharp';

import { translator } from '@/config/texts';
import { WHOLE_AUDIT } from '@/domain/audits/slots';
import { describeError } from '@/domain/errors';
import { withoutMetadata } from '@/domain/photos/metadata';
import { fileStore } from '@/services/device/fileStore';
import { latestProblem } from '@/services/problems';
import { packArchive } from '@/services/transfer/outgoing';
import { disk } from '@/tests/standIns/disk';
import { incomingFile } from '@/tests/standIns/picker';
import { backupBytes, bytesOf, restoreFrom } from '@/tests/support/archives';
import { addAudit, freshDevice, restartApp } from '@/tests/support/device';
import { photosOf } from '@/tests/support/photos';
import { rowsOf, unzipped } from '@/tests/support/zips';

import { prepareShotsForBackup } from './archivedShots';
import { finishShots, takeIn } from './shots';

const PLACE = 'Gate 4 Wolfsburg';
const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/">${PLACE}</x:xmpmeta>`;

const located = (format, options = {}) =>
  sharp({ create: { width: 400, height: 300, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 60 } } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitude: '52/1 25/1 0/1', GPSMapDatum: PLACE } })
    .withXmp(XMP)
    .toFormat(format, options)
    .toBuffer();

const pixelsOf = (bytes) => sharp(bytes).raw().toBuffer();
const withLocation = (files) => Object.keys(files).filter((path) => Buffer.from(files[path]).includes(PLACE));

async function addStuckShot(auditId, name, bytes) {
  disk.beforeStep = (step) => {
    if (step === 'decode') throw new Error('Out of memory');
  };
  await takeIn({ auditId, ...WHOLE_AUDIT }, [await incomingFile(name, bytes)]);
  disk.beforeStep = () => {};
}

beforeEach(freshDevice);

test.each([
  ['jpeg', {}],
  ['jpeg', { progressive: true }],
  ['png', {}],
])('a %s %j loses its metadata and what is appended to it, and no pixel', async (format, options) => {
  const original = await located(format, options);
  const bare = Buffer.from(withoutMetadata(Buffer.concat([original, await located('jpeg'), Buffer.from(PLACE)])));
  expect([original.includes(PLACE), bare.includes(PLACE)]).toEqual([true, false]);
  expect((await pixelsOf(bare)).equals(await pixelsOf(original))).toBe(true);
});

test('a file that is cut off anywhere in its header keeps no location', async () => {
  const original = await located('jpeg');
  for (let length = 3; length < 2000; length += 1) {
    expect(Buffer.from(withoutMetadata(original.subarray(0, length))).includes(PLACE)).toBe(false);
  }
});

test('a stuck shot enters a backup without its location, and becomes an upright photo there', async () => {
  const auditId = await addAudit();
  await addStuckShot(auditId, 'gate.jpg', await located('jpeg'));
  const bytes = await backupBytes();
  expect(withLocation(await unzipped(bytes))).toEqual([]);

  await freshDevice();
  await restoreFrom(bytes);
  await finishShots();
  expect(await photosOf(auditId)).toMatchObject([{ width: 300, height: 400 }]);
});

test('a kill at any step of the cleaning loses no shot and leaves no file', async () => {
  const [auditId, bytes] = [await addAudit(), await located('jpeg')];
  for (let killAt = 1, finished = false; !finished; killAt++) {
    await addStuckShot(auditId, 'gate.jpg', bytes);
    let steps = 0;
    disk.beforeStep = (step) => {
      if (step !== 'ROLLBACK' && ++steps >= killAt) throw new Error('Killed');
    };
    await Promise.allSettled([prepareShotsForBackup()]);
    finished = steps < killAt;
    disk.beforeStep = () => {};
    await restartApp();
    expect([(await photosOf(auditId)).length, (await fileStore.list()).length]).toEqual([killAt, 3 * killAt]);
  }
});

test('one whose format cannot be cleaned stays on the device, and is named', async () => {
  const auditId = await addAudit();
  await addStuckShot(auditId, 'gate.webp', await located('webp'));
  const files = await unzipped(await backupBytes());
  expect([withLocation(files), rowsOf(files['audits.db']).shots]).toEqual([[], []]);
  expect(describeError(latestProblem.get().error, translator('en'))).toMatch(/^Left out of the backup.*: gate\.webp\./);
  await finishShots();
  expect(await photosOf(auditId)).toHaveLength(1);
});

test('a shot that arrives while an archive is being made stays out of it', async () => {
  await addStuckShot(await addAudit(), 'gate.jpg', await located('jpeg'));
  const { file } = await packArchive({ kind: 'package', name: 'a.zip', narrow: async () => {} });
  expect(withLocation(await unzipped(bytesOf(file)))).toEqual([]);
});
