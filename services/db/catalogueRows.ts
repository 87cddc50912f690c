import { withHeadings, type Catalogue } from '@/domain/catalogues/catalogue';
import { groupBy } from '@/utils/collections';

import type { Sql } from './sql';
import { catalogues, elements, questions } from './tables';

const IN_ORDER = 'WHERE catalogueId = ? ORDER BY position';

export async function readCatalogue(sql: Sql, id: string): Promise<Catalogue | null> {
  const head = await catalogues.find(sql, id);
  if (!head) return null;
  const byElement = groupBy(await questions.select(sql, IN_ORDER, id), (row) => row.elementId);
  const content = (await elements.select(sql, IN_ORDER, id)).map(({ catalogueId, position, ...element }) => ({
    ...element,
    questions: (byElement.get(element.id) ?? []).map(({ catalogueId, elementId, position, ...question }) => question),
  }));
  return { ...head, elements: withHeadings(content, head.language) };
}

export async function insertCatalogue(sql: Sql, { elements: content, ...head }: Catalogue): Promise<void> {
  const catalogueId = head.id;
  await catalogues.insert(sql, head);
  await elements.insert(
    sql,
    content.map(({ questions: _, ...element }, position) => ({ ...element, catalogueId, position })),
  );
  await questions.insert(
    sql,
    content.flatMap((element) =>
      element.questions.map((question, position) => ({ ...question, catalogueId, elementId: element.id, position })),
    ),
  );
}
