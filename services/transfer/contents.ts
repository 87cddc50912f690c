import { MEGABYTE } from '@/config/limits';
import { AppError } from '@/domain/errors';
import { findRoot, leavesFolder, MANIFEST_PATH } from '@/domain/transfer/layout';
import { parseManifest, type Manifest } from '@/domain/transfer/manifest';
import { archive } from '@/services/device/archive';
import type { ArchiveEntry } from '@/services/device/archive/types';
import { fileStore } from '@/services/device/fileStore';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const MOST_MANIFEST_BYTES = 8 * MEGABYTE;

export interface Contents {
  manifest: Manifest;
  root: string;
  /** By their paths below the root. */
  entries: Map<string, ArchiveEntry>;
}

async function startsAsZip(uri: string): Promise<boolean> {
  const head = await fileStore.readBytes(uri, ZIP_SIGNATURE.length);
  return ZIP_SIGNATURE.every((byte, index) => head[index] === byte);
}

/** The manifest and the list of entries of a backup or package. Anything else is refused. */
export async function readContents(uri: string): Promise<Contents> {
  if (!(await startsAsZip(uri))) throw new AppError('transfer.errors.notAnArchive');
  const listed = await archive.list(uri);
  const root = findRoot(listed.map(({ path }) => path));
  const below = listed.filter(({ path }) => root !== undefined && path.startsWith(root));
  const entries = new Map(below.map((entry) => [entry.path.slice(root?.length), entry]));
  const manifestEntry = entries.get(MANIFEST_PATH);
  if (root === undefined || !manifestEntry || manifestEntry.size > MOST_MANIFEST_BYTES) {
    throw new AppError('transfer.errors.notAnArchive');
  }

  const escaping = listed.find(({ path }) => leavesFolder(path));
  if (escaping) throw new AppError('transfer.errors.unsafePath', { path: escaping.path.slice(0, 200) });
  if (below.some(({ encrypted }) => encrypted)) throw new AppError('transfer.errors.encrypted');
  const manifest = parseManifest(await archive.read(uri, manifestEntry));
  if (entries.size < below.length) throw new AppError('transfer.errors.invalidData');
  return { manifest, root, entries };
}
