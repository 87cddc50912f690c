import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ask, confirmAction } from '@/components/ui/questions';
import { Body, Subtitle } from '@/components/ui/Type';
import { limits } from '@/config/limits';
import { countQuestions, elementLabel, type DraftElement, type DraftQuestion } from '@/domain/catalogues/draft';
import { withItem, without, withQuestionIn } from '@/domain/catalogues/draftEdits';
import { AppError } from '@/domain/errors';
import { useTexts } from '@/hooks/useTexts';
import { newId } from '@/services/device/ids';

import { SortableRows } from './SortableRows';

interface QuestionListProps {
  element: DraftElement;
  elements: DraftElement[];
  onEdit: (question: DraftQuestion) => void;
  onChange: (elements: DraftElement[]) => void;
}

const labelOf = ({ number, text }: DraftQuestion): string => `${number} ${text}`;

export function QuestionList({ element, elements, onEdit, onChange }: QuestionListProps): ReactNode {
  const { t } = useTexts();
  const { questions } = element;
  const setQuestions = (changed: DraftQuestion[]): void =>
    onChange(withItem(elements, { ...element, questions: changed }));

  function add(): void {
    if (countQuestions(elements) >= limits.catalogueQuestions) throw new AppError('catalogues.errors.tooManyQuestions');
    onEdit({ id: newId(), number: '', text: '', info: '', keywords: [], isStar: false });
  }

  async function moveAway(question: DraftQuestion): Promise<void> {
    const choices = without(elements, element).map((value) => ({ value, label: elementLabel(value) }));
    const target = await ask({ title: t('catalogues.editor.toElement'), choices, layout: 'list' });
    if (target) onChange(withQuestionIn(elements, question, target));
  }

  async function remove(question: DraftQuestion): Promise<void> {
    const asked = { title: t('catalogues.deleteTitle', { name: question.number }), message: question.text };
    if (await confirmAction({ ...asked, action: t('common.delete'), destructive: true })) {
      setQuestions(without(questions, question));
    }
  }

  return (
    <Card>
      <Subtitle>{elementLabel(element)}</Subtitle>
      {questions.length === 0 && <Body>{t('catalogues.editor.noQuestions')}</Body>}
      <SortableRows
        items={questions}
        lookOf={(question) => ({ title: labelOf(question), caption: question.isStar ? t('scoring.keyQuestion') : '' })}
        actionsOf={(question) => [
          elements.length > 1 && {
            label: t('catalogues.editor.toElement'),
            icon: 'corner-up-right',
            run: () => moveAway(question),
          },
          { label: t('common.edit'), icon: 'edit-2', run: () => onEdit(question) },
          { label: t('common.delete'), icon: 'trash-2', destructive: true, run: () => remove(question) },
        ]}
        onPress={onEdit}
        onReorder={setQuestions}
      />
      <Button icon="plus" label={t('catalogues.editor.addQuestion')} onPress={add} />
    </Card>
  );
}
