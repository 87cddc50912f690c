import { SUPPLIER_FIELDS } from '@/domain/points/revise';

import { GUARDED_COLUMNS, type GuardedColumn, type SupplierField } from './columns';
import { changesTo, planValue, type PlanPoint } from './planPoint';

const PRINTED = [...SUPPLIER_FIELDS, ...GUARDED_COLUMNS];
const MARK = /^plan1\/([\w-]+)\/([\w-]+)\/((?:\w*-){8}\w*)\/((?:\d+-){5}\d+)$/;

/** A row's hidden cell. It says how the row went out, so that any device can tell who has changed what since. */
export interface RowMark {
  auditId: string;
  pointId: string;
  prints: Record<SupplierField | GuardedColumn, string>;
  /** How many changes to each field the point's history had. */
  counts: Record<SupplierField, number>;
}

/** Without what a spreadsheet program may change on its own: line endings, spacing and control characters. */
export const plainText = (text: string): string =>
  text
    .normalize()
    .replace(/[\s\0-\x1f]{2,}|[^\S ]|[\0-\x1f]/g, ' ')
    .trim();

export const isSameText = (one: string, other: string): boolean => one === other || plainText(one) === plainText(other);

/** FNV-1a. It only has to notice an edit, and a cryptographic hash of every cell takes seconds on Hermes. */
export function printOf(text: string): string {
  const plain = plainText(text);
  let hash = 0x811c9dc5;
  for (let at = 0; at < plain.length; at++) hash = Math.imul(hash ^ plain.charCodeAt(at), 0x01000193);
  return plain && (hash >>> 0).toString(36);
}

export function writeMark(point: PlanPoint, guarded: Record<GuardedColumn, string>): string {
  const texts = [
    ...SUPPLIER_FIELDS.map((field) => planValue(point, field)),
    ...GUARDED_COLUMNS.map((column) => guarded[column]),
  ];
  const counts = SUPPLIER_FIELDS.map((field) => changesTo(point, field).length);
  return ['plan1', point.auditId, point.id, texts.map(printOf).join('-'), counts.join('-')].join('/');
}

export function readMark(cell: string): RowMark | null {
  const [, auditId, pointId, prints, counts] = MARK.exec(cell) ?? [];
  if (!auditId || !pointId || !prints || !counts) return null;
  return {
    auditId,
    pointId,
    prints: Object.fromEntries(prints.split('-').map((print, at) => [PRINTED[at], print])),
    counts: Object.fromEntries(counts.split('-').map((count, at) => [PRINTED[at], Number(count)])),
  };
}
