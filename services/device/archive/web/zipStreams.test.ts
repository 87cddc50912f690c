import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { MEGABYTE } from '@/config/limits';
import { disk } from '@/tests/standIns/disk';
import { freshDevice } from '@/tests/support/device';
import { rezipped, sha256, unzipped, withByteChanged } from '@/tests/support/zips';

import { blobSource } from './blobSource';
import { listZip, packerFor, packers, readZip, writeZip } from './zipStreams';

// Around the size of a chunk, and more files than are open at once.
const SIZES = [3 * MEGABYTE + 1, 0, 1, MEGABYTE - 1, MEGABYTE, MEGABYTE + 1, 2 * MEGABYTE, ...Array(12).fill(5000)];
const files = Object.fromEntries(SIZES.map((size, index) => [`Prüfung/${index}`, randomBytes(size)]));

const hashes = (contents) => Object.entries(contents).map(([name, bytes]) => [name, sha256(bytes)]);
const sourceOf = (bytes) => blobSource(new Blob([bytes]));

let open;
beforeEach(() => (open = 0));
afterEach(() => expect(open).toBe(0));

function counted(file) {
  open += 1;
  return { ...file, close: () => (open -= 1) };
}

function sinkTo(chunks, room = Infinity) {
  function write(chunk) {
    if ((room -= chunk.length) < 0) throw new Error('ENOSPC');
    chunks.push(Buffer.from(chunk));
  }
  return counted({ write });
}

async function packed(packer, { job, room, change = (source, _name) => source } = {}) {
  const inputs = Object.entries(files).map(([name, bytes]) => ({
    path: name,
    open: async () => counted(change(sourceOf(bytes), name)),
  }));
  const chunks = [];
  await writeZip(inputs, sinkTo(chunks, room), job, packer);
  return Buffer.concat(chunks);
}

async function unpacked(zip, { job, room } = {}) {
  const chunks = {};
  const source = sourceOf(zip);
  await readZip(source, await listZip(source), async (entry) => sinkTo((chunks[entry.path] = []), room), job);
  return Object.fromEntries(Object.entries(chunks).map(([name, parts]) => [name, Buffer.concat(parts)]));
}

function cancelledMidway() {
  const cancelling = new AbortController();
  return { signal: cancelling.signal, onProgress: () => cancelling.abort() };
}

const failsAs = (work, code) => expect(work).rejects.toMatchObject({ code });

describe.each(Object.entries(packers))('the packer %s', (_name, packer) => {
  test('writes a zip that other readers and ours take', async () => {
    await freshDevice();
    const zip = await packed(packer);
    const file = path.join(disk.folder('desktop'), 'packed.zip');
    writeFileSync(file, zip);
    expect(String(execFileSync('unzip', ['-tq', file]))).toContain('No errors detected');
    expect(hashes(await unzipped(zip))).toEqual(hashes(files));
    expect(hashes(await unpacked(zip))).toEqual(hashes(files));
  });

  test('stops at a cancel or a full disk', async () => {
    await failsAs(packed(packer, { job: cancelledMidway() }), 'transfer.errors.cancelled');
    await failsAs(packed(packer, { room: 2 * MEGABYTE }), 'common.errors.storageFull');
  });

  test('fails if a file does not open, or ends early', async () => {
    function gone(source, name) {
      if (name.endsWith('/9')) throw new Error('No such file');
      return source;
    }
    const short = (source, name) => (name.endsWith('/4') ? { ...source, size: source.size + 1 } : source);
    for (const change of [gone, short]) await failsAs(packed(packer, { change }), 'common.errors.unexpected');
  });
});

test('more entries than a plain zip can count go to the packer that writes Zip64 for them', () => {
  expect([65_534, 65_535].map(packerFor)).toEqual([packers.quick, packers.manyEntries]);
});

describe.each(['STORE', 'DEFLATE'])('unpacking entries of the method %s', (method) => {
  let zip;
  beforeAll(async () => {
    open = 0;
    zip = await rezipped(await packed(packers.quick), () => {}, method);
  });

  test('gives every byte', async () => {
    expect(hashes(await unpacked(zip))).toEqual(hashes(files));
  });

  test('refuses a changed byte in any chunk, and in the header', async () => {
    const last = zip.indexOf('Prüfung/1') - 40;
    for (const position of [0, 200, 1.5 * MEGABYTE, last]) {
      await failsAs(unpacked(withByteChanged(zip, position)), 'transfer.errors.changed');
    }
  });

  test('stops at a cancel or a full disk', async () => {
    await failsAs(unpacked(zip, { job: cancelledMidway() }), 'transfer.errors.cancelled');
    await failsAs(unpacked(zip, { room: 2 * MEGABYTE }), 'common.errors.storageFull');
  });
});
