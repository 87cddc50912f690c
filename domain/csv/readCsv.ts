import Papa from 'papaparse';

import { AppError } from '@/domain/errors';
import { groupBy } from '@/utils/collections';
import { isBlank } from '@/utils/text';

const DELIMITERS = [';', ',', '\t'];
const SAMPLE_ROWS = 200;
/** Excel's way to name the delimiter, which it pads or quotes when it saves such a file again. */
const SEP_LINE = /^"?sep=([^\n])"?[;,\t ]*(?=\n|$)/i;

export interface CsvRow {
  /** The line of the file on which the row starts, from 1. */
  line: number;
  cells: string[];
  /** A quotation mark is not closed where it should be, so the cells cannot be trusted. */
  misquoted: boolean;
}

interface CsvOptions {
  /** Rates how well the first rows came out with a delimiter. The best one is used. */
  fit?: (sample: CsvRow[]) => number;
  /** The bytes are only the start of the file, and may end inside a character. */
  isCut?: boolean;
  /** A list of sentences is then not cut at their commas. */
  mayBeOneColumn?: boolean;
}

function decode(bytes: Uint8Array, isCut: boolean): string {
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: isCut });
  } catch (cause) {
    throw new AppError('catalogues.errors.notUtf8', {}, cause);
  }
  if (text.includes('\0')) throw new AppError('catalogues.errors.notUtf8');
  return text;
}

export const lineBreaksIn = (cells: string[]): number => cells.join('').split('\n').length - 1;

function split(text: string, delimiter: string, preview = 0): CsvRow[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n', preview });
  const misquoted = new Set(errors.map(({ row }) => row));
  const rows: CsvRow[] = [];
  let line = 1;
  data.forEach((cells, index) => {
    if (!cells.every(isBlank)) rows.push({ line, cells, misquoted: misquoted.has(index) });
    line += 1 + lineBreaksIn(cells);
  });
  return rows;
}

/** The most rows that share a width above one. The width only breaks a tie. */
export function regularity(sample: CsvRow[]): number {
  const split = sample.filter(({ cells, misquoted }) => cells.length > 1 && !misquoted);
  const byWidth = groupBy(split, ({ cells }) => cells.length);
  return Math.max(0, ...[...byWidth].map(([width, rows]) => rows.length + 1 - 1 / width));
}

function bestDelimiter(text: string, fit: (sample: CsvRow[]) => number): string {
  const fits = DELIMITERS.map((delimiter) => fit(split(text, delimiter, SAMPLE_ROWS)));
  return DELIMITERS[fits.indexOf(Math.max(...fits))] as string;
}

/** In sentences the mark has a space after it, and no header of short names stands above them. */
function isPunctuation(text: string, delimiter: string): boolean {
  const sample = split(text, delimiter, SAMPLE_ROWS);
  const cut = sample.map(({ cells }) => cells).filter(({ length }) => length > 1);
  const isSpaced = cut.every((cells) => cells.slice(1).every((cell) => /^( \S|\d+ )/.test(cell)));
  const hasNames = cut.slice(0, 5).some((cells) => cells.every((cell) => /^[^?]{0,24}$/.test(cell.trim())));
  return cut.length > 0 && isSpaced && !(hasNames && cut.length >= sample.length / 2);
}

/** The rows of a UTF-8 file that are not empty. A line break inside a cell is always `\n`. */
export function readCsv(bytes: Uint8Array, options: CsvOptions = {}): CsvRow[] {
  const { fit = regularity, isCut = false, mayBeOneColumn = false } = options;
  const text = decode(bytes, isCut).replace(/\r\n?/g, '\n');
  const table = text.replace(SEP_LINE, '');
  const named = SEP_LINE.exec(text)?.[1];
  const delimiter = named ?? bestDelimiter(table, fit);
  // No text holds a NUL, since `decode` refuses it.
  return split(table, !named && mayBeOneColumn && isPunctuation(table, delimiter) ? '\0' : delimiter);
}
