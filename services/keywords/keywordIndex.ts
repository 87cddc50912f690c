import { listSlots, type Slot } from '@/domain/audits/slots';
import type { Catalogue } from '@/domain/catalogues/catalogue';
import { buildIndex, type KeywordEntry } from '@/domain/keywords/keywordIndex';
import { inListOrder } from '@/services/catalogues/catalogueList';
import { readCatalogue } from '@/services/db/catalogueRows';
import type { Sql } from '@/services/db/sql';
import { audits, catalogues, tags } from '@/services/db/tables';
import type { Language } from '@/types/language';

export interface KeywordIndex {
  entries: KeywordEntry[];
  auditTitle?: string;
  /** The key of the slot in which the audit asks a question, for the questions of the audit's catalogue. */
  slotKeys: ReadonlyMap<Slot['question'], string>;
}

/** A question asked in several steps or tracks opens in the one last worked on. */
function slotKeysOf(slots: Slot[], lastSlot: string): KeywordIndex['slotKeys'] {
  const here = slots.find(({ key }) => key === lastSlot)?.scope;
  const keys = new Map<Slot['question'], string>();
  for (const { question, scope, key } of slots) if (scope === here || !keys.has(question)) keys.set(question, key);
  return keys;
}

/** Over the catalogues that are not archived. An audit's own version comes first, in place of the latest. */
export async function readKeywordIndex(sql: Sql, language: Language, auditId?: string): Promise<KeywordIndex> {
  const audit = auditId ? await audits.find(sql, auditId) : null;
  const own = audit && (await readCatalogue(sql, audit.catalogueId));
  const shown: Catalogue[] = own ? [own] : [];
  const others = await catalogues.select(sql, `WHERE status = 'active' AND familyId != ?`, own?.familyId ?? '');
  for (const { id } of inListOrder(others, language)) {
    const catalogue = await readCatalogue(sql, id);
    if (catalogue) shown.push(catalogue);
  }
  return {
    entries: buildIndex(shown, await tags.select(sql), language),
    auditTitle: audit?.title,
    slotKeys: audit && own ? slotKeysOf(listSlots(audit, own), audit.lastSlot) : new Map(),
  };
}
