/**
 * The media folder, which is flat and whose files never change. Everything outside it is known by a URI:
 * `file://` on the phone and `blob:` in the browser.
 */
export interface FileStore {
  /** Copies a file in without loading it, so that it appears whole or not at all. Returns its size. */
  put(name: string, sourceUri: string): Promise<number>;
  /** A URI to show, read or share. It stays valid until the file is removed, and is not to be released. */
  uri(name: string): Promise<string>;
  /** Includes what an interrupted `put` left behind. */
  list(): Promise<string[]>;
  /** A missing file is no error. */
  remove(name: string): Promise<void>;
  sizeOf(uri: string): Promise<number>;
  /** The whole of a small file, or `length` bytes from `start`. */
  readBytes(uri: string, length?: number, start?: number): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  /** Writes a temporary file under a readable name, and returns its URI. */
  scratch(name: string, content: Uint8Array | string, mime: string): Promise<string>;
  /** Drops a temporary file: ours, or the copy that a camera, picker or printer left. */
  release(uri: string): Promise<void>;
  /** Notes the temporary files that exist now. The returned function drops those, and spares any made since. */
  findLeftovers(): Promise<() => Promise<void>>;
  space(): Promise<{ used: number; free: number }>;
}
