import type { CellValue } from '@/domain/spreadsheets/sheet';

const MONTH = '(?:jan|feb|m[aä]r|mrz|apr|ma[iy]|jun|jul|aug|sep|o[ck]t|nov|de[cz])';
const DAY_AND_MONTH = new RegExp(`^\\d\\d?[. -]+${MONTH}$`, 'i');
const MONTH_AND_YEAR = new RegExp(`^${MONTH}[. -]+\\d\\d$`, 'i');
const WHOLE_DATE = /^(\d\d?[./]\d\d?[./]20\d\d|20\d\d-\d\d-\d\d)$/;

/** What a spreadsheet makes of 1.2 or 1.2.3: "01. Feb", "2-Jan", "Jan 13", "01.02.2003", "2003-02-01". */
export const looksLikeDate = (text: string): boolean =>
  [DAY_AND_MONTH, MONTH_AND_YEAR, WHOLE_DATE].some((form) => form.test(text));

/** A number as displayed, or what was typed where a German spreadsheet made a date of it: 1.2, 1.13 or 1.2.3. */
export function typedNumber(text: string, value: CellValue | undefined): string {
  if (!(value instanceof Date) || /^\d\d?(\.\d\d?){1,2}\.?$/.test(text)) return text;
  const [day, month, year] = [value.getUTCDate(), value.getUTCMonth() + 1, value.getUTCFullYear() % 100];
  if (DAY_AND_MONTH.test(text)) return `${day}.${month}`;
  return MONTH_AND_YEAR.test(text) ? `${month}.${year}` : `${day}.${month}.${year}`;
}

/** Such as 7, 1.10, P6.1, Q-10-01, "P 2.1" or "b)". */
export const isCode = (text: string): boolean =>
  text.length <= 20 && /^(([A-Z]{1,4} )?\S*\d\S*( ?[*★])?|\(?([A-Za-z]|[IVX]+)[.)]?)$/.test(text);

const CODE_IN_FRONT =
  /^([A-Z]{0,3}\d{1,3}(?:\.\d+)*[a-z]?[*★]?|(?:[A-Z]|[IVX]+)(?=[.):]| [-–]))[.):]?\s+(?:[-–:]\s+)?(\S[^]*)$/;

/** "P2 Project management" is "P2" and "Project management". The code may be empty. */
export function splitCode(text: string): [code: string, rest: string] {
  const [, code = '', rest = text] = CODE_IN_FRONT.exec(text) ?? [];
  return [code, rest];
}

export const countWords = (text: string): number => text.split(/\s+/, 30).length;

const YES = /^(1([.,]0+)?|x|[★⭐*✓✔☒☑]\ufe0f?|y|yes|j|ja|true|wahr)$/i;
const NO = /^(0([.,]0+)?|[-–☐]|n|no|nein|false|falsch|)$/i;

/** Undefined for a text that is neither a yes nor a no. */
export const keyMarkOf = (text: string): boolean | undefined => YES.test(text) || (NO.test(text) ? false : undefined);
