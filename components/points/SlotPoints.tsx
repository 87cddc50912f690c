import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { CameraButton } from '@/components/photos/CaptureButtons';
import { Button } from '@/components/ui/Button';
import { Body } from '@/components/ui/Type';
import type { SlotFinder } from '@/domain/audits/run';
import { slotRef } from '@/domain/audits/slots';
import { answerOf } from '@/domain/audits/workbook';
import { isCurrent } from '@/domain/points/drafts';
import type { ListedPoint } from '@/domain/points/point';
import { isLow } from '@/domain/scoring/ratings';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { useToday } from '@/hooks/useToday';
import { useAuditId, useIsCompleted, useWorkbook, useWorkbookSource } from '@/hooks/useWorkbook';
import { pointsBySlot } from '@/services/db/pointRows';

import { ClaimNotice } from './ClaimNotice';
import { OwnPhotos } from './OwnPhotos';
import { PointDetails } from './PointDetails';
import { PointDialog, type PointTarget } from './PointDialog';
import { PointFacts } from './PointFacts';

function PointSummary({ point, onEdit }: { point: ListedPoint; onEdit: () => void }): ReactNode {
  const { t } = useTexts();
  const { id, seq, description, questionId, scope } = point;
  const duringAudit = !useIsCompleted();
  const photoTarget = { questionId, scope, pointId: id };
  return (
    <View
      role="group"
      aria-label={t('points.numbered', { seq })}
      className="gap-2 rounded-control border border-line p-3"
    >
      <View className="flex-row items-center gap-1">
        <View className="flex-1 gap-2">
          <Body numberOfLines={3}>{description}</Body>
          <PointFacts point={point} today={useToday()} />
        </View>
        {duringAudit && (
          <CameraButton iconOnly variant="quiet" placement={photoTarget} label={t('points.photos.take', { seq })} />
        )}
        <Button iconOnly variant="quiet" icon="edit-2" label={t('points.edit', { seq })} onPress={onEdit} />
      </View>
      <OwnPhotos point={point} />
      <ClaimNotice point={point} />
      <PointDetails point={point} duringAudit={duringAudit} />
    </View>
  );
}

/** A slot's open points, and the button that adds one. A low rating without a point makes it a suggestion. */
export function SlotPoints({ find }: { find: SlotFinder }): ReactNode {
  const { t } = useTexts();
  const source = useWorkbookSource();
  const bySlot = useLive(pointsBySlot, useAuditId());
  const points = useWorkbook((workbook) => bySlot?.get(find(workbook).key));
  const suggested =
    useWorkbook((workbook) => isLow(answerOf(workbook, find(workbook).key).rating)) &&
    bySlot &&
    !points?.some(isCurrent);
  const [target, setTarget] = useState<PointTarget | null>(null);

  function add(): void {
    const slot = find(source.get());
    setTarget({ ...slotRef(slot), description: answerOf(source.get(), slot.key).finding });
  }

  return (
    <>
      {points?.map((point) => (
        <PointSummary key={point.id} point={point} onEdit={() => setTarget(point)} />
      ))}
      <Button
        icon="flag"
        variant={suggested ? 'warning' : 'secondary'}
        label={t(suggested ? 'points.addSuggested' : 'points.add')}
        onPress={add}
      />
      {target && <PointDialog target={target} onClose={() => setTarget(null)} />}
    </>
  );
}
