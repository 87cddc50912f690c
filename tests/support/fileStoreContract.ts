import { toAppError } from '@/domain/errors';

const BYTES = Uint8Array.from({ length: 300 }, (_, index) => (index * 7) % 256);

/** What every file store does. `setFull` fills or frees its disk. */
export function fileStoreContract(store, setFull: (full: boolean) => void) {
  const source = (name = 'source.bin') => store.scratch(name, BYTES, 'application/octet-stream');

  test('a file that is put in is listed, and reads back byte for byte', async () => {
    const uri = await source();
    expect(await store.put('a.bin', uri)).toBe(300);
    expect(await store.list()).toEqual(['a.bin']);
    expect(await store.readBytes(await store.uri('a.bin'))).toEqual(BYTES);
    expect(await store.readBase64(await store.uri('a.bin'))).toBe(Buffer.from(BYTES).toString('base64'));
    expect(await store.sizeOf(uri)).toBe(300);
  });

  test('an empty file is a file', async () => {
    expect(await store.put('empty.bin', await store.scratch('empty', '', 'text/plain'))).toBe(0);
    expect(await store.readBytes(await store.uri('empty.bin'), 10)).toHaveLength(0);
  });

  test('reads the start of a file, or all of a shorter one', async () => {
    const uri = await source();
    expect(await store.readBytes(uri, 3)).toEqual(Uint8Array.of(0, 7, 14));
    expect(await store.readBytes(uri, 301)).toEqual(BYTES);
  });

  test('text is written as UTF-8', async () => {
    const uri = await store.scratch('text.csv', 'Maß', 'text/csv');
    expect([...(await store.readBytes(uri))]).toEqual([0x4d, 0x61, 0xc3, 0x9f]);
  });

  test.each(['Prüfplan Öl.pdf', 'no ending', '100% #1 [neu] ^&.csv'])(
    'a temporary file can be named %s',
    async (name) => {
      const uri = await source(name);
      expect(decodeURIComponent(uri.split('/').at(-1))).toBe(name);
      expect(await store.put('a.bin', uri)).toBe(300);
    },
  );

  test('two temporary files of one name stay apart', async () => {
    const first = await store.scratch('same.txt', 'one', 'text/plain');
    await store.scratch('same.txt', 'second', 'text/plain');
    expect(await store.sizeOf(first)).toBe(3);
  });

  test('a missing file has no size and cannot be put in', async () => {
    const uri = await source();
    await store.release(uri);
    await expect(store.sizeOf(uri)).rejects.toBeDefined();
    await expect(store.put('a.bin', uri)).rejects.toBeDefined();
    expect(await store.list()).toEqual([]);
  });

  test('a full disk is named as such, and leaves no file', async () => {
    const uri = await source();
    setFull(true);
    expect((await store.put('a.bin', uri).catch(toAppError)).code).toBe('common.errors.storageFull');
    expect(await store.list()).toEqual([]);
    expect((await store.space()).free).toBe(0);
    setFull(false);
    expect(await store.put('a.bin', uri)).toBe(300);
  });

  test('removing and releasing twice is no error', async () => {
    const uri = await source();
    await store.put('a.bin', uri);
    for (let round = 0; round < 2; round++) await Promise.all([store.remove('a.bin'), store.release(uri)]);
    expect(await store.list()).toEqual([]);
  });

  test('clearing spares newer temporary files, and like releasing never touches the media folder', async () => {
    const uri = await source();
    await store.put('a.bin', uri);
    await store.release(await store.uri('a.bin'));
    const dropLeftovers = await store.findLeftovers();
    const later = await source();
    await dropLeftovers();
    expect(await store.readBytes(later)).toEqual(BYTES);
    await expect(store.sizeOf(uri)).rejects.toBeDefined();
    expect(await store.readBytes(await store.uri('a.bin'))).toEqual(BYTES);
  });

  test('the space used grows with what is stored', async () => {
    const before = (await store.space()).used;
    await store.put('a.bin', await source());
    expect((await store.space()).used).toBe(before + 300);
  });
}
