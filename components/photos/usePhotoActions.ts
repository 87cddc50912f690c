import { useSendFiles } from '@/components/documents/useSendFiles';
import { confirmAction } from '@/components/ui/questions';
import { notify } from '@/components/ui/toasts';
import { slotKey, type Placement } from '@/domain/audits/slots';
import { placementLabel } from '@/domain/photos/album';
import { MOST_PROPOSALS } from '@/domain/photos/sorting';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId, useWorkbookSource } from '@/hooks/useWorkbook';
import type { Undoable } from '@/services/media/mediaFiles';
import { deletePhotos, isAnySigned, movePhotos } from '@/services/photos/arrange';
import { photoFiles } from '@/services/photos/photoFiles';
import { observable } from '@/utils/observable';

/** By audit: the keys of the slots that photos were last moved to, the latest first. */
export const lastUsedSlots = observable<Partial<Record<string, string[]>>>({});

function noteUse(auditId: string, key: string): void {
  const all = lastUsedSlots.get();
  lastUsedSlots.set({ ...all, [auditId]: [...new Set([key, ...(all[auditId] ?? [])])].slice(0, MOST_PROPOSALS) });
}

export interface PhotoEvents {
  onMoved?: () => void;
  onDeleted?: () => void;
  /** A move or deletion was taken back. */
  onUndone?: () => void;
}

interface PhotoActions {
  move: (ids: string[], target: Placement) => Promise<void>;
  remove: (ids: string[]) => Promise<void>;
  share: (ids: string[]) => Promise<unknown>;
}

export function usePhotoActions({ onMoved, onDeleted, onUndone }: PhotoEvents): PhotoActions {
  const { t, language } = useTexts();
  const auditId = useAuditId();
  const workbook = useWorkbookSource();
  const send = useSendFiles();
  const offerUndo = (message: string, undoable: Undoable): void =>
    notify(message, { ...undoable, undo: () => undoable.undo().then(onUndone) });
  return {
    async move(ids, target) {
      const place = placementLabel(workbook.get(), target, t, language);
      const { count, undo } = await movePhotos(auditId, ids, target);
      if (count === 0) return notify(t('photos.alreadyThere', { count: ids.length, place }));
      if (target.questionId !== null) noteUse(auditId, slotKey(target));
      offerUndo(t('photos.moved', { count, place }), { undo });
      onMoved?.();
    },
    async remove(ids) {
      const question = {
        title: t('photos.deleteTitle', { count: ids.length }),
        message: t('photos.staysSigned'),
        action: t('common.delete'),
      };
      if ((await isAnySigned(auditId, ids)) && !(await confirmAction({ ...question, destructive: true }))) return;
      const { count, ...undoable } = await deletePhotos(auditId, ids);
      // A slow device still shows a photo for a moment after it was deleted.
      if (count === 0) return undoable.settle?.();
      offerUndo(t('photos.deleted', { count }), undoable);
      onDeleted?.();
    },
    share: async (ids) => send(await photoFiles(auditId, ids, t)),
  };
}
