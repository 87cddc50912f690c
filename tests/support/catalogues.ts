import { blankSettings } from '@/domain/catalogues/draft';
import { importCatalogue } from '@/services/catalogues/catalogueFiles';

/** An element whose questions are given as number and keywords. */
export const element = (code, keywordsByNumber) => ({
  code,
  title: `Element ${code}`,
  questions: Object.entries(keywordsByNumber).map(([number, keywords]) => ({
    number,
    text: `Is ${number} in order?`,
    info: '',
    keywords,
    isStar: false,
  })),
});

export const addCatalogue = (name, elements = [element('A', { a1: ['Die'], a2: [] })], settings = {}) =>
  importCatalogue(elements, { ...blankSettings(name, 'en'), ...settings });
