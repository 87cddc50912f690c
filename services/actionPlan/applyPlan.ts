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
import { openPoints, shownPoints } from '@/services/db/tables';
import { acceptedType, storeDocument } from '@/services/documents/importFiles';
import { discardFiles, withNewFiles } from '@/services/media/mediaFiles';
import { AUDITOR, type Speaker } from '@/services/points/history';
import { raisePoints, revisePoint, revisePoints } from '@/services/points/points';
import { reportProblem } from '@/services/problems';
import { undoably } from '@/services/transfer/auditUndo';
import { groupBy } from '@/utils/collections';
import { now } from '@/utils/dates';
import { safeFileName } from '@/utils/fileNames';

import { isKeptIn, type OpenedPlan } from './openPlan';
import { planPoints } from './planPoints';

/** Given an audit's id. What an undone import raised, a later audit still shows, and nobody has worked on. */
const LEFT_BY_UNDO = `WHERE originId = ?
  AND NOT EXISTS (SELECT 1 FROM shownPoints WHERE pointId = openPoints.id AND auditId = originId)
  AND (SELECT count(*) <= 1 AND total(party <> 'supplier') = 0 FROM pointEvents WHERE pointId = openPoints.id)`;

/** A point for each description. One that an undone import left behind is taken up again, so as not to double it. */
async function newPoints(sql: Sql, auditId: string, descriptions: string[]): Promise<OpenPoint[]> {
  const left = groupBy(await openPoints.select(sql, LEFT_BY_UNDO, auditId), ({ description }) => description);
  const found = descriptions.map((description) => left.get(description)?.shift());
  const shown = found.flatMap((point) => (point ? { auditId, pointId: point.id, ...WHOLE_AUDIT, former: [] } : []));
  await shownPoints.insert(sql, shown);
  const entries = descriptions.flatMap((description, at) =>
    found[at] ? [] : { ...BLANK_ENTRY, ...WHOLE_AUDIT, description },
  );
  const raised = await raisePoints(sql, auditId, entries);
  return found.map((point) => point ?? (raised.shift() as OpenPoint));
}

/** Each decision's point as it is stored now. New ones are raised. */
async function storedPoints(sql: Sql, auditId: string, decisions: Decision[]): Promise<OpenPoint[]> {
  const present = new Map((await planPoints(sql, auditId)).map((point) => [point.id, point]));
  const added = decisions.flatMap(({ point, description }) => (point ? [] : description));
  const raised = added.length > 0 ? await newPoints(sql, auditId, added) : [];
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
