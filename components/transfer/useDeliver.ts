import { useSendFiles, type SendOptions } from '@/components/documents/useSendFiles';
import { ask } from '@/components/ui/questions';
import { useTexts } from '@/hooks/useTexts';
import type { LabelledFile } from '@/services/device/files/types';
import { fileStore } from '@/services/device/fileStore';

export interface MadeZip {
  file: LabelledFile;
  manifest?: { missingFiles: string[] };
}

/** Sends a zip, and says what it lacks. False if the user backed out; the zip is then dropped. */
export function useDeliver(): (made: MadeZip, options?: SendOptions) => Promise<boolean> {
  const { t } = useTexts();
  const send = useSendFiles();
  return async ({ file, manifest }, options) => {
    if ((await send(file, options)) === 'cancelled') {
      await fileStore.release(file.uri);
      return false;
    }
    const count = manifest?.missingFiles.length;
    const cancelLabel = t('common.close');
    if (count) await ask({ title: file.name, message: t('transfer.lostFiles', { count }), choices: [], cancelLabel });
    return true;
  };
}
