import type { Translate } from '@/config/texts';
import { groupBy } from '@/utils/collections';

import { workOf, type Difference } from './differences';

const KINDS = {
  audits: 'details',
  auditPlans: 'details',
  answers: 'answers',
  openPoints: 'points',
  shownPoints: 'points',
  pointEvents: 'points',
  pointEvidence: 'points',
  pointPhotos: 'photos',
  blackouts: 'photos',
  photos: 'photos',
  shots: 'photos',
  inks: 'inks',
  notes: 'notes',
  documents: 'documents',
  documentLinks: 'citations',
  signatures: 'signatures',
  reportVersions: 'versions',
  reportPictures: 'versions',
} as const;

export type Verdict = 'same' | 'packageNewer' | 'deviceNewer' | 'both' | 'unknown';

/** `ours` is the device, and `theirs` a package. */
export function verdictOf(differences: Difference[]): Verdict {
  const [here, there] = [workOf('ours', differences).length > 0, workOf('theirs', differences).length > 0];
  if (here && there) return 'both';
  if (differences.some(({ ahead }) => ahead === 'unknown')) return 'unknown';
  if (here) return 'deviceNewer';
  return there ? 'packageNewer' : 'same';
}

/** The column that names what a row is a part of, where its key does not. */
const PART_OF: Partial<Record<string, string>> = { blackouts: 'photoId', reportPictures: 'versionId' };

/** A point, a photo or a signed report is one thing to the user, whichever of its rows differ. */
export function subjectOf({ tableName, rowKey, ownerId, ours, theirs }: Difference): string {
  if (tableName === 'pointEvents' || tableName === 'pointEvidence') return ownerId;
  const key = JSON.parse(rowKey) as string[];
  const id = tableName === 'shownPoints' ? key[1] : key.join();
  return String((ours.values ?? theirs.values)?.[PART_OF[tableName] ?? ''] ?? id);
}

/** "3 answers, 1 photo". */
export function countsLabel(differences: Difference[], t: Translate): string {
  const kinds = groupBy(differences, ({ tableName }) =>
    tableName in KINDS ? KINDS[tableName as keyof typeof KINDS] : 'other',
  );
  return [...kinds]
    .map(([kind, own]) => t(`changes.kind.${kind}`, { count: new Set(own.map(subjectOf)).size }))
    .join(', ');
}

/** Those who made one side's last changes, as far as they had given their names. */
export const authorsOf = (side: 'ours' | 'theirs', differences: Difference[]): string[] =>
  [...new Set(differences.flatMap((difference) => difference[side].changes.map(({ author }) => author)))].filter(
    Boolean,
  );
