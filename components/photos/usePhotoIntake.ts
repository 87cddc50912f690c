import { notify } from '@/components/ui/toasts';
import type { SlotFinder } from '@/domain/audits/run';
import type { Placement } from '@/domain/audits/slots';
import { placementLabel, placementOf } from '@/domain/photos/album';
import type { Destination, PhotoPlace } from '@/domain/photos/photo';
import { useDroppedFiles } from '@/hooks/useDroppedFiles';
import { useTexts } from '@/hooks/useTexts';
import { useIsCompleted, useWorkbook, useWorkbookSource } from '@/hooks/useWorkbook';
import { pickPictures } from '@/services/photos/library';
import { takeIn } from '@/services/photos/shots';
import { reportProblem } from '@/services/problems';

export function usePlacementLabel(placement: Placement): string {
  const { t, language } = useTexts();
  return useWorkbook((workbook) => placementLabel(workbook, placement, t, language));
}

export type PhotoTarget = PhotoPlace | SlotFinder;

/** Tells where a photo goes that is taken at the moment of the call. */
export function useDestination(target: PhotoTarget): () => Destination {
  const source = useWorkbookSource();
  return () => {
    const workbook = source.get();
    const place: PhotoPlace = typeof target === 'function' ? target(workbook) : target;
    return { auditId: workbook.audit.id, ...placementOf(place), pointId: place.pointId };
  };
}

/** Resolves when the picker closes, so that the button is not busy while the pictures are stored. */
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
    const count = await takeIn(destination(), files);
    if (count > 0) notify(t('photos.added', { count, place }));
  }, enabled);
  return hovering && !completed ? t('photos.dropHere', { place }) : null;
}
