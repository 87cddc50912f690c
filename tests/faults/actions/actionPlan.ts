import { decisionsOf, firstChoices, tickAll } from '@/domain/actionPlan/choices';
import { writeCsv } from '@/domain/csv/writeCsv';

import { byId, showing } from '../world';

const exportPlan = ({ audit }) =>
  audit && { run: async (app) => app.planWorkbookFile(await app.loadPlan(audit.id, 'de')), effect() {} };

function importPlan({ audit, dice, shelf }) {
  const answers = audit?.points.slice(0, 3).map((point) => ({ point, rootCause: dice.text() })) ?? [];
  if (answers.length === 0 || answers.some(({ point, rootCause }) => point.rootCause === rootCause)) return null;
  const rows = answers.map(({ point, rootCause }) => [`plan1/${audit.id}/${point.id}/--------/0-0-0-0-0-0`, rootCause]);
  const content = writeCsv([['Row ID (do not change)', 'Root cause'], ...rows], 'en', { guardFormulas: false });
  return {
    switchesData: true,
    async run(app) {
      const plan = await app.openPlan(await app.incomingFile('Reply.csv', content), audit.id);
      if (plan.error) throw plan.error;
      await app.applyPlan(plan, decisionsOf(tickAll(firstChoices(plan.review), true)));
    },
    // Lets `undoReplace` take this back too.
    afterwards({ rows: { auditUndos } }) {
      const undo = auditUndos.find(({ withinAudit }) => withinAudit === audit.id)?.content;
      if (undo && !shelf.beforeReplace.has(undo)) shelf.beforeReplace.set(undo, audit);
    },
    effect(world, own) {
      own.documents.push({ name: 'Reply.csv', content, inReport: false });
      for (const { point, rootCause } of answers) {
        for (const { points } of showing(world, point)) Object.assign(byId(points, point.id), { rootCause });
      }
    },
  };
}

export const actionPlanActions = { exportPlan, importPlan };
