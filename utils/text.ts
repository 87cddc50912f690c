import type { Language } from '@/types/language';

/** The form in which text is searched: no case, no accents. */
export function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss');
}

export const searchWords = (query: string): string[] => fold(query).split(/\s+/).filter(Boolean);

export function matchesSearch(text: string, query: string): boolean {
  const folded = fold(text);
  return searchWords(query).every((word) => folded.includes(word));
}

export const compareText = (language: Language): ((a: string, b: string) => number) =>
  new Intl.Collator(language, { numeric: true }).compare;

export const isBlank = (text: string): boolean => text.trim() === '';

export const joinFilled = (parts: (string | null | undefined | false)[], separator: string): string =>
  parts.filter((part) => part && !isBlank(part)).join(separator);

export const appendLine = (text: string, addition: string): string => joinFilled([text.trimEnd(), addition], '\n');

/** On one line. Past `most` characters it ends in an ellipsis, after a whole word if one ends nearby. */
export function shorten(text: string, most: number): string {
  const characters = [...text.trim().replace(/\s+/g, ' ')];
  if (characters.length <= most) return characters.join('');
  const space = characters.lastIndexOf(' ', most - 1);
  return `${characters.slice(0, space > most * 0.85 ? space : most - 1).join('')}…`;
}
