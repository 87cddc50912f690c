import { byId } from '../world';
import { apart } from './apart';

function enterUnsaved({ audit, dice, rows }) {
  const [id, value] = [`head:${audit?.id ?? 'new'}`, dice.oneIn(3) ? undefined : dice.text()];
  const read = ({ unsavedWork }) => JSON.parse(byId(unsavedWork, id)?.content ?? '{}').value;
  return apart(rows, read, value, async (app) => {
    const route = { name: 'AuditForm', params: { auditId: audit?.id } };
    app.keepWork({ id, label: 'audits.editHead', route, value: value ?? '' });
    if (value === undefined) app.endWork(id);
    await app.flushDrafts();
  });
}

export const unsavedActions = { enterUnsaved };
