import { format } from 'numfmt';

import type { Language } from '@/types/language';

import type { CellValue } from './sheet';

/** Excel stores its standard dates in these American forms, and shows them in the form of the reader's country. */
const LOCAL_FORMS: Record<Language, Record<string, string>> = {
  de: { 'm/d/yyyy': 'dd\\.mm\\.yyyy', 'm/d/yyyy h:mm': 'dd\\.mm\\.yyyy hh:mm' },
  en: { 'm/d/yyyy': 'd mmm yyyy', 'm/d/yyyy h:mm': 'd mmm yyyy hh:mm' },
};

/** A value as a spreadsheet program displays it under a number format. */
export function cellText(value: NonNullable<CellValue>, numberFormat: string, language: Language): string {
  if (typeof value === 'string') return value.replace(/\r\n?/g, '\n');
  const pattern = LOCAL_FORMS[language][numberFormat] ?? numberFormat;
  const options = { locale: language, ignoreTimezone: true, throws: false, invalid: String(value) };
  return format(pattern, value, options).trim();
}
