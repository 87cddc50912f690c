import type { Translate } from '@/config/texts';
import type { Audit } from '@/domain/audits/audit';
import { scopeLabel } from '@/domain/audits/labels';
import type { Language } from '@/types/language';
import { formatPercent } from '@/utils/numbers';
import { joinFilled } from '@/utils/text';

import type { Grade, Rating } from './ratings';
import { RULE_SETS, type RuleSetId } from './ruleSets';
import { yellowLimit, type Tally } from './tally';
import type { DowngradeReason, Place, Verdict } from './verdict';

/** More places than this are counted, not named. */
const PLACES_NAMED = 12;

/** "8" or "Yellow". */
export const ratingLabel = (rating: Rating, t: Translate): string =>
  typeof rating === 'number' ? String(rating) : t(`scoring.light.${rating}`);

/** "B" or "Yellow", and "Not rated" where nothing is evaluated. */
export const gradeLabel = (grade: Grade | null, t: Translate): string => t(`scoring.grade.${grade ?? 'none'}`);

/** What the grade says of the supplier, which a selection of questions cannot say. */
export const gradeMeaning = (grade: Grade, { onlySlots }: Pick<Audit, 'onlySlots'>, t: Translate): string =>
  onlySlots ? t('scope.narrowed') : t(`scoring.gradeMeaning.${grade}`);

/** With the decimals of its rule set. */
export const percentLabel = (percent: number, ruleSet: RuleSetId, language: Language): string =>
  formatPercent(percent, language, RULE_SETS[ruleSet].decimals);

export type Graded = Pick<Verdict, 'grade' | 'percent' | 'ruleSet'> & Partial<Pick<Verdict, 'incomplete'>>;

/** "B · 85.2 %", or the percentage alone where the rule set gives no grade. */
export function resultLabel({ grade, percent, ruleSet, incomplete }: Graded, t: Translate, language: Language): string {
  const parts = [
    (grade !== null || percent === null) && gradeLabel(grade, t),
    percent !== null && percentLabel(percent, ruleSet, language),
    incomplete && t('scoring.incomplete'),
  ];
  return joinFilled(parts, ' · ');
}

/** An element's figure: its percentage or its light, and a dash where it has none. */
export function figureLabel({ percent, band, ruleSet }: Tally, t: Translate, language: Language): string {
  if (percent !== null) return percentLabel(percent, ruleSet, language);
  return band ? gradeLabel(band, t) : '–';
}

/** "12 of 35 evaluated" where a result rests on only some of its questions, else nothing. */
export function coverageLabel({ evaluated, total }: Pick<Tally, 'evaluated' | 'total'>, t: Translate): string {
  return evaluated > 0 && evaluated < total ? t('scoring.coverage', { evaluated, total }) : '';
}

/** "B · 85.2 %, 12 of 35 evaluated", for a result that a sentence cites. */
export const citedResult = (
  result: Graded & Pick<Tally, 'evaluated' | 'total'>,
  t: Translate,
  language: Language,
): string => joinFilled([resultLabel(result, t, language), coverageLabel(result, t)], ', ');

type Named = Pick<Audit, 'steps'>;

/** "P3 (Product development)", "P5" or "Step Welding". */
function placeLabel({ element, scope }: Place, audit: Named, t: Translate): string {
  const name = scopeLabel(audit, scope, t);
  return element ? joinFilled([element, name && `(${name})`], ' ') : t('scoring.step', { name });
}

function describeReason(
  reason: DowngradeReason,
  ruleSet: RuleSetId,
  audit: Named,
  t: Translate,
  language: Language,
): string {
  if (reason.kind === 'weakArea') {
    const percent = percentLabel(reason.percent, ruleSet, language);
    return t('scoring.weakArea', { place: placeLabel(reason, audit, t), percent, below: reason.below });
  }
  const question = placeLabel({ element: reason.question, scope: reason.scope }, audit, t);
  return t(reason.isStar ? 'scoring.lowKeyQuestion' : 'scoring.lowQuestion', { question, score: reason.score });
}

export interface Explanation {
  headline: string;
  reasons: string[];
}

/** The lights behind a light, with the limit that decided. */
export function describeLights(verdict: Verdict, t: Translate): string {
  const { grade, lights, questions, ruleSet } = verdict;
  if (lights.red > 0) return t('scoring.redBecause', { count: lights.red });
  const { among, greenUpTo } = RULE_SETS[ruleSet].lights;
  const limit = yellowLimit(verdict, grade === 'Red' ? 'yellowUpTo' : 'greenUpTo');
  const values = { grade: gradeLabel(grade, t), yellow: lights.yellow, total: questions[among], limit };
  if (grade === 'Green') return t('scoring.fewYellows', values);
  const share = (greenUpTo.count * 100) / greenUpTo.of;
  return among === 'evaluated' ? t('scoring.yellowBecause', { ...values, share }) : t('scoring.manyYellows', values);
}

/** Null where the grade was not lowered. */
export function explainLowering(
  verdict: Pick<Verdict, 'band' | 'grade' | 'ruleSet' | 'reasons'>,
  audit: Named,
  t: Translate,
  language: Language,
): Explanation | null {
  const { band, grade, ruleSet } = verdict;
  if (verdict.reasons.length === 0) return null;
  return {
    headline: t('scoring.lowered', { from: band, to: grade }),
    reasons: verdict.reasons.map((reason) => describeReason(reason, ruleSet, audit, t, language)),
  };
}

/** Why the grade is what it is, where the percentage alone does not say: a downgrade, or the lights behind it. */
export function explainVerdict(verdict: Verdict, audit: Named, t: Translate, language: Language): Explanation | null {
  const { grade } = verdict;
  if (grade === 'Red' || grade === 'Yellow') return { headline: describeLights(verdict, t), reasons: [] };
  return explainLowering(verdict, audit, t, language);
}

export const explanationText = (explanation: Explanation | null, separator = ' '): string =>
  explanation ? [explanation.headline, ...explanation.reasons].join(separator) : '';

/** Where too few questions were evaluated for the rule set; empty if nowhere. */
export function describeIncomplete(verdict: Verdict, audit: Named, t: Translate): string {
  const { incomplete, incompleteIn, questions } = verdict;
  if (!incomplete) return '';
  if (incompleteIn.length === 0) {
    return t('scoring.incompleteLights', { unrated: questions.due - questions.evaluated, total: questions.due });
  }
  const named = incompleteIn.slice(0, PLACES_NAMED).map((place) => placeLabel(place, audit, t));
  const more = incompleteIn.length - named.length;
  return t('scoring.incompleteIn', { places: joinFilled([...named, more > 0 && t('scoring.more', { more })], ', ') });
}
