import { useSendFiles } from '@/components/documents/useSendFiles';
import { confirmAction } from '@/components/ui/questions';
import { notify } from '@/components/ui/toasts';
import type { Placement } from '@/domain/audits/slots';
import { placementLabel } from '@/domain/photos/album';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId, useWorkbookSource } from '@/hooks/useWorkbook';
import { deletePhotos, isAnySigned, movePhotos } from '@/services/photos/arrange';
import { photoFiles } from '@/services/photos/photoFiles';

interface PhotoActions {
  move: (ids: string[], target: Placement) => Promise<void>;
  /** False if the user thought better of it. */
  remove: (ids: string[]) => Promise<boolean>;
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
    async remove(ids) {
      const count = ids.length;
      const question = {
        title: t('photos.deleteTitle', { count }),
        message: t('photos.staysSigned'),
        action: t('common.delete'),
      };
      if ((await isAnySigned(auditId, ids)) && !(await confirmAction({ ...question, destructive: true }))) return false;
      notify(t('photos.deleted', { count }), await deletePhotos(auditId, ids));
      return true;
    },
    share: async (ids) => send(await photoFiles(auditId, ids, t)),
  };
}
