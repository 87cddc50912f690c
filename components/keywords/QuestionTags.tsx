import type { ReactNode } from 'react';

import type { Question } from '@/domain/catalogues/catalogue';

/** A question's keywords and the user's own tags. */
export function QuestionTags(_props: { familyId: string; question: Question }): ReactNode {
  return null;
}
