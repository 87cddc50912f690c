import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

import { slotRef } from '@/domain/audits/slots';
import { changeAnswer } from '@/services/audits/answers';
import { flushDrafts } from '@/services/autosave';
import { saveCatalogue } from '@/services/catalogues/customCatalogues';
import { write } from '@/services/db/database';
import { audits, documentLinks, documents, inks } from '@/services/db/tables';
import { addSignature } from '@/services/ink/signatures';
import { withNewFiles } from '@/services/media/mediaFiles';
import { addPoint } from '@/services/points/points';

import { fileStore } from '../standIns/fileStore';
import { addAudit, workbookOf } from './device';

const AT = '2027-01-06T14:30:00.000Z';

/** The slot of the question with this number. */
export async function slotAt(auditId, number, scope = '') {
  return (await workbookOf(auditId)).slots.find((slot) => slot.question.number === number && slot.scope === scope);
}

export async function answerAt(auditId, number, change, scope = '') {
  const slot = await slotAt(auditId, number, scope);
  changeAnswer(auditId, slot.key, change);
  await flushDrafts();
  return slot;
}

export const pointAt = (auditId, slot, description, entry = {}) =>
  addPoint(auditId, slot ?? { questionId: null, scope: '' }, {
    description,
    owner: '',
    dueDate: null,
    status: 'Open',
    ...entry,
  });

/** An audit on a new catalogue of `size` questions, ten to an element. */
export async function addCustomAudit(size, { scheme = 'score0to10', downgrade = true, word = '', head = {} } = {}) {
  const elements = Array.from({ length: Math.ceil(size / 10) }, (_, index) => ({
    id: `e${index}`,
    code: `E${index + 1}`,
    title: `Area ${index + 1}${word}`,
    questions: Array.from({ length: Math.min(10, size - index * 10) }, (_, place) => ({
      id: `q${index}-${place}`,
      number: `${index + 1}.${place + 1}`,
      text: `Is workstation ${index * 10 + place + 1} clean, marked and free of parts that do not belong there?${word}`,
      info: '',
      keywords: [],
      isStar: place === 0,
    })),
  }));
  const name = `Workplace check ${size} ${scheme}${word}`;
  const catalogue = await saveCatalogue({ name, language: 'en', scheme, downgrade, elements });
  return addAudit({ kind: 'generic', catalogueId: catalogue.id, title: 'Workplace check', ...head });
}

function storeFile(bytes, extension, insert) {
  return withNewFiles(async (add) => {
    const { file } = await add(await fileStore.scratch(`file.${extension}`, bytes), extension);
    await write((sql) => insert(sql, file));
    return file;
  });
}

const SCRIBBLE = 'M20 70c30-80 50-60 30 0s50-70 60-20 30-30 50-10 30 20 60-15c-20 60 30 30 60 10';

async function storeDrawing(
  insert,
  svg = `<path d="${SCRIBBLE}" fill="none" stroke="#000" stroke-width="3"/>`,
  width = 300,
) {
  const size = { width, height: 100 };
  const drawing = Buffer.from(`<svg width="${width}" height="100">${svg}</svg>`);
  const png = await sharp(drawing).flatten({ background: 'white' }).png().toBuffer();
  return storeFile(png, 'png', (sql, file) => insert(sql, { id: randomUUID(), file, ...size }));
}

/** Handwriting at a slot, or with `noteId` in a note. Returns its file. */
export const inkAt = (auditId, { questionId = null, scope = '', noteId = null }) =>
  storeDrawing((sql, image) => inks.insert(sql, { ...image, auditId, questionId, scope, noteId, createdAt: AT }));

/** Also marks the audit as completed, whatever it lacks. Returns the signature's file. */
export const sign = (auditId, role, name, svg?) =>
  storeDrawing(async (sql, image) => {
    await audits.update(sql, auditId, { state: 'Completed' });
    await addSignature(sql, { ...image, auditId, role, name, signedAt: AT });
  }, svg);

/** A document of `ownerId`, or a global one for null, that the audit cites at these slots. */
export function documentAt(auditId, name, slots = [], ownerId = auditId, inReport = false) {
  const id = randomUUID();
  return storeFile('paper', 'bin', async (sql, file) => {
    await documents.insert(sql, {
      id,
      auditId: ownerId,
      name,
      mime: 'text/plain',
      file,
      sizeBytes: 5,
      addedAt: AT,
      inReport,
    });
    await documentLinks.insert(
      sql,
      slots.map((slot) => ({ id: randomUUID(), auditId, documentId: id, ...slotRef(slot) })),
    );
  });
}

/** A process-step audit over "Step 1", "Step 2" and so on, whose ids are "s1", "s2" and so on. */
export function addStepAudit(count, head = {}) {
  const steps = Array.from({ length: count }, (_, index) => ({ id: `s${index + 1}`, name: `Step ${index + 1}` }));
  return addAudit({ kind: 'processStep', productGroupId: 'group', productGroupName: 'Brake lines', steps, ...head });
}

const ENTITIES = { '&lt;': '<', '&gt;': '>', '&quot;': '"', '&amp;': '&' };

/** The text of the HTML that a phone prints, with a blank between its lines and cells. */
export const printedText = (html) =>
  [...html.matchAll(/<text [^>]*>([^<]*)</g)]
    .map(([, text]) => text.replace(/&\w+;/g, (name) => ENTITIES[name]))
    .join(' ');
