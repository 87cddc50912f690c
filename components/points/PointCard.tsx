import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ask, confirmAction } from '@/components/ui/questions';
import { notify } from '@/components/ui/toasts';
import { Body, Caption, Strong } from '@/components/ui/Type';
import { colors } from '@/config/tokens';
import { auditLabel, formerLabel, statusLabel } from '@/domain/points/labels';
import { POINT_STATUSES, type ListedPoint, type PointStatus } from '@/domain/points/point';
import { useCommand } from '@/hooks/useCommand';
import { useTexts } from '@/hooks/useTexts';
import { auditsLosing, deletePoint } from '@/services/points/deletePoint';
import { setPointStatus } from '@/services/points/points';
import type { Day } from '@/types/time';
import { joinFilled } from '@/utils/text';

import { ClaimNotice } from './ClaimNotice';
import { OwnPhotos } from './OwnPhotos';
import { PointDetails } from './PointDetails';
import { PointFacts } from './PointFacts';
import { StatusSwipe } from './StatusSwipe';

interface PointCardProps {
  point: ListedPoint;
  today: Day;
  /** Says whose point it is, in a list over several audits. */
  heading?: string;
  /** The button that leads to its place. */
  link: ReactNode;
  duringAudit?: boolean;
  onEdit: (point: ListedPoint) => void;
}

export function PointCard({ point, today, heading, link, duringAudit, onEdit }: PointCardProps): ReactNode {
  const { t, language } = useTexts();
  const { id, seq, status } = point;

  const [changeStatus] = useCommand(async (chosen: PointStatus) => {
    notify(t('points.changed', { seq, status: statusLabel(chosen, t) }), await setPointStatus(id, chosen));
  });

  async function chooseStatus(): Promise<void> {
    const choices = POINT_STATUSES.map((value) => ({ value, label: statusLabel(value, t), checked: value === status }));
    const chosen = await ask({ title: t('points.statusOf', { seq }), choices, layout: 'list' });
    if (chosen && chosen !== status) changeStatus(chosen);
  }

  async function remove(): Promise<void> {
    const losing = await auditsLosing(id);
    const question = {
      title: t('points.deleteShared', { seq, count: losing.length }),
      message: losing.map((audit) => auditLabel(audit, t, language)).join('\n'),
      action: t('common.delete'),
      destructive: true,
    };
    if (losing.length > 1 && !(await confirmAction(question))) return;
    notify(t('points.deleted', { seq }), await deletePoint(id));
  }

  return (
    <StatusSwipe status={status} onChange={changeStatus}>
      <Card role="group" aria-label={joinFilled([t('points.numbered', { seq }), heading], ', ')}>
        {heading ? <Strong numberOfLines={2}>{heading}</Strong> : null}
        <PointFacts point={point} today={today} />
        <Body color={colors.title}>{point.description}</Body>
        {point.former.length > 0 && <Caption>{formerLabel(point, t, language)}</Caption>}
        <OwnPhotos point={point} />
        <ClaimNotice point={point} />
        <PointDetails point={point} duringAudit={duringAudit} />
        <View className="flex-row flex-wrap gap-2">
          {link}
          <View className="grow flex-row justify-end gap-2">
            <Button
              trailingIcon="chevron-down"
              label={t('points.field.status')}
              aria-label={t('points.statusOf', { seq })}
              onPress={() => void chooseStatus()}
            />
            <Button iconOnly icon="edit-2" label={t('points.edit', { seq })} onPress={() => onEdit(point)} />
            <Button iconOnly once icon="trash-2" label={t('points.delete', { seq })} onPress={remove} />
          </View>
        </View>
      </Card>
    </StatusSwipe>
  );
}
