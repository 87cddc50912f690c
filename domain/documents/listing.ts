import type { Language } from '@/types/language';
import { matchesSearch } from '@/utils/search';
import { compareText } from '@/utils/text';

import { listedKindOf, mimeOf, type DocumentKind } from './fileTypes';
import type { AuditDocument } from './document';

/** Where a document belongs: an audit's id, or null for the general documents. */
export type Place = string | null;

export interface ListedDocument extends AuditDocument {
  auditTitle: string | null;
  /** At how many questions it is evidence. */
  linkCount: number;
}

export const DOCUMENT_ORDERS = ['newest', 'oldest', 'name', 'size'] as const;

export interface DocumentFilter {
  search: string;
  kind: DocumentKind | null;
  order: (typeof DOCUMENT_ORDERS)[number];
  /** Beside an audit's documents the general ones; beside the general ones those of every audit. */
  widened: boolean;
}

export const NO_FILTER: DocumentFilter = { search: '', kind: null, order: 'newest', widened: false };

type Compare = (a: AuditDocument, b: AuditDocument) => number;

const byAge: Compare = (a, b) => Date.parse(a.addedAt) - Date.parse(b.addedAt);

const ORDERS: Record<DocumentFilter['order'], Compare> = {
  newest: (a, b) => byAge(b, a),
  oldest: byAge,
  name: () => 0,
  size: (a, b) => b.sizeBytes - a.sizeBytes,
};

export function filterDocuments(
  all: ListedDocument[],
  place: Place,
  { search, kind, order, widened }: DocumentFilter,
  language: Language,
): ListedDocument[] {
  const compareNames = compareText(language);
  return all
    .filter(({ auditId }) => widened || auditId === place)
    .filter(({ name, mime }) => (!kind || listedKindOf(mimeOf({ name, mime })) === kind) && matchesSearch(name, search))
    .sort((a, b) => ORDERS[order](a, b) || compareNames(a.name, b.name));
}
