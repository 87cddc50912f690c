import { crc32, deflateRawSync } from 'node:zlib';

const FLAGS = { sizesFollow: 0x8, utf8: 0x800 };
const METHODS = { stored: 0, deflated: 8 };

/** Little-endian numbers, each given as its width in bytes and its value. */
const fields = (...pairs) =>
  Buffer.concat(
    pairs.map(([width, value]) => {
      const bytes = Buffer.alloc(width);
      bytes.writeUIntLE(value, 0, width);
      return bytes;
    }),
  );

/** A deflated zip, written byte by byte as other tools shape it. A path that ends in a slash is a folder. */
function shapedZip(files, { level, flags, encoding = 'utf8' }) {
  const [entries, directory] = [[], []];
  let offset = 0;
  for (const [path, content] of Object.entries(files)) {
    const [name, bytes, isFolder] = [Buffer.from(path, encoding), Buffer.from(content), path.endsWith('/')];
    const data = isFolder ? bytes : deflateRawSync(bytes, { level });
    const sizesFollow = !isFolder && flags & FLAGS.sizesFollow;
    const ownFlags = isFolder ? flags & ~FLAGS.sizesFollow : flags;
    const kind = fields([2, 20], [2, ownFlags], [2, isFolder ? METHODS.stored : METHODS.deflated], [4, 0x5e260000]);
    const sizes = fields([4, crc32(bytes)], [4, data.length], [4, bytes.length]);
    const lengths = fields([2, name.length], [2, 0]);
    const header = [fields([4, 0x04034b50]), kind, sizesFollow ? Buffer.alloc(12) : sizes, lengths, name];
    const entry = Buffer.concat([...header, data, ...(sizesFollow ? [fields([4, 0x08074b50]), sizes] : [])]);
    directory.push(fields([4, 0x02014b50], [2, 20]), kind, sizes, lengths, Buffer.alloc(10), fields([4, offset]), name);
    entries.push(entry);
    offset += entry.length;
  }
  const listing = Buffer.concat(directory);
  const end = fields(
    [4, 0x06054b50],
    [4, 0],
    [2, entries.length],
    [2, entries.length],
    [4, listing.length],
    [4, offset],
    [2, 0],
  );
  return Buffer.concat([...entries, listing, end]);
}

const renamed = (files, rename) =>
  Object.fromEntries(Object.entries(files).map(([path, bytes]) => [rename(path), bytes]));

/** zip4j at level 0, on Android: deflate without compression, sizes after the data, and entries for folders. */
export const zip4jShaped = (files) =>
  shapedZip({ 'media/': '', ...files }, { level: 0, flags: FLAGS.sizesFollow | FLAGS.utf8 });

/** A top folder whose name is not UTF-8, and a file that Explorer adds. */
export const explorerShaped = (files) =>
  shapedZip(
    renamed({ ...files, 'media/Thumbs.db': 'x' }, (path) => `M\x81ller/${path}`),
    { level: 6, flags: 0, encoding: 'latin1' },
  );

/** Windows PowerShell's Compress-Archive writes backslashes. */
export const powerShellShaped = (files) =>
  shapedZip(
    renamed(files, (path) => `Backup/${path}`.replaceAll('/', '\\')),
    { level: 6, flags: 0 },
  );

/** A top folder with a decomposed name, sizes after the data, and a resource fork for each file. */
export function finderShaped(files) {
  const top = 'Mu\u0308ller/';
  const own = renamed({ '': '', '.DS_Store': 'x', 'media/': '', ...files }, (path) => top + path);
  const forks = Object.keys(files).map((path) => [`__MACOSX/${top}${path.replace(/[^/]+$/, '._$&')}`, 'x']);
  return shapedZip({ ...own, ...Object.fromEntries(forks) }, { level: 6, flags: FLAGS.sizesFollow });
}
