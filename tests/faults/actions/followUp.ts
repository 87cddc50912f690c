import { translator } from '@/config/texts';

import { alignPoints } from '../series';
import { byId, showing, takeOut } from '../world';

/** Applies `change` to the point wherever it is shown. */
const inPoint = (point, change) => (world) =>
  showing(world, point).forEach((own) => change(byId(own.points, point.id)));

function supplierAnswers({ audit, dice }) {
  const point = dice.pick(audit?.points ?? []);
  if (!point) return null;
  const rootCause = dice.text();
  return {
    run: (app) => app.write((sql) => app.revisePoint(sql, point.id, { rootCause }, { party: 'supplier' })),
    effect: inPoint(point, (own) => Object.assign(own, { rootCause })),
  };
}

function verifyOnSite({ audit, dice }) {
  const point = dice.pick(audit?.points ?? []);
  if (!point) return null;
  const effect = dice.pick(['effective', 'ineffective']);
  const status = effect === 'effective' ? 'Done' : point.status.replace('Done', 'Open');
  return {
    run: async (app) => void (await app.verifyPoint(point.id, audit.id, effect, translator('en'))),
    effect(world, own) {
      inPoint(point, (shown) => Object.assign(shown, { effect, status }))(world);
      if (status !== point.status) alignPoints(own, world);
    },
  };
}

function addEvidence({ audit, dice }) {
  const point = dice.pick(audit?.points ?? []);
  if (!point) return null;
  const content = dice.text();
  return {
    run: async (app) => void (await app.addEvidence(point.id, await app.incomingFile('Record.txt', content))),
    effect: inPoint(point, (own) => (own.evidence = [...own.evidence, { id: 'new', content }])),
  };
}

function removeEvidence({ audit, dice }) {
  const point = dice.pick(audit?.points.filter(({ evidence }) => evidence.length > 0) ?? []);
  if (!point) return null;
  const gone = dice.pick(point.evidence);
  return {
    run: (app) => app.removeEvidence(gone.id),
    effect: inPoint(point, (own) => takeOut(own.evidence, ({ id }) => id === gone.id)),
    undone: inPoint(point, (own) => (own.evidence = [...own.evidence, gone])),
  };
}

export const followUpActions = { supplierAnswers, verifyOnSite, addEvidence, removeEvidence };
