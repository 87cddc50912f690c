import { scopeLabel } from '@/domain/audits/labels';
import { coverageLabel, explainVerdict, figureLabel } from '@/domain/scoring/describe';
import type { Verdict } from '@/domain/scoring/evaluate';
import { formatPercent } from '@/utils/numbers';

import type { Cell, Column, Section } from '../blocks';
import { gradeMark, markCell } from '../marks';
import type { Source } from '../source';
import { section, table } from './parts';

function scopeRow(scope: string, verdict: Verdict, { t, language, workbook }: Source): Cell[] {
  const explanation = explainVerdict(verdict, workbook.audit, t, language);
  const note = explanation ? [explanation.headline, ...explanation.reasons].join(' ') : '';
  return [
    { text: scopeLabel(workbook.audit, scope, t), note, strong: true },
    { text: figureLabel(verdict, t, language), note: coverageLabel(verdict, t), strong: true },
    markCell(gradeMark(verdict.grade, t)),
  ];
}

const scopeRows = (source: Source): Cell[][] =>
  [...source.workbook.result.scopes].map(([scope, verdict]) => scopeRow(scope, verdict, source));

const scopeColumns = (first: 'track' | 'step', { t }: Source): Column[] => [
  { label: t(`report.column.${first}`), width: 70 },
  { label: t('audits.result'), width: 18, centred: true },
  { label: t('report.column.grade'), width: 12, centred: true },
];

export function tracksSection(source: Source): Section {
  const rows = source.workbook.audit.kind === 'development' ? scopeRows(source) : [];
  return section(source, 'tracks', table(scopeColumns('track', source), rows));
}

export function stepsSection(source: Source): Section {
  const { t, language, workbook } = source;
  const { scopeMean } = workbook.result;
  const mean = [
    { text: t('scoring.groupMean'), note: workbook.audit.productGroupName, strong: true },
    { text: scopeMean === null ? '–' : formatPercent(scopeMean, language), strong: true },
    { text: '' },
  ];
  const rows = workbook.audit.kind === 'processStep' ? [...scopeRows(source), mean] : [];
  return section(source, 'steps', table(scopeColumns('step', source), rows));
}
