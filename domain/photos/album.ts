import { limits } from '@/config/limits';
import type { Translate } from '@/config/texts';
import { slotLabel } from '@/domain/audits/labels';
import { slotKey, WHOLE_AUDIT, type Placement } from '@/domain/audits/slots';
import type { Workbook } from '@/domain/audits/workbook';
import type { Language } from '@/types/language';

import type { Photo, Shot } from './photo';

/** What a list needs of a photo. */
export type ListedPhoto = Pick<Photo, 'id' | 'questionId' | 'scope' | 'thumbFile' | 'caption' | 'inReport'>;

export interface Album {
  /** By the key of their placement, each list in the user's order. */
  photos: ReadonlyMap<string, ListedPhoto[]>;
  shots: Shot[];
}

export interface PhotoGroup {
  key: string;
  placement: Placement;
  photos: ListedPhoto[];
}

type Slots = Pick<Workbook, 'slotByKey'>;

export const placementOf = ({ questionId, scope }: Placement): Placement => ({ questionId, scope });

/** The audit's own photos, then those of slots that it no longer has, then the slots' in the order of asking. */
export function groupPhotos({ photos }: Album, { slotByKey }: Slots): PhotoGroup[] {
  const strays = [...photos.keys()].filter((key) => !slotByKey.has(key));
  return [...new Set([slotKey(WHOLE_AUDIT), ...strays, ...slotByKey.keys()])].flatMap((key) => {
    const members = photos.get(key);
    return members?.[0] ? [{ key, placement: placementOf(members[0]), photos: members }] : [];
  });
}

/** `index` is the photo's place in its group. */
export const goesIntoReport = (photo: ListedPhoto, index: number): boolean =>
  photo.questionId === null ? photo.inReport : index < limits.reportPhotosPerSlot;

export function placementLabel(
  { audit, slotByKey }: Pick<Workbook, 'audit' | 'slotByKey'>,
  placement: Placement,
  t: Translate,
  language: Language,
): string {
  if (placement.questionId === null) return t('photos.wholeAudit');
  const slot = slotByKey.get(slotKey(placement));
  return slot ? slotLabel(audit, slot, t, language) : t('photos.formerQuestion');
}

export type GridRow =
  | { kind: 'heading'; key: string; group: PhotoGroup }
  /** `start` is the place of its first photo in the group. */
  | { kind: 'photos'; key: string; start: number; photos: ListedPhoto[] };

export function gridRows(groups: PhotoGroup[], columns: number): GridRow[] {
  return groups.flatMap((group) => {
    const rows: GridRow[] = [{ kind: 'heading', key: group.key, group }];
    for (let start = 0; start < group.photos.length; start += columns) {
      rows.push({
        kind: 'photos',
        key: `${group.key}:${start}`,
        start,
        photos: group.photos.slice(start, start + columns),
      });
    }
    return rows;
  });
}
