import { translator, type Translate } from '@/config/texts';
import { toneColors } from '@/config/tokens';
import { statusLabel } from '@/domain/points/labels';
import { ACTION_FIELDS, isOverdue, POINT_STATUSES, type OpenPoint } from '@/domain/points/point';
import type { Block, Cell } from '@/domain/report/blocks';
import type { Printable } from '@/domain/report/paper/paper';
import { statusCell } from '@/domain/report/sections/lists';
import { filled, table } from '@/domain/report/sections/parts';
import { formatDay } from '@/utils/dates';
import { joinFilled } from '@/utils/text';

import { HEADINGS, type PlanColumn } from './columns';
import type { ActionPlan, PlanLine } from './plan';

const STATUS_PAINTS = { Open: toneColors.neutral, InProgress: toneColors.active, Done: toneColors.good };

function rowOf({ point, ...line }: PlanLine, { language, asOf }: ActionPlan, t: Translate): Cell[] {
  const named = (column: PlanColumn, text: string): string => text && `${t(HEADINGS[column])}: ${text}`;
  const context = (['score', 'finding', 'origin'] as const).map((column) => named(column, line[column]));
  const actions = ACTION_FIELDS.map((field) => named(field, point[field]));
  return [
    { text: String(point.seq), strong: true },
    { text: line.deviation, note: joinFilled([line.question, ...context], '\n') },
    { text: joinFilled(actions, '\n') || '–', note: named('verification', line.verification) },
    { text: point.dueDate ? formatDay(point.dueDate, language) : '–', note: point.owner },
    statusCell(point, { t, today: asOf }),
  ];
}

function coverOf({ audit, language, asOf, lines }: ActionPlan, t: Translate): Block[] {
  const count = (counts: (point: OpenPoint) => boolean): number => lines.filter(({ point }) => counts(point)).length;
  const byStatus = POINT_STATUSES.map((status) => ({
    label: statusLabel(status, t),
    paint: STATUS_PAINTS[status],
    count: count((point) => point.status === status),
  }));
  const overdue = count((point) => isOverdue(point, asOf));
  const { title, organisation, site, date, reportNumber, actionPlanDue } = audit;
  return [
    {
      kind: 'banner',
      kicker: t('actionPlan.name'),
      title,
      subtitle: joinFilled([organisation, site], ', '),
      state: t('actionPlan.asOf', { day: formatDay(asOf, language) }),
      stateNote: '',
    },
    {
      kind: 'facts',
      facts: filled([
        { label: t('actionPlan.auditDate'), value: formatDay(date, language) },
        { label: t('audits.field.reportNumber'), value: reportNumber },
        { label: t('audits.field.actionPlanDue'), value: actionPlanDue ? formatDay(actionPlanDue, language) : '' },
      ]),
    },
    { kind: 'counts', counts: [...byStatus, { label: t('points.overdue'), paint: toneColors.bad, count: overdue }] },
  ];
}

/** The state of the actions, to be printed. */
export function planPaper(plan: ActionPlan): Printable {
  const { name, language, lines } = plan;
  const t = translator(language);
  const columns = [
    { label: t(HEADINGS.number), width: 6, centred: true },
    { label: t(HEADINGS.deviation), width: 29 },
    { label: t('points.actions'), width: 36 },
    { label: `${t(HEADINGS.dueDate)}, ${t(HEADINGS.owner)}`, width: 16 },
    { label: t(HEADINGS.status), width: 13, centred: true },
  ];
  const rows = lines.map((line) => rowOf(line, plan, t));
  const sections = [
    { id: 'cover', title: '', intro: '', blocks: coverOf(plan, t) },
    {
      id: 'points',
      title: t('common.places.openPoints'),
      intro: '',
      blocks: table(columns, rows, t('report.noPoints')),
    },
  ];
  return { name, language, sections };
}
