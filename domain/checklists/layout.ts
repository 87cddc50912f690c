import { identity } from '@/domain/catalogues/draft';
import type { Sheet, SheetRow } from '@/domain/spreadsheets/sheet';
import { shorten } from '@/utils/text';

import { meaningOf } from './headings';

export const ROLES = ['text', 'number', 'element', 'elementCode', 'info', 'keywords', 'keyMark'] as const;
export type Role = (typeof ROLES)[number];

/** Several columns can have these roles; each other role belongs to one. */
const SHARED_ROLES: (Role | null)[] = ['info', 'keywords', null];

export const ROW_KINDS = ['question', 'heading', 'guidance', 'leftOut'] as const;
export type RowKind = (typeof ROW_KINDS)[number];

/** Where a checklist has what: proposed by the app, and corrected by the user. */
export interface Layout {
  sheet: number;
  /** Further sheets with the same header, which continue the checklist. */
  moreSheets: number[];
  /** 0 where there is no header. */
  headerLine: number;
  /** For each column; null for one that is not imported. */
  roles: (Role | null)[];
  /** The user's word on single rows, by their ids. */
  kinds: Record<string, RowKind>;
}

export function withRole(layout: Layout, column: number, role: Role | null): Layout {
  const freed = layout.roles.map((other) => (other === role && !SHARED_ROLES.includes(role) ? null : other));
  return { ...layout, roles: freed.map((other, index) => (index === column ? role : other)) };
}

export const cellAt = ({ cells }: SheetRow, column: number): string => cells[column]?.trim() ?? '';

export const rowAt = ({ rows }: Sheet, line: number): SheetRow | undefined => rows.find((row) => row.line === line);

export const rowsBelow = ({ rows }: Sheet, line: number): SheetRow[] => rows.filter((row) => row.line > line);

/** The header is looked for among this many rows. */
export const HEAD_ROWS = 60;

/** Some headings may be worded for their sheet, as "Questions on P2" and "Questions on P3" are. */
export const sameHeaderIn = ({ rows }: Sheet, header: SheetRow): SheetRow | undefined =>
  rows.slice(0, HEAD_ROWS).find((row) => {
    const pairs = header.cells.map((cell, column) => [cell, cellAt(row, column)] as const);
    const reworded = pairs.filter(([own, other]) => identity(own) !== identity(other));
    return (
      reworded.length < filledCells(header).length &&
      reworded.every(([own, other]) => meaningOf(own) !== null && meaningOf(own) === meaningOf(other))
    );
  });

/** From 0 to 1. */
export const shareOf = <Item>(items: readonly Item[], fits: (item: Item) => unknown): number =>
  items.filter(fits).length / Math.max(1, items.length);

export const filledCells = ({ cells }: SheetRow): string[] => cells.flatMap((cell) => cell.trim() || []);

/** A row's cells on one line. */
export const rowText = (row: SheetRow, most: number): string =>
  shorten(
    filledCells(row)
      .join(' · ')
      .slice(0, 2 * most),
    most,
  );
