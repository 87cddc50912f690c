import type { Translate } from '@/config/texts';
import { groupBy } from '@/utils/collections';

import { refKey } from './change';
import { workOf, type Difference } from './differences';

const KINDS = {
  audits: 'details',
  answers: 'answers',
  openPoints: 'points',
  shownPoints: 'points',
  photos: 'photos',
  shots: 'photos',
  inks: 'inks',
  notes: 'notes',
  documents: 'documents',
  documentLinks: 'citations',
  signatures: 'signatures',
  reportVersions: 'versions',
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

/** A point is one thing to the user, whether it or its place in the audit differs. */
function subjectOf(difference: Difference): string {
  const { tableName, rowKey } = difference;
  return ['openPoints', 'shownPoints'].includes(tableName)
    ? String((JSON.parse(rowKey) as string[]).at(-1))
    : refKey(difference);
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
