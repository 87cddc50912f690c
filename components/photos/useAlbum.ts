import { slotKey, type Placement } from '@/domain/audits/slots';
import { groupPhotos, type Album, type ListedPhoto, type PhotoGroup } from '@/domain/photos/album';
import type { Shot } from '@/domain/photos/photo';
import { useLive } from '@/hooks/useLive';
import { useAuditId, useWorkbook } from '@/hooks/useWorkbook';
import { readAlbum } from '@/services/photos/album';

export const useAlbum = (): Album | undefined => useLive(readAlbum, useAuditId());

export function usePhotoGroups(): PhotoGroup[] | undefined {
  const album = useAlbum();
  const slotByKey = useWorkbook((workbook) => workbook.slotByKey);
  return album && groupPhotos(album, { slotByKey });
}

export function usePhotosAt(placement: Placement): { photos: ListedPhoto[]; shots: Shot[] } {
  const album = useAlbum();
  const key = slotKey(placement);
  return { photos: album?.photos.get(key) ?? [], shots: album?.shots.filter((shot) => slotKey(shot) === key) ?? [] };
}
