import { deviationsWithoutPoint } from '@/domain/points/drafts';
import { isOverdue, isUnfinished } from '@/domain/points/point';
import { citedResult } from '@/domain/scoring/describe';
import { formatDay } from '@/utils/dates';
import { joinFilled } from '@/utils/text';

import type { Block } from '../blocks';
import type { Source } from '../source';
import { filled } from './parts';
import { sinceLastInSeries } from './trend';

/** The result before this one: of its series, or else of the same organisation and site. */
export function lastResult(source: Source): string {
  const { t, language, lastAudit: last } = source;
  if (!last) return sinceLastInSeries(source);
  const result = citedResult(last, t, language);
  const audit = `${t(`audits.kind.${last.kind}`)}, ${formatDay(last.date, language)}`;
  return joinFilled([t('report.lastAudit', { result, audit }), !last.isAlike && t('report.notAlike')], ' ');
}

/** What must happen by when. */
export function nextSteps({ t, language, today, workbook, points }: Source): Block {
  const open = points.filter(isUnfinished);
  const overdue = open.filter((point) => isOverdue(point, today)).length;
  const [nextDue] = open.flatMap(({ dueDate }) => (dueDate !== null && dueDate >= today ? [dueDate] : [])).sort();
  const { actionPlanDue } = workbook.audit;
  const unanswered = deviationsWithoutPoint(workbook, points).length;
  const facts = filled([
    {
      label: t('report.column.points'),
      value: open.length > 0 ? t('report.pointsOverdue', { open: open.length, overdue }) : t('report.noActions'),
    },
    { label: t('audits.field.actionPlanDue'), value: actionPlanDue ? formatDay(actionPlanDue, language) : '' },
    { label: t('report.nextDue'), value: nextDue ? formatDay(nextDue, language) : '' },
    { label: t('report.withoutPoint'), value: unanswered > 0 ? String(unanswered) : '' },
  ]);
  return { kind: 'keyFacts', facts };
}
