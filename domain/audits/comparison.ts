import type { CatalogueHead } from '@/domain/catalogues/catalogue';

import type { Audit } from './audit';
import type { AuditScope } from './scope';

/** Two audits' results can be compared only if their keys are equal. A catalogue that was only reworded keeps its key. */
export function comparisonKey(
  audit: AuditScope & Pick<Audit, 'ruleSet' | 'total'>,
  { familyId, scheme, downgrade }: Pick<CatalogueHead, 'familyId' | 'scheme' | 'downgrade'>,
): string {
  const { ruleSet, total, kind, elements, tracks, steps, onlySlots } = audit;
  const scope = [elements ?? kind, tracks, steps.map(({ id }) => id).sort(), onlySlots && [...onlySlots].sort()];
  return JSON.stringify([familyId, scheme, downgrade, ruleSet, total, ...scope]);
}
