import type { Manifest } from '@/domain/transfer/manifest';

/** A file to pack under `path`: any file by its URI, or one of the media folder by its name. */
export type ArchiveSource = { path: string; uri: string } | { path: string; mediaFile: string };

/** An entry as the zip declares it. A folder's path ends in a slash. */
export interface ArchiveEntry {
  path: string;
  size: number;
  encrypted: boolean;
  /** Not from the zip: a caller sets it to have the content checked against it. */
  sha256?: string;
}

export interface Job {
  /** From 0 to 1. */
  onProgress?: (done: number) => void;
  /** Cancelling rejects with `transfer.errors.cancelled`, and leaves no file behind. */
  signal?: AbortSignal;
}

/** Pairs the name of an unpacked file with a name in the media folder. */
export type MediaPair = [unpacked: string, mediaFile: string];

/** A folder of a zip, checked and waiting in a temporary place. */
export interface Unpacked {
  readStart(name: string, length: number): Promise<Uint8Array>;
  /** Those of the files that differ from the media file of the same name, which must exist. */
  differing(names: string[]): Promise<string[]>;
  /** Moves files into the media folder, each whole or not at all. */
  keep(pairs: MediaPair[]): Promise<void>;
  discard(): Promise<void>;
}

/** Zip files of any size. Whatever is read has passed its checksums and has the size that it declares. */
export interface Archive {
  /** Returns the URI of a temporary zip, for `fileStore.release`. Entries are stored, since photos do not shrink. */
  pack(name: string, sources: ArchiveSource[], job?: Job): Promise<string>;
  /** Like `pack`, and adds the manifest, completed by `withEntries`. Empty files are left out. */
  packWithManifest(
    name: string,
    sources: ArchiveSource[],
    manifest: Manifest,
    job?: Job,
  ): Promise<{ uri: string; manifest: Manifest }>;
  /** Refuses a zip of more than `limits.archiveEntries`. */
  list(uri: string): Promise<ArchiveEntry[]>;
  /** The whole of one entry. */
  read(uri: string, entry: ArchiveEntry): Promise<Uint8Array>;
  /** `folder` ends in a slash, and `entries` are files directly in it. */
  unpack(uri: string, folder: string, entries: ArchiveEntry[], job?: Job): Promise<Unpacked>;
}
