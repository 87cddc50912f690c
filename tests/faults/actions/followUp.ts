import { translator } from '@/config/texts';

import { alignPoints } from '../series';
import { byId, showing, takeOut } from '../world';
import { apart } from './apart';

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

function agreeInMeeting({ audit, dice }) {
  const point = dice.pick(audit?.points ?? []);
  if (!point) return null;
  const description = dice.text();
  return {
    run: (app) => app.agreePoint(point.id)({ description }),
    effect: inPoint(point, (own) => Object.assign(own, { description })),
  };
}

/** The supplier says "done", or the auditor rejects what was said so. */
function claimOrReject({ audit, dice, rows }) {
  const { id } = dice.pick(audit?.points.filter(({ status }) => status !== 'Done') ?? []) ?? {};
  if (!id) return null;
  const read = ({ openPoints }) => byId(openPoints, id).claim;
  if (read(rows) === 'pending')
    return apart(rows, read, 'rejected', (app) => app.judgeClaim(id, 'rejected', 'No record'));
  return apart(rows, read, 'pending', (app) =>
    app.write((sql) => app.revisePoint(sql, id, { status: 'Done' }, { party: 'supplier' })),
  );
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

export const followUpActions = {
  supplierAnswers,
  agreeInMeeting,
  claimOrReject,
  verifyOnSite,
  addEvidence,
  removeEvidence,
};
