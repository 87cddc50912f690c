import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { BoundField, FormDialog } from '@/components/ui/FormDialog';
import { confirmAction } from '@/components/ui/questions';
import { Body, Subtitle } from '@/components/ui/Type';
import { elementLabel, type DraftElement } from '@/domain/catalogues/draft';
import { withItem, without } from '@/domain/catalogues/draftEdits';
import { elementRules, type ElementEntry } from '@/domain/catalogues/draftRules';
import { useTexts } from '@/hooks/useTexts';
import { newId } from '@/services/device/ids';

import { SortableRows } from './SortableRows';

interface ElementFormProps {
  element: DraftElement;
  others: DraftElement[];
  onDone: (element: DraftElement) => void;
  onClose: () => void;
}

function ElementForm({ element, others, onDone, onClose }: ElementFormProps): ReactNode {
  const { t } = useTexts();
  const form = useForm<ElementEntry>({
    resolver: yupResolver(elementRules(others.map(({ code }) => code))),
    defaultValues: { code: element.code, title: element.title },
  });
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
    </FormDialog>
  );
}

interface ElementListProps {
  elements: DraftElement[];
  selectedId: string | undefined;
  onSelect: (id: string) => void;
  onChange: (elements: DraftElement[]) => void;
}

export function ElementList({ elements, selectedId, onSelect, onChange }: ElementListProps): ReactNode {
  const { t } = useTexts();
  const [edited, setEdited] = useState<DraftElement | null>(null);

  function keep(element: DraftElement): void {
    setEdited(null);
    onChange(withItem(elements, element));
    onSelect(element.id);
  }

  async function remove(element: DraftElement): Promise<void> {
    const count = element.questions.length;
    const question = {
      title: t('catalogues.deleteTitle', { name: elementLabel(element) }),
      message: t('catalogues.editor.deleteElement', { count }),
    };
    if (count > 0 && !(await confirmAction({ ...question, action: t('common.delete'), destructive: true }))) return;
    onChange(without(elements, element));
  }

  return (
    <Card>
      <Subtitle>{t('catalogues.editor.elements')}</Subtitle>
      {elements.length === 0 && <Body>{t('catalogues.editor.noElements')}</Body>}
      <SortableRows
        items={elements}
        lookOf={(element) => ({
          title: elementLabel(element),
          caption: t('catalogues.questionCount', { count: element.questions.length }),
          active: element.id === selectedId,
        })}
        actionsOf={(element) => [
          { label: t('common.edit'), icon: 'edit-2', run: () => setEdited(element) },
          { label: t('common.delete'), icon: 'trash-2', destructive: true, run: () => remove(element) },
        ]}
        onPress={({ id }) => onSelect(id)}
        onReorder={onChange}
      />
      <Button
        icon="plus"
        label={t('catalogues.editor.addElement')}
        onPress={() => setEdited({ id: newId(), code: '', title: '', questions: [] })}
      />
      {edited && (
        <ElementForm
          element={edited}
          others={without(elements, edited)}
          onDone={keep}
          onClose={() => setEdited(null)}
        />
      )}
    </Card>
  );
}
