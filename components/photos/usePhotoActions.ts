import { useSendFiles } from '@/components/documents/useSendFiles';
import { notify } from '@/components/ui/toasts';
import type { Placement } from '@/domain/audits/slots';
import { placementLabel } from '@/domain/photos/album';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId, useWorkbookSource } from '@/hooks/useWorkbook';
import { deletePhotos, movePhotos } from '@/services/photos/arrange';
import { photoFiles } from '@/services/photos/photoFiles';

interface PhotoActions {
  move: (ids: string[], target: Placement) => Promise<void>;
  remove: (ids: string[]) => Promise<void>;
  share: (ids: string[]) => Promise<unknown>;
}

export function usePhotoActions(): PhotoActions {
  const { t, language } = useTexts();
  const auditId = useAuditId();
  const workbook = useWorkbookSource();
  const send = useSendFiles();
  return {
    async move(ids, target) {
      const place = placementLabel(workbook.get(), target, t, language);
      notify(t('photos.moved', { count: ids.length, place }), await movePhotos(auditId, ids, target));
    },
    remove: async (ids) => notify(t('photos.deleted', { count: ids.length }), await deletePhotos(auditId, ids)),
    share: async (ids) => send(await photoFiles(auditId, ids, t)),
  };
}
