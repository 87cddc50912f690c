import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { rowsOf } from '../support/zips';

export const WHOLE_AUDIT = '@';
export const BLANK = { rating: null, notEvaluated: false, notYetDue: false, finding: '' };

const slotOf = ({ questionId, scope }) => `${questionId ?? ''}@${scope}`;
const those = (rows, column, value) => rows.filter((row) => row[column] === value);

export function placementOf(key) {
  const [questionId, scope] = key.split('@');
  return { questionId: questionId || null, scope };
}

function catalogueOf(rows, { id, familyId, scheme, downgrade }) {
  const codes = new Map(those(rows.elements, 'catalogueId', id).map((element) => [element.id, element.code]));
  const questions = those(rows.questions, 'catalogueId', id).map((question) => ({
    name: question.id,
    element: codes.get(question.elementId),
    isStar: question.isStar === 1,
    tracks: JSON.parse(question.tracks),
  }));
  return { id, familyId, scheme, downgrade: downgrade === 1, questions };
}

function auditOf(rows, audit, documentOf) {
  const { id, seriesId, kind, state, title, strengths, pointCounter } = audit;
  const own = (table) => those(rows[table], 'auditId', id);
  const answers = own('answers').map((row) => [
    slotOf(row),
    { rating: row.rating, notEvaluated: row.notEvaluated === 1, notYetDue: row.notYetDue === 1, finding: row.finding },
  ]);
  const inksOf = (noteId) => those(own('inks'), 'noteId', noteId).map((ink) => ({ id: ink.id, slot: slotOf(ink) }));
  return {
    ...{ id, seriesId, kind, state, title, strengths, pointCounter },
    ruleSet: audit.ruleSet,
    elements: JSON.parse(audit.elements),
    onlySlots: JSON.parse(audit.onlySlots),
    tracks: JSON.parse(audit.tracks),
    steps: JSON.parse(audit.steps),
    catalogue: catalogueOf(rows, those(rows.catalogues, 'id', audit.catalogueId)[0]),
    history: JSON.parse(audit.history).map(({ id: auditId, title, percent, grade, followedUp }) => ({
      auditId,
      title,
      percent,
      grade,
      ...(followedUp && { followedUp }),
    })),
    earlier: Object.fromEntries(own('earlierAnswers').map((row) => [slotOf(row), row.rating])),
    answers: Object.fromEntries(answers),
    inks: inksOf(null),
    notes: own('notes').map((note) => ({ id: note.id, slot: slotOf(note), text: note.text, inks: inksOf(note.id) })),
    points: own('shownPoints').map((shown) => {
      const {
        id: pointId,
        originId,
        seq,
        description,
        status,
        rootCause,
        effect,
      } = byId(rows.openPoints, shown.pointId);
      const evidence = those(rows.pointEvidence, 'pointId', pointId).map((row) => ({
        id: row.id,
        content: documentOf(row).content,
      }));
      return { id: pointId, originId, slot: slotOf(shown), seq, description, status, rootCause, effect, evidence };
    }),
    photos: own('photos').map((photo) => ({
      id: photo.id,
      slot: slotOf(photo),
      width: photo.baseWidth,
      caption: photo.caption,
      inReport: photo.inReport === 1,
      marks: JSON.parse(photo.edits)?.marks.length ?? 0,
    })),
    signatures: own('signatures')
      .filter(({ versionId }) => !byId(rows.reportVersions, versionId).supersededOn)
      .map((signature) => ({ id: signature.id, role: signature.role, by: signature.name })),
    versions: own('reportVersions').length,
    timetable: own('auditPlans')[0]?.timetable ?? '',
    documents: own('documents').map(documentOf),
    links: own('documentLinks').map((link) => ({ slot: slotOf(link), documentId: link.documentId })),
  };
}

/** What lies on the disk, read without the app's code. `world` is the user's work, in the form that actions predict. */
export function readDisk(root) {
  const rows = rowsOf(readFileSync(path.join(root, 'data/audits.db')));
  const media = path.join(root, 'data/media');
  const files = new Map(readdirSync(media).map((name) => [name, readFileSync(path.join(media, name))]));
  const documentOf = ({ id, name, file, inReport }) => ({
    id,
    inReport: inReport === 1,
    name: name.replace(/ \(\d+\)/, ''),
    content: `${files.get(file)}`,
  });
  const listed = rows.catalogues.filter(({ status }) => status !== 'superseded');
  const world = {
    audits: rows.audits.map((audit) => auditOf(rows, audit, documentOf)),
    documents: those(rows.documents, 'auditId', null).map(documentOf),
    catalogues: listed.map((row) => ({ ...catalogueOf(rows, row), archived: row.status === 'archived' })),
    groups: rows.productGroups.map(({ id, name }) => ({
      id,
      name,
      steps: those(those(rows.processSteps, 'groupId', id), 'archived', 0).map((step) => step.name),
    })),
  };
  return { rows, files, world };
}

/** A world without generated ids, order and blank answers, which no action can predict. */
export function essence(value) {
  if (Array.isArray(value)) {
    const items = value.map(essence).map((item) => [JSON.stringify(item), item]);
    return items.sort(([a], [b]) => (a < b ? -1 : 1)).map(([, item]) => item);
  }
  if (value === null || typeof value !== 'object') return value;
  const isBlank = (part) => part && Object.entries(BLANK).every(([field, blank]) => part[field] === blank);
  const kept = Object.keys(value).filter((key) => !/^id$|Id$/.test(key) && !isBlank(value[key]));
  return Object.fromEntries(kept.sort().map((key) => [key, essence(value[key])]));
}

export const copyOf = (value) => JSON.parse(JSON.stringify(value));
export const byId = (items, id) => items.find((item) => item.id === id);
export const showing = (world, { id }) => world.audits.filter(({ points }) => byId(points, id));
export const isOpen = (audit) => audit !== undefined && audit.state !== 'Completed';

/** Takes the items out of the list, and returns them. */
export function takeOut(items, isUnwanted) {
  const taken = items.filter(isUnwanted);
  items.splice(0, items.length, ...items.filter((item) => !taken.includes(item)));
  return taken;
}
