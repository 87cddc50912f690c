import type { ReactNode } from 'react';

import type { DraftElement, DraftQuestion } from '@/domain/catalogues/draft';
import { withItem, without } from '@/domain/catalogues/draftEdits';
import type { Work } from '@/services/unsaved/unsavedWork';

import { ElementForm } from './ElementForm';
import { QuestionForm } from './QuestionForm';

/** An element, or one of its questions. Either may be new. */
export interface Part {
  element: DraftElement;
  question?: DraftQuestion;
}

interface PartDialogProps {
  work: Work;
  part: Part;
  elements: DraftElement[];
  onDone: (elements: DraftElement[], elementId: string) => void;
  onClose: () => void;
}

export function PartDialog({ work, part, elements, onDone, onClose }: PartDialogProps): ReactNode {
  const { question } = part;
  const element = elements.find(({ id }) => id === part.element.id) ?? part.element;
  const shared = { work: { ...work, target: { element: { ...element, questions: [] }, question } }, onClose };

  function keep(changed: DraftElement): void {
    onClose();
    onDone(withItem(elements, changed), changed.id);
  }

  if (!question) return <ElementForm {...shared} element={element} others={without(elements, element)} onDone={keep} />;
  return (
    <QuestionForm
      {...shared}
      question={question}
      others={without(element.questions, question)}
      onDone={(entered) => keep({ ...element, questions: withItem(element.questions, entered) })}
    />
  );
}
