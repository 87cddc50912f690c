import { hasSlot, mayComplete, resultOf } from './oracle';
import { byId, WHOLE_AUDIT } from './world';

const filesNamedIn = (rows) =>
  Object.values(rows).flatMap((table) =>
    table.flatMap((row) =>
      Object.keys(row).flatMap((column) => (/^file$|File$/.test(column) ? (row[column] ?? []) : [])),
    ),
  );

function checkAudit(audit, row) {
  const { percent, grade, band, answered, evaluated, total, scopeResults } = row;
  const stored = { percent, grade, band, answered, evaluated, total, scopeResults: JSON.parse(scopeResults) };
  expect(stored).toEqual(resultOf(audit));
  if (audit.state === 'Completed') expect(mayComplete(audit)).toBe(true);
  else expect(audit.signatures).toEqual([]);

  const attached = [...audit.photos, ...audit.points, ...audit.inks, ...audit.links].map(({ slot }) => slot);
  const places = [...Object.keys(audit.answers), ...attached].filter((slot) => slot !== WHOLE_AUDIT);
  expect({ atNoQuestion: places.filter((slot) => !hasSlot(audit, slot)) }).toEqual({ atNoQuestion: [] });
}

/** What must hold whatever the user did. `mayHoldFiles` allows files that wait for an Undo. */
export function checkDisk({ rows, files, world }, { mayHoldFiles }) {
  const named = new Set(filesNamedIn(rows));
  expect({
    missing: [...named].filter((name) => !files.get(name)?.length),
    stray: mayHoldFiles ? [] : [...files.keys()].filter((name) => !named.has(name)),
    waitingShots: rows.shots,
  }).toEqual({ missing: [], stray: [], waitingShots: [] });

  const places = rows.photos.map(
    ({ auditId, questionId, scope, position }) => `${[auditId, questionId, scope, position]}`,
  );
  expect(places).toEqual([...new Set(places)]);
  for (const audit of world.audits) checkAudit(audit, byId(rows.audits, audit.id));
}
