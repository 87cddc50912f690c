import { read } from '@/services/db/database';
import { fileStore } from '@/services/device/fileStore';

/**
 * A URI for a file that a screen shows; null if its row has been changed or deleted since. That is no failure: a screen
 * behind the front one still has its old rows, and draws them anew when the device is turned.
 */
export async function shownFileUri(file: string): Promise<string | null> {
  try {
    return await fileStore.uri(file);
  } catch (error) {
    if (await read((sql) => sql.first('SELECT 1 FROM mediaFiles WHERE file = ?', file))) throw error;
    return null;
  }
}
