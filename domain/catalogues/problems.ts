import { limits } from '@/config/limits';
import type { Translate } from '@/config/texts';
import { AppError, describeError, type ErrorCode } from '@/domain/errors';

export interface FileProblem {
  /** Null for a problem of the whole file. */
  line: number | null;
  /** It is counted as a spreadsheet does, where a cell of several lines is in one row. */
  isRow?: boolean;
  sheet?: string;
  error: AppError;
}

export interface Refusal {
  problems: FileProblem[];
}

export const excerpt = (text: string): string => (text.length > 60 ? `${text.slice(0, 60)}…` : text);

export const refusal = (line: number | null, code: ErrorCode, values?: AppError['values']): Refusal => ({
  problems: [{ line, error: new AppError(code, values) }],
});

export const refuseIfTooLarge = (size: number): Refusal | null =>
  size > limits.catalogueBytes ? refusal(null, 'catalogues.errors.fileTooLarge') : null;

export const rowName = (line: number, sheet: string | undefined, t: Translate): string =>
  t(sheet === undefined ? 'checklists.row' : 'checklists.rowOfSheet', { line, sheet });

export function describeProblem({ line, isRow, sheet, error }: FileProblem, t: Translate): string {
  const message = describeError(error, t);
  if (line === null) return message;
  return isRow ? `${rowName(line, sheet, t)}: ${message}` : t('catalogues.import.atLine', { line, message });
}
