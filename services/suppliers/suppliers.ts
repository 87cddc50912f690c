import type { Audit } from '@/domain/audits/audit';
import { comparisonKey } from '@/domain/audits/comparison';
import type { CatalogueHead } from '@/domain/catalogues/catalogue';
import { supplierKey, supplierLabel, type SupplierName } from '@/domain/suppliers/names';
import { sortSuppliers, summarise, VISIT_FIELDS } from '@/domain/suppliers/supplier';
import type { Sorting, Supplier, Visit } from '@/domain/suppliers/supplier';
import { listAudits, NO_FILTER, type AuditSummary } from '@/services/audits/auditList';
import { countUnfinished } from '@/services/db/pointRows';
import type { Sql } from '@/services/db/sql';
import { table } from '@/services/db/table';
import type { Language } from '@/types/language';
import type { Day } from '@/types/time';
import { groupBy } from '@/utils/collections';
import { holdsWords, searchable, searchWords } from '@/utils/search';

export interface SupplierView extends Sorting {
  search: string;
  language: Language;
  today: Day;
}

/** A name as it was typed, with the ids of its audits as JSON. */
type Spelling = SupplierName & { ids: string };

/** By supplier key, the last audited first. */
async function readSpellings(sql: Sql): Promise<Map<string, Spelling[]>> {
  const spellings = await sql.all<Spelling>(
    `SELECT organisation, site, json_group_array(id) AS ids FROM audits
     GROUP BY organisation, site ORDER BY max(date || createdAt) DESC`,
  );
  return groupBy(spellings, supplierKey);
}

const auditIdsOf = (spellings: Spelling[]): string[] => spellings.flatMap(({ ids }) => JSON.parse(ids) as string[]);

type VisitRow = Visit &
  Pick<Audit, 'elements' | 'tracks' | 'steps'> &
  Pick<CatalogueHead, 'familyId' | 'scheme' | 'downgrade'>;

const { decode } = table<VisitRow>('audits', {
  json: ['elements', 'tracks', 'steps', 'onlySlots'],
  flags: ['incomplete', 'downgrade'],
});

/** The latest first. */
async function readVisits(sql: Sql, ids: string[], today: Day): Promise<Visit[]> {
  const rows = await sql.all<object>(
    `SELECT ${VISIT_FIELDS.map((field) => `listed.${field}`).join()}, elements, tracks, steps, familyId, scheme, downgrade,
       ${countUnfinished('listed.id')} AS openPoints, ${countUnfinished('listed.id', 'dueDate < ?')} AS overduePoints
     FROM audits listed JOIN catalogues ON catalogues.id = catalogueId
     WHERE listed.id IN (SELECT value FROM json_each(?))
     ORDER BY date DESC, listed.createdAt DESC`,
    today,
    JSON.stringify(ids),
  );
  return rows.map(decode<VisitRow>).map((row) => ({ ...row, comparisonKey: comparisonKey(row, row) }));
}

export async function listSuppliers(sql: Sql, view: SupplierView, limit?: number): Promise<Supplier[]> {
  const words = searchWords(view.search);
  const isWanted = (spellings: Spelling[]): boolean =>
    words.length === 0 || holdsWords(searchable(spellings.map(supplierLabel).join('\n')), words);
  const found = [...(await readSpellings(sql)).values()].filter(isWanted);
  // In this order the first rows are known without the figures of the others.
  const needed = view.order === 'lastAudit' && !view.reversed ? found.slice(0, limit) : found;
  const visits = await readVisits(sql, auditIdsOf(needed.flat()), view.today);
  const suppliers = [...groupBy(visits, supplierKey).values()].map(summarise);
  return sortSuppliers(suppliers, view, view.language).slice(0, limit);
}

/** The latest first. */
export async function auditsOfSupplier(sql: Sql, supplierId: string, today: Day): Promise<AuditSummary[]> {
  const ids = auditIdsOf((await readSpellings(sql)).get(supplierId) ?? []);
  return listAudits(sql, { ...NO_FILTER, ids }, ids.length, today);
}
