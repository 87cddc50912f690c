import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

import type { PhotoEdits } from '@/domain/photos/edits';
import type { Language } from '@/types/language';
import type { Day, Instant } from '@/types/time';

import type { Edition } from '../edition';

export type Editions = Record<Language, Edition>;

/** A report as its first signature fixed it. */
export interface ReportVersion {
  id: string;
  auditId: string;
  number: number;
  fixedAt: Instant;
  /** Null while it is the valid one. */
  supersededOn: Day | null;
  /** From `packEditions`. */
  content: string;
}

export type VersionHead = Omit<ReportVersion, 'content'>;

/** Keeps the file of a version's picture, whatever happens to the photo, ink or logo that it came from. */
export interface ReportPicture {
  id: string;
  auditId: string;
  versionId: string;
  /** The version's content has this in place of the file's name, which an import or a black-out can change. */
  position: number;
  file: string;
  /** The rest is for photos only. The photo itself may be gone. */
  photoId: string | null;
  largeFile: string | null;
  edits: PhotoEdits | null;
  blackedOutOn: Day | null;
}

/** Deflated JSON in Base64. A report repeats itself so much that this takes a fifth of the room. */
export const packEditions = (editions: Editions): string =>
  btoa(strFromU8(deflateSync(strToU8(JSON.stringify(editions)), { level: 3 }), true));

export const unpackEditions = (content: string): Editions =>
  JSON.parse(strFromU8(inflateSync(strToU8(atob(content), true)))) as Editions;
