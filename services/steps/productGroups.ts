import { identity } from '@/domain/catalogues/draft';
import { assertFits } from '@/domain/catalogues/draftRules';
import type { Verdict } from '@/domain/scoring/verdict';
import { groupRules, type GroupDraft, type ProductGroup, type StepResult } from '@/domain/steps/productGroup';
import { readWorkbook } from '@/services/db/auditRows';
import { read, write } from '@/services/db/database';
import type { Sql } from '@/services/db/sql';
import { processSteps, productGroups } from '@/services/db/tables';
import type { Language } from '@/types/language';
import { groupBy } from '@/utils/collections';
import { compareText } from '@/utils/text';

/** By name, with the archived ones at the end. */
export async function listGroups(sql: Sql, language: Language): Promise<ProductGroup[]> {
  const byGroup = groupBy(await processSteps.select(sql, 'ORDER BY position'), ({ groupId }) => groupId);
  const compare = compareText(language);
  const groups = await productGroups.select(sql);
  groups.sort((a, b) => Number(a.archived) - Number(b.archived) || compare(a.name, b.name));
  return groups.map((group) => ({
    ...group,
    steps: (byGroup.get(group.id) ?? []).map(({ id, name, archived }) => ({ id, name, archived })),
  }));
}

/** By step id. The audit's date decides which is the last, not when it was completed. "Not rated" hides no result. */
export async function lastStepResults(sql: Sql): Promise<Map<string, StepResult>> {
  const rows = await sql.all<Record<'stepId' | 'outcome' | 'auditId' | 'title' | 'date' | 'ruleSet', string>>(
    `SELECT stepId, outcome, auditId, title, date, ruleSet FROM (
       SELECT step.key AS stepId, step.value AS outcome, audits.id AS auditId, title, date, ruleSet,
         ROW_NUMBER() OVER (
           PARTITION BY step.key ORDER BY step.value ->> 'evaluated' = 0, date DESC, completedAt DESC) AS recency
       FROM audits, json_each(scopeResults) AS step
       WHERE productGroupId IS NOT NULL AND state = 'Completed')
     WHERE recency = 1`,
  );
  return new Map(rows.map(({ stepId, outcome, ...audit }) => [stepId, { ...JSON.parse(outcome), ...audit }]));
}

/** By step id. A stored result has neither the unrounded figure nor the reasons for its grade. */
export async function readStepVerdicts(
  sql: Sql,
  steps: { stepId: string; auditId: string }[],
): Promise<Map<string, Verdict>> {
  const verdicts = new Map<string, Verdict>();
  for (const [auditId, own] of groupBy(steps, (step) => step.auditId)) {
    for (const [scope, verdict] of (await readWorkbook(sql, auditId))?.result.scopes ?? []) {
      if (own.some(({ stepId }) => stepId === scope)) verdicts.set(scope, verdict);
    }
  }
  return verdicts;
}

/** A step that an audit has is archived when it is removed, and comes back with its results if added again. */
export function saveGroup(draft: GroupDraft): Promise<ProductGroup> {
  return write(async (sql) => {
    const others = await productGroups.select(sql, 'WHERE id != ?', draft.id);
    assertFits(groupRules(others.map(({ name }) => name)), draft);
    const archived = (await productGroups.find(sql, draft.id))?.archived ?? false;
    const group = { id: draft.id, name: draft.name.trim(), note: draft.note.trim(), archived };
    await productGroups.upsert(sql, group);

    const stored = await processSteps.select(sql, 'WHERE groupId = ?', group.id);
    const removed = stored.filter((step) => !draft.steps.some(({ id }) => id === step.id));
    const steps = draft.steps.map(({ id, name }) => {
      const isNew = !stored.some((step) => step.id === id);
      const revived = isNew ? removed.find((step) => identity(step.name) === identity(name)) : undefined;
      return { id: revived?.id ?? id, name: name.trim(), archived: false };
    });
    await sql.run('UPDATE processSteps SET archived = 1 WHERE groupId = ?', group.id);
    await processSteps.upsert(
      sql,
      steps.map((step, position) => ({ ...step, groupId: group.id, position })),
    );
    await sql.run(
      `DELETE FROM processSteps WHERE groupId = ? AND archived AND id NOT IN (
         SELECT step.value ->> 'id' FROM audits, json_each(audits.steps) AS step WHERE productGroupId = ?)`,
      group.id,
      group.id,
    );
    return { ...group, steps };
  });
}

const isUsed = async (sql: Sql, id: string): Promise<boolean> =>
  (await sql.first('SELECT 1 FROM audits WHERE productGroupId = ? LIMIT 1', id)) !== null;

export const isGroupUsed = (id: string): Promise<boolean> => read((sql) => isUsed(sql, id));

/** A group that an audit has is archived instead. */
export function deleteGroup(id: string): Promise<void> {
  return write(async (sql) => {
    if (await isUsed(sql, id)) await productGroups.update(sql, id, { archived: true });
    else await productGroups.remove(sql, id);
  });
}

export const unarchiveGroup = (id: string): Promise<void> =>
  write((sql) => productGroups.update(sql, id, { archived: false }));
