import { File } from 'expo-file-system';

import { noteExportCopy } from '@/services/media/exportCopies';
import { safeFileName } from '@/utils/fileNames';

import type { LabelledFile } from './types';
import { scratchFile } from '../fileStore';

/** Other apps take a file's name from its path, so a file with a generated name is copied first. */
export async function underItsName({ uri, name }: LabelledFile): Promise<File> {
  const source = new File(uri);
  const label = safeFileName(name);
  if (source.name === label) return source;
  const copy = scratchFile(label);
  await source.copy(copy);
  noteExportCopy(copy.uri);
  return copy;
}
