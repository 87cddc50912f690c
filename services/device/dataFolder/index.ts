import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import { dataDirectory, mediaDirectory } from '../files/folders';

/** Prepares the folder of the database and media, keeps it out of iCloud, and returns it for SQLite. */
export async function claimDataFolder(): Promise<string | undefined> {
  mediaDirectory().create({ intermediates: true, idempotent: true });
  const { uri } = dataDirectory();
  // The library puts `file://` in front and parses the result as a URL, so the path stays encoded.
  if (Platform.OS === 'ios') await ReactNativeBlobUtil.ios.excludeFromBackupKey(uri.replace(/^file:\/\//, ''));
  // SQLite parses it as a URL, and on iOS decodes only one that begins with `file:`.
  return uri;
}

/** Gives a closed database another name, beside the media folder. */
export async function moveDatabase(name: string, newName: string): Promise<void> {
  new File(dataDirectory(), name).rename(newName);
}

/** Takes up that much of the disk with a file beside the media folder, unless it is there already. */
export async function reserveSpace(name: string, bytes: number): Promise<void> {
  const file = new File(dataDirectory(), name);
  if (file.size !== bytes) file.write(new Uint8Array(bytes));
}

/** The names of the files beside the media folder. */
export const listDataFolder = async (): Promise<string[]> =>
  dataDirectory()
    .list()
    .map(({ name }) => name);

export const dataFileUri = async (name: string): Promise<string> => new File(dataDirectory(), name).uri;

export const deleteDataFile = async (name: string): Promise<void> => new File(dataDirectory(), name).delete();

/** Whether the system may delete the data unasked when the disk runs low. */
export const mayBeEvicted = async (): Promise<boolean> => false;
