import { useContext, type ReactNode } from 'react';
import { useController, useFormContext, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { DayField } from '@/components/ui/DayField';
import { Field } from '@/components/ui/Field';
import type { TextKey } from '@/config/texts';
import type { AuditHead } from '@/domain/audits/audit';
import { PROPOSED_FIELDS } from '@/domain/audits/proposals';
import { useTexts } from '@/hooks/useTexts';

import { LastField, Proposals } from './Proposals';

export type HeadControl = Control<AuditHead>;

type LabelledField = {
  [Name in keyof AuditHead]: `audits.field.${Name}` extends TextKey ? Name : never;
}[keyof AuditHead];
type TextName = { [Name in LabelledField]: string extends AuditHead[Name] ? Name : never }[LabelledField];

const HALF = 'shrink grow basis-72';

/** A field of the head form, with its error in words. */
export function useHeadField<Name extends keyof AuditHead>(control: HeadControl, name: Name) {
  const { t } = useTexts();
  const { field, fieldState } = useController({ control, name });
  const code = fieldState.error?.message as TextKey | undefined;
  return { value: field.value as AuditHead[Name], onChange: field.onChange, attach: field.ref, error: code && t(code) };
}

/** Sets several fields of the head at once. */
export function useHeadChange(): (change: Partial<AuditHead>) => void {
  const { setValue, formState } = useFormContext<AuditHead>();
  const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };
  return (change) => {
    for (const name of Object.keys(change) as (keyof AuditHead)[]) setValue(name, change[name] ?? null, options);
  };
}

export function HeadText({
  control,
  name,
  multiline,
}: {
  control: HeadControl;
  name: TextName;
  multiline?: boolean;
}): ReactNode {
  const { t } = useTexts();
  const { value, onChange, attach, error } = useHeadField(control, name);
  const change = useHeadChange();
  const [lastField, setLastField] = useContext(LastField);
  const proposing = PROPOSED_FIELDS.find((field) => field === name && field === lastField);
  return (
    <View className={`${HALF} gap-2`}>
      <Field
        ref={attach}
        label={t(`audits.field.${name}`)}
        placeholder={name === 'title' || name === 'organisation' ? t('common.required') : undefined}
        value={value ?? ''}
        onChangeText={onChange}
        error={error}
        multiline={multiline}
        onFocus={() => setLastField(name)}
      />
      {proposing && <Proposals field={proposing} onChoose={change} />}
    </View>
  );
}

type DayName = 'date' | 'lastDay' | 'actionPlanDue' | 'productionStart';

export function HeadDay({ control, name }: { control: HeadControl; name: DayName }): ReactNode {
  const { t } = useTexts();
  const { value, onChange, error } = useHeadField(control, name);
  return (
    <DayField
      label={t(`audits.field.${name}`)}
      value={value}
      onChange={onChange}
      error={error}
      optional={name !== 'date'}
      className={HALF}
    />
  );
}

/** Two fields abreast where there is room. */
export function FieldGrid({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}
