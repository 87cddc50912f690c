import { identity, type ElementContent } from '@/domain/catalogues/draft';
import type { Sheet, SheetRow } from '@/domain/spreadsheets/sheet';
import { joinFilled } from '@/utils/text';

import { isCode, splitCode, typedNumber } from './cells';
import { cellAt, filledCells, rowsBelow, shareOf, ROLES, type Layout, type Role } from './layout';

export type Heading = Pick<ElementContent, 'code' | 'title'>;

/** A row's cells by their roles. */
export interface Entry extends Record<Role, string> {
  row: SheetRow;
  /** What it says if it is a heading. Without a title it cannot be one. */
  heading: Heading;
  /** Over how many columns the question's cell is merged. */
  span: number;
  repeatsHeader: boolean;
}

const SEPARATORS: Partial<Record<Role, string>> = { info: '\n', keywords: '|' };
const NAMED_PART = /^(section|chapter|part|element|abschnitt|kapitel|teil) /i;
const NUMBERED: Role[] = ['number', 'element', 'elementCode'];

/** The code is taken from the front of the name where none is given. */
export function headingOf(code: string, name: string): Heading {
  const whole = name.replace(/\s+/g, ' ').replace(/:$/, '');
  const [inFront, rest] = splitCode(whole.replace(NAMED_PART, ''));
  return code ? { code: code.replace(/[.):]$/, ''), title: whole } : { code: inFront, title: inFront ? rest : whole };
}

/** A cell that is merged over several questions holds for each of them. */
function spreadMerges(sheet: Sheet, rows: SheetRow[], { roles }: Layout): SheetRow[] {
  const spread = new Map(rows.map((row) => [row.line, row]));
  const lastRead = rows.at(-1)?.line ?? 0;
  for (const { firstLine, lastLine, firstColumn } of sheet.merges) {
    const first = spread.get(firstLine);
    if (!first || !['info', 'keywords', 'keyMark'].includes(roles[firstColumn] ?? '')) continue;
    for (let line = firstLine + 1; line <= Math.min(lastLine, lastRead); line += 1) {
      const row = spread.get(line);
      if (!row || cellAt(row, roles.indexOf('text')) === '') continue;
      const cells = Array.from({ length: Math.max(row.cells.length, firstColumn + 1) }, (_, column) =>
        cellAt(column === firstColumn ? first : row, column),
      );
      spread.set(line, { ...row, cells });
    }
  }
  return [...spread.values()];
}

/** Printed lists repeat their header on each page, or with each element's name in place of "Question". */
function repeats(header: SheetRow | undefined, row: SheetRow, textColumn: number): boolean {
  const isSame = (column: number): boolean => cellAt(header as SheetRow, column) === cellAt(row, column);
  const others = header?.cells.flatMap((cell, column) => (cell.trim() && column !== textColumn ? column : [])) ?? [];
  return header !== undefined && others.length + Number(isSame(textColumn)) > 1 && others.every(isSame);
}

/** Where the questions carry their numbers in front, as in "1.1 Is …". */
function withNumbersSplit(entries: Entry[]): Entry[] {
  const texts = entries.flatMap(({ text }) => text || []);
  if (shareOf(texts, (text) => splitCode(text)[0]) < 0.6) return entries;
  return entries.map((entry) => {
    const [number, text] = splitCode(entry.text);
    return { ...entry, number, text };
  });
}

export function entriesOf(sheet: Sheet, header: SheetRow | undefined, layout: Layout): Entry[] {
  const { roles } = layout;
  const textColumn = roles.indexOf('text');
  const columnsByRole = ROLES.map((role) => [role, roles.flatMap((own, at) => (own === role ? at : []))] as const);
  const spans = new Map(
    sheet.merges
      .filter(({ firstColumn }) => firstColumn === textColumn)
      .map(({ firstLine, lastColumn }) => [firstLine, lastColumn - textColumn + 1]),
  );

  function entryOf(row: SheetRow): Entry {
    const cells = {} as Record<Role, string>;
    for (const [role, columns] of columnsByRole) {
      const texts = columns.map((at) => {
        const text = typedNumber(cellAt(row, at), NUMBERED.includes(role) ? row.values[at] : null);
        const needsName = role === 'info' && text && header && (columns.length > 1 || isCode(text));
        return needsName ? joinFilled([cellAt(header, at).split(/\n| \(|:/)[0], text], ': ') : text;
      });
      cells[role] = joinFilled(texts, SEPARATORS[role] ?? '').normalize();
    }
    const leading = filledCells({ ...row, cells: row.cells.slice(0, textColumn + 1) });
    const title = cells.text || (leading.find((cell) => !isCode(cell)) ?? '').normalize();
    const code = [cells.number, leading[0] ?? ''].find((cell) => cell !== title && isCode(cell));
    const heading = headingOf(code ?? '', title);
    return { ...cells, row, heading, span: spans.get(row.line) ?? 1, repeatsHeader: repeats(header, row, textColumn) };
  }

  const below = spreadMerges(sheet, rowsBelow(sheet, header?.line ?? 0), layout).map(entryOf);
  const textName = header && identity(cellAt(header, textColumn));
  const namesElements = below.some(({ repeatsHeader, text }) => repeatsHeader && identity(text) !== textName);
  const entries = (header && namesElements ? [entryOf(header), ...below] : below).map((entry) =>
    entry.repeatsHeader ? { ...entry, heading: headingOf('', namesElements ? entry.text : '') } : entry,
  );
  return roles.includes('number') ? entries : withNumbersSplit(entries);
}
