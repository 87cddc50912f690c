import type { Sql } from '@/services/db/sql';

/** Drops the superseded versions that no audit uses any more, and the tags whose question went with them. */
export async function dropUnusedVersions(sql: Sql): Promise<void> {
  await sql.run(
    `DELETE FROM catalogues
     WHERE status = 'superseded' AND NOT EXISTS (SELECT 1 FROM audits WHERE catalogueId = catalogues.id)`,
  );
  await sql.run(
    `DELETE FROM tags WHERE NOT EXISTS (
       SELECT 1 FROM catalogues JOIN questions ON catalogueId = catalogues.id
       WHERE familyId = tags.familyId AND questions.id = tags.questionId)`,
  );
}
