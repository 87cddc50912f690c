import type { Decision } from '@/domain/actionPlan/choices';
import { planValue } from '@/domain/actionPlan/planPoint';
import { WHOLE_AUDIT } from '@/domain/audits/slots';
import { storedEnding } from '@/domain/documents/fileTypes';
import { AppError } from '@/domain/errors';
import { BLANK_ENTRY } from '@/domain/points/entry';
import type { OpenPoint } from '@/domain/points/point';
import { SUPPLIER_FIELDS } from '@/domain/points/revise';
import { flushDrafts } from '@/services/autosave';
import { recordedAs } from '@/services/db/changes/device';
import { write } from '@/services/db/database';
import type { Sql } from '@/services/db/sql';
import { acceptedType, storeDocument } from '@/services/documents/importFiles';
import { discardFiles, withNewFiles } from '@/services/media/mediaFiles';
import { AUDITOR, type Speaker } from '@/services/points/history';
import { raisePoints, revisePoint, revisePoints } from '@/services/points/points';
import { reportProblem } from '@/services/problems';
import { undoably } from '@/services/transfer/auditUndo';
import { now } from '@/utils/dates';
import { safeFileName } from '@/utils/fileNames';

import { isKeptIn, type OpenedPlan } from './openPlan';
import { planPoints } from './planPoints';

/** Each decision's point as it is stored now. New ones are raised. */
async function storedPoints(sql: Sql, auditId: string, decisions: Decision[]): Promise<OpenPoint[]> {
  const present = new Map((await planPoints(sql, auditId)).map((point) => [point.id, point]));
  const entries = decisions.flatMap(({ point, description }) =>
    point ? [] : { ...BLANK_ENTRY, ...WHOLE_AUDIT, description },
  );
  const raised = entries.length > 0 ? await raisePoints(sql, auditId, entries) : [];
  return decisions.map(({ point: reviewed }) => {
    if (!reviewed) return raised.shift() as OpenPoint;
    const point = present.get(reviewed.id);
    if (point && SUPPLIER_FIELDS.every((field) => planValue(point, field) === planValue(reviewed, field))) return point;
    throw new AppError('actionPlan.errors.outdated');
  });
}

async function store(
  sql: Sql,
  { audit }: OpenedPlan,
  decisions: Decision[],
  supplier: Required<Speaker>,
): Promise<void> {
  const points = await storedPoints(sql, audit.id, decisions);
  const edits = decisions.map(({ change, notes, day }, at) => ({ point: points[at] as OpenPoint, change, notes, day }));
  await recordedAs(sql, audit.organisation, () => revisePoints(sql, audit.id, edits, supplier));
  for (const { point, day } of edits) if (day) await revisePoint(sql, point.id, { dueDate: day }, AUDITOR);
}

/** Stores what the auditor chose, and keeps the file as a document: all of it or nothing. `undoInAudit` takes it back. */
export async function applyPlan(plan: OpenedPlan, decisions: Decision[]): Promise<void> {
  const { file, audit } = plan;
  const [name, mime, isKept] = [safeFileName(file.name), await acceptedType(file), await isKeptIn(audit.id, file)];
  if (isKept && decisions.length === 0) return;
  await flushDrafts();
  const released = await withNewFiles(async (add) => {
    const copy = isKept ? null : await add(file.uri, storedEnding(mime));
    const content = copy && { name, mime, file: copy.file, sizeBytes: copy.size, addedAt: now() };
    return write(async (sql) => {
      async function work(): Promise<void> {
        const document = content && (await storeDocument(sql, content, { place: audit.id }, false));
        await store(sql, plan, decisions, { party: 'supplier', source: document?.name ?? name });
      }
      // Only keeping the file does not cost the audit its last undo.
      return decisions.length > 0 ? undoably(sql, audit.id, 'actionPlan', work) : work().then(() => []);
    });
  });
  await discardFiles(released).catch(reportProblem);
}
