export const XLSX_MIME = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** A date holds the cell's day and time as UTC, so `toISOString()` starts with the day that the cell shows. */
export type CellValue = string | number | boolean | Date | null;

export interface SheetRow {
  /** The row's number in the spreadsheet, from 1. */
  line: number;
  /** As displayed, from column A to the last one that is filled. */
  cells: string[];
  /** What the same cells hold. A formula gives its stored result. */
  values: CellValue[];
  isHidden: boolean;
  /** Its first filled cell is bold. */
  isBold?: boolean;
}

/** Lines count from 1 and columns from 0. Only the first cell has the content. */
export interface MergedCells {
  firstLine: number;
  lastLine: number;
  firstColumn: number;
  lastColumn: number;
}

export interface SheetName {
  name: string;
  isHidden: boolean;
}

export interface Sheet extends SheetName {
  /** The rows that are not empty. */
  rows: SheetRow[];
  merges: MergedCells[];
  /** Their cells are in the rows like any other. */
  hiddenColumns: number[];
  /** Or charts, or shapes. */
  hasPictures: boolean;
  /** It goes on after the last row that was read. Its merged cells are then unknown. */
  isCut?: boolean;
}

/** A, B, … Z, AA. */
export const columnName = (column: number): string =>
  (column >= 26 ? columnName(Math.floor(column / 26) - 1) : '') + String.fromCharCode(65 + (column % 26));
