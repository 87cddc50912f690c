import * as fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { limits } from '@/config/limits';
import { phoneDisk } from '@/tests/native/expoFileSystem';
import { nativeZip } from '@/tests/native/zipArchive';
import { rezipped, sha256, unzipped, withByteChanged } from '@/tests/support/zips';

import { archive } from './index';

const mediaUri = (name) => `${phoneDisk.folder('Documents/data/media')}${name}`;
const leftInScratch = () => fs.readdirSync(fileURLToPath(phoneDisk.folder('Caches/scratch')));
const picked = (bytes) => phoneDisk.write('Caches/DocumentPicker/Sicherung [1].zip', bytes);
const failsAs = (promise, code) => expect(promise).rejects.toMatchObject({ code });

const sources = () => [
  { path: 'manifest.json', uri: phoneDisk.write('Caches/m.json', '{"format":1}') },
  { path: 'media/a.jpg', mediaFile: 'a.jpg' },
  { path: 'media/b.jpg', uri: phoneDisk.write('Caches/b', 'second photo') },
];

/** The bytes of a zip that the adapter has made, and has left nothing else of. */
async function packed(given = sources()) {
  const uri = await archive.pack('Übergabe [1] 100%.zip', given);
  expect(decodeURIComponent(uri)).toMatch(/\/Übergabe \[1\] 100%\.zip$/);
  const bytes = phoneDisk.read(uri);
  expect(leftInScratch()).toHaveLength(1);
  fs.rmSync(fileURLToPath(phoneDisk.folder('Caches/scratch')), { recursive: true });
  return bytes;
}

async function unpack(bytes, job?, root = '') {
  const uri = picked(bytes);
  const entries = (await archive.list(uri)).filter(
    ({ path }) => path.startsWith(`${root}media/`) && path.endsWith('.jpg'),
  );
  return archive.unpack(uri, `${root}media/`, entries, job);
}

beforeEach(() => {
  nativeZip.install();
  phoneDisk.write('Documents/data/media/a.jpg', 'first photo');
});

afterEach(() => jest.restoreAllMocks());

test('packs each file under its path, whatever its name holds, and leaves the sources in place', async () => {
  const odd = { path: 'Dokumente/Prüfplan #2 [alt] 50%.pdf', mediaFile: 'a.jpg' };
  const files = await unzipped(await packed([...sources(), odd]));
  expect(Object.fromEntries(Object.entries(files).map(([path, bytes]) => [path, String(bytes)]))).toEqual({
    'manifest.json': '{"format":1}',
    'media/a.jpg': 'first photo',
    'media/b.jpg': 'second photo',
    [odd.path]: 'first photo',
  });
  expect(String(phoneDisk.read(mediaUri('a.jpg')))).toBe('first photo');
});

test('lists a zip and reads one entry', async () => {
  const uri = picked(await packed());
  const entry = (await archive.list(uri)).find(({ path }) => path === 'manifest.json');
  expect(entry).toEqual({ path: 'manifest.json', size: 12, encrypted: false });
  expect(String(Buffer.from(await archive.read(uri, entry)))).toBe('{"format":1}');
  expect(leftInScratch()).toEqual([]);
});

test('unpacks a folder below any root, compares with the media folder and moves files into it', async () => {
  const root = 'Audit backup [1]/';
  const again = await rezipped(await packed(), (files) =>
    Object.entries(files).forEach(([path, bytes]) => (files[root + path] = bytes)),
  );
  const progress = [];
  const unpacked = await unpack(again, { onProgress: (done) => progress.push(done) }, root);
  phoneDisk.write('Documents/data/media/b.jpg', 'SECOND PHOTO');
  expect(await unpacked.differing(['a.jpg', 'b.jpg'])).toEqual(['b.jpg']);
  await unpacked.keep([['b.jpg', 'c.jpg']]);
  await unpacked.discard();
  expect([String(phoneDisk.read(mediaUri('c.jpg'))), leftInScratch(), progress.at(-1)]).toEqual([
    'second photo',
    [],
    1,
  ]);
});

test('gives sizes and checksums, and refuses an entry that has another', async () => {
  const made = await archive.packWithManifest('a.zip', sources().slice(1), { missingFiles: [] });
  expect(JSON.parse((await unzipped(phoneDisk.read(made.uri)))['manifest.json'])).toEqual(made.manifest);
  const photo = made.manifest.entries['media/a.jpg'];
  expect(photo).toEqual({ size: 11, sha256: sha256('first photo') });
  const uri = picked(phoneDisk.read(made.uri));
  const entry = { path: 'media/a.jpg', ...photo };
  const unpacked = await archive.unpack(uri, 'media/', [entry]);
  expect(String(Buffer.from(await unpacked.readStart('a.jpg', 5)))).toBe('first');
  await failsAs(archive.read(uri, { ...entry, sha256: sha256('FIRST PHOTO') }), 'transfer.errors.changed');
});

test('unpacks paths with backslashes, of which Android makes folders and iOS does not', async () => {
  const uri = picked(await rezipped(await packed(), (files) => (files['Backup\\media\\c.jpg'] = 'third photo')));
  const unpacked = await archive.unpack(uri, 'Backup/media/', [{ path: 'Backup\\media\\c.jpg', size: 11 }]);
  await unpacked.keep([['c.jpg', 'c.jpg']]);
  expect(String(phoneDisk.read(mediaUri('c.jpg')))).toBe('third photo');
});

test('a backup without files unpacks, although the library refuses an empty selection', async () => {
  await (await unpack(await packed(sources().slice(0, 1)))).discard();
  expect(leftInScratch()).toEqual([]);
});

test('names the cause of a cut-off zip, a changed byte, a short file and too many entries', async () => {
  const bytes = await packed();
  await failsAs(unpack(bytes.subarray(0, 100)), 'transfer.errors.cutOff');
  await failsAs(unpack(withByteChanged(bytes, bytes.indexOf('second photo'))), 'transfer.errors.changed');
  nativeZip.losesLastWrite = true;
  await failsAs(unpack(bytes), 'transfer.errors.changed');
  jest.replaceProperty(limits, 'archiveEntries', 2);
  await failsAs(unpack(bytes), 'transfer.errors.tooManyEntries');
  expect(leftInScratch()).toEqual([]);
});

test('a full disk is told as one, and leaves nothing', async () => {
  const [bytes, given] = [await packed(), sources()];
  nativeZip.beforeEntry = () => (phoneDisk.full = true);
  await failsAs(archive.pack('a.zip', given), 'common.errors.storageFull');
  await failsAs(archive.pack('a.zip', given), 'common.errors.storageFull');
  await failsAs(unpack(bytes), 'common.errors.storageFull');
  expect(leftInScratch()).toEqual([]);
});

test.each([
  ['copying', (cancel) => ({ onProgress: cancel })],
  ['zipping', (cancel) => void (nativeZip.beforeEntry = cancel)],
])('cancelling while %s leaves nothing', async (_step, arrange) => {
  const cancelling = new AbortController();
  const job = { ...arrange(() => cancelling.abort()), signal: cancelling.signal };
  await failsAs(archive.pack('a.zip', sources(), job), 'transfer.errors.cancelled');
  expect(leftInScratch()).toEqual([]);
});

test('cancelling one job does not stop another, although the library has one switch for all', async () => {
  const bytes = await packed();
  const cancelling = new AbortController();
  const backup = archive.pack('a.zip', sources());
  let check;
  nativeZip.beforeEntry = () => {
    const entries = [{ path: 'media/a.jpg', size: 11 }];
    check ??= failsAs(archive.unpack(picked(bytes), 'media/', entries, cancelling), 'transfer.errors.cancelled');
    cancelling.abort();
  };
  expect(Object.keys(await unzipped(phoneDisk.read(await backup)))).toHaveLength(3);
  await check;
});
