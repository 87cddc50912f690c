import { strFromU8, unzipSync, zipSync } from 'fflate';
import { rangeRef, writeXlsx, type Cell, type CellStyle, type CellValue, type WriteSheet } from 'hucre/xlsx';

import { colors, toneColors } from '@/config/tokens';
import type { Language } from '@/types/language';

export interface OutColumn {
  header: string;
  /** In characters. */
  width: number;
  /** Text unless given. The cells of a `day` column are given as `yyyy-MM-dd`, and become real dates. */
  type?: 'text' | 'number' | 'day';
  /** Offered in a drop-down. None may contain a comma or a quotation mark. */
  choices?: readonly string[];
  /** Tinted, as a column for the reader to fill in. */
  toFillIn?: boolean;
  hidden?: boolean;
}

export type OutCell = string | number | null;

/** A table with a frozen header and wrapped text, as wide as an A4 page in landscape. */
export interface OutSheet {
  /** One of the app's own words: a sheet's name has at most 31 characters, and none of `[]:*?/\'`. */
  name: string;
  /** Lines above the table. The first is the title. */
  head?: readonly string[];
  columns: readonly OutColumn[];
  rows: readonly (readonly OutCell[])[];
}

const DAY_FORMATS: Record<Language, string> = { de: 'dd\\.mm\\.yyyy', en: 'yyyy\\-mm\\-dd' };
const FONT = { name: 'Arial', size: 10 };
const LINE_POINTS = 13;
const MOST_ROW_POINTS = 409;

const colour = (hex: string) => ({ rgb: hex.slice(1) });
const filled = (hex: string): CellStyle => ({ fill: { type: 'pattern', pattern: 'solid', fgColor: colour(hex) } });

const EDGE = { style: 'thin', color: colour(colors.edge) } as const;
const BOXED: CellStyle = {
  font: FONT,
  border: { top: EDGE, right: EDGE, bottom: EDGE, left: EDGE },
  alignment: { horizontal: 'left', vertical: 'top', wrapText: true },
};

const headerStyle = ({ toFillIn }: OutColumn): CellStyle => ({
  ...BOXED,
  ...filled(toFillIn ? toneColors.warning.border : colors.brand),
  font: { ...FONT, bold: true, color: colour(toFillIn ? colors.title : colors.card) },
});

/** The format "@" keeps a cell text when it is edited, whatever it starts with. */
const bodyStyle = ({ type = 'text', toFillIn }: OutColumn, language: Language): CellStyle => ({
  ...BOXED,
  ...(toFillIn && filled(toneColors.warning.fill)),
  numFmt: { text: '@', number: undefined, day: DAY_FORMATS[language] }[type],
});

/** A workbook reads "_x0041_" as "A" unless its first sign is escaped, and XML forbids U+FFFE and U+FFFF. */
const escapeText = (text: string): string =>
  text.replace(/_(?=x[0-9a-fA-F]{4}_)/g, '_x005F_').replace(/[\uFFFE\uFFFF]/g, '\uFFFD');

function cellValue(cell: OutCell | undefined, { type }: OutColumn): CellValue {
  if (typeof cell === 'number') return cell;
  if (!cell) return null;
  return type === 'day' ? new Date(`${cell}T00:00:00Z`) : escapeText(cell);
}

/** Not every program fits a row to its text on opening. Wrapping at spaces leaves about a tenth of a line unused. */
function rowHeight(row: readonly CellValue[], columns: readonly OutColumn[], leastLines: number): number {
  const lines = columns.map(({ width, hidden }, at) => {
    const text = row[at];
    if (hidden || typeof text !== 'string') return 1;
    return text.split('\n').reduce((sum, part) => sum + (Math.ceil(part.length / (width * 0.9)) || 1), 0);
  });
  return Math.min(Math.max(leastLines, ...lines) * LINE_POINTS + 3, MOST_ROW_POINTS);
}

const headerRowOf = ({ head }: OutSheet): number => (head?.length ? head.length + 1 : 0);

function toSheet(sheet: OutSheet, language: Language): WriteSheet {
  const { name, head = [], columns } = sheet;
  const top = headerRowOf(sheet);
  const bottom = top + Math.max(sheet.rows.length, 1);
  const body = sheet.rows.map((row) => columns.map((column, at) => cellValue(row[at], column)));

  const cells = new Map<string, Partial<Cell>>();
  head.forEach((line, row) => {
    const font = row === 0 ? { ...FONT, size: 14, bold: true, color: colour(colors.brand) } : FONT;
    cells.set(`${row},0`, { value: escapeText(line), style: { font, numFmt: '@' } });
  });
  columns.forEach((column, at) => cells.set(`${top},${at}`, { value: column.header, style: headerStyle(column) }));
  body.forEach((row, index) =>
    row.forEach((text, at) => {
      // The library writes a plain "#N/A" as an error value.
      if (typeof text === 'string' && text[0] === '#') cells.set(`${top + 1 + index},${at}`, { richText: [{ text }] });
    }),
  );

  const leastLines = columns.some(({ toFillIn }) => toFillIn) ? 3 : 1;
  const headers = columns.map(({ header }) => header);
  const heights = [rowHeight(headers, columns, 1), ...body.map((row) => rowHeight(row, columns, leastLines))];

  return {
    name,
    columns: columns.map((column) => ({
      width: column.width,
      hidden: column.hidden,
      style: column.hidden ? { numFmt: '@' } : bodyStyle(column, language),
    })),
    rows: [...Array.from({ length: top + 1 }, () => []), ...body],
    cells,
    rowDefs: new Map(heights.map((height, index) => [top + index, { height }])),
    freezePane: { rows: top + 1 },
    autoFilter: { range: rangeRef(top, 0, bottom, columns.length - 1) },
    dataValidations: columns.flatMap(({ choices }, at) =>
      choices ? { type: 'list', values: [...choices], allowBlank: true, range: rangeRef(top + 1, at, bottom, at) } : [],
    ),
    view: { showGridLines: false },
    pageSetup: {
      paperSize: 'a4',
      orientation: 'landscape',
      fitToPage: true,
      fitToWidth: 1,
      fitToHeight: 0,
      margins: { top: 0.6, right: 0.4, bottom: 0.6, left: 0.4, header: 0.3, footer: 0.3 },
    },
    headerFooter: { oddFooter: '&L&A&R&P / &N' },
  };
}

/** The library marks every height as fixed, and such a row does not grow when more is typed into it. */
function withGrowingRows(workbook: Uint8Array): Uint8Array {
  const parts = unzipSync(workbook);
  for (const [path, xml] of Object.entries(parts)) {
    if (!path.startsWith('xl/worksheets/')) continue;
    for (const { 0: before, index } of strFromU8(xml, true).matchAll(/customHeight="/g)) {
      xml[index + before.length] = '0'.charCodeAt(0);
    }
  }
  return zipSync(parts, { level: 0 });
}

/** The bytes of an XLSX workbook. The language decides how dates are shown. */
export function writeSheets(sheets: readonly OutSheet[], language: Language): Promise<Uint8Array> {
  return writeXlsx({
    sheets: sheets.map((sheet) => toSheet(sheet, language)),
    defaultFont: FONT,
    // Repeats the header on each printed page. The library's own option does not quote a name that has a space.
    namedRanges: sheets.map((sheet) => {
      const row = headerRowOf(sheet) + 1;
      return { name: '_xlnm.Print_Titles', scope: sheet.name, range: `'${sheet.name}'!$${row}:$${row}` };
    }),
  }).then(withGrowingRows);
}
