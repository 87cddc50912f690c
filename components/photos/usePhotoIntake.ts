import { notify } from '@/components/ui/toasts';
import type { Placement } from '@/domain/audits/slots';
import { placementLabel, placementOf } from '@/domain/photos/album';
import type { Destination } from '@/domain/photos/photo';
import { useDroppedFiles } from '@/hooks/useDroppedFiles';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId, useIsCompleted, useWorkbook } from '@/hooks/useWorkbook';
import { pickPictures } from '@/services/photos/library';
import { takeIn } from '@/services/photos/shots';
import { reportProblem } from '@/services/problems';

export function usePlacementLabel(placement: Placement): string {
  const { t, language } = useTexts();
  return useWorkbook((workbook) => placementLabel(workbook, placement, t, language));
}

export function useDestination(placement: Placement): Destination {
  return { auditId: useAuditId(), ...placementOf(placement) };
}

/** Ends with the picker, so that a button is free again while the pictures are stored. */
export async function chooseFromLibrary(destination: Destination): Promise<void> {
  const pictures = await pickPictures(destination);
  takeIn(destination, pictures).catch(reportProblem);
}

/** Takes dropped and pasted pictures, and says where they went. Returns the hint to show while some are held. */
export function usePhotoDrop(placement: Placement, enabled = true): string | null {
  const { t } = useTexts();
  const destination = useDestination(placement);
  const place = usePlacementLabel(placement);
  const completed = useIsCompleted();
  const hovering = useDroppedFiles(async (files) => {
    const count = await takeIn(destination, files);
    if (count > 0) notify(t('photos.added', { count, place }));
  }, enabled);
  return hovering && !completed ? t('photos.dropHere', { place }) : null;
}
