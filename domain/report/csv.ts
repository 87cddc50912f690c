import type { TextKey } from '@/config/texts';
import { evidenceTicked } from '@/domain/audits/answer';
import { skipReason } from '@/domain/audits/labels';
import { hasGroupMean } from '@/domain/audits/scope';
import { headingLabel, worded } from '@/domain/catalogues/catalogue';
import { writeCsv, type CsvCell } from '@/domain/csv/writeCsv';
import { coverageLabel, explainVerdict, explanationText, gradeLabel, ratingLabel } from '@/domain/scoring/describe';
import { RULE_SETS } from '@/domain/scoring/ruleSets';
import type { Tally } from '@/domain/scoring/tally';
import { withDecimals } from '@/utils/numbers';
import { joinFilled } from '@/utils/text';

import type { Report } from './report';
import { abridged, isProvisional } from './sections/cover';
import type { Entry, Source } from './source';

type CsvColumn = [header: TextKey, cellOf: (entry: Entry) => CsvCell];

function answerColumns({ t, language, workbook }: Source): CsvColumn[] {
  const notEvaluated = t('scoring.notEvaluated');
  return [
    ['report.column.audit', () => workbook.audit.title],
    ['audits.element', ({ slot }) => headingLabel(slot.element, language)],
    // On its own, a spreadsheet would turn a number such as 2.10 into a date or into 2.1.
    ['report.column.question', ({ slot }) => `${slot.question.number} ${worded(slot.question, language).text}`],
    ['report.column.scope', ({ scope }) => scope],
    [
      'report.column.score',
      ({ answer }) =>
        answer.rating === null ? (answer.notEvaluated && notEvaluated) || '' : ratingLabel(answer.rating, t),
    ],
    ['report.column.finding', ({ answer, inks }) => answer.finding.trim() || (inks[0] ? t('report.handwritten') : '')],
    ['report.column.points', ({ points }) => points.map(({ seq }) => seq).join(', ')],
    ['scoring.keyQuestion', ({ slot }) => (slot.question.isStar ? t('report.yes') : '')],
    ['report.column.reason', ({ answer }) => (answer.notEvaluated ? skipReason(answer, t) : '')],
    [
      'report.section.missingEvidence',
      ({ slot, answer }) => evidenceTicked('missing', slot, answer, language).join('\n'),
    ],
  ];
}

function resultColumns(source: Source): CsvColumn[] {
  const { t, language, workbook } = source;
  const { audit, result } = workbook;
  const { decimals } = RULE_SETS[audit.ruleSet];
  const percent = (value: number | null = null): string =>
    value === null ? '' : withDecimals(value, decimals, language);
  const figure = (tally?: Tally): string => percent(tally?.percent) || (tally?.band ? gradeLabel(tally.band, t) : '');
  const scopeGrades = new Map(
    [...result.scopes].map(([scope, { grade, evaluated }]) => [
      scope,
      grade || evaluated === 0 ? gradeLabel(grade, t) : '',
    ]),
  );
  const auditGrade = gradeLabel(result.overall.grade, t);
  const stage = t(isProvisional(source) ? 'report.provisional' : 'report.final');
  const state = joinFilled(
    [
      stage,
      audit.onlySlots && t('scope.narrowed'),
      coverageLabel(result.overall, t),
      result.overall.incomplete && t('scoring.incomplete'),
    ],
    ', ',
  );
  const lowered = result.overall.reasons.length > 0 ? explainVerdict(result.overall, audit, t, language) : null;
  const loweredBecause = explanationText(lowered && abridged(lowered, t));
  return [
    [
      'report.column.elementResult',
      ({ slot }) => figure(result.elements.get(slot.element.code)?.byScope.get(slot.scope)),
    ],
    ['report.column.scopePercent', ({ slot }) => percent(result.scopes.get(slot.scope)?.percent)],
    ['report.column.scopeGrade', ({ slot }) => scopeGrades.get(slot.scope) ?? ''],
    ['scoring.groupMean', () => (hasGroupMean(audit) ? percent(result.scopeMean) : '')],
    ['report.column.auditPercent', () => percent(result.overall.percent)],
    ['report.column.auditGrade', () => auditGrade],
    ['report.column.state', () => state],
    ['audits.field.organisation', () => audit.organisation],
    ['audits.field.date', () => audit.date],
    ['report.column.ruleSet', () => t(`scoring.ruleSet.${audit.ruleSet}`)],
    ['report.column.loweredBecause', () => loweredBecause],
  ];
}

/** One row per slot, with the same columns for every type of audit. */
export function reportCsv({ source }: Report): string {
  const columns = [...answerColumns(source), ...resultColumns(source)];
  const rows = source.entries.map((entry) => columns.map(([, cellOf]) => cellOf(entry)));
  return writeCsv([columns.map(([header]) => source.t(header)), ...rows], source.language);
}
