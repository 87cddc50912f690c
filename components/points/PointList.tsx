import { useState, type ReactNode } from 'react';

import { ActionPlanCard } from '@/components/actionPlan/ActionPlanCard';
import { PageHead } from '@/components/frame/PageHead';
import { Button } from '@/components/ui/Button';
import { slotKey, WHOLE_AUDIT } from '@/domain/audits/slots';
import type { ListedPoint } from '@/domain/points/point';
import { useLatest } from '@/hooks/useLatest';
import { useLive } from '@/hooks/useLive';
import { useOpenQuestion } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId, useIsCompleted } from '@/hooks/useWorkbook';
import { matchingPoints } from '@/services/db/pointRows';

import { DraftPoints } from './DraftPoints';
import { FilteredPoints, usePointFilters } from './FilteredPoints';
import { PointCard } from './PointCard';
import { PointDialog, type PointTarget } from './PointDialog';
import { usePlaceLabel } from './usePlaceLabel';

function QuestionButton({ point }: { point: ListedPoint }): ReactNode {
  const place = usePlaceLabel(point);
  const openQuestion = useOpenQuestion();
  if (place === '') return null;
  return (
    <Button trailingIcon="chevron-right" label={place} onPress={() => openQuestion(point.auditId, slotKey(point))} />
  );
}

export function PointList(): ReactNode {
  const { t } = useTexts();
  const filters = usePointFilters();
  const completed = useIsCompleted();
  const [target, setTarget] = useState<PointTarget | null>(null);
  const points = useLatest(useLive(matchingPoints, useAuditId(), filters.query, filters.paging.limit));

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
      <ActionPlanCard />
    </>
  );

  return (
    <>
      <FilteredPoints
        points={points}
        filters={filters}
        head={head}
        emptyHint={t('points.emptyHint')}
        renderItem={(point) => (
          <PointCard
            point={point}
            today={filters.today}
            link={<QuestionButton point={point} />}
            duringAudit={!completed}
            onEdit={setTarget}
          />
        )}
      />
      {target && <PointDialog target={target} onClose={() => setTarget(null)} />}
    </>
  );
}
