import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Option } from '@/components/ui/Option';
import { PagedList, usePaging, type Paging } from '@/components/ui/PagedList';
import { Select } from '@/components/ui/Select';
import { Caption } from '@/components/ui/Type';
import { statusLabel } from '@/domain/points/labels';
import { POINT_STATUSES, type ListedPoint, type PointStatus } from '@/domain/points/point';
import { useTexts } from '@/hooks/useTexts';
import { useToday } from '@/hooks/useToday';
import type { PointFilter } from '@/services/db/pointRows';
import type { Day } from '@/types/time';

interface PointFilters {
  query: PointFilter;
  paging: Paging;
  today: Day;
  setStatus: (status: PointStatus | null) => void;
  setOverdue: (overdue: boolean) => void;
}

export function usePointFilters(overdueAtFirst = false): PointFilters {
  const today = useToday();
  const paging = usePaging();
  const [status, setStatus] = useState<PointStatus | null>(null);
  const [overdue, setOverdue] = useState(overdueAtFirst);
  return { query: { status, overdueOn: overdue ? today : null }, paging, today, setStatus, setOverdue };
}

function FilterBar({ query, setStatus, setOverdue }: PointFilters): ReactNode {
  const { t } = useTexts();
  const statuses = POINT_STATUSES.map((value) => ({ value, label: statusLabel(value, t) }));
  const overdue = query.overdueOn !== null;
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Select<PointStatus | null>
        icon="filter"
        label={t('points.field.status')}
        options={[{ value: null, label: t('common.all') }, ...statuses]}
        value={query.status}
        onChange={setStatus}
      />
      <Option role="checkbox" label={t('points.overdue')} checked={overdue} onPress={() => setOverdue(!overdue)} />
      <Caption className="max-w-full grow basis-72">{t('points.swipeHint')}</Caption>
    </View>
  );
}

interface FilteredPointsProps<Point> {
  /** Undefined until they are read. */
  points: Point[] | undefined;
  filters: PointFilters;
  head: ReactNode;
  emptyHint: string;
  renderItem: (point: Point) => ReactNode;
}

/** A list of points under its filters: those of one audit, or of all. */
export function FilteredPoints<Point extends ListedPoint>(props: FilteredPointsProps<Point>): ReactNode {
  const { points, filters, head, emptyHint, renderItem } = props;
  const { t } = useTexts();
  const isFiltered = filters.query.status !== null || filters.query.overdueOn !== null;

  function showAll(): void {
    filters.setStatus(null);
    filters.setOverdue(false);
  }

  const empty = isFiltered ? (
    <EmptyCard icon="filter" title={t('points.noMatch')}>
      <Button label={t('points.showAll')} onPress={showAll} />
    </EmptyCard>
  ) : (
    <EmptyCard icon="flag" title={t('points.empty')} message={emptyHint} />
  );

  return (
    <PagedList
      items={points}
      paging={filters.paging}
      head={
        <>
          {head}
          {(isFiltered || Boolean(points?.length)) && <FilterBar {...filters} />}
        </>
      }
      empty={empty}
      renderItem={renderItem}
    />
  );
}
