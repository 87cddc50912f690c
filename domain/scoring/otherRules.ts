import type { Translate } from '@/config/texts';
import { score, type Workbook } from '@/domain/audits/workbook';
import type { Language } from '@/types/language';

import { describeLights, explainVerdict, resultLabel, type Explanation } from './describe';
import { otherRuleSet } from './ruleSets';

/** What the other rule set would make of the audit, and why; null where it gives the same grade. */
export function underOtherRules(workbook: Workbook, t: Translate, language: Language): Explanation | null {
  const { audit, catalogue, result } = workbook;
  const [own, other] = [result.overall, score(workbook, otherRuleSet(audit.ruleSet)).overall];
  if (other.grade === own.grade) return null;

  function reasons(): string[] {
    if (catalogue.scheme === 'traffic') return [describeLights(other, t)];
    const [here, there] = [own, other].map((verdict) => explainVerdict(verdict, audit, t, language));
    const counting = other.band === own.band ? [] : [t(`scoring.countedOtherwise.${other.ruleSet}`)];
    // Grades are letters, so the later one is the lower.
    const isLower = String(other.grade) > String(own.grade);
    if (isLower) return [...counting, ...(there ? [there.headline, ...there.reasons] : [])];
    return counting.length > 0 || !here ? counting : [t('scoring.notLowered'), ...here.reasons];
  }

  const rules = t(`scoring.ruleSet.${other.ruleSet}`);
  const grade = resultLabel({ ...other, incomplete: false }, t, language);
  return { headline: t('scoring.underOther', { rules, result: grade }), reasons: reasons() };
}
