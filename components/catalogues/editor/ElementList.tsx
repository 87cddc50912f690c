import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirmAction } from '@/components/ui/questions';
import { Body, Subtitle } from '@/components/ui/Type';
import { elementLabel, type DraftElement } from '@/domain/catalogues/draft';
import { without } from '@/domain/catalogues/draftEdits';
import { useTexts } from '@/hooks/useTexts';
import { newId } from '@/services/device/ids';
import { joinFilled } from '@/utils/text';

import { SortableRows } from './SortableRows';

interface ElementListProps {
  elements: DraftElement[];
  selectedId: string | undefined;
  onSelect: (id: string) => void;
  onEdit: (element: DraftElement) => void;
  onChange: (elements: DraftElement[]) => void;
}

export function ElementList({ elements, selectedId, onSelect, onEdit, onChange }: ElementListProps): ReactNode {
  const { t } = useTexts();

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
          caption: joinFilled(
            [
              t('catalogues.questionCount', { count: element.questions.length }),
              element.askedPer && t(`scope.split.${element.askedPer}`),
            ],
            ' · ',
          ),
          active: element.id === selectedId,
        })}
        actionsOf={(element) => [
          { label: t('common.edit'), icon: 'edit-2', run: () => onEdit(element) },
          { label: t('common.delete'), icon: 'trash-2', destructive: true, run: () => remove(element) },
        ]}
        onPress={({ id }) => onSelect(id)}
        onReorder={onChange}
      />
      <Button
        icon="plus"
        label={t('catalogues.editor.addElement')}
        onPress={() => onEdit({ id: newId(), code: '', title: '', askedPer: null, questions: [] })}
      />
    </Card>
  );
}
