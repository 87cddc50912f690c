import { MEGABYTE } from '@/config/limits';
import { AppError } from '@/domain/errors';
import { DATABASE_PATH, findRoot, leavesFolder, MANIFEST_PATH, withSlashes } from '@/domain/transfer/layout';
import { parseManifest, type Manifest } from '@/domain/transfer/manifest';
import { endsAsZip, startsAsZip, ZIP_END_BYTES } from '@/domain/transfer/zipEnds';
import { archive } from '@/services/device/archive';
import type { ArchiveEntry } from '@/services/device/archive/types';
import { fileStore } from '@/services/device/fileStore';

/** Enough for the checksums of as many entries as an archive may have. */
const MOST_MANIFEST_BYTES = 32 * MEGABYTE;

export interface Contents {
  manifest: Manifest;
  root: string;
  /** By their paths below the root. */
  entries: Map<string, ArchiveEntry>;
}

async function listEntries(uri: string): Promise<ArchiveEntry[]> {
  if (!startsAsZip(await fileStore.readBytes(uri, 4))) throw new AppError('transfer.errors.notAnArchive');
  const size = await fileStore.sizeOf(uri);
  const end = await fileStore.readBytes(uri, ZIP_END_BYTES, Math.max(0, size - ZIP_END_BYTES));
  if (!endsAsZip(end, size)) throw new AppError('transfer.errors.cutOff');
  return archive.list(uri);
}

/** The manifest and the list of entries of a backup or package. Anything else is refused. */
export async function readContents(uri: string): Promise<Contents> {
  const listed = await listEntries(uri);
  const root = findRoot(listed.map(({ path }) => withSlashes(path)));
  const below = listed.filter(({ path }) => root !== undefined && withSlashes(path).startsWith(root));
  const entries = new Map(below.map((entry) => [withSlashes(entry.path).slice(root?.length), entry]));
  const manifestEntry = entries.get(MANIFEST_PATH);
  if (root === undefined || !manifestEntry || manifestEntry.size > MOST_MANIFEST_BYTES) {
    throw new AppError('transfer.errors.notAnArchive');
  }

  const escaping = listed.find(({ path }) => leavesFolder(path));
  if (escaping) throw new AppError('transfer.errors.unsafePath', { path: escaping.path.slice(0, 200) });
  if (below.some(({ encrypted }) => encrypted)) {
    // The manifest cannot be read, so the database beside it has to tell that the zip is ours.
    throw new AppError(entries.has(DATABASE_PATH) ? 'transfer.errors.encrypted' : 'transfer.errors.notAnArchive');
  }
  const manifest = parseManifest(await archive.read(uri, manifestEntry));
  if (entries.size < below.length) throw new AppError('transfer.errors.invalidData');
  return { manifest, root, entries };
}

/** The entry at a path below the root, with the checksum that the manifest has for it. */
export function entryAt({ entries, manifest }: Contents, path: string): ArchiveEntry {
  const entry = entries.get(path);
  if (!entry) throw new AppError('transfer.errors.fileMissing', { file: path });
  if (!manifest.entries) return entry;
  const promised = manifest.entries[path];
  if (promised?.size !== entry.size) throw new AppError('transfer.errors.changed', { file: path });
  return { ...entry, sha256: promised.sha256 };
}
