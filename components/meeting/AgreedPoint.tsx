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
import { isBlank } from '@/utils/text';

function Agreement({ point }: { point: ListedPoint }): ReactNode {
  const { t } = useTexts();
  const [save] = useState(() => agreePoint(point.id));
  const [atFirst] = useState(point.description);
  const [description, setDescription] = useState(point.description);
  const [owner, setOwner] = useState(point.owner);
  const [dueDate, setDueDate] = useState(point.dueDate);

  function changeDescription(typed: string): void {
    setDescription(typed);
    // Deleting letter by letter must not leave the point with its first letter.
    autosave(`description:${point.id}`, isBlank(typed) ? atFirst : typed, (latest) => save({ description: latest }));
  }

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
      <Field
        multiline
        label={t('points.field.description')}
        className="w-full"
        value={description}
        onChangeText={changeDescription}
        error={isBlank(description) ? t('points.errors.descriptionRequired') : undefined}
      />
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

/** A point whose text, owner and date are stored as they are entered. */
export function AgreedPoint({ point }: { point: ListedPoint }): ReactNode {
  const { t } = useTexts();
  const unfinished = isUnfinished(point);
  return (
    <Card role="group" aria-label={t('points.numbered', { seq: point.seq })}>
      <PointFacts point={point} hidesAssignment={unfinished} today={useToday()} />
      {unfinished ? <Agreement point={point} /> : <Body>{point.description}</Body>}
    </Card>
  );
}
