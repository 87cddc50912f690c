import { translator } from '@/config/texts';
import { auditLabel } from '@/domain/points/labels';
import { LANGUAGES } from '@/types/language';
import { groupBy } from '@/utils/collections';

import type { PlanPoint } from './planPoint';
import type { ReturnedRow } from './readPlan';
import { isSameText, plainText, printOf } from './rowMark';

/** Why the auditor is asked which point a row is about. */
export type Doubt = 'added' | 'gone' | 'mismatch' | 'twice' | 'numberOnly';

/** With a doubt, the point is only a suggestion. */
export interface Match {
  point: PlanPoint | null;
  doubt: Doubt | null;
}

/** What a row is about, and so the description of a point that is raised from it. */
export const subjectOf = ({ deviation, said }: ReturnedRow): string =>
  deviation || ((said.correctiveAction ?? said.immediateAction ?? said.rootCause)?.text ?? '');

const only = (points: PlanPoint[]): PlanPoint | null => (points.length === 1 ? (points[0] as PlanPoint) : null);

const isFrom = ({ origin }: PlanPoint, text: string): boolean =>
  LANGUAGES.some((language) => isSameText(auditLabel(origin, translator(language), language), text));

const wasWorded = ({ description, events }: PlanPoint, text: string): boolean =>
  isSameText(description, text) ||
  events.some(({ changes }) =>
    changes.some(({ field, from }) => field === 'description' && isSameText(from ?? '', text)),
  );

/** Finds the point of a row. A number alone is enough only where the file is known to be this audit's. */
export function rowMatcher(points: PlanPoint[], isOfAudit: boolean): (row: ReturnedRow) => Match {
  const byId = new Map(points.map((point) => [point.id, point]));
  const byNumber = groupBy(points, ({ seq }): number | null => seq);
  let byWording: Map<string, PlanPoint[]> | undefined;

  return (row) => {
    const { mark, number, origin, deviation } = row;
    const marked = mark && byId.get(mark.pointId);
    if (marked && marked.seq === number && wasWorded(marked, deviation)) return { point: marked, doubt: null };

    // What the supplier saw comes before the hidden cell, which stays behind when only the visible columns are sorted.
    const numbered = (byNumber.get(number) ?? []).filter((point) => !origin || isFrom(point, origin));
    const seen = only(numbered.filter((point) => wasWorded(point, deviation)));
    if (seen) return { point: seen, doubt: null };

    byWording ??= groupBy(points, ({ description }) => plainText(description));
    const alike = byWording.get(plainText(subjectOf(row))) ?? [];
    const worded = only(alike);
    if (marked) {
      const isAsSent = deviation ? printOf(deviation) === mark.prints.deviation : number === null;
      if (isAsSent || (marked.seq === number && alike.length === 0)) return { point: marked, doubt: null };
      return { point: worded ?? only(numbered) ?? marked, doubt: 'mismatch' };
    }
    if (mark) return { point: worded, doubt: 'gone' };
    if (numbered.length === 0) return { point: worded, doubt: worded ? 'mismatch' : 'added' };
    if (!deviation && numbered.length === 1) return { point: only(numbered), doubt: isOfAudit ? null : 'numberOnly' };
    return { point: worded ?? only(numbered), doubt: 'mismatch' };
  };
}
