import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Caption, Subtitle } from '@/components/ui/Type';
import { limits } from '@/config/limits';
import type { PhotoGroup } from '@/domain/photos/album';
import { useLayout } from '@/hooks/useLayout';
import { useOpenQuestion } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId, useIsCompleted, useWorkbook } from '@/hooks/useWorkbook';
import { joinFilled } from '@/utils/text';

import { usePlacementLabel } from '../usePhotoIntake';
import type { Selection } from './selection';

interface GroupHeadingProps {
  group: PhotoGroup;
  selection: Selection;
  onOrder: (group: PhotoGroup) => void;
}

export function GroupHeading({ group, selection, onOrder }: GroupHeadingProps): ReactNode {
  const { t } = useTexts();
  const { key, placement, photos } = group;
  const auditId = useAuditId();
  const openQuestion = useOpenQuestion();
  const title = usePlacementLabel(placement);
  const isAsked = useWorkbook(({ slotByKey }) => slotByKey.has(key));
  const canOrder = !useIsCompleted() && photos.length > 1;
  const look = { variant: 'quiet', iconOnly: useLayout() === 'phone' } as const;
  const most = limits.reportPhotosPerSlot;
  const facts = [
    t('photos.count', { count: photos.length }),
    placement.questionId === null && t('photos.grid.tickedHint'),
    isAsked && photos.length > most && t('photos.grid.firstHint', { most }),
  ];
  return (
    <View className="flex-row items-center gap-1 pb-1 pl-1 pt-3">
      <View className="flex-1">
        <Subtitle numberOfLines={3}>{title}</Subtitle>
        <Caption>{joinFilled(facts, ' · ')}</Caption>
      </View>
      {selection.ids ? (
        <Button
          {...look}
          icon="check-circle"
          label={t('photos.grid.selectGroup')}
          onPress={() => selection.toggle(photos.map(({ id }) => id))}
        />
      ) : (
        <>
          {canOrder && <Button {...look} icon="move" label={t('photos.order.action')} onPress={() => onOrder(group)} />}
          {isAsked && (
            <Button
              {...look}
              icon="arrow-up-right"
              label={t('photos.grid.openQuestion')}
              onPress={() => openQuestion(auditId, key)}
            />
          )}
        </>
      )}
    </View>
  );
}
