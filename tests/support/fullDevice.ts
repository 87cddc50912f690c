import { randomUUID } from 'node:crypto';

import { translator } from '@/config/texts';
import { rate } from '@/domain/audits/answer';
import { WHOLE_AUDIT } from '@/domain/audits/slots';
import { NO_EDITS } from '@/domain/photos/edits';
import { saveTimetable } from '@/services/auditPlan/auditPlan';
import { completeAudit } from '@/services/audits/lifecycle';
import { startNextMilestone } from '@/services/audits/milestones';
import { read, write } from '@/services/db/database';
import { pointsOfAudit } from '@/services/db/pointRows';
import { catalogues, shots } from '@/services/db/tables';
import { saveEdits } from '@/services/editor/saveEdits';
import { addTags } from '@/services/keywords/tags';
import { withNewFiles } from '@/services/media/mediaFiles';
import { newNote, saveNoteText } from '@/services/notes/notes';
import { setInReport } from '@/services/photos/arrange';
import { addEvidence } from '@/services/points/evidence';
import { changePoint, revisePoint } from '@/services/points/points';
import { setLogo } from '@/services/report/logo';
import { setPreference } from '@/services/settings';
import { saveGroup } from '@/services/steps/productGroups';

import { fileStore } from '../standIns/fileStore';
import { incomingFile } from '../standIns/picker';
import { addAudit, rateAll, workbookOf } from './device';
import { addTestPhoto, plainPicture } from './photos';
import { addCustomAudit, answerAt, documentAt, inkAt, pointAt, sign, slotAt } from './reports';

const ARROW = {
  kind: 'arrow',
  color: 'red',
  size: 8,
  points: [
    { x: 20, y: 20 },
    { x: 200, y: 150 },
  ],
};

async function followUpPoint(auditId, photoId) {
  const [point] = await read((sql) => pointsOfAudit(sql, auditId));
  const answer = { rootCause: 'The role was never assigned', status: 'Done' };
  await write((sql) => revisePoint(sql, point.id, answer, { party: 'supplier', source: 'Action plan.xlsx' }));
  await addEvidence(point.id, await incomingFile('Appointment.txt', 'Project lead named'));
  await addEvidence(point.id, await incomingFile('Notice board.jpg', await plainPicture('#ee6677')));
  await changePoint(point.id, {}, { auditId, photoIds: [photoId] });
}

/** Two milestones of a project. The later one has a row in every table that belongs to an audit, except shots. */
async function addProject() {
  const head = { kind: 'development', organisation: 'Example Plastics', project: 'Door module', milestone: 'concept' };
  const concept = await addAudit({ ...head, title: 'Door module, concept' });
  await rateAll(concept, () => 8);
  await pointAt(concept, await slotAt(concept, '2.1'), 'Name a project lead', { owner: 'Quality manager' });
  await completeAudit(concept);

  const freeze = await startNextMilestone(concept, translator('en'));
  await rateAll(freeze);
  const slot = await answerAt(freeze, '2.2', { ...rate(6), finding: 'Maß zu groß; "Öl" prüfen 🔧' });
  const photo = await addTestPhoto(freeze, slot);
  await saveEdits(photo.id, { ...NO_EDITS, marks: [{ ...ARROW, kind: 'blackout' }, ARROW] });
  await followUpPoint(freeze, photo.id);
  await setInReport(freeze, (await addTestPhoto(freeze, WHOLE_AUDIT, await plainPicture('#228833'))).id, true);
  await addTestPhoto(freeze, WHOLE_AUDIT, await plainPicture('#aa3377'));
  await inkAt(freeze, slot);
  const note = newNote(freeze);
  await saveNoteText(note, 'Private: ask about the night shift');
  await inkAt(freeze, { noteId: note.id });
  await documentAt(freeze, 'Prüfplan.txt', [slot], freeze, true);
  await documentAt(freeze, 'Customer requirements.txt', [slot], null);
  await saveTimetable(freeze, '8:30 Opening meeting');
  await completeAudit(freeze);
  await sign(freeze, 'leadAuditor', 'Lead auditor');
  return { concept, freeze };
}

async function addStepAudit() {
  const steps = [{ id: randomUUID(), name: 'Bending' }];
  const group = await saveGroup({ id: randomUUID(), name: 'Brake lines', note: '', steps });
  const choice = { productGroupId: group.id, productGroupName: group.name, steps };
  return addAudit({ kind: 'processStep', title: 'Bending cell', ...choice });
}

/** Work of every kind, made by the real services. Returns the audits' ids. */
export async function fillDevice() {
  await setPreference('auditorName', 'Lead auditor');
  await setLogo(await incomingFile('Logo.jpg', await plainPicture('#004488', 120, 40)));
  const project = await addProject();
  const custom = await addCustomAudit(3);
  await rateAll(custom, (_slot, index) => [10, 8, 6][index]);
  await addTestPhoto(custom, await slotAt(custom, '1.3'), await plainPicture('#ccbb44'));
  const { audit, slots } = await workbookOf(custom);
  await addTags(
    (await read((sql) => catalogues.get(sql, audit.catalogueId))).familyId,
    slots[0].questionId,
    'Tidiness',
  );
  await documentAt(null, 'Travel plan.txt');
  return { ...project, custom, steps: await addStepAudit() };
}

/** A shot as a kill leaves it: safe, but not yet a photo. Returns its id. */
export function addWaitingShot(auditId) {
  return withNewFiles(async (add) => {
    const { file } = await add(await fileStore.scratch('shot.jpg', await plainPicture('#66ccee')), 'shot');
    const shot = { id: randomUUID(), auditId, ...WHOLE_AUDIT, file, name: '', takenAt: '2027-01-06T09:00:00.000Z' };
    await write((sql) => shots.insert(sql, shot));
    return shot.id;
  });
}
