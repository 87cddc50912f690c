import { worded, type Catalogue, type CatalogueHead } from '@/domain/catalogues/catalogue';
import { readCatalogue } from '@/services/db/catalogueRows';
import type { Sql } from '@/services/db/sql';
import { catalogues } from '@/services/db/tables';
import type { Language } from '@/types/language';
import { compareText } from '@/utils/text';

export interface CatalogueSummary extends CatalogueHead {
  questionCount: number;
  /** Audits on any of its versions. */
  auditCount: number;
}

/** Every stored version, superseded ones too. */
export async function listVersions(sql: Sql): Promise<CatalogueSummary[]> {
  const rows = await sql.all<object>(
    `SELECT shown.*,
       (SELECT COUNT(*) FROM questions WHERE catalogueId = shown.id) AS questionCount,
       (SELECT COUNT(*) FROM audits
         WHERE catalogueId IN (SELECT id FROM catalogues WHERE familyId = shown.familyId)) AS auditCount
     FROM catalogues AS shown`,
  );
  return rows.map((row) => catalogues.decode<CatalogueSummary>(row));
}

function rank({ kind, status }: CatalogueHead): number {
  return status === 'archived' ? 3 : ['process', 'potential', 'generic'].indexOf(kind);
}

/** The built-in catalogues, then the user's by name, then the archived ones. */
export function inListOrder<Head extends CatalogueHead>(heads: Head[], language: Language): Head[] {
  const compare = compareText(language);
  return [...heads].sort((a, b) => rank(a) - rank(b) || compare(worded(a, language).name, worded(b, language).name));
}

export const isCurrent = ({ status }: CatalogueHead): boolean => status !== 'superseded';

export const namesOf = ({ wording }: CatalogueHead): string[] => Object.values(wording).map(({ name }) => name);

/** The names that a catalogue of this family cannot have. */
export const takenNames = (versions: CatalogueHead[], familyId?: string): string[] =>
  versions.filter((head) => isCurrent(head) && head.familyId !== familyId).flatMap(namesOf);

export async function findLatest(sql: Sql, familyId: string): Promise<CatalogueHead | undefined> {
  const clause = `WHERE familyId = ? ORDER BY status = 'superseded', version DESC LIMIT 1`;
  return (await catalogues.select(sql, clause, familyId))[0];
}

export async function readLatest(sql: Sql, familyId: string): Promise<Catalogue | null> {
  const head = await findLatest(sql, familyId);
  return head ? readCatalogue(sql, head.id) : null;
}
