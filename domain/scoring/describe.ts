import type { Translate } from '@/config/texts';
import type { Audit } from '@/domain/audits/audit';
import { scopeLabel } from '@/domain/audits/labels';
import type { Language } from '@/types/language';
import { formatPercent } from '@/utils/numbers';
import { joinFilled } from '@/utils/text';

import type { DowngradeReason, Verdict } from './evaluate';
import type { Grade, Rating } from './ratings';
import type { Tally } from './tally';

/** "8" or "Yellow". */
export const ratingLabel = (rating: Rating, t: Translate): string =>
  typeof rating === 'number' ? String(rating) : t(`scoring.light.${rating}`);

/** "B" or "Yellow", and "Not rated" where nothing is evaluated. */
export const gradeLabel = (grade: Grade | null, t: Translate): string => t(`scoring.grade.${grade ?? 'none'}`);

/** "B · 85.2 %". */
export function resultLabel(grade: Grade | null, percent: number | null, t: Translate, language: Language): string {
  return joinFilled([gradeLabel(grade, t), percent !== null && formatPercent(percent, language)], ' · ');
}

/** An element's figure: its percentage or its light, and a dash where it has none. */
export function figureLabel({ percent, band }: Tally, t: Translate, language: Language): string {
  if (percent !== null) return formatPercent(percent, language);
  return band ? gradeLabel(band, t) : '–';
}

/** "12 of 35 evaluated" where a result rests on only some of its questions, else nothing. */
export function coverageLabel({ evaluated, total }: Pick<Tally, 'evaluated' | 'total'>, t: Translate): string {
  return evaluated > 0 && evaluated < total ? t('scoring.coverage', { evaluated, total }) : '';
}

function describeReason(reason: DowngradeReason, audit: Audit, t: Translate, language: Language): string {
  const scope = scopeLabel(audit, reason.scope, t);
  const where = scope && ` (${scope})`;
  if (reason.kind === 'keyQuestionAtZero') return t('scoring.keyQuestionAtZero', { ...reason, where });
  return t('scoring.weakElement', { ...reason, where, percent: formatPercent(reason.percent, language) });
}

export interface Explanation {
  headline: string;
  reasons: string[];
}

/** Why the grade is what it is, where the percentage alone does not say: a downgrade, or the lights behind it. */
export function explainVerdict(verdict: Verdict, audit: Audit, t: Translate, language: Language): Explanation | null {
  const { band, grade, lights, evaluated } = verdict;
  if (grade === 'Red') return { headline: t('scoring.redBecause', { count: lights.red }), reasons: [] };
  if (grade === 'Yellow') return { headline: t('scoring.yellowBecause', { ...lights, evaluated }), reasons: [] };
  if (verdict.reasons.length === 0) return null;
  return {
    headline: t('scoring.lowered', { from: band, to: grade }),
    reasons: verdict.reasons.map((reason) => describeReason(reason, audit, t, language)),
  };
}
