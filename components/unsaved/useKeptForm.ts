import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormProps, type UseFormReturn } from 'react-hook-form';

import type { Work } from '@/services/unsaved/unsavedWork';
import { isSameData } from '@/utils/sameData';

import { useKeptWork, type Kept } from './useKeptWork';

/** `hasChanges` stands in for `isDirty`, which knows nothing of the entries that came back. */
export type KeptForm<Values extends FieldValues> = UseFormReturn<Values> & Kept & { hasChanges: boolean };

/** Like `useForm`. Only changed fields are kept, so the others show what is stored by the time the user returns. */
export function useKeptForm<Values extends FieldValues>(work: Work, options: UseFormProps<Values>): KeptForm<Values> {
  const { found, keep, ...kept } = useKeptWork<FieldValues>(work);
  const [initial] = useState(options.defaultValues as FieldValues);
  const [hasChanges, setHasChanges] = useState(found !== undefined);
  const form = useForm<Values>({ ...options, defaultValues: { ...initial, ...found } as DefaultValues<Values> });
  const { subscribe } = form;

  const keepChanges = useEffectEvent((values: Values) => {
    const changed = Object.entries(values).filter(([name, value]) => !isSameData(value, initial[name]));
    setHasChanges(changed.length > 0);
    // The form changes its arrays in place.
    keep(changed.length > 0 ? (JSON.parse(JSON.stringify(Object.fromEntries(changed))) as FieldValues) : undefined);
  });

  useLayoutEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => keepChanges(values) }),
    [subscribe],
  );

  return { ...form, ...kept, hasChanges };
}
