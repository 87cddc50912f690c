import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { AppError } from '@/domain/errors';

import type { FileStore } from './types';
import { dataDirectory, mediaDirectory, scratchDirectory } from '../files/folders';
import { newId } from '../ids';

/** Where the camera, the pickers, the manipulator and the printer leave their copies. */
const LIBRARY_CACHES = ['Camera', 'ImagePicker', 'DocumentPicker', 'ImageManipulator', 'Print'];

const mediaFile = (name: string): File => new File(mediaDirectory(), name);

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** A place for a temporary file of this name, in a folder of its own so that names cannot clash. */
export function scratchFile(name: string): File {
  const folder = new Directory(scratchDirectory(), newId());
  folder.create({ intermediates: true });
  // Joining would leave brackets as they are, which Android's URI parser refuses.
  return new File(`${folder.uri}${encodeURIComponent(name)}`);
}

export const fileStore: FileStore = {
  async put(name, sourceUri) {
    const source = new File(sourceUri);
    const part = mediaFile(`${name}.part`);
    try {
      await source.copy(part);
      if (part.size !== source.size) throw new AppError('common.errors.storageFull');
      await part.move(mediaFile(name));
    } finally {
      // Moving points `part` at its new place.
      deleteIfPresent(mediaFile(`${name}.part`));
    }
    return source.size;
  },
  uri: async (name) => mediaFile(name).uri,
  list: async () =>
    mediaDirectory()
      .list()
      .map((entry) => entry.name),
  remove: async (name) => deleteIfPresent(mediaFile(name)),
  async sizeOf(uri) {
    const file = new File(uri);
    // Its size would be null, whatever the typings say.
    if (!file.exists) throw new AppError('documents.errors.fileMissing');
    return file.size;
  },
  async readBytes(uri, length, start = 0) {
    const file = new File(uri);
    if (length === undefined || (start === 0 && length >= file.size)) return file.bytes();
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = start;
      return handle.readBytes(Math.min(length, file.size - start));
    } finally {
      handle.close();
    }
  },
  readBase64: (uri) => new File(uri).base64(),
  async scratch(name, content) {
    const file = scratchFile(name);
    file.write(content);
    return file.uri;
  },
  async release(uri) {
    if (!uri.startsWith(dataDirectory().uri)) deleteIfPresent(new File(uri));
  },
  async findLeftovers() {
    const folders = [scratchDirectory(), ...LIBRARY_CACHES.map((name) => new Directory(Paths.cache, name))];
    const found = folders.flatMap((folder) => (folder.exists ? folder.list() : []));
    return async () => found.forEach(deleteIfPresent);
  },
  space: async () => ({ used: dataDirectory().size ?? 0, free: Paths.availableDiskSpace }),
};
