import { limits } from '@/config/limits';
import type { AuditDocument } from '@/domain/documents/document';
import { kindOf, storedEnding } from '@/domain/documents/fileTypes';
import { filesOfEvidence, type Evidence } from '@/domain/points/attachments';
import { write } from '@/services/db/database';
import { evidenceOf } from '@/services/db/pointPartRows';
import { touchPoint } from '@/services/db/pointRows';
import type { Sql } from '@/services/db/sql';
import { documents, openPoints, pointEvidence, shownPoints } from '@/services/db/tables';
import type { LabelledFile } from '@/services/device/files/types';
import { fileStore } from '@/services/device/fileStore';
import { newId } from '@/services/device/ids';
import { acceptedType } from '@/services/documents/importFiles';
import { undoableDeletion, withNewFiles, type Undoable } from '@/services/media/mediaFiles';
import { keepJpeg, PHOTO_QUALITY, THUMBNAIL, withPicture, type AddFile } from '@/services/photos/reducedCopies';
import { reportProblem } from '@/services/problems';
import { now } from '@/utils/dates';
import { safeFileName, splitEnding, uniqueName } from '@/utils/fileNames';
import { jobQueue } from '@/utils/jobQueue';

import { soleAudit } from './deletePoint';
import { addToHistory, AUDITOR } from './history';

/** A temporary file. */
export type Arrival = Pick<LabelledFile, 'uri' | 'name'> & Partial<LabelledFile>;
type Content = Omit<Evidence, 'id' | 'pointId' | 'addedAt'>;

/** One picture at a time is in memory. */
const arriving = jobQueue();

/** Drawn anew like every photo, which leaves the place where it was taken behind. */
function addPicture({ uri, name }: Arrival, add: AddFile): Promise<Content> {
  return withPicture(uri, async (picture) => {
    const jpeg = await picture.jpeg(limits.photoLongSide, PHOTO_QUALITY);
    const file = await keepJpeg(jpeg, add);
    const thumbFile = await keepJpeg(await picture.jpeg(...THUMBNAIL), add);
    return { name: `${splitEnding(name)[0]}.jpg`, mime: 'image/jpeg', file, thumbFile, sizeBytes: jpeg.bytes };
  });
}

async function addContent(arrival: Arrival, add: AddFile): Promise<Content> {
  const mime = await acceptedType({ mime: '', ...arrival, size: await fileStore.sizeOf(arrival.uri) });
  if (kindOf(mime) === 'image') return addPicture(arrival, add);
  const { file, size } = await add(arrival.uri, storedEnding(mime));
  return { name: arrival.name, mime, file, thumbFile: null, sizeBytes: size };
}

async function store(sql: Sql, evidence: Evidence): Promise<string> {
  const { pointId } = evidence;
  await openPoints.get(sql, pointId);
  const taken = (await evidenceOf(sql, pointId)).map(({ name }) => name);
  const name = uniqueName(safeFileName(evidence.name), taken);
  await pointEvidence.insert(sql, { ...evidence, name });
  await addToHistory(sql, pointId, [{ field: 'evidence', from: null, to: name }], AUDITOR);
  await touchPoint(sql, pointId);
  return name;
}

/** Adds one file, whatever the state of the audits that show the point, and releases it. Returns its name there. */
export function addEvidence(pointId: string, arrival: Arrival): Promise<string> {
  return arriving.run(() =>
    withNewFiles(async (add) => {
      const content = await addContent(arrival, add);
      return write((sql) => store(sql, { id: newId(), pointId, addedAt: now(), ...content }));
    }).finally(() => fileStore.release(arrival.uri).catch(reportProblem)),
  );
}

/** The file stays until the chance to undo has passed. */
export async function removeEvidence(id: string): Promise<Undoable> {
  const { evidence, shown } = await write(async (sql) => {
    const found = await pointEvidence.get(sql, id);
    await pointEvidence.remove(sql, id);
    await addToHistory(sql, found.pointId, [{ field: 'evidence', from: found.name, to: null }], AUDITOR);
    await touchPoint(sql, found.pointId);
    return { evidence: found, shown: await shownPoints.select(sql, 'WHERE pointId = ?', found.pointId) };
  });
  return undoableDeletion(soleAudit(shown), filesOfEvidence(evidence), () => write((sql) => store(sql, evidence)));
}

/** For the document viewer. */
export async function documentOrEvidence(sql: Sql, id: string): Promise<AuditDocument | null> {
  const evidence = await pointEvidence.find(sql, id);
  return evidence ? { ...evidence, auditId: null, inReport: false } : documents.find(sql, id);
}
