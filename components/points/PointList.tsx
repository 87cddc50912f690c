import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { PageHead } from '@/components/frame/PageHead';
import { Button } from '@/components/ui/Button';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Option } from '@/components/ui/Option';
import { PagedList, usePaging } from '@/components/ui/PagedList';
import { Select } from '@/components/ui/Select';
import { Caption } from '@/components/ui/Type';
import { WHOLE_AUDIT } from '@/domain/audits/slots';
import { statusLabel } from '@/domain/points/labels';
import { POINT_STATUSES, type PointStatus } from '@/domain/points/point';
import { useLatest } from '@/hooks/useLatest';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { useToday } from '@/hooks/useToday';
import { useAuditId } from '@/hooks/useWorkbook';
import { matchingPoints } from '@/services/db/pointRows';

import { DraftPoints } from './DraftPoints';
import { PointCard } from './PointCard';
import { PointDialog, type PointTarget } from './PointDialog';

interface Filters {
  status: PointStatus | null;
  overdue: boolean;
}

const NO_FILTERS: Filters = { status: null, overdue: false };

function FilterBar({ filters, onChange }: { filters: Filters; onChange: (filters: Filters) => void }): ReactNode {
  const { t } = useTexts();
  const statuses = POINT_STATUSES.map((value) => ({ value, label: statusLabel(value, t) }));
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Select<PointStatus | null>
        icon="filter"
        label={t('points.field.status')}
        options={[{ value: null, label: t('common.all') }, ...statuses]}
        value={filters.status}
        onChange={(status) => onChange({ ...filters, status })}
      />
      <Option
        role="checkbox"
        label={t('points.overdue')}
        checked={filters.overdue}
        onPress={() => onChange({ ...filters, overdue: !filters.overdue })}
      />
      <Caption className="max-w-full grow basis-72">{t('points.swipeHint')}</Caption>
    </View>
  );
}

export function PointList(): ReactNode {
  const { t } = useTexts();
  const today = useToday();
  const paging = usePaging();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [target, setTarget] = useState<PointTarget | null>(null);
  const filter = { status: filters.status, overdueOn: filters.overdue ? today : null };
  const points = useLatest(useLive(matchingPoints, useAuditId(), filter, paging.limit));
  const isFiltered = filters.status !== null || filters.overdue;

  const head = (
    <>
      <PageHead title={t('common.places.openPoints')}>
        <Button
          variant="primary"
          icon="plus"
          label={t('points.add')}
          onPress={() => setTarget({ ...WHOLE_AUDIT, description: '' })}
        />
      </PageHead>
      <DraftPoints />
      {(isFiltered || Boolean(points?.length)) && <FilterBar filters={filters} onChange={setFilters} />}
    </>
  );

  const empty = isFiltered ? (
    <EmptyCard icon="filter" title={t('points.noMatch')}>
      <Button label={t('points.showAll')} onPress={() => setFilters(NO_FILTERS)} />
    </EmptyCard>
  ) : (
    <EmptyCard icon="flag" title={t('points.empty')} message={t('points.emptyHint')} />
  );

  return (
    <>
      <PagedList
        items={points}
        paging={paging}
        head={head}
        empty={empty}
        renderItem={(point) => <PointCard point={point} today={today} onEdit={setTarget} />}
      />
      {target && <PointDialog target={target} onClose={() => setTarget(null)} />}
    </>
  );
}
