import { translator } from '@/config/texts';
import { statusLabel } from '@/domain/points/labels';
import { POINT_STATUSES, type PointStatus } from '@/domain/points/point';
import { writeSheets, type OutCell, type OutColumn } from '@/domain/spreadsheets/writeSheets';
import { formatDay } from '@/utils/dates';
import { joinFilled, shorten } from '@/utils/text';

import { HEADINGS, PLAN_COLUMNS, type PlanColumn } from './columns';
import { deadlineLabel, type ActionPlan } from './plan';
import { planValue } from './planPoint';
import { writeMark } from './rowMark';

const LAYOUT: Record<PlanColumn, Omit<OutColumn, 'header'>> = {
  number: { width: 6, type: 'number' },
  origin: { width: 13 },
  question: { width: 17 },
  score: { width: 12, type: 'number' },
  finding: { width: 22 },
  deviation: { width: 26 },
  immediateAction: { width: 22, toFillIn: true },
  rootCause: { width: 22, toFillIn: true },
  correctiveAction: { width: 24, toFillIn: true },
  owner: { width: 16, toFillIn: true },
  dueDate: { width: 11, toFillIn: true, type: 'day' },
  status: { width: 11, toFillIn: true },
  verification: { width: 16 },
  mark: { width: 10, hidden: true },
};

const ONLY_IF_FILLED: PlanColumn[] = ['origin', 'finding', 'verification'];

/** A name as the head has room for it. */
export const inHead = (text: string): string => shorten(text, 80);

function headOf(plan: ActionPlan): string[] {
  const { audit, language, asOf } = plan;
  const t = translator(language);
  const facts = [
    joinFilled([audit.organisation, audit.site].map(inHead), ', '),
    t('actionPlan.auditOf', { day: formatDay(audit.date, language) }),
    inHead(audit.reportNumber),
    t('actionPlan.asOf', { day: formatDay(asOf, language) }),
  ];
  return [
    `${t('actionPlan.name')}: ${inHead(audit.title)}`,
    joinFilled(facts, ' · '),
    joinFilled([deadlineLabel(plan), t('actionPlan.instruction')], ' '),
  ];
}

/** The workbook that the supplier fills in. */
export function writePlan(plan: ActionPlan): Promise<Uint8Array> {
  const t = translator(plan.language);
  const rows = plan.lines.map(({ point, ...line }): Record<PlanColumn, OutCell> => {
    const { seq, immediateAction, rootCause, correctiveAction, owner, dueDate } = point;
    return {
      ...line,
      ...{ number: seq, immediateAction, rootCause, correctiveAction, owner, dueDate },
      score: /^\d+$/.test(line.score) ? Number(line.score) : line.score,
      status: statusLabel(planValue(point, 'status') as PointStatus, t),
      mark: writeMark(point, line),
    };
  });
  const shown = PLAN_COLUMNS.filter((column) => !ONLY_IF_FILLED.includes(column) || rows.some((row) => row[column]));
  const columns = shown.map((column) => ({
    ...LAYOUT[column],
    header: t(HEADINGS[column]),
    choices: column === 'status' ? POINT_STATUSES.map((status) => statusLabel(status, t)) : undefined,
  }));
  const cells = rows.map((row) => shown.map((column) => row[column]));
  return writeSheets([{ name: t('actionPlan.name'), head: headOf(plan), columns, rows: cells }], plan.language);
}
