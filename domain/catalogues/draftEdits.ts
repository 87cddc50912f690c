import { AppError } from '@/domain/errors';

import { identity, type DraftElement, type DraftQuestion } from './draft';

export function moved<Item>(items: readonly Item[], from: number, to: number): Item[] {
  const result = [...items];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}

/** In place of the item with its id, else at the end. */
export function withItem<Item extends { id: string }>(items: readonly Item[], item: Item): Item[] {
  const isKnown = items.some(({ id }) => id === item.id);
  return isKnown ? items.map((other) => (other.id === item.id ? item : other)) : [...items, item];
}

export const without = <Item extends { id: string }>(items: readonly Item[], item: { id: string }): Item[] =>
  items.filter(({ id }) => id !== item.id);

export function withQuestionIn(
  elements: readonly DraftElement[],
  question: DraftQuestion,
  target: DraftElement,
): DraftElement[] {
  if (target.questions.some(({ number }) => identity(number) === identity(question.number))) {
    throw new AppError('catalogues.errors.numberTaken');
  }
  return elements.map((element) => ({
    ...element,
    questions: element.id === target.id ? [...element.questions, question] : without(element.questions, question),
  }));
}
