import type { Catalogue } from '@/domain/catalogues/catalogue';
import { identity } from '@/domain/catalogues/draft';
import { isCurrent, namesOf, takenNames } from '@/services/catalogues/catalogueList';
import { insertCatalogue, readCatalogue } from '@/services/db/catalogueRows';
import type { Sql } from '@/services/db/sql';
import { catalogues } from '@/services/db/tables';
import { newId } from '@/services/device/ids';

/** All that decides what an audit asks, and how it is graded. */
export const contentOf = ({ kind, scheme, downgrade, wording, elements }: Catalogue): string =>
  JSON.stringify([kind, scheme, downgrade, wording, elements]);

/**
 * The id of this device's catalogue version with exactly that content, which is added if there is none. It joins the
 * catalogue list only where it displaces nothing; otherwise it stays unlisted, for its audit alone.
 */
export async function placeCatalogue(live: Sql, catalogue: Catalogue): Promise<string> {
  const heads = await catalogues.select(live);
  const family = heads.filter(({ familyId }) => familyId === catalogue.familyId);
  const likeliestFirst = family.sort((a, b) => Number(b.id === catalogue.id) - Number(a.id === catalogue.id));
  for (const { id } of likeliestFirst) {
    const present = await readCatalogue(live, id);
    if (present && contentOf(present) === contentOf(catalogue)) return id;
  }

  const taken = takenNames(heads).map(identity);
  const displaces =
    catalogue.builtIn || family.some(isCurrent) || namesOf(catalogue).some((name) => taken.includes(identity(name)));
  // A later release will want a built-in id for its own copy.
  const id = catalogue.builtIn || heads.some((head) => head.id === catalogue.id) ? newId() : catalogue.id;
  await insertCatalogue(live, { ...catalogue, id, status: displaces ? 'superseded' : catalogue.status });
  return id;
}
