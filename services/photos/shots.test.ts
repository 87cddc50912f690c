import { readFileSync, truncateSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

import { translator } from '@/config/texts';
import { slotRef, WHOLE_AUDIT } from '@/domain/audits/slots';
import { describeError } from '@/domain/errors';
import { completeAudit, deleteAudit } from '@/services/audits/lifecycle';
import { read } from '@/services/db/database';
import { shots } from '@/services/db/tables';
import { fileStore } from '@/services/device/fileStore';
import { latestProblem } from '@/services/problems';
import { disk } from '@/tests/standIns/disk';
import { library } from '@/tests/standIns/photoLibrary';
import { incomingFile } from '@/tests/standIns/picker';
import { addAudit, freshDevice, rateAll, restartApp, workbookOf } from '@/tests/support/device';
import { addTestPhoto, photosOf, plainPicture } from '@/tests/support/photos';
import { pictureStating } from '@/tests/support/pictureHeaders';

import { pickPictures } from './library';
import { REPORT_COPY_BYTES } from './reducedCopies';
import { discardShots, finishShots, stuckShots, takeIn } from './shots';

let auditId, slot, destination, messages, stopListening;

beforeEach(async () => {
  await freshDevice();
  auditId = await addAudit();
  slot = slotRef((await workbookOf(auditId)).slots[3]);
  destination = { auditId, ...slot };
  messages = [];
  stopListening = latestProblem.subscribe(() =>
    messages.push(describeError(latestProblem.get().error, translator('en'))),
  );
});

afterEach(() => stopListening());

const picture = async (name = '', width = 400) => incomingFile(name, await plainPicture('#3366cc', width));
const waiting = () => read((sql) => shots.select(sql));
const bytesOf = async (file) => readFileSync(fileURLToPath(await fileStore.uri(file)));

async function sizeOf(file) {
  const { width, height } = await sharp(await bytesOf(file)).metadata();
  return [width, height];
}

function failOn(step, times = Infinity) {
  disk.beforeStep = (current) => {
    if (current === step && times-- > 0) throw new Error('Out of memory');
  };
}

test('a photo is stored at 2048 px with two small copies, and its shot is gone', async () => {
  const photo = await addTestPhoto(auditId, slot, await plainPicture('#3366cc', 4000, 3000));
  expect(photo).toMatchObject({ ...destination, width: 2048, height: 1536, baseFile: photo.file, inReport: false });
  const files = [photo.file, photo.reportFile, photo.thumbFile];
  expect(await Promise.all(files.map(sizeOf))).toEqual([
    [2048, 1536],
    [800, 600],
    [360, 270],
  ]);
  expect((await fileStore.list()).sort()).toEqual(files.sort());
  expect(await waiting()).toEqual([]);
});

test('the report copy of the busiest picture keeps to its budget and its shape', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 90 };
  const busy = sharp({ create: { width: 800, height: 800, channels: 3, noise } });
  const { reportFile } = await addTestPhoto(auditId, slot, await busy.png().toBuffer());
  expect((await bytesOf(reportFile)).length).toBeLessThanOrEqual(REPORT_COPY_BYTES);
  expect(await sizeOf(reportFile)).toEqual([480, 480]);
});

test('an empty shot asks for a retake and leaves nothing', async () => {
  expect(await takeIn(destination, [await incomingFile('', '')])).toBe(0);
  expect(messages).toEqual(['The camera delivered no picture. Take the photo again.']);
  expect([await photosOf(auditId), await waiting(), await fileStore.list()]).toEqual([[], [], []]);
});

test('files that cannot be taken are named, and the others arrive in order', async () => {
  const huge = await picture('huge.jpg');
  truncateSync(fileURLToPath(huge.uri), 100 * 2 ** 20 + 1);
  const vanished = await picture('vanished.jpg');
  await fileStore.release(vanished.uri);
  const files = [huge, await picture('a.jpg', 410), await incomingFile('plan.pdf', '%PDF'), vanished];
  expect(await takeIn(destination, [...files, await picture('b.jpg', 420)])).toBe(2);
  expect(messages).toEqual([
    'Not added, because a picture may have at most 100 MB: huge.jpg',
    expect.stringMatching(/^Not added, because the file could not be copied: vanished.jpg/),
    'Not added, because damaged or not a supported picture: plan.pdf',
  ]);
  expect((await photosOf(auditId)).map(({ width }) => width)).toEqual([410, 420]);
  expect(await fileStore.list()).toHaveLength(6);
});

test('a picture past the pixel limit is refused by name before it is decoded', async () => {
  failOn('decode');
  await takeIn(destination, [await incomingFile('vast.png', await pictureStating('png', 22_000, 22_000))]);
  expect(messages).toEqual(['Not added, because a picture may have at most 210 megapixels: vast.png']);
  expect([await waiting(), await fileStore.list()]).toEqual([[], []]);
});

test('whenever the disk fills during an import, each picture is a photo, a kept shot, or named', async () => {
  const names = ['a.jpg', 'b.jpg', 'c.jpg'];
  for (let fullAt = 1, finished = false; !finished; fullAt += 3) {
    const files = await Promise.all(names.map((name) => picture(name)));
    const before = (await photosOf(auditId)).length;
    let steps = 0;
    disk.beforeStep = () => void (disk.full ||= ++steps >= fullAt);
    messages.length = 0;
    await takeIn(destination, files);
    finished = !disk.full;
    Object.assign(disk, { full: false, beforeStep() {} });
    await finishShots();

    const dropped = names.slice((await photosOf(auditId)).length - before).join(', ');
    const named = messages.flatMap(
      (message) => /^Not added, because the storage is full: (.*)\. Free/.exec(message)?.[1] ?? [],
    );
    expect(named.join()).toBe(dropped);
  }
});

test('a long list of refused files says how many it leaves out, and where it ends', async () => {
  await takeIn(
    destination,
    await Promise.all(Array.from({ length: 30 }, (_, at) => incomingFile(`${at + 1}.jpg`, ''))),
  );
  expect(messages).toEqual([expect.stringMatching(/: 1\.jpg, .*, 18\.jpg, … \(\+11\) …, 30\.jpg$/)]);
});

test('thirty shots in a row are all kept in order, and Complete waits for them', async () => {
  await rateAll(auditId);
  const widths = Array.from({ length: 30 }, (_, at) => 300 + at);
  for (const file of await Promise.all(widths.map((width) => picture('', width)))) void takeIn(destination, [file]);
  expect(await completeAudit(auditId)).toEqual([]);
  expect((await photosOf(auditId)).map(({ width }) => width)).toEqual(widths);

  expect(await takeIn(destination, [await picture()])).toBe(0);
  expect(messages).toEqual(['This audit is completed. Reopen it to make changes.']);
  expect(await fileStore.list()).toHaveLength(90);
});

test('whichever step fails, a shot that was made safe ends as exactly one photo at its slot', async () => {
  for (let failAt = 1, finished = false; !finished; failAt++) {
    const file = await picture();
    const before = (await photosOf(auditId)).length;
    let [steps, commits] = [0, 0];
    disk.beforeStep = (step) => {
      if (step !== 'ROLLBACK' && ++steps >= failAt) throw new Error('Killed');
      if (step === 'COMMIT') commits++;
    };
    await Promise.allSettled([takeIn(destination, [file])]);
    finished = steps < failAt;
    disk.beforeStep = () => {};
    await restartApp();

    const stored = await photosOf(auditId);
    expect(stored).toEqual(Array(before + Math.min(1, commits)).fill(expect.objectContaining(destination)));
    expect(await fileStore.list()).toHaveLength(3 * stored.length);
  }
  expect((await photosOf(auditId)).length).toBeGreaterThan(10);
});

test('a pick that Android kept for the ended app joins the question it was made for', async () => {
  await pickPictures({ auditId, ...WHOLE_AUDIT });
  await pickPictures(destination);
  library.pending.push(await picture('kept.jpg'));
  await restartApp();
  await restartApp();
  expect(await photosOf(auditId)).toEqual([expect.objectContaining(destination)]);
});

test('on a full disk a safe shot is kept, stops an export, and is processed once there is room', async () => {
  disk.beforeStep = (step) => void (disk.full ||= step === 'decode');
  await takeIn(destination, [await picture('a.jpg')]);
  expect(messages).toEqual([expect.stringContaining('the storage is full')]);
  expect(stuckShots.get().has((await waiting())[0].id)).toBe(true);
  await expect(finishShots(auditId)).rejects.toMatchObject({ code: 'photos.errors.unfinished', values: { count: 1 } });
  await finishShots('another audit');

  Object.assign(disk, { full: false, beforeStep() {} });
  await finishShots();
  expect(await photosOf(auditId)).toEqual([expect.objectContaining(destination)]);
});

test('a shot of the camera that cannot be read is kept until the user discards it', async () => {
  await takeIn(destination, [await incomingFile('', 'garbled')]);
  await restartApp();
  expect(await fileStore.list()).toHaveLength(1);
  await discardShots(await waiting());
  expect(await fileStore.list()).toEqual([]);
});

test('a picture that keeps ending the app is not opened at every start, but can be tried again', async () => {
  failOn('decode', 3);
  await takeIn(destination, [await picture()]);
  for (let start = 0; start < 4; start++) await restartApp();
  expect(await photosOf(auditId)).toEqual([]);
  await finishShots(auditId);
  expect(await photosOf(auditId)).toHaveLength(1);
});

test('deleting the audit while shots are under way leaves no file and no message', async () => {
  let deleting;
  disk.beforeStep = (step) => void (step === 'decode' && (deleting ??= deleteAudit(auditId)));
  await takeIn(destination, [await picture()]);
  await deleting;
  expect([await fileStore.list(), messages]).toEqual([[], []]);
});
