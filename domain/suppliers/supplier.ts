import type { Audit } from '@/domain/audits/audit';
import type { Grade } from '@/domain/scoring/ratings';
import type { Language } from '@/types/language';
import { compareText } from '@/utils/text';

import { supplierKey } from './names';

export const VISIT_FIELDS = [
  ...['organisation', 'site', 'supplierNumber', 'kind', 'date', 'state', 'onlySlots'],
  ...['grade', 'band', 'percent', 'ruleSet', 'incomplete', 'evaluated', 'total'],
] as const satisfies (keyof Audit)[];

interface PointCounts {
  openPoints: number;
  overduePoints: number;
}

/** One of a supplier's audits. */
export interface Visit extends Pick<Audit, (typeof VISIT_FIELDS)[number]>, PointCounts {
  comparisonKey: string;
}

const TRENDS = ['worse', 'same', 'better', 'unlike'] as const;
export type Trend = (typeof TRENDS)[number];

export interface Supplier extends PointCounts {
  id: string;
  supplierNumber: string;
  audits: number;
  /** In whatever state. Its spelling names the supplier. */
  latest: Visit;
  /** The latest completed audit that has a grade. One of only selected questions counts only where there is no other. */
  graded: Visit | null;
  /** The latest such audit before that one with the same scope and rules. */
  before: Visit | null;
  /** From `before` to `graded`; `unlike` where all earlier results had another scope or other rules. */
  trend: Trend | null;
}

const RANKS: Record<Grade, number> = { C: 0, Red: 0, B: 1, Yellow: 1, A: 2, Green: 2 };

/** Higher is better. The grade counts before the percentage, since a downgrade can outweigh it. */
const standing = (visit: Visit | null): number => (visit?.grade ? RANKS[visit.grade] * 1000 + (visit.percent ?? 0) : 0);

function trendBetween(before: Visit, after: Visit): Trend {
  const gain = standing(after) - standing(before);
  return gain === 0 ? 'same' : gain > 0 ? 'better' : 'worse';
}

/** `visits` are all audits of one supplier, the latest first. */
export function summarise(visits: Visit[]): Supplier {
  const latest = visits[0] as Visit;
  const results = visits.filter(({ state, grade }) => state === 'Completed' && grade !== null);
  const whole = results.filter(({ onlySlots }) => !onlySlots);
  const [graded = null, ...earlier] = whole.length > 0 ? whole : results;
  const before = earlier.find(({ comparisonKey }) => comparisonKey === graded?.comparisonKey) ?? null;
  const sum = (field: keyof PointCounts): number => visits.reduce((count, visit) => count + visit[field], 0);
  return {
    id: supplierKey(latest),
    supplierNumber: visits.find(({ supplierNumber }) => supplierNumber !== '')?.supplierNumber ?? '',
    audits: visits.length,
    latest,
    graded,
    before,
    trend: before && graded ? trendBetween(before, graded) : earlier.length > 0 ? 'unlike' : null,
    openPoints: sum('openPoints'),
    overduePoints: sum('overduePoints'),
  };
}

export const SUPPLIER_ORDERS = ['lastAudit', 'name', 'grade', 'trend', 'openPoints', 'overduePoints'] as const;
export type SupplierOrder = (typeof SUPPLIER_ORDERS)[number];

export interface Sorting {
  order: SupplierOrder;
  reversed: boolean;
}

/** `suppliers` are in the order of their last audits. What needs attention comes first; no grade or trend always last. */
export function sortSuppliers(suppliers: Supplier[], { order, reversed }: Sorting, language: Language): Supplier[] {
  const byText = order === 'name' ? compareText(language) : () => 0;
  const orders: Record<SupplierOrder, (a: Supplier, b: Supplier) => number> = {
    lastAudit: () => 0,
    name: ({ latest: a }, { latest: b }) => byText(a.organisation, b.organisation) || byText(a.site, b.site),
    grade: (a, b) => standing(a.graded) - standing(b.graded),
    trend: (a, b) => TRENDS.indexOf(a.trend as Trend) - TRENDS.indexOf(b.trend as Trend),
    openPoints: (a, b) => b.openPoints - a.openPoints,
    overduePoints: (a, b) => b.overduePoints - a.overduePoints,
  };
  const hasValue = ({ graded, before }: Supplier): boolean =>
    (order !== 'grade' || graded !== null) && (order !== 'trend' || before !== null);
  const sorted = [...suppliers.filter(hasValue).entries()]
    .sort(([aAt, a], [bAt, b]) => (orders[order](a, b) || aAt - bAt) * (reversed ? -1 : 1))
    .map(([, supplier]) => supplier);
  return [...sorted, ...suppliers.filter((supplier) => !hasValue(supplier))];
}
