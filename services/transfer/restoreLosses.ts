import { unlessDamaged } from '@/services/db/damage';
import type { Sql } from '@/services/db/sql';

/** For each kind of thing beside the audits: its name, and a text that differs whenever the thing does. */
const LISTS = {
  documents: 'SELECT name, json_array(id, file, name) AS content FROM documents ORDER BY addedAt DESC',
  catalogues: `SELECT (SELECT value ->> 'name' FROM json_each(wording)) AS name, json_array(id, wording, scheme, downgrade,
      (SELECT json_group_array(json_array(code, wording))
         FROM (SELECT * FROM elements WHERE catalogueId = catalogues.id ORDER BY id)),
      (SELECT json_group_array(json_array(number, isStar, wording))
         FROM (SELECT * FROM questions WHERE catalogueId = catalogues.id ORDER BY id))) AS content
    FROM catalogues WHERE NOT builtIn AND status <> 'superseded' ORDER BY createdAt DESC`,
  productGroups: `SELECT name, json_array(id, name, note, (SELECT json_group_array(json_array(name, archived))
      FROM (SELECT * FROM processSteps WHERE groupId = productGroups.id ORDER BY position, id))) AS content
    FROM productGroups ORDER BY name`,
  tags: 'SELECT word AS name, json_array(familyId, questionId, word) AS content FROM tags ORDER BY word',
};

export interface Loss {
  kind: keyof typeof LISTS;
  names: string[];
}

type Listed = { name: string; content: string };

/** What this device has beside its audits that the backup lacks, or has in another state. */
export async function restoreLosses(backup: Sql, live: Sql): Promise<Loss[]> {
  const losses: Loss[] = [];
  for (const [kind, list] of Object.entries(LISTS) as [Loss['kind'], string][]) {
    const kept = new Set((await backup.all<Listed>(list)).map(({ content }) => content));
    const lost = ((await unlessDamaged(live.all<Listed>(list))) ?? []).filter(({ content }) => !kept.has(content));
    if (lost.length > 0) losses.push({ kind, names: lost.map(({ name }) => name) });
  }
  return losses;
}
