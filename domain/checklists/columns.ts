import { columnName, type Sheet } from '@/domain/spreadsheets/sheet';
import { best } from '@/utils/collections';
import { joinFilled, shorten } from '@/utils/text';

import { cellAt, rowAt, rowsBelow, rowText, type Layout, type Role } from './layout';

export interface ChecklistColumn {
  index: number;
  /** Its letter and its heading. */
  name: string;
  /** One of its filled cells. */
  example: string;
  role: Role | null;
}

/** The columns that hold anything below the header. */
export function filledColumns(sheets: Sheet[], { sheet, moreSheets, headerLine, roles }: Layout): ChecklistColumn[] {
  const header = rowAt(sheets[sheet] as Sheet, headerLine);
  const rows = [sheet, ...moreSheets].flatMap((index) => rowsBelow(sheets[index] as Sheet, headerLine));
  const fullest = best(rows.slice(0, 10), (row) => roles.filter((role, index) => role && cellAt(row, index)).length);
  return roles.flatMap((role, index) => {
    const first = [fullest, ...rows].find((row) => row && cellAt(row, index) !== '');
    const name = joinFilled([columnName(index), header && shorten(cellAt(header, index), 40)], ' · ');
    return first ? { index, name, example: shorten(cellAt(first, index), 60), role } : [];
  });
}

/** The start of each row above the header. */
export function titleText(sheets: Sheet[], { sheet, headerLine }: Layout): string {
  const above = (sheets[sheet] as Sheet).rows.filter(({ line }) => line < headerLine);
  return above.map((row) => rowText(row, 50)).join(' / ');
}

export const unreadSheets = (sheets: Sheet[], { sheet, moreSheets }: Layout): string[] =>
  sheets.flatMap(({ name }, index) => (index === sheet || moreSheets.includes(index) ? [] : name));
