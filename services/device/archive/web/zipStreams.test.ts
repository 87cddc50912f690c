import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { MEGABYTE } from '@/config/limits';
import { disk } from '@/tests/standIns/disk';
import { freshDevice } from '@/tests/support/device';
import { rezipped, sha256, unzipped, withByteChanged } from '@/tests/support/zips';
import { zip4jShaped } from '@/tests/support/zipShapes';

import { checksumFor, MOST_BYTES_IN_MEMORY } from './checksum';
import { haveSameBytes, listZip, readZip, readZipEntry, writeZip } from './zipStreams';

// Around the size of a chunk.
const SIZES = [3 * MEGABYTE + 1, 0, 1, MEGABYTE - 1, MEGABYTE, MEGABYTE + 1, 2 * MEGABYTE, 5000];
const files = Object.fromEntries(SIZES.map((size, index) => [`Prüfung/${index}`, randomBytes(size)]));

const hashes = (contents) => Object.entries(contents).map(([name, bytes]) => [name, sha256(bytes)]);

let open;
beforeEach(() => (open = 0));
afterEach(() => expect(open).toBe(0));

function sinkTo(chunks, room = Infinity) {
  function write(chunk) {
    if ((room -= chunk.length) < 0) throw new Error('ENOSPC');
    chunks.push(Buffer.from(chunk));
  }
  open += 1;
  return { write, close: () => (open -= 1) };
}

async function packed({ job, room, manifest, blobOf = async (bytes) => new Blob([bytes]) } = {}) {
  const inputs = Object.entries(files).map(([name, bytes]) => ({ path: name, open: () => blobOf(bytes) }));
  const chunks = [];
  await writeZip({ inputs, manifest }, sinkTo(chunks, room), job);
  return Buffer.concat(chunks);
}

async function unpacked(zip, { job, room } = {}) {
  const chunks = {};
  const blob = new Blob([zip]);
  const entries = (await listZip(blob)).filter((entry) => !entry.path.endsWith('/'));
  await readZip(blob, entries, async (entry) => sinkTo((chunks[entry.path] = []), room), job);
  return Object.fromEntries(Object.entries(chunks).map(([name, parts]) => [name, Buffer.concat(parts)]));
}

function cancelledMidway() {
  const cancelling = new AbortController();
  return { signal: cancelling.signal, onProgress: () => cancelling.abort() };
}

const failsAs = (work, code) => expect(work).rejects.toMatchObject({ code });

describe('packing', () => {
  test('writes a zip that other readers take', async () => {
    await freshDevice();
    const zip = await packed();
    const file = path.join(disk.folder('desktop'), 'packed.zip');
    writeFileSync(file, zip);
    expect(String(execFileSync('unzip', ['-tq', file]))).toContain('No errors detected');
    expect(hashes(await unzipped(zip))).toEqual(hashes(files));
  });

  test('stops at a cancel, a full disk or a file that does not open', async () => {
    await failsAs(packed({ job: cancelledMidway() }), 'transfer.errors.cancelled');
    await failsAs(packed({ room: 2 * MEGABYTE }), 'common.errors.storageFull');
    await failsAs(packed({ blobOf: () => Promise.reject(new Error('NotFoundError')) }), 'common.errors.fileGone');
  });
});

test.each([0, 5, 2 * MEGABYTE + 1, MOST_BYTES_IN_MEMORY + 1])(
  'the checksum of %i bytes is their SHA-256',
  async (size) => {
    const bytes = Buffer.alloc(size, 'seven b');
    const checksum = checksumFor(size);
    for (let start = 0; start < size; start += MEGABYTE) checksum.add(bytes.subarray(start, start + MEGABYTE));
    expect(await checksum.hex()).toBe(sha256(bytes));
  },
);

test('files differ by their last byte, or by their length', async () => {
  const bytes = files['Prüfung/5'];
  const others = [bytes, withByteChanged(bytes, MEGABYTE), bytes.subarray(0, -1)];
  const same = await Promise.all(others.map((other) => haveSameBytes(new Blob([other]), new Blob([bytes]))));
  expect(same).toEqual([true, false, false]);
});

test('a manifest gets each file’s size and SHA-256, and an entry that is read must have it', async () => {
  const made = await packed({ manifest: { missingFiles: [] } });
  const { 'manifest.json': manifest, ...others } = await unzipped(made);
  const { entries, missingFiles } = JSON.parse(manifest);
  expect([Object.keys(entries), missingFiles.length]).toEqual([Object.keys(others), 1]);
  const zip = new Blob([made]);
  for (const entry of (await listZip(zip)).slice(0, -1)) {
    const bytes = files[entry.path];
    expect(entries[entry.path]).toEqual({ size: bytes.length, sha256: sha256(bytes) });
    expect(await readZipEntry(zip, { ...entry, sha256: sha256(bytes) })).toHaveLength(bytes.length);
    await failsAs(readZipEntry(zip, { ...entry, sha256: sha256('other') }), 'transfer.errors.changed');
  }
});

describe.each([
  ['our own', () => packed()],
  ['a deflated', async () => rezipped(await packed(), () => {}, 'DEFLATE')],
  ['Android’s', () => zip4jShaped(files)],
])('unpacking %s zip', (_whose, make) => {
  let zip;
  beforeAll(async () => {
    open = 0;
    zip = await make();
  });

  test('gives every byte', async () => {
    expect(hashes(await unpacked(zip))).toEqual(hashes(files));
  });

  test('refuses a changed byte in any chunk, and in the header', async () => {
    const header = zip.indexOf('Prüfung/0') - 30;
    for (const position of [header, 300, 1.5 * MEGABYTE, zip.indexOf('Prüfung/1') - 80]) {
      await failsAs(unpacked(withByteChanged(zip, position)), 'transfer.errors.changed');
    }
  });

  test('stops at a cancel or a full disk', async () => {
    await failsAs(unpacked(zip, { job: cancelledMidway() }), 'transfer.errors.cancelled');
    await failsAs(unpacked(zip, { room: 2 * MEGABYTE }), 'common.errors.storageFull');
  });
});
