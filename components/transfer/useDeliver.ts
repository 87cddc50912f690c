import { useSendFiles, type SendOutcome } from '@/components/documents/useSendFiles';
import { ask } from '@/components/ui/questions';
import type { Manifest } from '@/domain/transfer/manifest';
import { useTexts } from '@/hooks/useTexts';
import type { LabelledFile } from '@/services/device/files/types';
import { fileStore } from '@/services/device/fileStore';

import { gapsOf } from './ArchiveCaveats';

export interface MadeZip {
  file: LabelledFile;
  manifest?: Pick<Manifest, 'missingFiles' | 'salvaged'>;
}

/** Sends a zip, and says what it lacks. If the user backs out, the zip is dropped. */
export function useDeliver(): (made: MadeZip) => Promise<SendOutcome> {
  const { t } = useTexts();
  const send = useSendFiles();
  return async ({ file, manifest }) => {
    const outcome = await send(file);
    const message = manifest && gapsOf(manifest, t).join('\n\n');
    if (outcome === 'cancelled') await fileStore.release(file.uri);
    else if (message) await ask({ title: file.name, message, choices: [], cancelLabel: t('common.close') });
    return outcome;
  };
}
