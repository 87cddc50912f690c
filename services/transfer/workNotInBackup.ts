import { workOf, type Difference } from '@/domain/changes/differences';
import { compareRows, FINGERPRINT } from '@/services/db/changes/changeRows';
import type { Sql } from '@/services/db/sql';
import { changes } from '@/services/db/tables';

/** Names of what the device has, by kind. */
export type NamedWork = Record<'audits' | 'documents' | 'catalogues' | 'productGroups' | 'tags', string[]>;

export interface WorkNotInBackup {
  lacking: NamedWork;
  /** Differs, but was begun before changes were recorded. */
  unclear: NamedWork;
}

/** Over `asked`, which lists the differing rows. Only what is on the device can be lost. */
const NAMES: Record<keyof NamedWork, string> = {
  audits: `SELECT title AS name FROM audits WHERE id IN (
    SELECT ownerId FROM asked UNION SELECT auditId FROM shownPoints WHERE pointId IN (SELECT ownerId FROM asked))`,
  documents: 'SELECT name FROM documents WHERE auditId IS NULL AND id IN (SELECT id FROM asked)',
  catalogues: `SELECT wording ->> language ->> 'name' AS name FROM catalogues
    WHERE status <> 'superseded' AND id IN (SELECT id FROM asked)`,
  productGroups: `SELECT name FROM productGroups WHERE id IN (
    SELECT id FROM asked UNION SELECT groupId FROM processSteps WHERE id IN (SELECT id FROM asked))`,
  tags: 'SELECT DISTINCT word AS name FROM tags WHERE id IN (SELECT id FROM asked)',
};

async function nameWork(live: Sql, differences: Difference[]): Promise<NamedWork> {
  const asked = JSON.stringify(differences.map(({ ownerId, rowKey }) => [ownerId, rowKey]));
  const named: [string, string[]][] = [];
  for (const [kind, query] of Object.entries(NAMES)) {
    const rows = await live.all<{ name: string }>(
      `WITH asked (ownerId, id) AS (SELECT value ->> 0, value ->> 1 ->> 0 FROM json_each(?)) ${query} ORDER BY name`,
      asked,
    );
    named.push([kind, rows.map(({ name }) => name)]);
  }
  return Object.fromEntries(named) as NamedWork;
}

const fingerprints = (sql: Sql): Promise<{ ownerId: string; print: string }[]> =>
  sql.all(`SELECT ownerId, ${FINGERPRINT} AS print FROM changes GROUP BY ownerId`);

/** What restoring this backup would lose. */
export async function workNotInBackup(live: Sql, copy: Sql): Promise<WorkNotInBackup> {
  const backedUp = new Map((await fingerprints(copy)).map(({ ownerId, print }) => [ownerId, print]));
  const owners = (await fingerprints(live)).filter(({ ownerId, print }) => backedUp.get(ownerId) !== print);
  const clause = 'WHERE ownerId IN (SELECT value FROM json_each(?))';
  const refs = await changes.select(live, clause, JSON.stringify(owners.map(({ ownerId }) => ownerId)));
  const differences = await compareRows(live, copy, refs);
  // What the backup never had is lost, however old it is.
  const unknown = differences.filter(({ ahead }) => ahead === 'unknown');
  const lacking = [...workOf('ours', differences), ...unknown.filter(({ theirs }) => !theirs.values)];
  const lackingOwners = new Set(lacking.map(({ ownerId }) => ownerId).filter(Boolean));
  const unclear = unknown.filter(({ ownerId, theirs }) => theirs.values && !lackingOwners.has(ownerId));
  return { lacking: await nameWork(live, lacking), unclear: await nameWork(live, unclear) };
}
