import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { PointFacts } from '@/components/points/PointFacts';
import { Card } from '@/components/ui/Card';
import { DayField } from '@/components/ui/DayField';
import { Field } from '@/components/ui/Field';
import { Body } from '@/components/ui/Type';
import { isUnfinished, type ListedPoint } from '@/domain/points/point';
import { useTexts } from '@/hooks/useTexts';
import { useToday } from '@/hooks/useToday';
import { autosave } from '@/services/autosave';
import { agreePoint } from '@/services/points/agree';
import type { Day } from '@/types/time';
import { isPlausibleDay } from '@/utils/dates';

function Agreement({ point }: { point: ListedPoint }): ReactNode {
  const { t } = useTexts();
  const [save] = useState(() => agreePoint(point.id));
  const [owner, setOwner] = useState(point.owner);
  const [dueDate, setDueDate] = useState(point.dueDate);

  function changeOwner(typed: string): void {
    setOwner(typed);
    autosave(`owner:${point.id}`, typed, (latest) => save({ owner: latest }));
  }

  /** A date that is none yet shows its error, and leaves the stored one as it is. */
  function changeDate(day: Day | null): void {
    setDueDate(day);
    if (day === null || isPlausibleDay(day))
      autosave(`dueDate:${point.id}`, day, (latest) => save({ dueDate: latest }));
  }

  return (
    <View className="flex-row flex-wrap gap-3">
      <Field label={t('points.field.owner')} className="grow basis-44" value={owner} onChangeText={changeOwner} />
      <DayField
        optional
        label={t('points.field.dueDate')}
        className="grow basis-56"
        value={dueDate}
        onChange={changeDate}
      />
    </View>
  );
}

/** A point whose owner and date are stored as they are entered. */
export function AgreedPoint({ point, hidesText }: { point: ListedPoint; hidesText?: boolean }): ReactNode {
  const { t } = useTexts();
  const unfinished = isUnfinished(point);
  return (
    <Card role="group" aria-label={t('points.numbered', { seq: point.seq })}>
      <PointFacts point={unfinished ? { ...point, owner: '', dueDate: null } : point} today={useToday()} />
      {!hidesText && <Body>{point.description}</Body>}
      {unfinished && <Agreement point={point} />}
    </Card>
  );
}
