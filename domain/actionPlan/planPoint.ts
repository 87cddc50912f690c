import type { FieldChange, Party, PointEvent } from '@/domain/points/history';
import type { ListedPoint } from '@/domain/points/point';

import type { SupplierField } from './columns';

export interface PlanPoint extends ListedPoint {
  events: PointEvent[];
}

/** As much of a point as a row of the plan is compared with. */
export type Compared = Pick<PlanPoint, SupplierField | 'claim' | 'effect' | 'events'>;

/** What the supplier's cell holds. Their "done" stays in it while it waits for the auditor. */
export const planValue = (point: Compared, field: SupplierField): string =>
  field === 'status' && point.claim === 'pending' ? 'Done' : (point[field] ?? '');

export type CellChange = Pick<FieldChange, 'from' | 'to'> & { party: Party };

/** The part of a point's history that concerns this cell. */
export const changesTo = ({ events }: Compared, cell: SupplierField): CellChange[] =>
  events.flatMap(({ party, changes }) =>
    changes.flatMap(({ field, from, to }) => {
      if (field === 'claim' && cell === 'status') return { party, from: null, to: to === 'pending' ? 'Done' : null };
      return field === cell ? { party, from, to } : [];
    }),
  );
