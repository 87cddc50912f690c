import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import type { KeptForm } from '@/components/unsaved/useKeptForm';
import type { ErrorCode } from '@/domain/errors';
import { useTexts } from '@/hooks/useTexts';

import { Button } from './Button';
import { Field, type FieldProps } from './Field';
import { GuardedDialog } from './GuardedDialog';

interface FormDialogProps<Values extends FieldValues> {
  title: string;
  /** The main button's label; "Save" by default. */
  action?: string;
  form: KeptForm<Values>;
  /** Gets valid values only. It closes the dialog, or answers `false` if nothing was saved. */
  onSubmit: (values: Values) => unknown;
  onClose: () => void;
  children: ReactNode;
}

/** What the dialog's main button does. */
export const submitting = <Values extends FieldValues>(
  form: KeptForm<Values>,
  onSubmit: (values: Values) => unknown,
): Promise<unknown> => form.handleSubmit((values) => form.endAfter(() => onSubmit(values)))();

/** A form in a dialog, which asks before entries are discarded. */
export function FormDialog<Values extends FieldValues>(props: FormDialogProps<Values>): ReactNode {
  const { title, action, form, onSubmit, onClose, children } = props;
  const { t } = useTexts();
  return (
    <GuardedDialog
      title={title}
      hasChanges={form.hasChanges}
      kept={form}
      onClose={onClose}
      footer={
        <Button variant="primary" label={action ?? t('common.save')} onPress={() => submitting(form, onSubmit)} />
      }
    >
      {children}
    </GuardedDialog>
  );
}

interface BoundFieldProps<Values extends FieldValues> extends Omit<FieldProps, 'value' | 'onChangeText'> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** A text field of a form whose rules give error codes. */
export function BoundField<Values extends FieldValues>({ control, name, ...rest }: BoundFieldProps<Values>): ReactNode {
  const { t } = useTexts();
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, ref: register } = field;
  const error = fieldState.error && t(fieldState.error.message as ErrorCode);
  return <Field ref={register} value={value} onChangeText={onChange} error={error} {...rest} />;
}
