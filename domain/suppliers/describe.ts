import { translator, type Translate } from '@/config/texts';
import { citedResult, coverageLabel, gradeLabel } from '@/domain/scoring/describe';
import type { OutCell, OutColumn, OutSheet } from '@/domain/spreadsheets/writeSheets';
import type { Language } from '@/types/language';
import type { Day } from '@/types/time';
import { formatDay } from '@/utils/dates';
import { joinFilled } from '@/utils/text';

import type { Supplier, Visit } from './supplier';

/** What has to be known beside a grade. */
export function gradeNote(visit: Visit, t: Translate): string {
  const { grade, band, onlySlots, incomplete } = visit;
  const notes = [
    grade !== band && t('audits.loweredFrom', { grade: band }),
    onlySlots && t('scope.narrowed'),
    incomplete && t('scoring.incomplete'),
    coverageLabel(visit, t),
  ];
  return joinFilled(notes, ', ');
}

/** What a trend starts from: "B · 85.2 % on 6 Jan 2026". */
export function trendNote({ before, trend }: Supplier, t: Translate, language: Language): string {
  if (!before) return trend ? t('suppliers.unlikeNote') : '';
  const result = citedResult(before, t, language);
  return t('suppliers.before', { result, day: formatDay(before.date, language) });
}

export function supplierSheet(suppliers: Supplier[], today: Day, language: Language): OutSheet {
  const t = translator(language);
  const column = (header: string, width: number, cell: (one: Supplier) => OutCell, type?: OutColumn['type']) => ({
    header,
    width,
    type,
    cell,
  });
  const columns = [
    column(t('audits.field.organisation'), 30, ({ latest }) => latest.organisation),
    column(t('audits.field.site'), 18, ({ latest }) => latest.site),
    column(t('audits.field.supplierNumber'), 20, ({ supplierNumber }) => supplierNumber),
    column(t('common.places.audits'), 10, ({ audits }) => audits, 'number'),
    column(t('suppliers.order.lastAudit'), 13, ({ latest }) => latest.date, 'day'),
    column(t('suppliers.gradedOn'), 13, ({ graded }) => graded && graded.date, 'day'),
    column(t('audits.field.kind'), 20, ({ graded }) => graded && t(`audits.kind.${graded.kind}`)),
    column(t('scoring.rules'), 20, ({ graded }) => graded && t(`scoring.ruleSet.${graded.ruleSet}`)),
    column(t('suppliers.order.grade'), 13, ({ graded }) => graded && gradeLabel(graded.grade, t)),
    column(t('suppliers.percent'), 11, ({ graded }) => graded && graded.percent, 'number'),
    column(t('suppliers.gradeNote'), 24, ({ graded }) => graded && gradeNote(graded, t)),
    column(t('suppliers.order.trend'), 16, ({ trend }) => trend && t(`suppliers.trend.${trend}`)),
    column(t('suppliers.comparedWith'), 28, (supplier) => trendNote(supplier, t, language)),
    column(t('suppliers.order.openPoints'), 11, ({ openPoints }) => openPoints, 'number'),
    column(t('suppliers.order.overduePoints'), 13, ({ overduePoints }) => overduePoints, 'number'),
  ];
  return {
    name: t('suppliers.title'),
    head: [t('suppliers.title'), t('suppliers.asOf', { day: formatDay(today, language) })],
    columns,
    rows: suppliers.map((supplier) => columns.map(({ cell }) => cell(supplier))),
  };
}
