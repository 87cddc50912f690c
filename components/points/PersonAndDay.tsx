import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { DayField } from '@/components/ui/DayField';
import { BoundField } from '@/components/ui/FormDialog';
import type { ErrorCode } from '@/domain/errors';
import { useTexts } from '@/hooks/useTexts';

type PointField = 'owner' | 'dueDate' | 'verifiedBy' | 'verifiedOn';

interface PersonAndDayProps<Values extends FieldValues> {
  control: Control<Values>;
  person: FieldPath<Values> & PointField;
  day: FieldPath<Values> & PointField;
}

/** A name and an optional date, side by side where there is room. */
export function PersonAndDay<Values extends FieldValues>({
  control,
  person,
  day,
}: PersonAndDayProps<Values>): ReactNode {
  const { t } = useTexts();
  const { field, fieldState } = useController({ control, name: day });
  const label = (name: PointField): string => t(`points.field.${name}`);
  return (
    <View className="flex-row flex-wrap gap-3">
      <BoundField control={control} name={person} label={label(person)} className="grow basis-52" />
      <DayField
        optional
        label={label(day)}
        className="grow basis-56"
        error={fieldState.error && t(fieldState.error.message as ErrorCode)}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}
