import { NO_EDITS } from '@/domain/photos/edits';
import { completeAudit } from '@/services/audits/lifecycle';
import { read } from '@/services/db/database';
import { fileStore } from '@/services/device/fileStore';
import { rasteriser } from '@/services/device/rasteriser';
import { disk } from '@/tests/standIns/disk';
import { backupBytes, packageBytes, restoreFrom } from '@/tests/support/archives';
import { addAudit, freshDevice, rateAll, restartApp } from '@/tests/support/device';
import { editsWith, mark } from '@/tests/support/marks';
import { addTestPhoto } from '@/tests/support/photos';
import { decode, greyPicture } from '@/tests/support/pixels';
import { unzipped } from '@/tests/support/zips';

import { isKeptForUndo, readPhoto, saveEdits } from './saveEdits';

const arrow = mark('arrow', [200, 250, 380, 250]);
const overSecret = mark('blackout', [35.5, 15.5, 125, 85]);
let original;

const stored = () => read((sql) => readPhoto(sql, original.id));
const pixelsOf = async (file) => decode(await fileStore.readBytes(await fileStore.uri(file)));
const filesOf = (photo) => [...new Set([photo.baseFile, photo.file, photo.reportFile, photo.thumbFile])].sort();
const filesOnDisk = async () => (await fileStore.list()).sort();

async function save(edits) {
  await saveEdits(original.id, edits);
  const photo = await stored();
  expect(await filesOnDisk()).toEqual(filesOf(photo));
  return photo;
}

async function expectNoSecret() {
  for (const file of await fileStore.list()) expect((await pixelsOf(file)).count('secret')).toBe(0);
}

async function expectUntouched() {
  expect(await stored()).toEqual(original);
  expect(await filesOnDisk()).toEqual(filesOf(original));
}

beforeEach(async () => {
  await freshDevice();
  original = await addTestPhoto(await addAudit(), undefined, await greyPicture(400, 300, [40, 20, 80, 60]));
});
afterEach(() => jest.restoreAllMocks());

it('keeps the base and the edits, and renews the flattened copy and both reduced ones', async () => {
  const photo = await save(editsWith(arrow));
  await restartApp();
  expect(await stored()).toMatchObject({
    baseFile: original.baseFile,
    edits: editsWith(arrow),
    width: 400,
    height: 300,
  });
  expect((await pixelsOf(photo.baseFile)).count('red')).toBe(0);
  expect((await pixelsOf(photo.file)).colorAt(250, 250)).toBe('red');
  for (const copy of [photo.reportFile, photo.thumbFile])
    expect((await pixelsOf(copy)).count('red')).toBeGreaterThan(500);
});

it('saves the turned crop, pixel for pixel', async () => {
  const photo = await save({ quarterTurns: 1, crop: { x: 200, y: 0, width: 100, height: 200 }, marks: [] });
  const flat = await pixelsOf(photo.file);
  expect([photo.width, photo.height, ...flat.size]).toEqual([100, 200, 100, 200]);
  expect([flat.colorAt(24, 44), flat.colorAt(76, 116), flat.colorAt(16, 44)]).toEqual(['secret', 'secret', 'grey']);
});

it('gives the same bytes after ten other edits, and the original’s after reverting', async () => {
  const bytesOf = async ({ file }) => fileStore.readBase64(await fileStore.uri(file));
  const first = await bytesOf(await save(editsWith(arrow)));
  for (let round = 0; round < 10; round++) await save({ ...NO_EDITS, quarterTurns: round % 4 });
  expect(await bytesOf(await save(editsWith(arrow)))).toBe(first);
  expect(await save(NO_EDITS)).toMatchObject({ file: original.baseFile, edits: null, width: 400, height: 300 });
});

describe('a black-out', () => {
  it.each([
    [0, [35.5, 15.5, 125, 85]],
    [1, [215, 35, 285, 125]],
    [2, [275, 215, 365, 285]],
    [3, [15, 275, 85, 365]],
  ])('after %i turns leaves no file that shows the area, also once reverted', async (quarterTurns, corners) => {
    await save(editsWith(arrow));
    const photo = await save({ quarterTurns, crop: null, marks: [mark('blackout', corners)] });
    expect(photo.edits?.marks ?? []).toEqual([]);
    await expectNoSecret();

    const flat = await pixelsOf((await save(NO_EDITS)).file);
    expect([flat.size, flat.colorAt(80, 50), flat.colorAt(130, 50)]).toEqual([[400, 300], 'black', 'grey']);
  });

  it('is burnt in outside the crop too, and other marks stay editable above it', async () => {
    const line = mark('freehand', [50, 50, 390, 50]);
    const photo = await save({ ...editsWith(overSecret, line), crop: { x: 100, y: 0, width: 300, height: 300 } });
    expect(photo.edits.marks).toEqual([line]);
    expect((await pixelsOf(photo.file)).colorAt(10, 50)).toBe('red');
    await expectNoSecret();
  });

  it.each([0, 1, 2, 3])(
    'after %i turns hides a label under it, whose text is then stored nowhere',
    async (quarterTurns) => {
      const label = mark('label', [150, 150], { size: 20, text: 'Mr Miller' });
      const arrowAbove = mark('arrow', [20, 250, 280, 250], { color: 'blue' });
      const marks = [label, arrowAbove, mark('blackout', [80, 120, 220, 180])];
      const photo = await save({ quarterTurns, crop: null, marks });
      expect(photo.edits.marks).toEqual([arrowAbove]);
      for (const file of filesOf(photo)) expect((await pixelsOf(file)).count('red')).toBe(0);
      expect((await pixelsOf(photo.file)).colorAt(150, 150)).toBe('black');
    },
  );

  it('leaves what it does not cover of a freehand line in the picture, also through later edits', async () => {
    const marks = [mark('freehand', [20, 200, 280, 200]), mark('blackout', [100, 150, 200, 250])];
    const { edits } = await save({ quarterTurns: 1, crop: null, marks });
    expect(edits.marks).toEqual([]);
    const flat = await pixelsOf((await save(edits)).file);
    expect([50, 150, 250].map((x) => flat.colorAt(x, 200))).toEqual(['red', 'black', 'red']);
  });

  it('is in every later backup and package, also while the undo of a restore keeps the old files', async () => {
    expect(await isKeptForUndo(original)).toBe(false);
    await restoreFrom(await backupBytes());
    expect(await isKeptForUndo(await stored())).toBe(true);
    await saveEdits(original.id, editsWith(overSecret, arrow));
    for (const archive of [await backupBytes(), await packageBytes(original.auditId)]) {
      const pictures = Object.entries(await unzipped(archive)).filter(([path]) => path.endsWith('.jpg'));
      const secrets = await Promise.all(pictures.map(async ([, bytes]) => (await decode(bytes)).count('secret')));
      expect(secrets).toEqual([0, 0, 0, 0]);
    }
  });

  it('is not undone by a slower save that began before it', async () => {
    const render = rasteriser.render;
    jest.spyOn(rasteriser, 'render').mockImplementationOnce(async (...args) => {
      const uri = await render(...args);
      await saveEdits(original.id, editsWith(overSecret));
      return uri;
    });
    await expect(saveEdits(original.id, editsWith(arrow))).rejects.toThrow('editor.errors.changedMeanwhile');
    await expectNoSecret();
  });
});

describe('a refused save changes nothing', () => {
  it('on a completed audit', async () => {
    await rateAll(original.auditId);
    await completeAudit(original.auditId);
    await expect(saveEdits(original.id, editsWith(overSecret))).rejects.toThrow('audits.errors.completed');
    await expectUntouched();
  });

  it('with edits that do not fit', async () => {
    await expect(saveEdits(original.id, editsWith(mark('arrow', [0, 0, 401, 0])))).rejects.toThrow('errors.invalid');
    await expectUntouched();
  });

  it('on a full disk', async () => {
    disk.full = true;
    await expect(saveEdits(original.id, editsWith(overSecret))).rejects.toThrow('common.errors.storageFull');
    disk.full = false;
    await expectUntouched();
  });
});

it('leaves the old photo or the new one, whole, whichever step fails', async () => {
  for (let failing = 1; (await stored()).edits === null; failing++) {
    let step = 0;
    disk.beforeStep = () => {
      if (++step === failing) throw new Error('Injected fault');
    };
    const [{ status }] = await Promise.allSettled([saveEdits(original.id, editsWith(overSecret, arrow))]);
    disk.beforeStep = () => {};
    await restartApp();
    if (status === 'rejected') await expectUntouched();
  }
  expect(await filesOnDisk()).toEqual(filesOf(await stored()));
  await expectNoSecret();
});
