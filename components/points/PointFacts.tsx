import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/config/tokens';
import { carriedLabel, originLabel, statusLabel } from '@/domain/points/labels';
import { isOverdue, type ListedPoint, type PointStatus } from '@/domain/points/point';
import { useTexts } from '@/hooks/useTexts';
import type { Day } from '@/types/time';
import { formatDay } from '@/utils/dates';

export const STATUS_TONES: Record<PointStatus, Tone> = { Open: 'warning', InProgress: 'active', Done: 'good' };

interface PointFactsProps {
  point: ListedPoint;
  today: Day;
  /** Where owner and date have fields of their own. */
  hidesAssignment?: boolean;
}

/** A point's number, status, owner, due date and way through its series, as a row of badges. */
export function PointFacts({ point, today, hidesAssignment }: PointFactsProps): ReactNode {
  const { t, language } = useTexts();
  const { seq, status, effect, owner, dueDate } = point;
  const origin = originLabel(point, t, language);
  const carried = carriedLabel(point, t, language);
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Badge icon="flag" label={t('points.number', { seq })} />
      <Badge tone={STATUS_TONES[status]} label={statusLabel(status, t)} />
      {effect && <Badge tone={effect === 'effective' ? 'good' : 'bad'} label={t(`points.effect.${effect}`)} />}
      {isOverdue(point, today) && <Badge tone="bad" icon="alert-circle" label={t('points.overdue')} />}
      {!hidesAssignment && dueDate !== null && (
        <Badge icon="calendar" label={t('points.due', { day: formatDay(dueDate, language) })} />
      )}
      {!hidesAssignment && owner !== '' && <Badge icon="user" label={owner} />}
      {origin !== '' && <Badge icon="corner-down-right" label={origin} />}
      {carried !== '' && <Badge icon="arrow-right" label={carried} />}
    </View>
  );
}
