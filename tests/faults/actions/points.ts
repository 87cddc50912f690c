import { handwritten } from '../../support/handwriting';
import { hasSlot } from '../oracle';
import { alignPoints } from '../series';
import { BLANK, byId, isOpen, placementOf, showing, takeOut, WHOLE_AUDIT } from '../world';

/** What comes back to a question that has gone belongs to the audit as a whole. */
export const stillAt = (audit, slot) => (hasSlot(audit, slot) ? slot : WHOLE_AUDIT);

function addPoint({ audit, place, dice }) {
  if (!audit) return null;
  const entry = { description: dice.text(), status: 'Open' };
  return {
    run: (app) => app.addPoint(audit.id, placementOf(place), { ...entry, owner: '', dueDate: '2027-02-01' }),
    effect(world, own) {
      own.points.push({
        ...entry,
        id: 'new',
        slot: place,
        seq: ++own.pointCounter,
        rootCause: '',
        effect: null,
        evidence: [],
      });
      alignPoints(own, world);
    },
  };
}

function setPointStatus({ audit, dice }) {
  const point = dice.pick(audit?.points ?? []);
  if (!point) return null;
  const become = (status) => (world) => {
    for (const own of showing(world, point)) byId(own.points, point.id).status = status;
    for (const own of showing(world, point)) alignPoints(own, world);
  };
  const status = dice.pick(['Open', 'InProgress', 'Done']);
  return { run: (app) => app.setPointStatus(point.id, status), effect: become(status), undone: become(point.status) };
}

function deletePoint({ audit, dice, world: before }) {
  const point = dice.pick(audit?.points ?? []);
  if (!point) return null;
  return {
    run: (app) => app.deletePoint(point.id),
    effect: (world) => world.audits.forEach(({ points }) => takeOut(points, ({ id }) => id === point.id)),
    undone(world) {
      for (const { id, points } of showing(before, point)) {
        const own = byId(world.audits, id);
        own?.points.push({ ...point, slot: stillAt(own, byId(points, point.id).slot) });
      }
      for (const own of showing(world, point)) alignPoints(own, world);
    },
  };
}

const noteRef = (audit, { id }) => ({ id, auditId: audit.id, createdAt: '2027-01-06T09:00:00.000Z' });

function addInk({ audit, slot, dice }) {
  if (!audit) return null;
  const note = dice.oneIn(3) && dice.pick(audit.notes);
  const target = note ? { note: noteRef(audit, note) } : { auditId: audit.id, slot: placementOf(slot) };
  return {
    run: (app) => app.saveInk(target, handwritten('L')),
    effect(_world, own) {
      if (note) return byId(own.notes, note.id)?.inks.push({ slot: WHOLE_AUDIT });
      if (!isOpen(own)) return;
      own.state = 'InProgress';
      own.inks.push({ slot });
    },
  };
}

function deleteInk({ audit, dice, rows }) {
  const ink = dice.pick(audit?.inks ?? []);
  if (!ink) return null;
  return {
    run: (app) => app.deleteInk({ auditId: audit.id, slot: placementOf(ink.slot) }, byId(rows.inks, ink.id)),
    effect: (_world, own) => isOpen(own) && takeOut(own.inks, ({ id }) => id === ink.id),
    undone: (_world, own) => isOpen(own) && hasSlot(own, ink.slot) && own.inks.push(ink),
  };
}

function deleteNote({ audit, dice }) {
  const note = dice.pick(audit?.notes ?? []);
  if (!note) return null;
  return {
    run: (app) => app.deleteNote(noteRef(audit, note)),
    effect: (_world, own) => takeOut(own.notes, ({ id }) => id === note.id),
    undone: (_world, own) => own?.notes.push(hasSlot(own, note.slot) ? note : { ...note, slot: WHOLE_AUDIT }),
  };
}

function placeNote({ audit, slot, dice }) {
  const note = dice.pick(audit?.notes ?? []);
  if (!note) return null;
  return {
    run: (app) => app.placeNote(noteRef(audit, note), placementOf(slot)),
    effect: (_world, own) => Object.assign(byId(own.notes, note.id) ?? {}, { slot }),
  };
}

function noteToFinding({ audit, slot, dice }) {
  const note = dice.pick(audit?.notes ?? []);
  if (!note) return null;
  return {
    run: async (app) => void (await app.noteToFinding(noteRef(audit, note), placementOf(slot))),
    effect(_world, own) {
      if (!isOpen(own)) return;
      const [{ text, inks }] = takeOut(own.notes, ({ id }) => id === note.id);
      const answer = { ...BLANK, ...own.answers[slot] };
      const finding = [answer.finding.trimEnd(), text.trim()].filter(Boolean).join('\n');
      own.answers[slot] = { ...answer, finding };
      own.inks.push(...inks.map((ink) => ({ ...ink, slot })));
      own.state = 'InProgress';
    },
  };
}

export const pointActions = {
  addPoint,
  setPointStatus,
  deletePoint,
  addInk,
  deleteInk,
  deleteNote,
  placeNote,
  noteToFinding,
};
