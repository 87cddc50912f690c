import { useState, type ReactNode } from 'react';

import { PageHead } from '@/components/frame/PageHead';
import { Screen } from '@/components/frame/Screen';
import { FilteredPoints, usePointFilters } from '@/components/points/FilteredPoints';
import { PointCard } from '@/components/points/PointCard';
import { DialogInItsAudit, ReopenedPoint } from '@/components/points/ReopenedPoint';
import { Button } from '@/components/ui/Button';
import { slotKey } from '@/domain/audits/slots';
import type { ListedPoint } from '@/domain/points/point';
import { supplierLabel } from '@/domain/suppliers/names';
import { useLatest } from '@/hooks/useLatest';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { pointsOfAllAudits } from '@/services/db/pointRows';
import type { ScreenProps } from '@/types/routes';

export default function AllPointsScreen({ route, navigation }: ScreenProps<'AllPoints'>): ReactNode {
  const { t } = useTexts();
  const filters = usePointFilters(route.params?.only === 'overdue');
  const points = useLatest(useLive(pointsOfAllAudits, filters.query, filters.paging.limit));
  const [target, setTarget] = useState<ListedPoint | null>(null);

  function openInAudit(point: ListedPoint): void {
    const { auditId, questionId } = point;
    if (questionId === null) navigation.navigate('OpenPoints', { auditId });
    else navigation.navigate('Question', { auditId, slot: slotKey(point) });
  }

  return (
    <Screen body="fill">
      <FilteredPoints
        points={points}
        filters={filters}
        head={<PageHead title={t('suppliers.allPoints')} />}
        emptyHint={t('suppliers.noPointsHint')}
        renderItem={(point) => (
          <PointCard
            point={point}
            today={filters.today}
            heading={`${supplierLabel(point.audit)} · ${point.audit.title}`}
            link={
              <Button trailingIcon="chevron-right" label={t('suppliers.toAudit')} onPress={() => openInAudit(point)} />
            }
            onEdit={setTarget}
          />
        )}
      />
      {target && <DialogInItsAudit target={target} onClose={() => setTarget(null)} />}
      <ReopenedPoint />
    </Screen>
  );
}
