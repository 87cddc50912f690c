import { translator } from '@/config/texts';
import type { CatalogueHead } from '@/domain/catalogues/catalogue';
import { catalogueTable } from '@/domain/catalogues/csvColumns';
import { identity, withIds, type CatalogueSettings, type ElementContent } from '@/domain/catalogues/draft';
import { freeName } from '@/domain/catalogues/draftRules';
import { parseCatalogue, refuseIfTooLarge, type CsvReading } from '@/domain/catalogues/parseCatalogue';
import { templateElements } from '@/domain/catalogues/template';
import { writeCsv } from '@/domain/csv/writeCsv';
import { readCatalogue } from '@/services/db/catalogueRows';
import { read, write } from '@/services/db/database';
import { catalogues } from '@/services/db/tables';
import type { IncomingFile, LabelledFile } from '@/services/device/files/types';
import { fileStore } from '@/services/device/fileStore';
import { newId } from '@/services/device/ids';
import type { Language } from '@/types/language';

import { isCurrent, namesOf, takenNames } from './catalogueList';
import { insertVersion, requireCustom } from './customCatalogues';

export async function makeTemplate(language: Language): Promise<LabelledFile> {
  const t = translator(language);
  const [name, mime] = [t('catalogues.templateFile'), 'text/csv'];
  const uri = await fileStore.scratch(name, writeCsv(catalogueTable(templateElements(t)), language), mime);
  return { uri, name, mime };
}

/** Reads a picked file, and releases it. */
export async function readCatalogueFile({ uri, size }: IncomingFile): Promise<CsvReading> {
  try {
    return refuseIfTooLarge(size) ?? parseCatalogue(await fileStore.readBytes(uri));
  } finally {
    await fileStore.release(uri);
  }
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

/** Makes the file the next version of a catalogue, which keeps its downgrade setting and leaves the archive. */
export function replaceCatalogue(
  familyId: string,
  content: ElementContent[],
  settings: CatalogueSettings,
): Promise<CatalogueHead> {
  return write(async (sql) => {
    const earlier = await requireCustom(sql, familyId);
    const elements = withIds(content, (await readCatalogue(sql, earlier.id))?.elements ?? [], newId);
    return insertVersion(
      sql,
      { ...settings, downgrade: earlier.downgrade, elements },
      { ...earlier, status: 'active' },
    );
  });
}
