import path from 'node:path';

import { hasSlot } from '../oracle';
import { byId, placementOf, takeOut } from '../world';

const documentsAt = (world, place) => (place === null ? world : byId(world.audits, place))?.documents;

function link(own, slot, documentId) {
  const isLinked = own.links.some((other) => other.slot === slot && other.documentId === documentId);
  if (!isLinked && hasSlot(own, slot)) own.links.push({ slot, documentId });
}

function keepRevision(audit, document) {
  const links = audit.links.filter(({ documentId }) => documentId === document.id);
  if (audit.state !== 'Completed' || links.length === 0) return;
  audit.documents.push({ ...document, id: undefined });
  for (const cited of links) cited.documentId = undefined;
}

function importDocument({ audit, slot, dice, rows, world: now }) {
  const place = dice.oneIn(3) ? null : (audit?.id ?? null);
  const replaced = dice.oneIn(3) ? dice.pick(documentsAt(now, place)) : undefined;
  if (replaced && byId(rows.documents, replaced.id).name !== replaced.name) return null;
  if (replaced && documentsAt(now, place).filter(({ name }) => name === replaced.name).length > 1) return null;
  const document = { name: replaced?.name ?? `${dice.word()}.txt`, content: dice.text() };
  const cites = place !== null && dice.oneIn(2);
  return {
    async run(app) {
      const options = { clash: 'replace', slot: cites ? placementOf(slot) : undefined };
      const [{ error }] = await app.addDocuments(place, { [document.name]: document.content }, options);
      if (error) throw error;
    },
    effect(world, own) {
      if (replaced && place === null) for (const other of world.audits) keepRevision(other, replaced);
      if (replaced) Object.assign(byId(documentsAt(world, place), replaced.id), document);
      else documentsAt(world, place).push({ ...document, inReport: false });
      if (cites) link(own, slot, replaced?.id);
    },
  };
}

/** An action on one of the audit's documents, or on a general one. */
const onDocument = (plan) => (scene) => {
  const place = scene.dice.oneIn(2) ? null : scene.audit?.id;
  const document = scene.audit && scene.dice.pick(documentsAt(scene.world, place));
  return document && plan(document, place, scene);
};

const citeDocument = onDocument((document, _place, { audit, slot }) => ({
  run: (app) => app.linkDocument(audit.id, placementOf(slot), document.id),
  effect: (_world, own) => link(own, slot, document.id),
}));

function unciteDocument({ audit, dice }) {
  const { slot, documentId } = dice.pick(audit?.links ?? []) ?? {};
  if (!slot) return null;
  return {
    run: (app) => app.unlinkDocument(audit.id, placementOf(slot), documentId),
    effect: (_world, own) => takeOut(own.links, (other) => other.slot === slot && other.documentId === documentId),
    undone: (world, own) =>
      own && byId([...own.documents, ...world.documents], documentId) && link(own, slot, documentId),
  };
}

const renameDocument = onDocument((document, place, { dice }) => {
  const name = dice.word() + path.extname(document.name);
  return {
    run: (app) => app.renameDocument(document.id, name),
    effect: (world) => Object.assign(byId(documentsAt(world, place), document.id), { name }),
  };
});

const markDocument = onDocument(
  ({ id, inReport }, place) =>
    place && {
      run: (app) => app.setDocumentInReport(id, !inReport),
      effect: (world) => Object.assign(byId(documentsAt(world, place), id), { inReport: !inReport }),
    },
);

const moveDocument = onDocument((document, place, { audit }) => {
  const target = place === null ? audit.id : null;
  const cites = ({ id, links }) => id !== target && links.some(({ documentId }) => documentId === document.id);
  return {
    run: (app) => app.moveDocuments([document.id], target),
    effect(world) {
      if (target !== null && world.audits.some(cites)) return;
      takeOut(documentsAt(world, place), ({ id }) => id === document.id);
      documentsAt(world, target).push({ ...document, inReport: false });
    },
  };
});

const deleteDocument = onDocument((document, place, { world: before }) => {
  const isToIt = ({ documentId }) => documentId === document.id;
  return {
    run: (app) => app.deleteDocuments([document.id]),
    effect(world) {
      takeOut(documentsAt(world, place), ({ id }) => id === document.id);
      for (const { links } of world.audits) takeOut(links, isToIt);
    },
    undone(world) {
      if (!documentsAt(world, place)) return;
      documentsAt(world, place).push(document);
      for (const own of world.audits) {
        for (const { slot } of byId(before.audits, own.id)?.links.filter(isToIt) ?? []) link(own, slot, document.id);
      }
    },
  };
});

export const documentActions = {
  ...{ importDocument, citeDocument, unciteDocument },
  ...{ renameDocument, markDocument, moveDocument, deleteDocument },
};
