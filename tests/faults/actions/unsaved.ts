import { byId } from '../world';

/** It is no part of the saved work, so its row is looked at apart: as before or as entered, and the latter once stored. */
function enterUnsaved({ audit, dice, rows: before }) {
  const [id, value] = [`head:${audit?.id ?? 'new'}`, dice.oneIn(3) ? undefined : dice.text()];
  const valueIn = (rows) => JSON.parse(byId(rows.unsavedWork, id)?.content ?? '{}').value;
  let isStored = false;
  return {
    async run(app) {
      const route = { name: 'AuditForm', params: { auditId: audit?.id } };
      app.keepWork({ id, label: 'audits.editHead', route, value: value ?? '' });
      if (value === undefined) app.endWork(id);
      await app.flushDrafts();
      isStored = true;
    },
    effect() {},
    afterwards: ({ rows }, struck) =>
      expect(isStored && struck !== 'kill' ? [value] : [value, valueIn(before)]).toContain(valueIn(rows)),
  };
}

export const unsavedActions = { enterUnsaved };
