import type { Placement } from '@/domain/audits/slots';
import type { Instant } from '@/types/time';

import type { PhotoEdits } from './edits';

export interface Photo extends Placement {
  id: string;
  auditId: string;
  /** The upright picture that edits start from. It never goes into a report or is shared. */
  baseFile: string;
  baseWidth: number;
  baseHeight: number;
  /** Null while the photo is unedited. */
  edits: PhotoEdits | null;
  /** The flattened copy; the base itself while there are no edits. */
  file: string;
  width: number;
  height: number;
  /** Reduced copies of `file`. */
  reportFile: string;
  thumbFile: string;
  caption: string;
  /** Its place among the photos of its slot. */
  position: number;
  /** Whether a photo that belongs to no question may leave the device in a report or hand-over. */
  inReport: boolean;
  takenAt: Instant;
  /** The audit's `lastSlot` at that time; null if it is not known. */
  openSlot: string | null;
}

export interface PhotoPlace extends Placement {
  /** The open point there whose own they become. */
  pointId?: string | null;
}

/** Where new photos go. */
export interface Destination extends PhotoPlace {
  auditId: string;
}

/** A picture as it arrived: safe, but not yet processed. Its photo will have the same id. */
export interface Shot extends Destination, Pick<Photo, 'takenAt' | 'openSlot'> {
  id: string;
  file: string;
  /** The name of the user's file; empty for the camera's. */
  name: string;
  /** How often the app has taken it up again after a start. */
  resumptions: number;
  /** Its file's metadata has been removed. Only then may a file of the user's enter an archive. */
  cleaned: boolean;
}

export const filesOf = ({ baseFile, file, reportFile, thumbFile }: Photo): string[] => [
  baseFile,
  file,
  reportFile,
  thumbFile,
];
