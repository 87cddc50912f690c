import type { Translate } from '@/config/texts';

import { splitKeywords, type ElementContent, type QuestionContent } from './draft';

/** Its numbers are whole, since a spreadsheet would turn 1.1 into a date and 1.10 into 1.1. */
export function templateElements(t: Translate): ElementContent[] {
  const question = (number: 1 | 2 | 3 | 4 | 5, isStar = false): QuestionContent => ({
    number: String(number),
    text: t(`catalogues.example.${number}.text`),
    info: t(`catalogues.example.${number}.info`),
    keywords: splitKeywords(t(`catalogues.example.${number}.keywords`)),
    isStar,
  });
  return [
    { code: 'A', title: t('catalogues.example.receiving'), questions: [question(1, true), question(2), question(3)] },
    { code: 'B', title: t('catalogues.example.dispatch'), questions: [question(4), question(5, true)] },
  ];
}
