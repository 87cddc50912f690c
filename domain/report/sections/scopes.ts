import { scopeLabel } from '@/domain/audits/labels';
import { hasGroupMean } from '@/domain/audits/scope';
import { isStep, isTrack } from '@/domain/audits/slots';
import { coverageLabel, explainVerdict, explanationText, figureLabel, percentLabel } from '@/domain/scoring/describe';
import type { Verdict } from '@/domain/scoring/verdict';
import { joinFilled } from '@/utils/text';

import type { Cell, Column, Section } from '../blocks';
import { gradeMark, markCell } from '../marks';
import type { Source } from '../source';
import { section, table } from './parts';

function scopeRow(scope: string, verdict: Verdict, { t, language, workbook }: Source): Cell[] {
  const note = explanationText(explainVerdict(verdict, workbook.audit, t, language));
  const basis = joinFilled([coverageLabel(verdict, t), verdict.incomplete && t('scoring.incomplete')], ', ');
  const hasFigureOnly = verdict.grade === null && verdict.percent !== null;
  return [
    { text: scopeLabel(workbook.audit, scope, t), note, strong: true },
    { text: figureLabel(verdict, t, language), note: basis, strong: true },
    hasFigureOnly ? { text: '–' } : markCell(gradeMark(verdict.grade, t)),
  ];
}

const scopeRows = (source: Source, belongs: (scope: string) => boolean): Cell[][] =>
  [...source.workbook.result.scopes]
    .filter(([scope]) => belongs(scope))
    .map(([scope, verdict]) => scopeRow(scope, verdict, source));

const scopeColumns = (first: 'track' | 'step', { t }: Source): Column[] => [
  { label: t(`report.column.${first}`), width: 70 },
  { label: t('audits.result'), width: 18, centred: true },
  { label: t('report.column.grade'), width: 12, centred: true },
];

export function tracksSection(source: Source): Section {
  const rows = scopeRows(source, isTrack);
  return section(source, 'tracks', table(scopeColumns('track', source), rows));
}

export function stepsSection(source: Source): Section {
  const { t, language, workbook } = source;
  const { scopeMean } = workbook.result;
  const mean = [
    { text: t('scoring.groupMean'), note: workbook.audit.productGroupName, strong: true },
    { text: scopeMean === null ? '–' : percentLabel(scopeMean, workbook.audit.ruleSet, language), strong: true },
    { text: '' },
  ];
  const steps = scopeRows(source, isStep);
  const rows = steps.length > 0 && hasGroupMean(workbook.audit) ? [...steps, mean] : steps;
  return section(source, 'steps', table(scopeColumns('step', source), rows));
}
