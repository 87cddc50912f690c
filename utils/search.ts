import { fold } from './text';

const SPELT_OUT: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

/** The ways in which a text is typed on a keyboard that lacks its letters: "Prüfung" as "prufung" and "pruefung". */
function spellings(text: string): string[] {
  const speltOut = text
    .normalize()
    .toLowerCase()
    .replace(/[äöüøå]/g, (letter) => SPELT_OUT[letter] as string);
  return [...new Set([fold(text), fold(speltOut)])];
}

/** The form in which a text is searched: its spellings, a line each. */
export const searchable = (text: string): string => spellings(text).join('\n');

/** A word of a query, in its spellings. Any one of them is a match. */
export type SearchWord = string[];

export const searchWords = (query: string): SearchWord[] =>
  query
    .split(/\s+/)
    .map(spellings)
    .filter(([plain]) => plain !== '');

export const holdsWords = (searchableText: string, words: SearchWord[]): boolean =>
  words.every((word) => word.some((spelling) => searchableText.includes(spelling)));

export const matchesSearch = (text: string, query: string): boolean => holdsWords(searchable(text), searchWords(query));
