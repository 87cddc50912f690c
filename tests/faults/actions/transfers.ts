import { translator } from '@/config/texts';

import { alignSeries } from '../series';
import { byId, copyOf, takeOut } from '../world';

const unchanged = () => {};

/** `shelf` is what lies outside the device, and the work from before the last restore. */
const backUp = ({ shelf, world }) => ({
  run: async (app) => void (shelf.backup = { bytes: await app.backupBytes(), world }),
  effect: unchanged,
});

const restore = ({ shelf, shelf: { backup }, world: before }) =>
  backup && {
    switchesData: true,
    run: (app) => app.restoreFrom(backup.bytes),
    effect: (world) => Object.assign(world, copyOf(backup.world)),
    /** Gets the disk as it is afterwards, whether the action went through or not. */
    afterwards({ rows }) {
      const undo = undoOf(rows);
      if (undo && !shelf.beforeRestore.has(undo)) shelf.beforeRestore.set(undo, before);
    },
  };

const undoOf = (rows) => byId(rows.settings, 'restoreUndo')?.value;

const undoRestore = ({ shelf, rows }) =>
  undoOf(rows) && {
    switchesData: true,
    run: (app) => app.undoRestore(),
    effect: (world) => Object.assign(world, copyOf(shelf.beforeRestore.get(undoOf(rows)))),
  };

const forgetUndo = ({ rows, dice }) =>
  undoOf(rows) && dice.oneIn(3) && { run: (app) => app.forgetRestoreUndo(), effect: unchanged };

function packAudit({ audit, shelf, world }) {
  if (!audit) return null;
  const cited = world.documents.filter(({ id }) => audit.links.some(({ documentId }) => documentId === id));
  const listed = byId(world.catalogues, audit.catalogue.id);
  return {
    run: async (app) => void (shelf.package = { bytes: await app.packageBytes(audit.id), audit, cited, listed }),
    effect: unchanged,
  };
}

function importAudit({ shelf, dice, world: now }) {
  if (!shelf.package || now.audits.length > 5) return null;
  const { bytes, audit, cited, listed } = shelf.package;
  const choice = byId(now.audits, audit.id) ? dice.pick(['replace', 'replace', 'keepBoth']) : 'add';
  // Which side's work on a point wins is left to the tests of a series.
  const elsewhere = now.audits.flatMap(({ id, points }) => (id === audit.id ? [] : points));
  const workOn = ({ status, rootCause, evidence }) => JSON.stringify([status, rootCause, evidence]);
  if (elsewhere.some((point) => workOn(point) !== workOn(byId(audit.points, point.id) ?? point))) return null;
  const title = choice === 'keepBoth' ? translator('en')('transfer.package.copyTitle', audit) : audit.title;
  return {
    switchesData: true,
    run: (app) => app.importFrom(bytes, choice),
    afterwards({ rows }) {
      const undo = rows.auditUndos.find(({ withinAudit }) => withinAudit === audit.id)?.content;
      if (undo && !shelf.beforeReplace.has(undo)) shelf.beforeReplace.set(undo, byId(now.audits, audit.id));
    },
    effect(world) {
      const [replaced] = takeOut(world.audits, ({ id }) => choice === 'replace' && id === audit.id);
      const pointCounter = Math.max(audit.pointCounter, replaced?.pointCounter ?? 0);
      const isGeneralHere = ({ id, content }) =>
        byId(world.documents, id)?.content === content && audit.links.some(({ documentId }) => documentId === id);
      const documents = [...audit.documents, ...cited].filter((document) => !isGeneralHere(document));
      world.audits.push(copyOf({ ...audit, title, documents, pointCounter }));
      if (choice !== 'keepBoth') alignSeries(world.audits.at(-1), world);
      const isHere = ({ familyId }) => familyId === audit.catalogue.familyId;
      const isKnown = now.audits.some(({ catalogue }) => catalogue.id === audit.catalogue.id);
      if (listed && !isKnown && !world.catalogues.some(isHere)) world.catalogues.push(listed);
    },
  };
}

const undoReplace = ({ audit, shelf, rows, world: now }) => {
  const undo = rows.auditUndos.find(({ withinAudit }) => withinAudit === audit?.id);
  const earlier = undo && shelf.beforeReplace.get(undo.content);
  // What happens to shared points and to general documents is left to the tests of the undo.
  const isAlone = earlier && now.audits.every(({ id, seriesId }) => id === audit.id || seriesId !== audit.seriesId);
  if (!isAlone || earlier.links.length > 0 || !byId(now.catalogues, earlier.catalogue.id)) return null;
  return {
    switchesData: true,
    run: (app) => app.undoInAudit(audit.id),
    effect: (_world, own) => Object.assign(own, copyOf(earlier), { pointCounter: own.pointCounter }),
  };
};

const exportReport = ({ audit }) =>
  audit && { run: async (app) => app.reportFiles(await app.loadReport(audit.id, 'de')), effect: unchanged };

export const transferActions = {
  backUp,
  restore,
  undoRestore,
  forgetUndo,
  packAudit,
  importAudit,
  undoReplace,
  exportReport,
};
