import { format } from 'date-fns/format';

import type { Translate } from '@/config/texts';
import { MEDIA_PATH } from '@/domain/transfer/layout';
import { read, SET_ASIDE_NAME } from '@/services/db/database';
import { writeToFreeSpace } from '@/services/db/reserve';
import type { Job } from '@/services/device/archive/types';
import { dataFileUri, deleteDataFile, listDataFolder } from '@/services/device/dataFolder';
import type { LabelledFile } from '@/services/device/files/types';
import { fileStore } from '@/services/device/fileStore';
import { forgetStrandedFiles, strandedFiles, sweepMedia } from '@/services/media/sweep';

import { zipFiles } from './zipFiles';

const setAsideDatabases = async (): Promise<string[]> =>
  (await listDataFolder()).filter((name) => SET_ASIDE_NAME.test(name));

export const hasSetAsideData = async (): Promise<boolean> => (await setAsideDatabases()).length > 0;

/** The databases that were set aside, byte for byte, with the photos and documents that the device had then. */
export async function packSetAsideData(t: Translate, job?: Job): Promise<LabelledFile> {
  const names = await setAsideDatabases();
  const databases = await Promise.all(names.map(async (path) => ({ path, uri: await dataFileUri(path) })));
  const present = new Set(await fileStore.list());
  const media = (await read(strandedFiles))
    .filter((file) => present.has(file))
    .map((file) => ({ path: MEDIA_PATH + file, mediaFile: file }));
  const name = `${t('transfer.names.setAside', { day: format(new Date(), 'yyyy-MM-dd') })}.zip`;
  return zipFiles(name, [...databases, ...media], job);
}

/** Files that the present data names stay. The databases go last, since the offer to delete rests on them. */
export async function deleteSetAsideData(): Promise<void> {
  await writeToFreeSpace(forgetStrandedFiles);
  await sweepMedia();
  for (const name of await setAsideDatabases()) await deleteDataFile(name);
}
