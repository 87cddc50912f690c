import { groupBy } from '@/utils/collections';

import { identity, type DraftElement, type ElementContent, type QuestionContent } from './draft';

interface Placed<Question> {
  code: string;
  question: Question;
}

type Part = 'text' | 'code' | 'number';

/** What makes two questions the same one, the surest first. */
const LIKENESSES: Part[][] = [['text', 'code', 'number'], ['text', 'code'], ['text'], ['code', 'number'], ['number']];

const placed = <Question>(elements: { code: string; questions: Question[] }[]): Placed<Question>[] =>
  elements.flatMap(({ code, questions }) => questions.map((question) => ({ code, question })));

const keyOf = ({ code, question }: Placed<QuestionContent>, parts: Part[]): string =>
  JSON.stringify(parts.map((part) => identity(part === 'code' ? code : question[part])));

/**
 * Gives each question the id of the earlier one that it succeeds, and with it its tags: the one with its text, or
 * failing that its number. A question that succeeds none gets a new id.
 */
export function withIds(content: ElementContent[], earlier: DraftElement[], newId: () => string): DraftElement[] {
  const [before, after] = [placed(earlier), placed(content)];
  const inherited = new Map<QuestionContent, string>();
  const claimed = new Set<string>();
  for (const parts of LIKENESSES) {
    const candidates = groupBy(before, (one) => keyOf(one, parts));
    for (const [key, heirs] of groupBy(after, (one) => keyOf(one, parts))) {
      const alike = candidates.get(key) ?? [];
      // Where each element counts from 1, a number alone says nothing.
      if (!parts.includes('text') && (heirs.length > 1 || alike.length > 1)) continue;
      const free = alike.map(({ question }) => question.id).filter((id) => !claimed.has(id));
      for (const { question } of heirs) {
        const id = inherited.has(question) ? undefined : free.shift();
        if (id === undefined) continue;
        inherited.set(question, id);
        claimed.add(id);
      }
    }
  }
  return content.map((element) => ({
    ...element,
    id: newId(),
    askedPer: earlier.find(({ code }) => identity(code) === identity(element.code))?.askedPer ?? null,
    questions: element.questions.map((question) => ({ ...question, id: inherited.get(question) ?? newId() })),
  }));
}
