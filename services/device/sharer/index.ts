import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { safeFileName, uniqueNamer } from '@/utils/fileNames';
import { ignoreFailure } from '@/utils/promises';

import type { LabelledFile } from '../files/types';
import { underItsName } from '../files/namedCopy';
import type { Sharer } from './types';
import { onceClosed } from '../systemSheet';

const CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];
const NAME_TAKEN = 'ERR_DESTINATION_ALREADY_EXISTS';

const codeOf = (error: unknown): string => (error as { code?: string }).code ?? '';

async function pickFolder(): Promise<Directory | null> {
  try {
    return await onceClosed(Directory.pickDirectoryAsync());
  } catch (error) {
    if (CANCELLED.includes(codeOf(error))) return null;
    throw error;
  }
}

/** Half a backup must not pass for a whole one. The name was free before the copy began. */
async function removePart(folder: Directory, whole: File): Promise<void> {
  const part = folder.list().find(({ name }) => name === whole.name);
  if (part instanceof File && part.size < whole.size) part.delete();
}

async function copyInto(folder: Directory, file: LabelledFile, freeName: (name: string) => string): Promise<string> {
  const source = await underItsName({ ...file, name: freeName(safeFileName(file.name)) });
  try {
    await source.copy(folder);
    return source.name;
  } catch (error) {
    // Some of Android's storage providers list ids in place of names, so a clash shows only here.
    if (codeOf(error) === NAME_TAKEN) return copyInto(folder, file, freeName);
    await ignoreFailure(removePart(folder, source));
    throw error;
  }
}

export const sharer: Sharer = {
  hasShareSheet: true,
  async share(file) {
    const { uri } = await underItsName(file);
    await onceClosed(shareAsync(uri, { mimeType: file.mime || undefined, dialogTitle: file.name }));
  },
  async saveToFolder(files) {
    const folder = await pickFolder();
    if (!folder) return null;
    const freeName = uniqueNamer(folder.list().map(({ name }) => name));
    const names: string[] = [];
    for (const file of files) names.push(await copyInto(folder, file, freeName));
    return names;
  },
};
