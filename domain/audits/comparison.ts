import type { Translate } from '@/config/texts';
import type { CatalogueHead } from '@/domain/catalogues/catalogue';
import { joinFilled } from '@/utils/text';

import type { Audit, EarlierMilestone } from './audit';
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

/** Why a result cannot be compared with another of its series: its other rules or scope. Empty where it can. */
export function describeDifference(result: EarlierMilestone, other: EarlierMilestone, t: Translate): string {
  // Results from before there were keys differ in scope only by their tracks.
  const tracksOf = ({ total, scopeResults }: EarlierMilestone): string =>
    `${total} ${Object.keys(scopeResults).sort()}`;
  const hasOtherRules = result.ruleSet !== other.ruleSet;
  const isAlike =
    result.comparisonKey && other.comparisonKey
      ? result.comparisonKey === other.comparisonKey
      : !hasOtherRules && tracksOf(result) === tracksOf(other);
  if (isAlike) return '';
  const causes = [hasOtherRules && t(`scoring.ruleSet.${result.ruleSet}`), result.onlySlots && t('scope.narrowed')];
  return joinFilled(causes, ', ') || t('followUps.otherScope');
}
