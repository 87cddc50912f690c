import { translator } from '@/config/texts';
import { readPlan, refuseLargePlan, type ReturnedPlan } from '@/domain/actionPlan/readPlan';
import { reviewPlan, type Review } from '@/domain/actionPlan/review';
import { identify, kindOf, SIGNATURE_BYTES } from '@/domain/documents/fileTypes';
import { AppError, toAppError } from '@/domain/errors';
import { XLSX_MIME } from '@/domain/spreadsheets/sheet';
import { read } from '@/services/db/database';
import type { Sql } from '@/services/db/sql';
import { audits } from '@/services/db/tables';
import type { IncomingFile } from '@/services/device/files/types';
import { fileStore } from '@/services/device/fileStore';
import { documentsIn } from '@/services/documents/documentRows';
import { LANGUAGES } from '@/types/language';
import { today } from '@/utils/dates';

import { auditsOfPlan, type PlanAudit } from './findAudit';
import { planPoints } from './planPoints';

export interface OpenedPlan {
  file: IncomingFile;
  audit: PlanAudit;
  /** It was brought to one audit, and belongs to another. */
  isElsewhere: boolean;
  review: Review;
  /** The audit already has this very file as a document. */
  isKept: boolean;
}

export interface RefusedPlan {
  file: IncomingFile;
  error: AppError;
}

export async function isKeptIn(auditId: string, { uri, size }: IncomingFile): Promise<boolean> {
  for (const { file, sizeBytes } of await read((sql) => documentsIn(sql, auditId))) {
    if (sizeBytes !== size) continue;
    const bytes = await fileStore.readBytes(uri);
    // A document whose file is lost is no copy.
    const kept = await fileStore
      .uri(file)
      .then((stored) => fileStore.readBytes(stored))
      .catch(() => null);
    if (kept && bytes.every((byte, at) => byte === kept[at])) return true;
  }
  return false;
}

async function placed(
  sql: Sql,
  plan: ReturnedPlan,
  broughtTo: string | null,
): Promise<Omit<OpenedPlan, 'file' | 'isKept'>> {
  const found = await auditsOfPlan(sql, plan);
  const here = found.find(({ id }) => id === broughtTo);
  const sender = found.find(({ id }) => plan.rows.some(({ mark }) => mark?.auditId === id));
  const hasOnlyNumbers = plan.rows.every(({ mark, deviation }) => !mark && !deviation);
  const audit = sender ?? here ?? found[0] ?? (hasOnlyNumbers && broughtTo && (await audits.get(sql, broughtTo)));
  if (!audit) throw new AppError('actionPlan.errors.unknownAudit');
  const review = reviewPlan(plan, await planPoints(sql, audit.id), found.length > 0);
  return { audit, review, isElsewhere: broughtTo !== null && found.length > 0 && !here };
}

async function readFile({ uri, size }: IncomingFile): Promise<ReturnedPlan> {
  refuseLargePlan(size);
  return readPlan(await fileStore.readBytes(uri), today());
}

async function opened(
  file: IncomingFile,
  reading: Promise<ReturnedPlan>,
  broughtTo: string | null,
): Promise<OpenedPlan | RefusedPlan> {
  try {
    const plan = await reading;
    const place = await read((sql) => placed(sql, plan, broughtTo));
    return { ...place, file, isKept: await isKeptIn(place.audit.id, file) };
  } catch (error) {
    return { file, error: toAppError(error) };
  }
}

/** Reads a returned plan, finds its audit and compares the two. It stores nothing. */
export const openPlan = (file: IncomingFile, broughtTo: string | null): Promise<OpenedPlan | RefusedPlan> =>
  opened(file, readFile(file), broughtTo);

const hasPlansName = ({ name }: IncomingFile): boolean =>
  LANGUAGES.some((language) => name.includes(`${translator(language)('actionPlan.name')} - `));

const isOurs = async (plan: ReturnedPlan): Promise<boolean> =>
  plan.rows.some(({ mark }) => mark) || (await read((sql) => auditsOfPlan(sql, plan))).length > 0;

/** Like `openPlan`, for a file that may be anything. Null if it is not a plan that this app wrote. */
export async function openIfPlan(
  file: IncomingFile,
  broughtTo: string | null,
): Promise<OpenedPlan | RefusedPlan | null> {
  const mime = identify(file, await fileStore.readBytes(file.uri, SIGNATURE_BYTES));
  if (mime !== XLSX_MIME && kindOf(mime) !== 'csv' && !/\.(xls.?|ods)$/i.test(file.name)) return null;
  const reading = readFile(file);
  // Where a file cannot be read, only its name tells a plan from anyone's workbook.
  return (await reading.then(isOurs, () => hasPlansName(file))) ? opened(file, reading, broughtTo) : null;
}
