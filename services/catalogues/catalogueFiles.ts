import { translator } from '@/config/texts';
import type { Catalogue, CatalogueHead } from '@/domain/catalogues/catalogue';
import { catalogueSheet, catalogueTable } from '@/domain/catalogues/csvColumns';
import {
  blankSettings,
  draftOf,
  identity,
  type CatalogueDraft,
  type CatalogueSettings,
  type ElementContent,
} from '@/domain/catalogues/draft';
import { freeName } from '@/domain/catalogues/draftRules';
import { openCatalogueFile, type CatalogueFile } from '@/domain/catalogues/openCatalogueFile';
import { refuseIfTooLarge } from '@/domain/catalogues/problems';
import { withIds } from '@/domain/catalogues/succession';
import { templateElements } from '@/domain/catalogues/template';
import { writeCsv } from '@/domain/csv/writeCsv';
import { writeSheets } from '@/domain/spreadsheets/writeSheets';
import { readCatalogue } from '@/services/db/catalogueRows';
import { read, write } from '@/services/db/database';
import type { Sql } from '@/services/db/sql';
import { catalogues } from '@/services/db/tables';
import type { IncomingFile, LabelledFile } from '@/services/device/files/types';
import { fileStore } from '@/services/device/fileStore';
import { newId } from '@/services/device/ids';
import { spreadsheetFile } from '@/services/documents/spreadsheetFile';
import { listTags } from '@/services/keywords/tags';
import type { Language } from '@/types/language';
import { groupBy } from '@/utils/collections';

import { isCurrent, namesOf, takenNames } from './catalogueList';
import { insertVersion, requireCustom } from './customCatalogues';

async function latestVersion(sql: Sql, familyId: string): Promise<{ head: CatalogueHead; draft: CatalogueDraft }> {
  const head = await requireCustom(sql, familyId);
  const catalogue = (await readCatalogue(sql, head.id)) as Catalogue;
  return { head, draft: draftOf(catalogue, head.language, translator(head.language)) };
}

export async function makeTemplate(language: Language): Promise<LabelledFile> {
  const t = translator(language);
  const [name, mime] = [`${t('catalogues.templateFile')}.csv`, 'text/csv'];
  const uri = await fileStore.scratch(name, writeCsv(catalogueTable(templateElements(t)), language), mime);
  return { uri, name, mime };
}

async function spreadsheetOf(title: string, elements: ElementContent[], language: Language): Promise<LabelledFile> {
  const bytes = await writeSheets([catalogueSheet(elements, translator(language))], language);
  return spreadsheetFile(title, bytes);
}

export function makeSpreadsheetTemplate(language: Language): Promise<LabelledFile> {
  const t = translator(language);
  return spreadsheetOf(t('catalogues.templateFile'), templateElements(t), language);
}

/** The latest version of a custom catalogue, as a workbook in the template's form. */
export async function exportCatalogue(familyId: string): Promise<LabelledFile> {
  const { name, elements, language } = (await read((sql) => latestVersion(sql, familyId))).draft;
  return spreadsheetOf(name, elements, language);
}

/** Reads a picked file, and releases it. */
export async function readCatalogueFile({ uri, size }: IncomingFile): Promise<CatalogueFile> {
  try {
    return refuseIfTooLarge(size) ?? (await openCatalogueFile(await fileStore.readBytes(uri)));
  } finally {
    await fileStore.release(uri);
  }
}

/** What the import form starts with: the settings of the user's catalogue of that name, if there is one. */
export async function proposeSettings(name: string, language: Language): Promise<CatalogueSettings> {
  const namesake = await findByName(name);
  const blank = blankSettings(name, language);
  return namesake && !namesake.builtIn ? { ...blank, language: namesake.language, scheme: namesake.scheme } : blank;
}

export async function findByName(name: string): Promise<CatalogueHead | undefined> {
  const current = (await read((sql) => catalogues.select(sql))).filter(isCurrent);
  return current.find((head) => namesOf(head).some((other) => identity(other) === identity(name)));
}

/** Adds a catalogue. A name that is taken gets a number. */
export function importCatalogue(content: ElementContent[], settings: CatalogueSettings): Promise<CatalogueHead> {
  return write(async (sql) => {
    const name = freeName(settings.name, takenNames(await catalogues.select(sql)));
    return insertVersion(sql, { ...settings, name, elements: withIds(content, [], newId) });
  });
}

/** The settings that the user has changed for a replacement. All others stay as the catalogue has them. */
export type SettingsChange = Partial<CatalogueSettings>;

async function nextVersion(sql: Sql, familyId: string, content: ElementContent[], change: SettingsChange) {
  const { head, draft: earlier } = await latestVersion(sql, familyId);
  const draft = { ...earlier, ...change, elements: withIds(content, earlier.elements, newId) };
  return { head, earlier, draft };
}

export interface Replacement extends Pick<CatalogueSettings, 'language' | 'scheme'> {
  /** The tagged questions that have no successor in the file. */
  lostTags: { number: string; words: string[] }[];
}

/** What `replaceCatalogue` would make of the catalogue. */
export function previewReplacement(
  familyId: string,
  content: ElementContent[],
  change: SettingsChange = {},
): Promise<Replacement> {
  return read(async (sql) => {
    const { earlier, draft } = await nextVersion(sql, familyId, content, change);
    const staying = new Set(draft.elements.flatMap(({ questions }) => questions.map(({ id }) => id)));
    const tagsOf = groupBy(await listTags(sql, familyId), ({ questionId }) => questionId);
    const lostTags = earlier.elements
      .flatMap(({ questions }) => questions)
      .filter(({ id }) => tagsOf.has(id) && !staying.has(id))
      .map(({ id, number }) => ({ number, words: tagsOf.get(id)!.map(({ word }) => word) }));
    return { language: draft.language, scheme: draft.scheme, lostTags };
  });
}

/** Makes the file the next version of a catalogue, which leaves the archive. */
export function replaceCatalogue(
  familyId: string,
  content: ElementContent[],
  change: SettingsChange = {},
): Promise<CatalogueHead> {
  return write(async (sql) => {
    const { head, draft } = await nextVersion(sql, familyId, content, change);
    return insertVersion(sql, draft, { ...head, status: 'active' });
  });
}
