import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/config/tokens';
import { originLabel, standingLabel } from '@/domain/points/labels';
import { isOverdue, type ListedPoint, type PointStatus } from '@/domain/points/point';
import { useTexts } from '@/hooks/useTexts';
import type { Day } from '@/types/time';
import { formatDay } from '@/utils/dates';

export const STATUS_TONES: Record<PointStatus, Tone> = { Open: 'warning', InProgress: 'active', Done: 'good' };

/** A point's number, status, owner, due date and origin, as a row of badges. */
export function PointFacts({ point, today }: { point: ListedPoint; today: Day }): ReactNode {
  const { t, language } = useTexts();
  const { seq, status, owner, dueDate, origin, carriedTo } = point;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Badge icon="flag" label={t('points.number', { seq })} />
      <Badge tone={carriedTo ? 'neutral' : STATUS_TONES[status]} label={standingLabel(point, t, language)} />
      {isOverdue(point, today) && <Badge tone="bad" icon="alert-circle" label={t('points.overdue')} />}
      {dueDate !== null && <Badge icon="calendar" label={t('points.due', { day: formatDay(dueDate, language) })} />}
      {owner !== '' && <Badge icon="user" label={owner} />}
      {origin && <Badge icon="corner-down-right" label={originLabel(point, t, language)} />}
    </View>
  );
}
