import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { BoundField, FormDialog } from '@/components/ui/FormDialog';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { useKeptForm } from '@/components/unsaved/useKeptForm';
import { SPLITS } from '@/domain/catalogues/catalogue';
import type { DraftElement } from '@/domain/catalogues/draft';
import { elementRules, type ElementEntry } from '@/domain/catalogues/draftRules';
import { useTexts } from '@/hooks/useTexts';
import type { Work } from '@/services/unsaved/unsavedWork';

interface ElementFormProps {
  work: Work;
  element: DraftElement;
  others: DraftElement[];
  onDone: (element: DraftElement) => void;
  onClose: () => void;
}

export function ElementForm({ work, element, others, onDone, onClose }: ElementFormProps): ReactNode {
  const { t } = useTexts();
  const form = useKeptForm<ElementEntry>(work, {
    resolver: yupResolver(elementRules(others.map(({ code }) => code))),
    defaultValues: { code: element.code, title: element.title, askedPer: element.askedPer },
  });
  const askedPer = useController({ control: form.control, name: 'askedPer' }).field;
  return (
    <FormDialog
      title={t(element.code ? 'catalogues.editor.editElement' : 'catalogues.editor.addElement')}
      action={t('common.done')}
      form={form}
      onSubmit={(entry) => onDone({ ...element, ...entry })}
      onClose={onClose}
    >
      <BoundField autoFocus control={form.control} name="code" label={t('catalogues.field.code')} />
      <BoundField control={form.control} name="title" label={t('catalogues.field.title')} />
      <RadioGroup
        label={t('scope.askedPer')}
        options={[null, ...SPLITS].map((value) => ({ value, label: t(`scope.split.${value ?? 'none'}`) }))}
        value={askedPer.value}
        onChange={askedPer.onChange}
      />
    </FormDialog>
  );
}
