import type { AuditDocument } from '@/domain/documents/document';

/** Makes a photo a point's own. The photo stays with its audit and its question, and is the point's while it is there. */
export interface PointPhoto {
  photoId: string;
  auditId: string;
  pointId: string;
}

/** A photo or document that shows what became of a point. It belongs to the point, and to no audit. */
export interface Evidence extends Pick<AuditDocument, 'id' | 'name' | 'mime' | 'file' | 'sizeBytes' | 'addedAt'> {
  pointId: string;
  /** Null for anything but a photo. */
  thumbFile: string | null;
}

export const filesOfEvidence = ({ file, thumbFile }: Evidence): string[] => (thumbFile ? [file, thumbFile] : [file]);
