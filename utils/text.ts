import type { Language } from '@/types/language';

/** Letters that Unicode does not take apart into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
};
const UNUSUAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Without case, accents and soft hyphens. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u00ad]/g, '')
    .replace(UNUSUAL_LETTER, (letter) => PLAIN_LETTERS[letter] as string);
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
