import { useState, type ReactNode } from 'react';
import { useController, useFormState, type UseFormReturn } from 'react-hook-form';

import { Disclosure } from '@/components/ui/Disclosure';
import { BoundField } from '@/components/ui/FormDialog';
import { RadioGroup } from '@/components/ui/RadioGroup';
import type { PointEntry } from '@/domain/points/entry';
import { ACTION_FIELDS, EFFECTS, type Effect } from '@/domain/points/point';
import { statusAfter } from '@/domain/points/revise';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { readPreferences } from '@/services/settings';
import { today } from '@/utils/dates';

import { PersonAndDay } from './PersonAndDay';

/** `photoIds` is null while the point's photos are left as they are. */
export type PointValues = PointEntry & { photoIds: string[] | null };

interface FieldsProps {
  form: UseFormReturn<PointValues>;
}

export function ActionFields({ form }: FieldsProps): ReactNode {
  const { t } = useTexts();
  const [open, setOpen] = useState(() => form.getValues(ACTION_FIELDS).some(Boolean));
  return (
    <Disclosure icon="tool" label={t('points.actions')} open={open} onToggle={setOpen}>
      {ACTION_FIELDS.map((name) => (
        <BoundField key={name} multiline control={form.control} name={name} label={t(`points.field.${name}`)} />
      ))}
    </Disclosure>
  );
}

export function VerificationFields({ form: { control, getValues, setValue } }: FieldsProps): ReactNode {
  const { t } = useTexts();
  const [open, setOpen] = useState(() =>
    getValues(['effect', 'verifiedBy', 'verifiedOn', 'verifiedHow']).some(Boolean),
  );
  const { field } = useController({ control, name: 'effect' });
  const auditorName = useLive(readPreferences)?.auditorName ?? '';
  const { errors } = useFormState({ control, name: 'verifiedOn' });

  /** A new result is most likely the auditor's own, and today's. */
  function judge(effect: Effect | null): void {
    if (effect === field.value) return;
    if (effect && !getValues('verifiedBy')) setValue('verifiedBy', auditorName);
    if (effect && (field.value || !getValues('verifiedOn'))) setValue('verifiedOn', today());
    setValue('status', statusAfter(effect, getValues('status')));
    field.onChange(effect);
  }

  return (
    <Disclosure
      icon="check-circle"
      label={t('points.field.effect')}
      open={open || Boolean(errors.verifiedOn)}
      onToggle={setOpen}
    >
      <RadioGroup<Effect | null>
        label={t('points.didItWork')}
        options={[null, ...EFFECTS].map((value) => ({ value, label: t(`points.effect.${value ?? 'unverified'}`) }))}
        value={field.value}
        onChange={judge}
      />
      <PersonAndDay control={control} person="verifiedBy" day="verifiedOn" />
      <BoundField multiline control={control} name="verifiedHow" label={t('points.field.verifiedHow')} />
    </Disclosure>
  );
}
