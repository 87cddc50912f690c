import { translator } from '@/config/texts';
import type { CatalogueHead } from '@/domain/catalogues/catalogue';
import { draftOf, elementsOf, type CatalogueDraft } from '@/domain/catalogues/draft';
import { assertValidDraft, freeName } from '@/domain/catalogues/draftRules';
import { AppError } from '@/domain/errors';
import { insertCatalogue, readCatalogue } from '@/services/db/catalogueRows';
import { write } from '@/services/db/database';
import type { Sql } from '@/services/db/sql';
import { catalogues } from '@/services/db/tables';
import { newId } from '@/services/device/ids';
import type { Language } from '@/types/language';
import { now } from '@/utils/dates';

import { findLatest, takenNames } from './catalogueList';
import { dropUnusedVersions } from './unusedVersions';

export async function requireCustom(sql: Sql, familyId: string): Promise<CatalogueHead> {
  const head = await findLatest(sql, familyId);
  if (!head) throw new AppError('common.errors.gone');
  if (head.builtIn) throw new AppError('catalogues.errors.builtIn');
  return head;
}

const supersede = (sql: Sql, familyId: string): Promise<number> =>
  sql.run(`UPDATE catalogues SET status = 'superseded' WHERE familyId = ?`, familyId);

/** Stores a new catalogue, or the version after `earlier`. Audits keep the version that they have. */
export async function insertVersion(sql: Sql, draft: CatalogueDraft, earlier?: CatalogueHead): Promise<CatalogueHead> {
  assertValidDraft(draft, takenNames(await catalogues.select(sql), earlier?.familyId));
  const { name, language, scheme, downgrade } = draft;
  const head: CatalogueHead = {
    id: newId(),
    familyId: earlier?.familyId ?? newId(),
    version: (earlier?.version ?? 0) + 1,
    builtIn: false,
    kind: 'generic',
    language,
    scheme,
    downgrade,
    status: earlier?.status === 'archived' ? 'archived' : 'active',
    wording: { [language]: { name: name.trim() } },
    createdAt: now(),
  };
  if (earlier) await supersede(sql, earlier.familyId);
  await insertCatalogue(sql, { ...head, elements: elementsOf(draft) });
  if (earlier) await dropUnusedVersions(sql);
  return head;
}

export function saveCatalogue(draft: CatalogueDraft, familyId?: string): Promise<CatalogueHead> {
  return write(async (sql) => insertVersion(sql, draft, familyId ? await requireCustom(sql, familyId) : undefined));
}

/** A built-in catalogue is copied in `language`. */
export function duplicateCatalogue(catalogueId: string, language: Language): Promise<CatalogueHead> {
  const t = translator(language);
  return write(async (sql) => {
    const original = await readCatalogue(sql, catalogueId);
    if (!original) throw new AppError('common.errors.gone');
    const draft = draftOf(original, language, t);
    const name = freeName(t('catalogues.copyOf', { name: draft.name }), takenNames(await catalogues.select(sql)));
    return insertVersion(sql, { ...draft, name });
  });
}

export function setCatalogueArchived(familyId: string, archived: boolean): Promise<void> {
  return write(async (sql) => {
    const { id } = await requireCustom(sql, familyId);
    await catalogues.update(sql, id, { status: archived ? 'archived' : 'active' });
  });
}

export function deleteCatalogue(familyId: string): Promise<void> {
  return write(async (sql) => {
    await requireCustom(sql, familyId);
    await supersede(sql, familyId);
    await dropUnusedVersions(sql);
    if (await findLatest(sql, familyId)) throw new AppError('catalogues.errors.inUse');
  });
}
