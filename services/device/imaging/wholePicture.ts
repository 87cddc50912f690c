import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import { AppError } from '@/domain/errors';

/** How a JPEG and a PNG end. */
const ENDINGS = /(\xff\xd9|\xaeB`\x82)$/;
const ENDING_BYTES = 4;

function endOf(file: File): string {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = file.size - ENDING_BYTES;
    return String.fromCharCode(...handle.readBytes(ENDING_BYTES));
  } finally {
    handle.close();
  }
}

/**
 * Refuses and removes a picture that a library wrote only in part. When the disk fills, Android's libraries report
 * success, and what there is of the file still decodes at its full size.
 */
export function requireWholePicture(uri: string): void {
  const file = new File(uri);
  if (Platform.OS !== 'android' || (file.size >= ENDING_BYTES && ENDINGS.test(endOf(file)))) return;
  file.delete();
  throw new AppError('common.errors.storageFull');
}
