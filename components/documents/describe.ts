import type { AuditDocument } from '@/domain/documents/document';
import { listedKindOf, typeLabel, type DocumentKind } from '@/domain/documents/fileTypes';
import type { Texts } from '@/hooks/useTexts';
import type { IconName } from '@/types/icons';
import { formatDay } from '@/utils/dates';
import { formatBytes } from '@/utils/numbers';

const ICONS: Record<DocumentKind, IconName> = {
  pdf: 'file-text',
  image: 'image',
  csv: 'grid',
  spreadsheet: 'grid',
  other: 'file',
};

export const iconOf = (mime: string): IconName => ICONS[listedKindOf(mime)];

/** "PDF · 1.2 MB · 6 Jan 2027". */
export function factsOf(document: AuditDocument, { t, language }: Texts): string {
  const type = typeLabel(document) || t('documents.file');
  return [type, formatBytes(document.sizeBytes, language), formatDay(document.addedAt, language)].join(' · ');
}
